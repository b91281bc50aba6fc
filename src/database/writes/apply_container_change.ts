import { and, eq, isNotNull } from 'drizzle-orm';

import type { TrashState } from '@domain/model';
import { getNextPosition } from '@domain/positions';
import { getSubtreeIds, indexById, wouldCreateCycle } from '@domain/tree';

import { containers, items } from '../schema/catalogue';
import type { ChangeOf, ChangeOrigin } from './change_origin';
import type { CollectionRows } from './collection_rows';

const NOT_DELETED: TrashState = { deletedAt: null, deletionId: null };

export async function isLiveContainer(rows: CollectionRows, id: string): Promise<boolean> {
  return (await rows.containers.get(id))?.deletedAt === null;
}

export async function isMoveIntoItself(
  rows: CollectionRows,
  id: string,
  parentId: string | undefined,
): Promise<boolean> {
  if (parentId === undefined) return false;
  return wouldCreateCycle(indexById(await rows.containers.getAll()), id, parentId);
}

async function getNextChildPosition(rows: CollectionRows, parentId: string): Promise<number> {
  const siblings = await rows.containers.find(
    eq(containers.parentId, parentId),
    (container) => container.parentId === parentId,
  );
  return getNextPosition(siblings.reduce((last, { position }) => Math.max(last, position), 0));
}

async function deleteSubtree(rows: CollectionRows, id: string, trash: TrashState): Promise<void> {
  if (!(await isLiveContainer(rows, id))) return;
  const liveContainers = (await rows.containers.getAll()).filter(({ deletedAt }) => !deletedAt);
  const subtreeIds = getSubtreeIds(liveContainers, id);
  for (const container of await rows.containers.getMany(subtreeIds)) {
    rows.containers.replace({ ...container, ...trash });
  }
  for (const item of await rows.findItemsIn(subtreeIds)) rows.items.replace({ ...item, ...trash });
}

export async function applyContainerChange(
  rows: CollectionRows,
  change: ChangeOf<`container.${string}`>,
  { queuedAt }: ChangeOrigin,
): Promise<void> {
  switch (change.kind) {
    case 'container.create':
      return rows.containers.insert({
        ...change.properties,
        ...NOT_DELETED,
        id: change.id,
        collectionId: rows.collectionId,
        position: await getNextChildPosition(rows, change.properties.parentId),
      });
    case 'container.update':
      // A pulled move can turn a pending one into a cycle, which would hide both containers.
      if (await isMoveIntoItself(rows, change.id, change.properties.parentId)) return;
      return rows.containers.update(change.id, () => change.properties);
    case 'container.delete':
      return deleteSubtree(rows, change.id, { deletedAt: queuedAt, deletionId: change.deletionId });
  }
}

/** A row whose parent is still in the trash returns to the root container. */
export async function restoreFromTrash(rows: CollectionRows, deletionId: string): Promise<void> {
  const { collectionId } = rows;
  const isInDeletion = (row: TrashState): boolean => row.deletionId === deletionId;
  const deletedContainers = (await rows.containers.getAll()).filter(isInDeletion);
  const deletedItems = await rows.items.find(
    and(
      eq(items.collectionId, collectionId),
      isNotNull(items.deletedAt),
      eq(items.deletionId, deletionId),
    ),
    isInDeletion,
  );

  const liveIds = new Set<string | null>(
    rows.containers
      .getLoaded()
      .filter((container) => container.deletedAt === null || isInDeletion(container))
      .map(({ id }) => id),
  );
  for (const container of deletedContainers) {
    const parentId = liveIds.has(container.parentId) ? container.parentId : collectionId;
    rows.containers.replace({ ...container, ...NOT_DELETED, parentId });
  }
  for (const item of deletedItems) {
    const containerId = liveIds.has(item.containerId) ? item.containerId : collectionId;
    rows.items.replace({ ...item, ...NOT_DELETED, containerId });
  }
}
