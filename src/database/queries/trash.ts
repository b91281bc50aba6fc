import { sql } from 'drizzle-orm';

import { TRASH_RETENTION_DAYS } from '@domain/limits';
import type { Item, Timestamp } from '@domain/model';
import { indexById } from '@domain/tree';

import type { Queryable } from '../database';
import { type PathEntry, readContainerPaths } from './container_paths';
import { readItemsByIds } from './items';

const MILLISECONDS_PER_DAY = 24 * 60 * 60 * 1000;

/** The rows of one deletion, which are restored together. */
export interface TrashEntry {
  deletionId: string;
  deletedAt: Timestamp;
  /** Whole days until the rows are purged, at least 1. */
  remainingDays: number;
  /** The deleted container, or `null` when only items were deleted. */
  containerName: string | null;
  /** Containers inside the deleted container. */
  containerCount: number;
  itemCount: number;
  /** One of the deleted items. */
  sampleItem: Item | null;
  /** Where the container or `sampleItem` was. */
  path: PathEntry[];
}

type DeletionRow = [
  deletionId: string,
  deletedAt: Timestamp,
  itemCount: number,
  containerCount: number,
  sampleItemId: string | null,
  topContainerId: string | null,
];

function readDeletions(
  reader: Queryable,
  collectionId: string,
  cutoff: Timestamp,
  limit: number,
): Promise<DeletionRow[]> {
  return reader.values<DeletionRow>(sql`
    SELECT deletion_id, max(deleted_at), count(item_id), count(container_id), min(item_id),
      min(top_container_id)
    FROM (
      SELECT deletion_id, deleted_at, id AS item_id, NULL AS container_id, NULL AS top_container_id
      FROM items WHERE collection_id = ${collectionId} AND deleted_at > ${cutoff}
      UNION ALL
      SELECT child.deletion_id, child.deleted_at, NULL, child.id,
        iif(parent.deletion_id IS child.deletion_id, NULL, child.id)
      FROM containers child LEFT JOIN containers parent ON parent.id = child.parent_id
      WHERE child.collection_id = ${collectionId} AND child.deleted_at > ${cutoff}
    )
    GROUP BY deletion_id ORDER BY 2 DESC, 1 LIMIT ${limit}
  `);
}

/** The latest `limit` deletions that can still be restored at `now`, newest first. */
export async function readTrash(
  reader: Queryable,
  collectionId: string,
  now: Date,
  limit: number,
): Promise<TrashEntry[]> {
  const cutoffTime = now.getTime() - TRASH_RETENTION_DAYS * MILLISECONDS_PER_DAY;
  const rows = await readDeletions(reader, collectionId, new Date(cutoffTime).toISOString(), limit);
  const sampleItems = await readItemsByIds(
    reader,
    rows.flatMap(([, , , , itemId]) => itemId ?? []),
  );
  const paths = await readContainerPaths(reader, [
    ...rows.flatMap(([, , , , , topContainerId]) => topContainerId ?? []),
    ...sampleItems.map((item) => item.containerId),
  ]);
  const itemsById = indexById(sampleItems);

  return rows.map(([deletionId, deletedAt, itemCount, containerCount, itemId, topContainerId]) => {
    const sampleItem = itemsById.get(itemId ?? '') ?? null;
    const path = paths.get(topContainerId ?? sampleItem?.containerId ?? '') ?? [];
    const remainingDays = Math.ceil((Date.parse(deletedAt) - cutoffTime) / MILLISECONDS_PER_DAY);
    return {
      deletionId,
      deletedAt,
      remainingDays: Math.min(remainingDays, TRASH_RETENTION_DAYS),
      containerName: topContainerId === null ? null : (path.at(-1)?.name ?? null),
      containerCount: Math.max(0, containerCount - 1),
      itemCount,
      sampleItem,
      path: topContainerId === null ? path : path.slice(0, -1),
    };
  });
}
