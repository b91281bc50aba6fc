import { parseBarcode, stripBarcodeSeparators } from '../../../domain/barcodes.ts';
import type { ImportNoteCode } from '../../../domain/import_notes.ts';
import * as limits from '../../../domain/limits.ts';
import type { Field, FieldType, FieldValue } from '../../../domain/model.ts';
import { exceedsLength } from '../../../domain/text.ts';
import { isEmptyMarker, isWebAddress, type Cell } from '../cells/cell.ts';
import { readDateCell, readNumericDateCell } from '../cells/date_cell.ts';
import { splitList } from '../cells/list_cell.ts';
import { readNumberCell } from '../cells/number_cell.ts';
import { readQuantityCell } from '../cells/quantity_cell.ts';
import type { ColumnRule, ColumnTarget } from '../mapping/column_rule.ts';
import type { NoteLog } from '../notes.ts';
import type { TableRow } from '../tables/table.ts';

export interface MappedColumn {
  index: number;
  /** The column's name in notes. */
  title: string;
  rule: ColumnRule;
  field: Field | undefined;
  isFlag: boolean;
  /** Whether the header says that it counts what is held, as "Owned copies" does and "Qty" does not. */
  isOwnership: boolean;
  /** Whether fewer than half of its filled cells hold a quantity above 0. */
  isMostlyZero: boolean;
}

/** What a spreadsheet leaves of a long code that it took for a number. */
const SCIENTIFIC_NOTATION = /^\d([.,]\d+)?E\+?\d+$/i;

export type ReadersByTarget = Record<ColumnTarget, CellReader[]>;

/** Reads a column's current cell as a kind of value. One that is not adds a note and is `undefined`. */
export class CellReader {
  readonly column: MappedColumn;
  text = '';
  private cell: Cell = '';
  private rowNumber = 0;
  private readonly notes: NoteLog;

  constructor(column: MappedColumn, notes: NoteLog) {
    this.column = column;
    this.notes = notes;
  }

  moveTo(row: TableRow): void {
    this.cell = row.cells[this.column.index] ?? '';
    this.text = String(this.cell);
    this.rowNumber = row.rowNumber;
  }

  readValue(type: FieldType): FieldValue | undefined {
    if (type === 'string')
      return this.limitLength(this.text, limits.MAX_STRING_VALUE_LENGTH, 'text_too_long');
    if (type === 'date') return this.readDate();
    const reading = readNumberCell(this.cell, this.column.rule.decimalMark ?? '.');
    return reading?.value ?? this.refuse('invalid_number');
  }

  readQuantity(): number | undefined {
    const { isFlag, isOwnership } = this.column;
    if (this.text === '') return isFlag || isOwnership ? 0 : undefined;
    const quantity = readQuantityCell(this.cell, this.column.rule.decimalMark ?? '.');
    return quantity !== null && quantity <= limits.MAX_QUANTITY
      ? quantity
      : this.refuse('invalid_quantity');
  }

  readList(maxPartLength: number): string[] {
    const parts = splitList(this.text, this.column.rule.separator);
    return parts.filter((part) => this.limitLength(part, maxPartLength));
  }

  readBarcode(): string | undefined {
    if (isEmptyMarker(this.cell)) return this.addNote('empty_marker');
    if (SCIENTIFIC_NOTATION.test(this.text)) return this.addNote('damaged_barcode');
    return this.limitLength(this.getCode(), limits.MAX_BARCODE_LENGTH) || undefined;
  }

  /** Unlike `readBarcode`, this takes only an EAN, UPC or ISBN with a valid check digit, and adds no note. */
  readProductCode(): string | undefined {
    return parseBarcode(this.getCode()).isValid ? this.getCode() : undefined;
  }

  readWebAddress(): string | undefined {
    if (!isWebAddress(this.text)) return this.refuse('invalid_address');
    return this.limitLength(this.text, limits.MAX_URL_LENGTH);
  }

  private getCode(): string {
    return stripBarcodeSeparators(this.text.replace(/^['[]|(\.0|\])$/g, ''));
  }

  private readDate(): string | undefined {
    const writtenDate = readDateCell(this.cell, this.column.rule.dateOrder ?? 'dayFirst');
    const reading = writtenDate ?? readNumericDateCell(this.cell);
    if (!reading) return this.refuse('invalid_date');
    if (!writtenDate) this.addNote('numeric_date');
    if (reading.hasTime) this.addNote('time_dropped');
    if (reading.hasShortYear) this.addNote('short_year');
    return reading.value;
  }

  private limitLength(
    text: string,
    maxLength: number,
    code: ImportNoteCode = 'value_too_long',
  ): string | undefined {
    return exceedsLength(text, maxLength) ? this.addNote(code) : text;
  }

  private refuse(code: ImportNoteCode): undefined {
    return this.addNote(isEmptyMarker(this.cell) ? 'empty_marker' : code);
  }

  private addNote(code: ImportNoteCode): undefined {
    this.notes.add(code, {
      column: this.column.title,
      rowNumber: this.rowNumber,
      value: this.text,
    });
  }
}
