import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import {
  createOwnedCollection,
  moveToTrash,
  readFeed,
  readItem,
  readItemNames,
} from './support/collection_fixture.ts';
import { createContainer, createField, createItem } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';

const server = await startTestServer();

describe('bulk edits', () => {
  test('apply to the current items and report the others', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const [current, edited, trashed] = [
      await createItem(owner, id),
      await createItem(owner, id),
      await createItem(owner, id),
    ];
    await owner.request('POST', `/items/${edited.id}/quantity`, { delta: 1 });
    await moveToTrash(owner, 'items', trashed.id);

    const response = await owner.request('POST', `${url}/bulk-edits`, {
      items: [current, edited, trashed],
      action: { type: 'addTags', tags: ['rare'] },
    });

    expect(response.json()).toMatchObject({
      itemVersions: [{ id: current.id, previousVersion: 1, version: 2 }],
      conflictItemIds: [edited.id, trashed.id],
    });
    expect((await owner.request('GET', `${url}/search?tag=rare`)).json().items).toMatchObject([
      { id: current.id },
    ]);
  });

  test('a move appends the items in the order of the selection', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const { id: containerId } = await createContainer(owner, id);
    const [first, second] = [
      await createItem(owner, id, { name: 'A' }),
      await createItem(owner, id, { name: 'B' }),
    ];
    await createItem(owner, id, { name: 'C', containerId });

    await owner.request('POST', `${url}/bulk-edits`, {
      items: [second, first],
      action: { type: 'move', containerId },
    });

    expect(
      await readItemNames(owner, `${url}/items?containerId=${containerId}&sort=position`),
    ).toEqual(['C', 'B', 'A']);
  });

  test('a set value becomes searchable', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const field = await createField(owner, id);
    const item = await createItem(owner, id);

    await owner.request('POST', `${url}/bulk-edits`, {
      items: [item],
      action: { type: 'setField', fieldId: field.id, value: 'Toned' },
    });

    expect(await readItemNames(owner, `${url}/search?query=toned`)).toEqual([item.name]);
  });

  test('a deletion lowers the item count once per item', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const [item] = [await createItem(owner, id), await createItem(owner, id)];

    await owner.request('POST', `${url}/bulk-edits`, {
      items: [item, item],
      action: { type: 'delete', deletionId: randomUUID() },
    });

    expect((await readFeed(owner, id)).itemCount).toBe(1);
  });

  test('refuse an item of another collection', async () => {
    const { owner, url } = await createOwnedCollection(server);
    const other = await createOwnedCollection(server);
    const item = await createItem(other.owner, other.id);

    const response = await owner.request('POST', `${url}/bulk-edits`, {
      items: [item],
      action: { type: 'addTags', tags: ['rare'] },
    });

    expect(response.statusCode).toBe(404);
  });
});

describe('tags', () => {
  test('renaming to an existing name merges the two', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const both = await createItem(owner, id, { name: 'Both', tags: ['argent', 'silver'] });
    await createItem(owner, id, { name: 'One', tags: ['Argent'] });

    await owner.request('POST', `${url}/tags/rename`, { name: 'argent', newName: 'silver' });

    expect((await readItem(owner, both))?.tags).toEqual(['silver']);
    expect(await readItemNames(owner, `${url}/search?tag=silver`)).toEqual(['Both', 'One']);
  });

  test('renaming can change only the case', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const item = await createItem(owner, id, { tags: ['usa'] });

    await owner.request('POST', `${url}/tags/rename`, { name: 'usa', newName: 'USA' });

    expect((await readItem(owner, item))?.tags).toEqual(['USA']);
  });

  test('deletion removes the tag and reports the new versions', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const item = await createItem(owner, id, { tags: ['rare', 'silver'] });

    const response = await owner.request('POST', `${url}/tags/delete`, { name: 'RARE' });

    expect(response.json().itemVersions).toEqual([{ id: item.id, previousVersion: 1, version: 2 }]);
    expect((await readItem(owner, item))?.tags).toEqual(['silver']);
  });
});
