import ssf from 'ssf';
import { roundToSignificantDigits } from '../../../../domain/numbers.ts';
import { MAX_IMPORT_COLUMNS } from '../../../../domain/transfer_limits.ts';
import type { ZipArchive } from '../../../backups/zip_archive.ts';
import { normalizeCell, type Cell } from '../../cells/cell.ts';
import { ImportError } from '../../notes.ts';
import type { TableRow } from '../table.ts';
import { RichText, streamXml, type Attributes } from './read_xml.ts';
import type { Sheet, Workbook } from './workbook.ts';

type NumberReader = (value: number) => Cell;

/** How a workbook writes a character that XML forbids. */
const ESCAPED_CHARACTER = /_x([\dA-F]{4})_/g;

export async function* readSheet(
  archive: ZipArchive,
  workbook: Workbook,
  sheet: Sheet,
): AsyncGenerator<TableRow> {
  const numberReaders = workbook.numberFormats.map((format) =>
    createNumberReader(format, workbook.isEpoch1904),
  );
  const parsedRows: TableRow[] = [];
  const inlineText = new RichText();
  let row: TableRow = { rowNumber: 0, cells: [] };
  let cell = { attributes: {} as Attributes, columnIndex: -1, value: '' };

  function readCell(): Cell {
    const { t: type = 'n', s: styleIndex = '0' } = cell.attributes;
    if (type === 'inlineStr') return readText(inlineText.take());
    if (cell.value === '') return '';
    if (type === 's') return readText(workbook.sharedStrings[Number(cell.value)] ?? '');
    if (type === 'b') return cell.value === '1' ? 'TRUE' : 'FALSE';
    const value = Number(cell.value);
    if (type !== 'n' || !Number.isFinite(value)) return readText(cell.value);
    return numberReaders[Number(styleIndex)]?.(value) ?? value;
  }

  function addCell(value: Cell): void {
    if (value === '') return;
    if (cell.columnIndex >= MAX_IMPORT_COLUMNS) throw new ImportError('too_many_columns');
    while (row.cells.length < cell.columnIndex) row.cells.push('');
    row.cells[cell.columnIndex] = value;
  }

  const batches = streamXml(archive, sheet.entryName, parsedRows, {
    onOpen(name, attributes) {
      inlineText.open(name);
      if (name === 'row') {
        row = { rowNumber: Number(attributes.r) || row.rowNumber + 1, cells: [] };
        cell.columnIndex = -1;
      } else if (name === 'c') {
        const columnIndex = attributes.r ? getColumnIndex(attributes.r) : cell.columnIndex + 1;
        cell = { attributes, columnIndex, value: '' };
      }
    },
    onClose(name, text) {
      inlineText.close(name, text);
      if (name === 'v') cell.value = text;
      else if (name === 'c') addCell(readCell());
      else if (name === 'row') parsedRows.push(row);
    },
  });
  for await (const rows of batches) yield* rows;
}

function readText(text: string): string {
  return normalizeCell(
    text.replace(ESCAPED_CHARACTER, (_, code: string) => String.fromCharCode(parseInt(code, 16))),
  );
}

function getColumnIndex(reference: string): number {
  const letters = reference.replace(/\d+$/, '');
  return [...letters].reduce((number, letter) => number * 26 + parseInt(letter, 36) - 9, 0) - 1;
}

/** A date, a time, a percentage and a code padded with zeros are numbers that only their format explains. */
function createNumberReader(format: string, date1904: boolean): NumberReader {
  if (/^00+$/.test(format))
    return (value) => (Number.isInteger(value) ? ssf.format(format, value) : value);
  if (/^0(\.0+)?%$/.test(format)) return (value) => `${roundToSignificantDigits(value * 100)}%`;
  if (!ssf.is_date(format)) return (value) => value;
  const hasDate = /[dy]/i.test(format.replace(/\[[^\]]*\]|"[^"]*"/g, ''));
  return (value) => {
    const dateFormat = Number.isInteger(value) ? 'yyyy-mm-dd' : 'yyyy-mm-dd hh:mm:ss';
    return ssf.format(hasDate ? dateFormat : '[h]:mm:ss', value, { date1904 }) || value;
  };
}
