import { and, eq, isNull } from 'drizzle-orm';
import { items, photos } from '../../../database/schema/index.ts';
import type { Photo } from '../../../domain/model.ts';
import { getStamp } from '../../sync/stamps.ts';
import type { Write } from '../../sync/write.ts';

export type PhotoSource = Pick<
  typeof photos.$inferSelect,
  'id' | 'storageKey' | 'sourceUrl' | 'position'
>;

export function toPhoto({ id, storageKey, sourceUrl, position }: PhotoSource): Photo {
  const url = storageKey === null ? null : `/photos/${id}`;
  return { id, url, thumbnailUrl: url && `${url}/thumbnail`, sourceUrl, position };
}

/** Call it after changing an item's `photos` rows. The item's version stays the same. */
export async function refreshItemPhotos(write: Write, itemId: string): Promise<void> {
  const rows = await write.transaction
    .select()
    .from(photos)
    .where(and(eq(photos.itemId, itemId), isNull(photos.deletedAt)))
    .orderBy(photos.position, photos.id);
  await write.transaction
    .update(items)
    .set({ photos: rows.map(toPhoto), ...getStamp(items, write) })
    .where(eq(items.id, itemId));
  write.changedItemCount += 1;
}
