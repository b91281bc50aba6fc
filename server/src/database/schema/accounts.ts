import { bigint, index, integer, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { defineTimestamp } from './columns.ts';

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  /** Lowercase. */
  email: text().notNull().unique(),
  /** Shown to strangers, so it never derives from the address. */
  displayName: text().notNull().default('Collector'),
  createdAt: defineTimestamp().notNull().defaultNow(),
});

export const sessions = pgTable(
  'sessions',
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    tokenHash: text().notNull(),
    createdAt: defineTimestamp().notNull().defaultNow(),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [index().on(table.userId), uniqueIndex().on(table.tokenHash)],
);

export const signInCodes = pgTable('sign_in_codes', {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: defineTimestamp().notNull(),
});

/** The columns and their order are those that rate-limiter-flexible expects. */
export const rateLimits = pgTable('rate_limits', {
  key: text().primaryKey(),
  points: integer().notNull().default(0),
  expire: bigint({ mode: 'number' }),
});
