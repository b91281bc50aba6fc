import type { ImportNoteCode } from '../../../domain/import_notes.ts';
import * as limits from '../../../domain/limits.ts';
import type { FieldValue, FieldValues } from '../../../domain/model.ts';
import { normalizeTags } from '../../../domain/tags.ts';
import { exceedsLength, truncateText } from '../../../domain/text.ts';
import type { NoteLog } from '../notes.ts';
import type { TableRow } from '../tables/table.ts';
import { CellReader, type MappedColumn } from './cell_reader.ts';
import { readQuantities } from './read_quantities.ts';

/** What a row says about an item. A blank cell leaves its property empty or undefined. */
export interface ImportedRow {
  name: string;
  isUntitled: boolean;
  description: string;
  /** Container names, from the outermost. */
  path: string[];
  qtyHeld: number | undefined;
  qtyWanted: number | undefined;
  barcode: string | undefined;
  imageUrl: string | undefined;
  tags: string[];
  fieldValues: FieldValues;
}

const UNTITLED = 'Untitled';

/** Reads one row by the mapping, and adds to `notes` whatever it could not take as written. */
export function convertRow(
  row: TableRow,
  columns: readonly MappedColumn[],
  notes: NoteLog,
): ImportedRow {
  const readers = columns.map((column) => new CellReader(column, row, notes));
  const readTarget = <Value>(
    target: MappedColumn['rule']['target'],
    read: (reader: CellReader) => Value | undefined,
  ): Value[] =>
    readers
      .filter((reader) => reader.column.rule.target === target && reader.text !== '')
      .map(read)
      .filter((value) => value !== undefined);
  const addNote = (code: ImportNoteCode): void => notes.add(code, { rowNumber: row.rowNumber });

  const fullName = readTarget('name', (reader) => reader.text).join(' ');
  const paragraphs = readTarget('description', (reader) => reader.text);
  const isNameTooLong = exceedsLength(fullName, limits.MAX_ITEM_NAME_LENGTH);
  const description = (isNameTooLong ? [fullName, ...paragraphs] : paragraphs).join('\n\n');
  const tags = normalizeTags(
    readTarget('tags', (reader) => reader.readList(limits.MAX_TAG_LENGTH)).flat(),
  );
  if (fullName === '') addNote('name_missing');
  if (isNameTooLong) addNote('name_shortened');
  if (exceedsLength(description, limits.MAX_DESCRIPTION_LENGTH)) addNote('description_too_long');
  if (tags.length > limits.MAX_TAGS_PER_ITEM) addNote('too_many_tags');

  return {
    name: isNameTooLong
      ? `${truncateText(fullName, limits.MAX_ITEM_NAME_LENGTH - 1)}…`
      : fullName || UNTITLED,
    isUntitled: fullName === '',
    description,
    path: readTarget('container', (reader) =>
      reader.readList(limits.MAX_CONTAINER_NAME_LENGTH),
    ).flat(),
    ...readQuantities(readers),
    barcode: readTarget('barcode', (reader) => reader.readBarcode())[0],
    imageUrl: readTarget('imageUrl', (reader) => reader.readWebAddress())[0],
    tags,
    fieldValues: readFieldValues(readers),
  };
}

function readFieldValues(readers: readonly CellReader[]): FieldValues {
  const values: Record<string, FieldValue> = {};
  for (const reader of readers) {
    const { field } = reader.column;
    const value = field && reader.text !== '' ? reader.readValue(field.type) : undefined;
    if (field && value !== undefined) values[field.id] = value;
  }
  return values;
}
