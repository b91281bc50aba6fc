import type {
  BulkAction,
  FieldValue,
  FieldValueChanges,
  FieldValues,
  ItemContent,
  ItemPatch,
} from './model.ts';
import { normalizeTags, removeTags } from './tags.ts';

/** 0 is a value; blank text is not. */
export function hasValue(value: FieldValue | null | undefined): value is FieldValue {
  return typeof value === 'number' || (typeof value === 'string' && value.trim() !== '');
}

/** Merges `changes` by field id. `null` and blank text remove the entry. */
export function mergeFieldValues(values: FieldValues, changes: FieldValueChanges): FieldValues {
  const merged = { ...values };
  for (const [fieldId, value] of Object.entries(changes)) {
    if (hasValue(value)) merged[fieldId] = value;
    else delete merged[fieldId];
  }
  return merged;
}

/** Returns a copy of `item` with `patch` applied. Properties outside `ItemContent` are kept. */
export function applyItemPatch<Content extends ItemContent>(
  item: Content,
  patch: ItemPatch,
): Content {
  return {
    ...item,
    containerId: patch.containerId ?? item.containerId,
    name: patch.name?.trim() ?? item.name,
    description: patch.description ?? item.description,
    qtyHeld: patch.qtyHeld ?? item.qtyHeld,
    qtyWanted: patch.qtyWanted ?? item.qtyWanted,
    barcode: patch.barcode === undefined ? item.barcode : patch.barcode?.trim() || null,
    fieldValues: patch.fieldValues
      ? mergeFieldValues(item.fieldValues, patch.fieldValues)
      : item.fieldValues,
    tags: patch.tags ? normalizeTags(patch.tags) : item.tags,
  };
}

/** The form in which new content is stored: trimmed, without blank values or duplicate tags. */
export function normalizeItemContent<Content extends ItemContent>(item: Content): Content {
  return applyItemPatch({ ...item, fieldValues: {} }, item);
}

const SCALAR_PROPERTIES = [
  'containerId',
  'name',
  'description',
  'qtyHeld',
  'qtyWanted',
  'barcode',
] as const;

/** The smallest patch that turns `before` into `after`; `{}` when they are equal. */
export function diffItemContent(before: ItemContent, after: ItemContent): ItemPatch {
  const patch: ItemPatch = {};
  for (const property of SCALAR_PROPERTIES) {
    if (before[property] !== after[property]) Object.assign(patch, { [property]: after[property] });
  }
  for (const fieldId of Object.keys({ ...before.fieldValues, ...after.fieldValues })) {
    if (before.fieldValues[fieldId] !== after.fieldValues[fieldId]) {
      patch.fieldValues = { ...patch.fieldValues, [fieldId]: after.fieldValues[fieldId] ?? null };
    }
  }
  const hasSameTags =
    before.tags.length === after.tags.length &&
    before.tags.every((tag) => after.tags.includes(tag));
  if (!hasSameTags) patch.tags = after.tags;
  return patch;
}

/** The patch that `action` means for one item. A deletion changes no content. */
export function getBulkActionPatch(item: Pick<ItemContent, 'tags'>, action: BulkAction): ItemPatch {
  switch (action.type) {
    case 'move':
      return { containerId: action.containerId };
    case 'addTags':
      return { tags: [...item.tags, ...action.tags] };
    case 'removeTags':
      return { tags: removeTags(item.tags, action.tags) };
    case 'setField':
      return { fieldValues: { [action.fieldId]: action.value } };
    case 'delete':
      return {};
  }
}

export function applyBulkAction<Content extends ItemContent>(
  item: Content,
  action: BulkAction,
): Content {
  return applyItemPatch(item, getBulkActionPatch(item, action));
}
