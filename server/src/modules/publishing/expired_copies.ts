import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { collections } from '../../database/schema/index.ts';
import { isAnyId } from '../../database/sql.ts';
import { indexById } from '../../domain/tree.ts';
import { ApiError } from '../../http/api_error.ts';
import type { CollectionRow } from '../collections/access.ts';
import { selectEpoch } from '../collections/reading.ts';
import { resolveCursor } from '../sync/cursor.ts';
import type { ViewedCopy } from './schemas.ts';

function isPublicCursorValid(cursor: string, collection: CollectionRow, epoch: string): boolean {
  try {
    resolveCursor(cursor, { collection, userId: null, role: null, audience: 'public' }, epoch);
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

/**
 * The collections of which a non-member's copy may hold more than is public now: those that were
 * unpublished or deleted, or whose public fields changed. Their feeds answer 404 or 410.
 */
export async function listExpiredCopyIds(
  executor: Executor,
  copies: ViewedCopy[],
): Promise<string[]> {
  const epoch = await selectEpoch(executor);
  const ids = copies.map(({ collectionId }) => collectionId);
  const publicCollectionsById = indexById(
    await executor
      .select()
      .from(collections)
      .where(and(isAnyId(collections.id, ids), eq(collections.isPublic, true))),
  );
  return copies.flatMap(({ collectionId, cursor }) => {
    const collection = publicCollectionsById.get(collectionId);
    return collection && isPublicCursorValid(cursor, collection, epoch) ? [] : collectionId;
  });
}
