import { DrizzleQueryError } from 'drizzle-orm';

/** Drizzle's wrapper quotes the query's parameters, so only its cause may be logged. */
export function unwrapQueryError(error: unknown): unknown {
  return error instanceof DrizzleQueryError ? error.cause : error;
}

/** The SQLSTATE of a PostgreSQL error or the code of a socket error, otherwise an empty string. */
export function getErrorCode(error: unknown): string {
  const cause = unwrapQueryError(error);
  return cause instanceof Error && 'code' in cause ? String(cause.code) : '';
}

export const UNIQUE_VIOLATION = '23505';
export const UNDEFINED_TABLE = '42P01';

/** lock_not_available and deadlock_detected. */
export function isLockError(error: unknown): boolean {
  return ['55P03', '40P01'].includes(getErrorCode(error));
}

/** Text that PostgreSQL cannot store, such as a NUL character. */
export function isEncodingError(error: unknown): boolean {
  return ['22021', '22P05'].includes(getErrorCode(error));
}

/** Connection exceptions, exhausted resources, shutdowns, and socket errors. */
const UNAVAILABLE_CODE = /^(08|53|57P|ECONNREFUSED|ECONNRESET|EPIPE|ETIMEDOUT|ENOTFOUND|EAI_AGAIN)/;
/** pg raises these without a code. */
const UNAVAILABLE_MESSAGE =
  /^Connection terminated|timeout exceeded when trying to connect|is not queryable$/;

export function isUnavailableError(error: unknown): boolean {
  const cause = unwrapQueryError(error);
  return (
    UNAVAILABLE_CODE.test(getErrorCode(cause)) ||
    (cause instanceof Error && UNAVAILABLE_MESSAGE.test(cause.message))
  );
}
