import { MAX_WORKBOOK_EXPANDED_BYTES } from '../../../../domain/transfer_limits.ts';
import { BACKUP_DOCUMENT_NAME } from '../../../backups/backup_format.ts';
import { ZipArchive } from '../../../backups/zip_archive.ts';
import { ImportError } from '../../notes.ts';
import { listFilledCells } from '../find_header.ts';
import type { ReadOptions, Table, TableRow } from '../table.ts';
import { readSheet } from './read_sheet.ts';
import { readWorkbook, type Sheet, type Workbook } from './workbook.ts';

const COMPARED_SHEET_COUNT = 5;
const COMPARED_ROW_COUNT = 50;

/** Streams a sheet's rows; only the workbook's shared strings are held in memory. */
export async function openXlsx(filePath: string, options: ReadOptions): Promise<Table> {
  const archive = await ZipArchive.open(filePath, MAX_WORKBOOK_EXPANDED_BYTES).catch(
    throwImportError,
  );
  try {
    if (archive.listEntryNames().includes(BACKUP_DOCUMENT_NAME))
      throw new ImportError('backup_file');
    const workbook = await readWorkbook(archive);
    const sheet =
      workbook.sheets.find(({ name }) => name === options.sheetName) ??
      (await findFullestSheet(archive, workbook));
    if (!sheet) throw new ImportError('not_a_table');
    const sheetNames = workbook.sheets.map(({ name }) => name);
    return {
      source: { encoding: null, delimiter: null, sheetName: sheet.name, sheetNames },
      rows: readAndClose(archive, readSheet(archive, workbook, sheet)),
    };
  } catch (error) {
    archive.close();
    return throwImportError(error);
  }
}

/** The first sheet with the most cells in its top rows, which passes over a cover sheet. */
async function findFullestSheet(
  archive: ZipArchive,
  workbook: Workbook,
): Promise<Sheet | undefined> {
  let fullest = { sheet: workbook.sheets[0], cellCount: 0 };
  for (const sheet of workbook.sheets.slice(0, COMPARED_SHEET_COUNT)) {
    let cellCount = 0;
    for await (const row of readSheet(archive, workbook, sheet)) {
      if (row.rowNumber > COMPARED_ROW_COUNT) break;
      cellCount += listFilledCells(row).length;
    }
    if (cellCount > fullest.cellCount) fullest = { sheet, cellCount };
  }
  return fullest.sheet;
}

async function* readAndClose(
  archive: ZipArchive,
  rows: AsyncIterable<TableRow>,
): AsyncGenerator<TableRow> {
  try {
    yield* rows;
  } catch (error) {
    throwImportError(error);
  } finally {
    archive.close();
  }
}

function throwImportError(error: unknown): never {
  throw error instanceof ImportError ? error : new ImportError('damaged_workbook');
}
