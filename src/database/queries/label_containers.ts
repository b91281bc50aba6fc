import { sql } from 'drizzle-orm';

import type { Queryable } from '../database';

export interface LabelContainer {
  id: string;
  name: string;
  /** 0 for the first level that is listed. */
  depth: number;
}

/** The subtree of `rootId`, depth first in natural order, without a collection's root container. */
export async function readLabelContainers(
  reader: Queryable,
  rootId: string,
): Promise<LabelContainer[]> {
  // ORDER BY makes the recursion depth first. A cycle would pass through the root.
  const rows = await reader.values<[string, string, number]>(sql`
    WITH RECURSIVE subtree(id, name, depth, name_sort_key) AS (
      SELECT id, name, iif(parent_id IS NULL, -1, 0), '' FROM containers
      WHERE id = ${rootId} AND deleted_at IS NULL
      UNION ALL
      SELECT child.id, child.name, depth + 1, child.name_sort_key FROM subtree
      JOIN containers child ON child.parent_id = subtree.id
      WHERE child.deleted_at IS NULL AND child.id <> ${rootId}
      ORDER BY 3 DESC, 4, 1
    )
    SELECT id, name, depth FROM subtree WHERE depth >= 0
  `);
  return rows.map(([id, name, depth]) => ({ id, name, depth }));
}
