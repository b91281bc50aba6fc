import type { MaterialDesignIconsIconName } from '@react-native-vector-icons/material-design-icons';

import type { CollectionIcon } from '@domain/model';

export type IconName = MaterialDesignIconsIconName;

export const COLLECTION_ICON_NAMES: Record<CollectionIcon, IconName> = {
  archive: 'archive-outline',
  coin: 'circle-multiple-outline',
  stamp: 'postage-stamp',
  record: 'album',
  book: 'book-open-outline',
  card: 'cards-outline',
  wine: 'bottle-wine-outline',
  brick: 'toy-brick-outline',
  pantry: 'food-apple-outline',
  game: 'gamepad-variant-outline',
  film: 'movie-open-outline',
  camera: 'camera-outline',
  watch: 'watch',
  gem: 'diamond-stone',
  art: 'palette-outline',
  toy: 'teddy-bear',
  car: 'car-outline',
  plant: 'sprout-outline',
};
