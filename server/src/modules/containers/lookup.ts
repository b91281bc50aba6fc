import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { defineStatement, type Executor } from '../../database/connection.ts';
import { containers } from '../../database/schema/index.ts';
import { isAnyId } from '../../database/sql.ts';
import type { PropertyChange } from '../../domain/activity.ts';
import type { Container } from '../../domain/model.ts';
import { ApiError, requireFound } from '../../http/api_error.ts';
import type { Access } from '../collections/access.ts';
import type { Write } from '../sync/write.ts';

export type ContainerRow = typeof containers.$inferSelect;

export function toContainer({
  id,
  collectionId,
  parentId,
  name,
  position,
  deletedAt,
  deletionId,
}: ContainerRow): Container {
  return {
    id,
    collectionId,
    parentId,
    name,
    position,
    deletedAt: deletedAt?.toISOString() ?? null,
    deletionId,
  };
}

const selectLiveContainer = defineStatement((executor) =>
  executor
    .select()
    .from(containers)
    .where(
      and(
        eq(containers.id, sql.placeholder('id')),
        eq(containers.collectionId, sql.placeholder('collectionId')),
        isNull(containers.deletedAt),
      ),
    )
    .prepare('select_live_container'),
);

async function findLiveContainer(
  executor: Executor,
  collectionId: string,
  id: string,
): Promise<ContainerRow | undefined> {
  return (await selectLiveContainer(executor).execute({ id, collectionId }))[0];
}

/** Throws `container_not_found` for a container in the trash or in another collection. */
export async function requireLiveContainer(write: Write, id: string): Promise<ContainerRow> {
  const container = await findLiveContainer(write.transaction, write.collection.id, id);
  if (!container)
    throw new ApiError(
      'container_not_found',
      `Container ${id} is deleted or not in this collection.`,
    );
  return container;
}

/** Throws `not_found` for a container in the trash or in another collection. */
export async function requireVisibleContainer(
  executor: Executor,
  { collection }: Access,
  id: string,
): Promise<void> {
  if (id !== collection.id)
    requireFound(await findLiveContainer(executor, collection.id, id), `Container ${id}`);
}

/**
 * A subquery of `id` and its descendants outside the trash. PostgreSQL iterates it level by level,
 * and `offset 0` keeps each level an index lookup instead of a join against the whole table.
 */
export function selectSubtreeIds(id: string): SQL {
  return sql`(
    with recursive subtree(id) as (
      select id from ${containers} where id = ${id} and deleted_at is null
      union all
      select child.id from subtree, lateral (
        select id from ${containers} where parent_id = subtree.id and deleted_at is null offset 0
      ) as child
    )
    select id from subtree)`;
}

/** A subquery of `id` and its ancestors. */
export function selectAncestorIds(id: string): SQL {
  return sql`(
    with recursive ancestors(id) as (
      select ${id}::uuid
      union all
      select (select parent_id from ${containers} where id = ancestors.id) from ancestors where id is not null
    )
    select id from ancestors where id is not null)`;
}

export async function describeMove(
  write: Write,
  oldId: string,
  newId: string,
): Promise<PropertyChange> {
  const rows = await write.transaction
    .select()
    .from(containers)
    .where(isAnyId(containers.id, [oldId, newId]));
  const getName = (id: string): string | null => rows.find((row) => row.id === id)?.name ?? null;
  return { property: 'container', oldValue: getName(oldId), newValue: getName(newId) };
}
