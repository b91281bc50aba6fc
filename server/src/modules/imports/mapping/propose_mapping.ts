import type { Field } from '../../../domain/model.ts';
import { CSV_COLUMNS } from '../../backups/csv_format.ts';
import { guessStatusMeaning } from '../cells/quantity_cell.ts';
import type { StagedTable } from '../tables/stage_table.ts';
import { MAX_DISTINCT_VALUES, type ColumnProfile } from './column_profile.ts';
import {
  isFieldRule,
  type ColumnMapping,
  type ColumnRule,
  type ColumnTarget,
} from './column_rule.ts';
import { foldHeader, IDENTIFIER_HEADER, LIST_PATTERNS, rankHeader } from './header_vocabulary.ts';
import {
  inferConventions,
  inferDateOrder,
  inferDecimalMark,
  inferFieldType,
  inferNumberFormat,
} from './infer_type.ts';
import { getColumnLabel, getLabelKey, indexFieldsByLabel, makeLabelsUnique } from './labels.ts';
import { proposeTargets, type TargetProposal } from './propose_targets.ts';

/** What a proposal takes from an existing collection. */
export interface MappingContext {
  fields: Field[];
  levelLabels: string[];
  canCreateFields: boolean;
}

const MAX_LIST_FIELDS = 3;
const MAX_LIST_VALUE_LENGTH = 100;

export function proposeMapping(table: StagedTable, context: MappingContext): ColumnMapping {
  const { columns } = table;
  const isOwnExport = CSV_COLUMNS.every(({ header }, index) => columns[index]?.header === header);
  const labels = listLabels(columns, isOwnExport ? CSV_COLUMNS.length : 0);
  const fieldsByLabel = indexFieldsByLabel(context.fields);
  const fields = labels.map((label) => fieldsByLabel.get(getLabelKey(label)));
  const targets = isOwnExport
    ? listOwnTargets(columns)
    : proposeTargets(
        columns.filter((column) => column.filledCount > 0),
        {
          rowCount: table.rowCount,
          fieldColumns: columns.filter((_, index) => fields[index]),
          levelLabels: context.levelLabels,
        },
      );
  const conventions = inferConventions(columns);
  if (isOwnExport && table.source.delimiter === ',') conventions.decimalMark ??= '.';

  const mapping = columns.map((column, index): ColumnRule => {
    const field = fields[index];
    const canBeField = field !== undefined || context.canCreateFields;
    const target =
      column.filledCount === 0 ? 'skip' : (targets.get(column) ?? (canBeField ? 'field' : 'skip'));
    const fieldType = field?.type ?? inferFieldType(column);
    const decimalMark = inferDecimalMark(column, conventions);
    const isIdentifier = field !== undefined && IDENTIFIER_HEADER.test(foldHeader(column.header));
    return {
      target,
      label: labels[index] ?? '',
      fieldType,
      format:
        field?.format ?? (fieldType === 'number' ? inferNumberFormat(column, decimalMark) : ''),
      showInList: field?.showInList ?? false,
      decimalMark,
      dateOrder: inferDateOrder(column, conventions),
      separator: proposeSeparator(column, target, isOwnExport),
      level: target === 'container' ? [...targets.keys()].indexOf(column) : columns.length,
      statuses: listStatuses(column),
      isKey: target === 'name' || target === 'container' || (target === 'field' && isIdentifier),
    };
  });
  if (context.fields.length === 0) chooseListFields(mapping, table);
  return mapping;
}

/** The first `fixedCount` columns are not fields, so a field may repeat one of their headers. */
function listLabels(columns: readonly ColumnProfile[], fixedCount: number): string[] {
  const labels = columns.map((column, index) => getColumnLabel(column.header, index));
  return [...labels.slice(0, fixedCount), ...makeLabelsUnique(labels.slice(fixedCount))];
}

function listOwnTargets(columns: readonly ColumnProfile[]): TargetProposal {
  return new Map(
    columns.flatMap((column, index) => {
      const target = CSV_COLUMNS[index]?.target;
      return target ? [[column, target] as const] : [];
    }),
  );
}

/** A slash separates levels only under a header that says "path": `AC/DC` is one name. */
function proposeSeparator(
  column: ColumnProfile,
  target: ColumnTarget,
  isOwnExport: boolean,
): ColumnRule['separator'] {
  const findSeparator = (
    ...candidates: NonNullable<ColumnRule['separator']>[]
  ): ColumnRule['separator'] =>
    candidates.find((separator) => column.separators.includes(separator)) ?? null;
  if (target === 'tags') return isOwnExport ? ',' : (findSeparator('|', ';') ?? ',');
  if (target !== 'container') return null;
  if (isOwnExport) return '>';
  const isPath = foldHeader(column.header).includes('path');
  return findSeparator('>', '›') ?? (isPath ? findSeparator('/', '\\', '|') : null);
}

function listStatuses(column: ColumnProfile): ColumnRule['statuses'] {
  if (column.distinctCount > MAX_DISTINCT_VALUES) return [];
  return column.values.map((value) => ({ value, meaning: guessStatusMeaning(value) }));
}

/** Prefers one column of each well-known kind, then short columns that tell items apart. */
function chooseListFields(mapping: ColumnMapping, { columns, rowCount }: StagedTable): void {
  const candidates = mapping.filter((rule, index) => {
    const column = columns[index];
    return (
      column !== undefined &&
      isFieldRule(rule) &&
      column.filledCount * 2 >= rowCount &&
      (column.distinctCount > 1 || rowCount === 1) &&
      column.maxLength <= MAX_LIST_VALUE_LENGTH &&
      column.webAddresses.readCount === 0 &&
      !/(^| )(uu|gu|object)?id$/.test(foldHeader(column.header))
    );
  });
  const knownRules = LIST_PATTERNS.flatMap(
    (_, rank) => candidates.find((rule) => rankHeader(rule.label, LIST_PATTERNS) === rank) ?? [],
  );
  for (const rule of [...new Set([...knownRules, ...candidates])].slice(0, MAX_LIST_FIELDS)) {
    rule.showInList = true;
  }
}
