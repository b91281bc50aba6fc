import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { resetEpoch } from '../src/modules/sync/epoch.ts';
import { createOwnedCollection, readFeed, readItem } from './support/collection_fixture.ts';
import { createItem, createMember } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';
import { createUser } from './support/test_user.ts';

const server = await startTestServer({ settings: { logLevel: 'silent' } });

describe('Idempotency-Key', () => {
  test('concurrent duplicates apply once and get the same acknowledgement', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const item = await createItem(owner, id);
    const headers = { 'idempotency-key': randomUUID() };

    const responses = await Promise.all(
      [1, 2, 3].map(() =>
        owner.request('POST', `/items/${item.id}/quantity`, { delta: 1 }, headers),
      ),
    );

    for (const response of responses)
      expect(response.json()).toMatchObject({ revision: 3, previousVersion: 1, version: 2 });
    expect(await readFeed(owner, id)).toMatchObject({ revision: 3, items: [{ qtyHeld: 2 }] });
  });

  test('a replay is acknowledged after the author lost access', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const writer = await createMember(server, id, 'WRITE');
    const item = await createItem(owner, id);
    const send = () =>
      writer.request(
        'PATCH',
        `/items/${item.id}`,
        { version: 1, name: 'B' },
        { 'idempotency-key': 'edit' },
      );
    await send();
    await owner.request('DELETE', `${url}/members/${writer.id}`);

    expect((await send()).json()).toEqual({ revision: 3, previousVersion: 1, version: 2 });
  });

  test('a late duplicate of a creation does not bring a deleted collection back', async () => {
    const owner = await createUser(server);
    const id = randomUUID();
    const send = () =>
      owner.request('POST', '/collections', { id, name: 'Coins' }, { 'idempotency-key': 'create' });
    await send();
    await owner.request('DELETE', `/collections/${id}`);

    expect((await send()).json()).toEqual({ revision: 1 });
    expect((await owner.request('GET', '/collections')).json().collections).toEqual([]);
  });

  test("a collection's deletion can be replayed", async () => {
    const { owner, url } = await createOwnedCollection(server);
    const send = () => owner.request('DELETE', url, undefined, { 'idempotency-key': 'delete' });
    await send();

    expect((await send()).json()).toEqual({ revision: 2 });
  });

  test('two users may use the same key', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const item = await createItem(owner, id);

    for (const user of [owner, await createMember(server, id, 'WRITE')]) {
      await user.request(
        'POST',
        `/items/${item.id}/quantity`,
        { delta: 1 },
        { 'idempotency-key': 'same' },
      );
    }

    expect((await readItem(owner, item))?.qtyHeld).toBe(3);
  });

  test('a refused write does not use up its key', async () => {
    const { owner, url } = await createOwnedCollection(server);
    await owner.request('PATCH', url, { name: '' }, { 'idempotency-key': 'rename' });

    expect(
      (await owner.request('PATCH', url, { name: 'B' }, { 'idempotency-key': 'rename' })).json()
        .name,
    ).toBe('B');
  });
});

test('a writer that cannot get the lock gets 503 with Retry-After', async () => {
  const { owner, url, write } = await createOwnedCollection(server);

  await write(async () => {
    const response = await owner.request('PATCH', url, { name: 'B' });

    expect(response.json().code).toBe('collection_busy');
    expect(response.headers['retry-after']).toBe('1');
  });
});

describe('after a database restore', async () => {
  const restoredServer = await startTestServer();
  const { owner, id, url } = await createOwnedCollection(restoredServer);
  const { cursor, epoch } = await readFeed(owner, id);
  await resetEpoch(restoredServer.database);
  const newSession = await createUser(restoredServer, owner.email);

  test('earlier sessions are revoked', async () => {
    expect((await owner.request('GET', '/me')).statusCode).toBe(401);
  });

  test('earlier cursors are expired', async () => {
    expect((await newSession.request('GET', `${url}/changes?cursor=${cursor}`)).json().code).toBe(
      'cursor_expired',
    );
  });

  test('a write of the earlier epoch is refused, even to a row that was lost', async () => {
    const response = await newSession.request('DELETE', `/items/${randomUUID()}`, undefined, {
      'sync-epoch': epoch,
    });

    expect(response.json().code).toBe('epoch_changed');
  });
});
