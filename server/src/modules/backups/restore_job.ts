import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { runTransaction } from '../../database/connection.ts';
import { collections, imports } from '../../database/schema/index.ts';
import { addJob } from '../../jobs/add_job.ts';
import { createCollection } from '../collections/service.ts';
import { withDriveClient } from '../drive/connection.ts';
import { executeRun, type ImportRun, type RunPayload } from '../imports/import_run.ts';
import { getImport, type ImportRow } from '../imports/import_store.ts';
import { insertStructure } from '../imports/insert_structure.ts';
import { NoteLog } from '../imports/notes.ts';
import { scaleProgress } from '../imports/progress.ts';
import { readBatches, RowFileWriter } from '../imports/tables/row_file.ts';
import {
  createWorkspace,
  deleteWorkspace,
  getUploadPath,
  getWorkspacePath,
} from '../imports/workspace.ts';
import { createIdSequence } from '../items/storage/id_sequence.ts';
import { insertItemBatches, type NewItem } from '../items/storage/insert_items.ts';
import { backupItemSchema } from './backup_format.ts';
import { openDriveBackup, openUploadedBackup, type BackupSource } from './backup_source.ts';
import { parseBackup, parseBackupPart } from './parse_backup.ts';
import { restorePhotos } from './restore_photos.ts';
import { RestorePlan } from './restore_plan.ts';

export interface RestorePayload extends RunPayload {
  /** Without it, the backup is the workspace's upload. */
  driveFileId?: string;
}

export async function startRestore(
  context: Context,
  upload: Pick<ImportRow, 'id' | 'userId' | 'fileName'>,
  driveFileId?: string,
): Promise<ImportRow> {
  const run = { runId: randomUUID(), collectionId: randomUUID() };
  const payload: RestorePayload = { ...run, importId: upload.id, driveFileId };
  await runTransaction(context.database, async (transaction) => {
    await transaction.insert(imports).values({ ...upload, ...run, status: 'running' });
    await addJob(transaction, 'restore_backup', payload, { maxAttempts: 1 });
  });
  return getImport(context, upload.userId, upload.id);
}

/** A restore that does not commit leaves neither a collection nor a photo file. */
export async function runRestore(context: Context, payload: RestorePayload): Promise<void> {
  const { importId, collectionId, driveFileId } = payload;
  const uploadPath = getUploadPath(context, importId);
  await executeRun(context, payload, async (run) => {
    const restore = async (source: BackupSource): Promise<void> =>
      restoreCollection(context, run, collectionId, source).finally(() => source.close());
    if (driveFileId === undefined) return restore(await openUploadedBackup(uploadPath));
    await createWorkspace(context, importId);
    await withDriveClient(context, run.row.userId, async (client) =>
      restore(await openDriveBackup(client, driveFileId, uploadPath)),
    );
  });
  await deleteWorkspace(context, importId);
  const collectionCount = await context.database.$count(
    collections,
    eq(collections.id, collectionId),
  );
  if (collectionCount === 0) await context.photoStorage.deleteCollection(collectionId);
}

async function restoreCollection(
  context: Context,
  { row, reportProgress, complete }: ImportRun,
  collectionId: string,
  source: BackupSource,
): Promise<void> {
  const parsedPath = getWorkspacePath(context, row.id, 'parsed.rows');
  const stagedPath = getWorkspacePath(context, row.id, 'staged.rows');
  const header = await parseBackup(
    source.document,
    parsedPath,
    scaleProgress(reportProgress, 0, 0.1),
  );
  const plan = new RestorePlan(header, collectionId);

  const notes = new NoteLog();
  const totals = { newCount: 0, qtyHeld: 0, qtyWanted: 0, photoCount: 0 };
  const createId = createIdSequence();
  const writer = new RowFileWriter<NewItem>(stagedPath);
  for await (const entries of readBatches<unknown>(parsedPath)) {
    for (const entry of entries) {
      const location = `item ${++totals.newCount}`;
      const item = parseBackupPart(backupItemSchema, entry, location);
      const content = plan.toItemContent(item, location);
      const photos = await restorePhotos(context, collectionId, source, item.photos);
      item.photos
        .slice(photos.length)
        .forEach(() => notes.add('photo_missing', { value: item.name }));
      totals.qtyHeld += item.qtyHeld;
      totals.qtyWanted += item.qtyWanted;
      totals.photoCount += photos.length;
      await writer.write({
        id: createId(),
        photos,
        createdAt: item.createdAt,
        updatedAt: item.updatedAt,
        ...content,
      });
      await reportProgress(0.1 + (0.4 * totals.newCount) / header.itemCount);
    }
  }
  await writer.flush();

  async function* readStagedItems(): AsyncGenerator<NewItem[]> {
    let insertedCount = 0;
    for await (const newItems of readBatches<NewItem>(stagedPath)) {
      yield newItems;
      insertedCount += newItems.length;
      await reportProgress(0.5 + (0.5 * insertedCount) / (header.itemCount || 1));
    }
  }
  await createCollection(
    context,
    { userId: row.userId },
    { ...header.collection, id: collectionId },
    async (write) => {
      await insertStructure(write, plan.fields, plan.containers);
      await insertItemBatches(write, plan.fields, readStagedItems());
      await complete(write.transaction, {
        ...totals,
        changedCount: 0,
        unchangedCount: 0,
        containerCount: plan.containers.length,
        fieldCount: plan.fields.length,
        notices: notes.list(),
      });
    },
  );
}
