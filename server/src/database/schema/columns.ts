import { bigint, customType, timestamp } from 'drizzle-orm/pg-core';

export function defineTimestamp() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** The collection's revision at which the row last changed; the change feed pages by it. */
export function defineRevision() {
  return bigint({ mode: 'number' }).notNull();
}

/** Text that compares by code point, as on the device, whatever the database's locale. */
export const defineSortKey = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
