import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/notice';
import { showErrorToast } from '@/components/ui/toast';
import { getPhotoAccess } from '@/hooks/photo_store';
import { LOST_PHOTO_CODE } from '@/sync/feed/lost_photos';
import type { ItemPhoto } from '@/sync/photos/item_photos';
import { MAX_PHOTOS_PER_ITEM } from '@domain/photos';

const REASONS: Record<string, string> = {
  too_many_photos: `This item already has ${MAX_PHOTOS_PER_ITEM} photos. Remove one, then retry.`,
  photo_too_large: 'The photo is too large.',
  invalid_photo: 'The photo is damaged. Remove it and add it again.',
  forbidden: 'You can no longer edit this collection.',
  [LOST_PHOTO_CODE]: 'The server lost this photo. Retry uploads the smaller copy on this phone.',
  not_found: 'The item no longer exists.',
};

export function describeUploadFailure(errorCode: string): string {
  return REASONS[errorCode] ?? 'The server did not take it. It is safe on this phone.';
}

export async function retryUploads(photoIds: string[]): Promise<void> {
  try {
    for (const photoId of photoIds) await getPhotoAccess().sync.retryUpload(photoId);
  } catch {
    showErrorToast('The upload could not be restarted. Try again.');
  }
}

/** Renders nothing unless an upload among `photos` has failed. */
export function UploadFailureNotice({ photos }: { photos: ItemPhoto[] }): ReactElement | null {
  const failedPhotos = photos.filter((photo) => photo.uploadErrorCode);
  const errorCode = failedPhotos[0]?.uploadErrorCode;
  if (!errorCode) return null;
  return (
    <Notice
      tone="warning"
      icon="alert-outline"
      title={
        failedPhotos.length === 1
          ? 'A photo was not uploaded'
          : `${failedPhotos.length} photos were not uploaded`
      }
      message={describeUploadFailure(errorCode)}
      action={{ label: 'Retry', onPress: () => retryUploads(failedPhotos.map(({ id }) => id)) }}
    />
  );
}
