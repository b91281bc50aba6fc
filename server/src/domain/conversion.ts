import { isCalendarDate } from './dates.ts';
import type { FieldType, FieldValue } from './model.ts';
import { DEFAULT_SEPARATORS, parseNumber, toDecimalString } from './numbers.ts';

/** `007` would lose its zeros, and `1,234` has two readings. */
const LOSSY_OR_AMBIGUOUS_NUMBER = /^[-+]?(0\d|[1-9]\d{0,2},\d{3}$)/;

/** Converts a value for a change of its field's type. `null` means that it blocks the change. */
export function convertFieldValue(value: FieldValue, newType: FieldType): FieldValue | null {
  if (typeof value === 'number') {
    if (newType === 'date') return null;
    return newType === 'number' ? value : toDecimalString(value);
  }
  if (newType === 'string') return value;

  const text = value.trim();
  if (newType === 'date') return isCalendarDate(text) ? text : null;
  return LOSSY_OR_AMBIGUOUS_NUMBER.test(text) ? null : parseNumber(text, DEFAULT_SEPARATORS);
}
