import {
  type InfiniteData,
  type Query,
  type QueryClient,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import type { DataChange } from '@/database/data_change';
import type { Database } from '@/database/database';
import { type ItemPage, readItemsByIds } from '@/database/queries/items';
import type { Item } from '@domain/model';
import { indexById } from '@domain/tree';

import { useDatabase } from './use_database';

interface RefreshMeta extends Record<string, unknown> {
  collectionId?: string;
  isAffectedBy?: (change: DataChange) => boolean;
  /** The query's data is an `ItemListData`. */
  isItemList?: boolean;
}

declare module '@tanstack/react-query' {
  interface Register {
    queryMeta: RefreshMeta;
  }
}

type ItemListData = InfiniteData<ItemPage<Item, unknown>>;

function replaceItems(data: ItemListData, changedItems: Item[]): ItemListData {
  const itemsById = indexById(changedItems);
  const pages = data.pages.map((page) => ({
    ...page,
    items: page.items.map((item) =>
      itemsById.has(item.id) ? { ...item, ...itemsById.get(item.id) } : item,
    ),
  }));
  return { ...data, pages };
}

/** Keeps the cached reads equal to the database. Returns the function that unsubscribes. */
export function subscribeToRefreshes(database: Database, queryClient: QueryClient): () => void {
  const waitingQueries = new Set<Query>();

  /** A running read may predate the change, so one more follows it, however many changes arrive. */
  async function invalidate(query: Query): Promise<void> {
    if (waitingQueries.has(query)) return;
    if (query.state.fetchStatus === 'fetching') {
      waitingQueries.add(query);
      await Promise.allSettled([query.promise]);
      waitingQueries.delete(query);
    }
    await queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true });
  }

  function isSettled({ state }: Query): boolean {
    return state.fetchStatus === 'idle' && !state.isInvalidated;
  }

  async function refreshRows(query: Query, changedIds: ReadonlySet<string>): Promise<void> {
    if (!isSettled(query)) return invalidate(query);
    const pages = queryClient.getQueryData<ItemListData>(query.queryKey)?.pages ?? [];
    const itemIds = pages
      .flatMap((page) => page.items.map((item) => item.id))
      .filter((id) => changedIds.has(id));
    if (itemIds.length === 0) return;

    const changedItems = await readItemsByIds(database.reader, itemIds);
    if (!isSettled(query)) return invalidate(query);
    queryClient.setQueryData<ItemListData>(
      query.queryKey,
      (data) => data && replaceItems(data, changedItems),
    );
  }

  return database.subscribeToChanges((change) => {
    const changedIds = new Set(change.itemIds);
    for (const query of queryClient.getQueryCache().getAll()) {
      const { collectionId = change.collectionId, isAffectedBy, isItemList } = query.meta ?? {};
      if (collectionId !== change.collectionId) continue;
      if (isAffectedBy?.(change)) {
        void invalidate(query);
      } else if (isItemList && changedIds.size > 0) {
        // Reading the whole list again reports the failure through the query's error state.
        refreshRows(query, changedIds).catch(() => invalidate(query));
      }
    }
  });
}

/** Mount it once while signed in. */
export function useQueryRefresh(): void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  useEffect(() => subscribeToRefreshes(database, queryClient), [database, queryClient]);
}
