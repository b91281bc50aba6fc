/** The HTTP status of each error code of the transfer routes. */
export const TRANSFER_ERROR_STATUSES = {
  /** `details.note` is the `ImportNote` that names the cause. */
  import_refused: 422,
  import_running: 409,
  drive_disabled: 409,
  drive_not_connected: 409,
  drive_access_denied: 422,
  drive_access_revoked: 409,
  drive_full: 409,
  drive_unavailable: 502,
} as const;
