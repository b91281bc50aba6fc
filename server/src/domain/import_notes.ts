/** What an import or a restore has to tell about a file, and the sentence for each case. */

import { formatCount } from './formats.ts';
import {
  MAX_DESCRIPTION_LENGTH,
  MAX_FIELDS_PER_COLLECTION,
  MAX_ITEM_NAME_LENGTH,
  MAX_ITEMS_PER_COLLECTION,
  MAX_STRING_VALUE_LENGTH,
  MAX_TAGS_PER_ITEM,
} from './limits.ts';
import { MAX_IMPORT_CONTAINERS } from './transfer_limits.ts';

/** One kind of finding, with its first occurrence. Properties that do not apply are empty or 0. */
export interface ImportNote {
  code: ImportNoteCode;
  count: number;
  column: string;
  rowNumber: number;
  value: string;
}

type Describe = (note: Omit<ImportNote, 'code'>) => string;

const describeCell: Describe = ({ column, rowNumber, value, count }) =>
  `“${value}” in ${column}, row ${rowNumber}${count > 1 ? ` (and ${count - 1} more)` : ''}`;

const describeRows: Describe = ({ rowNumber, count }) =>
  count > 1 ? `Row ${rowNumber} and ${count - 1} more` : `Row ${rowNumber}`;

/** Findings that stop the work. */
const PROBLEMS = {
  empty_file: () => 'This file has no rows to import.',
  not_a_table: () => 'This file is not a spreadsheet. Save it as CSV, TSV or XLSX and try again.',
  legacy_workbook: () =>
    'This is an old or password-protected Excel file. Save it as XLSX without a password.',
  damaged_workbook: () => 'This workbook can’t be read. Save it again as XLSX or CSV.',
  backup_file: () => 'This looks like a backup, not a spreadsheet. Open it with Restore a backup.',
  unclosed_quote: ({ rowNumber }) =>
    `A quotation mark in row ${rowNumber} is never closed. The file may be cut off.`,
  row_too_long: ({ rowNumber }) =>
    `Row ${rowNumber} is too long. Check it for a quotation mark that is never closed.`,
  too_large: ({ value }) => `This file is too large. The limit is ${value}.`,
  too_many_rows: () => `A collection holds at most ${formatCount(MAX_ITEMS_PER_COLLECTION)} items.`,
  too_many_columns: () => `A collection has at most ${MAX_FIELDS_PER_COLLECTION} fields.`,
  too_many_containers: () =>
    `An import creates at most ${formatCount(MAX_IMPORT_CONTAINERS)} containers.`,
  name_column_required: () => 'Choose the column that holds each item’s name.',
  ambiguous_date: (note) => `Does the day or the month come first in ${describeCell(note)}?`,
  ambiguous_number: (note) =>
    `${describeCell(note)} can be read in two ways. Which style do this file’s numbers have?`,
  invalid_number: (note) =>
    `${describeCell(note)} is not a number. Make the column a new text field, or skip it.`,
  invalid_date: (note) =>
    `${describeCell(note)} is not a date. Make the column a new text field, or skip it.`,
  invalid_quantity: (note) => `${describeCell(note)} is not a whole quantity.`,
  invalid_address: (note) => `${describeCell(note)} is not a web address.`,
  value_too_long: (note) => `${describeCell(note)} is too long. Shorten it or skip the column.`,
  text_too_long: (note) =>
    `${describeCell(note)} has more than ${formatCount(MAX_STRING_VALUE_LENGTH)} characters. Shorten it or skip the column.`,
  description_too_long: (note) =>
    `${describeRows(note)}: a description has at most ${formatCount(MAX_DESCRIPTION_LENGTH)} characters. Shorten it or skip its column.`,
  too_many_tags: (note) => `${describeRows(note)}: an item has at most ${MAX_TAGS_PER_ITEM} tags.`,
  invalid_field: ({ column }) => `${column} needs a name of its own and a valid format.`,
  field_type_mismatch: ({ column }) =>
    `The collection’s field ${column} has another type. Use that type or rename the column.`,
  fields_forbidden: ({ column }) =>
    `Only an admin can add the field ${column}. Skip the column or use an existing field.`,
  collection_changed: () =>
    'The collection changed during the import. Nothing was imported; please try again.',
  invalid_backup: ({ value }) => `This backup is damaged or incomplete (${value}).`,
  not_a_backup: () => 'This file is not a Vitrine backup. For a spreadsheet, use Import.',
  newer_backup: () => 'This backup was made by a newer version of Vitrine than this server runs.',
  drive_unavailable: () => 'The backup could not be read from Google Drive. Please try again.',
  interrupted: () => 'The server could not finish. Nothing was changed; please try again.',
} satisfies Record<string, Describe>;

/** Findings that the preview and the report list. */
const NOTICES = {
  legacy_encoding: ({ value }) =>
    `The file was read as ${value}. If accents look wrong, change the encoding.`,
  other_sheets: ({ value }) => `Only the sheet “${value}” is imported.`,
  no_header: () => 'The first row looks like an item, so the columns have no titles.',
  skipped_rows: (note) =>
    `${describeRows(note)} (“${note.value}”): left out as a title, heading or total.`,
  extra_cells: (note) =>
    `${describeRows(note)}: “${note.value}” has no column title. Check for a stray separator.`,
  merged_rows: (note) =>
    `${describeRows(note)}: one cell seems to hold several rows. Check for a stray quotation mark.`,
  kept_as_text: (note) =>
    `${note.column} stays text because of “${note.value}” in row ${note.rowNumber}.`,
  empty_marker: (note) => `${describeCell(note)} is read as empty.`,
  time_dropped: ({ column }) => `${column} keeps the day and leaves out the time.`,
  short_year: (note) => `${describeCell(note)} has a two-digit year, read as 1950 to 2049.`,
  numeric_date: (note) => `${describeCell(note)} is read as a date.`,
  name_missing: (note) => `${describeRows(note)}: no name, imported as “Untitled”.`,
  name_shortened: (note) =>
    `${describeRows(note)}: the name is cut to ${MAX_ITEM_NAME_LENGTH} characters and kept in full in the description.`,
  damaged_barcode: (note) =>
    `${describeCell(note)} lost its digits in a spreadsheet, so no barcode is set.`,
  mandatory_missing: (note) =>
    `${describeRows(note)}: no value for the required field ${note.column}. It is asked for at the next edit.`,
  photo_missing: ({ count, value }) =>
    count > 1
      ? `${count} photos are missing from the backup, the first of “${value}”.`
      : `A photo of “${value}” is missing from the backup.`,
} satisfies Record<string, Describe>;

const DESCRIPTIONS = { ...PROBLEMS, ...NOTICES };

export type ImportNoteCode = keyof typeof DESCRIPTIONS;
export const IMPORT_NOTE_CODES = Object.keys(DESCRIPTIONS) as [ImportNoteCode, ...ImportNoteCode[]];

export function isImportProblem(note: ImportNote): boolean {
  return note.code in PROBLEMS;
}

export function describeImportNote(note: ImportNote): string {
  return DESCRIPTIONS[note.code](note);
}
