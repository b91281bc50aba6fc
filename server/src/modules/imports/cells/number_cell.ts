import { MAX_SIGNIFICANT_DIGITS } from '../../../domain/limits.ts';
import { roundToSignificantDigits } from '../../../domain/numbers.ts';
import type { Cell } from './cell.ts';

export const DECIMAL_MARKS = ['.', ','] as const;
export type DecimalMark = (typeof DECIMAL_MARKS)[number];

export interface NumberReading {
  value: number;
  /** The currency or unit around the digits, with its spacing. */
  prefix: string;
  suffix: string;
  decimalCount: number;
  isGrouped: boolean;
}

const CURRENCY =
  '[A-Z]{0,3}\\p{Sc}|USD|EUR|GBP|CHF|CAD|AUD|NZD|JPY|CNY|INR|SEK|NOK|DKK|PLN|CZK|HUF|BRL|MXN|ZAR|' +
  'kr\\.?|zł|Kč|Ft|円';
const UNIT = '%|mm|cm|km|mg|kg|oz|lbs?|ml|cl|dl|ct|min|rpm|pcs|(?<= )(?:m|g|l|L|in)';
const NUMBER = new RegExp(
  `^(?<sign>[-−+]?)(?<prefix>(?:${CURRENCY}) ?)?(?<innerSign>-?)` +
    `(?<digits>[\\d.,](?:[\\d.,'’ ]*\\d)?)(?<exponent>[eE][-+]\\d{1,3})?` +
    `(?<suffix> ?(?:${CURRENCY}|${UNIT}))?$`,
  'u',
);

/** The integer part has no leading zero, which would mark an identifier such as `0012`. */
const DIGITS: Record<DecimalMark, RegExp> = {
  '.': /^(0|[1-9]\d*|[1-9]\d{0,2}(?:[,'’ ]\d{3})+|[1-9]\d?(?:,\d\d)+,\d{3})?(?:\.(\d+))?$/,
  ',': /^(0|[1-9]\d*|[1-9]\d{0,2}(?:[.'’ ]\d{3})+)?(?:,(\d+))?$/,
};

/** Most cells have this form, which needs neither the full pattern nor rounding. */
const PLAIN_NUMBER: Record<DecimalMark, RegExp> = {
  '.': /^(?:0|[1-9]\d{0,8})(?:\.\d{1,6})?$/,
  ',': /^(?:0|[1-9]\d{0,8})(?:,\d{1,6})?$/,
};

/** Reads `cell` as a number, or returns `null` when that would alter or invent its value. */
export function readNumberCell(cell: Cell, decimalMark: DecimalMark): NumberReading | null {
  if (typeof cell === 'number') {
    const value = limitPrecision(cell);
    return value === null ? null : buildPlainReading(String(value));
  }
  if (PLAIN_NUMBER[decimalMark].test(cell)) return buildPlainReading(cell.replace(',', '.'));

  const parts = NUMBER.exec(narrowCharacters(cell))?.groups;
  const digitMatch = parts?.digits ? DIGITS[decimalMark].exec(parts.digits) : null;
  if (!parts || !digitMatch) return null;

  const [, groupedInteger = '0', fraction = ''] = digitMatch;
  const integer = groupedInteger.replace(/\D/g, '');
  const isPhoneNumber = parts.sign === '+' && integer.length > 7;
  const isGrouped = integer !== groupedInteger;
  if (isPhoneNumber || (isGrouped && parts.exponent)) return null;
  const isNegative = parts.sign === '-' || parts.sign === '−' || parts.innerSign === '-';
  const magnitude = Number(`${integer}.${fraction}0${parts.exponent ?? ''}`);
  const value = limitPrecision(isNegative && magnitude !== 0 ? -magnitude : magnitude);
  if (value === null) return null;
  const { prefix = '', suffix = '', exponent } = parts;
  return { value, prefix, suffix, decimalCount: exponent ? 0 : fraction.length, isGrouped };
}

function buildPlainReading(text: string): NumberReading {
  const markIndex = text.indexOf('.');
  const decimalCount = markIndex < 0 ? 0 : text.length - markIndex - 1;
  return { value: Number(text), prefix: '', suffix: '', decimalCount, isGrouped: false };
}

/** Digits after the 15th are floating-point noise in a fraction, but content in an integer. */
function limitPrecision(value: number): number | null {
  if (!(Math.abs(value) < 10 ** MAX_SIGNIFICANT_DIGITS)) return null;
  return Number.isInteger(value) ? value : roundToSignificantDigits(value);
}

/** Maps full-width forms and no-break spaces to ASCII. NFKC would also turn `10²` into `102`. */
function narrowCharacters(text: string): string {
  return text.replace(/[\uFF01-\uFF5E\u00A0\u2009\u202F]/g, (character) =>
    character.normalize('NFKC'),
  );
}
