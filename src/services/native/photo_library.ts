import {
  getMediaLibraryPermissionsAsync,
  launchImageLibraryAsync,
  PermissionStatus,
} from 'expo-image-picker';

import type { PhotoLibraryService } from '../photo_services';

export const nativePhotoLibrary: PhotoLibraryService = {
  async pickPhotos(maximumCount) {
    // The system picker needs no permission, so none is requested; an explicit denial is respected.
    const { status } = await getMediaLibraryPermissionsAsync();
    if (status === PermissionStatus.DENIED) return { status: 'denied' };

    const { assets } = await launchImageLibraryAsync({
      mediaTypes: 'images',
      allowsMultipleSelection: true,
      orderedSelection: true,
      selectionLimit: maximumCount,
    });
    // Android's fallback picker ignores `selectionLimit`.
    const uris = (assets ?? []).slice(0, maximumCount).map((asset) => asset.uri);
    return { status: 'picked', uris };
  },
};
