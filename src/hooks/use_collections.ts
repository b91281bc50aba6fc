import type { UseQueryResult } from '@tanstack/react-query';

import { hasMembershipChanged, hasPropertyChanged } from '@/database/queries/change_impact';
import {
  type CollectionSummary,
  readCollection,
  readCollectionSummaries,
} from '@/database/queries/collections';
import type { LocalCollection } from '@/database/schema/catalogue';

import { useDatabaseQuery } from './use_database_query';

export function useCollections(): UseQueryResult<CollectionSummary[]> {
  return useDatabaseQuery({
    queryKey: ['collectionSummaries'],
    read: readCollectionSummaries,
    isAffectedBy: (change) =>
      change.hasCollectionChanged ||
      hasMembershipChanged(change) ||
      hasPropertyChanged(change, 'photos'),
  });
}

export function useCollection(collectionId: string): UseQueryResult<LocalCollection | null> {
  return useDatabaseQuery({
    queryKey: ['collection', collectionId],
    collectionId,
    read: (reader) => readCollection(reader, collectionId),
    isAffectedBy: (change) => change.hasCollectionChanged,
  });
}
