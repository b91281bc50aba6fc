import { Image, type ImageProps, type ImageSource } from 'expo-image';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { usePhotoStore, type PhotoAccess } from '@/hooks/photo_store';
import type { ItemPhoto } from '@/sync/photos/item_photos';

type PhotoVariant = 'thumbnail' | 'full';

interface PhotoImageProps extends Pick<ImageProps, 'contentFit' | 'blurRadius' | 'onLoad'> {
  photo: ItemPhoto;
  variant?: PhotoVariant;
  /** Shown when the image cannot be loaded. */
  fallback?: ReactNode;
}

/** Prefers a file on the device. The session token goes to the app's own server only. */
function findSource(
  { directories, getServerSource }: PhotoAccess,
  { id, sourceUrl, path }: Pick<ItemPhoto, 'id' | 'sourceUrl'> & { path: string | null },
  variant: PhotoVariant,
): ImageSource | null {
  if (sourceUrl) return { uri: sourceUrl };
  const thumbnailUri = variant === 'thumbnail' ? directories.thumbnails.findUri(id) : null;
  const uri = thumbnailUri ?? directories.originals.findUri(id);
  if (uri) return { uri };
  return path ? getServerSource(path) : null;
}

function LoadingImage(props: PhotoImageProps & { onError(): void }): ReactNode {
  const { photo, variant = 'thumbnail', fallback, ...imageProps } = props;
  const { id, sourceUrl } = photo;
  const path = variant === 'full' ? photo.url : photo.thumbnailUrl;
  const access = usePhotoStore((state) => state.access);
  const source = useMemo(
    () => access && findSource(access, { id, sourceUrl, path }, variant),
    [access, id, sourceUrl, path, variant],
  );
  if (!access) return null;
  if (!source) return fallback;
  return (
    <Image
      {...imageProps}
      accessibilityLabel=""
      accessible={false}
      source={source}
      recyclingKey={id}
      cachePolicy="memory-disk"
      style={StyleSheet.absoluteFill}
    />
  );
}

/** Fills its parent, which carries the accessibility label. */
export function PhotoImage(props: PhotoImageProps): ReactElement {
  const photoId = props.photo.id;
  const [failure, setFailure] = useState<{ photoId: string; availabilityVersion: number }>();
  const hasFailed = usePhotoStore(
    ({ availabilityVersion }) =>
      failure?.photoId === photoId && failure.availabilityVersion === availabilityVersion,
  );
  if (hasFailed) return <>{props.fallback}</>;
  return (
    <LoadingImage
      {...props}
      onError={() =>
        setFailure({ photoId, availabilityVersion: usePhotoStore.getState().availabilityVersion })
      }
    />
  );
}
