import { buffer } from 'node:stream/consumers';
import yauzl from 'yauzl';
import { ZipFile } from 'yazl';

const DIRECTORY_ENTRY_SIGNATURE = Buffer.from('504b0102', 'hex');
const EXPANDED_SIZE_OFFSET = 24;

export function createArchive(entries: Record<string, Buffer>): Promise<Buffer> {
  const archive = new ZipFile();
  for (const [name, content] of Object.entries(entries)) archive.addBuffer(content, name);
  archive.end();
  return buffer(archive.outputStream);
}

export async function readArchive(bytes: Buffer): Promise<Record<string, Buffer>> {
  const archive = await yauzl.fromBufferPromise(bytes);
  const entries: Record<string, Buffer> = {};
  for await (const entry of archive.eachEntry()) {
    entries[entry.fileName] = await buffer(await archive.openReadStreamPromise(entry));
  }
  return entries;
}

/** A small archive whose two entries each declare that they expand to 4 GB. */
export async function createOversizedArchive(): Promise<Buffer> {
  const bytes = await createArchive({ 'a.json': Buffer.alloc(100), 'b.xml': Buffer.alloc(100) });
  for (const offset of [
    bytes.indexOf(DIRECTORY_ENTRY_SIGNATURE),
    bytes.lastIndexOf(DIRECTORY_ENTRY_SIGNATURE),
  ]) {
    bytes.writeUInt32LE(4_000_000_000, offset + EXPANDED_SIZE_OFFSET);
  }
  return bytes;
}
