import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/connection.ts';
import { itemTags, tags } from '../../../database/schema/index.ts';
import { isAnyId } from '../../../database/sql.ts';
import type { Item } from '../../../domain/model.ts';
import { getTagKey, normalizeTags } from '../../../domain/tags.ts';
import type { Write } from '../../sync/write.ts';

type TagSource = Pick<Item, 'id' | 'tags'>;

/** Creates the missing tags, and returns the id of each by its key. */
async function findOrCreateTags(write: Write, names: string[]): Promise<Map<string, string>> {
  if (names.length === 0) return new Map();
  const keys = sql.param(names.map(getTagKey));
  const { rows } = await write.transaction.execute<{ id: string; key: string }>(sql`
    with created as (
      insert into ${tags} (collection_id, name, key)
      select ${write.collection.id}, * from unnest(${sql.param(names)}::text[], ${keys}::text[])
      on conflict do nothing returning id, key
    )
    select id, key from created
    union all
    select id, key from ${tags} where collection_id = ${write.collection.id} and key = any(${keys})`);
  return new Map(rows.map(({ id, key }) => [key, id]));
}

/** Creates the missing tags, and returns the statement that writes the items' `item_tags` rows. */
export async function prepareTagInsert(write: Write, items: TagSource[]): Promise<SQL> {
  const names = items.flatMap((item) => item.tags);
  const idsByKey = await findOrCreateTags(write, normalizeTags([...new Set(names)]));
  const itemIds = items.flatMap((item) => item.tags.map(() => item.id));
  const tagIds = names.map((name) => idsByKey.get(getTagKey(name)));
  return sql`
    insert into ${itemTags} (item_id, tag_id)
    select * from unnest(${sql.param(itemIds)}::uuid[], ${sql.param(tagIds)}::uuid[])`;
}

/** Call it before deleting the tags that match `where`. */
export async function deleteTagRows(executor: Executor, where: SQL | undefined): Promise<void> {
  const tagIds = executor.select({ id: tags.id }).from(tags).where(where);
  await executor.delete(itemTags).where(sql`${itemTags.tagId} = any(array${tagIds})`);
}

export async function replaceTagRows(write: Write, items: TagSource[]): Promise<void> {
  if (items.length === 0) return;
  await write.transaction.delete(itemTags).where(
    isAnyId(
      itemTags.itemId,
      items.map(({ id }) => id),
    ),
  );
  await write.transaction.execute(await prepareTagInsert(write, items));
}
