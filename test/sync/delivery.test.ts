import {
  buildContainerCreation,
  buildDeletion,
  buildItemCreation,
  buildItemUpdate,
} from '../support/changes';
import { isFeedRequest } from '../support/faulty_network';
import { createSyncedPhones, setUpServer } from './sync_fixture';

const getServer = setUpServer();

test('delivers what was created and edited twice offline, after a restart', async () => {
  const { phone, tablet, collectionId } = await createSyncedPhones(getServer());
  const box = buildContainerCreation(collectionId);
  const creation = buildItemCreation(box.id);
  await phone.submit(box, creation);
  await phone.submit(buildItemUpdate(await phone.getItem(creation.id), { name: 'First' }));
  await phone.submit(buildItemUpdate(await phone.getItem(creation.id), { name: 'Last' }));
  await phone.restart();

  await phone.sync();
  await tablet.sync();

  expect(await tablet.getItem(creation.id)).toMatchObject({ name: 'Last', containerId: box.id });
  expect(await tablet.readRows()).toEqual(await phone.readRows());
  expect(await phone.listProblems()).toEqual([]);
});

test('keeps an item deleted when a pull delivers it before the deletion is sent', async () => {
  const { phone, tablet, item } = await createSyncedPhones(getServer());
  await tablet.submitAndSync(buildItemUpdate(item, { name: 'Renamed' }));
  phone.network.chooseFault = async ({ url, method }) => {
    if (url?.endsWith('/changes')) await phone.submit(buildDeletion('item.delete', item.id));
    return method === 'delete' ? 'droppedRequest' : 'none';
  };

  await phone.sync();

  expect(await phone.getItem(item.id)).toMatchObject({
    name: 'Renamed',
    deletedAt: expect.any(String),
  });
});

test('creates an item once when the response is lost', async () => {
  const { phone, collectionId } = await createSyncedPhones(getServer());
  await phone.submit(buildItemCreation(collectionId));
  phone.network.failOnce('lostResponse', ({ url }) => url === '/items');

  expect([await phone.sync(), await phone.sync()]).toEqual([false, true]);

  expect((await phone.readRows()).items).toHaveLength(2);
  expect(await phone.listProblems()).toEqual([]);
});

test('applies an edit once and without a conflict when the response is lost', async () => {
  const { phone, item } = await createSyncedPhones(getServer());
  await phone.submit(buildItemUpdate(item, { name: 'Peso' }));
  phone.network.failOnce('lostResponse', ({ method }) => method === 'patch');

  expect([await phone.sync(), await phone.sync()]).toEqual([false, true]);

  expect(await phone.getItem(item.id)).toMatchObject({ name: 'Peso', version: item.version + 1 });
  expect(await phone.listProblems()).toEqual([]);
});

test('acknowledges and deletes nothing behind a captive portal', async () => {
  const { phone, item, collectionId } = await createSyncedPhones(getServer());
  await phone.submit(buildItemUpdate(item, { name: 'Peso' }));
  const expectedRows = await phone.readRows();
  phone.network.chooseFault = () => 'captivePortal';

  await phone.sync();
  await phone.app.engine.syncCollection(collectionId);

  expect(await phone.readRows()).toEqual(expectedRows);
  expect(phone.app.store.getState()).toMatchObject({ queuedCount: 1, isServerReachable: false });
});

test('adds up the quantity deltas of two offline devices', async () => {
  const { phone, tablet, item } = await createSyncedPhones(getServer());
  await phone.submit({ kind: 'item.adjustQuantity', id: item.id, delta: 1 });
  await tablet.submit({ kind: 'item.adjustQuantity', id: item.id, delta: 1 });

  await phone.sync();
  await tablet.sync();

  expect((await tablet.getItem(item.id)).qtyHeld).toBe(4);
});

test('keeps an acknowledged edit visible while the pull fails', async () => {
  const { phone, item } = await createSyncedPhones(getServer());
  await phone.submit({ kind: 'item.adjustQuantity', id: item.id, delta: 1 });
  phone.network.failOnce('droppedRequest', isFeedRequest);

  await phone.sync();

  expect(phone.app.store.getState().queuedCount).toBe(0);
  expect((await phone.getItem(item.id)).qtyHeld).toBe(3);
});

test('accepts an editor that was opened before the device’s own edit was acknowledged', async () => {
  const { phone, item } = await createSyncedPhones(getServer());
  await phone.submitAndSync({ kind: 'item.adjustQuantity', id: item.id, delta: 1 });
  await phone.restart();

  await phone.submitAndSync(buildItemUpdate(item, { name: 'Peso' }));

  expect(await phone.getItem(item.id)).toMatchObject({ name: 'Peso', qtyHeld: 3 });
});

test('sends one request when nothing is new', async () => {
  const { phone } = await createSyncedPhones(getServer());
  phone.network.exchanges.length = 0;

  await phone.sync();

  expect(phone.network.exchanges.map(({ request }) => request.url)).toEqual(['/collections']);
});

test('keeps the queue while the sign-in is expired, and sends it after the next one', async () => {
  const { phone, tablet, item } = await createSyncedPhones(getServer());
  await phone.app.api.request('post', '/auth/sign-out');
  await phone.submit(buildItemUpdate(item, { name: 'Peso' }));
  await phone.app.engine.syncCollection(item.collectionId);
  expect(phone.app.store.getState()).toMatchObject({ isSignInRequired: true, queuedCount: 1 });

  await phone.signIn();
  await phone.sync();
  await tablet.sync();

  expect((await tablet.getItem(item.id)).name).toBe('Peso');
});
