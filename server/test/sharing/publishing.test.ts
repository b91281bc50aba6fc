import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import type { Field } from '../../src/domain/model.ts';
import { runDueJobs } from '../../src/jobs/runner.ts';
import { PUBLIC_PAGE_SIZE } from '../../src/modules/publishing/public_listing.ts';
import type { PublicCollectionPage } from '../../src/modules/publishing/schemas.ts';
import { createForm } from '../access/fixture.ts';
import { createCollection, createField, createItem, readBody } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, type TestUser } from '../support/test_user.ts';
import { createOwnedCollection, publish, readOutcome, unpublish, watch } from './support.ts';

const server = await startTestServer();
const stranger = await createUser(server);

async function readFieldLabels(collectionId: string): Promise<string[]> {
  const { fields } = await readBody<{ fields: Field[] }>(
    stranger.request('GET', `/collections/${collectionId}/changes`),
  );
  return fields.map(({ label }) => label);
}

function listPublic(user: TestUser, query: Record<string, string>): Promise<PublicCollectionPage> {
  return readBody(user.request('GET', `/public-collections?${new URLSearchParams(query)}`));
}

async function listNames(user: TestUser, query: Record<string, string>): Promise<string[]> {
  return (await listPublic(user, query)).collections.map(({ name }) => name);
}

describe('publishing', () => {
  it('shows a stranger only the fields named as public', async () => {
    const { owner, collectionId } = await createOwnedCollection(server);
    const year = await createField(owner, collectionId, { label: 'Year' });
    await createField(owner, collectionId, { label: 'Location' });

    await publish(owner, collectionId, [year.id]);

    expect(await readFieldLabels(collectionId)).toEqual(['Year']);
  });

  it('starts a field with a currency format as members-only', async () => {
    const { owner, collectionId } = await createOwnedCollection(server);

    const field = await createField(owner, collectionId, { type: 'number', format: '0.00 €' });

    expect(field.isMembersOnly).toBe(true);
  });

  it('makes a field members-only when it gets a currency format', async () => {
    const { owner, collectionId } = await createOwnedCollection(server);
    const field = await createField(owner, collectionId, { type: 'number' });
    await publish(owner, collectionId, [field.id]);

    await owner.request('PATCH', `/fields/${field.id}`, { format: '$0.00' });

    expect(await readFieldLabels(collectionId)).toEqual([]);
  });

  it('starts an imported price column as members-only', async () => {
    const owner = await createUser(server);
    const form = createForm({}, 'Name,Price\nPenny,$1.50\n', 'coins.csv');
    const { id } = await readBody<{ id: string }>(owner.request('POST', '/imports', form));
    const { collectionId } = (await owner.request('POST', `/imports/${id}/commit`, {})).json();

    await runDueJobs(server.context);

    const { fields } = (await owner.request('GET', `/collections/${collectionId}/changes`)).json();
    expect(fields).toMatchObject([{ label: 'Price', isMembersOnly: true }]);
  });

  it('starts a field added after publishing as members-only', async () => {
    const { owner, collectionId } = await createOwnedCollection(server);
    await publish(owner, collectionId);

    await createField(owner, collectionId);

    expect(await readFieldLabels(collectionId)).toEqual([]);
  });

  it('ends a stranger’s access on unpublishing', async () => {
    const { owner, collectionId } = await createOwnedCollection(server, { isPublic: true });

    await unpublish(owner, collectionId);

    const response = stranger.request('GET', `/collections/${collectionId}/changes`);
    expect(await readOutcome(response)).toBe('not_found');
  });

  it('expires a stranger’s cursor when a field becomes members-only', async () => {
    const { owner, collectionId } = await createOwnedCollection(server);
    await publish(owner, collectionId, [(await createField(owner, collectionId)).id]);
    const url = `/collections/${collectionId}/changes`;
    const { cursor } = (await stranger.request('GET', url)).json();

    await publish(owner, collectionId, []);

    expect(await readOutcome(stranger.request('GET', `${url}?cursor=${cursor}`))).toBe(
      'cursor_expired',
    );
  });
});

describe('the public listing', () => {
  it('describes a collection without its owner’s address', async () => {
    const name = randomUUID();
    const { owner, collectionId } = await createOwnedCollection(server, { name, isPublic: true });
    await createItem(owner, collectionId, { imageUrl: 'https://example.com/coin.jpg' });

    expect((await listPublic(stranger, { query: name })).collections).toEqual([
      {
        id: collectionId,
        name,
        description: '',
        color: 'sage',
        icon: 'archive',
        ownerId: owner.id,
        ownerName: 'Collector',
        itemCount: 1,
        updatedAt: expect.any(String),
        coverPhotos: [expect.objectContaining({ sourceUrl: 'https://example.com/coin.jpg' })],
      },
    ]);
  });

  it('omits a private collection, even for its owner', async () => {
    const name = randomUUID();
    const { owner } = await createOwnedCollection(server, { name });

    expect(await listNames(owner, { query: name })).toEqual([]);
  });

  it('pages through every collection once, newest first', async () => {
    const owner = await createUser(server);
    const description = randomUUID();
    const names = Array.from({ length: PUBLIC_PAGE_SIZE + 2 }, (_, index) => `Shelf ${index}`);
    for (const name of names) await createCollection(owner, { name, description, isPublic: true });

    const first = await listPublic(stranger, { query: description });
    const second = await listPublic(stranger, { query: description, cursor: first.nextCursor! });

    const listedNames = [...first.collections, ...second.collections].map(({ name }) => name);
    expect(listedNames).toEqual(names.toReversed());
    expect(second.nextCursor).toBeNull();
  });

  it.each(['etagere', 'BLANCHE étag', 'lodz'])('finds a collection by %j', async (query) => {
    const properties = { name: 'Étagère blanche', description: 'From Łódź', isPublic: true };
    await createOwnedCollection(server, properties);

    expect(await listNames(stranger, { query })).toContain('Étagère blanche');
  });

  it('finds a collection by its new name', async () => {
    const { owner, collectionId } = await createOwnedCollection(server, { isPublic: true });
    const name = randomUUID();

    await owner.request('PATCH', `/collections/${collectionId}`, { name });

    expect(await listNames(stranger, { query: name })).toEqual([name]);
  });

  it('matches a wildcard literally', async () => {
    await createOwnedCollection(server, { name: '100% wool', isPublic: true });

    expect(await listNames(stranger, { query: '%' })).toEqual(['100% wool']);
  });

  it('narrows to the watched collections', async () => {
    const user = await createUser(server);
    const { collectionId } = await createOwnedCollection(server, { name: 'Maps', isPublic: true });
    await watch(user, collectionId);

    expect(await listNames(user, { scope: 'watched' })).toEqual(['Maps']);
  });

  it.each(['x', '1799642216311_x'])('refuses the cursor %s', async (cursor) => {
    const response = stranger.request('GET', `/public-collections?cursor=${cursor}`);

    expect(await readOutcome(response)).toBe('invalid_request');
  });
});

describe('a viewer’s copy', () => {
  async function downloadCopy() {
    const { owner, collectionId } = await createOwnedCollection(server);
    const field = await createField(owner, collectionId, { label: 'Location' });
    await publish(owner, collectionId, [field.id]);
    const { cursor } = (
      await stranger.request('GET', `/collections/${collectionId}/changes`)
    ).json();
    const listExpiredIds = async (): Promise<string[]> => {
      const body = { copies: [{ collectionId, cursor }] };
      const response = await stranger.request('POST', '/public-collections/expired-copies', body);
      return response.json().collectionIds;
    };
    return { owner, collectionId, listExpiredIds };
  }

  it('does not expire with an edit', async () => {
    const { owner, collectionId, listExpiredIds } = await downloadCopy();

    await createItem(owner, collectionId);

    expect(await listExpiredIds()).toEqual([]);
  });

  it('expires when the collection is unpublished', async () => {
    const { owner, collectionId, listExpiredIds } = await downloadCopy();

    await unpublish(owner, collectionId);

    expect(await listExpiredIds()).toEqual([collectionId]);
  });

  it('expires when a field becomes members-only', async () => {
    const { owner, collectionId, listExpiredIds } = await downloadCopy();

    await publish(owner, collectionId, []);

    expect(await listExpiredIds()).toEqual([collectionId]);
  });
});
