import { sql } from 'drizzle-orm';

import type { Item } from '@domain/model';
import { getPath, indexById } from '@domain/tree';

import type { Queryable } from '../database';

export interface PathEntry {
  id: string;
  name: string;
}

/** `path` omits the root container, so it is empty for an item that sits there. */
export interface LocatedItem extends Item {
  path: PathEntry[];
}

/** The path of each container, from the first level below the root down to the container itself. */
export async function readContainerPaths(
  reader: Queryable,
  containerIds: readonly string[],
): Promise<Map<string, PathEntry[]>> {
  const distinctIds = Array.from(new Set(containerIds));
  if (distinctIds.length === 0) return new Map();

  const rows = await reader.values<[string, string, string]>(sql`
    WITH RECURSIVE ancestry(id) AS (
      SELECT value FROM json_each(${JSON.stringify(distinctIds)})
      UNION
      SELECT parent_id FROM ancestry JOIN containers USING (id)
    )
    SELECT id, parent_id, name FROM ancestry CROSS JOIN containers USING (id)
    WHERE parent_id IS NOT NULL
  `);
  const nodesById = indexById(
    rows.map(([id, parentId, name]) => ({ id, parentId, entry: { id, name } })),
  );
  return new Map(distinctIds.map((id) => [id, getPath(nodesById, id).map(({ entry }) => entry)]));
}

export async function addPaths(reader: Queryable, items: Item[]): Promise<LocatedItem[]> {
  const paths = await readContainerPaths(
    reader,
    items.map((item) => item.containerId),
  );
  return items.map((item) => ({ ...item, path: paths.get(item.containerId) ?? [] }));
}
