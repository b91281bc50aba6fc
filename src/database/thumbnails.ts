import { and, eq, gt, inArray, isNotNull, notInArray } from 'drizzle-orm';

import type { Queryable } from './database';
import { collections } from './schema/catalogue';
import { thumbnails, unsentPhotos } from './schema/photos';

const BATCH_SIZE = 24;

/** The collections of which the user is a member. */
export async function readMemberCollectionIds(reader: Queryable): Promise<string[]> {
  const rows = await reader
    .select({ id: collections.id })
    .from(collections)
    .where(isNotNull(collections.role));
  return rows.map((row) => row.id);
}

/** One batch, in the order of `photoId`. */
export function readMissingThumbnails(
  reader: Queryable,
  collectionId: string,
  afterPhotoId: string,
): Promise<{ photoId: string; url: string }[]> {
  return reader
    .select({ photoId: thumbnails.photoId, url: thumbnails.url })
    .from(thumbnails)
    .where(
      and(
        eq(thumbnails.isReferenced, true),
        eq(thumbnails.isStored, false),
        eq(thumbnails.collectionId, collectionId),
        gt(thumbnails.photoId, afterPhotoId),
      ),
    )
    .orderBy(thumbnails.photoId)
    .limit(BATCH_SIZE);
}

export async function markThumbnailsStored(writer: Queryable, photoIds: string[]): Promise<void> {
  await writer
    .update(thumbnails)
    .set({ isStored: true })
    .where(inArray(thumbnails.photoId, photoIds));
}

/** Removes one batch of the rows that no item or unsent photo refers to, and returns their photo ids. */
export async function deleteUnreferencedThumbnails(writer: Queryable): Promise<string[]> {
  const unsentIds = writer.select({ id: unsentPhotos.id }).from(unsentPhotos);
  const batch = writer
    .select({ photoId: thumbnails.photoId })
    .from(thumbnails)
    .where(and(eq(thumbnails.isReferenced, false), notInArray(thumbnails.photoId, unsentIds)))
    .limit(BATCH_SIZE);
  const rows = await writer
    .delete(thumbnails)
    .where(inArray(thumbnails.photoId, batch))
    .returning({ photoId: thumbnails.photoId });
  return rows.map((row) => row.photoId);
}
