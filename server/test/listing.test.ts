import { describe, expect, test } from 'vitest';
import { authorize } from '../src/modules/collections/access.ts';
import { listRestockItems } from '../src/modules/items/restock.ts';
import { createOwnedCollection, readItemNames } from './support/collection_fixture.ts';
import { createContainer, createField, createItem } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';

const server = await startTestServer();

test('names sort naturally', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  for (const name of ['Box 10', 'box 3', 'Box 2', 'Étui 1', 'Zinc', 'Box 1'])
    await createItem(owner, id, { name });

  expect(await readItemNames(owner, `${url}/items`)).toEqual([
    'Box 1',
    'Box 2',
    'box 3',
    'Box 10',
    'Étui 1',
    'Zinc',
  ]);
});

describe.each([
  ['number', 900, 1850],
  ['date', '1850-01-02', '1990-01-01'],
  ['string', 'box 2', 'Box 10'],
] as const)('sorting by a %s field', async (type, lowValue, highValue) => {
  const { owner, id, url } = await createOwnedCollection(server);
  const field = await createField(owner, id, { type });
  await createItem(owner, id, { name: 'High', fieldValues: { [field.id]: highValue } });
  await createItem(owner, id, { name: 'Empty 2' });
  await createItem(owner, id, { name: 'Empty 1' });
  await createItem(owner, id, { name: 'Low', fieldValues: { [field.id]: lowValue } });
  const listingUrl = `${url}/items?sort=${field.id}`;

  test('puts empty values last when descending', async () => {
    expect(await readItemNames(owner, `${listingUrl}&direction=descending`)).toEqual([
      'High',
      'Low',
      'Empty 1',
      'Empty 2',
    ]);
  });

  test('pages across the boundary to the empty values', async () => {
    const pages = await Promise.all(
      [0, 1, 2, 3, 4].map((offset) =>
        readItemNames(owner, `${listingUrl}&limit=1&offset=${offset}`),
      ),
    );

    expect(pages).toEqual([['Low'], ['High'], ['Empty 1'], ['Empty 2'], []]);
  });
});

test('a moved item sorts by its value in the new container', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const field = await createField(owner, id, { type: 'number' });
  const { id: containerId } = await createContainer(owner, id);
  await createItem(owner, id, { name: 'High', containerId, fieldValues: { [field.id]: 2 } });
  const item = await createItem(owner, id, { name: 'Low', fieldValues: { [field.id]: 1 } });

  await owner.request('PATCH', `/items/${item.id}`, { version: 1, containerId });

  expect(
    await readItemNames(owner, `${url}/items?containerId=${containerId}&sort=${field.id}`),
  ).toEqual(['Low', 'High']);
});

test('the restock list holds the items with a shortfall', async () => {
  const { owner, id } = await createOwnedCollection(server);
  await createItem(owner, id, { name: 'Short', qtyHeld: 1, qtyWanted: 3 });
  await createItem(owner, id, { name: 'Complete', qtyHeld: 3, qtyWanted: 3 });
  const access = await authorize(server.database, owner.id, id, 'view');

  expect(
    (await listRestockItems(server.database, access, { offset: 0, limit: 10 })).items,
  ).toMatchObject([{ name: 'Short' }]);
});
