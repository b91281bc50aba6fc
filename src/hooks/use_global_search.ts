import type { UseQueryResult } from '@tanstack/react-query';

import { type CollectionMatches, searchAllCollections } from '@/database/queries/global_search';

import { useDatabaseQuery } from './use_database_query';

/** Searches the user's own and shared collections by text or barcode. Idle while `text` is blank. */
export function useGlobalSearch(text: string): UseQueryResult<CollectionMatches[]> {
  return useDatabaseQuery({
    queryKey: ['globalSearch', text],
    read: (reader) => searchAllCollections(reader, text),
    isAffectedBy: () => true,
    isEnabled: text.trim() !== '',
    keepsPreviousData: true,
  });
}
