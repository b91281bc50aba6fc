import { randomUUID } from 'node:crypto';
import type { LightMyRequestResponse } from 'fastify';
import type { Role } from '../../src/domain/model.ts';
import { createCollection, readBody } from '../support/factories.ts';
import type { TestServer } from '../support/test_server.ts';
import { createUser, type TestUser } from '../support/test_user.ts';

export function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

/** The status and, for an error, its code. */
export async function readOutcome(
  pendingResponse: Promise<LightMyRequestResponse>,
): Promise<number | string> {
  const response = await pendingResponse;
  return response.statusCode < 400 ? response.statusCode : response.json().code;
}

export async function createOwnedCollection(
  server: TestServer,
  properties?: Parameters<typeof createCollection>[1],
): Promise<{ owner: TestUser; collectionId: string }> {
  const owner = await createUser(server);
  return { owner, collectionId: (await createCollection(owner, properties)).id };
}

export async function publish(
  admin: TestUser,
  collectionId: string,
  publicFieldIds: string[] = [],
): Promise<void> {
  const body = { isPublic: true, publicFieldIds };
  await readBody(admin.request('PUT', `/collections/${collectionId}/publication`, body));
}

export async function unpublish(admin: TestUser, collectionId: string): Promise<void> {
  const body = { isPublic: false };
  await readBody(admin.request('PUT', `/collections/${collectionId}/publication`, body));
}

export async function watch(user: TestUser, collectionId: string, isWatched = true): Promise<void> {
  await readBody(user.request('PUT', `/collections/${collectionId}/watch`, { isWatched }));
}

/** Returns the invite's id. */
export async function invite(
  admin: TestUser,
  collectionId: string,
  email: string,
): Promise<string> {
  const url = `/collections/${collectionId}/invites`;
  await admin.request('POST', url, { email });
  const { invites } = await readBody<{ invites: { id: string; email: string }[] }>(
    admin.request('GET', url),
  );
  const created = invites.find((pending) => pending.email === email.toLowerCase());
  if (!created) throw new Error(`No invite to ${email} is pending.`);
  return created.id;
}

/** The user's role as `GET /collections` reports it, which is also the app's sync request. */
export async function readRole(user: TestUser, collectionId: string): Promise<Role | undefined> {
  const { collections } = await readBody<{ collections: { id: string; role: Role }[] }>(
    user.request('GET', '/collections'),
  );
  return collections.find(({ id }) => id === collectionId)?.role;
}

/** Returns the device token. */
export async function registerDevice(
  user: TestUser,
  token: string = randomUUID(),
): Promise<string> {
  await user.request('PUT', '/me/push-device', { platform: 'ios', token, isSandbox: false });
  return token;
}
