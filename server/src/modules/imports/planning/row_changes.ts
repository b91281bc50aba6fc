import { applyItemPatch, diffItemContent } from '../../../domain/item_edits.ts';
import type { FieldValue, Item, ItemContent, ItemPatch } from '../../../domain/model.ts';
import { DEFAULT_QTY_HELD, DEFAULT_QTY_WANTED } from '../../../domain/quantities.ts';
import { normalizeCell } from '../cells/cell.ts';
import type { ImportedRow } from './convert_row.ts';

export interface ItemCreation {
  content: ItemContent;
  imageUrl?: string;
}

export interface ItemUpdate {
  itemId: string;
  patch: ItemPatch;
  imageUrl?: string;
}

/** One line of a plan. */
export type ItemChange = ItemCreation | ItemUpdate;

/** A row that says only how many are wanted is a wish-list entry, of which none is held. */
export function toItemContent(row: ImportedRow, containerId: string): ItemContent {
  return {
    containerId,
    name: row.name,
    description: row.description,
    qtyHeld: row.qtyHeld ?? (row.qtyWanted ? 0 : DEFAULT_QTY_HELD),
    qtyWanted: row.qtyWanted ?? DEFAULT_QTY_WANTED,
    barcode: row.barcode ?? null,
    fieldValues: row.fieldValues,
    tags: row.tags,
  };
}

/**
 * What `row` changes in `item`, or `null` for nothing. It deletes nothing: a blank cell keeps the
 * item's value, tags are added, and an image is added only to an item without photos.
 */
export function buildItemUpdate(
  item: Item,
  row: ImportedRow,
  containerId: string,
): ItemUpdate | null {
  const changedValues = Object.entries(row.fieldValues).filter(
    ([fieldId, value]) => !isSameValue(item.fieldValues[fieldId], value),
  );
  const getChangedText = (current: string, text: string): string | undefined =>
    text === '' || isSameValue(current, text) ? undefined : text;
  const updatedItem = applyItemPatch(item, {
    containerId: row.path.length > 0 ? containerId : undefined,
    name: row.isUntitled ? undefined : getChangedText(item.name, row.name),
    description: getChangedText(item.description, row.description),
    qtyHeld: row.qtyHeld,
    qtyWanted: row.qtyWanted,
    barcode: row.barcode,
    fieldValues: Object.fromEntries(changedValues),
    tags: [...item.tags, ...row.tags],
  });
  const patch = diffItemContent(item, updatedItem);
  const imageUrl = item.photos.length === 0 ? row.imageUrl : undefined;
  return Object.keys(patch).length > 0 || imageUrl ? { itemId: item.id, patch, imageUrl } : null;
}

/** Reading a cell trims it, which must not count as a change to the text it was exported from. */
function isSameValue(current: FieldValue | undefined, value: FieldValue): boolean {
  return current === value || (typeof current === 'string' && normalizeCell(current) === value);
}
