import type { CollectionIcon } from './model.ts';

/** The Material Design icon that the app and the web view draw for each collection icon. */
export const COLLECTION_ICON_NAMES = {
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
} as const satisfies Record<CollectionIcon, string>;
