import { isEmptyMarker, type Cell } from '../cells/cell.ts';
import { readDateCell } from '../cells/date_cell.ts';
import { DECIMAL_MARKS, readNumberCell } from '../cells/number_cell.ts';
import { HEADER_PATTERNS, isKnownHeader, rankHeader } from '../mapping/header_vocabulary.ts';
import type { TableRow } from './table.ts';

const MIN_HEADER_COVERAGE = 0.7;
const MAX_DETAIL_ROW_COUNT = 4;
const UNIT = /^[([]?(mm|cm|m|in|g|kg|oz|ml|cl|l|%|pcs|\p{Sc}|USD|EUR|GBP|CHF|-)[)\]]?$/u;
const TOTAL_LABEL = /^((grand )?totals?|sum|summe|gesamt|totale?|totaal|totalt|итого|合計)\s*:?$/i;

export function listFilledCells(row: TableRow): Cell[] {
  return row.cells.filter((cell) => cell !== '');
}

/**
 * Finds the header among a file's first rows, below any title, export details or group headings.
 * Returns `null` when the table starts with data.
 */
export function findHeader(rows: readonly TableRow[]): TableRow | null {
  const candidates = rows.filter((row) => !String(row.cells[0]).startsWith('# '));
  const isCovering = (row: TableRow, index: number): boolean =>
    getCoverage(row, candidates.slice(index + 1)) >= MIN_HEADER_COVERAGE;
  const hasKnownHeader = (row: TableRow): boolean =>
    row.cells.some((cell) => isKnownHeader(String(cell)));

  // Details above the table may be a small table themselves, which a blank row then ends.
  const headerAfterGap = candidates.slice(0, MAX_DETAIL_ROW_COUNT + 1).find((row, index) => {
    const isAfterGap = row.rowNumber > (candidates[index - 1]?.rowNumber ?? Infinity) + 1;
    const hasNameHeader = row.cells.some(
      (cell) => rankHeader(String(cell), HEADER_PATTERNS.name) === 0,
    );
    const isRepeat = candidates
      .slice(0, index)
      .some(({ cells }) => cells.join() === row.cells.join());
    return isAfterGap && hasNameHeader && !isRepeat && !hasValues(row) && isCovering(row, index);
  });
  if (headerAfterGap) return headerAfterGap;

  const coveringIndex = candidates.findIndex(isCovering);
  const [firstWideRow, nextRow] = candidates.slice(Math.max(coveringIndex, 0));
  if (!firstWideRow) return null;
  if (hasKnownHeader(firstWideRow) && !hasValues(firstWideRow)) return firstWideRow;

  const untitledColumnsHeader = candidates
    .slice(0, coveringIndex)
    .findLast((row) => hasKnownHeader(row) && !hasValues(row));
  if (untitledColumnsHeader) return untitledColumnsHeader;
  if (!hasValues(firstWideRow) || hasKnownHeader(firstWideRow)) return firstWideRow;
  return nextRow && hasKnownHeader(nextRow) && !hasValues(nextRow) ? nextRow : null;
}

/** The share of the columns in use below `row` that `row` fills. */
function getCoverage(row: TableRow, rowsBelow: readonly TableRow[]): number {
  const usedIndexes = new Set(
    rowsBelow.flatMap(({ cells }) => cells.flatMap((cell, index) => (cell === '' ? [] : [index]))),
  );
  const coveredIndexes = [...usedIndexes].filter((index) => (row.cells[index] ?? '') !== '');
  return usedIndexes.size === 0 ? 1 : coveredIndexes.length / usedIndexes.size;
}

function hasValues(row: TableRow): boolean {
  return row.cells.some(
    (cell) =>
      DECIMAL_MARKS.some((mark) => readNumberCell(cell, mark)) ||
      readDateCell(cell, 'dayFirst') ||
      readDateCell(cell, 'monthFirst'),
  );
}

/** Whether the row has no content: only blank cells, dashes or a Markdown code fence. */
export function isBlankRow(row: TableRow): boolean {
  return row.cells.every((cell) => cell === '' || /^(-+|```\w*)$/.test(String(cell)));
}

export function isUnitRow(row: TableRow): boolean {
  return (
    row.cells.length > 1 &&
    listFilledCells(row).every((cell) => UNIT.test(String(cell)) || isEmptyMarker(cell))
  );
}

export function hasTotalLabel(row: TableRow): boolean {
  return row.cells.some((cell) => TOTAL_LABEL.test(String(cell)));
}
