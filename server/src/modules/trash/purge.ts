import { and, eq, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { activities, collections, containers, items } from '../../database/schema/index.ts';
import { isAnyId } from '../../database/sql.ts';
import { deleteItems } from '../items/storage/trash_items.ts';
import { addTombstones } from '../sync/stamps.ts';
import { type Write, writeCollection } from '../sync/write.ts';

/** Runs inside the purging transaction, while the items and their photos still exist. */
export type PurgeCallback = (write: Write, itemIds: string[]) => Promise<void>;

/** A row never enters the trash after its parent, so no row that remains loses its parent. */
async function purgeCollection(
  write: Write,
  cutoff: Date,
  beforeDelete?: PurgeCallback,
): Promise<void> {
  const { transaction, collection } = write;
  const expiredItems = await transaction
    .select({ id: items.id })
    .from(items)
    .where(and(eq(items.collectionId, collection.id), lt(items.deletedAt, cutoff)));
  const itemIds = expiredItems.map(({ id }) => id);
  await beforeDelete?.(write, itemIds);
  await deleteItems(write, itemIds);
  const purgedContainers = await transaction
    .delete(containers)
    .where(and(eq(containers.collectionId, collection.id), lt(containers.deletedAt, cutoff)))
    .returning({ id: containers.id });
  const containerIds = purgedContainers.map(({ id }) => id);

  await transaction
    .delete(activities)
    .where(
      and(
        eq(activities.collectionId, collection.id),
        isAnyId(activities.subjectId, [...itemIds, ...containerIds]),
      ),
    );
  await addTombstones(write, 'items', itemIds);
  await addTombstones(write, 'containers', containerIds);
}

/** Deletes for good, with their history, the items and containers that were trashed before `cutoff`. */
export async function purgeTrash(
  context: Context,
  cutoff: Date,
  beforeDelete?: PurgeCallback,
): Promise<void> {
  const expiredCollections = await context.database
    .select({ id: collections.id, ownerId: collections.ownerId })
    .from(collections).where(sql`${collections.id} in (
      select collection_id from ${items} where deletion_id is not null and deleted_at < ${cutoff}
      union
      select collection_id from ${containers} where deletion_id is not null and deleted_at < ${cutoff})`);
  for (const { id, ownerId } of expiredCollections) {
    const target = { type: 'collection', id, permission: null, keepsUpdatedAt: true } as const;
    await writeCollection(context, { userId: ownerId }, target, (write) =>
      purgeCollection(write, cutoff, beforeDelete),
    );
  }
}
