import { expect, test } from 'vitest';
import type { FeedPage } from '../src/modules/sync/routes.ts';
import { createOwnedCollection, readFeed } from './support/collection_fixture.ts';
import { createCollection, createField, createItem } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';
import type { TestUser } from './support/test_user.ts';

const server = await startTestServer();

async function readAllPages(
  user: TestUser,
  collectionId: string,
  limit: number,
  cursor?: string,
): Promise<FeedPage[]> {
  const page = await readFeed(user, collectionId, cursor, limit);
  return page.hasMore
    ? [page, ...(await readAllPages(user, collectionId, limit, page.cursor))]
    : [page];
}

test('a current cursor yields no rows', async () => {
  const { owner, id } = await createOwnedCollection(server);
  await createField(owner, id);
  await createItem(owner, id);
  const { cursor } = await readFeed(owner, id);

  expect(await readFeed(owner, id, cursor)).toMatchObject({
    fields: [],
    containers: [],
    items: [],
    deletions: [],
    hasMore: false,
  });
});

test('pages through the rows of one revision without a gap or a repeat', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const items = await Promise.all(Array.from({ length: 7 }, () => createItem(owner, id)));
  await owner.request('POST', `${url}/bulk-edits`, {
    items,
    action: { type: 'addTags', tags: ['rare'] },
  });

  const pages = await readAllPages(owner, id, 2);

  expect(pages.flatMap((page) => page.items.map((item) => item.id))).toEqual(
    items.map((item) => item.id).sort(),
  );
});

test('the first page holds a field that is newer than every item', async () => {
  const { owner, id } = await createOwnedCollection(server);
  await Promise.all([createItem(owner, id), createItem(owner, id)]);
  const field = await createField(owner, id);

  expect(await readFeed(owner, id, '', 1)).toMatchObject({
    fields: [{ id: field.id }],
    hasMore: true,
  });
});

test('an item that changes during a download arrives again', async () => {
  const { owner, id } = await createOwnedCollection(server);
  const item = await createItem(owner, id);
  await createItem(owner, id);
  const { cursor } = await readFeed(owner, id, '', 1);
  await owner.request('PATCH', `/items/${item.id}`, { version: 1, name: 'Renamed' });

  const pages = await readAllPages(owner, id, 1, cursor);

  expect(pages.flatMap((page) => page.items).at(-1)).toMatchObject({
    id: item.id,
    name: 'Renamed',
  });
});

test('a device that pulls during concurrent writes misses none', async () => {
  const { owner, id } = await createOwnedCollection(server);
  const receivedIds = new Set<string>();
  const writes = Promise.all(Array.from({ length: 60 }, () => createItem(owner, id)));

  let page: FeedPage | undefined;
  while (page?.itemCount !== 60) {
    page = await readFeed(owner, id, page?.cursor);
    page.items.forEach((item) => receivedIds.add(item.id));
  }

  expect(receivedIds).toEqual(new Set((await writes).map((item) => item.id)));
});

test('a deleted field arrives as a tombstone, without its items', async () => {
  const { owner, id } = await createOwnedCollection(server);
  const field = await createField(owner, id);
  await createItem(owner, id, { fieldValues: { [field.id]: 'Fine' } });
  const { cursor } = await readFeed(owner, id);

  await owner.request('DELETE', `/fields/${field.id}`);

  expect(await readFeed(owner, id, cursor)).toMatchObject({
    items: [],
    deletions: [{ table: 'fields', id: field.id }],
  });
});

test('a malformed cursor gets 410', async () => {
  const { owner, url } = await createOwnedCollection(server);

  expect((await owner.request('GET', `${url}/changes?cursor=nonsense`)).json().code).toBe(
    'cursor_expired',
  );
});

test('the cursor of another collection gets 410', async () => {
  const { owner, url } = await createOwnedCollection(server);
  const { cursor } = await readFeed(owner, (await createCollection(owner)).id);

  expect((await owner.request('GET', `${url}/changes?cursor=${cursor}`)).json().code).toBe(
    'cursor_expired',
  );
});

test('large items make the pages shorter', async () => {
  const { owner, id } = await createOwnedCollection(server);
  const fields = await Promise.all(
    Array.from({ length: 100 }, () => createField(owner, id, { searchable: false })),
  );
  const fieldValues = Object.fromEntries(fields.map((field) => [field.id, 'x'.repeat(10_000)]));
  for (let index = 0; index < 21; index += 1) await createItem(owner, id, { fieldValues });

  const pages = await readAllPages(owner, id, 5000);

  expect(pages.map((page) => page.items.length)).toEqual([20, 1]);
});
