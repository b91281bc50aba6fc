import { type FieldErrors, type FieldValues, type Resolver, set } from 'react-hook-form';

import { describeIssue, type ValidationIssue } from '@domain/validation_issue';

/** Adapts a domain validator to React Hook Form. An issue's `path` names its form field. */
export function createIssueResolver<Values extends FieldValues>(
  validate: (values: Values) => ValidationIssue[],
): Resolver<Values> {
  return (values) => {
    const issues = validate(values);
    if (issues.length === 0) return { values, errors: {} };
    const errors: FieldErrors<Values> = {};
    for (const issue of issues) {
      set(errors, issue.path, { type: issue.code, message: describeIssue(issue) });
    }
    return { values: {}, errors };
  };
}
