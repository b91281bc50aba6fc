import type { LightMyRequestResponse } from 'fastify';
import { runDueJobs } from '../../src/jobs/runner.ts';
import type { BackupState } from '../../src/modules/drive/schemas.ts';
import { readBody } from '../support/factories.ts';
import type { TestServer } from '../support/test_server.ts';
import { createUser, type TestUser } from '../support/test_user.ts';

/** Passes the consent page as `user`, and returns the `code` and `state` that Google sends back. */
export async function grantAccess(
  server: TestServer,
  user: TestUser,
  scope?: string,
): Promise<Record<string, string>> {
  const { url } = await readBody<{ url: string }>(user.request('POST', '/drive/authorization'));
  return Object.fromEntries(
    server.standIns.transfer.drive.oauth.grantAccess(url, scope).searchParams,
  );
}

export function connectDrive(
  user: TestUser,
  grant: Record<string, string>,
): Promise<LightMyRequestResponse> {
  return user.request('PUT', '/drive/connection', grant);
}

export async function createConnectedUser(server: TestServer): Promise<TestUser> {
  const user = await createUser(server);
  await readBody(connectDrive(user, await grantAccess(server, user)));
  return user;
}

export async function getConnectionStatus(user: TestUser): Promise<string> {
  return (await readBody<{ status: string }>(user.request('GET', '/drive/connection'))).status;
}

export async function finishExports(
  server: TestServer,
  user: TestUser,
  collectionId: string,
): Promise<BackupState> {
  await runDueJobs(server.context);
  return readBody(user.request('GET', `/collections/${collectionId}/backup`));
}

export async function exportToDrive(
  server: TestServer,
  user: TestUser,
  collectionId: string,
): Promise<BackupState> {
  await readBody(user.request('POST', `/collections/${collectionId}/export`));
  return finishExports(server, user, collectionId);
}
