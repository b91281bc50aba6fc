import { eq } from 'drizzle-orm';

import type { Item, ItemPatch } from '@domain/model';
import { removeTags } from '@domain/tags';

import type { Queryable } from '@/database/database';
import { itemColumns, items } from '@/database/schema/catalogue';
import type { PendingChange } from '@/database/schema/sync';
import type { ChangeOf } from '@/database/writes/change_origin';

export interface Conflict {
  /** The newest copy that the device knows: the one in the 409, or one that it has pulled since. */
  serverItem: Item;
  /** The user's change on top of `serverItem`, as Reapply sends it. */
  change: ChangeOf<'item.update'>;
}

/** Adds and removes the tags that the user did, and keeps the other user's. */
function rebasePatch(
  patch: ItemPatch,
  previousTags: readonly string[] | undefined,
  serverItem: Item,
): ItemPatch {
  if (!patch.tags || !previousTags) return patch;
  const keptTags = removeTags(serverItem.tags, removeTags(previousTags, patch.tags));
  const addedTags = removeTags(patch.tags, [...previousTags, ...keptTags]);
  return { ...patch, tags: [...keptTags, ...addedTags] };
}

/** Returns `null` unless the change failed with a version conflict. */
export async function readConflict(
  database: Queryable,
  { change, context, failure }: PendingChange,
): Promise<Conflict | null> {
  if (failure?.type !== 'conflict' || change.kind !== 'item.update') return null;
  const reportedItem = failure.details.item as Item;
  const [storedItem] = await database
    .select(itemColumns)
    .from(items)
    .where(eq(items.id, change.id));
  const serverItem =
    storedItem && storedItem.version > reportedItem.version ? storedItem : reportedItem;
  const properties = rebasePatch(change.properties, context.previousTags, serverItem);
  return { serverItem, change: { ...change, baseVersion: serverItem.version, properties } };
}
