import { formatCount } from './formats.ts';
import { MAX_QUANTITY, MAX_SIGNIFICANT_DIGITS } from './limits.ts';
import { exceedsLength, isStorableText } from './text.ts';

export const ISSUE_CODES = [
  'required',
  'too_long',
  'too_many',
  'invalid_text',
  'invalid_number',
  'invalid_date',
  'invalid_quantity',
  'invalid_format',
  'invalid_url',
  'unknown_field',
] as const;
export type IssueCode = (typeof ISSUE_CODES)[number];

export interface ValidationIssue {
  /** A property name, `fieldValues.<field id>` or `levelLabels.<index>`. */
  path: string;
  code: IssueCode;
  /** The exceeded limit of `too_long` and `too_many`. */
  limit?: number;
}

/** Checks optional text. Every check accepts `undefined`: a patch omits unchanged properties. */
export function checkText(
  path: string,
  text: string | null | undefined,
  maxLength: number,
): ValidationIssue[] {
  if (text === undefined || text === null) return [];
  if (exceedsLength(text, maxLength)) return [{ path, code: 'too_long', limit: maxLength }];
  return isStorableText(text) ? [] : [{ path, code: 'invalid_text' }];
}

export function checkRequiredText(
  path: string,
  text: string | undefined,
  maxLength: number,
): ValidationIssue[] {
  const trimmed = text?.trim();
  return trimmed === '' ? [{ path, code: 'required' }] : checkText(path, trimmed, maxLength);
}

export function checkCount(path: string, count: number, maxCount: number): ValidationIssue[] {
  return count > maxCount ? [{ path, code: 'too_many', limit: maxCount }] : [];
}

/** The sentence shown beside the input. */
export function describeIssue({
  code,
  limit = 0,
}: Pick<ValidationIssue, 'code' | 'limit'>): string {
  switch (code) {
    case 'required':
      return 'Required';
    case 'too_long':
      return `Use at most ${formatCount(limit)} characters`;
    case 'too_many':
      return `Use at most ${formatCount(limit)}`;
    case 'invalid_text':
      return 'This text has a character that can’t be saved';
    case 'invalid_number':
      return `Enter a number of up to ${MAX_SIGNIFICANT_DIGITS} digits`;
    case 'invalid_date':
      return 'Enter a real date with a four-digit year';
    case 'invalid_quantity':
      return `Enter a whole number from 0 to ${formatCount(MAX_QUANTITY)}`;
    case 'invalid_format':
      return 'Show where the value goes, for example with {v}';
    case 'invalid_url':
      return 'Enter a web address that starts with https://';
    case 'unknown_field':
      return 'This field no longer exists';
  }
}
