import { describe, expect, test } from 'vitest';
import { purgeTrash } from '../src/modules/trash/purge.ts';
import {
  createOwnedCollection,
  moveToTrash,
  readFeed,
  readItem,
} from './support/collection_fixture.ts';
import { createContainer, createItem } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';

const server = await startTestServer();

describe('restoring', () => {
  test('brings a container back with its contents as they were', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const parent = await createContainer(owner, id);
    const child = await createContainer(owner, id, { parentId: parent.id });
    await createItem(owner, id, { containerId: child.id, imageUrl: 'https://example.test/a.jpg' });
    const before = await readFeed(owner, id);
    const deletionId = await moveToTrash(owner, 'containers', parent.id);

    await owner.request('POST', `${url}/trash/${deletionId}/restore`);

    expect(await readFeed(owner, id)).toMatchObject({
      items: before.items,
      containers: expect.arrayContaining(before.containers),
      itemCount: 1,
    });
  });

  test('leaves an item that was deleted separately in the trash', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const container = await createContainer(owner, id);
    const item = await createItem(owner, id, { containerId: container.id });
    const itemDeletionId = await moveToTrash(owner, 'items', item.id);

    await owner.request(
      'POST',
      `${url}/trash/${await moveToTrash(owner, 'containers', container.id)}/restore`,
    );

    expect((await readItem(owner, item))?.deletionId).toBe(itemDeletionId);
  });

  test.each(['items', 'containers'] as const)(
    'moves %s to the root when the parent is in the trash',
    async (table) => {
      const { owner, id, url } = await createOwnedCollection(server);
      const parent = await createContainer(owner, id);
      const row =
        table === 'items'
          ? await createItem(owner, id, { containerId: parent.id })
          : await createContainer(owner, id, { parentId: parent.id });
      const deletionId = await moveToTrash(owner, table, row.id);
      await moveToTrash(owner, 'containers', parent.id);
      const { cursor } = await readFeed(owner, id);

      await owner.request('POST', `${url}/trash/${deletionId}/restore`);

      const parentProperty = table === 'items' ? 'containerId' : 'parentId';
      expect((await readFeed(owner, id, cursor))[table]).toMatchObject([
        { id: row.id, [parentProperty]: id, deletedAt: null },
      ]);
    },
  );

  test('refuses a deletion of another collection', async () => {
    const { owner, url } = await createOwnedCollection(server);
    const other = await createOwnedCollection(server);
    const deletionId = await moveToTrash(
      other.owner,
      'items',
      (await createItem(other.owner, other.id)).id,
    );

    expect((await owner.request('POST', `${url}/trash/${deletionId}/restore`)).statusCode).toBe(
      404,
    );
  });
});

describe('purging', () => {
  test('leaves only tombstones of what was deleted before the cutoff', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const container = await createContainer(owner, id);
    const item = await createItem(owner, id, { name: 'Purged', containerId: container.id });
    await moveToTrash(owner, 'containers', container.id);
    const { cursor } = await readFeed(owner, id);

    await purgeTrash(server.context, new Date(Date.now() + 60_000));

    expect(new Set((await readFeed(owner, id, cursor)).deletions)).toEqual(
      new Set([
        { table: 'containers', id: container.id },
        { table: 'items', id: item.id },
      ]),
    );
    expect(await readItem(owner, item)).toBeUndefined();
    expect((await owner.request('GET', `${url}/activity`)).body).not.toContain('Purged');
  });

  test('keeps what was deleted after the cutoff', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const item = await createItem(owner, id);
    await moveToTrash(owner, 'items', item.id);

    await purgeTrash(server.context, new Date(Date.now() - 60_000));

    expect(await readItem(owner, item)).toBeDefined();
  });
});
