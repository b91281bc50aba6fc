import { readFile } from 'node:fs/promises';

import { readXlsx, streamXlsxRows, type CellValue } from 'hucre/xlsx';

import { MAX_WORKBOOK_EXPANDED_BYTES } from '../../../domain/transfer_limits.ts';
import { BACKUP_DOCUMENT_NAME } from '../../backups/backup_format.ts';
import { ZipArchive } from '../../backups/zip_archive.ts';
import { normalizeCell, type Cell } from '../cells/cell.ts';
import { ImportError } from '../notes.ts';
import type { ReadOptions, Table, TableRow } from './table.ts';

/** A cell that holds only a time of day has a date before this year. */
const FIRST_SPREADSHEET_YEAR = 1900;

export async function openXlsx(filePath: string, options: ReadOptions): Promise<Table> {
  try {
    await assertWorkbook(filePath);
    const bytes = await readFile(filePath);
    const sheetNames = await listVisibleSheets(bytes);
    const sheetName =
      sheetNames.find((name) => name === options.sheetName) ??
      (await findLargestSheet(bytes, sheetNames));
    return {
      source: { encoding: null, delimiter: null, sheetName, sheetNames },
      rows: readRows(bytes, sheetName),
    };
  } catch (error) {
    throw error instanceof ImportError ? error : new ImportError('damaged_workbook');
  }
}

async function assertWorkbook(filePath: string): Promise<void> {
  const archive = await ZipArchive.open(filePath, MAX_WORKBOOK_EXPANDED_BYTES);
  const isBackup = archive.listEntryNames().includes(BACKUP_DOCUMENT_NAME);
  archive.close();
  if (isBackup) throw new ImportError('backup_file');
}

async function listVisibleSheets(bytes: Uint8Array): Promise<string[]> {
  const sheetNames: string[] = [];
  // The filter sees every sheet's name, and rejecting all of them leaves their cells unread.
  await readXlsx(bytes, {
    sheets: ({ name, hidden, veryHidden }) => {
      if (!hidden && !veryHidden) sheetNames.push(name);
      return false;
    },
  });
  return sheetNames;
}

/** The first sheet with the most cells in its top rows, which passes over a cover sheet. */
async function findLargestSheet(bytes: Uint8Array, sheetNames: string[]): Promise<string> {
  let largest = { name: sheetNames[0] ?? '', cellCount: 0 };
  for (const name of sheetNames.length > 1 ? sheetNames.slice(0, 5) : []) {
    let cellCount = 0;
    for await (const { values } of streamXlsxRows(bytes, { sheet: name, maxRows: 50 })) {
      cellCount += values.filter((value) => value !== null).length;
    }
    if (cellCount > largest.cellCount) largest = { name, cellCount };
  }
  return largest.name;
}

async function* readRows(bytes: Uint8Array, sheetName: string): AsyncGenerator<TableRow> {
  try {
    for await (const { index, values } of streamXlsxRows(bytes, { sheet: sheetName })) {
      yield { rowNumber: index + 1, cells: values.map(toCell) };
    }
  } catch {
    throw new ImportError('damaged_workbook');
  }
}

function toCell(value: CellValue): Cell {
  if (typeof value === 'number') return value;
  if (!(value instanceof Date)) return normalizeCell(String(value ?? ''));
  const [date = '', time = ''] = value.toISOString().slice(0, 19).split('T');
  if (value.getUTCFullYear() < FIRST_SPREADSHEET_YEAR) return time;
  return time === '00:00:00' ? date : `${date} ${time}`;
}
