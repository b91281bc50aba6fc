import { randomUUID } from 'node:crypto';
import { dirname, join } from 'node:path';
import type { ImportNote } from '../../../domain/import_notes.ts';
import { MAX_ITEMS_PER_COLLECTION } from '../../../domain/limits.ts';
import { MAX_IMPORT_COLUMNS } from '../../../domain/transfer_limits.ts';
import { ColumnProfiler, type ColumnProfile } from '../mapping/column_profile.ts';
import { ImportError, NoteLog } from '../notes.ts';
import {
  findHeader,
  hasTotalLabel,
  isBlankRow,
  isUnitRow,
  listFilledCells,
} from './find_header.ts';
import { openTable } from './open_table.ts';
import { RowFileWriter } from './row_file.ts';
import type { ReadOptions, TableRow, TableSource } from './table.ts';

export interface StagedTable {
  /** The row file that holds the data rows, beside the upload. */
  rowFileName: string;
  source: TableSource;
  /** 0 when the table has no header. */
  headerRowNumber: number;
  rowCount: number;
  columns: ColumnProfile[];
  notices: ImportNote[];
}

const HEADER_SEARCH_ROW_COUNT = 40;

/** Parses an upload once: profiles its columns and writes its data rows to a new row file. */
export async function stageTable(filePath: string, options: ReadOptions): Promise<StagedTable> {
  const { source, rows } = await openTable(filePath, options);
  const rowFileName = `${randomUUID()}.rows`;
  const topRows: TableRow[] = [];
  let stager: TableStager | undefined;
  for await (const row of rows) {
    if (isBlankRow(row)) continue;
    if (stager) await stager.addRow(row);
    else if (topRows.push(row) === HEADER_SEARCH_ROW_COUNT) stager = await startStager();
  }
  return { rowFileName, ...(await (stager ?? (await startStager())).finish()) };

  async function startStager(): Promise<TableStager> {
    const header =
      options.headerRowNumber === undefined
        ? findHeader(topRows)
        : topRows.find((row) => row.rowNumber === options.headerRowNumber);
    const newStager = new TableStager(source, header ?? null, join(dirname(filePath), rowFileName));
    for (const row of topRows) await newStager.addRow(row);
    return newStager;
  }
}

class TableStager {
  private readonly source: TableSource;
  private readonly header: TableRow | null;
  private readonly writer: RowFileWriter<TableRow>;
  private readonly profilers: ColumnProfiler[];
  private readonly notes = new NoteLog();
  private rowCount = 0;

  constructor(source: TableSource, header: TableRow | null, rowFilePath: string) {
    this.source = source;
    this.header = header;
    this.writer = new RowFileWriter(rowFilePath);
    const headers = header?.cells.slice(0, MAX_IMPORT_COLUMNS) ?? [];
    this.profilers = headers.map((cell) => new ColumnProfiler(String(cell)));
  }

  async addRow(row: TableRow): Promise<void> {
    if (row === this.header) return;
    if (!this.isDataRow(row)) {
      const value = listFilledCells(row).join(', ');
      this.notes.add('skipped_rows', { rowNumber: row.rowNumber, value });
      return;
    }
    if (++this.rowCount > MAX_ITEMS_PER_COLLECTION) throw new ImportError('too_many_rows');
    const cells = row.cells.slice(0, row.cells.findLastIndex((cell) => cell !== '') + 1);
    if (cells.length > MAX_IMPORT_COLUMNS) throw new ImportError('too_many_columns');
    while (this.profilers.length < cells.length) this.profilers.push(new ColumnProfiler(''));
    cells.forEach((cell, index) => this.profilers[index]?.addCell(cell, row.rowNumber));
    this.checkShape({ rowNumber: row.rowNumber, cells });
    await this.writer.write({ rowNumber: row.rowNumber, cells });
  }

  async finish(): Promise<Omit<StagedTable, 'rowFileName'>> {
    if (this.rowCount === 0) throw new ImportError('empty_file');
    await this.writer.flush();
    const { encoding, sheetName, sheetNames } = this.source;
    if (encoding && !encoding.startsWith('UTF'))
      this.notes.add('legacy_encoding', { value: encoding });
    if (sheetName && sheetNames.length > 1) this.notes.add('other_sheets', { value: sheetName });
    if (!this.header) this.notes.add('no_header');
    return {
      source: this.source,
      headerRowNumber: this.header?.rowNumber ?? 0,
      rowCount: this.rowCount,
      columns: this.profilers.map((profiler) => profiler.profile),
      notices: this.notes.list(),
    };
  }

  private isDataRow(row: TableRow): boolean {
    if (!this.header) return true;
    if (row.rowNumber < this.header.rowNumber) return false;
    if (this.rowCount === 0 && isUnitRow(row)) return false;
    const isRepeatedHeader =
      this.header.cells.length > 1 &&
      this.header.cells.every((cell, index) => cell === row.cells[index]);
    return !isRepeatedHeader && !this.isTotalRow(row);
  }

  /** An item may be named "Total", so the row must also hold the sum of a column above it. */
  private isTotalRow(row: TableRow): boolean {
    return (
      this.rowCount > 1 &&
      hasTotalLabel(row) &&
      row.cells.some((cell, index) => this.profilers[index]?.isColumnSum(cell))
    );
  }

  /** Reports the two traces that broken quoting leaves in an otherwise parsable file. */
  private checkShape({ rowNumber, cells }: TableRow): void {
    const { delimiter } = this.source;
    const columnCount = this.header?.cells.length;
    if (!delimiter || !columnCount) return;
    if (cells.length > columnCount) {
      this.notes.add('extra_cells', { rowNumber, value: String(cells.at(-1)) });
    }
    const hasRowAsLine = (text: string): boolean =>
      text.includes('\n') &&
      text.split('\n').some((line) => line.split(delimiter).length === columnCount);
    if (columnCount > 2 && cells.some((cell) => hasRowAsLine(String(cell)))) {
      this.notes.add('merged_rows', { rowNumber });
    }
  }
}
