import { Semaphore } from 'async-mutex';

import { downloadImage } from '@/api/photos';
import {
  deleteUnreferencedThumbnails,
  markThumbnailsStored,
  readMemberCollectionIds,
  readMissingThumbnails,
} from '@/database/thumbnails';

import type { PhotoSyncContext } from './photo_sync_context';

/** Leaves connections free for sync and for the images on screen. */
const MAX_CONCURRENT_DOWNLOADS = 3;

/** Resolves to whether the server had the thumbnail. */
export async function storeThumbnail(
  { api, directories }: Pick<PhotoSyncContext, 'api' | 'directories'>,
  { photoId, url }: { photoId: string; url: string },
): Promise<boolean> {
  const bytes = await downloadImage(api, url);
  if (bytes) await directories.thumbnails.writeBytes(photoId, bytes);
  return bytes !== null;
}

async function downloadCollectionThumbnails(
  context: PhotoSyncContext,
  collectionId: string,
): Promise<void> {
  const { database, directories } = context;
  const semaphore = new Semaphore(MAX_CONCURRENT_DOWNLOADS);
  let afterPhotoId: string | undefined = '';
  while (afterPhotoId !== undefined && context.canTransfer()) {
    const batch = await readMissingThumbnails(database.reader, collectionId, afterPhotoId);
    const outcomes = await Promise.all(
      batch.map((thumbnail) => semaphore.runExclusive(() => storeThumbnail(context, thumbnail))),
    );
    const storedIds = batch.filter((_, index) => outcomes[index]).map(({ photoId }) => photoId);
    if (storedIds.length > 0) {
      await markThumbnailsStored(database.reader, storedIds);
      for (const photoId of storedIds) await directories.originals.deletePhoto(photoId);
      context.onThumbnailsStored();
    }
    afterPhotoId = batch.pop()?.photoId;
  }
}

/** Makes the thumbnail files match the photos of the user's own and shared collections. */
export async function syncThumbnails(context: PhotoSyncContext): Promise<void> {
  const { database, directories } = context;
  let obsoleteIds;
  do {
    obsoleteIds = await deleteUnreferencedThumbnails(database.reader);
    for (const photoId of obsoleteIds) await directories.thumbnails.deletePhoto(photoId);
  } while (obsoleteIds.length > 0);

  for (const collectionId of await readMemberCollectionIds(database.reader)) {
    await downloadCollectionThumbnails(context, collectionId);
  }
}
