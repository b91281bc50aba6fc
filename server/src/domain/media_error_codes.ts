/** The HTTP status of each error code of the media routes. */
export const MEDIA_ERROR_STATUSES = {
  invalid_barcode: 400,
  product_not_found: 404,
  photo_too_large: 413,
  invalid_photo: 422,
  too_many_photos: 422,
  lookup_disabled: 503,
  sources_unavailable: 503,
} as const;
