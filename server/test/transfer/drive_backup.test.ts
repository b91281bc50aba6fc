import { rm } from 'node:fs/promises';
import { extname } from 'node:path';
import { eq } from 'drizzle-orm';
import { beforeEach, describe, expect, it } from 'vitest';
import { driveBackups } from '../../src/database/schema/index.ts';
import { startWeeklyExports } from '../../src/modules/drive/service.ts';
import type { ImportState } from '../../src/modules/imports/schemas.ts';
import { createCollection, createItem, readBody } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import type { TestUser } from '../support/test_user.ts';
import {
  createConnectedUser,
  exportToDrive,
  finishExports,
  getConnectionStatus,
} from './drive_steps.ts';
import { addPhoto, finishImport, readItems, readPhotos } from './transfer_steps.ts';

const server = await startTestServer();
const { directory, faults, oauth, trashedIds } = server.standIns.transfer.drive;

let user: TestUser;
let collectionId: string;

beforeEach(async () => {
  await rm(directory.path, { recursive: true, force: true });
  faults.length = 0;
  trashedIds.clear();
  user = await createConnectedUser(server);
  collectionId = (await createCollection(user)).id;
  await addPhoto(user, (await createItem(user, collectionId)).id, 'gold');
});

/** The extension of every file on Drive, and `folder` for a folder. */
async function listDriveEntries(): Promise<string[]> {
  return (await directory.list()).map(({ name }) => extname(name) || 'folder').sort();
}

describe('an export to Drive', () => {
  it('writes a JSON file, a CSV file and the photos, and logs the time', async () => {
    const state = await exportToDrive(server, user, collectionId);

    expect(await listDriveEntries()).toEqual(['.csv', '.jpg', '.json', 'folder']);
    expect(state).toMatchObject({
      lastExportedAt: expect.any(String) as string,
      logs: [{ status: 'ok' }],
    });
  });

  it('uploads a photo only once', async () => {
    await exportToDrive(server, user, collectionId);

    await exportToDrive(server, user, collectionId);

    expect(await listDriveEntries()).toEqual(['.csv', '.csv', '.jpg', '.json', '.json', 'folder']);
  });

  it('creates a deleted folder again, with its photos', async () => {
    await exportToDrive(server, user, collectionId);
    await rm(directory.path, { recursive: true });

    await exportToDrive(server, user, collectionId);

    expect(await listDriveEntries()).toEqual(['.csv', '.jpg', '.json', 'folder']);
  });

  it('does not write into a folder that is in the trash', async () => {
    await exportToDrive(server, user, collectionId);
    for (const { id } of await directory.list()) trashedIds.add(id);

    await exportToDrive(server, user, collectionId);

    expect((await listDriveEntries()).filter((entry) => entry === 'folder')).toHaveLength(2);
  });

  it.each([
    [403, 'userRateLimitExceeded', 3],
    [429, 'rateLimitExceeded', 3],
    [404, 'notFound', 1],
  ])('succeeds after %i %s', async (status, reason, count) => {
    faults.push({ status, reason, count, method: 'PUT' });

    expect((await exportToDrive(server, user, collectionId)).logs).toMatchObject([
      { status: 'ok' },
    ]);
  });

  it.each([
    ['drive_full', { status: 403, reason: 'storageQuotaExceeded', count: 1 }],
    ['drive_unavailable', { status: 429, reason: 'rateLimitExceeded', count: 100 }],
  ])('logs the failure %s', async (error, fault) => {
    faults.push(fault);

    const state = await exportToDrive(server, user, collectionId);

    expect(state).toMatchObject({ lastExportedAt: null, logs: [{ status: 'failed', error }] });
  });

  it('asks for a new connection after the grant is revoked', async () => {
    oauth.revokedTokens.add(oauth.issuedRefreshTokens.at(-1) ?? '');

    const { logs } = await exportToDrive(server, user, collectionId);

    expect(logs).toMatchObject([{ status: 'failed', error: 'drive_access_revoked' }]);
    expect(await getConnectionStatus(user)).toBe('revoked');
  });

  it('writes nothing once it is cancelled', async () => {
    await user.request('POST', `/collections/${collectionId}/export`);

    await user.request('DELETE', `/collections/${collectionId}/export`);

    expect((await finishExports(server, user, collectionId)).logs).toEqual([]);
    expect(await listDriveEntries()).toEqual([]);
  });

  it('is restored with its photos', async () => {
    await exportToDrive(server, user, collectionId);
    const { backups } = await readBody<{ backups: { id: string }[] }>(
      user.request('GET', '/drive/backups'),
    );

    const { id } = await readBody<ImportState>(
      user.request('POST', '/drive/restores', { fileId: backups[0]?.id }),
    );

    const [restoredItem] = await readItems(
      user,
      (await finishImport(server, user, id)).collectionId,
    );
    const [originalItem] = await readItems(user, collectionId);
    expect(await readPhotos(user, restoredItem)).toEqual(await readPhotos(user, originalItem));
  });
});

describe('the weekly backup', () => {
  it.each([
    { isWeekly: true, isChanged: true, ageDays: 7, expectedCount: 1 },
    { isWeekly: true, isChanged: false, ageDays: 7, expectedCount: 0 },
    { isWeekly: true, isChanged: true, ageDays: 3, expectedCount: 0 },
    { isWeekly: false, isChanged: true, ageDays: 7, expectedCount: 0 },
  ])(
    'runs $expectedCount times when weekly: $isWeekly, changed: $isChanged, after $ageDays days',
    async ({ isWeekly, isChanged, ageDays, expectedCount }) => {
      await user.request('PUT', `/collections/${collectionId}/backup`, { isWeekly });
      await exportToDrive(server, user, collectionId);
      const exportedAt = new Date(Date.now() - ageDays * 86_400_000);
      await server.database
        .update(driveBackups)
        .set({ exportedAt })
        .where(eq(driveBackups.collectionId, collectionId));
      if (isChanged) await createItem(user, collectionId);

      await startWeeklyExports(server.context);

      const { logs } = await finishExports(server, user, collectionId);
      expect(logs.filter((log) => log.isAutomatic && log.status === 'ok')).toHaveLength(
        expectedCount,
      );
    },
  );
});
