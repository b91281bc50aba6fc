import { eq, sql } from 'drizzle-orm';

import type { Container } from '@domain/model';

import type { Queryable } from '../database';
import { containerColumns, containers } from '../schema/catalogue';
import { selectSubtreeIds } from './conditions';
import { type PathEntry, readContainerPaths } from './container_paths';

/** All counts except `directItemCount` cover the container's subtree. */
export interface ContainerDetails extends Container {
  /** Omits the root container and ends with this one, so its length is the depth. */
  path: PathEntry[];
  itemCount: number;
  directItemCount: number;
  pieceCount: number;
  restockCount: number;
  /** Descendants, without the container itself. */
  containerCount: number;
}

export interface ChildContainer extends PathEntry {
  /** Items in the whole subtree. */
  itemCount: number;
  /** Direct child containers. */
  childCount: number;
}

export async function readContainerDetails(
  reader: Queryable,
  containerId: string,
): Promise<ContainerDetails | null> {
  const [container] = await reader
    .select(containerColumns)
    .from(containers)
    .where(eq(containers.id, containerId));
  if (!container) return null;

  const [totals] = await reader
    .select({
      itemCount: sql<number>`total(item_count)`,
      directItemCount: sql<number>`total(item_count) FILTER (WHERE id = ${containerId})`,
      pieceCount: sql<number>`total(piece_count)`,
      restockCount: sql<number>`total(restock_count)`,
      containerCount: sql<number>`count(*) - 1`,
    })
    .from(sql`${selectSubtreeIds(containerId)} LEFT JOIN container_totals ON container_id = id`);
  const paths = await readContainerPaths(reader, [containerId]);
  return totals ? { ...container, ...totals, path: paths.get(containerId) ?? [] } : null;
}

/** The direct children of `parentId` in natural order. */
export async function readChildContainers(
  reader: Queryable,
  parentId: string,
): Promise<ChildContainer[]> {
  // A cycle can only pass through `parentId`, so excluding it ends the recursion without UNION.
  const rows = await reader.values<[string, string, number, number]>(sql`
    WITH RECURSIVE subtree(child_row_id, id, depth) AS (
      SELECT rowid, id, 0 FROM containers WHERE parent_id = ${parentId} AND deleted_at IS NULL
      UNION ALL
      SELECT child_row_id, descendant.id, depth + 1 FROM subtree
      JOIN containers descendant ON descendant.parent_id = subtree.id
      WHERE descendant.deleted_at IS NULL AND subtree.id <> ${parentId}
    ),
    counts AS (
      SELECT child_row_id, total(item_count) AS item_count, total(depth = 1) AS child_count
      FROM subtree LEFT JOIN container_totals ON container_id = id
      GROUP BY child_row_id
    )
    SELECT id, name, item_count, child_count
    FROM counts JOIN containers ON containers.rowid = child_row_id
    ORDER BY name_sort_key, id
  `);
  return rows.map(([id, name, itemCount, childCount]) => ({ id, name, itemCount, childCount }));
}
