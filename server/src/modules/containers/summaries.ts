import { and, count, eq, isNull } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { containers, items } from '../../database/schema/index.ts';
import { isAnyId } from '../../database/sql.ts';
import type { Container } from '../../domain/model.ts';
import { sortNaturally } from '../../domain/sort_key.ts';
import { getSubtreeIds, groupByParentId, indexById } from '../../domain/tree.ts';
import type { Access } from '../collections/access.ts';

export type ContainerNode = Pick<Container, 'id' | 'parentId' | 'name'>;

export interface ContainerSummary extends ContainerNode {
  /** Direct children. */
  containerCount: number;
  /** Items at any depth. */
  itemCount: number;
}

/** The collection's tree without the trash, for the walks in domain/tree.ts. */
export function listContainers(executor: Executor, access: Access): Promise<ContainerNode[]> {
  return executor
    .select({ id: containers.id, parentId: containers.parentId, name: containers.name })
    .from(containers)
    .where(and(eq(containers.collectionId, access.collection.id), isNull(containers.deletedAt)));
}

/** The children of `parentId` in natural order. `tree` is the result of `listContainers`. */
export async function listContainerSummaries(
  executor: Executor,
  tree: ContainerNode[],
  parentId: string,
): Promise<ContainerSummary[]> {
  const descendantIds = getSubtreeIds(tree, parentId).slice(1);
  const directCounts = await executor
    .select({ id: items.containerId, itemCount: count() })
    .from(items)
    .where(and(isAnyId(items.containerId, descendantIds), isNull(items.deletedAt)))
    .groupBy(items.containerId);

  const totals = new Map(directCounts.map(({ id, itemCount }) => [id, itemCount]));
  const nodesById = indexById(tree);
  // Children come before their parents in this order, so each total is complete when it is added.
  for (const id of descendantIds.reverse()) {
    const ancestorId = nodesById.get(id)?.parentId ?? parentId;
    totals.set(ancestorId, (totals.get(ancestorId) ?? 0) + (totals.get(id) ?? 0));
  }

  const childrenByParentId = groupByParentId(tree);
  return sortNaturally(childrenByParentId.get(parentId) ?? [], (node) => node.name).map((node) => ({
    ...node,
    containerCount: childrenByParentId.get(node.id)?.length ?? 0,
    itemCount: totals.get(node.id) ?? 0,
  }));
}
