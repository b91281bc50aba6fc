import { MAX_BARCODE_LENGTH, MAX_CONTAINER_NAME_LENGTH } from '../../../domain/limits.ts';
import { guessStatusMeaning } from '../cells/quantity_cell.ts';
import { isReadable, MAX_DISTINCT_VALUES, type ColumnProfile } from './column_profile.ts';
import type { ColumnTarget } from './column_rule.ts';
import {
  CATEGORY_PATTERNS,
  HEADER_PATTERNS,
  LOCATION_PATTERNS,
  rankHeader,
  THEME_PATTERNS,
} from './header_vocabulary.ts';
import { isFlagColumn } from './infer_type.ts';
import { getLabelKey } from './labels.ts';

/** Columns by target. Containers are ordered from the outermost level. */
export type TargetProposal = Map<ColumnProfile, ColumnTarget>;

/**
 * Finds the columns that fill an item's own properties; a header nominates a column and its values
 * confirm it. `fieldColumns` belong to existing fields, and `levelLabels` name existing levels.
 */
export function proposeTargets(
  columns: readonly ColumnProfile[],
  context: { rowCount: number; fieldColumns: readonly ColumnProfile[]; levelLabels: string[] },
): TargetProposal {
  const targets: TargetProposal = new Map();
  const rankColumns = (
    patterns: readonly RegExp[],
    candidates = listFreeColumns(),
  ): ColumnProfile[] =>
    candidates
      .map((column) => ({ column, rank: rankHeader(column.header, patterns) }))
      .filter(({ rank }) => rank >= 0)
      .sort((a, b) => a.rank - b.rank || b.column.distinctCount - a.column.distinctCount)
      .map(({ column }) => column);
  const listFreeColumns = (): ColumnProfile[] =>
    columns.filter((column) => !targets.has(column) && !context.fieldColumns.includes(column));
  const assignTarget = (target: ColumnTarget, ...chosen: (ColumnProfile | undefined)[]): void =>
    chosen.forEach((column) => column && targets.set(column, target));

  const isMostlyFilled = (column: ColumnProfile): boolean =>
    column.filledCount * 2 >= context.rowCount;
  const onlyColumn = columns.length === 1 ? columns[0] : undefined;
  assignTarget('name', rankColumns(HEADER_PATTERNS.name).find(isMostlyFilled) ?? onlyColumn);

  // A status column is stored as a field, so an earlier import has already created that field.
  const status = rankColumns(HEADER_PATTERNS.status, [...columns]).find(isStatusColumn);
  assignTarget('status', status);
  const heldColumns = rankColumns(HEADER_PATTERNS.quantityHeld).filter((column) =>
    isReadable(column.quantities),
  );
  assignTarget(
    'quantityHeld',
    heldColumns.find(isFlagColumn),
    heldColumns.find((column) => !isFlagColumn(column)),
  );
  assignTarget(
    'quantityWanted',
    ...rankColumns(HEADER_PATTERNS.quantityWanted).filter((column) =>
      isReadable(column.quantities),
    ),
  );

  assignTarget('description', rankColumns(HEADER_PATTERNS.description)[0]);
  assignTarget(
    'tags',
    rankColumns(HEADER_PATTERNS.tags).find((column) => !column.hasLongPhrase),
  );
  const codeColumns = rankColumns(HEADER_PATTERNS.barcode).filter(
    (column) => column.maxLength <= MAX_BARCODE_LENGTH,
  );
  assignTarget('barcode', codeColumns.find(isMostlyFilled) ?? codeColumns[0]);
  assignTarget(
    'imageUrl',
    rankColumns(HEADER_PATTERNS.imageUrl).find((column) => isReadable(column.webAddresses)),
  );

  const levels = context.levelLabels.flatMap((label) =>
    listFreeColumns().filter((column) => getLabelKey(column.header) === getLabelKey(label)),
  );
  const rankLevels = (patterns: readonly RegExp[]): ColumnProfile[] =>
    listFreeColumns()
      .filter((column) => rankHeader(column.header, patterns) >= 0 && isContainerColumn(column))
      .sort((a, b) => compareLevels(a, b, patterns));
  const classifications = [CATEGORY_PATTERNS, THEME_PATTERNS]
    .map(rankLevels)
    .sort((a, b) => b.length - a.length);
  const hierarchies = [levels, rankLevels(LOCATION_PATTERNS), ...classifications];
  assignTarget('container', ...(hierarchies.find((hierarchy) => hierarchy.length > 0) ?? []));
  return targets;
}

function isStatusColumn(column: ColumnProfile): boolean {
  return (
    column.distinctCount <= MAX_DISTINCT_VALUES &&
    column.values.some((value) => guessStatusMeaning(value) !== 'held')
  );
}

/** A yes/no column titled "Box" says whether the item has its box. */
function isContainerColumn(column: ColumnProfile): boolean {
  const isPath = column.separators.length > 0;
  return (
    !isFlagColumn(column) &&
    column.webAddresses.readCount === 0 &&
    (isPath || column.maxLength <= MAX_CONTAINER_NAME_LENGTH)
  );
}

function compareLevels(a: ColumnProfile, b: ColumnProfile, patterns: readonly RegExp[]): number {
  return (
    rankHeader(a.header, patterns) - rankHeader(b.header, patterns) ||
    a.header.localeCompare(b.header, 'en', { numeric: true })
  );
}
