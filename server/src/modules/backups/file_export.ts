import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { Readable } from 'node:stream';
import { ZipFile } from 'yazl';
import type { Context } from '../../context.ts';
import { buildExportName } from '../../domain/export_names.ts';
import { createWorkspace, deleteWorkspace, getWorkspacePath } from '../imports/workspace.ts';
import { BACKUP_DOCUMENT_NAME } from './backup_format.ts';
import { createCsvSerializer } from './csv_serializer.ts';
import { createJsonSerializer } from './json_serializer.ts';
import { writeExport, type ExportResult } from './write_export.ts';

export const EXPORT_FORMATS = ['csv', 'zip'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export interface ExportFile {
  fileName: string;
  mimeType: string;
  stream: Readable;
}

const FORMATS = {
  csv: { mimeType: 'text/csv; charset=utf-8', createSerializer: createCsvSerializer },
  zip: { mimeType: 'application/zip', createSerializer: createJsonSerializer },
};

/** The temporary file behind `stream` is deleted when the stream closes. */
export async function exportFile(
  context: Context,
  userId: string,
  collectionId: string,
  format: ExportFormat,
): Promise<ExportFile> {
  const { mimeType, createSerializer } = FORMATS[format];
  const workspaceId = randomUUID();
  const path = getWorkspacePath(context, workspaceId, 'export');
  const cleanUp = (): Promise<void> =>
    deleteWorkspace(context, workspaceId).catch((err: unknown) =>
      context.logger.warn({ err }, 'cleanup failed'),
    );
  await createWorkspace(context, workspaceId);
  try {
    const { collection, photos } = await writeExport(context, {
      userId,
      collectionId,
      files: [{ path, createSerializer }],
    });
    const stream = format === 'csv' ? createReadStream(path) : createArchive(context, path, photos);
    stream.once('close', () => void cleanUp());
    return {
      fileName: `${buildExportName(collection.name, new Date())}.${format}`,
      mimeType,
      stream,
    };
  } catch (error) {
    await cleanUp();
    throw error;
  }
}

/** Opens one file at a time. A photo whose file is gone becomes an empty entry, which a restore reports. */
function createArchive(
  context: Context,
  documentPath: string,
  photos: ExportResult['photos'],
): Readable {
  const archive = new ZipFile();
  const output = archive.outputStream as Readable;
  let source: Readable | undefined;
  const addEntry = (name: string, compress: boolean, open: () => Promise<Readable>): void =>
    archive.addReadStreamLazy(name, { compress }, (callback) => {
      open().then(
        (stream) => {
          source = stream.once('error', (error) => output.destroy(error));
          if (output.destroyed) stream.destroy();
          else callback(null, stream);
        },
        (error: Error) => output.destroy(error),
      );
    });

  addEntry(BACKUP_DOCUMENT_NAME, true, async () => createReadStream(documentPath));
  for (const { fileName, storageKey } of photos) {
    addEntry(`photos/${fileName}`, false, async () => {
      const image = await context.photoStorage.open(storageKey, 'full');
      return image?.stream ?? Readable.from([]);
    });
  }
  archive.on('error', (error: Error) => output.destroy(error));
  archive.end();
  return output.once('close', () => source?.destroy());
}
