import { eq, lt, type SQL } from 'drizzle-orm';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import { type Executor, runTransaction } from '../../database/connection.ts';
import { collections, photos } from '../../database/schema/index.ts';
import { isAnyId, splitIntoBatches } from '../../database/sql.ts';
import { TRASH_RETENTION_DAYS } from '../../domain/limits.ts';
import { addJob } from '../../jobs/add_job.ts';
import { purgeTrash } from '../trash/purge.ts';

export const DELETE_PHOTO_FILES_TASK = 'delete_photo_files';

const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * 24 * 60 * 60 * 1000;

const payloadSchema = z.object({ storageKeys: z.array(z.string()) });

/** The files go in a job of the same transaction, so a failure leaves no file without its row. */
async function purgePhotos(transaction: Executor, where: SQL): Promise<void> {
  const rows = await transaction
    .delete(photos)
    .where(where)
    .returning({ storageKey: photos.storageKey });
  for (const storageKeys of splitIntoBatches(rows.flatMap((row) => row.storageKey ?? []))) {
    await addJob(transaction, DELETE_PHOTO_FILES_TASK, { storageKeys });
  }
}

export async function purgeDeletedContent(context: Context): Promise<void> {
  const cutoff = new Date(Date.now() - TRASH_RETENTION_MS);
  await runTransaction(context.database, (transaction) =>
    purgePhotos(transaction, lt(photos.deletedAt, cutoff)),
  );
  await purgeTrash(context, cutoff, (write, itemIds) =>
    purgePhotos(write.transaction, isAnyId(photos.itemId, itemIds)),
  );
}

export async function deletePhotoFiles(context: Context, payload: unknown): Promise<void> {
  for (const storageKey of payloadSchema.parse(payload).storageKeys) {
    await context.photoStorage.delete(storageKey);
  }
}

export async function deleteCollectionFiles(context: Context, collectionId: string): Promise<void> {
  // A device may have created the collection again under its id before this job ran.
  if (await context.database.$count(collections, eq(collections.id, collectionId))) return;
  await context.photoStorage.deleteCollection(collectionId);
}
