import { eq } from 'drizzle-orm';

import type { Context } from '../../context.ts';
import type { Executor } from '../../database/connection.ts';
import { items, photos } from '../../database/schema/index.ts';
import type { Photo } from '../../domain/model.ts';
import { MAX_PHOTOS_PER_ITEM } from '../../domain/photos.ts';
import { getNextPosition } from '../../domain/positions.ts';
import { ApiError, requireFound } from '../../http/api_error.ts';
import type { PhotoImages } from '../../integrations/photos/photo_storage.ts';
import { InvalidPhotoError, processPhoto } from '../../integrations/photos/process_photo.ts';
import { authorize } from '../collections/access.ts';
import { refreshItemPhotos, toPhoto } from '../items/storage/photos.ts';
import type { Author } from '../sync/author.ts';
import { writeCollection, type Write } from '../sync/write.ts';
import { listPhotoPositions, movePhoto } from './storage.ts';

export interface PhotoUpload {
  id: string;
  itemId: string;
  file: Buffer;
  /** `null` makes the photo the cover. Without it, the photo comes last. */
  afterId?: string | null;
}

/** Includes a deleted photo, so that a repeated upload does not bring it back. */
async function findPhotoRow(
  executor: Executor,
  { id, itemId }: PhotoUpload,
): Promise<typeof photos.$inferSelect | undefined> {
  const [row] = await executor.select().from(photos).where(eq(photos.id, id));
  if (row && row.itemId !== itemId) {
    throw new ApiError('duplicate_id', `Photo ${id} belongs to another item.`);
  }
  return row;
}

async function decodeUpload(file: Buffer): Promise<PhotoImages> {
  try {
    return await processPhoto(file);
  } catch (error) {
    if (!(error instanceof InvalidPhotoError)) throw error;
    const code = error.problem === 'too_many_pixels' ? 'photo_too_large' : 'invalid_photo';
    throw new ApiError(code, error.message, { problem: error.problem });
  }
}

async function insertPhoto(write: Write, upload: PhotoUpload, storageKey: string): Promise<void> {
  const { id, itemId, afterId } = upload;
  const siblings = await listPhotoPositions(write, itemId);
  if (siblings.length >= MAX_PHOTOS_PER_ITEM) {
    throw new ApiError('too_many_photos', `Item ${itemId} has ${MAX_PHOTOS_PER_ITEM} photos.`);
  }
  const position = getNextPosition(siblings.at(-1)?.position ?? null);
  await write.transaction
    .insert(photos)
    .values({ id, itemId, collectionId: write.collection.id, storageKey, position });
  if (afterId !== undefined) await movePhoto(write, { id, itemId, afterId });
  await refreshItemPhotos(write, itemId);
}

/** Idempotent by `upload.id`. The image is decoded and stored before the collection is locked. */
export async function createPhoto(
  context: Context,
  author: Author,
  upload: PhotoUpload,
): Promise<Photo> {
  const { database, photoStorage } = context;
  const { id, itemId } = upload;
  const [itemRow] = await database
    .select({ name: items.name, collectionId: items.collectionId })
    .from(items)
    .where(eq(items.id, itemId));
  const item = requireFound(itemRow, `Item ${itemId}`);
  await authorize(database, author.userId, item.collectionId, 'editContent');

  const storageKey = await photoStorage.save(item.collectionId, await decodeUpload(upload.file));
  try {
    const target = { type: 'item', id: itemId, permission: 'editContent' } as const;
    await writeCollection(context, author, target, async (write) => {
      if (await findPhotoRow(write.transaction, upload)) return {};
      await insertPhoto(write, upload, storageKey);
      write.activity = {
        kind: 'photo.create',
        subjectId: itemId,
        subjectName: item.name,
        itemIds: [itemId],
      };
      return {};
    });
  } finally {
    // The row decides, because a commit can succeed although its response is lost.
    const [row] = await database.select().from(photos).where(eq(photos.id, id));
    if (row?.storageKey !== storageKey) await photoStorage.delete(storageKey);
  }
  return toPhoto(requireFound(await findPhotoRow(database, upload), `Photo ${id}`));
}
