import type { ErrorCode } from '../domain/error_codes.ts';
import type { ValidationIssue } from '../domain/validation_issue.ts';
import { ApiError } from './api_error.ts';

const MAX_REPORTED_ISSUES = 50;

function getIssueErrorCode({ path, code }: ValidationIssue): ErrorCode {
  if (!path.startsWith('fieldValues.')) return 'invalid_request';
  if (code === 'unknown_field') return 'field_not_found';
  return code === 'required' ? 'mandatory_field_missing' : 'invalid_field_value';
}

/** Throws the findings of a domain validator, if any, in `details.issues`. */
export function requireValid(allIssues: ValidationIssue[]): void {
  const issues = allIssues.slice(0, MAX_REPORTED_ISSUES);
  if (!issues[0]) return;
  const summary = issues.map(
    ({ path, code, limit }) => `${path}: ${code}${limit ? ` (limit ${limit})` : ''}`,
  );
  throw new ApiError(getIssueErrorCode(issues[0]), summary.join('; '), { issues });
}

export function requireWithinLimit(subject: string, count: number, limit: number): void {
  if (count > limit) {
    throw new ApiError(
      'limit_exceeded',
      `The number of ${subject} would be ${count}; the limit is ${limit}.`,
      { subject, limit },
    );
  }
}
