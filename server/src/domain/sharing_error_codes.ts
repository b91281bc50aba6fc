/** The HTTP status of each error code of the sharing routes. */
export const SHARING_ERROR_STATUSES = {
  passkey_rejected: 400,
  passkey_not_registered: 400,
  invite_for_other_address: 403,
  already_invited: 409,
  already_member: 409,
  invite_revoked: 410,
} as const;
