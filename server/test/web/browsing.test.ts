import { expect, test } from 'vitest';
import { COLLECTION_ICON_NAMES } from '../../src/domain/collection_icons.ts';
import { renderIcon } from '../../src/web/icons.ts';
import { CONTAINER_PAGE_SIZE } from '../../src/web/routes/container.ts';
import {
  createCollection,
  createContainer,
  createField,
  createItem,
} from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser } from '../support/test_user.ts';
import { createVisitor, readNames } from './visitor.ts';

const server = await startTestServer();
const owner = await createUser(server);
const visitor = createVisitor(server, owner);

test('lists containers before items, each in natural order', async () => {
  const { id } = await createCollection(owner);
  for (const name of ['Box 10', 'Box 2']) await createContainer(owner, id, { name });
  for (const name of ['10 Francs', '5 Francs']) await createItem(owner, id, { name });

  const response = await visitor.openPage(`/c/${id}`);

  expect(readNames(response)).toEqual(['Box 2', 'Box 10', '5 Francs', '10 Francs']);
});

test('sorts descending by a custom field with empty values last', async () => {
  const { id } = await createCollection(owner);
  const year = await createField(owner, id, { type: 'number' });
  await createItem(owner, id, { name: 'Old', fieldValues: { [year.id]: 1850 } });
  await createItem(owner, id, { name: 'Undated' });
  await createItem(owner, id, { name: 'New', fieldValues: { [year.id]: 1990 } });

  const response = await visitor.openPage(`/c/${id}?sort=${year.id}&direction=descending`);

  expect(readNames(response)).toEqual(['New', 'Old', 'Undated']);
});

test('continues a long container on the next page', async () => {
  const { id } = await createCollection(owner);
  for (let index = 0; index <= CONTAINER_PAGE_SIZE; index++) {
    await createItem(owner, id, { name: `Coin ${index}` });
  }

  const response = await visitor.openPage(`/c/${id}?page=2`);

  expect(readNames(response)).toEqual([`Coin ${CONTAINER_PAGE_SIZE}`]);
});

test("shows an item's values in their format", async () => {
  const { id } = await createCollection(owner);
  const field = await createField(owner, id, { type: 'number', format: '0.00 €' });
  const item = await createItem(owner, id, { fieldValues: { [field.id]: 3.5 } });

  const response = await visitor.openPage(`/c/${id}/items/${item.id}`);

  expect(response.body).toContain('3.50 €');
});

test('finds a name whatever its case and accents', async () => {
  const { id } = await createCollection(owner);
  for (const name of ['Étagère blanche', 'Table']) await createItem(owner, id, { name });

  const response = await visitor.openPage(`/c/${id}/search?query=ETAGERE`);

  expect(readNames(response)).toEqual(['Étagère blanche']);
});

test('combines the selected tags with AND', async () => {
  const { id } = await createCollection(owner);
  await createItem(owner, id, { name: 'Both', tags: ['silver', 'rare'] });
  await createItem(owner, id, { name: 'One', tags: ['silver'] });

  const response = await visitor.openPage(`/c/${id}/search?tag=silver&tag=rare`);

  expect(readNames(response)).toEqual(['Both']);
});

test('shows the shortfall in the restock list', async () => {
  const { id } = await createCollection(owner);
  await createItem(owner, id, { qtyHeld: 1, qtyWanted: 3 });

  const response = await visitor.openPage(`/c/${id}/restock`);

  expect(response.body).toContain('Need 2');
});

test('answers a malformed address with an HTML page', async () => {
  const response = await visitor.openPage('/c/not-an-id');

  expect(response.statusCode).toBe(400);
  expect(response.body).toContain('That address is not right');
});

test.each(Object.values(COLLECTION_ICON_NAMES))('draws the collection icon %s', (name) => {
  expect(renderIcon(name)).toContain('<path d="M');
});
