/** The HTTP status of each error code of the media routes. */
export const MEDIA_ERROR_STATUSES = {} as const;
