import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { containers } from '../src/database/schema/index.ts';
import { splitIntoBatches } from '../src/database/sql.ts';
import { authorize } from '../src/modules/collections/access.ts';
import { listContainers, listContainerSummaries } from '../src/modules/containers/summaries.ts';
import {
  createOwnedCollection,
  moveToTrash,
  readFeed,
  readItemNames,
} from './support/collection_fixture.ts';
import { createContainer, createItem } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';
import { createUser } from './support/test_user.ts';

const server = await startTestServer();

describe('moving a container', () => {
  test.each(['itself', 'its descendant'])('into %s is refused', async (target) => {
    const { owner, id } = await createOwnedCollection(server);
    const parent = await createContainer(owner, id);
    const child = await createContainer(owner, id, { parentId: parent.id });

    const response = await owner.request('PATCH', `/containers/${parent.id}`, {
      parentId: target === 'itself' ? parent.id : child.id,
    });

    expect(response.json().code).toBe('container_cycle');
  });

  test('one of two opposite concurrent moves wins', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const first = await createContainer(owner, id);
    const second = await createContainer(owner, id);

    const responses = await Promise.all([
      owner.request('PATCH', `/containers/${first.id}`, { parentId: second.id }),
      owner.request('PATCH', `/containers/${second.id}`, { parentId: first.id }),
    ]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 422]);
  });

  test.each(['PATCH', 'DELETE'] as const)('the root container refuses %s', async (method) => {
    const { owner, id } = await createOwnedCollection(server);

    expect((await owner.request(method, `/containers/${id}`, { name: 'A' })).json().code).toBe(
      'root_container',
    );
  });
});

describe('deleting a container', () => {
  test('trashes exactly its subtree', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const parent = await createContainer(owner, id);
    const child = await createContainer(owner, id, { parentId: parent.id });
    await createItem(owner, id, { containerId: parent.id });
    await createItem(owner, id, { containerId: child.id });
    await createItem(owner, id, { name: 'Outside' });

    const deletionId = await moveToTrash(owner, 'containers', parent.id);

    const feed = await readFeed(owner, id);
    expect(
      [...feed.containers, ...feed.items].filter((row) => row.deletionId === deletionId),
    ).toHaveLength(4);
    expect(feed.itemCount).toBe(1);
    expect(await readItemNames(owner, `${url}/search`)).toEqual(['Outside']);
  });

  test('is refused with the new counts after another device filed an item in it', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const container = await createContainer(owner, id);
    await createItem(await createUser(server, owner.email), id, { containerId: container.id });

    const response = await owner.request(
      'DELETE',
      `/containers/${container.id}?seenRevision=${container.revision}`,
    );

    expect(response.json()).toMatchObject({
      code: 'container_changed',
      details: { containerCount: 0, itemCount: 1, revision: 3 },
    });
  });

  test('ignores the later changes of the same device', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const container = await createContainer(owner, id);
    await createItem(owner, id, { containerId: container.id });

    expect(
      (await owner.request('DELETE', `/containers/${container.id}?seenRevision=1`)).statusCode,
    ).toBe(200);
  });

  test("notices another device's item even after its own drag renumbered that item", async () => {
    const { owner, id } = await createOwnedCollection(server);
    const container = await createContainer(owner, id);
    await createItem(await createUser(server, owner.email), id, { containerId: container.id });
    const ownItem = await createItem(owner, id, { containerId: container.id });
    await owner.request('POST', `/items/${ownItem.id}/reorder`, { afterId: null });

    const response = await owner.request(
      'DELETE',
      `/containers/${container.id}?seenRevision=${container.revision}`,
    );

    expect(response.json().code).toBe('container_changed');
  });
});

test('summaries count the items at every depth, in natural order', async () => {
  const { owner, id } = await createOwnedCollection(server);
  const parent = await createContainer(owner, id, { name: 'Box 10' });
  const child = await createContainer(owner, id, { parentId: parent.id });
  await createContainer(owner, id, { name: 'box 2' });
  await createItem(owner, id, { containerId: parent.id });
  await createItem(owner, id, { containerId: child.id });
  const tree = await listContainers(
    server.database,
    await authorize(server.database, owner.id, id, 'view'),
  );

  expect(await listContainerSummaries(server.database, tree, id)).toMatchObject([
    { name: 'box 2', containerCount: 0, itemCount: 0 },
    { name: 'Box 10', containerCount: 1, itemCount: 2 },
  ]);
});

describe('a tree of 10,000 levels', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const ids = Array.from({ length: 10_000 }, () => randomUUID());
  const [topId = '', bottomId = ''] = [ids.at(0), ids.at(-1)];
  const rows = ids.map((containerId, index) => ({
    id: containerId,
    collectionId: id,
    parentId: ids[index - 1] ?? id,
    name: 'Level',
    position: 1000,
    revision: 1,
  }));
  for (const batch of splitIntoBatches(rows))
    await server.database.insert(containers).values(batch);
  await createItem(owner, id, { name: 'Deep', containerId: bottomId });

  test('detects a cycle', async () => {
    expect(
      (await owner.request('PATCH', `/containers/${topId}`, { parentId: bottomId })).json().code,
    ).toBe('container_cycle');
  });

  test('is searched, deleted and restored to its full depth', async () => {
    const deletionId = await moveToTrash(owner, 'containers', topId);
    await owner.request('POST', `${url}/trash/${deletionId}/restore`);

    expect(await readItemNames(owner, `${url}/search?containerId=${topId}`)).toEqual(['Deep']);
  });

  test('is deleted with its collection', async () => {
    expect((await owner.request('DELETE', url)).statusCode).toBe(200);
  });
});
