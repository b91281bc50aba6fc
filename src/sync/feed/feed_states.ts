import { eq, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { type FeedState, feedStates } from '@/database/schema/sync';

export async function readFeedState(database: Queryable, collectionId: string): Promise<FeedState> {
  const state = await database
    .select()
    .from(feedStates)
    .where(eq(feedStates.collectionId, collectionId))
    .get();
  return (
    state ?? {
      collectionId,
      epoch: null,
      cursor: null,
      revision: 0,
      isDownloaded: false,
      serverItemCount: 0,
      revisionBeforeRestore: null,
    }
  );
}

export async function writeFeedState(transaction: Queryable, state: FeedState): Promise<void> {
  await transaction
    .insert(feedStates)
    .values(state)
    .onConflictDoUpdate({ target: feedStates.collectionId, set: state });
}

/** Records the epoch in which the server acknowledged a collection that this device created. */
export async function adoptEpoch(
  transaction: Queryable,
  collectionId: string,
  epoch: string,
): Promise<void> {
  const state = await readFeedState(transaction, collectionId);
  await writeFeedState(transaction, { ...state, epoch });
}

/** Omits the downloaded public collections that the user only views: opening one updates it. */
export function listFollowedFeedStates(database: Queryable): Promise<FeedState[]> {
  return database
    .select()
    .from(feedStates)
    .where(
      sql`NOT is_downloaded OR collection_id NOT IN (SELECT id FROM collections WHERE role IS NULL)`,
    );
}
