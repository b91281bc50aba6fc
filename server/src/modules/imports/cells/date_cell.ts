import { buildCalendarDate, isCalendarDate } from '../../../domain/dates.ts';
import type { Cell } from './cell.ts';

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export interface DateReading {
  /** `YYYY-MM-DD`, as written: no time zone is applied. */
  value: string;
  hasTime: boolean;
  hasShortYear: boolean;
}

const TIME =
  /(?:T|,? (?:at )?)(\d{1,2}:\d\d(?::\d\d(?:[.,]\d+)?)?) ?([ap]m)? ?(?:Z|UTC|GMT|[+-]\d\d(?::?\d\d)?)?$/i;
const YEAR_FIRST = /^(\d{4})(?:[-/.]|[年년] ?)(\d{1,2})(?:[-/.]|[月월] ?)(\d{1,2})[日일]?$/;
const YEAR_LAST = /^(\d{1,2})([-/.]) ?(\d{1,2})\2 ?(\d{4}|\d\d)$/;
const DAY_MONTH_NAME =
  /^(?:\p{L}+,? )?(\d{1,2})(?:st|nd|rd|th|er|\.)?[-/ ]?(?:de )?(\p{L}+)\.?,?[-/ ]?(?:de )?(\d{4}|\d\d)$/u;
const MONTH_NAME_DAY = /^(?:\p{L}+,? )?(\p{L}+)\.?[-/ ](\d{1,2})(?:st|nd|rd|th)?,?[-/ ](\d{4})$/u;
const COMPACT = /^((?:1[5-9]|20)\d\d)(\d\d)(\d\d)$/;

/** Spreadsheet day numbers from 1927 to 2064; a smaller number is more likely a year. */
const SERIAL_RANGE = { minimum: 10_000, maximum: 60_000 };
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);
const DAY_MILLISECONDS = 86_400_000;

/** A two-digit year up to this value is in the 2000s, as in spreadsheets. */
const SHORT_YEAR_PIVOT = 49;

const MONTH_LOCALES = ['en-US', 'en-GB', 'de', 'fr', 'es', 'it', 'nl', 'pt', 'sv', 'nb', 'da'];
const MONTH_NUMBERS = new Map(
  MONTH_LOCALES.flatMap((locale) =>
    (['long', 'short'] as const).flatMap((month) => {
      const formatter = new Intl.DateTimeFormat(locale, { month, timeZone: 'UTC' });
      return Array.from({ length: 12 }, (_, monthIndex): [string, number] => [
        formatter.format(Date.UTC(2000, monthIndex)).replace('.', '').toLowerCase(),
        monthIndex + 1,
      ]);
    }),
  ),
);

/** Reads a complete calendar date. `dateOrder` decides only for all-numeric, year-last dates. */
export function readDateCell(cell: Cell, dateOrder: DateOrder): DateReading | null {
  if (typeof cell === 'number') return null;
  if (isCalendarDate(cell)) return { value: cell, hasTime: false, hasShortYear: false };
  const time = TIME.exec(cell);
  const parts = splitDate(time ? cell.slice(0, time.index) : cell, dateOrder);
  if (!parts) return null;
  const hasTime = /[1-9]/.test(time?.[1] ?? '');
  return buildReading(parts, hasTime);
}

/** Reads `20240131` or a spreadsheet day number. Only a column known to hold dates may use it. */
export function readNumericDateCell(cell: Cell): DateReading | null {
  const [, year, month, day] = COMPACT.exec(String(cell)) ?? [];
  if (year) return buildReading([year, Number(month), Number(day)], false);
  const serial = Number(String(cell).replace(',', '.'));
  if (!(serial >= SERIAL_RANGE.minimum && serial <= SERIAL_RANGE.maximum)) return null;
  const date = new Date(SERIAL_EPOCH + Math.floor(serial) * DAY_MILLISECONDS);
  const hasTime = !Number.isInteger(serial);
  return { value: date.toISOString().slice(0, 10), hasTime, hasShortYear: false };
}

type DateParts = [year: string, month: number, day: number];

function splitDate(text: string, dateOrder: DateOrder): DateParts | null {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return [yearFirst[1] ?? '', Number(yearFirst[2]), Number(yearFirst[3])];

  const [, first, , second, year] = YEAR_LAST.exec(text) ?? [];
  if (year) {
    const [day, month] = dateOrder === 'dayFirst' ? [first, second] : [second, first];
    return [year, Number(month), Number(day)];
  }
  const monthFirst = MONTH_NAME_DAY.exec(text);
  if (monthFirst)
    return [monthFirst[3] ?? '', getMonthNumber(monthFirst[1]), Number(monthFirst[2])];
  const dayFirst = DAY_MONTH_NAME.exec(text);
  return dayFirst && [dayFirst[3] ?? '', getMonthNumber(dayFirst[2]), Number(dayFirst[1])];
}

function getMonthNumber(name = ''): number {
  return MONTH_NUMBERS.get(name.toLowerCase()) ?? 0;
}

function buildReading([yearText, month, day]: DateParts, hasTime: boolean): DateReading | null {
  const hasShortYear = yearText.length === 2;
  const century = Number(yearText) <= SHORT_YEAR_PIVOT ? 2000 : 1900;
  const value = buildCalendarDate(Number(yearText) + (hasShortYear ? century : 0), month, day);
  return value === null ? null : { value, hasTime, hasShortYear };
}
