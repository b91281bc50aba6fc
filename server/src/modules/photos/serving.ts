import { and, eq, isNull } from 'drizzle-orm';
import type { FastifyReply } from 'fastify';

import type { Context } from '../../context.ts';
import { items, photos } from '../../database/schema/index.ts';
import { ApiError } from '../../http/api_error.ts';
import type { PhotoVariant } from '../../integrations/photos/photo_storage.ts';
import { authorize } from '../collections/access.ts';

export interface PhotoRequest {
  /** `null` for an anonymous caller. */
  userId: string | null;
  photoId: string;
  variant: PhotoVariant;
}

function createNotFoundError(photoId: string): ApiError {
  return new ApiError('not_found', `Photo ${photoId} was not found.`);
}

/** A photo that the caller may not see is indistinguishable from one that does not exist. */
async function findVisibleStorageKey(
  { database }: Context,
  { userId, photoId }: PhotoRequest,
): Promise<string> {
  const [photo] = await database
    .select({
      storageKey: photos.storageKey,
      collectionId: photos.collectionId,
      itemDeletedAt: items.deletedAt,
    })
    .from(photos)
    .innerJoin(items, eq(items.id, photos.itemId))
    .where(and(eq(photos.id, photoId), isNull(photos.deletedAt)));
  if (!photo?.storageKey) throw createNotFoundError(photoId);

  const permission = photo.itemDeletedAt ? 'viewMemberData' : 'view';
  try {
    await authorize(database, userId, photo.collectionId, permission);
  } catch (error) {
    throw error instanceof ApiError ? createNotFoundError(photoId) : error;
  }
  return photo.storageKey;
}

/** Browsers revalidate each time, so a revoked access takes effect despite their cache. */
export async function sendPhoto(
  context: Context,
  reply: FastifyReply,
  photoRequest: PhotoRequest,
): Promise<FastifyReply> {
  const { photoId, variant } = photoRequest;
  const storageKey = await findVisibleStorageKey(context, photoRequest);
  const headers = { etag: `"${photoId}"`, 'cache-control': 'private, no-cache' };
  if (reply.request.headers['if-none-match'] === headers.etag) {
    return reply.status(304).headers(headers).send();
  }

  const image = await context.photoStorage.open(storageKey, variant);
  if (!image) throw createNotFoundError(photoId);
  return reply
    .type('image/jpeg')
    .headers({ ...headers, 'content-length': image.byteCount, 'x-content-type-options': 'nosniff' })
    .send(image.stream);
}
