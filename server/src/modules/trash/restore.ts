import { and, eq, sql } from 'drizzle-orm';
import { containers } from '../../database/schema/index.ts';
import { ApiError } from '../../http/api_error.ts';
import { restoreItems } from '../items/storage/trash_items.ts';
import { getStamp } from '../sync/stamps.ts';
import type { Write } from '../sync/write.ts';

/** Restores the rows of one deletion. A row whose parent stays in the trash goes to the root. */
export async function restoreDeletion(write: Write, deletionId: string): Promise<void> {
  const collectionId = write.collection.id;
  const isParentGone = sql`(
    select parent.deletion_id <> ${deletionId} from ${containers} as parent where parent.id = ${containers.parentId})`;
  const restoredContainers = await write.transaction
    .update(containers)
    .set({
      parentId: sql`case when ${isParentGone} then ${collectionId} else ${containers.parentId} end`,
      deletedAt: null,
      deletionId: null,
      ...getStamp(containers, write),
    })
    .where(and(eq(containers.collectionId, collectionId), eq(containers.deletionId, deletionId)))
    .returning({ id: containers.id, parentId: containers.parentId, name: containers.name });
  const restoredItems = await restoreItems(write, deletionId);
  if (restoredContainers.length + restoredItems.length === 0) {
    throw new ApiError('not_found', `Deletion ${deletionId} is not in the trash.`);
  }

  const containerIds = new Set<string | null>(restoredContainers.map(({ id }) => id));
  const topContainer = restoredContainers.find(({ parentId }) => !containerIds.has(parentId));
  const subject = topContainer ?? (restoredItems.length === 1 ? restoredItems[0] : undefined);
  write.activity = {
    kind: 'trash.restore',
    subjectId: subject?.id,
    subjectName: subject?.name ?? '',
    itemIds: restoredItems.map(({ id }) => id),
  };
}
