import { randomBytes } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import { describe, expect, it } from 'vitest';
import { driveConnections } from '../../src/database/schema/index.ts';
import type { DriveClient } from '../../src/integrations/drive/drive.ts';
import { UPLOAD_CHUNK_BYTES } from '../../src/integrations/drive/google_drive_client.ts';
import { withDriveClient } from '../../src/modules/drive/connection.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import {
  connectDrive,
  createConnectedUser,
  getConnectionStatus,
  grantAccess,
} from './drive_steps.ts';

const server = await startTestServer();
const serverWithoutDrive = await startTestServer({
  databaseUrl: server.databaseUrl,
  overrides: { drive: null },
});
const { oauth, faults } = server.standIns.transfer.drive;

async function createClient(): Promise<DriveClient> {
  return withDriveClient(
    server.context,
    (await createConnectedUser(server)).id,
    async (client) => client,
  );
}

describe('the Drive connection', () => {
  it('is made from the code of the consent page', async () => {
    expect(await getConnectionStatus(await createConnectedUser(server))).toBe('connected');
  });

  it('stores the refresh token encrypted', async () => {
    await createConnectedUser(server);

    const rows = await server.database.select().from(driveConnections);

    const parts = rows.flatMap((row) => row.encryptedRefreshToken?.split('.') ?? []);
    const storedText = parts.map((part) => part + Buffer.from(part, 'base64url').toString()).join();
    expect(storedText).not.toContain(oauth.issuedRefreshTokens.at(-1));
  });

  it("passes Google's answer on to the app", async () => {
    const response = await server.app.inject('/drive/callback?code=a%2Fb&state=c&scope=d');

    expect(response.headers.location).toBe('vitrine://drive-authorization?code=a%2Fb&state=c');
  });

  it('refuses a grant that another user began', async () => {
    const grant = await grantAccess(server, await createUser(server));

    expect((await connectDrive(await createUser(server), grant)).json()).toMatchObject({
      code: 'drive_access_denied',
    });
  });

  it('refuses a grant without the Drive scope', async () => {
    const user = await createUser(server);

    const response = await connectDrive(user, await grantAccess(server, user, 'openid'));

    expect(response.json()).toMatchObject({ code: 'drive_access_denied' });
  });

  it('revokes the token on disconnecting', async () => {
    const user = await createConnectedUser(server);

    await user.request('DELETE', '/drive/connection');

    expect(await getConnectionStatus(user)).toBe('disconnected');
    expect(oauth.revokedTokens).toContain(oauth.issuedRefreshTokens.at(-1));
  });

  it('is reported as disabled on a server without a Google client', async () => {
    expect(await getConnectionStatus(await createUser(serverWithoutDrive))).toBe('disabled');
  });
});

describe('the Drive client', () => {
  it('refreshes an expired access token', async () => {
    const client = await createClient();
    const folderId = await client.createFolder('Coins');

    oauth.expireAccessTokens();

    expect(await client.getFile(folderId)).toMatchObject({ id: folderId });
  });

  it('resumes a large upload after a failed chunk', async () => {
    const client = await createClient();
    const folderId = await client.createFolder('Large');
    const content = randomBytes(UPLOAD_CHUNK_BYTES + 100);

    await client.uploadFile({
      folderId,
      name: 'large.bin',
      mimeType: 'application/octet-stream',
      byteCount: content.length,
      async readRange(start, end) {
        if (start > 0 && faults.length === 0)
          faults.push({ status: 503, reason: 'backendError', count: 1 });
        return content.subarray(start, end);
      },
    });

    const downloads: Buffer[] = [];
    for await (const { id } of client.listFiles({ folderId }))
      downloads.push(await buffer(await client.downloadFile(id)));
    expect(Buffer.concat(downloads).equals(content)).toBe(true);
  });
});
