import type { Item, ItemSort } from '@domain/model';

import {
  COLLECTION_ID,
  type CollectionContent,
  createDeviceWith,
  getNames,
} from '../../../test/support/stored_collection';
import type { Queryable } from '../database';
import {
  countContainerItems,
  readContainerItemIds,
  readContainerItemPage,
} from './container_items';
import { EMPTY_FILTER, type ItemFilter } from './item_filter';
import type { KeysetCursor } from './item_order';

const ROOT = { collectionId: COLLECTION_ID, containerId: COLLECTION_ID, filter: EMPTY_FILTER };
const FIELDS: CollectionContent['fields'] = [
  { id: 'year', type: 'number' },
  { id: 'mint', type: 'string' },
  { id: 'acquired', type: 'date' },
];
const COINS: CollectionContent['items'] = [
  {
    name: 'A',
    fieldValues: { year: 1990, mint: 'Zürich 10', acquired: '2020-03-01' },
    tags: ['Silver'],
  },
  { name: 'B', qtyWanted: 3, createdAt: '2026-01-01T00:00:00.000Z' },
  {
    name: 'C',
    fieldValues: { year: 850, mint: 'zurich 9', acquired: '1999-12-31' },
    tags: ['silver', 'rare'],
  },
  { name: 'D', fieldValues: { year: -44, mint: 'Évreux' }, position: 1 },
];

async function readAllPages(reader: Queryable, sort: ItemSort): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: KeysetCursor | null = null;
  do {
    const page = await readContainerItemPage(reader, { ...ROOT, sort }, cursor);
    items.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return items;
}

describe('sorting', () => {
  it('orders names naturally', async () => {
    const items = ['Box 10', 'box 3', 'Box 2', 'Étui 1', 'Zinc', 'Box 1'].map((name) => ({ name }));
    const { database } = await createDeviceWith({ items });

    const sortedItems = await readAllPages(database.reader, {
      key: 'name',
      direction: 'ascending',
    });

    expect(getNames(sortedItems)).toEqual(['Box 1', 'Box 2', 'box 3', 'Box 10', 'Étui 1', 'Zinc']);
  });

  it.each<[ItemSort, string]>([
    [{ key: 'name', direction: 'descending' }, 'DCBA'],
    [{ key: 'createdAt', direction: 'descending' }, 'BACD'],
    [{ key: 'position' }, 'DABC'],
    [{ key: 'field', fieldId: 'year', direction: 'ascending' }, 'DCAB'],
    [{ key: 'field', fieldId: 'year', direction: 'descending' }, 'ACDB'],
    [{ key: 'field', fieldId: 'mint', direction: 'ascending' }, 'DCAB'],
    [{ key: 'field', fieldId: 'mint', direction: 'descending' }, 'ACDB'],
    [{ key: 'field', fieldId: 'acquired', direction: 'ascending' }, 'CABD'],
    [{ key: 'field', fieldId: 'acquired', direction: 'descending' }, 'ACBD'],
  ])('orders by %j with empty values last', async (sort, expected) => {
    const { database } = await createDeviceWith({ fields: FIELDS, items: COINS });

    expect(getNames(await readAllPages(database.reader, sort)).join('')).toBe(expected);
  });

  it.each([
    ['ascending', [0.1, 1.1, 2.1, undefined]],
    ['descending', [2.1, 1.1, 0.1, undefined]],
  ] as const)('pages %s through equal and empty values without a gap', async (direction, years) => {
    const items = Array.from(
      { length: 240 },
      (_, index): Pick<Item, 'id' | 'name' | 'fieldValues'> => ({
        id: `item ${index}`,
        name: 'Franc',
        fieldValues: index % 4 === 3 ? {} : { year: (index % 4) + 0.1 },
      }),
    );
    const { database } = await createDeviceWith({ fields: FIELDS, items });

    const sortedItems = await readAllPages(database.reader, {
      key: 'field',
      fieldId: 'year',
      direction,
    });

    expect(new Set(sortedItems.map((item) => item.id)).size).toBe(240);
    expect(sortedItems.map((item) => item.fieldValues.year)).toEqual(
      years.flatMap((year) => Array(60).fill(year)),
    );
  });
});

describe('filters', () => {
  it.each<[Partial<ItemFilter>, string]>([
    [{}, 'ABCD'],
    [{ tags: ['SILVER'] }, 'AC'],
    [{ tags: ['silver', 'rare'] }, 'C'],
    [{ needsRestock: true }, 'B'],
    [
      { createdRange: { start: '2025-01-01T00:00:00.000Z', end: '2026-01-01T00:00:00.000Z' } },
      'ACD',
    ],
    [{ fields: [{ fieldId: 'acquired', kind: 'empty' }] }, 'BD'],
    [{ fields: [{ fieldId: 'year', kind: 'value', value: 850 }] }, 'C'],
    [{ fields: [{ fieldId: 'mint', kind: 'contains', text: 'ZURICH 1' }] }, 'A'],
    [{ fields: [{ fieldId: 'year', kind: 'range', minimum: -44, maximum: 850 }] }, 'CD'],
    [{ fields: [{ fieldId: 'acquired', kind: 'range', minimum: '2000-01-01' }] }, 'A'],
  ])('%j selects %s', async (conditions, expected) => {
    const { database } = await createDeviceWith({ fields: FIELDS, items: COINS });
    const set = { ...ROOT, filter: { ...EMPTY_FILTER, ...conditions } };

    expect((await readContainerItemIds(database.reader, set)).join('')).toBe(expected);
    expect(await countContainerItems(database.reader, set)).toBe(expected.length);
  });
});
