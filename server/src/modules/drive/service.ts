import { and, desc, eq, isNull, lt, ne, or, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/connection.ts';
import { collections, driveBackups, exportLogs } from '../../database/schema/index.ts';
import { ApiError, requireFound } from '../../http/api_error.ts';
import type { DriveFile } from '../../integrations/drive/drive.ts';
import { addJob } from '../../jobs/add_job.ts';
import { authorize } from '../collections/access.ts';
import { isStale } from '../imports/progress.ts';
import { requireDrive, withDriveClient } from './connection.ts';
import type { BackupState, ExportLog } from './schemas.ts';

/** One user's backup of one collection. */
export interface BackupKey {
  userId: string;
  collectionId: string;
}

const LISTED_LOG_COUNT = 5;
const LISTED_BACKUP_COUNT = 200;

export function matchBackup(
  table: typeof driveBackups | typeof exportLogs,
  key: BackupKey,
): SQL | undefined {
  return and(eq(table.collectionId, key.collectionId), eq(table.userId, key.userId));
}

export async function getBackupState(context: Context, key: BackupKey): Promise<BackupState> {
  await authorize(context.database, key.userId, key.collectionId, 'manageCollection');
  await context.database
    .update(exportLogs)
    .set({ status: 'failed', error: 'interrupted' })
    .where(
      and(
        matchBackup(exportLogs, key),
        eq(exportLogs.status, 'running'),
        isStale(exportLogs.heartbeatAt),
      ),
    );
  const logs = await context.database
    .select()
    .from(exportLogs)
    .where(matchBackup(exportLogs, key))
    .orderBy(desc(exportLogs.at))
    .limit(LISTED_LOG_COUNT);
  const [backup] = await context.database
    .select()
    .from(driveBackups)
    .where(matchBackup(driveBackups, key));
  return {
    isWeekly: backup?.isWeekly ?? false,
    lastExportedAt: backup?.exportedAt?.toISOString() ?? null,
    logs: logs.map((log) => ({ ...log, at: log.at.toISOString() })),
  };
}

export async function updateBackup(
  context: Context,
  key: BackupKey,
  values: Partial<typeof driveBackups.$inferSelect>,
): Promise<void> {
  await context.database
    .insert(driveBackups)
    .values({ ...key, ...values })
    .onConflictDoUpdate({ target: [driveBackups.collectionId, driveBackups.userId], set: values });
}

export async function setWeeklyBackup(
  context: Context,
  key: BackupKey,
  isWeekly: boolean,
): Promise<BackupState> {
  await authorize(context.database, key.userId, key.collectionId, 'manageCollection');
  await updateBackup(context, key, { isWeekly });
  return getBackupState(context, key);
}

/** Returns the running export, which is an earlier one if that has not finished. */
export async function startExport(
  context: Context,
  key: BackupKey,
  isAutomatic: boolean,
): Promise<ExportLog> {
  await getBackupState(context, key);
  requireDrive(context);
  await runTransaction(context.database, async (transaction) => {
    const [log] = await transaction
      .insert(exportLogs)
      .values({ ...key, status: 'running', isAutomatic })
      .onConflictDoNothing()
      .returning();
    if (log) await addJob(transaction, 'export_to_drive', { logId: log.id }, { maxAttempts: 1 });
  });
  return requireFound((await getBackupState(context, key)).logs[0], 'The export');
}

/** The job stops at its next progress report. Photos that it has uploaded serve the next export. */
export async function cancelExport(context: Context, key: BackupKey): Promise<BackupState> {
  await context.database
    .delete(exportLogs)
    .where(and(matchBackup(exportLogs, key), eq(exportLogs.status, 'running')));
  return getBackupState(context, key);
}

/** Runs daily, so a failed export is tried again the next day. */
export async function startWeeklyExports(context: Context): Promise<void> {
  if (!context.drive) return;
  const dueBackups = await context.database
    .select({ userId: driveBackups.userId, collectionId: driveBackups.collectionId })
    .from(driveBackups)
    .innerJoin(collections, eq(collections.id, driveBackups.collectionId))
    .where(
      and(
        eq(driveBackups.isWeekly, true),
        ne(driveBackups.exportedRevision, collections.revision),
        or(
          isNull(driveBackups.exportedAt),
          lt(driveBackups.exportedAt, sql`now() - interval '6 days 12 hours'`),
        ),
      ),
    );
  for (const key of dueBackups) {
    try {
      await startExport(context, key, true);
    } catch (error) {
      // The user has left the collection or is no longer one of its admins.
      if (!(error instanceof ApiError)) throw error;
      await context.database.delete(driveBackups).where(matchBackup(driveBackups, key));
    }
  }
}

export function listDriveBackups(context: Context, userId: string): Promise<DriveFile[]> {
  return withDriveClient(context, userId, async (client) => {
    const files: DriveFile[] = [];
    for await (const file of client.listFiles({ mimeType: 'application/json' })) {
      if (files.push(file) === LISTED_BACKUP_COUNT) break;
    }
    return files;
  });
}
