import { and, eq, isNull, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import { items } from '../schema/catalogue';

/** A whole collection, or the subtree of `containerId`. */
export interface ItemScope {
  collectionId: string;
  containerId?: string;
}

/**
 * A subquery of `containerId` and its descendants outside the trash. A container has one parent, so
 * a cycle can only lead back to `containerId`.
 */
export function selectSubtreeIds(containerId: string): SQL {
  return sql`(
    WITH RECURSIVE subtree(id) AS (
      SELECT ${containerId}
      UNION ALL
      SELECT child.id FROM subtree
      JOIN containers child ON child.parent_id = subtree.id AND child.deleted_at IS NULL
      WHERE child.id <> ${containerId}
    )
    SELECT id FROM subtree
  )`;
}

/** The id of the scope's container, or `null` when the scope is the whole collection. */
function getSubtreeRootId({ collectionId, containerId }: ItemScope): string | null {
  return containerId === undefined || containerId === collectionId ? null : containerId;
}

/** Matches the scope's items that are not in the trash. */
export function isInScope(scope: ItemScope): SQL | undefined {
  const subtreeRootId = getSubtreeRootId(scope);
  return and(
    eq(items.collectionId, scope.collectionId),
    isNull(items.deletedAt),
    subtreeRootId === null
      ? undefined
      : sql`${items.containerId} IN ${selectSubtreeIds(subtreeRootId)}`,
  );
}

/** Limits a derived table of one collection to the scope, by its column of item row ids. */
export function hasItemInScope(itemRowId: SQLWrapper, scope: ItemScope): SQL | undefined {
  const subtreeRootId = getSubtreeRootId(scope);
  if (subtreeRootId === null) return undefined;
  return sql`+${itemRowId} IN (
    SELECT row_id FROM items
    WHERE container_id IN ${selectSubtreeIds(subtreeRootId)} AND deleted_at IS NULL
  )`;
}
