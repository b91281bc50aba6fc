import { addDays } from 'date-fns/addDays';

import {
  COLLECTION_ID,
  type CollectionContent,
  createDeviceWith,
} from '../../../test/support/stored_collection';
import { readTrash } from './trash';

const CONTENT: CollectionContent = {
  containers: [
    { name: 'France' },
    { name: 'Republic', parentId: 'France' },
    { name: 'Gold', parentId: 'Republic' },
  ],
  items: [
    { name: 'Franc', containerId: 'Republic' },
    { name: 'Rooster', containerId: 'Gold' },
  ],
};
const ITEM_DELETION = { kind: 'item.delete', id: 'Franc', deletionId: 'deletion' } as const;

describe('the trash', () => {
  it('shows a deleted container as one entry with its contents', async () => {
    const { database, engine } = await createDeviceWith(CONTENT);
    await engine.submit(COLLECTION_ID, {
      kind: 'container.delete',
      id: 'Republic',
      deletionId: 'deletion',
    });

    expect(await readTrash(database.reader, COLLECTION_ID, new Date(), 10)).toMatchObject([
      {
        containerName: 'Republic',
        containerCount: 1,
        itemCount: 2,
        path: [{ name: 'France' }],
        remainingDays: 30,
      },
    ]);
  });

  it('shows a deleted item with its path', async () => {
    const { database, engine } = await createDeviceWith(CONTENT);
    await engine.submit(COLLECTION_ID, ITEM_DELETION);

    expect(await readTrash(database.reader, COLLECTION_ID, new Date(), 10)).toMatchObject([
      {
        containerName: null,
        sampleItem: { name: 'Franc' },
        path: [{ name: 'France' }, { name: 'Republic' }],
      },
    ]);
  });

  it('omits a deletion that is older than 30 days', async () => {
    const { database, engine } = await createDeviceWith(CONTENT);
    await engine.submit(COLLECTION_ID, ITEM_DELETION);

    expect(await readTrash(database.reader, COLLECTION_ID, addDays(new Date(), 31), 10)).toEqual(
      [],
    );
  });
});
