import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { describe, expect, test } from 'vitest';
import { collections } from '../src/database/schema/index.ts';
import { MAX_ITEMS_PER_COLLECTION } from '../src/domain/limits.ts';
import { createOwnedCollection, moveToTrash, readItem } from './support/collection_fixture.ts';
import { createCollection, createContainer, createField, createItem } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';

const server = await startTestServer();

describe('creating an item', () => {
  test('applies the defaults and normalizes the content', async () => {
    const { owner, id } = await createOwnedCollection(server);

    const item = await createItem(owner, id, {
      name: ' 5 Francs ',
      tags: ['Silver', 'silver ', ''],
    });

    expect(item).toMatchObject({
      name: '5 Francs',
      qtyHeld: 1,
      qtyWanted: 0,
      tags: ['Silver'],
      version: 1,
      position: 1000,
    });
  });

  test('turns imageUrl into a photo', async () => {
    const { owner, id } = await createOwnedCollection(server);

    const item = await createItem(owner, id, { imageUrl: 'https://example.test/a.jpg' });

    expect(item.photos).toMatchObject([
      { id: item.id, url: null, sourceUrl: 'https://example.test/a.jpg' },
    ]);
  });

  test.each([
    ['number', 0],
    ['number', 0.0015],
    ['number', -123456789012.345],
    ['number', 1e29],
    ['date', '1850-01-02'],
    ['string', '"quoted" \\ 😀 {v}'],
  ] as const)('keeps the mandatory %s value %j', async (type, value) => {
    const { owner, id } = await createOwnedCollection(server);
    const field = await createField(owner, id, { type, mandatory: true });

    const item = await createItem(owner, id, { fieldValues: { [field.id]: value } });

    expect((await readItem(owner, item))?.fieldValues).toEqual({ [field.id]: value });
  });

  test.each([
    ['number', null, 'mandatory_field_missing'],
    ['number', '3', 'invalid_field_value'],
    ['number', 1e308, 'invalid_field_value'],
    ['date', '2025-02-30', 'invalid_field_value'],
    ['date', '0000-01-01', 'invalid_field_value'],
    ['string', 'a\0b', 'invalid_field_value'],
  ] as const)('refuses the mandatory %s value %j with %s', async (type, value, code) => {
    const { owner, id } = await createOwnedCollection(server);
    const field = await createField(owner, id, { type, mandatory: true });

    const response = await owner.request('POST', '/items', {
      id: randomUUID(),
      collectionId: id,
      containerId: id,
      name: 'A',
      fieldValues: { [field.id]: value },
    });

    expect(response.json()).toMatchObject({
      code,
      details: { issues: [{ path: `fieldValues.${field.id}` }] },
    });
  });

  test.each([
    { name: ' ' },
    { name: 'x'.repeat(121) },
    { name: 'a\0b' },
    { description: '\ud83d' },
    { tags: ['a\0'] },
    { qtyHeld: 2 ** 31 },
    { qtyWanted: 1.5 },
    { imageUrl: 'javascript:alert(1)' },
    { id: 'not-a-uuid' },
  ])('refuses the invalid properties %#', async (properties) => {
    const { owner, id } = await createOwnedCollection(server);

    await expect(createItem(owner, id, properties)).rejects.toThrow('invalid_request');
  });

  test('refuses a huge list by its length alone', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const tags = Array(3_000_000).fill(0);

    await expect(createItem(owner, id, { tags })).rejects.toThrow(
      'tags: Must have at most 1000 entries',
    );
  });

  test('refuses a container of another collection', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const other = await createCollection(owner);

    await expect(createItem(owner, id, { containerId: other.id })).rejects.toThrow(
      'container_not_found',
    );
  });

  test('refuses a field of another collection', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const field = await createField(owner, (await createCollection(owner)).id);

    await expect(createItem(owner, id, { fieldValues: { [field.id]: 'x' } })).rejects.toThrow(
      'field_not_found',
    );
  });

  test('refuses an id that exists', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const item = await createItem(owner, id);

    await expect(createItem(owner, id, { id: item.id })).rejects.toThrow('duplicate_id');
  });

  test('refuses an item past the limit of the collection', async () => {
    const { owner, id } = await createOwnedCollection(server);
    await server.database
      .update(collections)
      .set({ itemCount: MAX_ITEMS_PER_COLLECTION })
      .where(eq(collections.id, id));

    await expect(createItem(owner, id)).rejects.toThrow('limit_exceeded');
  });
});

describe('editing an item', () => {
  test('merges values by field id and clears those set to null', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const [kept, cleared, added] = [
      await createField(owner, id),
      await createField(owner, id),
      await createField(owner, id),
    ];
    const item = await createItem(owner, id, {
      fieldValues: { [kept.id]: 'a', [cleared.id]: 'b' },
    });

    await owner.request('PATCH', `/items/${item.id}`, {
      version: 1,
      fieldValues: { [cleared.id]: null, [added.id]: 'c' },
    });

    expect((await readItem(owner, item))?.fieldValues).toEqual({ [kept.id]: 'a', [added.id]: 'c' });
  });

  test('responds with the item as the feed sends it', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const container = await createContainer(owner, id);
    const item = await createItem(owner, id);

    const response = await owner.request('PATCH', `/items/${item.id}`, {
      version: 1,
      containerId: container.id,
      tags: ['a'],
    });

    expect(response.json()).toEqual({
      ...(await readItem(owner, item)),
      previousVersion: 1,
      revision: 4,
    });
  });

  test('lets one of two concurrent edits win and gives the other the server copy', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const item = await createItem(owner, id);

    const responses = await Promise.all(
      ['A', 'B'].map((name) => owner.request('PATCH', `/items/${item.id}`, { version: 1, name })),
    );

    expect(
      responses.filter(({ statusCode }) => statusCode !== 200).map((response) => response.json()),
    ).toMatchObject([
      {
        code: 'version_conflict',
        details: { item: await readItem(owner, item), updatedByName: 'Collector' },
      },
    ]);
  });

  test('requires a mandatory field that was added later', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const item = await createItem(owner, id);
    await createField(owner, id, { mandatory: true });

    const response = await owner.request('PATCH', `/items/${item.id}`, { version: 1, name: 'B' });

    expect(response.json().code).toBe('mandatory_field_missing');
  });

  test('refuses an item in the trash', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const item = await createItem(owner, id);
    await moveToTrash(owner, 'items', item.id);

    expect(
      (await owner.request('PATCH', `/items/${item.id}`, { version: 1, name: 'B' })).json().code,
    ).toBe('item_deleted');
  });

  test('adds up concurrent quantity deltas', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const item = await createItem(owner, id, { qtyHeld: 2 });

    await Promise.all(
      Array.from({ length: 10 }, () =>
        owner.request('POST', `/items/${item.id}/quantity`, { delta: 1 }),
      ),
    );

    expect(await readItem(owner, item)).toMatchObject({ qtyHeld: 12, version: 11 });
  });

  test('a drag renumbers the container and changes no version', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    await createItem(owner, id, { name: 'A' });
    await createItem(owner, id, { name: 'B' });
    const last = await createItem(owner, id, { name: 'C' });

    await owner.request('POST', `/items/${last.id}/reorder`, { afterId: null });

    expect((await owner.request('GET', `${url}/items?sort=position`)).json().items).toMatchObject([
      { name: 'C', position: 1000, version: 1 },
      { name: 'A', position: 2000, version: 1 },
      { name: 'B', position: 3000, version: 1 },
    ]);
  });

  test('a drag refuses an afterId of another collection', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const item = await createItem(owner, id);
    const other = await createItem(owner, (await createCollection(owner)).id);

    expect(
      (await owner.request('POST', `/items/${item.id}/reorder`, { afterId: other.id })).statusCode,
    ).toBe(404);
  });
});
