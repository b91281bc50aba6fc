/** The HTTP status of each error code of the sharing routes. */
export const SHARING_ERROR_STATUSES = {} as const;
