import { sql } from 'drizzle-orm';
import { itemTags, tags } from '../../../database/schema/index.ts';
import { isAnyId } from '../../../database/sql.ts';
import type { Item } from '../../../domain/model.ts';
import { getTagKey, normalizeTags } from '../../../domain/tags.ts';
import type { Write } from '../../sync/write.ts';

type TagSource = Pick<Item, 'id' | 'tags'>;

/** Creates the missing tags, and returns the id of each by its key. */
async function findOrCreateTags(write: Write, names: string[]): Promise<Map<string, string>> {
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

/** Writes the `item_tags` rows that mirror the items' JSON. */
export async function insertTagRows(write: Write, items: TagSource[]): Promise<void> {
  const names = items.flatMap((item) => item.tags);
  if (names.length === 0) return;
  const idsByKey = await findOrCreateTags(write, normalizeTags(names));
  const itemIds = items.flatMap((item) => item.tags.map(() => item.id));
  const tagIds = names.map((name) => idsByKey.get(getTagKey(name)));
  await write.transaction.execute(sql`
    insert into ${itemTags} (item_id, tag_id)
    select * from unnest(${sql.param(itemIds)}::uuid[], ${sql.param(tagIds)}::uuid[])`);
}

export async function replaceTagRows(write: Write, items: TagSource[]): Promise<void> {
  if (items.length === 0) return;
  await write.transaction.delete(itemTags).where(
    isAnyId(
      itemTags.itemId,
      items.map(({ id }) => id),
    ),
  );
  await insertTagRows(write, items);
}
