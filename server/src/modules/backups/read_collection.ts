import { and, asc, eq, isNull, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { containers, items } from '../../database/schema/index.ts';
import { isAnyId } from '../../database/sql.ts';
import type { Container, Item } from '../../domain/model.ts';
import { getSubtreeIds, indexById } from '../../domain/tree.ts';
import { isLiveItem, selectItems } from '../items/reading.ts';

export type ContainerNode = Pick<Container, 'id' | 'parentId' | 'name' | 'position'>;

const BATCH_SIZE = 500;

/** The containers outside the trash, the root included, by position. */
export function listLiveContainers(
  executor: Executor,
  collectionId: string,
): Promise<ContainerNode[]> {
  const { id, parentId, name, position } = containers;
  return executor
    .select({ id, parentId, name, position })
    .from(containers)
    .where(and(eq(containers.collectionId, collectionId), isNull(containers.deletedAt)))
    .orderBy(asc(position), asc(id));
}

/** The items of `ids` that are outside the trash, in the order of `ids`. */
export async function readItemsById(executor: Executor, ids: readonly string[]): Promise<Item[]> {
  if (ids.length === 0) return [];
  const itemsById = indexById(
    await selectItems(executor, and(isAnyId(items.id, ids), isNull(items.deletedAt))),
  );
  return ids.flatMap((id) => itemsById.get(id) ?? []);
}

/** Every item outside the trash, container by container in user-defined order. */
export async function* readItemBatches(
  executor: Executor,
  collectionId: string,
  liveContainers: readonly ContainerNode[],
): AsyncGenerator<Item[]> {
  const groups = await executor
    .select({
      id: items.containerId,
      itemIds: sql<string[]>`json_agg(${items.id} order by ${items.position}, ${items.id})`,
    })
    .from(items)
    .where(isLiveItem(collectionId))
    .groupBy(items.containerId);
  const groupsById = indexById(groups);
  const containerIds = new Set([
    ...getSubtreeIds(liveContainers, collectionId),
    ...groupsById.keys(),
  ]);
  const ids = [...containerIds].flatMap((id) => groupsById.get(id)?.itemIds ?? []);
  for (let start = 0; start < ids.length; start += BATCH_SIZE) {
    yield await readItemsById(executor, ids.slice(start, start + BATCH_SIZE));
  }
}
