import type { UnsentPhoto } from '@/database/schema/photos';
import type { Photo } from '@domain/model';

/** A photo as an item shows it. One that exists only on this device has no address. */
export interface ItemPhoto extends Omit<Photo, 'position'> {
  /** Set when the upload has failed and waits for the user. */
  uploadErrorCode?: string | null;
}

export function createLocalPhoto(id: string, uploadErrorCode: string | null = null): ItemPhoto {
  return { id, url: null, thumbnailUrl: null, sourceUrl: null, uploadErrorCode };
}

/** Inserts each unsent photo at its `displayIndex`. `unsentPhotos` is sorted by that index. */
export function mergePhotos(sentPhotos: Photo[], unsentPhotos: UnsentPhoto[]): ItemPhoto[] {
  const photos: ItemPhoto[] = [...sentPhotos];
  for (const { id, displayIndex, errorCode } of unsentPhotos) {
    const isDelivered = sentPhotos.some((photo) => photo.id === id);
    if (!isDelivered) photos.splice(displayIndex, 0, createLocalPhoto(id, errorCode));
  }
  return photos;
}

/** The sent photo that `photoId` follows on this device, or `null` when it precedes them all. */
export function findPrecedingSentId(
  photoId: string,
  sentPhotos: Photo[],
  unsentPhotos: UnsentPhoto[],
): string | null {
  const otherSentPhotos = sentPhotos.filter((photo) => photo.id !== photoId);
  const ids = mergePhotos(otherSentPhotos, unsentPhotos).map((photo) => photo.id);
  const precedingIds = ids.slice(0, ids.indexOf(photoId));
  return otherSentPhotos.filter((photo) => precedingIds.includes(photo.id)).pop()?.id ?? null;
}
