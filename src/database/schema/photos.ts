import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Photos that exist only on this device. */
export const unsentPhotos = sqliteTable('unsent_photos', {
  id: text().primaryKey(),
  collectionId: text().notNull(),
  itemId: text().notNull(),
  fileName: text().notNull(),
  position: integer().notNull(),
  attemptCount: integer().notNull(),
});
