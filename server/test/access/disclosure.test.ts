import { describe, expect, it } from 'vitest';
import type { Item } from '../../src/domain/model.ts';
import { publish } from '../sharing/support.ts';
import { createItem, readBody } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import { createFixture, fillTrash, type Fixture, SECRET, sendRequest } from './fixture.ts';
import { buildRequest, ROUTE_TABLE } from './route_table.ts';

const server = await startTestServer();
const stranger = await createUser(server);

async function setUpPublicCollection() {
  const fixture = await createFixture(server, await createUser(server), true);
  return { ...fixture, trash: await fillTrash(fixture) };
}

async function readItemNames(url: string): Promise<string[]> {
  const { items } = await readBody<{ items: Item[] }>(stranger.request('GET', url));
  return items.map(({ name }) => name);
}

it('shows a member the values that the other tests look for', async () => {
  const { member, id } = await setUpPublicCollection();

  const { body } = await member.request('GET', `/collections/${id}/changes`);

  expect(body.match(new RegExp(`${SECRET} \\w+`, 'g'))?.toSorted()).toEqual(
    ['coin', 'label', 'safe', 'tag', 'value'].map((word) => `${SECRET} ${word}`),
  );
});

describe('a non-member gets no members-only field, trash or e-mail address from', () => {
  it.each(Object.keys(ROUTE_TABLE))('%s', async (route) => {
    const fixture = await setUpPublicCollection();
    const user = await createUser(server, `${fixture.id}@stranger.example`);
    const forbidden = new RegExp(`${SECRET}|${fixture.membersOnlyFieldId}|@example\\.test`, 'i');

    for (const caller of [null, user]) {
      const response = await sendRequest(
        server,
        caller,
        route,
        await buildRequest(route, fixture, caller),
      );

      expect(response.body).not.toMatch(forbidden);
    }
  });
});

describe('a non-member’s search', () => {
  it.each([
    ['a members-only value', `query=${SECRET}+value`],
    ['a trashed item', `query=${SECRET}+coin`],
    ['a trashed item’s tag', `tag=${SECRET}+tag`],
  ])('does not match %s', async (_, query) => {
    const { id } = await setUpPublicCollection();

    expect(await readItemNames(`/collections/${id}/search?${query}`)).toEqual([]);
  });

  it('matches a public value until its field becomes members-only', async () => {
    const { owner, id } = await setUpPublicCollection();
    const url = `/collections/${id}/search?query=fine`;
    expect(await readItemNames(url)).toEqual(['5 Francs']);

    await publish(owner, id, []);

    expect(await readItemNames(url)).toEqual([]);
  });

  it('does not match a members-only value that was edited after publishing', async () => {
    const { owner, id, itemId, membersOnlyFieldId } = await setUpPublicCollection();
    const fieldValues = { [membersOnlyFieldId]: 'attic' };

    await readBody(owner.request('PATCH', `/items/${itemId}`, { version: 1, fieldValues }));

    expect(await readItemNames(`/collections/${id}/search?query=attic`)).toEqual([]);
  });

  it('does not match a members-only value on the web', async () => {
    const { id } = await setUpPublicCollection();

    const { body } = await server.app.inject(`/c/${id}/search?query=${SECRET}`);

    expect(body).not.toContain('5 Francs');
  });
});

describe('sorting by a members-only field', () => {
  async function setUpSortableCollection(): Promise<Fixture> {
    const fixture = await setUpPublicCollection();
    const fieldValues = { [fixture.membersOnlyFieldId]: 'a' };
    await createItem(fixture.owner, fixture.id, { name: 'Zloty', fieldValues });
    return fixture;
  }

  it('is refused like sorting by an unknown field', async () => {
    const { id, membersOnlyFieldId } = await setUpSortableCollection();

    const hidden = await stranger.request(
      'GET',
      `/collections/${id}/items?sort=${membersOnlyFieldId}`,
    );
    const unknown = await stranger.request('GET', `/collections/${id}/items?sort=${id}`);

    expect(hidden.statusCode).toBeGreaterThanOrEqual(400);
    expect(hidden.body.replace(membersOnlyFieldId, id)).toBe(unknown.body);
  });

  it('falls back to the name order on the web', async () => {
    const { id, membersOnlyFieldId } = await setUpSortableCollection();

    const { body } = await server.app.inject(`/c/${id}?sort=${membersOnlyFieldId}`);

    expect(body).toMatch(/5 Francs.*Zloty/s);
  });
});

describe('the trash', () => {
  it.each([
    '/c/:id/items/:itemId',
    '/c/:id/containers/:containerId',
    '/photos/:photoId',
    '/photos/:photoId/thumbnail',
    '/site/photos/:photoId/full',
  ])('is not found at %s', async (pattern) => {
    const { id, trash } = await setUpPublicCollection();
    const ids: Record<string, string> = { id, ...trash };

    const response = await stranger.request(
      'GET',
      pattern.replace(/:(\w+)/g, (_, name) => ids[name]!),
    );

    expect(response.statusCode).toBe(404);
  });

  it.each(['items', 'search'])('is not listed by %s within a trashed container', async (path) => {
    const { id, trash } = await setUpPublicCollection();

    const { body } = await stranger.request(
      'GET',
      `/collections/${id}/${path}?containerId=${trash.containerId}`,
    );

    expect(body).not.toContain(SECRET);
  });

  it('reaches an incremental feed as deletions only', async () => {
    const fixture = await createFixture(server, await createUser(server), true);
    const url = `/collections/${fixture.id}/changes`;
    const { cursor } = (await stranger.request('GET', url)).json();
    const { itemId } = await fillTrash(fixture);

    const response = await stranger.request('GET', `${url}?cursor=${cursor}`);

    expect(response.json().deletions).toContainEqual({ table: 'items', id: itemId });
    expect(response.body).not.toContain(SECRET);
  });
});

it('refuses the cursor of a removed member', async () => {
  const { owner, member, id } = await setUpPublicCollection();
  const url = `/collections/${id}/changes`;
  const { cursor } = (await member.request('GET', `${url}?limit=1`)).json();
  await owner.request('DELETE', `/collections/${id}/members/${member.id}`);

  const response = await member.request('GET', `${url}?cursor=${cursor}`);

  expect(response.json().code).toBe('cursor_expired');
});
