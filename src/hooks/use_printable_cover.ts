import { mergePhotos } from '@/sync/photos/item_photos';
import { storeThumbnail } from '@/sync/photos/thumbnail_downloads';

import { getPhotoAccess, usePhotoStore } from './photo_store';
import type { PhotoOwner } from './use_item_photos';
import { useSession } from './use_session';

/**
 * Returns the function that gives an item's cover as an address that a print view can load, which
 * excludes files and authenticated URLs. It resolves to `null` when no image is available.
 */
export function usePrintableCover(): (item: PhotoOwner) => Promise<string | null> {
  const { api } = useSession();
  return async (item) => {
    const { unsentPhotos } = usePhotoStore.getState();
    const itemUnsentPhotos = unsentPhotos.filter((photo) => photo.itemId === item.id);
    const [cover] = mergePhotos(item.photos, itemUnsentPhotos);
    if (!cover || cover.sourceUrl) return cover?.sourceUrl ?? null;

    const { directories } = getPhotoAccess();
    const { id: photoId, thumbnailUrl: url } = cover;
    if (url && !directories.thumbnails.findUri(photoId)) {
      await storeThumbnail({ api, directories }, { photoId, url }).catch(() => false);
    }
    const directory = [directories.thumbnails, directories.originals].find((candidate) =>
      candidate.findUri(photoId),
    );
    return directory ? directory.readDataUri(photoId) : null;
  };
}
