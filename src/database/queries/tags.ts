import { and, count, desc, eq, sql } from 'drizzle-orm';

import type { Queryable } from '../database';
import { itemTags } from '../schema/catalogue';
import { hasItemInScope, type ItemScope } from './conditions';

export interface TagCount {
  name: string;
  itemCount: number;
}

/** The tags of the items outside the trash, most used first. */
export function readTags(reader: Queryable, scope: ItemScope): Promise<TagCount[]> {
  return reader
    .select({ name: sql<string>`min(${itemTags.name})`, itemCount: count() })
    .from(itemTags)
    .where(
      and(eq(itemTags.collectionId, scope.collectionId), hasItemInScope(itemTags.itemRowId, scope)),
    )
    .groupBy(itemTags.tagKey)
    .orderBy(desc(count()), itemTags.tagKey);
}
