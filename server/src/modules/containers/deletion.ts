import { and, count, isNull, max, sql } from 'drizzle-orm';
import { containers, items } from '../../database/schema/index.ts';
import { isAnyId } from '../../database/sql.ts';
import { ApiError } from '../../http/api_error.ts';
import { trashItems } from '../items/storage/trash_items.ts';
import { getForeignRevision, getStamp } from '../sync/stamps.ts';
import type { Write } from '../sync/write.ts';
import { selectSubtreeIds } from './lookup.ts';

export interface ContainerDeletion {
  deletionId: string;
  /** The revision at which the author confirmed the counts. Without it, nothing is checked. */
  seenRevision?: number;
}

/**
 * Moves a container and its contents to the trash, unless another device changed any of them after
 * `seenRevision`. Deleting a container that is already in the trash succeeds and changes nothing.
 */
export async function deleteContainer(
  write: Write,
  id: string,
  { deletionId, seenRevision = Infinity }: ContainerDeletion,
): Promise<void> {
  const { transaction, collection, sessionId } = write;
  if (id === collection.id)
    throw new ApiError('root_container', 'The root container cannot be deleted.');
  const subtree = await transaction
    .select({
      id: containers.id,
      name: containers.name,
      foreignRevision: getForeignRevision(containers, sessionId).mapWith(Number),
    })
    .from(containers)
    .where(sql`${containers.id} = any(array${selectSubtreeIds(id)})`);
  const container = subtree.find((row) => row.id === id);
  if (!container) return;

  const subtreeIds = subtree.map((row) => row.id);
  const isInSubtree = isAnyId(items.containerId, subtreeIds);
  const [contents = { itemCount: 0, foreignRevision: 0 }] = await transaction
    .select({
      itemCount: count(),
      foreignRevision: max(getForeignRevision(items, sessionId)).mapWith(Number),
    })
    .from(items)
    .where(and(isInSubtree, isNull(items.deletedAt)));
  if ([contents, ...subtree].some((row) => row.foreignRevision > seenRevision)) {
    throw new ApiError(
      'container_changed',
      `Container ${id} changed after revision ${seenRevision}.`,
      {
        containerCount: subtree.length - 1,
        itemCount: contents.itemCount,
        revision: write.revision - 1,
      },
    );
  }

  const trashedItems = await trashItems(write, isInSubtree, deletionId);
  await transaction
    .update(containers)
    .set({ deletedAt: collection.updatedAt, deletionId, ...getStamp(containers, write) })
    .where(isAnyId(containers.id, subtreeIds));
  write.activity = {
    kind: 'container.delete',
    subjectId: id,
    subjectName: container.name,
    itemIds: trashedItems.map((item) => item.id),
  };
}
