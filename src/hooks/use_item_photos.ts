import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { mergePhotos, type ItemPhoto } from '@/sync/photos/item_photos';
import type { Item } from '@domain/model';

import { usePhotoStore } from './photo_store';

export type PhotoOwner = Pick<Item, 'id' | 'photos'>;

/** The item's sent and unsent photos, in display order. */
export function useItemPhotos({ id, photos }: PhotoOwner): ItemPhoto[] {
  const unsentPhotos = usePhotoStore(
    useShallow((state) => state.unsentPhotos.filter((photo) => photo.itemId === id)),
  );
  return useMemo(() => mergePhotos(photos, unsentPhotos), [photos, unsentPhotos]);
}
