import { and, asc, desc, eq, notExists, type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { fieldValues, items } from '../../database/schema/index.ts';
import type { Item, ItemSort } from '../../domain/model.ts';
import { requireFound } from '../../http/api_error.ts';
import type { Access } from '../collections/access.ts';
import { requireVisibleContainer } from '../containers/lookup.ts';
import { listFields } from '../fields/reading.ts';
import { getItemJson, parseItem } from './item_json.ts';
import { isLiveItem, queryItems } from './reading.ts';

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

/** Reads the items that have a value from the sort index, and then those without one. */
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

  const isValueOfItem = and(
    eq(fieldValues.fieldId, sort.fieldId),
    eq(fieldValues.containerId, containerId),
    eq(fieldValues.itemId, items.id),
  );
  const valueColumns = [fieldValues.numberValue, fieldValues.dateValue, fieldValues.textSortKey];
  const rows = await executor
    .select({ json: getItemJson(access) })
    .from(fieldValues)
    .innerJoin(items, isValueOfItem)
    .where(isLiveItem(access.collection.id))
    .orderBy(...valueColumns.map(sort.direction === 'ascending' ? asc : desc), ...NAME_ORDER)
    .limit(limit)
    .offset(offset);
  const itemsWithValue = rows.map(parseItem);
  if (rows.length === limit) return itemsWithValue;

  const isInContainer = eq(items.containerId, containerId);
  const hasNoValue = notExists(
    executor
      .select({ one: sql`1` })
      .from(fieldValues)
      .where(isValueOfItem),
  );
  const valueCount =
    rows.length > 0 || offset === 0
      ? offset + rows.length
      : await executor.$count(
          items,
          and(isLiveItem(access.collection.id), isInContainer, sql`not ${hasNoValue}`),
        );
  const itemsWithoutValue = await queryItems(executor, access, {
    where: and(isInContainer, hasNoValue),
    orderBy: NAME_ORDER,
    limit: limit - rows.length,
    offset: Math.max(0, offset - valueCount),
  });
  return [...itemsWithValue, ...itemsWithoutValue];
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
