import { basename } from 'node:path';
import ssf from 'ssf';
import { MAX_IMPORT_BYTES } from '../../../../domain/limits.ts';
import type { ZipArchive } from '../../../backups/zip_archive.ts';
import { createExpansionError } from '../../notes.ts';
import { readXml, RichText } from './read_xml.ts';

/** The approximate bytes of memory that a string takes beside its text. */
const STRING_OVERHEAD = 32;

export interface Sheet {
  name: string;
  entryName: string;
}

/** What the cells of a workbook's sheets refer to. */
export interface Workbook {
  /** The visible sheets. */
  sheets: Sheet[];
  sharedStrings: string[];
  /** The number format of each cell style. */
  numberFormats: string[];
  isEpoch1904: boolean;
}

export async function readWorkbook(archive: ZipArchive): Promise<Workbook> {
  const entryNames = new Map<string | undefined, string>();
  await readXml(archive, 'workbook.xml.rels', {
    onOpen(_, { Id: id, Type: type = '', Target: target = '' }) {
      entryNames.set(id, basename(target)).set(basename(type), basename(target));
    },
  });

  const sheets: Sheet[] = [];
  let isEpoch1904 = false;
  await readXml(archive, 'workbook.xml', {
    onOpen(element, attributes) {
      const { name = '', state = 'visible', date1904 } = attributes;
      if (date1904 === '1' || date1904 === 'true') isEpoch1904 = true;
      if (element !== 'sheet' || state !== 'visible') return;
      const id = Object.entries(attributes).find(([key]) => key.endsWith(':id'))?.[1];
      sheets.push({ name, entryName: entryNames.get(id) ?? '' });
    },
  });
  return {
    sheets,
    sharedStrings: await readSharedStrings(archive, entryNames.get('sharedStrings') ?? ''),
    numberFormats: await readNumberFormats(archive, entryNames.get('styles') ?? ''),
    isEpoch1904,
  };
}

async function readSharedStrings(archive: ZipArchive, entryName: string): Promise<string[]> {
  const strings: string[] = [];
  let totalLength = 0;
  const richText = new RichText();
  await readXml(archive, entryName, {
    onOpen: (name) => richText.open(name),
    onClose(name, text) {
      richText.close(name, text);
      totalLength += name === 't' ? text.length : STRING_OVERHEAD;
      if (totalLength > MAX_IMPORT_BYTES) throw createExpansionError(MAX_IMPORT_BYTES);
      if (name === 'si') strings.push(richText.take());
    },
  });
  return strings;
}

async function readNumberFormats(archive: ZipArchive, entryName: string): Promise<string[]> {
  const formatsById: Record<string, string | undefined> = { ...ssf.get_table() };
  const formats: string[] = [];
  let isInCellStyles = false;
  await readXml(archive, entryName, {
    onOpen(name, { numFmtId = '0', formatCode }) {
      if (name === 'numFmt') formatsById[numFmtId] ??= formatCode;
      if (name === 'cellXfs') isInCellStyles = true;
      if (name === 'xf' && isInCellStyles) formats.push(formatsById[numFmtId] ?? '');
    },
    onClose(name) {
      if (name === 'cellXfs') isInCellStyles = false;
    },
  });
  return formats;
}
