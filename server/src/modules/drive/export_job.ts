import { createReadStream } from 'node:fs';
import { stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { driveBackups, exportLogs } from '../../database/schema/index.ts';
import { buildExportName } from '../../domain/export_names.ts';
import { toApiError } from '../../http/error_handler.ts';
import { DriveError, type DriveClient } from '../../integrations/drive/drive.ts';
import { createCsvSerializer } from '../backups/csv_serializer.ts';
import { createJsonSerializer } from '../backups/json_serializer.ts';
import { writeExport, type ExportResult } from '../backups/write_export.ts';
import {
  createProgressReporter,
  JobCancelledError,
  scaleProgress,
  type ReportProgress,
} from '../imports/progress.ts';
import { createWorkspace, deleteWorkspace, getWorkspacePath } from '../imports/workspace.ts';
import { withDriveClient } from './connection.ts';
import { exportErrorSchema } from './schemas.ts';
import { matchBackup, updateBackup, type BackupKey } from './service.ts';

/** The JSON document is last, so that a restore never finds one before its photos. */
const DOCUMENTS = [
  { extension: 'csv', mimeType: 'text/csv', createSerializer: createCsvSerializer },
  { extension: 'json', mimeType: 'application/json', createSerializer: createJsonSerializer },
];

const PHOTO_UPLOAD_CONCURRENCY = 4;

interface Upload extends ExportResult {
  client: DriveClient;
  files: ((typeof DOCUMENTS)[number] & { path: string })[];
  reportProgress: ReportProgress;
}

/** Exports a collection to Drive, and records the outcome in the log row `logId`. */
export async function runDriveExport(context: Context, logId: string): Promise<void> {
  const isRunningLog = and(eq(exportLogs.id, logId), eq(exportLogs.status, 'running'));
  const updateLog = (values: Partial<typeof exportLogs.$inferSelect>): Promise<unknown[]> =>
    context.database
      .update(exportLogs)
      .set({ ...values, heartbeatAt: sql`now()` })
      .where(isRunningLog)
      .returning({ id: exportLogs.id });

  const [log] = await context.database.select().from(exportLogs).where(isRunningLog);
  if (!log) return;
  const key = { userId: log.userId, collectionId: log.collectionId };
  const reportProgress = createProgressReporter((progress) => updateLog({ progress }));
  const files = DOCUMENTS.map((document) => ({
    ...document,
    path: getWorkspacePath(context, logId, document.extension),
  }));
  try {
    await reportProgress(0);
    await createWorkspace(context, logId);
    await withDriveClient(context, key.userId, async (client) => {
      const result = await writeExport(context, {
        ...key,
        files,
        reportProgress: scaleProgress(reportProgress, 0, 0.2),
      });
      await uploadBackup(context, key, {
        ...result,
        client,
        files,
        reportProgress: scaleProgress(reportProgress, 0.2, 1),
      });
      await updateBackup(context, key, {
        exportedRevision: result.collection.revision,
        exportedAt: new Date(),
      });
    });
    await updateLog({ status: 'ok', progress: 1 });
  } catch (error) {
    if (error instanceof JobCancelledError) return;
    context.logger.warn({ err: error }, 'Drive export failed');
    await updateLog({
      status: 'failed',
      error: exportErrorSchema.catch('interrupted').parse(toApiError(error).code),
    });
  } finally {
    await deleteWorkspace(context, logId);
  }
}

/** A folder that is deleted during the upload is created again, once. */
async function uploadBackup(context: Context, key: BackupKey, upload: Upload): Promise<void> {
  try {
    await uploadToFolder(context, await ensureFolder(context, key, upload), upload);
  } catch (error) {
    if (!(error instanceof DriveError && error.failure === 'not_found')) throw error;
    await uploadToFolder(context, await ensureFolder(context, key, upload), upload);
  }
}

async function ensureFolder(
  context: Context,
  key: BackupKey,
  { client, collection }: Upload,
): Promise<string> {
  const [backup] = await context.database
    .select()
    .from(driveBackups)
    .where(matchBackup(driveBackups, key));
  if (backup?.folderId && (await client.getFile(backup.folderId))) return backup.folderId;
  const folderId = await client.createFolder(`Vitrine – ${collection.name}`);
  await updateBackup(context, key, { folderId });
  return folderId;
}

async function uploadToFolder(context: Context, folderId: string, upload: Upload): Promise<void> {
  const { client, collection, files, reportProgress } = upload;
  const presentNames = new Set<string>();
  for await (const { name } of client.listFiles({ folderId })) presentNames.add(name);
  const photos = upload.photos.filter(({ fileName }) => !presentNames.has(fileName));
  const fileCount = photos.length + files.length;

  for (let start = 0; start < photos.length; start += PHOTO_UPLOAD_CONCURRENCY) {
    await reportProgress(start / fileCount);
    const batch = photos.slice(start, start + PHOTO_UPLOAD_CONCURRENCY);
    await Promise.all(batch.map((photo) => uploadPhoto(context, client, folderId, photo)));
  }
  const now = new Date();
  const baseName = `${buildExportName(collection.name, now)} ${now.toISOString().slice(11, 19).replaceAll(':', '.')}`;
  for (const [index, { path, extension, mimeType }] of files.entries()) {
    const { size: byteCount } = await stat(path);
    await client.uploadFile({
      folderId,
      name: `${baseName}.${extension}`,
      mimeType,
      byteCount,
      async readRange(start, end) {
        await reportProgress((photos.length + index + start / byteCount) / fileCount);
        return buffer(createReadStream(path, { start, end: end - 1 }));
      },
    });
  }
}

async function uploadPhoto(
  context: Context,
  client: DriveClient,
  folderId: string,
  { fileName, storageKey }: ExportResult['photos'][number],
): Promise<void> {
  const image = await context.photoStorage.open(storageKey, 'full');
  if (!image) return;
  const bytes = await buffer(image.stream);
  await client.uploadFile({
    folderId,
    name: fileName,
    mimeType: 'image/jpeg',
    byteCount: bytes.length,
    readRange: async (start, end) => bytes.subarray(start, end),
  });
}
