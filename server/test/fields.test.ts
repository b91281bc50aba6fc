import { describe, expect, test } from 'vitest';
import {
  createOwnedCollection,
  readFeed,
  readItem,
  readItemNames,
} from './support/collection_fixture.ts';
import { createField, createItem } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';

const server = await startTestServer();

describe('changing the type of a field', () => {
  test('converts the values without changing a version', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const field = await createField(owner, id);
    const item = await createItem(owner, id, { name: 'High', fieldValues: { [field.id]: '1.5' } });
    await createItem(owner, id, { name: 'Low', fieldValues: { [field.id]: '1.25' } });

    await owner.request('PATCH', `/fields/${field.id}`, { type: 'number' });

    expect(await readItem(owner, item)).toMatchObject({
      version: 1,
      fieldValues: { [field.id]: 1.5 },
    });
    expect(await readItemNames(owner, `${url}/items?sort=${field.id}`)).toEqual(['Low', 'High']);
  });

  test('is refused with the count of blocking items, and changes nothing', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const field = await createField(owner, id);
    for (const value of ['12', 'Fine', '007'])
      await createItem(owner, id, { fieldValues: { [field.id]: value } });
    const before = await readFeed(owner, id);

    const response = await owner.request('PATCH', `/fields/${field.id}`, { type: 'number' });

    expect(response.json()).toMatchObject({
      code: 'field_type_blocked',
      details: { blockingItemCount: 2 },
    });
    expect(await readFeed(owner, id)).toEqual(before);
  });

  test('expires the cursors of the feed', async () => {
    const { owner, id, url } = await createOwnedCollection(server);
    const field = await createField(owner, id);
    const { cursor } = await readFeed(owner, id);

    await owner.request('PATCH', `/fields/${field.id}`, { type: 'date' });

    expect((await owner.request('GET', `${url}/changes?cursor=${cursor}`)).json().code).toBe(
      'cursor_expired',
    );
  });

  test('resets a format that the new type cannot use', async () => {
    const { owner, id } = await createOwnedCollection(server);
    const field = await createField(owner, id, { type: 'date', format: 'MMM YYYY' });

    expect(
      (await owner.request('PATCH', `/fields/${field.id}`, { type: 'string' })).json().format,
    ).toBe('');
  });
});

test('a field that stops being searchable leaves the search', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const field = await createField(owner, id);
  await createItem(owner, id, { fieldValues: { [field.id]: 'Toned' } });

  await owner.request('PATCH', `/fields/${field.id}`, { searchable: false });

  expect(await readItemNames(owner, `${url}/search?query=toned`)).toEqual([]);
});

test('a deleted field takes its values along', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const field = await createField(owner, id);
  const item = await createItem(owner, id, { fieldValues: { [field.id]: 'Toned' } });

  await owner.request('DELETE', `/fields/${field.id}`);

  expect((await readItem(owner, item))?.fieldValues).toEqual({});
  expect(await readItemNames(owner, `${url}/search?query=toned`)).toEqual([]);
});

test('a drag reorders the fields', async () => {
  const { owner, id } = await createOwnedCollection(server);
  const first = await createField(owner, id);
  const second = await createField(owner, id);

  await owner.request('POST', `/fields/${first.id}/reorder`, { afterId: second.id });

  expect((await readFeed(owner, id)).fields).toMatchObject([{ id: second.id }, { id: first.id }]);
});

test('a price starts as members-only', async () => {
  const { owner, id } = await createOwnedCollection(server);

  expect((await createField(owner, id, { type: 'number', format: '0.00 €' })).isMembersOnly).toBe(
    true,
  );
});
