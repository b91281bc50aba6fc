import { createReadStream } from 'node:fs';
import { appendFile } from 'node:fs/promises';
import { MEGABYTE } from '../../../domain/transfer_limits.ts';
import { createExpansionError } from '../notes.ts';

/** A row file holds parsed rows between two steps. Each line is a JSON array of rows. */

const MAX_ROW_FILE_LENGTH = 1024 * MEGABYTE;
const NEWLINE = 0x0a;
const READ_BYTES = 64 * 1024;

/** Rows per line of a row file, and so the work that a reader does between two yields. */
const BATCH_SIZE = 500;

/** Unlike `readline`, this reads no further than its consumer, which bounds memory. */
export async function* readBatches<Row>(filePath: string): AsyncGenerator<Row[]> {
  let lineParts: Buffer[] = [];
  for await (const chunk of createReadStream(filePath, { highWaterMark: READ_BYTES })) {
    let bytes = chunk as Buffer;
    for (let end = bytes.indexOf(NEWLINE); end >= 0; end = bytes.indexOf(NEWLINE)) {
      yield JSON.parse(Buffer.concat([...lineParts, bytes.subarray(0, end)]).toString()) as Row[];
      lineParts = [];
      bytes = bytes.subarray(end + 1);
    }
    lineParts.push(bytes);
  }
}

/** Collects rows and appends them to a row file in batches. `flush` writes the last one. */
export class RowFileWriter<Row> {
  private readonly filePath: string;
  private readonly serializedRows: string[] = [];
  private batchLength = 0;
  private fileLength = 0;

  constructor(filePath: string) {
    this.filePath = filePath;
  }

  async write(row: Row): Promise<void> {
    const text = JSON.stringify(row);
    this.serializedRows.push(text);
    this.batchLength += text.length;
    if (this.serializedRows.length >= BATCH_SIZE || this.batchLength >= MEGABYTE)
      await this.flush();
  }

  async flush(): Promise<void> {
    this.fileLength += this.batchLength;
    this.batchLength = 0;
    // A small workbook can repeat one long shared string in millions of cells.
    if (this.fileLength > MAX_ROW_FILE_LENGTH) throw createExpansionError(MAX_ROW_FILE_LENGTH);
    await appendFile(this.filePath, `[${this.serializedRows.splice(0).join()}]\n`);
  }
}
