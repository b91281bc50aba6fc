/** The HTTP status of each error code of the transfer routes. */
export const TRANSFER_ERROR_STATUSES = {} as const;
