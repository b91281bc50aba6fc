import { stripBarcodeSeparators } from '@domain/barcodes';
import { foldText } from '@domain/folding';
import type { Field, Item } from '@domain/model';
import { buildSearchText } from '@domain/search';
import { buildSortKey } from '@domain/sort_key';
import { getTagKey } from '@domain/tags';

import type { items } from '../schema/catalogue';

export const DERIVED_ITEM_PROPERTIES = [
  'nameSortKey',
  'barcodeKey',
  'tagKeys',
  'sortValues',
  'foldedValues',
  'searchText',
] as const;

/** Restoring counts as a source, because a field change recomputes no item in the trash. */
export const DERIVATION_SOURCES: readonly string[] = [
  'name',
  'description',
  'barcode',
  'tags',
  'fieldValues',
  'deletedAt',
];

export type DerivedColumns = Pick<
  typeof items.$inferSelect,
  (typeof DERIVED_ITEM_PROPERTIES)[number]
>;

export function deriveItemColumns(item: Item, fields: readonly Field[]): DerivedColumns {
  const derived: DerivedColumns = {
    nameSortKey: buildSortKey(item.name),
    barcodeKey: item.barcode === null ? null : stripBarcodeSeparators(item.barcode),
    tagKeys: Object.fromEntries(item.tags.map((tag) => [getTagKey(tag), tag])),
    sortValues: {},
    foldedValues: {},
    searchText: buildSearchText(item, fields),
  };
  for (const field of fields) {
    const value = item.fieldValues[field.id];
    if (value === undefined) continue;
    const isText = field.type === 'string' && typeof value === 'string';
    derived.sortValues[field.id] = isText ? buildSortKey(value) : value;
    if (isText) derived.foldedValues[field.id] = foldText(value);
  }
  return derived;
}

/** Whether the items that have a value in this field need new derived columns. */
export function affectsDerivedColumns(before: Field | null, after: Field | null): boolean {
  return before?.type !== after?.type || before?.searchable !== after?.searchable;
}
