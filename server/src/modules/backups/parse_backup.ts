import { JSONParser } from '@streamparser/json';
import type { z } from 'zod';
import { MAX_ITEMS_PER_COLLECTION } from '../../domain/limits.ts';
import { MEGABYTE } from '../../domain/transfer_limits.ts';
import { ImportError } from '../imports/notes.ts';
import type { ReportProgress } from '../imports/progress.ts';
import { RowFileWriter } from '../imports/tables/row_file.ts';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  backupHeaderSchema,
  type BackupHeader,
} from './backup_format.ts';
import { assertDocumentSize, type BackupSource } from './backup_source.ts';

/** The most that is held in memory: all of the header, or one item. */
const MAX_BUFFERED_BYTES = 32 * MEGABYTE;

const STREAMED_PATHS = [
  ...Object.keys(backupHeaderSchema.shape).map((key) => `$.${key}`),
  '$.items.*',
];

/**
 * The JSON parser drops U+FEFF at the start of a string. It therefore receives each one as the escape
 * of an unpaired surrogate, which no valid text contains.
 */
const BYTE_ORDER_MARK = '\uFEFF';
const MARK_SUBSTITUTE = { escape: '\\udfff', pattern: /\udfff/gu };

export function createDamageError(cause: string): ImportError {
  return new ImportError('invalid_backup', { value: cause });
}

export function parseBackupPart<Schema extends z.ZodType>(
  schema: Schema,
  value: unknown,
  location: string,
): z.output<Schema> {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  throw createDamageError(`${location}, ${result.error.issues[0]?.path.join('.')}`);
}

/** Returns the document's header, and writes its items, not yet validated, to a row file. */
export async function parseBackup(
  { stream, byteCount }: BackupSource['document'],
  itemFilePath: string,
  reportProgress: ReportProgress,
): Promise<BackupHeader> {
  assertDocumentSize(byteCount);
  const properties: Record<string, unknown> = {};
  const parsedItems: unknown[] = [];
  const parser = new JSONParser({
    paths: STREAMED_PATHS,
    keepStack: false,
    stringBufferSize: 64 * 1024,
  });
  parser.onToken = (token) => {
    if (typeof token.value === 'string' && !token.value.isWellFormed())
      token.value = token.value.replace(MARK_SUBSTITUTE.pattern, BYTE_ORDER_MARK);
  };
  parser.onValue = ({ key, value }) => {
    if (typeof key === 'number') parsedItems.push(value);
    else if (key) properties[key] = value;
  };

  const decoder = new TextDecoder('utf-8', { fatal: true });
  const writer = new RowFileWriter<unknown>(itemFilePath);
  let readBytes = 0;
  let bufferedBytes = 0;
  let itemCount = 0;
  for await (const chunk of readChunks(stream)) {
    try {
      const text = decoder.decode(chunk, { stream: true });
      parser.write(text.replaceAll(BYTE_ORDER_MARK, MARK_SUBSTITUTE.escape));
    } catch {
      assertSupportedFormat(properties);
      throw createDamageError('its text is not valid JSON');
    }
    bufferedBytes = parsedItems.length > 0 ? 0 : bufferedBytes + chunk.length;
    itemCount += parsedItems.length;
    if (bufferedBytes > MAX_BUFFERED_BYTES) throw createDamageError('one entry is too large');
    if (itemCount > MAX_ITEMS_PER_COLLECTION) throw new ImportError('too_many_rows');
    for (const item of parsedItems.splice(0)) await writer.write(item);
    readBytes += chunk.length;
    await reportProgress(readBytes / byteCount);
  }
  await writer.flush();

  assertSupportedFormat(properties);
  if (!parser.isEnded) throw createDamageError('the file is cut off');
  const header = parseBackupPart(backupHeaderSchema, properties, 'header');
  if (header.itemCount !== itemCount)
    throw createDamageError(`${itemCount} of ${header.itemCount} items`);
  return header;
}

async function* readChunks(stream: AsyncIterable<Buffer>): AsyncGenerator<Buffer> {
  try {
    yield* stream;
  } catch {
    throw createDamageError('the archive cannot be unpacked');
  }
}

function assertSupportedFormat({ format, version }: Record<string, unknown>): void {
  if (format !== BACKUP_FORMAT) throw new ImportError('not_a_backup');
  if (typeof version === 'number' && version > BACKUP_VERSION)
    throw new ImportError('newer_backup');
}
