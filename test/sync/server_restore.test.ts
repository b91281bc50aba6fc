import type { Item } from '@domain/model';

import { createEmailAddress } from '../support/api_account';
import {
  buildCollectionCreation,
  buildContainerCreation,
  buildFieldCreation,
  buildItemCreation,
  buildItemUpdate,
} from '../support/changes';
import { loseWrites } from '../support/database_restore';
import type { CollectionContent } from '../support/device_rows';
import { isFeedRequest } from '../support/faulty_network';
import { createSyncedPhones, Phone, setUpServer, type SyncedPhones } from './sync_fixture';

const getServer = setUpServer();

/** What a user entered, without the properties that the server assigns. */
function getEnteredContent({ collection, fields, containers, items }: CollectionContent): unknown {
  return {
    name: collection?.name,
    fields: fields.map(({ id, label, mandatory }) => ({ id, label, mandatory })),
    containers: containers.map(({ id, name, parentId }) => ({ id, name, parentId })),
    items: items.map(({ id, name, containerId, qtyHeld, fieldValues, tags }) => {
      return { id, name, containerId, qtyHeld, fieldValues, tags };
    }),
  };
}

async function addContent(phone: Phone): Promise<void> {
  const field = buildFieldCreation({ mandatory: true });
  const shelf = buildContainerCreation(phone.collectionId, 'Shelf');
  const box = buildContainerCreation(shelf.id);
  await phone.submitAndSync(
    shelf,
    box,
    buildItemCreation(box.id, { name: 'Older than the field' }),
    field,
    buildItemCreation(box.id, { fieldValues: { [field.id]: 1850 } }),
  );
}

async function signInAndSync(phone: Phone): Promise<void> {
  await phone.signIn();
  expect(await phone.sync()).toBe(true);
}

function adjustQuantity({ id }: Item): { kind: 'item.adjustQuantity'; id: string; delta: number } {
  return { kind: 'item.adjustQuantity', id, delta: 1 };
}

// A restore restarts the server twice, so the tests share one. Each has its own account.
let lostRows: SyncedPhones;
let queuedChange: SyncedPhones;
let acknowledgedChange: SyncedPhones;
let unchanged: SyncedPhones;
let lostAccount: Phone;

beforeAll(async () => {
  lostRows = await createSyncedPhones(getServer());
  queuedChange = await createSyncedPhones(getServer());
  acknowledgedChange = await createSyncedPhones(getServer());
  unchanged = await createSyncedPhones(getServer());

  await loseWrites(getServer(), async () => {
    await lostRows.phone.submitAndSync(buildItemUpdate(lostRows.item, { name: 'Peso' }));
    await addContent(lostRows.phone);

    await queuedChange.phone.submit(adjustQuantity(queuedChange.item));

    const { phone, item } = acknowledgedChange;
    await phone.submit(adjustQuantity(item));
    phone.network.failOnce('droppedRequest', isFeedRequest);
    await phone.sync();

    const creation = buildCollectionCreation();
    lostAccount = await Phone.create(getServer(), createEmailAddress(), creation.id);
    await lostAccount.submitAndSync(creation);
    await addContent(lostAccount);
  });
}, 300_000);

test('sends lost rows and lost edits again', async () => {
  const { phone, tablet } = lostRows;
  const expectedContent = getEnteredContent(await phone.readRows());
  await signInAndSync(phone);
  expect(await phone.listProblems()).toMatchObject([{ type: 'serverRestored' }]);

  await phone.retryProblems();

  await signInAndSync(tablet);
  expect(await phone.listProblems()).toEqual([]);
  expect(getEnteredContent(await tablet.readRows())).toEqual(expectedContent);
});

test('sends a collection again that was lost together with its owner’s account', async () => {
  const expectedContent = getEnteredContent(await lostAccount.readRows());
  await signInAndSync(lostAccount);

  await lostAccount.retryProblems();

  expect(await lostAccount.listProblems()).toEqual([]);
  expect(getEnteredContent(await lostAccount.readRows())).toEqual(expectedContent);
});

test.each([
  ['queued', () => queuedChange],
  ['acknowledged but not pulled', () => acknowledgedChange],
])('holds back a change that was %s until the user sends it again', async (_name, getPhones) => {
  const { phone, item } = getPhones();
  await signInAndSync(phone);
  expect((await phone.getItem(item.id)).qtyHeld).toBe(2);

  await phone.retryProblems();

  expect((await phone.getItem(item.id)).qtyHeld).toBe(3);
});

test('reports nothing for a collection that the backup holds in full', async () => {
  const expectedRows = await unchanged.phone.readRows();

  await signInAndSync(unchanged.phone);

  expect(await unchanged.phone.readRows()).toEqual(expectedRows);
  expect(await unchanged.phone.listProblems()).toEqual([]);
});
