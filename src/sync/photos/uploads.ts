import { ApiError, hasStatus } from '@/api/api_error';
import { uploadPhoto } from '@/api/photos';
import { readItem } from '@/database/queries/items';
import type { UnsentPhoto } from '@/database/schema/photos';
import {
  deleteUnsentPhoto,
  failOrphanedPhotos,
  readUnsentPhotos,
  updateUnsentPhoto,
} from '@/database/unsent_photos';
import { MAX_PHOTO_UPLOAD_RETRIES } from '@domain/photos';

import { listPendingChanges } from '../queue/pending_changes';
import { findPrecedingSentId } from './item_photos';
import type { PhotoSyncContext } from './photo_sync_context';

const FIRST_RETRY_DELAY_MS = 1000;

/** Where the user has put the photo; `null` once the user has removed it or its item is gone. */
async function readPlacement(
  { database }: PhotoSyncContext,
  { id, itemId }: UnsentPhoto,
): Promise<{ afterId: string | null; isDelivered: boolean; displayIndex: number } | null> {
  const item = await readItem(database.reader, itemId);
  const unsentPhotos = await readUnsentPhotos(database.reader, itemId);
  const row = unsentPhotos.find((photo) => photo.id === id);
  if (!item || !row) return null;
  return {
    afterId: findPrecedingSentId(id, item.photos, unsentPhotos),
    isDelivered: item.photos.some((photo) => photo.id === id),
    displayIndex: row.displayIndex,
  };
}

/** The row stays until the feed has delivered the photo, so the photo never leaves the screen. */
async function sendPhoto(context: PhotoSyncContext, photo: UnsentPhoto): Promise<void> {
  const { api, database, engine, directories } = context;
  const { id, itemId, collectionId } = photo;
  // A queued removal may free the slot that this photo needs.
  const [queuedEntry] = await listPendingChanges(database.reader, collectionId, ['queued'], 1);
  if (queuedEntry) await engine.syncCollection(collectionId, 0);

  const placement = await readPlacement(context, photo);
  if (!placement) return;
  if (!placement.isDelivered) {
    // Of a photo that a restore lost, only the thumbnail remains.
    const directory = directories.originals.findUri(id) ? 'originals' : 'thumbnails';
    await uploadPhoto(api, directories[directory], { id, itemId, afterId: placement.afterId });
    if (!(await engine.syncCollection(collectionId))) return;

    const newPlacement = await readPlacement(context, photo);
    if (newPlacement && newPlacement.displayIndex !== placement.displayIndex) {
      const { afterId } = newPlacement;
      await engine.submit(collectionId, { kind: 'photo.reorder', id, itemId, afterId });
    }
  }
  await deleteUnsentPhoto(database.reader, id);
}

/** A request that got no answer is the upload's failure only if the server answers other requests. */
async function isOfflineError(
  { engine, canTransfer }: PhotoSyncContext,
  photo: UnsentPhoto,
  error: unknown,
): Promise<boolean> {
  if (canTransfer() && hasStatus(error, 0)) await engine.syncCollection(photo.collectionId);
  return !canTransfer();
}

/** The code of a refusal that repeating the request cannot change. */
function getRefusalCode(error: unknown): string | null {
  if (!(error instanceof ApiError) || error.status === 429) return null;
  return error.status >= 400 && error.status < 500 ? error.code : null;
}

async function sendWithRetries(context: PhotoSyncContext, photo: UnsentPhoto): Promise<void> {
  let { failureCount } = photo;
  while (context.canTransfer()) {
    try {
      return await sendPhoto(context, photo);
    } catch (error) {
      if (await isOfflineError(context, photo, error)) return;
      failureCount += 1;
      const isExhausted = failureCount > MAX_PHOTO_UPLOAD_RETRIES;
      const errorCode = getRefusalCode(error) ?? (isExhausted ? 'upload_failed' : null);
      await updateUnsentPhoto(context.database.reader, photo.id, { failureCount, errorCode });
      if (errorCode) return;
      await context.sleep(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1));
    }
  }
}

/** Uploads, one at a time, each photo that has attempts left and whose item the server has. */
export async function uploadUnsentPhotos(context: PhotoSyncContext): Promise<void> {
  await failOrphanedPhotos(context.database.reader);
  context.onUnsentPhotosChange();
  for (const photo of await readUnsentPhotos(context.database.reader)) {
    if (!context.canTransfer()) return;
    if (photo.errorCode || !(await context.engine.isItemOnServer(photo.itemId))) continue;
    await sendWithRetries(context, photo);
    context.onUnsentPhotosChange();
  }
}
