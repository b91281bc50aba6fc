import { sql } from 'drizzle-orm';

import type { Queryable } from '../database';

export interface ContainerItemCount {
  containerId: string;
  itemCount: number;
}

/**
 * The containers of a subtree that directly hold counted items, depth first with siblings in
 * natural order. `countColumn` selects all items or only those to restock.
 */
export async function readContainersInTreeOrder(
  reader: Queryable,
  rootId: string,
  countColumn: 'item_count' | 'restock_count',
): Promise<ContainerItemCount[]> {
  // ORDER BY makes the queue of the recursion a priority queue. A cycle would pass through the root.
  const rows = await reader.values<[string, number]>(sql`
    WITH RECURSIVE subtree(id, depth, name_sort_key) AS (
      SELECT ${rootId}, 0, ''
      UNION ALL
      SELECT child.id, depth + 1, child.name_sort_key FROM subtree
      JOIN containers child ON child.parent_id = subtree.id
      WHERE child.deleted_at IS NULL AND child.id <> ${rootId}
      ORDER BY 2 DESC, 3, 1
    )
    SELECT id, ${sql.identifier(countColumn)}
    FROM subtree CROSS JOIN container_totals ON container_id = id
    WHERE ${sql.identifier(countColumn)} > 0
  `);
  return rows.map(([containerId, itemCount]) => ({ containerId, itemCount }));
}
