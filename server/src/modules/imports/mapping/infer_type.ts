import { isCurrencyFormat } from '../../../domain/formats.ts';
import type { FieldType } from '../../../domain/model.ts';
import { DATE_ORDERS, type DateOrder } from '../cells/date_cell.ts';
import { DECIMAL_MARKS, type DecimalMark } from '../cells/number_cell.ts';
import { readQuantityCell } from '../cells/quantity_cell.ts';
import {
  isReadable,
  type ColumnProfile,
  type NumberProfile,
  type ReadingProfile,
} from './column_profile.ts';
import {
  DATE_HEADER,
  DOTTED_CODE_HEADER,
  FLAG_HEADER,
  foldHeader,
  HEADER_PATTERNS,
  IDENTIFIER_HEADER,
  rankHeader,
} from './header_vocabulary.ts';

/** The conventions that a file's unambiguous columns agree on, if they do. */
export interface FileConventions {
  decimalMark: DecimalMark | null;
  dateOrder: DateOrder | null;
}

const MAX_FORMAT_DECIMALS = 6;
const MONEY_HEADER = /price|cost|value|paid|msrp|preis|pris|prix|precio|prezzo|wert/;

export function inferConventions(columns: readonly ColumnProfile[]): FileConventions {
  return {
    decimalMark: getOnlyValue(columns.flatMap((column) => findDecimalMark(column) ?? [])),
    dateOrder: getOnlyValue(columns.flatMap((column) => findDateOrder(column) ?? [])),
  };
}

/** Returns `null` when the user has to choose. */
export function inferDecimalMark(column: ColumnProfile, file: FileConventions): DecimalMark | null {
  const likelierMark =
    column.numbers[','].failureCount < column.numbers['.'].failureCount ? ',' : '.';
  return findDecimalMark(column) ?? (column.ambiguousNumber ? file.decimalMark : likelierMark);
}

/** Returns `null` when the user has to choose. */
export function inferDateOrder(column: ColumnProfile, file: FileConventions): DateOrder | null {
  const { dayFirst, monthFirst } = column.dates;
  const likelierOrder = monthFirst.failureCount < dayFirst.failureCount ? 'monthFirst' : 'dayFirst';
  return findDateOrder(column) ?? (column.ambiguousDate ? file.dateOrder : likelierOrder);
}

export function inferFieldType(column: ColumnProfile): FieldType {
  if (DATE_ORDERS.some((order) => isReadable(column.dates[order]))) return 'date';
  if (isReadable(column.dates.numeric) && isDateHeader(column.header)) return 'date';
  const isNumeric = DECIMAL_MARKS.some((mark) => isReadable(column.numbers[mark]));
  return isNumeric && !isCodeColumn(column) ? 'number' : 'string';
}

function isCodeColumn({ header, numbers }: ColumnProfile): boolean {
  const words = foldHeader(header);
  const isDotted = numbers['.'].decimalCount > 0;
  return (
    rankHeader(header, HEADER_PATTERNS.barcode) >= 0 ||
    (isDotted && (IDENTIFIER_HEADER.test(words) || DOTTED_CODE_HEADER.test(words)))
  );
}

/** Whether the column says yes or no: in words, or as 1 and 0 under a header such as "Own". */
export function isFlagColumn(column: ColumnProfile): boolean {
  const { header, quantities, numbers, values } = column;
  if (!isReadable(quantities)) return false;
  const isBinary = values.every((value) => (readQuantityCell(value, '.') ?? 0) <= 1);
  return isBinary && (!isReadable(numbers['.']) || FLAG_HEADER.test(foldHeader(header)));
}

/** A format that shows the column's numbers as the file does. Plain numbers need none. */
export function inferNumberFormat(column: ColumnProfile, decimalMark: DecimalMark | null): string {
  const numbers = column.numbers[decimalMark ?? '.'];
  const { prefix, suffix, decimalCount, isGrouped } = numbers;
  const isMoney =
    isCurrencyFormat({ type: 'number', format: `${prefix}0${suffix}` }) ||
    MONEY_HEADER.test(foldHeader(column.header));
  if (isMoney && decimalCount > 0) return buildPattern(numbers, '00');
  if (isGrouped && !column.ambiguousNumber) return buildPattern(numbers, '');
  return prefix || suffix ? `${prefix}{v}${suffix}` : '';
}

/** The interpretation that most cells of a text column would have allowed. */
export function findNearReading(column: ColumnProfile): ReadingProfile | undefined {
  const { numbers, dates } = column;
  const [best] = [numbers['.'], numbers[','], dates.dayFirst, dates.monthFirst].sort(
    (a, b) => b.readCount - a.readCount,
  );
  return best && best.failureCount > 0 && best.readCount >= best.failureCount ? best : undefined;
}

function buildPattern(numbers: NumberProfile, fixedDecimals: string): string {
  const decimals = fixedDecimals.padEnd(Math.min(numbers.decimalCount, MAX_FORMAT_DECIMALS), '#');
  const integer = numbers.isGrouped ? '#,##0' : '0';
  return `${numbers.prefix}${integer}${decimals && `.${decimals}`}${numbers.suffix}`;
}

function isDateHeader(header: string): boolean {
  const words = foldHeader(header);
  return DATE_HEADER.test(words) && !MONEY_HEADER.test(words);
}

function findDecimalMark(column: ColumnProfile): DecimalMark | null {
  return getOnlyValue(DECIMAL_MARKS.filter((mark) => isReadable(column.numbers[mark])));
}

function findDateOrder(column: ColumnProfile): DateOrder | null {
  return getOnlyValue(DATE_ORDERS.filter((order) => isReadable(column.dates[order])));
}

function getOnlyValue<Value>(values: readonly Value[]): Value | null {
  return new Set(values).size === 1 ? (values[0] ?? null) : null;
}
