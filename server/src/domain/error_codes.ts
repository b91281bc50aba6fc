import { MEDIA_ERROR_STATUSES } from './media_error_codes.ts';
import { SHARING_ERROR_STATUSES } from './sharing_error_codes.ts';
import { TRANSFER_ERROR_STATUSES } from './transfer_error_codes.ts';

/** The HTTP status of each stable error code. docs/api.md lists their `details`. */
export const ERROR_STATUSES = {
  invalid_request: 400,
  invalid_code: 400,
  unauthenticated: 401,
  forbidden: 403,
  not_found: 404,
  version_conflict: 409,
  container_changed: 409,
  field_type_blocked: 409,
  duplicate_id: 409,
  epoch_changed: 410,
  cursor_expired: 410,
  payload_too_large: 413,
  unsupported_media_type: 415,
  container_not_found: 422,
  container_cycle: 422,
  root_container: 422,
  item_deleted: 422,
  field_not_found: 422,
  invalid_field_value: 422,
  mandatory_field_missing: 422,
  limit_exceeded: 422,
  rate_limited: 429,
  internal_error: 500,
  collection_busy: 503,
  service_unavailable: 503,
  ...MEDIA_ERROR_STATUSES,
  ...SHARING_ERROR_STATUSES,
  ...TRANSFER_ERROR_STATUSES,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
