import {
  type InfiniteData,
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import type { Queryable } from '@/database/database';
import type { ItemPage } from '@/database/queries/items';
import type { Item } from '@domain/model';

import { DATABASE_QUERY_OPTIONS, type DatabaseQueryOptions, useReader } from './use_database_query';

export interface ItemList<Row extends Item> {
  query: UseInfiniteQueryResult<Row[]>;
  items: Row[];
  hasMore: boolean;
  loadMore: () => void;
}

interface ItemListOptions<Row extends Item, Cursor> extends DatabaseQueryOptions {
  readPage: (reader: Queryable, cursor: Cursor | null) => Promise<ItemPage<Row, Cursor>>;
}

const NO_ITEMS: never[] = [];

function flattenPages<Row extends Item>(data: InfiniteData<ItemPage<Row, unknown>>): Row[] {
  return data.pages.flatMap((page) => page.items);
}

/**
 * A paged list of items. `isAffectedBy` covers only membership and order: after any other change,
 * `useQueryRefresh` replaces the changed rows and reads no page again.
 */
export function useItemList<Row extends Item, Cursor>(
  options: ItemListOptions<Row, Cursor>,
): ItemList<Row> {
  const reader = useReader();
  const query = useInfiniteQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: options.queryKey,
    queryFn: ({ pageParam }) => options.readPage(reader, pageParam as Cursor | null),
    initialPageParam: null as Cursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: flattenPages<Row>,
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    meta: {
      collectionId: options.collectionId,
      isAffectedBy: options.isAffectedBy,
      isItemList: true,
    },
  });

  const { fetchNextPage, hasNextPage } = query;
  const loadMore = useCallback(() => {
    if (hasNextPage) void fetchNextPage({ cancelRefetch: false });
  }, [fetchNextPage, hasNextPage]);

  return { query, items: query.data ?? NO_ITEMS, hasMore: hasNextPage, loadMore };
}
