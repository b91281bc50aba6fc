import { and, eq, isNull } from 'drizzle-orm';
import { items, users } from '../../database/schema/index.ts';
import { applyItemPatch } from '../../domain/item_edits.ts';
import type { Field, Item, ItemPatch } from '../../domain/model.ts';
import { computeReorderedPositions } from '../../domain/positions.ts';
import { adjustQuantity, DEFAULT_QTY_HELD, DEFAULT_QTY_WANTED } from '../../domain/quantities.ts';
import { validateItem, validateItemPatch } from '../../domain/validation.ts';
import { ApiError, requireFound } from '../../http/api_error.ts';
import { requireValid } from '../../http/validation.ts';
import { requireLiveContainer } from '../containers/lookup.ts';
import { selectFields } from '../fields/reading.ts';
import type { Write } from '../sync/write.ts';
import { describeItemChanges } from './item_changes.ts';
import { selectItem } from './reading.ts';
import { insertItems } from './storage/insert_items.ts';
import { updateItemPositions } from './storage/positions.ts';
import { trashItems } from './storage/trash_items.ts';
import { updateItems } from './storage/update_items.ts';

export type ItemInput = ItemPatch &
  Pick<Item, 'id' | 'containerId' | 'name'> & { imageUrl?: string };
export type EditedItem = Item & { previousVersion: number };

const DEFAULT_CONTENT = {
  description: '',
  qtyHeld: DEFAULT_QTY_HELD,
  qtyWanted: DEFAULT_QTY_WANTED,
  barcode: null,
  fieldValues: {},
  tags: [],
};

export async function selectLiveItem(write: Write, id: string): Promise<Item> {
  const item = await selectItem(write.transaction, id);
  if (item.deletedAt !== null) throw new ApiError('item_deleted', `Item ${id} is in the trash.`);
  return item;
}

/** A new item's `previousVersion` is 0. */
export async function createItem(write: Write, input: ItemInput): Promise<EditedItem> {
  const { id, containerId, name, imageUrl } = input;
  await requireLiveContainer(write, containerId);
  const fields = await selectFields(write.transaction, write.collection.id);
  requireValid(validateItem(input, fields));
  const content = applyItemPatch({ ...DEFAULT_CONTENT, containerId, name }, input);
  await insertItems(write, fields, [{ ...content, id, imageUrl }]);
  write.activity = { kind: 'item.create', subjectId: id, subjectName: content.name, itemIds: [id] };
  return { ...(await selectItem(write.transaction, id)), previousVersion: 0 };
}

async function savePatch(
  write: Write,
  fields: Field[],
  item: Item,
  patch: ItemPatch,
): Promise<EditedItem> {
  const content = applyItemPatch(item, patch);
  const [updatedItem] = await updateItems(write, fields, [{ item, content }]);
  const changes = await describeItemChanges(write, fields, item, content);
  if (changes.length > 0) {
    write.activity = {
      kind: 'item.update',
      subjectId: item.id,
      subjectName: content.name,
      itemIds: [item.id],
      changes,
    };
  }
  return { ...requireFound(updatedItem, `Item ${item.id}`), previousVersion: item.version };
}

async function createConflictError(write: Write, item: Item, version: number): Promise<ApiError> {
  const [editor] = item.updatedBy
    ? await write.transaction
        .select({ name: users.displayName })
        .from(users)
        .where(eq(users.id, item.updatedBy))
    : [];
  return new ApiError(
    'version_conflict',
    `Item ${item.id} is at version ${item.version}, not ${version}.`,
    {
      item,
      updatedByName: editor?.name ?? null,
    },
  );
}

export async function updateItem(
  write: Write,
  id: string,
  version: number,
  patch: ItemPatch,
): Promise<EditedItem> {
  const item = await selectLiveItem(write, id);
  if (item.version !== version) throw await createConflictError(write, item, version);
  if (patch.containerId) await requireLiveContainer(write, patch.containerId);
  const fields = await selectFields(write.transaction, write.collection.id);
  requireValid(validateItemPatch(item, patch, fields));
  return savePatch(write, fields, item, patch);
}

/** A delta needs no base version, so the purchases of two devices add up. */
export async function adjustItemQuantity(
  write: Write,
  id: string,
  delta: number,
): Promise<EditedItem> {
  const item = await selectLiveItem(write, id);
  const fields = await selectFields(write.transaction, write.collection.id);
  return savePatch(write, fields, item, { qtyHeld: adjustQuantity(item.qtyHeld, delta) });
}

/** Nothing moves when `afterId` has meanwhile left the container. */
export async function reorderItem(write: Write, id: string, afterId: string | null): Promise<void> {
  const item = await selectLiveItem(write, id);
  if (
    afterId !== null &&
    (await selectItem(write.transaction, afterId)).collectionId !== item.collectionId
  ) {
    throw new ApiError('not_found', `Item ${afterId} was not found.`);
  }
  const siblings = await write.transaction
    .select({ id: items.id, position: items.position })
    .from(items)
    .where(and(eq(items.containerId, item.containerId), isNull(items.deletedAt)));
  await updateItemPositions(write, computeReorderedPositions(siblings, id, afterId));
}

/** Deleting an item that is already in the trash succeeds and changes nothing. */
export async function deleteItem(write: Write, id: string, deletionId: string): Promise<void> {
  const [item] = await trashItems(write, eq(items.id, id), deletionId);
  if (item)
    write.activity = { kind: 'item.delete', subjectId: id, subjectName: item.name, itemIds: [id] };
}
