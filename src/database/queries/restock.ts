import { and, count, eq, gt, isNull, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../database';
import { itemColumns, items } from '../schema/catalogue';
import { isOneOf } from '../writes/bulk_statements';
import { isInScope } from './conditions';
import { addPaths, type LocatedItem } from './container_paths';
import { ITEM_PAGE_SIZE, type ItemPage } from './items';
import { type ContainerItemCount, readContainersInTreeOrder } from './tree_order';

export interface RestockTotals {
  itemCount: number;
  shortfall: number;
  containerCount: number;
}

interface RestockPageOptions {
  /** Limits the list to this container's subtree. */
  containerId?: string;
  pageSize?: number;
}

function needsRestock(collectionId: string): SQL | undefined {
  return and(
    eq(items.collectionId, collectionId),
    isNull(items.deletedAt),
    gt(items.qtyWanted, items.qtyHeld),
  );
}

/** The containers that hold rows `start` to `end` of the list, and the row index of the first. */
function findContainersInRange(
  containers: ContainerItemCount[],
  start: number,
  end: number,
): { containerIds: string[]; skippedCount: number; totalCount: number } {
  const containerIds: string[] = [];
  let skippedCount = 0;
  let totalCount = 0;
  for (const { containerId, itemCount } of containers) {
    if (totalCount + itemCount <= start) skippedCount += itemCount;
    else if (totalCount < end) containerIds.push(containerId);
    totalCount += itemCount;
  }
  return { containerIds, skippedCount, totalCount };
}

/** Containers follow in tree order, and their items in name order. The cursor is a row offset. */
export async function readRestockPage(
  reader: Queryable,
  collectionId: string,
  offset: number,
  { containerId = collectionId, pageSize = ITEM_PAGE_SIZE }: RestockPageOptions = {},
): Promise<ItemPage<LocatedItem, number>> {
  const end = offset + pageSize;
  const containers = await readContainersInTreeOrder(reader, containerId, 'restock_count');
  const { containerIds, skippedCount, totalCount } = findContainersInRange(containers, offset, end);
  const rows = await reader
    .select(itemColumns)
    .from(items)
    .where(and(needsRestock(collectionId), isOneOf(items.containerId, containerIds)))
    .orderBy(
      sql`instr(${containerIds.join()}, ${items.containerId})`,
      items.nameSortKey,
      items.rowId,
    )
    .limit(pageSize)
    .offset(offset - skippedCount);
  return { items: await addPaths(reader, rows), nextCursor: end < totalCount ? end : null };
}

/** The whole list, for printing and sharing. */
export async function readRestockItems(
  reader: Queryable,
  collectionId: string,
  containerId?: string,
): Promise<LocatedItem[]> {
  const page = await readRestockPage(reader, collectionId, 0, {
    containerId,
    pageSize: Number.MAX_SAFE_INTEGER,
  });
  return page.items;
}

export async function readRestockTotals(
  reader: Queryable,
  collectionId: string,
  containerId?: string,
): Promise<RestockTotals> {
  const [totals] = await reader
    .select({
      itemCount: count(),
      shortfall: sql<number>`total(qty_wanted - qty_held)`,
      containerCount: sql<number>`count(DISTINCT container_id)`,
    })
    .from(sql`items INDEXED BY items_to_restock`)
    .where(and(needsRestock(collectionId), isInScope({ collectionId, containerId })));
  return totals ?? { itemCount: 0, shortfall: 0, containerCount: 0 };
}
