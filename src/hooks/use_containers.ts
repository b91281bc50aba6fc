import type { UseQueryResult } from '@tanstack/react-query';

import { affectsTotals, hasMembershipChanged } from '@/database/queries/change_impact';
import {
  type ChildContainer,
  type ContainerDetails,
  readChildContainers,
  readContainerDetails,
} from '@/database/queries/containers';

import { useDatabaseQuery } from './use_database_query';

export function useContainer(
  collectionId: string,
  containerId: string,
): UseQueryResult<ContainerDetails | null> {
  return useDatabaseQuery({
    queryKey: ['container', containerId],
    collectionId,
    read: (reader) => readContainerDetails(reader, containerId),
    isAffectedBy: affectsTotals,
  });
}

export function useChildContainers(
  collectionId: string,
  parentId: string,
): UseQueryResult<ChildContainer[]> {
  return useDatabaseQuery({
    queryKey: ['childContainers', parentId],
    collectionId,
    read: (reader) => readChildContainers(reader, parentId),
    isAffectedBy: (change) => change.haveContainersChanged || hasMembershipChanged(change),
  });
}
