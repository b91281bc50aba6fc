import { and, eq, type SQL } from 'drizzle-orm';
import { itemTags, tags } from '../../database/schema/index.ts';
import type { ItemVersionChange } from '../../domain/protocol.ts';
import { getTagKey, normalizeTag, removeTags, renameTag } from '../../domain/tags.ts';
import { validateTag } from '../../domain/validation.ts';
import { requireValid } from '../../http/validation.ts';
import { editItems } from '../bulk_edits/service.ts';
import { selectFields } from '../fields/reading.ts';
import { deleteTagRows } from '../items/storage/tag_rows.ts';
import type { ActivityEntry, Write } from '../sync/write.ts';

export interface TagEditResult {
  itemVersions: ItemVersionChange[];
}

export function isTag(collectionId: string, name: string): SQL | undefined {
  return and(eq(tags.collectionId, collectionId), eq(tags.key, getTagKey(name)));
}

/** Edits the tags of every item that carries `name`, in the trash too. */
async function editTaggedItems(
  write: Write,
  name: string,
  activity: ActivityEntry,
  edit: (tags: string[]) => string[],
): Promise<TagEditResult> {
  const { transaction, collection } = write;
  const rows = await transaction
    .select({ id: itemTags.itemId })
    .from(itemTags)
    .innerJoin(tags, eq(tags.id, itemTags.tagId))
    .where(isTag(collection.id, name));
  const fields = await selectFields(transaction, collection.id);
  const itemVersions = await editItems(
    write,
    fields,
    rows.map(({ id }) => id),
    (item) => ({ ...item, tags: edit(item.tags) }),
  );
  if (itemVersions.length > 0)
    write.activity = { ...activity, itemIds: itemVersions.map(({ id }) => id) };
  return { itemVersions };
}

/** Renaming a tag to the name of another merges the two. */
export async function renameCollectionTag(
  write: Write,
  name: string,
  newName: string,
): Promise<TagEditResult> {
  requireValid(validateTag(newName, 'newName'));
  const changes = [{ property: 'name', oldValue: name, newValue: normalizeTag(newName) }];
  const result = await editTaggedItems(
    write,
    name,
    { kind: 'tag.rename', subjectName: name, changes },
    (names) => renameTag(names, name, newName),
  );
  await write.transaction
    .update(tags)
    .set({ name: normalizeTag(newName) })
    .where(isTag(write.collection.id, newName));
  return result;
}

export async function deleteCollectionTag(write: Write, name: string): Promise<TagEditResult> {
  const result = await editTaggedItems(
    write,
    name,
    { kind: 'tag.delete', subjectName: name },
    (names) => removeTags(names, [name]),
  );
  await deleteTagRows(write.transaction, isTag(write.collection.id, name));
  await write.transaction.delete(tags).where(isTag(write.collection.id, name));
  return result;
}
