import { MAX_NUMBER_MAGNITUDE, MAX_SIGNIFICANT_DIGITS } from './limits.ts';

export interface NumberSeparators {
  decimal: string;
  grouping: string;
}

export const DEFAULT_SEPARATORS: NumberSeparators = { decimal: '.', grouping: ',' };

export function isValidNumber(value: number): boolean {
  if (Number.isInteger(value) && Math.abs(value) < 10 ** MAX_SIGNIFICANT_DIGITS) return true;
  return (
    Math.abs(value) < MAX_NUMBER_MAGNITUDE &&
    Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS)) === value
  );
}

/** Removes the binary rounding noise of a sum or a product, such as that of `0.1 + 0.2`. */
export function roundToSignificantDigits(value: number): number {
  return Number(value.toPrecision(MAX_SIGNIFICANT_DIGITS));
}

/** The shortest decimal that identifies `value`, with `.` as the mark and never an exponent. */
export function toDecimalString(value: number): string {
  const text = String(value);
  if (!text.includes('e')) return text;

  const [mantissa = '', exponentText] = text.split('e');
  const exponent = Number(exponentText);
  const sign = value < 0 ? '-' : '';
  const digits = mantissa.replace(/\D/g, '');
  return exponent < 0
    ? `${sign}0.${'0'.repeat(-exponent - 1)}${digits}`
    : sign + digits.padEnd(exponent + 1, '0');
}

/** Replaces Arabic-Indic and Persian digits, which the keypads of those locales produce. */
export function toLatinDigits(text: string): string {
  return text.replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16));
}

/** Groups of three digits, or the Indian groups of two followed by three. `_` is the separator. */
const GROUPED_INTEGER = /^[1-9](\d{0,2}(_\d{3})+|\d?(_\d{2})+_\d{3})$/;

function toCanonicalDigits(text: string, separators: NumberSeparators): string | null {
  const [integerText = '', fraction = '', ...extraParts] = text.split(separators.decimal);
  const integer = integerText
    .split(separators.grouping || ' ')
    .join('_')
    .replace(/[\s'’]/g, '_');
  const isValidInteger = /^\d*$/.test(integer) || GROUPED_INTEGER.test(integer);
  if (isValidInteger && /^\d*$/.test(fraction) && extraParts.length === 0) {
    return `${integer.replace(/_/g, '')}.${fraction}`;
  }
  // Some keypads offer only the other mark. It is a decimal mark wherever it cannot be grouping.
  const isOtherDecimalMark = /^\d*[.,]\d+$/.test(text) && !/[1-9]\d*[.,]\d{3}$/.test(text);
  return isOtherDecimalMark ? text.replace(',', '.') : null;
}

/** Parses typed text. Returns `null` for anything else than a number that is stored exactly. */
export function parseNumber(text: string, separators: NumberSeparators): number | null {
  const signedText = toLatinDigits(text.trim());
  if (!/\d/.test(signedText) || signedText.includes('_')) return null;
  const digits = toCanonicalDigits(signedText.replace(/^[-−+]/, ''), separators);
  if (digits === null) return null;

  const significantDigits = digits.replace('.', '').replace(/^0+/, '');
  if (/[1-9]/.test(significantDigits.slice(MAX_SIGNIFICANT_DIGITS))) return null;
  const magnitude = Number(digits);
  if (!isValidNumber(magnitude)) return null;
  return /^[-−]/.test(signedText) && magnitude !== 0 ? -magnitude : magnitude;
}

/** The text of a number input: full precision and no grouping, so it parses back to `value`. */
export function formatNumberInput(value: number, separators: NumberSeparators): string {
  return toDecimalString(value).replace('.', separators.decimal);
}
