import { and, eq, isNull, type SQL, sql } from 'drizzle-orm';
import { defineStatement, type Executor } from '../../database/connection.ts';
import { items } from '../../database/schema/index.ts';
import type { Item } from '../../domain/model.ts';
import { requireFound } from '../../http/api_error.ts';
import type { Access } from '../collections/access.ts';
import { buildItemJson, getViewer, memberItemJson, parseItem } from './item_json.ts';

export interface ItemQuery {
  where: SQL | undefined;
  orderBy: SQL[];
  limit: number;
  offset?: number;
}

/** Items as members see them, trashed ones included, in user-defined order. It checks no access. */
export async function selectItems(executor: Executor, where: SQL | undefined): Promise<Item[]> {
  const rows = await executor
    .select({ json: memberItemJson })
    .from(items)
    .where(where)
    .orderBy(items.position, items.id);
  return rows.map(parseItem);
}

const selectItemById = defineStatement((executor) =>
  executor
    .select({ json: memberItemJson })
    .from(items)
    .where(eq(items.id, sql.placeholder('id')))
    .prepare('select_item'),
);

/** Like `selectItems`, for one item. */
export async function selectItem(executor: Executor, id: string): Promise<Item> {
  const [row] = await selectItemById(executor).execute({ id });
  return parseItem(requireFound(row, `Item ${id}`));
}

/** The collection's items outside the trash. */
export function isLiveItem(collectionId: string): SQL {
  return sql`${eq(items.collectionId, collectionId)} and ${isNull(items.deletedAt)}`;
}

/** A page of live items as the caller's audience sees them. */
export async function queryItems(
  executor: Executor,
  access: Access,
  query: ItemQuery,
): Promise<Item[]> {
  const rows = await executor
    .select({ json: buildItemJson(getViewer(access)) })
    .from(items)
    .where(and(isLiveItem(access.collection.id), query.where))
    .orderBy(...query.orderBy)
    .limit(query.limit)
    .offset(query.offset ?? 0);
  return rows.map(parseItem);
}

export async function getItem(executor: Executor, access: Access, id: string): Promise<Item> {
  const [item] = await queryItems(executor, access, {
    where: eq(items.id, id),
    orderBy: [],
    limit: 1,
  });
  return requireFound(item, `Item ${id}`);
}
