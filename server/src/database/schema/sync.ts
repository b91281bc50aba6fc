import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import { ACTIVITY_KINDS, type PropertyChange } from '../../domain/activity.ts';
import { type Acknowledgement, DELETION_TABLES } from '../../domain/protocol.ts';
import { users } from './accounts.ts';
import { defineCollectionId } from './collections.ts';
import { defineRevision, defineTimestamp } from './columns.ts';

/** A single row, inserted by `migrateDatabase`. */
export const serverState = pgTable(
  'server_state',
  {
    id: boolean().primaryKey().default(true),
    /** Replaced after a database restore, which invalidates every cursor and queued write. */
    epoch: uuid().notNull().defaultRandom(),
  },
  (table) => [check('server_state_single_row', sql`${table.id}`)],
);

/** It has no reference to the collection, so that the collection's deletion can be replayed too. */
export const idempotencyKeys = pgTable(
  'idempotency_keys',
  {
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    key: text().notNull(),
    acknowledgement: jsonb().$type<Acknowledgement>().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] })],
);

/** What the change feed reports of a row that no longer exists. */
export const tombstones = pgTable(
  'tombstones',
  {
    collectionId: defineCollectionId(),
    revision: defineRevision(),
    id: uuid().notNull(),
    tableName: text({ enum: DELETION_TABLES }).notNull(),
  },
  (table) => [primaryKey({ columns: [table.collectionId, table.revision, table.id] })],
);

export const activities = pgTable(
  'activities',
  {
    collectionId: defineCollectionId(),
    revision: defineRevision(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    kind: text({ enum: ACTIVITY_KINDS }).notNull(),
    subjectId: uuid(),
    subjectName: text().notNull(),
    /** The items in whose history the entry appears. */
    itemIds: uuid().array().notNull(),
    itemCount: integer().notNull(),
    changes: jsonb().$type<PropertyChange[]>().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    primaryKey({ columns: [table.collectionId, table.revision] }),
    index().using('gin', table.itemIds),
  ],
);
