import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { items, itemTags, tags } from '../../database/schema/index.ts';
import { sortNaturally } from '../../domain/sort_key.ts';
import type { Access } from '../collections/access.ts';

/** The names of the tags that at least one item outside the trash carries, in natural order. */
export async function listTags(executor: Executor, access: Access): Promise<string[]> {
  // Unlike `exists`, a scalar subquery stops at each tag's first item instead of joining them all.
  const isInUse = sql`(
    select true from ${itemTags} join ${items} on ${items.id} = ${itemTags.itemId}
    where ${itemTags.tagId} = ${tags.id} and ${items.deletedAt} is null limit 1)`;
  const rows = await executor
    .select({ name: tags.name })
    .from(tags)
    .where(and(eq(tags.collectionId, access.collection.id), isInUse));
  return sortNaturally(
    rows.map(({ name }) => name),
    (name) => name,
  );
}
