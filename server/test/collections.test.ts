import { and, eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { fieldValues, memberships } from '../src/database/schema/index.ts';
import { createOwnedCollection, readFeed } from './support/collection_fixture.ts';
import {
  createCollection,
  createContainer,
  createField,
  createItem,
  createMember,
  readBody,
} from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';
import { createUser } from './support/test_user.ts';

const server = await startTestServer();

describe('collections', () => {
  test('a new collection is listed for its owner with no items', async () => {
    const owner = await createUser(server);
    await createCollection(owner, { name: ' Coins ', levelLabels: ['Country', 'Year'] });

    const { collections } = (await owner.request('GET', '/collections')).json();

    expect(collections).toMatchObject([
      { name: 'Coins', levelLabels: ['Country', 'Year'], role: 'OWNER', itemCount: 0, revision: 1 },
    ]);
  });

  test("another user's id is refused and grants nothing", async () => {
    const { id, url } = await createOwnedCollection(server);
    const stranger = await createUser(server);

    const response = await stranger.request('POST', '/collections', { id, name: 'Mine' });

    expect(response.json().code).toBe('duplicate_id');
    expect((await stranger.request('GET', `${url}/changes`)).statusCode).toBe(404);
  });

  test('an update keeps the properties that it omits', async () => {
    const { owner, url } = await createOwnedCollection(server);

    const response = await owner.request('PATCH', url, { color: 'plum' });

    expect(response.json()).toMatchObject({ name: 'Coins', color: 'plum' });
  });

  test('an update cannot publish', async () => {
    const { owner, url } = await createOwnedCollection(server);

    expect((await owner.request('PATCH', url, { isPublic: true })).statusCode).toBe(400);
  });

  test('deletion removes the contents', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const field = await createField(owner, id);
    const container = await createContainer(owner, id);
    await createItem(owner, id, {
      containerId: container.id,
      fieldValues: { [field.id]: 'Fine' },
      tags: ['rare'],
    });

    await readBody(owner.request('DELETE', url));

    expect((await owner.request('GET', `${url}/changes`)).statusCode).toBe(404);
    expect(await server.database.$count(fieldValues, eq(fieldValues.fieldId, field.id))).toBe(0);
  });

  test("a watch is the user's own and leaves updatedAt alone", async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const reader = await createMember(server, id, 'READ');
    const before = await readFeed(owner, id);

    await reader.request('PUT', `${url}/watch`, { isWatched: true });

    expect((await readFeed(reader, id)).collection.isWatched).toBe(true);
    expect((await readFeed(owner, id)).collection).toEqual(before.collection);
  });

  test("the owner's new display name arrives with a new revision", async () => {
    const { owner, id } = await createOwnedCollection(server);

    await owner.request('PATCH', '/me', { displayName: 'Sam' });

    expect(await readFeed(owner, id)).toMatchObject({
      revision: 2,
      collection: { ownerName: 'Sam' },
    });
  });
});

describe('members', () => {
  test('a new role applies to the next write', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const member = await createMember(server, id, 'READ');

    await owner.request('PATCH', `${url}/members/${member.id}`, { role: 'WRITE' });

    await expect(createItem(member, id)).resolves.toMatchObject({ updatedBy: member.id });
  });

  test('a former member gets 403 on a write and 404 on a read', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const member = await createMember(server, id, 'WRITE');
    const item = await createItem(member, id);

    await owner.request('DELETE', `${url}/members/${member.id}`);

    expect((await member.request('DELETE', `/items/${item.id}`)).statusCode).toBe(403);
    expect((await member.request('GET', `${url}/changes`)).statusCode).toBe(404);
  });

  test('a reader can leave', async () => {
    const { id, url } = await createOwnedCollection(server);
    const reader = await createMember(server, id, 'READ');

    await reader.request('DELETE', `${url}/members/${reader.id}`);

    expect((await reader.request('GET', '/collections')).json().collections).toEqual([]);
  });

  test('a writer cannot remove another member', async () => {
    const { id, url } = await createOwnedCollection(server);
    const writer = await createMember(server, id, 'WRITE');
    const reader = await createMember(server, id, 'READ');

    expect((await writer.request('DELETE', `${url}/members/${reader.id}`)).statusCode).toBe(403);
  });

  test.each(['PATCH', 'DELETE'] as const)(
    "an admin cannot %s the owner's membership",
    async (method) => {
      const { owner, id, url } = await createOwnedCollection(server);
      const admin = await createMember(server, id, 'ADMIN');

      expect(
        (await admin.request(method, `${url}/members/${owner.id}`, { role: 'READ' })).statusCode,
      ).toBe(403);
    },
  );

  test('the database refuses a second owner', async () => {
    const { id } = await createOwnedCollection(server);
    const user = await createUser(server);

    const insertion = server.database
      .insert(memberships)
      .values({ collectionId: id, userId: user.id, role: 'OWNER' });

    await expect(insertion).rejects.toMatchObject({
      cause: { constraint: 'memberships_single_owner' },
    });
  });

  test('the database refuses a collection without an owner', async () => {
    const { id } = await createOwnedCollection(server);

    const deletion = server.database
      .delete(memberships)
      .where(and(eq(memberships.collectionId, id), eq(memberships.role, 'OWNER')));

    await expect(deletion).rejects.toMatchObject({
      cause: { constraint: 'collections_owner_membership' },
    });
  });
});
