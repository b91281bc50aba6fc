import { sql } from 'drizzle-orm';
import {
  type AnyPgColumn,
  boolean,
  check,
  foreignKey,
  index,
  integer,
  pgEnum,
  pgTable,
  type PgTableExtraConfigValue,
  primaryKey,
  text,
  unique,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { COLLECTION_COLORS, COLLECTION_ICONS, FIELD_TYPES, ROLES } from '../../domain/model.ts';
import { users } from './accounts.ts';
import { defineRevision, defineRevisionStamp, defineTimestamp } from './columns.ts';

export const roleEnum = pgEnum('role', ROLES);
export const fieldTypeEnum = pgEnum('field_type', FIELD_TYPES);

export const collections = pgTable(
  'collections',
  {
    id: uuid().primaryKey(),
    ownerId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Constant. It lets a foreign key require the owner's OWNER membership. */
    ownerRole: roleEnum().notNull().default('OWNER'),
    name: text().notNull(),
    description: text().notNull().default(''),
    /** The folded name and description, for the search of public collections. */
    searchText: text().notNull().default(''),
    isPublic: boolean().notNull().default(false),
    levelLabels: text().array().notNull().default([]),
    color: text({ enum: COLLECTION_COLORS }).notNull().default('sage'),
    icon: text({ enum: COLLECTION_ICONS }).notNull().default('archive'),
    /** Items outside the trash. */
    itemCount: integer().notNull().default(0),
    /** An upper bound on the characters of one item's content, by which the feed sizes its pages. */
    maxItemLength: integer().notNull().default(2000),
    revision: defineRevision().default(0),
    /** Incremented when devices must download the collection again. */
    generation: integer().notNull().default(0),
    /** `revision` and `updatedAt` as the last database restore left them. */
    restoredRevision: defineRevision().default(0),
    restoredUpdatedAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull().defaultNow(),
    updatedAt: defineTimestamp().notNull().defaultNow(),
  },
  (table): PgTableExtraConfigValue[] => [
    index().on(table.ownerId),
    index()
      .on(table.updatedAt, table.id)
      .where(sql`${table.isPublic}`),
    check('collections_owner_role', sql`${table.ownerRole} = 'OWNER'`),
    foreignKey({
      name: 'collections_owner_membership',
      columns: [table.id, table.ownerId, table.ownerRole],
      foreignColumns: [memberships.collectionId, memberships.userId, memberships.role],
    }),
  ],
);

/** A `collectionId` column whose rows are deleted with the collection. */
export function defineCollectionId() {
  return uuid()
    .notNull()
    .references((): AnyPgColumn => collections.id, { onDelete: 'cascade' });
}

export const memberships = pgTable(
  'memberships',
  {
    collectionId: defineCollectionId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    role: roleEnum().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.collectionId, table.userId] }),
    index().on(table.userId),
    unique('memberships_role').on(table.collectionId, table.userId, table.role),
    uniqueIndex('memberships_single_owner')
      .on(table.collectionId)
      .where(sql`${table.role} = 'OWNER'`),
  ],
);

export const watches = pgTable(
  'watches',
  {
    collectionId: defineCollectionId(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.collectionId, table.userId] }),
    index().on(table.userId),
  ],
);

export const containers = pgTable(
  'containers',
  {
    id: uuid().primaryKey(),
    collectionId: defineCollectionId(),
    /** No cascade: one would recurse once per level and overflow the stack in a deep tree. */
    parentId: uuid().references((): AnyPgColumn => containers.id),
    name: text().notNull(),
    position: integer().notNull(),
    ...defineRevisionStamp(),
    deletedAt: defineTimestamp(),
    deletionId: uuid(),
  },
  (table) => [
    index().on(table.collectionId, table.revision, table.id),
    index().on(table.parentId, table.position),
    index()
      .on(table.deletionId)
      .where(sql`${table.deletionId} is not null`),
  ],
);

export const fieldDefs = pgTable(
  'field_defs',
  {
    id: uuid().primaryKey(),
    collectionId: defineCollectionId(),
    label: text().notNull(),
    type: fieldTypeEnum().notNull(),
    mandatory: boolean().notNull().default(false),
    showInList: boolean().notNull().default(false),
    searchable: boolean().notNull().default(true),
    format: text().notNull().default(''),
    position: integer().notNull(),
    isMembersOnly: boolean().notNull().default(false),
    revision: defineRevision(),
  },
  (table) => [index().on(table.collectionId)],
);
