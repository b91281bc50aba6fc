import { expect, test } from 'vitest';
import { setVisibility } from '../src/modules/collections/visibility.ts';
import {
  createOwnedCollection,
  moveToTrash,
  readFeed,
  readItemNames,
} from './support/collection_fixture.ts';
import { createContainer, createField, createItem, createMember } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';
import { createUser } from './support/test_user.ts';

const server = await startTestServer();
const viewer = await createUser(server);

/** A public collection with one item that has a public value and a members-only value. */
async function createPublicCollection() {
  const collection = await createOwnedCollection(server);
  const { owner, id } = collection;
  const publicField = await createField(owner, id, { label: 'Mint' });
  const hiddenField = await createField(owner, id, { label: 'Location' });
  const item = await createItem(owner, id, {
    fieldValues: { [publicField.id]: 'Paris', [hiddenField.id]: 'Vault' },
  });
  await collection.write((write) =>
    setVisibility(write, { isPublic: true, membersOnlyFieldIds: [hiddenField.id] }),
  );
  return { ...collection, publicField, hiddenField, item };
}

test.each(['changes', 'items', 'search'])(
  '%s shows a viewer no members-only field and no address',
  async (route) => {
    const { owner, url, hiddenField } = await createPublicCollection();

    const { body } = await viewer.request('GET', `${url}/${route}`);

    expect(body).toContain('Paris');
    expect(
      ['Vault', 'Location', hiddenField.id, owner.email].filter((secret) => body.includes(secret)),
    ).toEqual([]);
  },
);

test('only a member finds an item by a members-only value', async () => {
  const { owner, url } = await createPublicCollection();

  expect(await readItemNames(viewer, `${url}/search?query=vault`)).toEqual([]);
  expect(await readItemNames(viewer, `${url}/search?query=paris`)).toHaveLength(1);
  expect(await readItemNames(owner, `${url}/search?query=vault`)).toHaveLength(1);
});

test('a members-only value that is edited later stays out of the search', async () => {
  const { owner, url, item, hiddenField } = await createPublicCollection();

  await owner.request('PATCH', `/items/${item.id}`, {
    version: 1,
    fieldValues: { [hiddenField.id]: 'Attic' },
  });

  expect(await readItemNames(viewer, `${url}/search?query=attic`)).toEqual([]);
});

test('a viewer cannot sort by a members-only field', async () => {
  const { url, hiddenField } = await createPublicCollection();

  expect((await viewer.request('GET', `${url}/items?sort=${hiddenField.id}`)).statusCode).toBe(404);
});

test('a field added after publishing is members-only', async () => {
  const { owner, id } = await createPublicCollection();

  expect((await createField(owner, id)).isMembersOnly).toBe(true);
});

test('a trashed item reaches a viewer who holds it as a deletion', async () => {
  const { owner, id, item } = await createPublicCollection();
  const { cursor } = await readFeed(viewer, id);

  await moveToTrash(owner, 'items', item.id);

  expect(await readFeed(viewer, id, cursor)).toMatchObject({
    items: [],
    deletions: [{ table: 'items', id: item.id }],
  });
});

test("a viewer's first download has no trace of the trash", async () => {
  const { owner, id, item } = await createPublicCollection();
  await moveToTrash(owner, 'items', item.id);
  await moveToTrash(owner, 'containers', (await createContainer(owner, id)).id);

  expect(await readFeed(viewer, id)).toMatchObject({
    role: null,
    items: [],
    containers: [{ id }],
    deletions: [],
  });
});

test("hiding a field expires a viewer's cursor", async () => {
  const { id, url, write, publicField } = await createPublicCollection();
  const { cursor } = await readFeed(viewer, id);

  await write((write) =>
    setVisibility(write, { isPublic: true, membersOnlyFieldIds: [publicField.id] }),
  );

  expect((await viewer.request('GET', `${url}/changes?cursor=${cursor}`)).statusCode).toBe(410);
});

test("a former member's cursor expires", async () => {
  const { id, url } = await createPublicCollection();
  const member = await createMember(server, id, 'READ');
  const { cursor } = await readFeed(member, id);

  await member.request('DELETE', `${url}/members/${member.id}`);

  expect((await member.request('GET', `${url}/changes?cursor=${cursor}`)).statusCode).toBe(410);
});

test.each(['activity', 'members'])('a viewer cannot read %s', async (route) => {
  const { url } = await createPublicCollection();

  expect((await viewer.request('GET', `${url}/${route}`)).statusCode).toBe(403);
});
