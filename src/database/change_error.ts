import type { ErrorCode } from '@domain/error_codes';

/** A change that the device refuses, with the code that the server would answer. */
export class ChangeError extends Error {
  override readonly name = 'ChangeError';

  constructor(
    readonly code: ErrorCode,
    message: string,
    readonly details: Record<string, unknown> = {},
  ) {
    super(message);
  }
}
