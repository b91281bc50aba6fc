import { hasStatus } from '@/api/api_error';
import { fetchCollectionList, fetchFeedPage } from '@/api/sync';

import type { SyncContext } from '../sync_context';
import { readFeedState } from './feed_states';
import { removeCollection } from './remove_collection';
import { storePage } from './store_page';

async function pullFromCursor(
  context: SyncContext,
  collectionId: string,
  cursor: string | null,
): Promise<boolean> {
  try {
    const page = await fetchFeedPage(context.api, collectionId, cursor);
    await storePage(context, page, cursor === null);
    return page.hasMore;
  } catch (error) {
    if (hasStatus(error, 410) && cursor !== null) {
      return pullFromCursor(context, collectionId, null);
    }
    if (!hasStatus(error, 404)) throw error;
    // The epoch tells a deleted or unshared collection from one that a restore lost.
    const { epoch, collections } = await fetchCollectionList(context.api);
    if (collections.some(({ id }) => id === collectionId)) throw error;
    await removeCollection(context, collectionId, epoch);
    return false;
  }
}

/** Pulls the collection's next page, and returns whether more follow. */
export async function pullPage(context: SyncContext, collectionId: string): Promise<boolean> {
  const { cursor } = await readFeedState(context.database.reader, collectionId);
  return pullFromCursor(context, collectionId, cursor);
}
