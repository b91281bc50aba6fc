import { MAX_TAG_LENGTH } from '../../../domain/limits.ts';
import { truncateText } from '../../../domain/text.ts';
import { isEmptyMarker, isWebAddress, type Cell } from '../cells/cell.ts';
import { readDateCell, readNumericDateCell, type DateOrder } from '../cells/date_cell.ts';
import {
  DECIMAL_MARKS,
  readNumberCell,
  type DecimalMark,
  type NumberReading,
} from '../cells/number_cell.ts';
import { readQuantityCell } from '../cells/quantity_cell.ts';

export interface CellExample {
  rowNumber: number;
  value: string;
}

/** How well a column reads under one interpretation. */
export interface ReadingProfile {
  readCount: number;
  failureCount: number;
  firstFailure: CellExample | null;
}

export interface NumberProfile extends ReadingProfile, Omit<NumberReading, 'value'> {
  sum: number;
}

/** What the proposal needs to know about all cells of a column. */
export interface ColumnProfile {
  header: string;
  filledCount: number;
  /** The first `MAX_DISTINCT_VALUES` distinct values, truncated. */
  values: string[];
  distinctCount: number;
  maxLength: number;
  /** Whether some cell is too long for a tag even when split at every tag separator. */
  hasLongPhrase: boolean;
  /** The characters of `LIST_SEPARATORS` that occur. */
  separators: string[];
  numbers: Record<DecimalMark, NumberProfile>;
  dates: Record<DateOrder | 'numeric', ReadingProfile>;
  /** The first cell whose value depends on the decimal mark. */
  ambiguousNumber: CellExample | null;
  /** The first cell whose value depends on the date order. */
  ambiguousDate: CellExample | null;
  quantities: ReadingProfile & { positiveCount: number };
  webAddresses: ReadingProfile;
}

export const LIST_SEPARATORS = [',', ';', '|', '>', '›', '/', '\\'] as const;
export const MAX_DISTINCT_VALUES = 24;
const MAX_DISTINCT_COUNT = 500;
const MAX_EXAMPLE_LENGTH = 120;

/** An interpretation that has failed this often, and more often than not, is no longer tried. */
const MAX_FAILURE_COUNT = 20;

export class ColumnProfiler {
  readonly profile: ColumnProfile;
  private readonly distinctValues = new Set<string>();

  constructor(header: string) {
    const createNumbers = (): NumberProfile => ({
      ...createReadings(),
      ...{ sum: 0, prefix: '', suffix: '', decimalCount: 0, isGrouped: false },
    });
    this.profile = {
      header,
      filledCount: 0,
      values: [],
      distinctCount: 0,
      maxLength: 0,
      hasLongPhrase: false,
      separators: [],
      numbers: { '.': createNumbers(), ',': createNumbers() },
      dates: {
        dayFirst: createReadings(),
        monthFirst: createReadings(),
        numeric: createReadings(),
      },
      ambiguousNumber: null,
      ambiguousDate: null,
      quantities: { ...createReadings(), positiveCount: 0 },
      webAddresses: createReadings(),
    };
  }

  addCell(cell: Cell, rowNumber: number): void {
    if (cell === '') return;
    const text = String(cell);
    const example = { rowNumber, value: truncateText(text, MAX_EXAMPLE_LENGTH) };
    this.addText(text, example);
    if (isEmptyMarker(cell)) return;

    const { profile } = this;
    const [point, comma] = DECIMAL_MARKS.map((mark) => this.addNumber(cell, mark, example));
    if (point && comma && point.value !== comma.value) profile.ambiguousNumber ??= example;

    const { dates } = profile;
    const dayFirst = tryReading(dates.dayFirst, example, () => readDateCell(cell, 'dayFirst'));
    const monthFirst = tryReading(dates.monthFirst, example, () =>
      readDateCell(cell, 'monthFirst'),
    );
    if (dayFirst && monthFirst && dayFirst.value !== monthFirst.value)
      profile.ambiguousDate ??= example;
    tryReading(dates.numeric, example, () => readNumericDateCell(cell));

    const readQuantity = (): number | null =>
      readQuantityCell(cell, '.') ?? readQuantityCell(cell, ',');
    if (tryReading(profile.quantities, example, readQuantity)) profile.quantities.positiveCount++;
    tryReading(profile.webAddresses, example, () => isWebAddress(text) || null);
  }

  isColumnSum(cell: Cell): boolean {
    return DECIMAL_MARKS.some((mark) => {
      const { sum } = this.profile.numbers[mark];
      const value = readNumberCell(cell, mark)?.value;
      return value !== undefined && sum !== 0 && Math.abs(value - sum) < 0.01;
    });
  }

  private addText(text: string, example: CellExample): void {
    const { profile, distinctValues } = this;
    profile.filledCount++;
    profile.maxLength = Math.max(profile.maxLength, text.length);
    profile.hasLongPhrase ||=
      text.length > MAX_TAG_LENGTH &&
      text.split(/[,;|]/).some((phrase) => phrase.trim().length > MAX_TAG_LENGTH);
    for (const separator of LIST_SEPARATORS) {
      if (text.includes(separator) && !profile.separators.includes(separator)) {
        profile.separators.push(separator);
      }
    }
    if (distinctValues.size >= MAX_DISTINCT_COUNT || distinctValues.has(example.value)) return;
    profile.distinctCount = distinctValues.add(example.value).size;
    if (profile.distinctCount <= MAX_DISTINCT_VALUES) profile.values.push(example.value);
  }

  /** Cells in different currencies or units are not one number column. */
  private addNumber(cell: Cell, mark: DecimalMark, example: CellExample): NumberReading | null {
    const numbers = this.profile.numbers[mark];
    const unit = getUnit(numbers);
    const reading = tryReading(numbers, example, () => {
      const candidate = readNumberCell(cell, mark);
      const candidateUnit = candidate ? getUnit(candidate) : '';
      return unit && candidateUnit && candidateUnit !== unit ? null : candidate;
    });
    if (!reading) return null;
    if (!unit) Object.assign(numbers, { prefix: reading.prefix, suffix: reading.suffix });
    numbers.sum += reading.value;
    numbers.decimalCount = Math.max(numbers.decimalCount, reading.decimalCount);
    numbers.isGrouped ||= reading.isGrouped;
    return reading;
  }
}

export function getUnit({ prefix, suffix }: Pick<NumberReading, 'prefix' | 'suffix'>): string {
  return (prefix + suffix).trim();
}

/** Whether the column has values and every one of them reads. */
export function isReadable(readings: ReadingProfile): boolean {
  return readings.readCount > 0 && readings.failureCount === 0;
}

function createReadings(): ReadingProfile {
  return { readCount: 0, failureCount: 0, firstFailure: null };
}

function tryReading<Reading>(
  readings: ReadingProfile,
  example: CellExample,
  read: () => Reading | null,
): Reading | null {
  if (readings.failureCount > Math.max(MAX_FAILURE_COUNT, readings.readCount)) return null;
  const reading = read();
  if (reading === null) {
    readings.failureCount++;
    readings.firstFailure ??= example;
  } else {
    readings.readCount++;
  }
  return reading;
}
