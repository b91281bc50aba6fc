export const MAX_PHOTOS_PER_ITEM = 10;
export const MAX_PHOTO_BYTES = 20 * 1024 * 1024;
export const MAX_PHOTO_PIXELS = 100_000_000;
export const MAX_PHOTO_UPLOAD_RETRIES = 3;

/** Pixels on the longer side of a stored photo. */
export const MAX_PHOTO_DIMENSION = 2048;
