import type { UseQueryResult } from '@tanstack/react-query';

import { hasMembershipChanged, hasPropertyChanged } from '@/database/queries/change_impact';
import { readTags, type TagCount } from '@/database/queries/tags';

import { useDatabaseQuery } from './use_database_query';

/** Most used first. `containerId` limits the counts to a subtree. */
export function useTags(
  collectionId: string,
  containerId = collectionId,
): UseQueryResult<TagCount[]> {
  return useDatabaseQuery({
    queryKey: ['tags', containerId],
    collectionId,
    read: (reader) => readTags(reader, { collectionId, containerId }),
    isAffectedBy: (change) =>
      change.haveContainersChanged ||
      hasMembershipChanged(change) ||
      hasPropertyChanged(change, 'tags'),
  });
}
