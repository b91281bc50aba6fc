import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Photos that exist only on this device. A row is removed once the feed has delivered its photo. */
export const unsentPhotos = sqliteTable('unsent_photos', {
  id: text().primaryKey(),
  collectionId: text().notNull(),
  itemId: text().notNull(),
  /** The index among all photos of the item, sent and unsent. */
  displayIndex: integer().notNull(),
  failureCount: integer().notNull().default(0),
  /** Set when automatic retries have ended: the API's error code, or `upload_failed`. */
  errorCode: text(),
});

export type UnsentPhoto = typeof unsentPhotos.$inferSelect;

/** Triggers on `items` maintain `isReferenced`; `isStored` records that the file is on the device. */
export const thumbnails = sqliteTable('thumbnails', {
  photoId: text().primaryKey(),
  collectionId: text().notNull(),
  url: text().notNull(),
  isReferenced: integer({ mode: 'boolean' }).notNull(),
  isStored: integer({ mode: 'boolean' }).notNull(),
});
