import { and, eq, inArray, isNull, ne } from 'drizzle-orm';

import { photos } from '../../database/schema/index.ts';
import { computeReorderedPositions, type Positioned } from '../../domain/positions.ts';
import { ApiError } from '../../http/api_error.ts';
import type { Write } from '../sync/write.ts';

export function listPhotoPositions(write: Write, itemId: string): Promise<Positioned[]> {
  return write.transaction
    .select({ id: photos.id, position: photos.position })
    .from(photos)
    .where(and(eq(photos.itemId, itemId), isNull(photos.deletedAt)))
    .orderBy(photos.position);
}

/** An unknown id passes, since its upload may still be on its way. */
export async function refuseOtherItemsPhotos(
  write: Write,
  itemId: string,
  photoIds: string[],
): Promise<void> {
  const [photo] = await write.transaction
    .select({ id: photos.id })
    .from(photos)
    .where(and(inArray(photos.id, photoIds), ne(photos.itemId, itemId)));
  if (photo) throw new ApiError('not_found', `Item ${itemId} has no photo ${photo.id}.`);
}

export interface PhotoMove {
  id: string;
  itemId: string;
  afterId: string | null;
}

/** Does nothing unless the item has both photos, since another device may have removed either. */
export async function movePhoto(write: Write, { id, itemId, afterId }: PhotoMove): Promise<void> {
  await refuseOtherItemsPhotos(write, itemId, afterId === null ? [id] : [id, afterId]);
  const rows = await listPhotoPositions(write, itemId);
  for (const row of computeReorderedPositions(rows, id, afterId)) {
    await write.transaction
      .update(photos)
      .set({ position: row.position })
      .where(eq(photos.id, row.id));
  }
}
