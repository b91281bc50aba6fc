import { eq, sql } from 'drizzle-orm';
import { collections } from '../../../database/schema/index.ts';
import { MAX_ITEMS_PER_COLLECTION } from '../../../domain/limits.ts';
import { requireWithinLimit } from '../../../http/validation.ts';
import type { Write } from '../../sync/write.ts';

/** Records that `delta` items entered (or, if negative, left) the collection, within its limit. */
export async function adjustItemCount(write: Write, delta: number): Promise<void> {
  if (delta === 0) return;
  const [collection] = await write.transaction
    .update(collections)
    .set({ itemCount: sql`${collections.itemCount} + ${delta}` })
    .where(eq(collections.id, write.collection.id))
    .returning({ itemCount: collections.itemCount });
  requireWithinLimit('items', collection?.itemCount ?? 0, MAX_ITEMS_PER_COLLECTION);
  write.changedItemCount += Math.abs(delta);
}
