import { asc, desc, eq, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { items } from '../../database/schema/index.ts';
import type { Item, ItemSort } from '../../domain/model.ts';
import { requireFound } from '../../http/api_error.ts';
import type { Access } from '../collections/access.ts';
import { requireVisibleContainer } from '../containers/lookup.ts';
import { listFields } from '../fields/reading.ts';
import { getViewer, parseItem } from './item_json.ts';
import { FIELD_LISTINGS } from './listing_statements.ts';
import { queryItems } from './reading.ts';

export interface ItemListing<Sort = ItemSort> {
  containerId: string;
  sort: Sort;
  offset: number;
  limit: number;
}

export interface ItemPage {
  items: Item[];
  hasMore: boolean;
}

type FieldSort = Extract<ItemSort, { key: 'field' }>;

export const NAME_ORDER = [asc(items.nameSortKey), asc(items.id)];

function getOrder(sort: Exclude<ItemSort, FieldSort>): SQL[] {
  if (sort.key === 'position') return [asc(items.position), asc(items.id)];
  const columns = sort.key === 'name' ? [items.nameSortKey] : [items[sort.key], items.position];
  return [...columns, items.id].map(sort.direction === 'ascending' ? asc : desc);
}

async function queryItemsByField(
  executor: Executor,
  access: Access,
  listing: ItemListing<FieldSort>,
): Promise<Item[]> {
  const { containerId, sort, offset, limit } = listing;
  const fields = await listFields(executor, access);
  requireFound(
    fields.find(({ id }) => id === sort.fieldId),
    `Field ${sort.fieldId}`,
  );

  const rows = await FIELD_LISTINGS[sort.direction](executor).execute({
    ...getViewer(access),
    containerId,
    fieldId: sort.fieldId,
    offset,
    limit,
    end: offset + limit,
  });
  return rows.map(parseItem);
}

/** A page of the items directly inside a container. Empty values sort last in both directions. */
export async function listItems(
  executor: Executor,
  access: Access,
  listing: ItemListing,
): Promise<ItemPage> {
  const { containerId, sort, offset } = listing;
  const limit = listing.limit + 1;
  const rows =
    sort.key === 'field'
      ? await queryItemsByField(executor, access, { containerId, sort, offset, limit })
      : await queryItems(executor, access, {
          where: eq(items.containerId, containerId),
          orderBy: getOrder(sort),
          offset,
          limit,
        });
  if (rows.length === 0) await requireVisibleContainer(executor, access, containerId);
  return { items: rows.slice(0, listing.limit), hasMore: rows.length === limit };
}
