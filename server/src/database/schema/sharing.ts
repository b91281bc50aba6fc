import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  index,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import { PUSH_PLATFORMS } from '../../domain/push.ts';
import { sessions, users } from './accounts.ts';
import { defineCollectionId } from './collections.ts';
import { defineRevision, defineTimestamp } from './columns.ts';

/** A user id column whose rows are deleted with the user. */
function defineUserId() {
  return uuid()
    .notNull()
    .references(() => users.id, { onDelete: 'cascade' });
}

export const inviteStatusEnum = pgEnum('invite_status', ['pending', 'accepted', 'revoked']);

export const invites = pgTable(
  'invites',
  {
    id: uuid().primaryKey().defaultRandom(),
    collectionId: defineCollectionId(),
    /** Lowercase. */
    email: text().notNull(),
    status: inviteStatusEnum().notNull().default('pending'),
    invitedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
    createdAt: defineTimestamp().notNull().defaultNow(),
  },
  (table) => [
    index().on(table.collectionId),
    uniqueIndex('invites_single_pending')
      .on(table.email, table.collectionId)
      .where(sql`${table.status} = 'pending'`),
  ],
);

/** `userId` does not see the public collections of `ownerId`. */
export const hiddenOwners = pgTable(
  'hidden_owners',
  { userId: defineUserId(), ownerId: defineUserId() },
  (table) => [primaryKey({ columns: [table.userId, table.ownerId] }), index().on(table.ownerId)],
);

export const passkeys = pgTable(
  'passkeys',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: defineUserId(),
    name: text().notNull(),
    /** base64url. */
    credentialId: text().notNull().unique(),
    /** A COSE key in base64url. */
    publicKey: text().notNull(),
    counter: bigint({ mode: 'number' }).notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
    lastUsedAt: defineTimestamp(),
  },
  (table) => [index().on(table.userId)],
);

export const passkeyChallenges = pgTable('passkey_challenges', {
  challenge: text().primaryKey(),
  /** The user who registers a passkey; `null` for a sign-in. */
  userId: uuid().references(() => users.id, { onDelete: 'cascade' }),
  expiresAt: defineTimestamp().notNull(),
});

/** A device belongs to a session, so signing out ends its notifications. */
export const pushDevices = pgTable(
  'push_devices',
  {
    token: text().primaryKey(),
    sessionId: uuid()
      .notNull()
      .references(() => sessions.id, { onDelete: 'cascade' }),
    platform: text({ enum: PUSH_PLATFORMS }).notNull(),
    isSandbox: boolean().notNull(),
    registeredAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.sessionId)],
);

/** The last notification to a watcher. It outlives the watch, so rewatching keeps the interval. */
export const watcherNotifications = pgTable(
  'watcher_notifications',
  {
    collectionId: defineCollectionId(),
    userId: defineUserId(),
    /** The last revision that the notification covered. */
    revision: defineRevision(),
    sentAt: defineTimestamp().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.collectionId, table.userId] }),
    index().on(table.userId),
  ],
);
