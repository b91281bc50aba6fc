import { syncExpiredCopies } from '@/sync/feed/expired_copies';

import { createEmailAddress } from '../support/api_account';
import { buildFieldCreation, buildItemCreation, buildItemUpdate } from '../support/changes';
import { isFeedRequest } from '../support/faulty_network';
import { createSyncedPhones, Phone, setUpServer } from './sync_fixture';

const getServer = setUpServer();

/** Makes the feed send one item a page, and fails after `pageCount` pages. */
function limitDownload({ network }: Phone, pageCount: number): void {
  let remainingCount = pageCount;
  network.feedPageSize = 1;
  network.chooseFault = (request) =>
    isFeedRequest(request) && remainingCount-- <= 0 ? 'droppedRequest' : 'none';
}

describe('an interrupted download', () => {
  async function interruptDownload(): Promise<{ phone: Phone; newPhone: Phone }> {
    const { phone, collectionId } = await createSyncedPhones(getServer());
    await phone.submitAndSync(buildItemCreation(collectionId), buildItemCreation(collectionId));
    const newPhone = await Phone.create(getServer(), phone.email, collectionId);
    limitDownload(newPhone, 2);
    await newPhone.sync();
    await newPhone.restart();
    return { phone, newPhone };
  }

  test('reports its progress after a restart', async () => {
    const { newPhone } = await interruptDownload();

    expect(newPhone.app.store.getState().downloads).toEqual({
      [newPhone.collectionId]: { downloadedCount: 2, totalCount: 3 },
    });
  });

  test('resumes after its last page', async () => {
    const { phone, newPhone } = await interruptDownload();
    limitDownload(newPhone, 2);

    await newPhone.sync();

    expect(await newPhone.readRows()).toEqual(await phone.readRows());
    expect(newPhone.app.store.getState().downloads).toEqual({});
  });
});

test('counts a delta once when an unfinished pull already contains it', async () => {
  const { phone, item, collectionId } = await createSyncedPhones(getServer());
  await phone.submit(
    { kind: 'item.adjustQuantity', id: item.id, delta: 1 },
    buildItemCreation(collectionId),
  );
  limitDownload(phone, 1);

  await phone.sync();

  expect(await phone.getItem(item.id)).toMatchObject({ qtyHeld: 3, version: item.version + 1 });
});

test('downloads the converted values after a field’s type changed', async () => {
  const { phone, tablet, item } = await createSyncedPhones(getServer());
  const field = buildFieldCreation();
  await phone.submitAndSync(field, buildItemUpdate(item, { fieldValues: { [field.id]: 1850 } }));
  await tablet.app.api.request('patch', '/fields/{id}', {
    path: { id: field.id },
    body: { type: 'string' },
  });

  await phone.sync();

  expect((await phone.getItem(item.id)).fieldValues).toEqual({ [field.id]: '1850' });
});

test('removes a deleted collection, and keeps the edit that was queued for it', async () => {
  const { phone, tablet, item, collectionId } = await createSyncedPhones(getServer());
  await tablet.submitAndSync({ kind: 'collection.delete', id: collectionId });

  await phone.submitAndSync(buildItemUpdate(item, { name: 'Peso' }));

  expect(await phone.readRows()).toEqual({
    collection: null,
    fields: [],
    containers: [],
    items: [],
  });
  expect(await phone.listProblems()).toMatchObject([
    { collectionName: 'Coins', change: { properties: { name: 'Peso' } } },
  ]);
});

describe('a public collection', () => {
  async function openAsViewer(): Promise<{ phone: Phone; viewer: Phone }> {
    const { phone, collectionId } = await createSyncedPhones(getServer());
    await phone.app.api.request('put', '/collections/{id}/publication', {
      path: { id: collectionId },
      body: { isPublic: true, publicFieldIds: [] },
    });
    const viewer = await Phone.create(getServer(), createEmailAddress(), collectionId);
    await viewer.app.engine.syncCollection(collectionId);
    return { phone, viewer };
  }

  test('stays on a viewer’s device although the list omits it', async () => {
    const { viewer } = await openAsViewer();

    await viewer.sync();

    expect(await viewer.readRows()).toMatchObject({ collection: { role: null }, items: [{}] });
  });

  test('leaves a viewer’s device once unpublished, without being opened', async () => {
    const { phone, viewer } = await openAsViewer();
    await phone.app.api.request('put', '/collections/{id}/publication', {
      path: { id: phone.collectionId },
      body: { isPublic: false },
    });

    await syncExpiredCopies(viewer.app);

    expect(await viewer.readRows()).toMatchObject({ collection: null, items: [] });
  });

  test('can be removed from a viewer’s device', async () => {
    const { viewer } = await openAsViewer();

    await viewer.app.engine.removePublicCollection(viewer.collectionId);

    expect(await viewer.readRows()).toMatchObject({ collection: null, items: [] });
  });
});
