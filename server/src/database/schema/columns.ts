import { bigint, customType, timestamp, uuid } from 'drizzle-orm/pg-core';

export function defineTimestamp() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** The collection's revision at which the row last changed; the change feed pages by it. */
export function defineRevision() {
  return bigint({ mode: 'number' }).notNull();
}

/** Lets a container deletion tell its author's own changes from those of other devices. */
export function defineRevisionStamp() {
  return {
    revision: defineRevision(),
    /** The session that made the change at `revision`. */
    sessionId: uuid(),
    /** The revision of the last change by any other session. */
    otherSessionRevision: defineRevision().default(0),
  };
}

/** Text that compares by code point, as on the device, whatever the database's locale. */
export const defineSortKey = customType<{ data: string }>({ dataType: () => 'text COLLATE "C"' });
