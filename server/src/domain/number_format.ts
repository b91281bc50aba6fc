import { type NumberSeparators, toDecimalString } from './numbers.ts';

/** The digit placeholders of a number pattern, such as `0.00` or `#,##0.##`. */
export const DIGIT_PATTERN = /[#0](?:,?[#0])*(?:\.[#0]+)?/;

/** Rounds half away from zero on the decimal digits; `toFixed` would round 1.005 down. */
function roundDecimal(magnitude: number, fractionLength: number): string {
  const text = toDecimalString(magnitude);
  const markIndex = text.indexOf('.');
  if (markIndex < 0 || text.length - markIndex - 1 <= fractionLength) return text;
  const scaled = Math.round(Number(`${text}e${fractionLength}`));
  return toDecimalString(Number(`${scaled}e-${fractionLength}`));
}

function countZeros(placeholders: string): number {
  return placeholders.split('0').length - 1;
}

/** Formats a non-negative number by the digit placeholders `digitPattern`. */
export function formatMagnitude(
  magnitude: number,
  digitPattern: string,
  separators: NumberSeparators,
): string {
  const [integerPattern = '', fractionPattern = ''] = digitPattern.split('.');
  const [integer = '', fraction = ''] = roundDecimal(magnitude, fractionPattern.length).split('.');

  const paddedInteger = integer.padStart(countZeros(integerPattern), '0');
  const integerText = integerPattern.includes(',')
    ? paddedInteger.replace(/\B(?=(\d{3})+$)/g, separators.grouping)
    : paddedInteger;
  const fractionText = fraction.padEnd(countZeros(fractionPattern), '0');
  return fractionText === '' ? integerText : integerText + separators.decimal + fractionText;
}
