import { count, desc, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../database';
import { itemTags } from '../schema/catalogue';

export interface TagCount {
  name: string;
  itemCount: number;
}

/** The tags of the items outside the trash, most used first. */
export function readTags(reader: Queryable, collectionId: string): Promise<TagCount[]> {
  return reader
    .select({ name: sql<string>`min(${itemTags.name})`, itemCount: count() })
    .from(itemTags)
    .where(eq(itemTags.collectionId, collectionId))
    .groupBy(itemTags.tagKey)
    .orderBy(desc(count()), itemTags.tagKey);
}
