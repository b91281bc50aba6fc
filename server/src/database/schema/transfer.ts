import { sql } from 'drizzle-orm';
import {
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  real,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ImportNote } from '../../domain/import_notes.ts';
import type { ExportLog } from '../../modules/drive/schemas.ts';
import type { ImportReport, ImportState } from '../../modules/imports/schemas.ts';
import type { StagedTable } from '../../modules/imports/tables/stage_table.ts';
import { users } from './accounts.ts';
import { defineCollectionId } from './collections.ts';
import { defineRevision, defineTimestamp } from './columns.ts';

function defineUserId() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

/** A spreadsheet import or a restore. Its files are in `imports/<id>/` of the storage directory. */
export const imports = pgTable(
  'imports',
  {
    id: uuid().primaryKey(),
    userId: defineUserId(),
    fileName: text().notNull(),
    status: text().$type<ImportState['status']>().notNull(),
    /** Null for a restore. */
    stagedTable: jsonb().$type<StagedTable>(),
    /** Identifies the current attempt, so that a cancelled job cannot finish a later one. */
    runId: uuid(),
    /** No foreign key: a new collection exists only once the import commits. */
    collectionId: uuid(),
    progress: real().notNull().default(0),
    report: jsonb().$type<ImportReport>(),
    problem: jsonb().$type<ImportNote>(),
    /** A running job renews it, which tells it from the job of a crashed process. */
    heartbeatAt: defineTimestamp(),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.userId),
    uniqueIndex('imports_single_run')
      .on(table.collectionId)
      .where(sql`${table.status} = 'running'`),
  ],
);

export const driveConnections = pgTable('drive_connections', {
  userId: defineUserId().primaryKey(),
  /** Null once Google has refused the token, until the user connects again. */
  encryptedRefreshToken: text(),
  connectedAt: defineTimestamp().notNull().defaultNow(),
});

/** Where and how one user backs up one collection. */
export const driveBackups = pgTable(
  'drive_backups',
  {
    collectionId: defineCollectionId(),
    userId: defineUserId(),
    folderId: text(),
    isWeekly: boolean().notNull().default(false),
    /** The collection's revision in the last successful export. */
    exportedRevision: defineRevision().default(-1),
    exportedAt: defineTimestamp(),
  },
  (table) => [
    primaryKey({ columns: [table.collectionId, table.userId] }),
    index().on(table.userId),
  ],
);

export const exportLogs = pgTable(
  'export_logs',
  {
    id: uuid().primaryKey().defaultRandom(),
    collectionId: defineCollectionId(),
    userId: defineUserId(),
    at: defineTimestamp().notNull().defaultNow(),
    status: text().$type<ExportLog['status']>().notNull(),
    error: text().$type<NonNullable<ExportLog['error']>>(),
    isAutomatic: boolean().notNull(),
    progress: real().notNull().default(0),
    heartbeatAt: defineTimestamp(),
  },
  (table) => [
    index().on(table.collectionId, table.userId, table.at),
    index().on(table.userId),
    uniqueIndex('export_logs_single_run')
      .on(table.collectionId, table.userId)
      .where(sql`${table.status} = 'running'`),
  ],
);
