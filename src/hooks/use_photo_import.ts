import type { PhotoImportOptions } from '@/services/photo_services';

import { getPhotoAccess } from './photo_store';
import { useServices } from './use_services';

/** Returns the function that stores a captured or picked image and resolves to its new photo id. */
export function usePhotoImport(): (uri: string, options: PhotoImportOptions) => Promise<string> {
  const { createId } = useServices();
  return async (uri, options) => {
    const photoId = createId();
    await getPhotoAccess().directories.originals.importPhoto(photoId, uri, options);
    return photoId;
  };
}
