import { expect, type Page } from '@playwright/test';

import type { PushPayload } from '@domain/push';
import type { AssignableRole } from '@domain/sharing';

import { ApiAccount } from '../../test/support/api_account';
import type { ServerProcess } from '../../test/support/server_process';
import type { Device } from './device';

/** A new user who joined the collection through an invite. */
export async function createMember(
  server: ServerProcess,
  owner: ApiAccount,
  collectionId: string,
  role: AssignableRole,
  email?: string,
): Promise<ApiAccount> {
  const member = await ApiAccount.create(server, email);
  await owner.request('POST', `/collections/${collectionId}/invites`, { email: member.email });
  await member.request('GET', '/collections');
  await owner.request('PATCH', `/collections/${collectionId}/members/${member.userId}`, { role });
  return member;
}

export async function openTab({ page }: Device, name: string): Promise<void> {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function confirmDialog({ page }: Device, label: string): Promise<void> {
  await page.getByRole('dialog').getByRole('button', { name: label, exact: true }).click();
}

/** The path of the link in the latest invitation to `email`, which a job sends. */
export async function readInvitePath(server: ServerProcess, email: string): Promise<string> {
  const findPath = async (): Promise<string | undefined> =>
    (await server.readMail(email))
      .map(({ text }) => text.match(/\/invites\/[\w-]+/)?.[0])
      .findLast(Boolean);
  await expect.poll(findPath).toBeDefined();
  return String(await findPath());
}

/** Taps the bell and waits until the server has both the watch and the device's token. */
export async function watchCollection(device: Device): Promise<void> {
  const responses = ['/watch', '/me/push-device'].map((path) =>
    device.page.waitForResponse(
      (response) => response.request().method() === 'PUT' && response.url().endsWith(path),
    ),
  );
  await device.tap('Watch');
  await Promise.all(responses);
}

export async function readPushPayloads(
  server: ServerProcess,
  { page }: Device,
): Promise<PushPayload[]> {
  const token = await page.evaluate(() => window.vitrineFakes.push.device.token);
  return (await server.request<{ payloads: PushPayload[] }>('GET', `/dev/push?token=${token}`))
    .payloads;
}

/** Gives the page a platform authenticator that verifies the user without a prompt. */
export async function addVirtualAuthenticator(page: Page): Promise<void> {
  const session = await page.context().newCDPSession(page);
  await session.send('WebAuthn.enable');
  await session.send('WebAuthn.addVirtualAuthenticator', {
    options: {
      protocol: 'ctap2',
      transport: 'internal',
      hasResidentKey: true,
      hasUserVerification: true,
      isUserVerified: true,
    },
  });
}
