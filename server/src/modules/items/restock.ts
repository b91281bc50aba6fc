import { asc, gt } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { items } from '../../database/schema/index.ts';
import type { Access } from '../collections/access.ts';
import { type ItemPage, NAME_ORDER } from './listing.ts';
import { queryItems } from './reading.ts';

/** A page of the items with a shortfall. The items of one container are adjacent. */
export async function listRestockItems(
  executor: Executor,
  access: Access,
  { offset, limit }: { offset: number; limit: number },
): Promise<ItemPage> {
  const rows = await queryItems(executor, access, {
    where: gt(items.qtyWanted, items.qtyHeld),
    orderBy: [asc(items.containerId), ...NAME_ORDER],
    offset,
    limit: limit + 1,
  });
  return { items: rows.slice(0, limit), hasMore: rows.length > limit };
}
