/** Bucket boundaries for charts. `n` ascending boundaries divide the values into `n + 1` buckets. */

import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { addYears } from 'date-fns/addYears';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInCalendarMonths } from 'date-fns/differenceInCalendarMonths';
import { startOfDay } from 'date-fns/startOfDay';
import { startOfMonth } from 'date-fns/startOfMonth';
import { startOfYear } from 'date-fns/startOfYear';

import { roundToSignificantDigits } from '@domain/numbers';

export const MAX_BUCKET_COUNT = 12;

/** The smallest of 1, 2 and 5 times a power of ten that is at least `value`. */
function roundUpToStep(value: number): number {
  const power = 10 ** Math.floor(Math.log10(value));
  const factor = [1, 2, 5].find((candidate) => candidate * power >= value) ?? 10;
  return roundToSignificantDigits(factor * power);
}

function getLinearBoundaries(minimum: number, maximum: number, minimumStep = 0): number[] {
  if (maximum <= minimum) return [];
  const step = Math.max(minimumStep, roundUpToStep((maximum - minimum) / (MAX_BUCKET_COUNT - 1)));
  const firstIndex = Math.floor(minimum / step) + 1;
  return Array.from({ length: MAX_BUCKET_COUNT - 1 }, (_, index) =>
    roundToSignificantDigits((firstIndex + index) * step),
  ).filter((boundary) => boundary <= maximum);
}

/** Steps of 1, 2 and 5 from a twentieth of `average` upwards. */
function getGeometricBoundaries(average: number): number[] {
  const boundaries = [roundUpToStep(average / 20)];
  while (boundaries.length < MAX_BUCKET_COUNT - 1) {
    boundaries.push(roundUpToStep(Math.max(...boundaries) * 1.5));
  }
  return boundaries;
}

/** Prices and part counts have a long tail, which equal widths would put into one bucket. */
export function getNumberBoundaries(minimum: number, maximum: number, average: number): number[] {
  const hasLongTail = minimum >= 0 && maximum > average * 8;
  return hasLongTail ? getGeometricBoundaries(average) : getLinearBoundaries(minimum, maximum);
}

/** The first days of years, between two calendar dates. */
export function getYearBoundaries(minimum: string, maximum: string): string[] {
  return getLinearBoundaries(Number(minimum.slice(0, 4)), Number(maximum.slice(0, 4)), 1).map(
    (year) => `${String(year).padStart(4, '0')}-01-01`,
  );
}

export interface Period {
  unit: 'day' | 'month' | 'year';
  start: Date;
  /** Exclusive. */
  end: Date;
}

const PERIOD_UNITS = {
  day: { getStart: startOfDay, add: addDays },
  month: { getStart: startOfMonth, add: addMonths },
  year: { getStart: startOfYear, add: addYears },
};

function choosePeriodUnit(first: Date, last: Date): Period['unit'] {
  if (differenceInCalendarDays(last, first) < MAX_BUCKET_COUNT) return 'day';
  return differenceInCalendarMonths(last, first) < MAX_BUCKET_COUNT * 2 ? 'month' : 'year';
}

/** Consecutive days, months or years of the device's time zone that cover both instants. */
export function listPeriods(first: Date, last: Date): Period[] {
  const unit = choosePeriodUnit(first, last);
  const { getStart, add } = PERIOD_UNITS[unit];
  const periods: Period[] = [];
  for (let start = getStart(first); start <= last; start = getStart(add(start, 1))) {
    periods.push({ unit, start, end: getStart(add(start, 1)) });
  }
  return periods;
}
