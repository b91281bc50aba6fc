import type { Change } from '@/database/change';
import { EMPTY_PHOTO_EDITS, hasPhotoEdits, type PhotoEdits } from '@/hooks/photo_edits';
import type { ItemPrefill, RootStackParams } from '@/navigation/route_params';
import { applyItemPatch } from '@domain/item_edits';
import type { Item, ItemContent, ItemPatch } from '@domain/model';
import { DEFAULT_QTY_HELD, DEFAULT_QTY_WANTED } from '@domain/quantities';

import { type FormContext, getEditedProperties } from './item_form_values';

/** The whole state of an editor. It is stored as JSON, so that it survives the app being killed. */
export interface ItemDraft {
  itemId: string;
  /** The version on which the editor opened, or `null` for a new item. */
  baseVersion: number | null;
  /** The content on which the editor opened. */
  base: ItemContent;
  content: ItemContent;
  photoEdits: PhotoEdits;
  imageUrl?: string;
  attribution?: string;
}

/** A scanned or duplicated item has its own key, so that it neither shows nor replaces a draft. */
export function getDraftKey(params: RootStackParams['ItemEditor']): string {
  const { collectionId, itemId, prefill, rejectedChangeId } = params;
  if (rejectedChangeId) return `item:rejected:${rejectedChangeId}`;
  if (itemId) return `item:${itemId}`;
  return `item:new:${collectionId}:${prefill?.barcode ?? prefill?.name ?? ''}`;
}

function pickItemContent(item: ItemContent): ItemContent {
  const { containerId, name, description, qtyHeld, qtyWanted, barcode, fieldValues, tags } = item;
  return { containerId, name, description, qtyHeld, qtyWanted, barcode, fieldValues, tags };
}

export function createNewItemDraft(
  itemId: string,
  containerId: string,
  { imageUrl, attribution, ...prefilledContent }: ItemPrefill = {},
): ItemDraft {
  const blankContent: ItemContent = {
    containerId,
    name: '',
    description: '',
    qtyHeld: DEFAULT_QTY_HELD,
    qtyWanted: DEFAULT_QTY_WANTED,
    barcode: null,
    fieldValues: {},
    tags: [],
  };
  const content = applyItemPatch(blankContent, prefilledContent);
  const photoEdits = EMPTY_PHOTO_EDITS;
  return { itemId, baseVersion: null, base: content, content, photoEdits, imageUrl, attribution };
}

/** A draft of `item` as it is now, in which `edits` are already entered. */
export function createEditDraft(item: Item, edits: ItemPatch = {}): ItemDraft {
  const base = pickItemContent(item);
  return {
    itemId: item.id,
    baseVersion: item.version,
    base,
    content: applyItemPatch(base, edits),
    photoEdits: EMPTY_PHOTO_EDITS,
  };
}

/** Moves the user's edits onto the current `item`. Untouched inputs take its new values. */
export function rebaseDraft(draft: ItemDraft, item: Item, context: FormContext): ItemDraft {
  const edits = getEditedProperties(draft.base, draft.content, context);
  return { ...createEditDraft(item, edits), photoEdits: draft.photoEdits };
}

export function hasEdits(draft: ItemDraft, context: FormContext): boolean {
  const edits = getEditedProperties(draft.base, draft.content, context);
  return Object.keys(edits).length > 0 || hasPhotoEdits(draft.photoEdits);
}

/** The change that saves the draft's content, or none when an existing item is unchanged. */
export function buildDraftChanges(draft: ItemDraft, context: FormContext): Change[] {
  const { itemId: id, baseVersion, base, content, imageUrl } = draft;
  if (baseVersion === null) {
    return [{ kind: 'item.create', id, properties: { ...content, imageUrl } }];
  }
  const properties = getEditedProperties(base, content, context);
  if (Object.keys(properties).length === 0) return [];
  return [{ kind: 'item.update', id, baseVersion, properties }];
}

export type ItemStatus = 'current' | 'changed' | 'deleted';

/**
 * What has happened to the stored `item` since the editor opened. Content is compared rather than
 * versions, because the acknowledgement of an earlier edit also raises the version.
 */
export function getItemStatus(
  draft: ItemDraft,
  item: Item | null,
  context: FormContext,
): ItemStatus {
  if (draft.baseVersion === null) return 'current';
  if (!item || item.deletedAt) return 'deleted';
  const isChanged = Object.keys(getEditedProperties(draft.base, item, context)).length > 0;
  return isChanged ? 'changed' : 'current';
}
