import { ApiError } from '@/api/api_error';
import { describeError } from '@/api/error_messages';

const SIGN_IN_MESSAGES = {
  invalid_code: 'That code is wrong or has expired. Check it, or ask for a new one.',
  rate_limited: 'Too many attempts. Wait a while, then try again.',
  service_unavailable: 'The code could not be sent. Try again in a moment.',
};

export function describeSignInError(error: unknown): string {
  return describeError(error, SIGN_IN_MESSAGES);
}

/** Whether the server refused the typed value, so that the message belongs beside the input. */
export function isInputError(error: unknown): boolean {
  return error instanceof ApiError && error.status === 400;
}
