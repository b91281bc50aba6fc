import type { UseQueryResult } from '@tanstack/react-query';

import type { Queryable } from '@/database/database';
import { readContainerPaths } from '@/database/queries/container_paths';
import { readLabelContainers, type LabelContainer } from '@/database/queries/label_containers';
import { getContainerUrl, type Label } from '@/printing/label_sheet';
import type { Collection } from '@domain/model';

import { useDatabaseQuery } from './use_database_query';

export function useLabelContainers(
  collectionId: string,
  containerId: string,
): UseQueryResult<LabelContainer[]> {
  return useDatabaseQuery({
    queryKey: ['labelContainers', containerId],
    collectionId,
    read: (reader) => readLabelContainers(reader, containerId),
    isAffectedBy: (change) => change.haveContainersChanged,
  });
}

export async function readLabels(
  reader: Queryable,
  serverUrl: string,
  collection: Pick<Collection, 'id' | 'name'>,
  containers: LabelContainer[],
): Promise<Label[]> {
  const paths = await readContainerPaths(
    reader,
    containers.map(({ id }) => id),
  );
  return containers.map(({ id, name }) => {
    const ancestorNames = (paths.get(id) ?? []).slice(0, -1).map((entry) => entry.name);
    return {
      name,
      location: [collection.name, ...ancestorNames].join(' › '),
      url: getContainerUrl(serverUrl, collection.id, id),
    };
  });
}
