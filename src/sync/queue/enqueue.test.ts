import { sql } from 'drizzle-orm';

import { MAX_FIELDS_PER_COLLECTION } from '@domain/limits';
import type { Item } from '@domain/model';

import { describeError } from '@/api/error_messages';
import type { Change } from '@/database/change';
import type { DataChange } from '@/database/data_change';
import { readDraft, writeDraft } from '@/database/drafts';
import { collections, items } from '@/database/schema/catalogue';

import {
  buildCollectionCreation,
  buildContainerCreation,
  buildDeletion,
  buildFieldCreation,
  buildItemCreation,
  buildItemUpdate,
} from '../../../test/support/changes';
import { type CollectionContent, readDeviceRows } from '../../../test/support/device_rows';
import { createTestDevice, type TestDevice } from '../../../test/support/test_device';

let device: TestDevice;
let collectionId: string;

function submit(...changes: Change[]): Promise<void> {
  return device.engine.submit(collectionId, changes);
}

function readRows(): Promise<CollectionContent> {
  return readDeviceRows(device.database, collectionId);
}

async function listLiveItems(): Promise<Item[]> {
  return (await readRows()).items
    .filter((item) => item.deletedAt === null)
    .sort((first, second) => first.position - second.position);
}

beforeEach(async () => {
  device = await createTestDevice();
  const creation = buildCollectionCreation();
  collectionId = creation.id;
  await submit(creation);
});

describe('saving', () => {
  test('stores the row and queues the change', async () => {
    await submit(buildItemCreation(collectionId, { name: ' Franc ' }));

    expect(await listLiveItems()).toMatchObject([{ name: 'Franc' }]);
    expect(device.store.getState().queuedCount).toBe(2);
  });

  test('applies none of several changes if one is invalid', async () => {
    const saving = submit(
      buildItemCreation(collectionId),
      buildItemCreation(collectionId, { name: '' }),
    );

    await expect(saving).rejects.toMatchObject({ code: 'invalid_request' });
    expect(await listLiveItems()).toEqual([]);
  });

  test('fails on a full disk, and leaves the queue as it was', async () => {
    await device.database.reader.run(sql`PRAGMA max_page_count = 1`);
    const change = buildItemCreation(collectionId, { description: 'é'.repeat(10_000) });

    const error = await submit(change).catch((reason) => reason);

    expect(describeError(error)).toContain('out of storage');
    expect(await listLiveItems()).toEqual([]);
    expect(await device.engine.countUnsentChanges()).toBe(1);
  });

  test('deletes the editor’s draft', async () => {
    await writeDraft(device.database.reader, 'item', { name: 'Fra' });

    await device.engine.submit(collectionId, buildItemCreation(collectionId), { draftKey: 'item' });

    expect(await readDraft(device.database.reader, 'item')).toBeNull();
  });

  test('is refused for a reader', async () => {
    await device.database.reader.update(collections).set({ role: 'READ' });

    await expect(submit(buildItemCreation(collectionId))).rejects.toMatchObject({
      code: 'forbidden',
    });
  });

  test('refuses a field beyond the limit', async () => {
    await submit(...Array.from({ length: MAX_FIELDS_PER_COLLECTION }, () => buildFieldCreation()));

    const error = await submit(buildFieldCreation()).catch((reason) => reason);

    expect(describeError(error)).toBe('You can have at most 200 fields here.');
  });

  test('announces only the edited item and its properties', async () => {
    const item = buildItemCreation(collectionId);
    await submit(item, buildItemCreation(collectionId));
    const dataChanges: DataChange[] = [];
    device.database.subscribeToChanges((change) => dataChanges.push(change));

    await submit({ kind: 'item.adjustQuantity', id: item.id, delta: 1 });

    expect(dataChanges).toMatchObject([
      { itemIds: [item.id], resizedContainerIds: [], haveContainersChanged: false },
    ]);
    expect(dataChanges[0]?.itemProperties.filter((name) => name !== 'updatedAt')).toEqual([
      'qtyHeld',
    ]);
  });
});

describe('containers', () => {
  test('cannot move into themselves or their descendants', async () => {
    const parent = buildContainerCreation(collectionId);
    const child = buildContainerCreation(parent.id);
    await submit(parent, child);

    for (const parentId of [parent.id, child.id]) {
      await expect(
        submit({ kind: 'container.update', id: parent.id, properties: { parentId } }),
      ).rejects.toMatchObject({ code: 'container_cycle' });
    }
  });

  test('are deleted with exactly their contents', async () => {
    const parent = buildContainerCreation(collectionId);
    const child = buildContainerCreation(parent.id);
    const outside = buildItemCreation(collectionId);
    await submit(parent, child, buildItemCreation(parent.id), buildItemCreation(child.id), outside);

    await submit(buildDeletion('container.delete', parent.id));

    expect(await listLiveItems()).toMatchObject([{ id: outside.id }]);
  });
});

describe('undo', () => {
  test('restores a container without the item that was deleted before it', async () => {
    const box = buildContainerCreation(collectionId);
    const [kept, deleted] = [buildItemCreation(box.id), buildItemCreation(box.id)];
    const deletion = buildDeletion('container.delete', box.id);
    await submit(box, kept, deleted, buildDeletion('item.delete', deleted.id), deletion);

    await submit({ kind: 'trash.restore', deletionId: deletion.deletionId });

    expect(await listLiveItems()).toMatchObject([{ id: kept.id, containerId: box.id }]);
  });

  test('returns an item to the root container when its own is in the trash', async () => {
    const box = buildContainerCreation(collectionId);
    const item = buildItemCreation(box.id);
    const deletion = buildDeletion('item.delete', item.id);
    await submit(box, item, deletion, buildDeletion('container.delete', box.id));

    await submit({ kind: 'trash.restore', deletionId: deletion.deletionId });

    expect(await listLiveItems()).toMatchObject([{ containerId: collectionId }]);
  });
});

test('a drag rewrites the positions in steps of 1000', async () => {
  const last = buildItemCreation(collectionId, { name: 'C' });
  await submit(...['A', 'B'].map((name) => buildItemCreation(collectionId, { name })), last);

  await submit({ kind: 'item.reorder', id: last.id, afterId: null });

  expect(await listLiveItems()).toMatchObject([
    { name: 'C', position: 1000 },
    { name: 'A', position: 2000 },
    { name: 'B', position: 3000 },
  ]);
});

test('renaming a tag to an existing one merges them', async () => {
  await submit(buildItemCreation(collectionId, { tags: ['Rare', 'scarce'] }));

  await submit({ kind: 'tag.rename', name: 'SCARCE', newName: 'Rare' });

  expect(await listLiveItems()).toMatchObject([{ tags: ['Rare'] }]);
});

test('making a field searchable adds its values to the search text', async () => {
  const field = buildFieldCreation({ type: 'string', searchable: false });
  const item = buildItemCreation(collectionId);
  await submit(field, item);
  await submit(
    buildItemUpdate({ id: item.id, version: 0 }, { fieldValues: { [field.id]: 'Łódź' } }),
  );

  await submit({ kind: 'field.update', id: field.id, properties: { searchable: true } });

  const rows = await device.database.reader.select({ searchText: items.searchText }).from(items);
  expect(rows).toEqual([{ searchText: 'franc lodz' }]);
});
