import { randomUUID } from 'node:crypto';

import { type ApiClient, createApiClient } from '@/api/api_client';
import { fetchCollectionList, fetchFeedPage } from '@/api/sync';

import { MemoryServer } from '../../dev/fakes/memory_server/memory_server';
import { createEmailAddress } from '../support/api_account';
import { ServerProcess } from '../support/server_process';
import { createTestDevice, type TestDeviceOptions } from '../support/test_device';

type Connection = TestDeviceOptions & { serverUrl: string };

let server: ServerProcess;

beforeAll(async () => {
  server = await ServerProcess.create();
});

afterAll(() => server.dispose());

async function connectToRealServer(): Promise<Connection> {
  return { serverUrl: server.url, ...(await server.signIn(createEmailAddress())) };
}

async function connectToMemoryServer(): Promise<Connection> {
  const user = { id: randomUUID(), email: createEmailAddress(), displayName: 'Collector' };
  return { serverUrl: 'http://127.0.0.1', user, adapter: new MemoryServer(user).adapter };
}

describe.each([
  ['the real server', connectToRealServer],
  ['the in-memory server', connectToMemoryServer],
])('%s', (_name, connect) => {
  let connection: Connection;
  let api: ApiClient;
  let collectionId: string;
  let itemId: string;

  const createItem = (id: string, properties = {}) =>
    api.request('post', '/items', {
      body: { id, collectionId, containerId: collectionId, name: 'Penny', ...properties },
    });
  const renameItem = (name: string, version: number, headers = {}) =>
    api.request('patch', '/items/{id}', { path: { id: itemId }, body: { name, version }, headers });
  const deleteItem = (deletionId: string) =>
    api.request('delete', '/items/{id}', { path: { id: itemId }, query: { deletionId } });
  const readFeed = (cursor: string | null = null) => fetchFeedPage(api, collectionId, cursor);

  beforeEach(async () => {
    connection = await connect();
    api = createApiClient({ ...connection, getToken: () => connection.token ?? null });
    collectionId = randomUUID();
    itemId = randomUUID();
    await api.request('post', '/collections', { body: { id: collectionId, name: 'Coins' } });
    await createItem(itemId);
  });

  test('lists a collection with its role, revision and item count', async () => {
    expect((await fetchCollectionList(api)).collections).toMatchObject([
      { id: collectionId, role: 'OWNER', revision: 2, itemCount: 1 },
    ]);
  });

  test('starts the feed with the root container and the items', async () => {
    expect(await readFeed()).toMatchObject({
      containers: [{ id: collectionId, parentId: null }],
      items: [{ id: itemId, qtyHeld: 1, qtyWanted: 0, position: 1000, version: 1 }],
      hasMore: false,
    });
  });

  test('continues the feed with only what changed', async () => {
    const { cursor } = await readFeed();
    await createItem(randomUUID(), { name: 'Florin' });

    expect(await readFeed(cursor)).toMatchObject({ containers: [], items: [{ name: 'Florin' }] });
  });

  test('refuses an unusable cursor', async () => {
    await expect(readFeed('nonsense')).rejects.toMatchObject({
      status: 410,
      code: 'cursor_expired',
    });
  });

  test('answers the feed of an unknown collection with 404', async () => {
    await expect(fetchFeedPage(api, randomUUID(), null)).rejects.toMatchObject({
      status: 404,
      code: 'not_found',
    });
  });

  test('increments the version of an edited item', async () => {
    expect(await renameItem('Florin', 1)).toMatchObject({
      name: 'Florin',
      previousVersion: 1,
      version: 2,
      revision: 3,
    });
  });

  test('answers a stale version with 409 and the server copy', async () => {
    await renameItem('Florin', 1);

    await expect(renameItem('Crown', 1)).rejects.toMatchObject({
      status: 409,
      code: 'version_conflict',
      details: { item: { name: 'Florin', version: 2 } },
    });
  });

  test('answers a replay with the first acknowledgement', async () => {
    const headers = { 'Idempotency-Key': randomUUID() };
    await renameItem('Florin', 1, headers);

    expect(await renameItem('Florin', 1, headers)).toEqual({
      revision: 3,
      previousVersion: 1,
      version: 2,
    });
  });

  test('refuses a write of another epoch', async () => {
    await expect(renameItem('Florin', 1, { 'Sync-Epoch': randomUUID() })).rejects.toMatchObject({
      status: 410,
      code: 'epoch_changed',
    });
  });

  test('refuses a blank name and names the property', async () => {
    await expect(renameItem(' ', 1)).rejects.toMatchObject({
      status: 400,
      details: { issues: [{ path: 'name', code: 'required' }] },
    });
  });

  test('refuses an unknown container', async () => {
    await expect(createItem(randomUUID(), { containerId: randomUUID() })).rejects.toMatchObject({
      code: 'container_not_found',
    });
  });

  test('clamps a quantity at 0', async () => {
    const response = await api.request('post', '/items/{id}/quantity', {
      path: { id: itemId },
      body: { delta: -5 },
    });

    expect(response).toMatchObject({ qtyHeld: 0, version: 2 });
  });

  test('keeps a deleted item in the feed, as trash', async () => {
    const deletionId = randomUUID();
    await deleteItem(deletionId);

    expect(await readFeed()).toMatchObject({ items: [{ deletionId, version: 1 }], itemCount: 0 });
  });

  test('refuses an edit of a deleted item', async () => {
    await deleteItem(randomUUID());

    await expect(renameItem('Florin', 1)).rejects.toMatchObject({ code: 'item_deleted' });
  });

  test("adds up the purchases that two devices' sync engines queued", async () => {
    const devices = [await createTestDevice(connection), await createTestDevice(connection)];
    for (const { engine } of devices) await engine.syncAll();
    for (const { engine } of devices)
      await engine.submit(collectionId, { kind: 'item.adjustQuantity', id: itemId, delta: 1 });

    for (const { engine } of devices) await engine.syncAll();

    expect((await readFeed()).items).toMatchObject([{ qtyHeld: 3 }]);
  });
});
