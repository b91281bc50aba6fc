import { randomUUID } from 'node:crypto';

import type { InternalAxiosRequestConfig } from 'axios';

import { readItem } from '@/database/queries/items';
import { readUnsentPhotos, writeUnsentPhotoEdits } from '@/database/unsent_photos';
import type { PhotoSyncContext } from '@/sync/photos/photo_sync_context';
import { syncThumbnails } from '@/sync/photos/thumbnail_downloads';
import { uploadUnsentPhotos } from '@/sync/photos/uploads';
import { listProblems } from '@/sync/problems';

import { FakePhotoFiles } from '../../dev/fakes/fake_photo_files';
import { ApiAccount } from '../support/api_account';
import { buildCollectionCreation, buildItemCreation } from '../support/changes';
import { FaultyNetwork } from '../support/faulty_network';
import { ONE_PIXEL_GIF } from '../support/images';
import { ServerProcess } from '../support/server_process';
import { createTestDevice } from '../support/test_device';

let server: ServerProcess;
beforeAll(async () => {
  server = await ServerProcess.create();
}, 180_000);
afterAll(() => server.dispose());

function isUpload(request: InternalAxiosRequestConfig): boolean {
  return request.url === '/photos';
}

/** A device with one item that the server does not have yet. */
async function createFixture() {
  const network = new FaultyNetwork();
  const { token } = await ApiAccount.create(server);
  const device = await createTestDevice({ serverUrl: server.url, token, adapter: network.adapter });
  const { database, engine } = device;
  const directories = await new FakePhotoFiles().openDirectories('account');
  const sleep = jest.fn(async (_durationMs: number) => undefined);
  const context: PhotoSyncContext = {
    ...device,
    directories,
    sleep,
    canTransfer: () => engine.store.getState().isServerReachable,
    onUnsentPhotosChange: jest.fn(),
    onThumbnailsStored: jest.fn(),
  };
  const collectionCreation = buildCollectionCreation();
  const collectionId = collectionCreation.id;
  const itemCreation = buildItemCreation(collectionId);
  const itemId = itemCreation.id;
  await engine.submit(collectionId, [collectionCreation, itemCreation]);

  async function addPhotos(addedIds: string[], finalIds = addedIds, bytes = ONE_PIXEL_GIF) {
    for (const id of addedIds) await directories.originals.writeBytes(id, new Uint8Array(bytes));
    const edits = { collectionId, itemId, addedIds, removedIds: [], finalIds };
    await writeUnsentPhotoEdits(database.reader, edits);
  }

  return {
    ...context,
    sleep,
    network,
    collectionId,
    itemId,
    addPhotos,
    listUnsentPhotos: () => readUnsentPhotos(database.reader),
    listSentIds: async () => (await readItem(database.reader, itemId))?.photos.map(({ id }) => id),
    async syncAndUpload(): Promise<void> {
      await engine.syncAll();
      await uploadUnsentPhotos(context);
    },
  };
}

describe('uploadUnsentPhotos', () => {
  it('waits until the server has the item', async () => {
    const fixture = await createFixture();
    await fixture.addPhotos([randomUUID()]);
    await uploadUnsentPhotos(fixture);
    expect(fixture.network.exchanges).toEqual([]);
  });

  it('keeps the order of new photos among sent ones', async () => {
    const { addPhotos, syncAndUpload, listSentIds, listUnsentPhotos } = await createFixture();
    const [sentId, coverId, lastId] = [randomUUID(), randomUUID(), randomUUID()];
    await addPhotos([sentId]);
    await syncAndUpload();

    await addPhotos([lastId, coverId], [coverId, sentId, lastId]);
    await syncAndUpload();

    expect(await listSentIds()).toEqual([coverId, sentId, lastId]);
    expect(await listUnsentPhotos()).toEqual([]);
  });

  it('applies a move that the user makes during the upload', async () => {
    const { addPhotos, syncAndUpload, listSentIds, network } = await createFixture();
    const [sentId, movedId] = [randomUUID(), randomUUID()];
    await addPhotos([sentId]);
    await syncAndUpload();
    await addPhotos([movedId], [sentId, movedId]);
    network.chooseFault = async (request) => {
      if (isUpload(request)) await addPhotos([], [movedId, sentId]);
      return 'none' as const;
    };

    await syncAndUpload();

    expect(await listSentIds()).toEqual([movedId, sentId]);
  });

  it.each(['lostResponse', 'captivePortal'] as const)(
    'stores a photo once after a %s',
    async (fault) => {
      const { addPhotos, syncAndUpload, listSentIds, network } = await createFixture();
      const id = randomUUID();
      await addPhotos([id]);
      network.failOnce(fault, isUpload);
      await syncAndUpload();
      expect(await listSentIds()).toEqual([id]);
    },
  );

  it('marks a photo as failed after three retries', async () => {
    const { addPhotos, syncAndUpload, listUnsentPhotos, network, sleep } = await createFixture();
    await addPhotos([randomUUID()]);
    network.chooseFault = (request) => (isUpload(request) ? 'serverError' : 'none');
    await syncAndUpload();
    expect(sleep.mock.calls).toEqual([[1000], [2000], [4000]]);
    expect(await listUnsentPhotos()).toMatchObject([{ errorCode: 'upload_failed' }]);
  });

  it('uses no attempt while the server is unreachable', async () => {
    const fixture = await createFixture();
    await fixture.addPhotos([randomUUID()]);
    await fixture.engine.syncAll();
    fixture.network.chooseFault = () => 'droppedRequest';
    await uploadUnsentPhotos(fixture);
    expect(await fixture.listUnsentPhotos()).toMatchObject([{ failureCount: 0, errorCode: null }]);
  });

  it('fails a photo only once the rejected creation of its item is discarded', async () => {
    const { database, engine, collectionId, syncAndUpload, listUnsentPhotos } =
      await createFixture();
    const creation = buildItemCreation(randomUUID());
    const addedIds = [randomUUID()];
    const edits = {
      collectionId,
      itemId: creation.id,
      addedIds,
      removedIds: [],
      finalIds: addedIds,
    };
    await engine.submit(collectionId, creation);
    await writeUnsentPhotoEdits(database.reader, edits);
    await syncAndUpload();
    expect(await listUnsentPhotos()).toMatchObject([{ errorCode: null }]);

    for (const { id } of await listProblems(database.reader)) await engine.discardProblem(id);
    await syncAndUpload();

    expect(await listUnsentPhotos()).toMatchObject([{ errorCode: 'not_found' }]);
  });

  it('does not repeat an upload that the server refuses', async () => {
    const { addPhotos, syncAndUpload, listUnsentPhotos } = await createFixture();
    const id = randomUUID();
    await addPhotos([id], [id], Buffer.from('not an image'));
    await syncAndUpload();
    expect(await listUnsentPhotos()).toMatchObject([
      { failureCount: 1, errorCode: 'invalid_photo' },
    ]);
  });
});

describe('syncThumbnails', () => {
  async function createStoredThumbnail() {
    const fixture = await createFixture();
    const id = randomUUID();
    await fixture.addPhotos([id]);
    await fixture.syncAndUpload();
    await syncThumbnails(fixture);
    return { ...fixture, id };
  }

  it('replaces the original of an uploaded photo with its thumbnail', async () => {
    const { directories, id } = await createStoredThumbnail();
    expect(directories.thumbnails.listPhotoIds()).toEqual([id]);
    expect(directories.originals.listPhotoIds()).toEqual([]);
  });

  it('sends no request for a thumbnail that it has', async () => {
    const fixture = await createStoredThumbnail();
    fixture.network.exchanges.length = 0;
    await syncThumbnails(fixture);
    expect(fixture.network.exchanges).toEqual([]);
  });

  it('deletes the thumbnail of a removed photo', async () => {
    const fixture = await createStoredThumbnail();
    const { id, itemId, collectionId } = fixture;
    await fixture.engine.submit(collectionId, { kind: 'photo.delete', id, itemId });
    await syncThumbnails(fixture);
    expect(fixture.directories.thumbnails.listPhotoIds()).toEqual([]);
  });
});
