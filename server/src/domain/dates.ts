import { toLatinDigits } from './numbers.ts';

/** How a locale writes a numeric date. */
export interface DateLayout {
  order: 'DMY' | 'MDY' | 'YMD';
  separator: string;
}

const ISO_DATE = /^\d{4}-\d{2}-\d{2}$/;
const DAYS_IN_MONTH = [31, 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31];

/** Whether `text` is `YYYY-MM-DD` and names a Gregorian day in the years 1 to 9999. */
export function isCalendarDate(text: string): boolean {
  if (!ISO_DATE.test(text)) return false;
  const year = Number(text.slice(0, 4));
  const month = Number(text.slice(5, 7));
  const day = Number(text.slice(8));
  const isLeapYear = year % 4 === 0 && (year % 100 !== 0 || year % 400 === 0);
  const dayCount = month === 2 && isLeapYear ? 29 : (DAYS_IN_MONTH[month - 1] ?? 0);
  return year >= 1 && day >= 1 && day <= dayCount;
}

/** Returns `YYYY-MM-DD`, or `null` when no such day exists. `month` starts at 1. */
export function buildCalendarDate(year: number, month: number, day: number): string | null {
  const pad = (value: number, length: number): string => String(value).padStart(length, '0');
  const date = `${pad(year, 4)}-${pad(month, 2)}-${pad(day, 2)}`;
  return isCalendarDate(date) ? date : null;
}

/** The calendar date of `date` in the device's time zone, for the result of a date picker. */
export function fromLocalDate(date: Date): string | null {
  return buildCalendarDate(date.getFullYear(), date.getMonth() + 1, date.getDate());
}

/** Noon of `calendarDate` in the device's time zone, for the value of a date picker. */
export function toLocalDate(calendarDate: string): Date {
  return new Date(`${calendarDate}T12:00:00`);
}

/** Reads the layout from a formatted sample, since Hermes has no `formatToParts` on iOS. */
export function getDateLayout(languageTag: string): DateLayout {
  const locale = `${languageTag.split('-u-')[0]}-u-ca-gregory-nu-latn`;
  const sample = new Intl.DateTimeFormat(locale, {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).format(new Date(2033, 10, 22, 12));
  const separator = /[./-]/.exec(sample)?.[0] ?? '/';
  if (sample.indexOf('33') < sample.indexOf('22')) return { order: 'YMD', separator };
  return { order: sample.indexOf('22') < sample.indexOf('11') ? 'DMY' : 'MDY', separator };
}

/** The format pattern of a date input, also its placeholder, such as `DD.MM.YYYY`. */
export function getDateInputPattern(layout: DateLayout): string {
  return Array.from(layout.order, (part) => (part === 'Y' ? 'YYYY' : part + part)).join(
    layout.separator,
  );
}

/** Eight digits without separators, as typed on a number pad. */
function splitDigits(digits: string, layout: DateLayout): string[] {
  return layout.order === 'YMD'
    ? [digits.slice(0, 4), digits.slice(4, 6), digits.slice(6)]
    : [digits.slice(0, 2), digits.slice(2, 4), digits.slice(4)];
}

/**
 * Parses a date typed in the locale's order or year first. The year needs four digits, because a
 * collector's `50` can mean any century.
 */
export function parseDate(text: string, layout: DateLayout): string | null {
  const trimmed = toLatinDigits(text.trim()).replace(/\.$/, '');
  const parts = /^\d{8}$/.test(trimmed) ? splitDigits(trimmed, layout) : trimmed.split(/[\s.,/-]+/);
  if (parts.length !== 3 || !parts.every((part) => /^\d{1,4}$/.test(part))) return null;

  const order = parts[0]?.length === 4 ? 'YMD' : layout.order;
  const getPart = (name: string): string => parts[order.indexOf(name)] ?? '';
  if (getPart('Y').length !== 4) return null;
  return buildCalendarDate(Number(getPart('Y')), Number(getPart('M')), Number(getPart('D')));
}
