import { createReadStream, createWriteStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { MAX_PHOTO_BYTES } from '../../domain/photos.ts';
import {
  formatMegabytes,
  MAX_BACKUP_BYTES,
  MAX_BACKUP_DOCUMENT_BYTES,
} from '../../domain/transfer_limits.ts';
import type { DriveClient, DriveFile } from '../../integrations/drive/drive.ts';
import { ImportError } from '../imports/notes.ts';
import { isZipFile, ZipArchive } from './zip_archive.ts';

/** Where a restore reads from: an archive, a lone JSON file, or a Drive folder. */
export interface BackupSource {
  document: { stream: Readable; byteCount: number };
  /** Resolves to `null` when the photo is missing, damaged or over the size limit. */
  readPhoto: (fileName: string) => Promise<Buffer | null>;
  close: () => void;
}

export async function openUploadedBackup(filePath: string): Promise<BackupSource> {
  if (await isZipFile(filePath)) return openArchive(filePath);
  const { size } = await stat(filePath);
  const stream = createReadStream(filePath);
  return {
    document: { stream, byteCount: size },
    readPhoto: async () => null,
    close: () => stream.destroy(),
  };
}

/** A downloaded Drive folder is an archive too; the last of its dated documents is the newest. */
async function openArchive(filePath: string): Promise<BackupSource> {
  const archive = await ZipArchive.open(filePath, MAX_BACKUP_BYTES).catch((error: unknown) => {
    throw error instanceof ImportError
      ? error
      : new ImportError('invalid_backup', { value: 'the archive is cut off' });
  });
  const documentName = archive
    .listEntryNames()
    .filter((name) => /^[^.].*\.json$/.test(name))
    .sort()
    .at(-1);
  const document = await archive.openEntry(documentName ?? '').catch(() => null);
  if (!document) {
    archive.close();
    throw new ImportError('not_a_backup');
  }
  return {
    document,
    async readPhoto(fileName) {
      const entry = await archive.openEntry(fileName).catch(() => null);
      if (entry && entry.byteCount <= MAX_PHOTO_BYTES)
        return buffer(entry.stream).catch(() => null);
      entry?.stream.destroy();
      return null;
    },
    close() {
      document.stream.destroy();
      archive.close();
    },
  };
}

/** Downloads the document to `filePath` first, so that reading it cannot outlast a request timeout. */
export async function openDriveBackup(
  client: DriveClient,
  fileId: string,
  filePath: string,
): Promise<BackupSource> {
  const file = await client.getFile(fileId);
  if (!file) throw new ImportError('drive_unavailable');
  assertDocumentSize(file.byteCount);
  await pipeline(await client.downloadFile(fileId), createWriteStream(filePath));

  const filesByName = new Map<string, DriveFile>();
  for await (const sibling of file.folderId ? client.listFiles({ folderId: file.folderId }) : []) {
    filesByName.set(sibling.name, sibling);
  }
  return {
    ...(await openUploadedBackup(filePath)),
    async readPhoto(fileName) {
      const photo = filesByName.get(fileName);
      return photo && photo.byteCount <= MAX_PHOTO_BYTES
        ? buffer(await client.downloadFile(photo.id))
        : null;
    },
  };
}

export function assertDocumentSize(byteCount: number): void {
  if (byteCount > MAX_BACKUP_DOCUMENT_BYTES) {
    throw new ImportError('too_large', {
      value: `${formatMegabytes(MAX_BACKUP_DOCUMENT_BYTES)} without photos`,
    });
  }
}
