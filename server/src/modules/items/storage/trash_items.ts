import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';
import { containers, fieldValues, items, itemTags } from '../../../database/schema/index.ts';
import { isAnyId } from '../../../database/sql.ts';
import { getStamp } from '../../sync/stamps.ts';
import type { Write } from '../../sync/write.ts';
import { isLiveItem } from '../reading.ts';
import { adjustItemCount } from './item_count.ts';

export interface NamedRow {
  id: string;
  name: string;
}

/** Moves the live items that match `where` to the trash. Their versions stay the same. */
export async function trashItems(
  write: Write,
  where: SQL,
  deletionId: string,
): Promise<NamedRow[]> {
  const rows = await write.transaction
    .update(items)
    .set({ deletedAt: write.collection.updatedAt, deletionId, ...getStamp(items, write) })
    .where(and(isLiveItem(write.collection.id), where))
    .returning({ id: items.id, name: items.name });
  await adjustItemCount(write, -rows.length);
  return rows;
}

/** Restores the items of a deletion. One whose container is still in the trash goes to the root. */
export async function restoreItems(write: Write, deletionId: string): Promise<NamedRow[]> {
  const { transaction, collection } = write;
  const isInDeletion = and(eq(items.collectionId, collection.id), eq(items.deletionId, deletionId));
  const trashedContainers = transaction
    .select({ id: containers.id })
    .from(containers)
    .where(and(eq(containers.collectionId, collection.id), isNotNull(containers.deletedAt)));
  const orphans = await transaction
    .update(items)
    .set({ containerId: collection.id })
    .where(and(isInDeletion, inArray(items.containerId, trashedContainers)))
    .returning({ id: items.id });
  await transaction
    .update(fieldValues)
    .set({ containerId: collection.id })
    .where(
      isAnyId(
        fieldValues.itemId,
        orphans.map(({ id }) => id),
      ),
    );

  const rows = await transaction
    .update(items)
    .set({ deletedAt: null, deletionId: null, ...getStamp(items, write) })
    .where(isInDeletion)
    .returning({ id: items.id, name: items.name });
  await adjustItemCount(write, rows.length);
  return rows;
}

/** Deletes trashed items for good. */
export async function deleteItems(write: Write, ids: string[]): Promise<void> {
  await write.transaction.delete(fieldValues).where(isAnyId(fieldValues.itemId, ids));
  await write.transaction.delete(itemTags).where(isAnyId(itemTags.itemId, ids));
  await write.transaction.delete(items).where(isAnyId(items.id, ids));
}
