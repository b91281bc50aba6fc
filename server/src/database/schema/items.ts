import { sql } from 'drizzle-orm';
import {
  date,
  index,
  integer,
  json,
  numeric,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { FieldValues, Photo } from '../../domain/model.ts';
import { users } from './accounts.ts';
import { containers, defineCollectionId } from './collections.ts';
import { defineRevisionStamp, defineSortKey, defineTimestamp } from './columns.ts';

/**
 * A row holds a JSON copy of its values, tags and photos, so that reading an item needs no join.
 * Only modules/items/storage/ writes the copies, together with the tables that they mirror.
 */
export const items = pgTable(
  'items',
  {
    id: uuid().primaryKey(),
    collectionId: defineCollectionId(),
    containerId: uuid()
      .notNull()
      .references(() => containers.id),
    name: text().notNull(),
    description: text().notNull(),
    qtyHeld: integer().notNull(),
    qtyWanted: integer().notNull(),
    position: integer().notNull(),
    barcode: text(),
    createdAt: defineTimestamp().notNull().defaultNow(),
    updatedAt: defineTimestamp().notNull().defaultNow(),
    updatedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    version: integer().notNull().default(1),
    ...defineRevisionStamp(),
    deletedAt: defineTimestamp(),
    deletionId: uuid(),
    fieldValues: json().$type<FieldValues>().notNull(),
    tags: json().$type<string[]>().notNull(),
    photos: json().$type<Photo[]>().notNull().default([]),
    nameSortKey: defineSortKey().notNull(),
    searchText: text().notNull(),
    /** `searchText` without members-only values; null when the two are equal. */
    publicSearchText: text(),
  },
  (table) => [
    index().on(table.collectionId, table.revision, table.id),
    index().on(table.collectionId, table.nameSortKey),
    index().on(table.containerId, table.position, table.deletedAt),
    index()
      .on(table.deletionId)
      .where(sql`${table.deletionId} is not null`),
    index('items_search_text_index').using('gin', table.searchText.op('gin_trgm_ops')),
  ],
);

/**
 * Neither this table nor `item_tags` has foreign keys, whose checks would take a third of their
 * insert time. modules/items/storage/ deletes their rows with the item, field, tag or collection.
 */
export const fieldValues = pgTable(
  'field_values',
  {
    itemId: uuid().notNull(),
    fieldId: uuid().notNull(),
    /** The item's container, so that one index scan yields a sorted page of it. */
    containerId: uuid().notNull(),
    textValue: text(),
    numberValue: numeric({ mode: 'number' }),
    dateValue: date(),
    textSortKey: defineSortKey(),
  },
  (table) => [
    primaryKey({ columns: [table.itemId, table.fieldId] }),
    index('field_values_sort_index').on(
      table.fieldId,
      table.containerId,
      table.numberValue,
      table.dateValue,
      table.textSortKey,
    ),
  ],
);

export const tags = pgTable(
  'tags',
  {
    id: uuid().primaryKey().defaultRandom(),
    collectionId: defineCollectionId(),
    name: text().notNull(),
    /** The case-folded name. */
    key: text().notNull(),
  },
  (table) => [uniqueIndex().on(table.collectionId, table.key)],
);

export const itemTags = pgTable(
  'item_tags',
  {
    itemId: uuid().notNull(),
    tagId: uuid().notNull(),
  },
  (table) => [primaryKey({ columns: [table.itemId, table.tagId] }), index().on(table.tagId)],
);

export const photos = pgTable(
  'photos',
  {
    id: uuid().primaryKey(),
    itemId: uuid()
      .notNull()
      .references(() => items.id, { onDelete: 'cascade' }),
    collectionId: defineCollectionId(),
    storageKey: text(),
    sourceUrl: text(),
    position: integer().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
    deletedAt: defineTimestamp(),
  },
  (table) => [index().on(table.itemId), index().on(table.collectionId)],
);
