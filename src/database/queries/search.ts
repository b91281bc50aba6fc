import { and, type SQL, sql } from 'drizzle-orm';

import { MAX_SEARCH_RESULTS } from '@domain/limits';
import { getQueryWords, toLikePattern } from '@domain/search';

import type { Queryable } from '../database';
import { itemColumns, items } from '../schema/catalogue';
import { isInScope, type ItemScope } from './conditions';
import { addPaths, type LocatedItem } from './container_paths';
import { type ItemFilter, matchFilter } from './item_filter';

export interface ItemSearch extends ItemScope {
  /** Every word must occur. Blank text matches all items. */
  text: string;
  filter: ItemFilter;
}

export interface SearchResult {
  items: LocatedItem[];
  isTruncated: boolean;
}

function matchWord(word: string): SQL {
  return sql`${items.searchText} LIKE ${toLikePattern(word)} ESCAPE '\\'`;
}

function matchSearch(search: ItemSearch): SQL | undefined {
  return and(
    isInScope(search),
    ...getQueryWords(search.text).map(matchWord),
    matchFilter(search.collectionId, search.filter),
  );
}

/** The first `limit` matches in name order. */
export async function searchItems(
  reader: Queryable,
  search: ItemSearch,
  limit: number = MAX_SEARCH_RESULTS,
): Promise<SearchResult> {
  const rows = await reader
    .select(itemColumns)
    .from(items)
    .where(matchSearch(search))
    .orderBy(items.nameSortKey)
    .limit(limit + 1);
  return { items: await addPaths(reader, rows.slice(0, limit)), isTruncated: rows.length > limit };
}

/** The ids of all matches, without the result limit. */
export async function readSearchItemIds(reader: Queryable, search: ItemSearch): Promise<string[]> {
  const rows = await reader
    .select({ id: items.id })
    .from(items)
    .where(matchSearch(search))
    .values();
  return rows.map(([id]) => id);
}
