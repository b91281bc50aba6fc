import { z } from 'zod';

import type { ErrorCode } from '@domain/error_codes';
import { formatCount } from '@domain/formats';
import { describeIssue, ISSUE_CODES } from '@domain/validation_issue';

import type { NETWORK_ERROR_CODE } from './api_error';

/** Sentences for users by error code. */
export type ErrorSentences = Partial<Record<ErrorCode | typeof NETWORK_ERROR_CODE, string>>;

const FALLBACK_SENTENCE = 'Something went wrong. Please try again.';
const DISK_FULL_SENTENCE = 'This phone is out of storage. Free some space and try again.';

const CORE_SENTENCES: ErrorSentences = {
  network_error: 'Can’t reach the server. Check your connection and try again.',
  invalid_request: 'Some of what you entered isn’t valid.',
  invalid_code: 'That code is wrong or has expired.',
  unauthenticated: 'Your sign-in has expired. Sign in again to continue.',
  forbidden: 'You don’t have permission to do this in this collection.',
  not_found: 'This no longer exists, or you no longer have access to it.',
  version_conflict: 'Item changed by another user',
  container_changed: 'Something in this container changed before it could be deleted.',
  field_type_blocked: 'Some values can’t be converted to that type.',
  duplicate_id: 'This already exists.',
  epoch_changed: 'The server was restored from a backup and may not have this.',
  payload_too_large: 'This is too large to send.',
  container_not_found: 'The container was deleted.',
  container_cycle: 'A container can’t be moved into itself or into one of its own containers.',
  root_container: 'The top level of a collection can’t be moved or deleted.',
  item_deleted: 'The item was deleted.',
  field_not_found: 'One of the fields was deleted.',
  invalid_field_value: 'A value no longer fits the type of its field.',
  mandatory_field_missing: 'A required field has no value.',
  limit_exceeded: 'This would exceed a limit of the collection.',
  rate_limited: 'Too many attempts. Wait a few minutes and try again.',
  internal_error: 'The server couldn’t handle this. Try again later.',
  collection_busy: 'The collection is busy. Try again in a moment.',
  service_unavailable: 'The server is unavailable. Try again in a moment.',
};

const codedErrorSchema = z.object({ code: z.string(), details: z.unknown().optional() });
const issueDetailsSchema = z.object({
  issues: z.array(z.object({ code: z.enum(ISSUE_CODES), limit: z.number().optional() })),
});
const limitDetailsSchema = z.object({ subject: z.string(), limit: z.number() });

/** Drizzle wraps the driver's error, and each platform words SQLITE_FULL around SQLite's text. */
function isDiskFullError(error: unknown): boolean {
  if (typeof error !== 'object' || error === null) return false;
  const { message, cause } = error as Partial<Error>;
  return /disk is full/i.test(message ?? '') || isDiskFullError(cause);
}

function describeDetails(code: string, details: unknown): string | undefined {
  if (code === 'invalid_request') {
    const issue = issueDetailsSchema.safeParse(details).data?.issues[0];
    if (!issue) return undefined;
    return issue.code === 'required' ? 'A required value is missing.' : `${describeIssue(issue)}.`;
  }
  if (code !== 'limit_exceeded') return undefined;
  const exceeded = limitDetailsSchema.safeParse(details).data;
  return (
    exceeded && `You can have at most ${formatCount(exceeded.limit)} ${exceeded.subject} here.`
  );
}

/** The sentence that a user sees for any error. `areaSentences` takes precedence. */
export function describeError(error: unknown, areaSentences: ErrorSentences = {}): string {
  if (isDiskFullError(error)) return DISK_FULL_SENTENCE;
  const codedError = codedErrorSchema.safeParse(error).data;
  if (!codedError) return FALLBACK_SENTENCE;

  const code = codedError.code as keyof ErrorSentences;
  return (
    areaSentences[code] ??
    describeDetails(code, codedError.details) ??
    CORE_SENTENCES[code] ??
    FALLBACK_SENTENCE
  );
}
