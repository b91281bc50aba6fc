import { getTableColumns } from 'drizzle-orm';
import { customType, integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type {
  Collection,
  CollectionColor,
  CollectionIcon,
  FieldType,
  FieldValue,
  FieldValues,
  Photo,
  Role,
} from '@domain/model';

// These tables hold the rows as the user sees them: server state with pending changes applied.
// Indexes and triggers are defined in ../migrations.

/** `role` is `null` in a public collection of which the user is not a member. */
export interface LocalCollection extends Collection {
  role: Role | null;
}

export const collections = sqliteTable('collections', {
  id: text().primaryKey(),
  ownerId: text().notNull(),
  ownerName: text().notNull(),
  name: text().notNull(),
  description: text().notNull(),
  isPublic: integer({ mode: 'boolean' }).notNull(),
  levelLabels: text({ mode: 'json' }).$type<string[]>().notNull(),
  color: text().$type<CollectionColor>().notNull(),
  icon: text().$type<CollectionIcon>().notNull(),
  isWatched: integer({ mode: 'boolean' }).notNull(),
  updatedAt: text().notNull(),
  role: text().$type<Role>(),
});

export const fields = sqliteTable('fields', {
  id: text().primaryKey(),
  collectionId: text().notNull(),
  label: text().notNull(),
  type: text().$type<FieldType>().notNull(),
  mandatory: integer({ mode: 'boolean' }).notNull(),
  showInList: integer({ mode: 'boolean' }).notNull(),
  searchable: integer({ mode: 'boolean' }).notNull(),
  format: text().notNull(),
  position: integer().notNull(),
  isMembersOnly: integer({ mode: 'boolean' }).notNull(),
});

export const containers = sqliteTable('containers', {
  id: text().primaryKey(),
  collectionId: text().notNull(),
  parentId: text(),
  name: text().notNull(),
  position: integer().notNull(),
  deletedAt: text(),
  deletionId: text(),
  nameSortKey: text().notNull(),
});

export const items = sqliteTable('items', {
  /** Local to this device, and stable while the item exists. */
  rowId: integer().primaryKey(),
  id: text().notNull(),
  collectionId: text().notNull(),
  containerId: text().notNull(),
  name: text().notNull(),
  qtyHeld: integer().notNull(),
  qtyWanted: integer().notNull(),
  barcode: text(),
  position: integer().notNull(),
  createdAt: text().notNull(),
  updatedAt: text().notNull(),
  updatedBy: text(),
  version: integer().notNull(),
  deletedAt: text(),
  deletionId: text(),
  photos: text({ mode: 'json' }).$type<Photo[]>().notNull(),
  tags: text({ mode: 'json' }).$type<string[]>().notNull(),
  fieldValues: text({ mode: 'json' }).$type<FieldValues>().notNull(),
  description: text().notNull(),
  nameSortKey: text().notNull(),
  barcodeKey: text(),
  /** Tag names by tag key. */
  tagKeys: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
  /** By field id: a number or a date as it is, and the natural sort key of a string. */
  sortValues: text({ mode: 'json' }).$type<FieldValues>().notNull(),
  /** By field id: the folded text of each string value. */
  foldedValues: text({ mode: 'json' }).$type<Record<string, string>>().notNull(),
  searchText: text().notNull(),
});

const { nameSortKey: containerSortKey, ...storedContainerColumns } = getTableColumns(containers);
const {
  rowId,
  nameSortKey,
  barcodeKey,
  tagKeys,
  sortValues,
  foldedValues,
  searchText,
  ...storedItemColumns
} = getTableColumns(items);

/** Selections that yield exactly a `Container` and an `Item`, without derived columns. */
export const containerColumns = storedContainerColumns;
export const itemColumns = storedItemColumns;

// Triggers derive the remaining tables from the items that are not in the trash.

/** A column without type affinity, so that numbers compare as numbers and text as text. */
const fieldValue = customType<{ data: FieldValue }>({ dataType: () => '' });

export const itemValues = sqliteTable('item_values', {
  fieldId: text().notNull(),
  itemRowId: integer().notNull(),
  value: fieldValue().notNull(),
  foldedText: text(),
});

export const itemTags = sqliteTable('item_tags', {
  collectionId: text().notNull(),
  tagKey: text().notNull(),
  itemRowId: integer().notNull(),
  name: text().notNull(),
});

/** Totals of a container's direct items. A container that never held an item has no row. */
export const containerTotals = sqliteTable('container_totals', {
  containerId: text().primaryKey(),
  collectionId: text().notNull(),
  itemCount: integer().notNull(),
  pieceCount: integer().notNull(),
  restockCount: integer().notNull(),
});
