import { and, eq, isNull } from 'drizzle-orm';

import type { Context } from '../../context.ts';
import { items, photos } from '../../database/schema/index.ts';
import { refreshItemPhotos } from '../items/storage/photos.ts';
import type { Author } from '../sync/author.ts';
import { writeCollection, type Write, type WriteResult } from '../sync/write.ts';
import { movePhoto, type PhotoMove, refuseOtherItemsPhotos } from './storage.ts';

function editItemPhotos(
  context: Context,
  author: Author,
  itemId: string,
  edit: (write: Write) => Promise<void>,
): Promise<WriteResult<object>> {
  const target = { type: 'item', id: itemId, permission: 'editContent' } as const;
  return writeCollection(context, author, target, async (write) => {
    await edit(write);
    await refreshItemPhotos(write, itemId);
    return {};
  });
}

export function reorderPhoto(
  context: Context,
  author: Author,
  move: PhotoMove,
): Promise<WriteResult<object>> {
  return editItemPhotos(context, author, move.itemId, (write) => movePhoto(write, move));
}

/** An unknown `id` is recorded as deleted, so that its upload has no effect if it arrives later. */
export function deletePhoto(
  context: Context,
  author: Author,
  { id, itemId }: { id: string; itemId: string },
): Promise<WriteResult<object>> {
  return editItemPhotos(context, author, itemId, async (write) => {
    await refuseOtherItemsPhotos(write, itemId, [id]);
    const deletedAt = new Date();
    const [photo] = await write.transaction
      .insert(photos)
      .values({ id, itemId, collectionId: write.collection.id, position: 0, deletedAt })
      .onConflictDoUpdate({
        target: photos.id,
        set: { deletedAt },
        setWhere: and(eq(photos.itemId, itemId), isNull(photos.deletedAt)),
      })
      .returning();
    const [item] = await write.transaction
      .select({ name: items.name })
      .from(items)
      .where(eq(items.id, itemId));
    if (item && (photo?.storageKey || photo?.sourceUrl)) {
      write.activity = {
        kind: 'photo.delete',
        subjectId: itemId,
        subjectName: item.name,
        itemIds: [itemId],
      };
    }
  });
}
