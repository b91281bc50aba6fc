import { createEmailAddress } from '../support/api_account';
import {
  buildContainerCreation,
  buildDeletion,
  buildFieldCreation,
  buildItemCreation,
  buildItemUpdate,
} from '../support/changes';
import { ADD_WRITER_STATEMENT } from '../support/memberships';
import { queryDatabase } from '../support/postgres';
import { createSyncedPhones, Phone, setUpServer } from './sync_fixture';

const getServer = setUpServer();

describe('a conflict', () => {
  test('keeps the server copy and gathers the later edits', async () => {
    const { phone, tablet, item } = await createSyncedPhones(getServer());
    await tablet.submitAndSync(buildItemUpdate(item, { name: 'Theirs' }));

    await phone.submitAndSync(
      buildItemUpdate(item, { name: 'Mine', qtyHeld: 5 }),
      buildItemUpdate(item, { description: 'Worn' }),
      { kind: 'item.adjustQuantity', id: item.id, delta: 1 },
    );

    expect((await phone.getItem(item.id)).name).toBe('Theirs');
    expect(await phone.listProblems()).toMatchObject([
      {
        type: 'conflict',
        message: 'Item changed by another user',
        serverItem: { name: 'Theirs' },
        change: { properties: { name: 'Mine', description: 'Worn', qtyHeld: 6 } },
      },
    ]);
  });

  test('is reapplied with only the user’s own changes', async () => {
    const { phone, tablet, item } = await createSyncedPhones(getServer());
    await tablet.submitAndSync(buildItemUpdate(item, { qtyWanted: 9, tags: ['rare', 'gold'] }));
    await phone.submitAndSync(buildItemUpdate(item, { name: 'Mine', tags: ['worn'] }));

    await phone.retryProblems();

    expect(await phone.getItem(item.id)).toMatchObject({
      name: 'Mine',
      qtyWanted: 9,
      tags: ['gold', 'worn'],
    });
  });

  test('keeps a tag that was pulled while the editor was open', async () => {
    const { phone, tablet, item, collectionId } = await createSyncedPhones(getServer());
    await tablet.submitAndSync(buildItemUpdate(item, { tags: ['rare', 'gold'] }));
    await phone.sync();
    const change = buildItemUpdate(item, { tags: ['rare', 'worn'] });
    await phone.app.engine.submit(collectionId, change, { previousTags: item.tags });
    await phone.sync();

    await phone.retryProblems();

    expect((await phone.getItem(item.id)).tags).toEqual(['rare', 'gold', 'worn']);
  });

  test('is reapplied on top of an edit that was pulled after it', async () => {
    const { phone, tablet, item } = await createSyncedPhones(getServer());
    await tablet.submitAndSync(buildItemUpdate(item, { name: 'Theirs' }));
    await phone.submitAndSync(buildItemUpdate(item, { name: 'Mine' }));
    await tablet.submitAndSync(buildItemUpdate(item, { qtyWanted: 9 }));
    await phone.sync();

    await phone.retryProblems();

    expect(await phone.getItem(item.id)).toMatchObject({ name: 'Mine', qtyWanted: 9 });
  });

  test('in a bulk edit skips only the changed items', async () => {
    const { phone, tablet, item, collectionId } = await createSyncedPhones(getServer());
    const other = buildItemCreation(collectionId);
    await tablet.submitAndSync(buildItemUpdate(item, { name: 'Theirs' }));

    await phone.submitAndSync(other, {
      kind: 'items.edit',
      itemIds: [item.id, other.id],
      action: { type: 'addTags', tags: ['gold'] },
    });

    expect((await phone.getItem(other.id)).tags).toEqual(['gold']);
    expect(await phone.listProblems()).toMatchObject([
      { type: 'bulkConflict', change: { itemIds: [item.id] } },
    ]);
  });
});

describe('deleting a container that another device filled', () => {
  async function deleteFilledContainer() {
    const { phone, tablet, collectionId } = await createSyncedPhones(getServer());
    const box = buildContainerCreation(collectionId);
    const filed = buildItemCreation(box.id);
    await tablet.submitAndSync(box);
    await phone.sync();
    const deletion = buildDeletion('container.delete', box.id);
    await phone.submit(deletion);
    await tablet.submitAndSync(filed);
    return { phone, filedId: filed.id, deletionId: deletion.deletionId };
  }

  test('keeps the items and asks again with the new counts', async () => {
    const { phone, filedId } = await deleteFilledContainer();

    await phone.sync();

    expect((await phone.getItem(filedId)).deletedAt).toBeNull();
    expect(await phone.listProblems()).toMatchObject([
      { type: 'containerChanged', subject: 'Box', containerCount: 0, itemCount: 1 },
    ]);
  });

  test('deletes the items once the user confirms', async () => {
    const { phone, filedId } = await deleteFilledContainer();
    await phone.sync();

    await phone.retryProblems();

    expect((await phone.getItem(filedId)).deletedAt).not.toBeNull();
  });

  test('asks nothing if the user has undone it', async () => {
    const { phone, deletionId } = await deleteFilledContainer();

    await phone.submitAndSync({ kind: 'trash.restore', deletionId });

    expect(await phone.listProblems()).toEqual([]);
  });
});

test('lets one of two opposite moves win, and tells the other author', async () => {
  const { phone, tablet, collectionId } = await createSyncedPhones(getServer());
  const first = buildContainerCreation(collectionId);
  const second = buildContainerCreation(collectionId);
  await phone.submitAndSync(first, second);
  await tablet.sync();

  await phone.submitAndSync({
    kind: 'container.update',
    id: first.id,
    properties: { parentId: second.id },
  });
  await tablet.submitAndSync({
    kind: 'container.update',
    id: second.id,
    properties: { parentId: first.id },
  });

  expect(await tablet.readRows()).toEqual(await phone.readRows());
  expect(await tablet.listProblems()).toMatchObject([{ errorCode: 'container_cycle' }]);
});

test('rejects the dependents of a rejected change, and sends the rest', async () => {
  const { phone, tablet, item, collectionId } = await createSyncedPhones(getServer());
  const shelf = buildContainerCreation(collectionId);
  await phone.submitAndSync(shelf);
  await tablet.sync();
  await tablet.submitAndSync(buildDeletion('container.delete', shelf.id));
  const box = buildContainerCreation(shelf.id);

  await phone.submitAndSync(
    box,
    buildItemCreation(box.id),
    buildItemUpdate(item, { name: 'Peso' }),
  );

  expect((await phone.readRows()).items).toMatchObject([{ name: 'Peso' }]);
  expect(await phone.listProblems()).toMatchObject([
    { type: 'rejected', errorCode: 'container_not_found', dependentCount: 1 },
  ]);
});

test('sends a fixed change together with its dependents', async () => {
  const { phone, tablet, collectionId } = await createSyncedPhones(getServer());
  const field = buildFieldCreation({ mandatory: true });
  await tablet.submitAndSync(field);
  const creation = buildItemCreation(collectionId);
  await phone.submitAndSync(creation, { kind: 'item.reorder', id: creation.id, afterId: null });
  const [problem] = await phone.listProblems();
  const properties = { ...creation.properties, fieldValues: { [field.id]: 1850 } };

  await phone.app.engine.submit(
    collectionId,
    { ...creation, properties },
    { replacedProblemId: problem?.id },
  );
  await phone.sync();

  expect(await phone.getItem(creation.id)).toMatchObject({ version: 1, position: 1000 });
  expect(await phone.listProblems()).toEqual([]);
});

test('drops a change after a 403, and keeps what was entered', async () => {
  const { phone, item, collectionId } = await createSyncedPhones(getServer());
  const member = await Phone.create(getServer(), createEmailAddress(), collectionId);
  const userId = member.app.user.id;
  await queryDatabase(getServer().databaseUrl, ADD_WRITER_STATEMENT, [collectionId, userId]);
  await member.sync();
  await phone.app.api.request('patch', '/collections/{id}/members/{userId}', {
    path: { id: collectionId, userId },
    body: { role: 'READ' },
  });

  await member.submitAndSync(buildItemUpdate(item, { name: 'Peso' }));

  expect((await member.getItem(item.id)).name).toBe(item.name);
  expect(await member.listProblems()).toMatchObject([
    { type: 'dropped', subject: item.name, change: { properties: { name: 'Peso' } } },
  ]);
});

describe('a change that gets a 500', () => {
  async function countProblemsAfterSyncs(syncCount: number, isHealthy: boolean): Promise<number> {
    const { phone, item } = await createSyncedPhones(getServer());
    await phone.submit(buildItemUpdate(item, { name: 'Peso' }));
    phone.network.chooseFault = ({ method, url }) =>
      method === 'patch' || (url === '/health' && !isHealthy) ? 'serverError' : 'none';
    for (let index = 0; index < syncCount; index++) await phone.sync();
    return (await phone.listProblems()).length;
  }

  test('stays queued for four attempts', async () => {
    expect(await countProblemsAfterSyncs(4, true)).toBe(0);
  });

  test('is rejected at the fifth attempt', async () => {
    expect(await countProblemsAfterSyncs(5, true)).toBe(1);
  });

  test('stays queued while the server is unhealthy', async () => {
    expect(await countProblemsAfterSyncs(6, false)).toBe(0);
  });
});
