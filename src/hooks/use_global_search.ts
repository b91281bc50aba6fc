import type { UseQueryResult } from '@tanstack/react-query';
import { useStore } from 'zustand';

import { type CollectionMatches, searchAllCollections } from '@/database/queries/global_search';

import { useDatabaseQuery } from './use_database_query';
import { useSession } from './use_session';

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

/** True while a search without a match does not prove that the user lacks the item. */
export function useHasIncompleteCollections(): boolean {
  return useStore(useSession().engine.store, (state) => Object.keys(state.downloads).length > 0);
}
