import { createReadStream } from 'node:fs';
import { basename } from 'node:path';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';

import yauzl, { type Entry, type ZipFile } from 'yauzl';

import { createExpansionError } from '../imports/notes.ts';

const ZIP_SIGNATURE = '504b0304';
const MAX_ENTRY_COUNT = 200_000;

/** The first four bytes of a file, in hexadecimal. */
export async function readSignature(filePath: string): Promise<string> {
  return (await buffer(createReadStream(filePath, { end: 3 }))).toString('hex');
}

export async function isZipFile(filePath: string): Promise<boolean> {
  return (await readSignature(filePath)) === ZIP_SIGNATURE;
}

/** A ZIP file's entries by base name. Reading an entry fails if it outgrows its declared size. */
export class ZipArchive {
  private readonly zipFile: ZipFile;
  private readonly entriesByName: Map<string, Entry>;

  private constructor(zipFile: ZipFile, entriesByName: Map<string, Entry>) {
    this.zipFile = zipFile;
    this.entriesByName = entriesByName;
  }

  /** Refuses an archive whose entries exceed `maxExpandedBytes`, without expanding any. */
  static async open(filePath: string, maxExpandedBytes: number): Promise<ZipArchive> {
    const zipFile = await yauzl.openPromise(filePath, { autoClose: false });
    try {
      const entriesByName = new Map<string, Entry>();
      let expandedBytes = 0;
      for await (const entry of zipFile.eachEntry()) {
        expandedBytes += entry.uncompressedSize;
        if (expandedBytes > maxExpandedBytes || zipFile.entryCount > MAX_ENTRY_COUNT) {
          throw createExpansionError(maxExpandedBytes);
        }
        entriesByName.set(basename(entry.fileName), entry);
      }
      return new ZipArchive(zipFile, entriesByName);
    } catch (error) {
      zipFile.close();
      throw error;
    }
  }

  listEntryNames(): string[] {
    return [...this.entriesByName.keys()];
  }

  async openEntry(name: string): Promise<{ stream: Readable; byteCount: number } | null> {
    const entry = this.entriesByName.get(name);
    if (!entry) return null;
    const stream = await this.zipFile.openReadStreamPromise(entry);
    return { stream, byteCount: entry.uncompressedSize };
  }

  close(): void {
    this.zipFile.close();
  }
}
