import { sql } from 'drizzle-orm';

import type { Item } from '@domain/model';

import type { Queryable } from '../database';
import { type PathEntry, readContainerPaths } from './container_paths';
import { readItemsByIds } from './items';
import { readContainersInTreeOrder } from './tree_order';

const ITEM_BATCH_SIZE = 1000;

export interface ReportSection<Row> {
  path: PathEntry[];
  rows: Row[];
}

/**
 * Every item of a subtree, with one section per container in tree order and the items in name
 * order. Items are read in batches and only the results of `toRow` are kept.
 */
export async function readReportSections<Row>(
  reader: Queryable,
  containerId: string,
  toRow: (item: Item) => Promise<Row>,
): Promise<ReportSection<Row>[]> {
  const containers = await readContainersInTreeOrder(reader, containerId, 'item_count');
  const containerIds = containers.map((container) => container.containerId);
  const idRows = await reader.values<[string]>(sql`
    SELECT items.id FROM json_each(${JSON.stringify(containerIds)}) container
    CROSS JOIN items ON container_id = container.value AND deleted_at IS NULL
    ORDER BY name_sort_key, items.id
  `);

  const rowsByContainerId = new Map(containerIds.map((id) => [id, new Array<Row>()]));
  for (let start = 0; start < idRows.length; start += ITEM_BATCH_SIZE) {
    const itemIds = idRows.slice(start, start + ITEM_BATCH_SIZE).map(([id]) => id);
    for (const item of await readItemsByIds(reader, itemIds)) {
      rowsByContainerId.get(item.containerId)?.push(await toRow(item));
    }
  }
  const paths = await readContainerPaths(reader, containerIds);
  return Array.from(rowsByContainerId, ([id, rows]) => ({ path: paths.get(id) ?? [], rows }));
}
