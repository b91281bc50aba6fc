import { and, count, eq, isNull, type SQL, sql } from 'drizzle-orm';

import type { Item, ItemSort } from '@domain/model';

import type { Queryable } from '../database';
import { containerTotals, items } from '../schema/catalogue';
import { countFilterConditions, type ItemFilter, matchFilter } from './item_filter';
import { getOrderTerms, isAfterCursor, type KeysetCursor, toOrderBy } from './item_order';
import { ITEM_PAGE_SIZE, type ItemPage, readItemsByIds } from './items';

/** The direct items of one container. */
export interface ContainerItemSet {
  collectionId: string;
  containerId: string;
  filter: ItemFilter;
}

export interface ContainerItemQuery extends ContainerItemSet {
  sort: ItemSort;
}

function isInSet({ collectionId, containerId, filter }: ContainerItemSet): SQL | undefined {
  return and(
    eq(items.containerId, containerId),
    isNull(items.deletedAt),
    matchFilter(collectionId, filter),
  );
}

/** Sorts on the covering index alone, and then reads the rows of the page. */
export async function readContainerItemPage(
  reader: Queryable,
  query: ContainerItemQuery,
  cursor: KeysetCursor | null,
): Promise<ItemPage<Item, KeysetCursor>> {
  const terms = getOrderTerms(query.sort);
  const expressions = terms.map((term) => term.expression);
  const keys = await reader.values<KeysetCursor>(sql`
    SELECT ${sql.join(expressions, sql`, `)} FROM ${items}
    WHERE ${and(isInSet(query), cursor ? isAfterCursor(terms, cursor) : undefined)}
    ORDER BY ${sql.join(toOrderBy(terms), sql`, `)}
    LIMIT ${ITEM_PAGE_SIZE + 1}
  `);
  const pageKeys = keys.slice(0, ITEM_PAGE_SIZE);
  const itemIds = pageKeys.map((key) => String(key.at(-1)));
  return {
    items: await readItemsByIds(reader, itemIds),
    nextCursor: keys.length > ITEM_PAGE_SIZE ? (pageKeys.at(-1) ?? null) : null,
  };
}

export async function countContainerItems(
  reader: Queryable,
  set: ContainerItemSet,
): Promise<number> {
  const [row] =
    countFilterConditions(set.filter) === 0
      ? await reader
          .select({ itemCount: containerTotals.itemCount })
          .from(containerTotals)
          .where(eq(containerTotals.containerId, set.containerId))
      : await reader.select({ itemCount: count() }).from(items).where(isInSet(set));
  return row?.itemCount ?? 0;
}

export async function readContainerItemIds(
  reader: Queryable,
  set: ContainerItemSet,
): Promise<string[]> {
  const rows = await reader.select({ id: items.id }).from(items).where(isInSet(set)).values();
  return rows.map(([id]) => id);
}
