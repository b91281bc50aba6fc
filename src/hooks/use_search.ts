import { affectsSearch } from '@/database/queries/change_impact';
import type { LocatedItem } from '@/database/queries/container_paths';
import { type ItemSearch, searchItems } from '@/database/queries/search';
import { MAX_SEARCH_RESULTS } from '@domain/limits';

import { type ItemList, useItemList } from './use_item_list';

export interface SearchResults extends ItemList<LocatedItem> {
  isTruncated: boolean;
}

/** All results arrive in one page. Its cursor only records that more items match. */
export function useSearch(search: ItemSearch, { isEnabled = true } = {}): SearchResults {
  const list = useItemList<LocatedItem, number>({
    queryKey: ['search', search],
    collectionId: search.collectionId,
    readPage: async (reader) => {
      const { items, isTruncated } = await searchItems(reader, search);
      return { items, nextCursor: isTruncated ? MAX_SEARCH_RESULTS : null };
    },
    isAffectedBy: (change) => affectsSearch(change, search),
    isEnabled,
    keepsPreviousData: true,
  });
  return { ...list, isTruncated: list.hasMore, hasMore: false, loadMore: () => undefined };
}
