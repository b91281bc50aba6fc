import { useState, type ReactElement } from 'react';

import type { ItemPhoto } from '@/sync/photos/item_photos';

import { PhotoImage } from './photo_image';
import { UnavailablePhoto } from './photo_placeholders';

/** The whole photo, uncropped. Its thumbnail shows while it loads, and offline. */
export function FullPhoto({ photo }: { photo: ItemPhoto }): ReactElement {
  const [loadedPhotoId, setLoadedPhotoId] = useState<string>();
  return (
    <>
      {loadedPhotoId !== photo.id && (
        <PhotoImage
          photo={photo}
          contentFit="contain"
          fallback={<UnavailablePhoto iconSize={48} />}
        />
      )}
      <PhotoImage
        photo={photo}
        variant="full"
        contentFit="contain"
        onLoad={() => setLoadedPhotoId(photo.id)}
      />
    </>
  );
}
