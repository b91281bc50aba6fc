import { and, eq, type SQL, sql } from 'drizzle-orm';

import type { Item, Photo } from '@domain/model';
import { hasPermission } from '@domain/roles';

import type { Queryable } from '@/database/database';
import { unsentPhotos } from '@/database/schema/photos';
import { insertRows } from '@/database/writes/bulk_statements';
import type { CollectionRows } from '@/database/writes/collection_rows';

/** The `errorCode` of an uploaded photo that a restore lost. The device still has its thumbnail. */
export const LOST_PHOTO_CODE = 'lost_photo';

/** Lists the uploaded photos of each `known` item that `restored` lacks as unsent again. */
export async function recordLostPhotos(
  rows: CollectionRows,
  pairs: readonly { known: Item; restored?: { photos: Photo[] } }[],
): Promise<void> {
  const collection = await rows.getCollection();
  if (!collection || !hasPermission(collection.role, 'editContent')) return;

  const state = { collectionId: collection.id, failureCount: 0, errorCode: LOST_PHOTO_CODE };
  const photos = pairs.flatMap(({ known, restored }) =>
    known.photos.flatMap(({ id, url }, displayIndex) =>
      url === null || restored?.photos.some((photo) => photo.id === id)
        ? []
        : [{ ...state, id, itemId: known.id, displayIndex }],
    ),
  );
  await insertRows(
    rows.transaction,
    unsentPhotos,
    ['id', 'collectionId', 'itemId', 'displayIndex', 'failureCount', 'errorCode'],
    photos,
    sql`ON CONFLICT DO NOTHING`,
  );
}

function isLostPhotoOf(collectionId: string): SQL | undefined {
  return and(
    eq(unsentPhotos.collectionId, collectionId),
    eq(unsentPhotos.errorCode, LOST_PHOTO_CODE),
  );
}

export async function retryLostPhotos(transaction: Queryable, collectionId: string): Promise<void> {
  await transaction
    .update(unsentPhotos)
    .set({ errorCode: null })
    .where(isLostPhotoOf(collectionId));
}

export async function discardLostPhotos(
  transaction: Queryable,
  collectionId: string,
): Promise<void> {
  await transaction.delete(unsentPhotos).where(isLostPhotoOf(collectionId));
}
