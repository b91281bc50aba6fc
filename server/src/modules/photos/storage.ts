import { and, eq, isNull } from 'drizzle-orm';

import { photos } from '../../database/schema/index.ts';
import { computeReorderedPositions, type Positioned } from '../../domain/positions.ts';
import type { Write } from '../sync/write.ts';

export function listPhotoPositions(write: Write, itemId: string): Promise<Positioned[]> {
  return write.transaction
    .select({ id: photos.id, position: photos.position })
    .from(photos)
    .where(and(eq(photos.itemId, itemId), isNull(photos.deletedAt)))
    .orderBy(photos.position);
}

export interface PhotoMove {
  id: string;
  itemId: string;
  afterId: string | null;
}

/** Does nothing unless the item has both photos, since another device may have removed either. */
export async function movePhoto(write: Write, { id, itemId, afterId }: PhotoMove): Promise<void> {
  const rows = await listPhotoPositions(write, itemId);
  for (const row of computeReorderedPositions(rows, id, afterId)) {
    await write.transaction
      .update(photos)
      .set({ position: row.position })
      .where(eq(photos.id, row.id));
  }
}
