import { randomUUID } from 'node:crypto';
import type { ImportNoteCode } from '../../../domain/import_notes.ts';
import { MAX_FIELDS_PER_COLLECTION } from '../../../domain/limits.ts';
import type { Field } from '../../../domain/model.ts';
import { getNextPosition } from '../../../domain/positions.ts';
import { validateField } from '../../../domain/validation.ts';
import { type CellExample, type ColumnProfile } from '../mapping/column_profile.ts';
import { isFieldRule, type ColumnMapping, type ColumnRule } from '../mapping/column_rule.ts';
import { OWNERSHIP_HEADER, foldHeader } from '../mapping/header_vocabulary.ts';
import { findNearReading, inferFieldType, isFlagColumn } from '../mapping/infer_type.ts';
import { getColumnLabel, getLabelKey, indexFieldsByLabel } from '../mapping/labels.ts';
import type { NoteLog } from '../notes.ts';
import type { MappedColumn } from './cell_reader.ts';
import type { Destination } from './destination.ts';

export interface ResolvedColumns {
  /** The columns that are not skipped, containers from the outermost level. */
  columns: MappedColumn[];
  newFields: Field[];
}

/** Binds each rule to its field, and adds to `notes` what is wrong with the mapping itself. */
export function resolveColumns(
  profiles: readonly ColumnProfile[],
  mapping: ColumnMapping,
  destination: Destination,
  notes: NoteLog,
): ResolvedColumns {
  const fieldsByLabel = indexFieldsByLabel(destination.fields);
  const columns: MappedColumn[] = [];
  const newFields: Field[] = [];

  for (const [index, profile] of profiles.entries()) {
    const rule = mapping[index];
    if (!rule || rule.target === 'skip') continue;
    const title = getColumnLabel(profile.header, index);
    const addNote = (code: ImportNoteCode, example?: CellExample | null): void =>
      notes.add(code, { column: title, ...example });

    let field: Field | undefined;
    if (isFieldRule(rule)) {
      const labelKey = getLabelKey(rule.label);
      field = fieldsByLabel.get(labelKey);
      if (!field) {
        field = buildField(rule, destination, newFields.at(-1) ?? destination.fields.at(-1));
        fieldsByLabel.set(labelKey, field);
        newFields.push(field);
        if (!destination.canCreateFields) addNote('fields_forbidden');
      }
      const isTaken = columns.some((column) => column.field === field);
      if (isTaken || validateField(field).length > 0) addNote('invalid_field');
      else if (field.type !== getFieldType(rule)) addNote('field_type_mismatch');
    }
    checkReading(profile, rule, addNote);
    columns.push({
      index,
      title,
      rule,
      field,
      isFlag: isFlagColumn(profile),
      isOwnership: OWNERSHIP_HEADER.test(foldHeader(profile.header)),
      isMostlyZero: profile.quantities.positiveCount * 2 < profile.filledCount,
    });
  }

  if (!columns.some(({ rule }) => rule.target === 'name')) notes.add('name_column_required');
  if (destination.fields.length + newFields.length > MAX_FIELDS_PER_COLLECTION) {
    notes.add('too_many_columns');
  }
  const getLevel = ({ rule }: MappedColumn): number =>
    rule.target === 'container' ? rule.level : -1;
  return { columns: columns.sort((a, b) => getLevel(a) - getLevel(b)), newFields };
}

function getFieldType(rule: ColumnRule): Field['type'] {
  return rule.target === 'status' ? 'string' : rule.fieldType;
}

function buildField(
  rule: ColumnRule,
  destination: Destination,
  lastField: Field | undefined,
): Field {
  return {
    id: randomUUID(),
    collectionId: destination.collectionId,
    label: rule.label.trim(),
    type: getFieldType(rule),
    format: rule.format,
    showInList: rule.showInList,
    searchable: true,
    mandatory: false,
    isMembersOnly: false,
    position: getNextPosition(lastField?.position ?? null),
  };
}

function checkReading(
  profile: ColumnProfile,
  { target, fieldType, decimalMark, dateOrder }: ColumnRule,
  addNote: (code: ImportNoteCode, example: CellExample) => void,
): void {
  const type = target === 'field' ? fieldType : null;
  const isNumeric = type === 'number' || target === 'quantityHeld' || target === 'quantityWanted';
  if (isNumeric && decimalMark === null && profile.ambiguousNumber) {
    addNote('ambiguous_number', profile.ambiguousNumber);
  }
  if (type === 'date' && dateOrder === null && profile.ambiguousDate) {
    addNote('ambiguous_date', profile.ambiguousDate);
  }
  const blockingCell = findNearReading(profile)?.firstFailure;
  if (type === 'string' && blockingCell && inferFieldType(profile) === 'string') {
    addNote('kept_as_text', blockingCell);
  }
}
