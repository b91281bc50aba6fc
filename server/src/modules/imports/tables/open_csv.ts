import { pipeline, Readable } from 'node:stream';

import { CsvError, parse } from 'csv-parse';
import iconv from 'iconv-lite';
import Papa from 'papaparse';

import { normalizeCell } from '../cells/cell.ts';
import { ImportError } from '../notes.ts';
import { detectEncoding, readText } from './decode_text.ts';
import {
  DELIMITERS,
  type Delimiter,
  type ReadOptions,
  type Table,
  type TableRow,
} from './table.ts';

/** Excel's first line that declares the delimiter. */
const DELIMITER_DECLARATION = /^"?sep=(.)"?[,;\t]*(?:\r\n|\r|\n)/i;
const BACKUP_START = /^\s*\{\s*"format"\s*:/;
const MARKUP_START = /^\s*(<[?!a-z]|\[\s*\{|\{\s*"|%PDF-)/i;
const MAX_ROW_CHARACTERS = 1_000_000;
const DELIMITER_VOTE_COUNT = 9;

export async function openCsv(filePath: string, options: ReadOptions): Promise<Table> {
  const encoding = options.encoding ?? (await detectEncoding(filePath));
  if (!iconv.encodingExists(encoding)) throw new ImportError('not_a_table');
  const sample = await readSample(filePath, encoding);
  assertTabularText(sample);

  const declaration = DELIMITER_DECLARATION.exec(sample);
  const delimiter =
    options.delimiter ??
    DELIMITERS.find((candidate) => candidate === declaration?.[1]) ??
    detectDelimiter(sample);
  return {
    source: { encoding, delimiter, sheetName: null, sheetNames: [] },
    rows: readRows(readText(filePath, encoding), delimiter, declaration ? 2 : 1),
  };
}

async function readSample(filePath: string, encoding: string): Promise<string> {
  for await (const text of readText(filePath, encoding)) return text;
  return '';
}

function assertTabularText(sample: string): void {
  if (BACKUP_START.test(sample)) throw new ImportError('backup_file');
  const controlCount = sample.match(/[^\P{Cc}\t\r\n\0]/gu)?.length ?? 0;
  const isBinary = controlCount > 2 && controlCount > sample.length / 50;
  if (isBinary || MARKUP_START.test(sample)) throw new ImportError('not_a_table');
}

/** Papa Parse judges ten lines at once, which title lines mislead, so several start lines vote. */
function detectDelimiter(sample: string): Delimiter {
  const lines = sample.split(/\r\n|\r|\n/).filter((line) => line.trim() !== '');
  const voteCount = Math.min(DELIMITER_VOTE_COUNT, Math.ceil(lines.length / 2));
  const votes = Array.from({ length: voteCount }, (_, startIndex) =>
    Papa.parse(lines.slice(startIndex).join('\n'), {
      preview: 10,
      delimitersToGuess: [...DELIMITERS],
    }),
  )
    .filter(({ errors }) => !errors.some(({ type }) => type === 'Delimiter'))
    .map(({ meta }) => meta.delimiter);
  const countVotes = (delimiter: string): number =>
    votes.filter((vote) => vote === delimiter).length;
  const [winner] = DELIMITERS.filter(countVotes).sort((a, b) => countVotes(b) - countVotes(a));
  return winner ?? ',';
}

async function* readRows(
  text: AsyncIterable<string>,
  delimiter: Delimiter,
  firstLineNumber: number,
): AsyncGenerator<TableRow> {
  const parser = parse({
    delimiter,
    from_line: firstLineNumber,
    record_delimiter: ['\r\n', '\n', '\r'],
    ltrim: true,
    relax_quotes: true,
    relax_column_count: true,
    max_record_size: MAX_ROW_CHARACTERS,
  });
  // A failure of either stream destroys the parser, so the loop below reports it.
  pipeline(Readable.from(text), parser, () => {});
  let rowNumber = 0;
  try {
    for await (const record of parser as AsyncIterable<string[]>) {
      yield { rowNumber: ++rowNumber, cells: record.map(normalizeCell) };
    }
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    const code = error.code === 'CSV_MAX_RECORD_SIZE' ? 'row_too_long' : 'unclosed_quote';
    throw new ImportError(code, { rowNumber: parser.info.records + 1 });
  }
}
