/** Limits of import and restore files. The size of a spreadsheet is `MAX_IMPORT_BYTES`. */

export const MEGABYTE = 1024 * 1024;

export const MAX_IMPORT_COLUMNS = 500;
export const MAX_IMPORT_CONTAINERS = 200_000;
export const MAX_HEADER_ROW_NUMBER = 30;
export const MAX_WORKBOOK_EXPANDED_BYTES = 500 * MEGABYTE;

/** A backup archive, as uploaded and as expanded. Photos do not compress, so one limit serves. */
export const MAX_BACKUP_BYTES = 4096 * MEGABYTE;
export const MAX_BACKUP_DOCUMENT_BYTES = 500 * MEGABYTE;

export function formatMegabytes(byteCount: number): string {
  return `${Math.round(byteCount / MEGABYTE)} MB`;
}
