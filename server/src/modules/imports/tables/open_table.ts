import { isZipFile, readSignature } from '../../backups/zip_archive.ts';
import { ImportError } from '../notes.ts';
import { openCsv } from './open_csv.ts';
import { openXlsx } from './xlsx/open_xlsx.ts';
import type { ReadOptions, Table } from './table.ts';

/** Microsoft's compound file, which holds `.xls` workbooks and encrypted `.xlsx` workbooks. */
const COMPOUND_FILE_SIGNATURE = 'd0cf11e0';

/** Chooses the reader by content, because file extensions are often wrong. */
export async function openTable(filePath: string, options: ReadOptions): Promise<Table> {
  if (await isZipFile(filePath)) return openXlsx(filePath, options);
  if ((await readSignature(filePath)) === COMPOUND_FILE_SIGNATURE) {
    throw new ImportError('legacy_workbook');
  }
  return openCsv(filePath, options);
}
