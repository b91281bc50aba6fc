import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { Field } from '@domain/model';

import type { Change } from '../change';

export type SyncedTableName = 'collections' | 'fields' | 'containers' | 'items';

/** What the device knew when a change was queued. It outlives the rows that it describes. */
export interface ChangeContext {
  collectionName: string;
  /** The name of the affected row or tag. */
  subject: string;
  /** The definitions of the fields whose values the change sets. */
  fields: Field[];
  /** The name of the container into which the change creates or moves something. */
  containerName?: string;
  /** `item.update`: the tags before the change, from which Reapply derives the user's own edit. */
  previousTags?: string[];
  /** `items.edit`: base versions by item id. */
  itemVersions?: Record<string, number>;
  /** `container.delete`: the revision up to which the author had seen the collection. */
  seenRevision?: number;
}

export interface ChangeFailure {
  type:
    'conflict' | 'bulkConflict' | 'containerChanged' | 'rejected' | 'dropped' | 'serverRestored';
  code: string;
  details: Record<string, unknown>;
}

export const pendingChanges = sqliteTable('pending_changes', {
  sequence: integer().primaryKey({ autoIncrement: true }),
  /** Sent as the idempotency key. */
  id: text().notNull(),
  collectionId: text().notNull(),
  /** Queued and acknowledged changes are applied to the catalogue tables; failed ones are not. */
  status: text().$type<'queued' | 'acknowledged' | 'failed'>().notNull(),
  queuedAt: text().notNull(),
  serverErrorCount: integer().notNull(),
  acknowledgedRevision: integer(),
  acknowledgedVersion: integer(),
  /** Shared by a failed change and the changes that depend on it. */
  problemId: text(),
  failure: text({ mode: 'json' }).$type<ChangeFailure>(),
  change: text({ mode: 'json' }).$type<Change>().notNull(),
  context: text({ mode: 'json' }).$type<ChangeContext>().notNull(),
});

export type PendingChange = typeof pendingChanges.$inferSelect;

/** The server's copy of each row that pending changes alter; `null` if the server has none. */
export const serverSnapshots = sqliteTable('server_snapshots', {
  collectionId: text().notNull(),
  tableName: text().$type<SyncedTableName>().notNull(),
  id: text().notNull(),
  row: text({ mode: 'json' }),
});

/** This device alone produced the item's versions after `firstVersion`, up to `lastVersion`. */
export const ownVersions = sqliteTable('own_versions', {
  itemId: text().primaryKey(),
  collectionId: text().notNull(),
  firstVersion: integer().notNull(),
  lastVersion: integer().notNull(),
});

export const feedStates = sqliteTable('feed_states', {
  collectionId: text().primaryKey(),
  /** The server epoch to which the stored rows belong. */
  epoch: text(),
  cursor: text(),
  /** The revision of the last completed pull. */
  revision: integer().notNull(),
  /** False until a download from the start of the feed has reached its end. */
  isDownloaded: integer({ mode: 'boolean' }).notNull(),
  serverItemCount: integer().notNull(),
  /** Set while the collection is downloaded again after a restore of the server's database. */
  revisionBeforeRestore: integer(),
});

export type FeedState = typeof feedStates.$inferSelect;

/** Rows stored before the current download began, which it has not delivered yet. */
export const unconfirmedRows = sqliteTable('unconfirmed_rows', {
  collectionId: text().notNull(),
  tableName: text().$type<SyncedTableName>().notNull(),
  id: text().notNull(),
});

export const drafts = sqliteTable('drafts', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});
