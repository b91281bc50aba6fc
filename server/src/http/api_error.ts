import { ERROR_STATUSES, type ErrorCode } from '../domain/error_codes.ts';

/** A refusal with a stable code. `details.retryAfterSeconds` is also sent as `Retry-After`. */
export class ApiError extends Error {
  readonly code: ErrorCode;
  readonly statusCode: number;
  readonly details?: Record<string, unknown>;

  constructor(code: ErrorCode, message: string, details?: Record<string, unknown>) {
    super(message);
    this.code = code;
    this.statusCode = ERROR_STATUSES[code];
    this.details = details;
  }
}

/** Returns `row`, or throws `not_found` with a message that names `description`. */
export function requireFound<Row>(row: Row | undefined, description: string): Row {
  if (row === undefined) throw new ApiError('not_found', `${description} was not found.`);
  return row;
}
