import { randomUUID } from 'node:crypto';

import type { Item } from '@domain/model';

import {
  readUnsentPhotos,
  updateUnsentPhoto,
  writeUnsentPhotoEdits,
} from '@/database/unsent_photos';
import type { PhotoSyncContext } from '@/sync/photos/photo_sync_context';
import { syncThumbnails } from '@/sync/photos/thumbnail_downloads';
import { uploadUnsentPhotos } from '@/sync/photos/uploads';

import { FakePhotoFiles } from '../../dev/fakes/fake_photo_files';
import { createEmailAddress } from '../support/api_account';
import {
  buildCollectionCreation,
  buildContainerCreation,
  buildDeletion,
  buildFieldCreation,
  buildItemCreation,
  buildItemUpdate,
} from '../support/changes';
import { loseWrites } from '../support/database_restore';
import type { CollectionContent } from '../support/device_rows';
import { isFeedRequest } from '../support/faulty_network';
import { ONE_PIXEL_GIF } from '../support/images';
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

const photoFiles = new FakePhotoFiles();
const photoId = randomUUID();

async function syncPhotos({ app, email }: Phone): Promise<void> {
  const context: PhotoSyncContext = {
    ...app,
    directories: await photoFiles.openDirectories(email),
    canTransfer: () => true,
    sleep: jest.fn(),
    onUnsentPhotosChange: jest.fn(),
    onThumbnailsStored: jest.fn(),
  };
  await uploadUnsentPhotos(context);
  await syncThumbnails(context);
}

async function addPhoto({ phone, item, collectionId }: SyncedPhones): Promise<void> {
  const { originals } = await photoFiles.openDirectories(phone.email);
  await originals.writeBytes(photoId, new Uint8Array(ONE_PIXEL_GIF));
  await writeUnsentPhotoEdits(phone.app.database.reader, {
    collectionId,
    itemId: item.id,
    addedIds: [photoId],
    removedIds: [],
    finalIds: [photoId],
  });
  await syncPhotos(phone);
}

// A restore restarts the server twice, so the tests share one. Each has its own account.
let lostRows: SyncedPhones;
let queuedChange: SyncedPhones;
let acknowledgedChange: SyncedPhones;
let unchanged: SyncedPhones;
let overtaken: SyncedPhones;
let lostDeletion: SyncedPhones;
let lostUndo: SyncedPhones;
let lostPhoto: SyncedPhones;
let lostAccount: Phone;

beforeAll(async () => {
  lostRows = await createSyncedPhones(getServer());
  queuedChange = await createSyncedPhones(getServer());
  acknowledgedChange = await createSyncedPhones(getServer());
  unchanged = await createSyncedPhones(getServer());
  overtaken = await createSyncedPhones(getServer());
  lostDeletion = await createSyncedPhones(getServer());
  lostUndo = await createSyncedPhones(getServer());
  lostPhoto = await createSyncedPhones(getServer());
  const deletion = buildDeletion('item.delete', lostUndo.item.id);
  await lostUndo.phone.submitAndSync(deletion);

  await loseWrites(getServer(), async () => {
    await overtaken.phone.submitAndSync(buildItemUpdate(overtaken.item, { name: 'Peso' }), {
      kind: 'collection.update',
      id: overtaken.collectionId,
      properties: { name: 'Pesos' },
    });
    await lostDeletion.phone.submitAndSync(buildDeletion('item.delete', lostDeletion.item.id));
    await lostUndo.phone.submitAndSync({ kind: 'trash.restore', deletionId: deletion.deletionId });
    await addPhoto(lostPhoto);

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

test('finds lost edits after the restored server has passed their versions', async () => {
  const { phone, tablet, item } = overtaken;
  await signInAndSync(tablet);
  await tablet.submitAndSync(adjustQuantity(item), adjustQuantity(item), adjustQuantity(item));
  await signInAndSync(phone);

  await phone.retryProblems();

  expect((await phone.readRows()).collection?.name).toBe('Pesos');
  expect(await phone.listProblems()).toMatchObject([
    { type: 'conflict', change: { properties: { name: 'Peso' } }, serverItem: { qtyHeld: 5 } },
  ]);
});

test.each([
  ['deletion', () => lostDeletion, true],
  ['restore from the trash', () => lostUndo, false],
])('sends a lost %s again', async (_name, getPhones, isDeleted) => {
  const { phone, tablet, item } = getPhones();
  await signInAndSync(phone);

  await phone.retryProblems();

  await signInAndSync(tablet);
  expect((await tablet.getItem(item.id)).deletedAt !== null).toBe(isDeleted);
});

test('offers a lost photo, and uploads its thumbnail on retry', async () => {
  const { phone, item } = lostPhoto;
  await signInAndSync(phone);
  await syncPhotos(phone);
  const { reader } = phone.app.database;
  expect(await readUnsentPhotos(reader)).toMatchObject([{ id: photoId, errorCode: 'lost_photo' }]);

  await updateUnsentPhoto(reader, photoId, { errorCode: null });
  await syncPhotos(phone);

  expect((await phone.getItem(item.id)).photos).toMatchObject([{ id: photoId }]);
});

test('reports nothing for a collection that the backup holds in full', async () => {
  const expectedRows = await unchanged.phone.readRows();

  await signInAndSync(unchanged.phone);

  expect(await unchanged.phone.readRows()).toEqual(expectedRows);
  expect(await unchanged.phone.listProblems()).toEqual([]);
});
