import type { UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import { readTrash, type TrashEntry } from '@/database/queries/trash';

import { useDatabaseQuery } from './use_database_query';

const TRASH_PAGE_SIZE = 100;

interface Trash {
  query: UseQueryResult<TrashEntry[]>;
  loadMore: () => void;
}

/** Newest first. */
export function useTrash(collectionId: string): Trash {
  const [limit, setLimit] = useState(TRASH_PAGE_SIZE);
  const query = useDatabaseQuery({
    queryKey: ['trash', collectionId, limit],
    collectionId,
    read: (reader) => readTrash(reader, collectionId, new Date(), limit),
    // An item that arrives already deleted appears only in `itemIds`.
    isAffectedBy: (change) => change.haveContainersChanged || change.itemIds.length > 0,
    keepsPreviousData: true,
  });

  function loadMore(): void {
    if (query.data?.length === limit) setLimit(limit + TRASH_PAGE_SIZE);
  }

  return { query, loadMore };
}
