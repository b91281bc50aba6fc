import { stripBarcodeSeparators } from '@domain/barcodes';
import { foldText } from '@domain/folding';
import type { Field, FieldValues, Item } from '@domain/model';
import { buildSearchText } from '@domain/search';
import { buildSortKey } from '@domain/sort_key';
import { getTagKey } from '@domain/tags';

import type { items } from '../schema/catalogue';
import type { ColumnSource } from './bulk_statements';

interface DerivedColumn {
  property: keyof typeof items.$inferSelect;
  /** The item properties on which the value depends. */
  inputs: readonly (keyof Item)[];
  derive: (item: Item, fields: readonly Field[]) => unknown;
}

/** Restoring counts as an input, because a field change recomputes no item in the trash. */
export const FIELD_INPUTS: readonly (keyof Item)[] = ['fieldValues', 'deletedAt'];

function buildTagKeys({ tags }: Item): Record<string, string> {
  // Without a prototype, `__proto__` is a key like any other.
  const tagKeys: Record<string, string> = Object.create(null);
  for (const tag of tags) tagKeys[getTagKey(tag)] = tag;
  return tagKeys;
}

function buildSortValues({ fieldValues }: Item, fields: readonly Field[]): FieldValues {
  const sortValues: FieldValues = {};
  for (const { id, type } of fields) {
    const value = fieldValues[id];
    if (value === undefined) continue;
    sortValues[id] = type === 'string' && typeof value === 'string' ? buildSortKey(value) : value;
  }
  return sortValues;
}

function buildFoldedValues({ fieldValues }: Item, fields: readonly Field[]): FieldValues {
  const foldedValues: FieldValues = {};
  for (const { id, type } of fields) {
    const value = fieldValues[id];
    if (type === 'string' && typeof value === 'string') foldedValues[id] = foldText(value);
  }
  return foldedValues;
}

const DERIVED_COLUMNS: readonly DerivedColumn[] = [
  { property: 'nameSortKey', inputs: ['name'], derive: ({ name }) => buildSortKey(name) },
  {
    property: 'barcodeKey',
    inputs: ['barcode'],
    derive: ({ barcode }) => (barcode === null ? null : stripBarcodeSeparators(barcode)),
  },
  { property: 'tagKeys', inputs: ['tags'], derive: buildTagKeys },
  { property: 'sortValues', inputs: FIELD_INPUTS, derive: buildSortValues },
  { property: 'foldedValues', inputs: FIELD_INPUTS, derive: buildFoldedValues },
  {
    property: 'searchText',
    inputs: ['name', 'description', 'tags', ...FIELD_INPUTS],
    derive: buildSearchText,
  },
];

/** The derived columns that depend on one of `changedProperties`. */
export function listDerivedSources(
  changedProperties: readonly (keyof Item)[],
  fields: readonly Field[],
): ColumnSource<Item>[] {
  return DERIVED_COLUMNS.filter(({ inputs }) =>
    inputs.some((input) => changedProperties.includes(input)),
  ).map(({ property, derive }) => [property, (item) => derive(item, fields)]);
}

/** Whether the items that have a value in this field need new derived columns. */
export function affectsDerivedColumns(before: Field | null, after: Field | null): boolean {
  return before?.type !== after?.type || before?.searchable !== after?.searchable;
}
