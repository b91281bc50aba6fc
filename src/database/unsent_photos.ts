import { eq, sql } from 'drizzle-orm';

import type { Queryable } from './database';
import { items } from './schema/catalogue';
import { thumbnails, unsentPhotos, type UnsentPhoto } from './schema/photos';
import { drafts, pendingChanges } from './schema/sync';

/** Sorted by `displayIndex`, so covers upload first. Without `itemId`, those of every item. */
export function readUnsentPhotos(reader: Queryable, itemId?: string): Promise<UnsentPhoto[]> {
  return reader
    .select()
    .from(unsentPhotos)
    .where(itemId === undefined ? undefined : eq(unsentPhotos.itemId, itemId))
    .orderBy(unsentPhotos.displayIndex);
}

export async function updateUnsentPhoto(
  writer: Queryable,
  id: string,
  properties: Partial<UnsentPhoto>,
): Promise<void> {
  await writer.update(unsentPhotos).set(properties).where(eq(unsentPhotos.id, id));
}

export async function deleteUnsentPhoto(writer: Queryable, id: string): Promise<void> {
  await writer.delete(unsentPhotos).where(eq(unsentPhotos.id, id));
}

/** Fails each photo whose item is gone, unless a problem can still create that item. */
export async function failOrphanedPhotos(writer: Queryable): Promise<void> {
  await writer.run(sql`UPDATE ${unsentPhotos} SET error_code = 'not_found'
    WHERE error_code IS NULL
      AND NOT EXISTS (SELECT 1 FROM ${items} WHERE id = item_id)
      AND item_id NOT IN (
        SELECT change ->> 'id' FROM ${pendingChanges} WHERE change ->> 'kind' = 'item.create')`);
}

export interface UnsentPhotoEdits {
  collectionId: string;
  itemId: string;
  addedIds: string[];
  removedIds: string[];
  /** Every photo of the item, sent or not, in display order. */
  finalIds: string[];
}

export async function writeUnsentPhotoEdits(
  transaction: Queryable,
  { collectionId, itemId, addedIds, removedIds, finalIds }: UnsentPhotoEdits,
): Promise<void> {
  for (const id of removedIds) await deleteUnsentPhoto(transaction, id);
  for (const [displayIndex, id] of finalIds.entries()) {
    if (addedIds.includes(id)) {
      await transaction
        .insert(unsentPhotos)
        .values({ id, collectionId, itemId, displayIndex })
        .onConflictDoUpdate({ target: unsentPhotos.id, set: { itemId, displayIndex } });
    } else {
      await updateUnsentPhoto(transaction, id, { displayIndex });
    }
  }
}

/** Whether an original file awaits its upload, stands in for its thumbnail, or belongs to a draft. */
export async function isOriginalInUse(reader: Queryable, photoId: string): Promise<boolean> {
  const [isInUse] = await reader.get<[number]>(sql`SELECT
    EXISTS (SELECT 1 FROM ${unsentPhotos} WHERE id = ${photoId})
    OR EXISTS (SELECT 1 FROM ${thumbnails} WHERE photo_id = ${photoId} AND NOT is_stored)
    OR EXISTS (SELECT 1 FROM ${drafts} WHERE instr(value, ${photoId}))`);
  return isInUse === 1;
}
