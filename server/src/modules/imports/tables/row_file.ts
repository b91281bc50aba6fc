import { createReadStream } from 'node:fs';
import { appendFile } from 'node:fs/promises';

/** A row file holds parsed rows between two steps. Each line is a JSON array of rows. */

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
  private readonly rows: Row[] = [];

  constructor(filePath: string) {
    this.filePath = filePath;
  }

  async write(row: Row): Promise<void> {
    this.rows.push(row);
    if (this.rows.length >= BATCH_SIZE) await this.flush();
  }

  async flush(): Promise<void> {
    await appendFile(this.filePath, `${JSON.stringify(this.rows.splice(0))}\n`);
  }
}
