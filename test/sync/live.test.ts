import { buildCollectionCreation, buildItemUpdate } from '../support/changes';
import { readDeviceRows } from '../support/device_rows';
import { ServerProcess } from '../support/server_process';
import { createSyncedPhones, setUpServer, type SyncedPhones, waitForChange } from './sync_fixture';

const getServer = setUpServer();
let peerServer: ServerProcess;
let phones: SyncedPhones;

beforeAll(async () => {
  peerServer = await ServerProcess.create({ peer: getServer() });
}, 180_000);
afterAll(() => peerServer.dispose());

beforeEach(async () => {
  phones = await createSyncedPhones(getServer(), peerServer);
  phones.phone.app.engine.start();
  phones.tablet.app.engine.start();
});
afterEach(() => {
  phones.phone.app.engine.stop();
  phones.tablet.app.engine.stop();
});

async function renameAndAwaitDelivery(name: string): Promise<void> {
  const { phone, tablet, item } = phones;
  const delivery = waitForChange(tablet, async () => (await tablet.getItem(item.id)).name === name);
  await phone.submit(buildItemUpdate(item, { name }));
  await delivery;
}

test('delivers edits to a device that uses another server process', async () => {
  await renameAndAwaitDelivery('Peso');
  await renameAndAwaitDelivery('Lira');

  expect((await phones.tablet.getItem(phones.item.id)).name).toBe('Lira');
});

test('downloads a new collection without it being opened', async () => {
  const { phone, tablet } = phones;
  await renameAndAwaitDelivery('Peso');
  const creation = buildCollectionCreation('Stamps');
  const readName = async () =>
    (await readDeviceRows(tablet.app.database, creation.id)).collection?.name;
  const delivery = waitForChange(tablet, async () => (await readName()) !== undefined);

  await phone.app.engine.submit(creation.id, creation);
  await delivery;

  expect(await readName()).toBe('Stamps');
});

test('retries a failed request without being asked', async () => {
  phones.phone.network.failOnce('droppedRequest', ({ method }) => method === 'patch');

  await renameAndAwaitDelivery('Peso');

  expect((await phones.tablet.getItem(phones.item.id)).name).toBe('Peso');
});
