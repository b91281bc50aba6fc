import {
  COLLECTION_ID,
  type CollectionContent,
  createDeviceWith,
  getNames,
  storeCollection,
} from '../../../test/support/stored_collection';
import { searchAllCollections } from './global_search';
import { EMPTY_FILTER } from './item_filter';
import { readItemsByBarcode } from './items';
import { readSearchItemIds, searchItems } from './search';

const ALL_ITEMS = { collectionId: COLLECTION_ID, text: '', filter: EMPTY_FILTER };
const CONTENT: CollectionContent = {
  fields: [
    { id: 'mint', type: 'string' },
    { id: 'safe', type: 'string', searchable: false },
  ],
  containers: [{ name: 'France' }, { name: 'Republic', parentId: 'France' }],
  items: [
    { name: 'Étagère blanche', description: '100% oak', barcode: '0-06-092987-1' },
    { name: '10 Pesos', tags: ['Silver'], fieldValues: { mint: 'Łódź', safe: 'Cellar' } },
    { name: '½ Franc', containerId: 'Republic', tags: ['silver'] },
    { name: '1000 Pesos', deletedAt: '2025-01-03T00:00:00.000Z', deletionId: 'deletion' },
  ],
};

describe('search in a collection', () => {
  it.each([
    ['ÉTAGERE', ['Étagère blanche']],
    ['pesos 10', ['10 Pesos']],
    ['1/2', ['½ Franc']],
    ['lodz', ['10 Pesos']],
    ['silv', ['½ Franc', '10 Pesos']],
    ['0%', ['Étagère blanche']],
    ['_', []],
    ['cellar', []],
  ])('%s finds %j', async (text, expected) => {
    const { database } = await createDeviceWith(CONTENT);

    const { items } = await searchItems(database.reader, { ...ALL_ITEMS, text });

    expect(getNames(items)).toEqual(expected);
  });

  it('covers the subtree of its container and gives paths', async () => {
    const { database } = await createDeviceWith(CONTENT);

    const { items } = await searchItems(database.reader, { ...ALL_ITEMS, containerId: 'France' });

    expect(items).toMatchObject([
      { name: '½ Franc', path: [{ name: 'France' }, { name: 'Republic' }] },
    ]);
  });

  it.each([
    [500, false],
    [501, true],
  ])('returns 500 of %i matches', async (length, isTruncated) => {
    const items = Array.from({ length }, (_, index) => ({ name: `Franc ${index}` }));
    const { database } = await createDeviceWith({ items });

    const result = await searchItems(database.reader, ALL_ITEMS);

    expect([result.items.length, result.isTruncated]).toEqual([500, isTruncated]);
  });

  it('selects all matches beyond the limit', async () => {
    const items = Array.from({ length: 600 }, (_, index) => ({ name: `Franc ${index}` }));
    const { database } = await createDeviceWith({ items });

    expect(await readSearchItemIds(database.reader, ALL_ITEMS)).toHaveLength(600);
  });

  it('finds an ISBN-10 by its EAN-13', async () => {
    const { database } = await createDeviceWith(CONTENT);

    const items = await readItemsByBarcode(database.reader, COLLECTION_ID, '9780060929879');

    expect(getNames(items)).toEqual(['Étagère blanche']);
  });
});

describe('search across collections', () => {
  it('covers own and shared collections but no public one', async () => {
    const device = await createDeviceWith(CONTENT);
    await storeCollection(device, { id: 'shared', role: 'READ', items: [{ name: '5 Pesos' }] });
    await storeCollection(device, { id: 'public', role: null, items: [{ name: '2 Pesos' }] });

    const results = await searchAllCollections(device.database.reader, 'pesos');

    expect(results.map(({ items }) => getNames(items))).toEqual([['10 Pesos'], ['5 Pesos']]);
  });

  it('matches a barcode', async () => {
    const { database } = await createDeviceWith(CONTENT);

    const results = await searchAllCollections(database.reader, '9780060929879');

    expect(results).toMatchObject([{ items: [{ name: 'Étagère blanche' }] }]);
  });
});
