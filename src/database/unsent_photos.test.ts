import { COLLECTION_ID, createDeviceWith } from '../../test/support/stored_collection';
import { drafts } from './schema/sync';
import { isOriginalInUse, writeUnsentPhotoEdits } from './unsent_photos';

describe('isOriginalInUse', () => {
  it('keeps a photo that awaits its upload', async () => {
    const { reader } = (await createDeviceWith({})).database;
    const ids = { addedIds: ['photo'], removedIds: [], finalIds: ['photo'] };
    await writeUnsentPhotoEdits(reader, { collectionId: COLLECTION_ID, itemId: 'item', ...ids });
    expect(await isOriginalInUse(reader, 'photo')).toBe(true);
  });

  it('keeps a photo of a draft', async () => {
    const { reader } = (await createDeviceWith({})).database;
    await reader.insert(drafts).values({ key: 'editor', value: { addedIds: ['photo'] } });
    expect(await isOriginalInUse(reader, 'photo')).toBe(true);
  });

  it('keeps an uploaded photo until its thumbnail is stored', async () => {
    const photos = [{ id: 'photo', url: '/a', thumbnailUrl: '/b', sourceUrl: null, position: 1 }];
    const { reader } = (await createDeviceWith({ items: [{ name: 'Franc', photos }] })).database;
    expect(await isOriginalInUse(reader, 'photo')).toBe(true);
  });

  it('releases a photo that nothing refers to', async () => {
    const { reader } = (await createDeviceWith({})).database;
    expect(await isOriginalInUse(reader, 'photo')).toBe(false);
  });
});
