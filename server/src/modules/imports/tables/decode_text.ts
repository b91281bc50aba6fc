import { isUtf8 } from 'node:buffer';
import { createReadStream } from 'node:fs';

import chardet from 'chardet';
import iconv from 'iconv-lite';

const SAMPLE_BYTES = 64 * 1024;

/** Small chunks keep each turn of the event loop short while a large file is parsed. */
const CHUNK_BYTES = 16 * 1024;

/**
 * Names the encoding of a text file. The sample is the first part that is not UTF-8, because a
 * file's first accent may come after megabytes of ASCII.
 */
export async function detectEncoding(filePath: string): Promise<string> {
  let partialLine: Buffer = Buffer.alloc(0);
  for await (const chunk of createReadStream(filePath, { highWaterMark: SAMPLE_BYTES })) {
    const bytes = Buffer.concat([partialLine, chunk as Buffer]);
    const end = bytes.findLastIndex((byte) => byte < 0x80) + 1 || bytes.length;
    if (!isUtf8(bytes.subarray(0, end))) return detectSampleEncoding(bytes);
    partialLine = bytes.subarray(end);
  }
  return isUtf8(partialLine) ? 'UTF-8' : detectSampleEncoding(partialLine);
}

function detectSampleEncoding(sample: Buffer): string {
  const encoding = chardet.detect(sample) ?? 'ISO-8859-1';
  // Windows-1252 is the superset of ISO-8859-1 that has the euro sign and curly quotes.
  return encoding === 'ISO-8859-1' ? 'windows-1252' : encoding;
}

export async function* readText(filePath: string, encoding: string): AsyncGenerator<string> {
  const decoder = iconv.getDecoder(encoding);
  for await (const chunk of createReadStream(filePath, { highWaterMark: CHUNK_BYTES })) {
    yield decoder.write(chunk as Buffer);
  }
  yield decoder.end() ?? '';
}
