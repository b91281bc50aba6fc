import { and, eq, isNotNull, lt, or } from 'drizzle-orm';

import type { Context } from '../../context.ts';
import { collections, items, photos } from '../../database/schema/index.ts';
import { TRASH_RETENTION_DAYS } from '../../domain/limits.ts';
import { purgeTrash } from '../trash/purge.ts';

const TRASH_RETENTION_MS = TRASH_RETENTION_DAYS * 24 * 60 * 60 * 1000;

/** Rows go before their files, so an interruption can leave a stray file but never a broken photo. */
export async function purgeDeletedContent(context: Context): Promise<void> {
  const { database, photoStorage } = context;
  const cutoff = new Date(Date.now() - TRASH_RETENTION_MS);
  const isExpired = or(lt(photos.deletedAt, cutoff), lt(items.deletedAt, cutoff));
  const expiredPhotos = await database
    .select({ id: photos.id, storageKey: photos.storageKey })
    .from(photos)
    .innerJoin(items, eq(items.id, photos.itemId))
    .where(and(isExpired, isNotNull(photos.storageKey)));

  try {
    await database.delete(photos).where(lt(photos.deletedAt, cutoff));
    await purgeTrash(context, cutoff);
  } finally {
    for (const { id, storageKey } of expiredPhotos) {
      // The row still exists if its item was restored meanwhile, or the purge failed before it.
      const isPurged = (await database.$count(photos, eq(photos.id, id))) === 0;
      if (isPurged && storageKey) await photoStorage.delete(storageKey);
    }
  }
}

export async function deleteCollectionFiles(context: Context, collectionId: string): Promise<void> {
  // A device may have created the collection again under its id before this job ran.
  if (await context.database.$count(collections, eq(collections.id, collectionId))) return;
  await context.photoStorage.deleteCollection(collectionId);
}
