import { eq, sql } from 'drizzle-orm';
import { collections } from '../../../database/schema/index.ts';
import type { ItemContent } from '../../../domain/model.ts';
import type { Write } from '../../sync/write.ts';

/** Raises the collection's `maxItemLength` when one of `contents` exceeds it. */
export async function recordItemLengths(write: Write, contents: ItemContent[]): Promise<void> {
  const lengths = contents.map(
    ({ description, fieldValues, tags }) => JSON.stringify([description, fieldValues, tags]).length,
  );
  const maxLength = Math.max(...lengths);
  if (maxLength <= write.collection.maxItemLength) return;
  await write.transaction
    .update(collections)
    .set({ maxItemLength: sql`greatest(${collections.maxItemLength}, ${maxLength})` })
    .where(eq(collections.id, write.collection.id));
}
