import {
  COLLECTION_ID,
  type CollectionContent,
  createDeviceWith,
  getNames,
} from '../../../test/support/stored_collection';
import { readRestockItems, readRestockPage, readRestockTotals } from './restock';

const CONTENT: CollectionContent = {
  containers: [{ name: 'Shelf 10' }, { name: 'Shelf 2' }, { name: 'Tin', parentId: 'Shelf 2' }],
  items: [
    { name: 'Beans', containerId: 'Shelf 10', qtyWanted: 3 },
    { name: 'Tea', containerId: 'Tin', qtyWanted: 2 },
    { name: 'Rice', containerId: 'Shelf 2', qtyWanted: 2 },
    { name: 'Oats', containerId: 'Shelf 2', qtyWanted: 2 },
    { name: 'Salt', containerId: 'Shelf 2', qtyWanted: 1 },
    { name: 'Yeast', qtyHeld: 0, qtyWanted: 1 },
  ],
};
const EXPECTED_NAMES = ['Yeast', 'Oats', 'Rice', 'Tea', 'Beans'];

describe('the restock list', () => {
  it('lists the items with a shortfall by container in tree order', async () => {
    const { database } = await createDeviceWith(CONTENT);

    expect(getNames(await readRestockItems(database.reader, COLLECTION_ID))).toEqual(
      EXPECTED_NAMES,
    );
  });

  it.each([
    [0, 2],
    [2, 4],
    [4, null],
  ])('reads the page at offset %i across container boundaries', async (offset, nextCursor) => {
    const { database } = await createDeviceWith(CONTENT);

    const page = await readRestockPage(database.reader, COLLECTION_ID, offset, { pageSize: 2 });

    expect(getNames(page.items)).toEqual(EXPECTED_NAMES.slice(offset, offset + 2));
    expect(page.nextCursor).toBe(nextCursor);
  });

  it('covers only the subtree of containerId', async () => {
    const { database } = await createDeviceWith(CONTENT);

    expect(getNames(await readRestockItems(database.reader, COLLECTION_ID, 'Shelf 2'))).toEqual([
      'Oats',
      'Rice',
      'Tea',
    ]);
    expect(await readRestockTotals(database.reader, COLLECTION_ID, 'Shelf 2')).toMatchObject({
      itemCount: 3,
    });
  });

  it('totals the shortfall', async () => {
    const { database } = await createDeviceWith(CONTENT);

    expect(await readRestockTotals(database.reader, COLLECTION_ID)).toEqual({
      itemCount: 5,
      shortfall: 6,
      containerCount: 4,
    });
  });
});
