import { z } from 'zod';

import { MAX_HEADER_ROW_NUMBER } from '../../../domain/transfer_limits.ts';
import type { Cell } from '../cells/cell.ts';

/** `rowNumber` is the number that a spreadsheet shows beside the row. */
export interface TableRow {
  rowNumber: number;
  cells: Cell[];
}

export const DELIMITERS = ['\t', ';', ',', '|'] as const;
export type Delimiter = (typeof DELIMITERS)[number];

export const SELECTABLE_ENCODINGS = [
  'UTF-8',
  'UTF-16',
  'windows-1252',
  'windows-1250',
  'windows-1251',
  'windows-1253',
  'windows-1254',
  'macintosh',
  'Shift_JIS',
  'GB18030',
  'Big5',
  'EUC-KR',
] as const;

/** Overrides of what is otherwise detected. A `headerRowNumber` of 0 means no header. */
export const readOptionsSchema = z.object({
  encoding: z.enum(SELECTABLE_ENCODINGS).optional(),
  delimiter: z.enum(DELIMITERS).optional(),
  sheetName: z.string().max(200).optional(),
  headerRowNumber: z.int().min(0).max(MAX_HEADER_ROW_NUMBER).optional(),
});
export type ReadOptions = z.infer<typeof readOptionsSchema>;

/** How a file was read. A workbook has no encoding or delimiter, and a text file has no sheets. */
export const tableSourceSchema = z.object({
  encoding: z.string().nullable(),
  delimiter: z.enum(DELIMITERS).nullable(),
  sheetName: z.string().nullable(),
  sheetNames: z.array(z.string()),
});
export type TableSource = z.infer<typeof tableSourceSchema>;

export interface Table {
  source: TableSource;
  rows: AsyncIterable<TableRow>;
}
