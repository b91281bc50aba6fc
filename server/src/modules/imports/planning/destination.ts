import type { Executor } from '../../../database/connection.ts';
import { hasPermission } from '../../../domain/roles.ts';
import { listLiveContainers, type ContainerNode } from '../../backups/read_collection.ts';
import { authorize } from '../../collections/access.ts';
import { listFields } from '../../fields/reading.ts';
import type { MappingContext } from '../mapping/propose_mapping.ts';

/** The collection that an import fills, as it is when the import is planned. */
export interface Destination extends MappingContext {
  collectionId: string;
  itemCount: number;
  containers: ContainerNode[];
}

export function createEmptyDestination(collectionId: string): Destination {
  return {
    collectionId,
    itemCount: 0,
    containers: [],
    fields: [],
    levelLabels: [],
    canCreateFields: true,
  };
}

export async function loadDestination(
  executor: Executor,
  userId: string,
  collectionId: string,
): Promise<Destination> {
  const access = await authorize(executor, userId, collectionId, 'editContent');
  const { itemCount, levelLabels } = access.collection;
  return {
    collectionId,
    itemCount,
    containers: await listLiveContainers(executor, collectionId),
    fields: await listFields(executor, access),
    levelLabels,
    canCreateFields: hasPermission(access.role, 'manageCollection'),
  };
}
