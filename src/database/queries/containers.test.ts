import {
  COLLECTION_ID,
  type CollectionContent,
  createDeviceWith,
  getNames,
} from '../../../test/support/stored_collection';
import { readCollectionSummaries } from './collections';
import { readChildContainers, readContainerDetails } from './containers';

const TREE: CollectionContent = {
  containers: [{ name: 'Box 10' }, { name: 'Box 2' }, { name: 'Tray', parentId: 'Box 10' }],
  items: [
    { name: 'Franc', containerId: 'Box 10', qtyHeld: 2 },
    { name: 'Peso', containerId: 'Tray', qtyWanted: 3 },
  ],
};

describe('containers', () => {
  it('lists children in natural order with the item count of their subtree', async () => {
    const { database } = await createDeviceWith(TREE);

    expect(await readChildContainers(database.reader, COLLECTION_ID)).toMatchObject([
      { name: 'Box 2', itemCount: 0, childCount: 0 },
      { name: 'Box 10', itemCount: 2, childCount: 1 },
    ]);
  });

  it('counts what a deletion would remove', async () => {
    const { database } = await createDeviceWith(TREE);

    expect(await readContainerDetails(database.reader, 'Box 10')).toMatchObject({
      containerCount: 1,
      itemCount: 2,
      directItemCount: 1,
      pieceCount: 3,
      restockCount: 1,
    });
  });

  it('leaves a deleted subtree out of the counts', async () => {
    const { database, engine } = await createDeviceWith(TREE);

    await engine.submit(COLLECTION_ID, {
      kind: 'container.delete',
      id: 'Tray',
      deletionId: 'deletion',
    });

    expect(await readContainerDetails(database.reader, COLLECTION_ID)).toMatchObject({
      containerCount: 2,
      itemCount: 1,
    });
  });

  it('gives the path below the root', async () => {
    const { database } = await createDeviceWith(TREE);

    const details = await readContainerDetails(database.reader, 'Tray');

    expect(getNames(details?.path ?? [])).toEqual(['Box 10', 'Tray']);
  });

  it('reads a path of 10,000 levels', async () => {
    const containers = Array.from({ length: 10_000 }, (_, index) => ({
      name: String(index),
      parentId: index === 0 ? COLLECTION_ID : String(index - 1),
    }));
    const { database } = await createDeviceWith({ containers });

    expect((await readContainerDetails(database.reader, '9999'))?.path).toHaveLength(10_000);
  });

  it('terminates on a cycle', async () => {
    const containers = [
      { name: 'X', parentId: 'Y' },
      { name: 'Y', parentId: 'X' },
    ];
    const { database } = await createDeviceWith({ containers });

    expect(getNames(await readChildContainers(database.reader, 'X'))).toEqual(['Y']);
    expect(await readContainerDetails(database.reader, 'X')).toMatchObject({ containerCount: 1 });
  });
});

describe('collection summaries', () => {
  it('counts the items of all containers', async () => {
    const { database } = await createDeviceWith(TREE);

    expect(await readCollectionSummaries(database.reader)).toMatchObject([
      { itemCount: 2, role: 'OWNER' },
    ]);
  });

  it('takes the three latest items with a photo as the cover', async () => {
    const photos = [
      { id: 'photo', url: '/full', thumbnailUrl: '/small', sourceUrl: null, position: 1 },
    ];
    const items = ['1', '2', '3', '4', '5'].map((name) => ({
      name,
      updatedAt: `2025-01-0${name}T00:00:00.000Z`,
      photos: name === '4' ? [] : photos,
    }));
    const { database } = await createDeviceWith({ items });

    const [summary] = await readCollectionSummaries(database.reader);

    expect(getNames(summary?.coverItems ?? [])).toEqual(['5', '3', '2']);
  });
});
