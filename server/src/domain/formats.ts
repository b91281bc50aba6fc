import { formatDate, hasDateToken } from './date_format.ts';
import type { Field, FieldType, FieldValue } from './model.ts';
import { DIGIT_PATTERN, formatMagnitude } from './number_format.ts';
import { DEFAULT_SEPARATORS, formatNumberInput, type NumberSeparators } from './numbers.ts';

export type FormattedField = Pick<Field, 'type' | 'format'>;

export interface FormatAffixes {
  prefix: string;
  suffix: string;
}

const VALUE_PLACEHOLDER = '{v}';
const CURRENCY =
  /[$£¤¥฿\u20a0-\u20c0]|zł|Kč|\b(USD|EUR|GBP|CHF|JPY|CNY|CAD|AUD|NZD|SEK|NOK|DKK|PLN|CZK|HUF|INR|BRL|MXN|ZAR|kr|Ft)\b/;

/** Splits a pattern around `{v}` or, for a number, around its digit placeholders. */
function splitPattern({
  type,
  format,
}: FormattedField): FormatAffixes & { placeholder: string | null } {
  const digitPattern = type === 'number' ? DIGIT_PATTERN.exec(format)?.[0] : undefined;
  const placeholder = format.includes(VALUE_PLACEHOLDER) ? VALUE_PLACEHOLDER : digitPattern;
  if (placeholder === undefined) return { prefix: '', suffix: '', placeholder: null };
  const index = format.indexOf(placeholder);
  return {
    prefix: format.slice(0, index),
    suffix: format.slice(index + placeholder.length),
    placeholder,
  };
}

/** A pattern is valid when it is empty or has a placeholder for the value. */
export function isValidFormat(type: FieldType, format: string): boolean {
  if (format === '' || (type === 'date' && hasDateToken(format))) return true;
  return splitPattern({ type, format }).placeholder !== null;
}

/** The trimmed text before and after the value, for the adornments of an input. */
export function getFormatAffixes(field: FormattedField): FormatAffixes {
  const { prefix, suffix } = splitPattern(field);
  return { prefix: prefix.trim(), suffix: suffix.trim() };
}

export function isCurrencyFormat(field: FormattedField): boolean {
  const { prefix, suffix } = splitPattern(field);
  return field.type === 'number' && CURRENCY.test(`${prefix} ${suffix}`);
}

/** The display text of a value. A pattern that is invalid for the field's type is ignored. */
export function formatFieldValue(
  field: FormattedField,
  value: FieldValue,
  separators: NumberSeparators = DEFAULT_SEPARATORS,
): string {
  const { prefix, suffix, placeholder } = splitPattern(field);
  if (typeof value === 'number') {
    const digits =
      placeholder === null || placeholder === VALUE_PLACEHOLDER
        ? formatNumberInput(Math.abs(value), separators)
        : formatMagnitude(Math.abs(value), placeholder, separators);
    const sign = value < 0 && /[1-9]/.test(digits) ? '-' : '';
    // The sign precedes a currency symbol (-$5) but follows a word (Year -44).
    return (/\s$/.test(prefix) ? prefix + sign : sign + prefix) + digits + suffix;
  }
  if (field.type !== 'date') return prefix + value + suffix;
  if (placeholder === null && hasDateToken(field.format)) return formatDate(value, field.format);
  return prefix + formatDate(value) + suffix;
}

/** A count with digit grouping, such as `19,798`. */
export function formatCount(
  count: number,
  separators: NumberSeparators = DEFAULT_SEPARATORS,
): string {
  return formatMagnitude(count, '#,##0', separators);
}
