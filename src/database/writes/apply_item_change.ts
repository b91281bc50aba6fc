import { applyItemPatch, getBulkActionPatch, normalizeItemContent } from '@domain/item_edits';
import type { BulkAction, Item, ItemPatch } from '@domain/model';
import { computeReorderedPositions, POSITION_STEP } from '@domain/positions';
import { adjustQuantity } from '@domain/quantities';
import { getTagKey, removeTags, renameTag } from '@domain/tags';
import { indexById } from '@domain/tree';

import type { ChangeOf, ChangeOrigin } from './change_origin';
import type { CollectionRows } from './collection_rows';

/** The version of an item that the feed has not delivered yet. Local edits never change it. */
export const UNSENT_VERSION = 0;

async function createItem(
  rows: CollectionRows,
  { id, properties: { imageUrl, ...content } }: ChangeOf<'item.create'>,
  { author, queuedAt }: ChangeOrigin,
): Promise<void> {
  await rows.items.insert({
    ...normalizeItemContent(content),
    id,
    collectionId: rows.collectionId,
    position: await rows.takeItemPosition(content.containerId),
    photos: imageUrl
      ? [{ id, url: null, thumbnailUrl: null, sourceUrl: imageUrl, position: POSITION_STEP }]
      : [],
    createdAt: queuedAt,
    updatedAt: queuedAt,
    updatedBy: author.id,
    version: UNSENT_VERSION,
    deletedAt: null,
    deletionId: null,
  });
}

async function patchItems(
  rows: CollectionRows,
  itemIds: readonly string[],
  getPatch: (item: Item) => ItemPatch,
  { author, queuedAt }: ChangeOrigin,
): Promise<void> {
  for (const item of await rows.items.getMany(itemIds)) {
    const patchedItem = applyItemPatch(item, getPatch(item));
    const isMoved = patchedItem.containerId !== item.containerId;
    const position = isMoved ? await rows.takeItemPosition(patchedItem.containerId) : item.position;
    rows.items.replace({ ...patchedItem, position, updatedAt: queuedAt, updatedBy: author.id });
  }
}

async function editItems(
  rows: CollectionRows,
  itemIds: readonly string[],
  action: BulkAction,
  origin: ChangeOrigin,
): Promise<void> {
  if (action.type !== 'delete') {
    return patchItems(rows, itemIds, (item) => getBulkActionPatch(item, action), origin);
  }
  for (const item of await rows.items.getMany(itemIds)) {
    if (item.deletedAt !== null) continue;
    rows.items.replace({ ...item, deletedAt: origin.queuedAt, deletionId: action.deletionId });
  }
}

async function reorderItem(rows: CollectionRows, change: ChangeOf<'item.reorder'>): Promise<void> {
  const movedItem = await rows.items.get(change.id);
  if (!movedItem) return;
  const siblings = await rows.listItemPositions(movedItem.containerId);
  const positions = indexById(computeReorderedPositions(siblings, change.id, change.afterId));
  for (const item of await rows.items.getMany(Array.from(positions.keys()))) {
    rows.items.replace({ ...item, ...positions.get(item.id) });
  }
}

export function applyItemChange(
  rows: CollectionRows,
  change: ChangeOf<`item.${string}` | 'items.edit'>,
  origin: ChangeOrigin,
): Promise<void> {
  switch (change.kind) {
    case 'item.create':
      return createItem(rows, change, origin);
    case 'item.update':
      return patchItems(rows, [change.id], () => change.properties, origin);
    case 'item.adjustQuantity':
      return patchItems(
        rows,
        [change.id],
        (item) => ({ qtyHeld: adjustQuantity(item.qtyHeld, change.delta) }),
        origin,
      );
    case 'item.reorder':
      return reorderItem(rows, change);
    case 'item.delete':
      return editItems(
        rows,
        [change.id],
        { type: 'delete', deletionId: change.deletionId },
        origin,
      );
    case 'items.edit':
      return editItems(rows, change.itemIds, change.action, origin);
  }
}

export async function applyTagChange(
  rows: CollectionRows,
  change: ChangeOf<`tag.${string}`>,
): Promise<void> {
  const tagKey = getTagKey(change.name);
  const hasTag = (item: Item): boolean => item.tags.some((tag) => getTagKey(tag) === tagKey);
  for (const item of await rows.findItemsByTagKey(tagKey, hasTag)) {
    const tags =
      change.kind === 'tag.rename'
        ? renameTag(item.tags, change.name, change.newName)
        : removeTags(item.tags, [change.name]);
    rows.items.replace({ ...item, tags });
  }
}

export function applyPhotoChange(
  rows: CollectionRows,
  change: ChangeOf<`photo.${string}`>,
): Promise<void> {
  return rows.items.update(change.itemId, ({ photos }) => {
    if (change.kind === 'photo.delete') {
      return { photos: photos.filter((photo) => photo.id !== change.id) };
    }
    const positions = indexById(computeReorderedPositions(photos, change.id, change.afterId));
    return {
      photos: photos
        .map((photo) => ({ ...photo, ...positions.get(photo.id) }))
        .sort((first, second) => first.position - second.position),
    };
  });
}
