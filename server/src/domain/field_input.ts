import { formatDate } from './date_format.ts';
import { type DateLayout, getDateInputPattern, parseDate } from './dates.ts';
import type { FieldType, FieldValue } from './model.ts';
import { formatNumberInput, type NumberSeparators, parseNumber } from './numbers.ts';

export interface InputLocale {
  separators: NumberSeparators;
  dateLayout: DateLayout;
}

/** The text that an input shows for a stored value. It parses back to the same value. */
export function formatFieldInput(
  type: FieldType,
  value: FieldValue | null | undefined,
  locale: InputLocale,
): string {
  if (value === null || value === undefined) return '';
  if (typeof value === 'number') return formatNumberInput(value, locale.separators);
  return type === 'date' ? formatDate(value, getDateInputPattern(locale.dateLayout)) : value;
}

/**
 * The value of typed text, or `null` for a blank input. Text that does not parse is returned as it
 * is, so that validation reports `invalid_number` or `invalid_date` for it.
 */
export function parseFieldInput(
  type: FieldType,
  text: string,
  locale: InputLocale,
): FieldValue | null {
  const trimmed = text.trim();
  if (trimmed === '') return null;
  if (type === 'number') return parseNumber(trimmed, locale.separators) ?? trimmed;
  if (type === 'date') return parseDate(trimmed, locale.dateLayout) ?? trimmed;
  return trimmed;
}
