import { eq, sql } from 'drizzle-orm';
import { collections } from '../../../database/schema/index.ts';
import type { ItemContent } from '../../../domain/model.ts';
import type { Write } from '../../sync/write.ts';

export function getMaxItemLength(contents: ItemContent[]): number {
  const lengths = contents.map(
    ({ description, fieldValues, tags }) => JSON.stringify([description, fieldValues, tags]).length,
  );
  return Math.max(...lengths);
}

/** Raises the collection's `maxItemLength` when `maxLength` exceeds it. */
export async function recordItemLength(write: Write, maxLength: number): Promise<void> {
  if (maxLength <= write.collection.maxItemLength) return;
  await write.transaction
    .update(collections)
    .set({ maxItemLength: sql`greatest(${collections.maxItemLength}, ${maxLength})` })
    .where(eq(collections.id, write.collection.id));
}
