import { and, arrayContains, desc, eq, getTableColumns, lt, ne } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { activities, items, users } from '../../database/schema/index.ts';
import type { Activity } from '../../domain/activity.ts';
import { ApiError } from '../../http/api_error.ts';
import type { Access } from '../collections/access.ts';

const PAGE_SIZE = 50;

export interface ActivityPage {
  activities: Activity[];
  /** Requests the next, older page; `null` on the last one. */
  cursor: string | null;
}

/** The history of the collection or of one item, newest first. */
export async function listActivities(
  executor: Executor,
  access: Access,
  { itemId, cursor }: { itemId?: string; cursor?: string },
): Promise<ActivityPage> {
  const isInOtherCollection =
    itemId && and(eq(items.id, itemId), ne(items.collectionId, access.collection.id));
  if (isInOtherCollection && (await executor.$count(items, isInOtherCollection)) > 0) {
    throw new ApiError('not_found', `Item ${itemId} is not in this collection.`);
  }
  const { collectionId, itemIds, ...columns } = getTableColumns(activities);
  const rows = await executor
    .select({ ...columns, userName: users.displayName })
    .from(activities)
    .leftJoin(users, eq(users.id, activities.userId))
    .where(
      and(
        eq(collectionId, access.collection.id),
        itemId ? arrayContains(itemIds, [itemId]) : undefined,
        cursor ? lt(activities.revision, Number(cursor)) : undefined,
      ),
    )
    .orderBy(desc(activities.revision))
    .limit(PAGE_SIZE + 1);
  const page = rows
    .slice(0, PAGE_SIZE)
    .map((row) => ({ ...row, createdAt: row.createdAt.toISOString() }));
  return {
    activities: page,
    cursor: rows.length > PAGE_SIZE ? String(page.at(-1)?.revision) : null,
  };
}
