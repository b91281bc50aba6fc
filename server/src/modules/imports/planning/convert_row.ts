import * as limits from '../../../domain/limits.ts';
import type { FieldValues } from '../../../domain/model.ts';
import { normalizeTags } from '../../../domain/tags.ts';
import { exceedsLength, truncateText } from '../../../domain/text.ts';
import { COLUMN_TARGETS } from '../mapping/column_rule.ts';
import { HEADER_PATTERNS, rankHeader } from '../mapping/header_vocabulary.ts';
import type { NoteLog } from '../notes.ts';
import type { TableRow } from '../tables/table.ts';
import { CellReader, type MappedColumn, type ReadersByTarget } from './cell_reader.ts';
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

/** The converter reads rows by the mapping, and adds to `notes` what it cannot take as written. */
export function createRowConverter(
  columns: readonly MappedColumn[],
  notes: NoteLog,
): (row: TableRow) => ImportedRow {
  const allReaders = columns.map((column) => new CellReader(column, notes));
  const readers = Object.fromEntries(
    COLUMN_TARGETS.map((target) => [
      target,
      allReaders.filter(({ column }) => column.rule.target === target),
    ]),
  ) as ReadersByTarget;

  const otherCodeReaders = listOtherCodeReaders(readers);

  return (row) => {
    for (const reader of allReaders) reader.moveTo(row);
    const fullName = readFilled(readers.name, (reader) => reader.text).join(' ');
    const paragraphs = readFilled(readers.description, (reader) => reader.text);
    const isNameTooLong = exceedsLength(fullName, limits.MAX_ITEM_NAME_LENGTH);
    const description = (isNameTooLong ? [fullName, ...paragraphs] : paragraphs).join('\n\n');
    const tags = normalizeTags(readLists(readers.tags, limits.MAX_TAG_LENGTH));
    const { qtyHeld, qtyWanted } = readQuantities(readers);

    const location = { rowNumber: row.rowNumber };
    if (fullName === '') notes.add('name_missing', location);
    if (isNameTooLong) notes.add('name_shortened', location);
    if (exceedsLength(description, limits.MAX_DESCRIPTION_LENGTH))
      notes.add('description_too_long', location);
    if (tags.length > limits.MAX_TAGS_PER_ITEM) notes.add('too_many_tags', location);
    return {
      name: isNameTooLong
        ? `${truncateText(fullName, limits.MAX_ITEM_NAME_LENGTH - 1)}…`
        : fullName || UNTITLED,
      isUntitled: fullName === '',
      description,
      path: readLists(readers.container, limits.MAX_CONTAINER_NAME_LENGTH),
      qtyHeld,
      qtyWanted,
      barcode:
        readFilled(readers.barcode, (reader) => reader.readBarcode())[0] ??
        readFilled(otherCodeReaders, (reader) => reader.readProductCode())[0],
      imageUrl: readFilled(readers.imageUrl, (reader) => reader.readWebAddress())[0],
      tags,
      fieldValues: readFieldValues(allReaders),
    };
  };
}

/** Beside a column for one kind of code, such as EAN, a field such as UPC fills its blank cells. */
function listOtherCodeReaders(readers: ReadersByTarget): CellReader[] {
  const isCodeKind = ({ column }: CellReader): boolean =>
    rankHeader(column.title, HEADER_PATTERNS.barcode) > 0;
  return readers.barcode.some(isCodeKind) ? readers.field.filter(isCodeKind) : [];
}

function readFilled<Value>(
  readers: readonly CellReader[],
  read: (reader: CellReader) => Value | undefined,
): Value[] {
  const values: Value[] = [];
  for (const reader of readers) {
    const value = reader.text === '' ? undefined : read(reader);
    if (value !== undefined) values.push(value);
  }
  return values;
}

function readLists(readers: readonly CellReader[], maxPartLength: number): string[] {
  return ([] as string[]).concat(
    ...readFilled(readers, (reader) => reader.readList(maxPartLength)),
  );
}

function readFieldValues(readers: readonly CellReader[]): FieldValues {
  const values: FieldValues = {};
  for (const reader of readers) {
    const { field } = reader.column;
    const value = field && reader.text !== '' ? reader.readValue(field.type) : undefined;
    if (field && value !== undefined) values[field.id] = value;
  }
  return values;
}
