import type { Acknowledgement } from '@domain/protocol';

import { ApiError, hasStatus } from '@/api/api_error';
import { isServerHealthy } from '@/api/sync';
import type { PendingChange } from '@/database/schema/sync';

import { readFeedState } from '../feed/feed_states';
import type { SyncContext } from '../sync_context';
import { acknowledgeChange } from './acknowledge';
import { failChange } from './fail_change';
import { listPendingChanges, updatePendingChange } from './pending_changes';
import { sendChange } from './send_change';

const MAX_SERVER_ERROR_COUNT = 5;

/** No answer, an expired sign-in, a timeout, a new epoch, rate limiting and unavailability. */
const TRANSIENT_STATUSES = [0, 401, 408, 410, 429, 503];

/** A change that keeps failing on a healthy server would otherwise block the queue for ever. */
async function isPermanentFailure(
  { api, database }: SyncContext,
  entry: PendingChange,
  { status }: ApiError,
): Promise<boolean> {
  if (TRANSIENT_STATUSES.includes(status)) return false;
  if (status < 500) return true;
  if (!(await isServerHealthy(api))) return false;

  const serverErrorCount = entry.serverErrorCount + 1;
  await updatePendingChange(database.reader, entry.id, { serverErrorCount });
  return serverErrorCount >= MAX_SERVER_ERROR_COUNT;
}

async function pushChange(
  context: SyncContext,
  entry: PendingChange,
  epoch: string,
): Promise<void> {
  let acknowledgement: Acknowledgement;
  try {
    acknowledgement = await sendChange(context, entry, epoch);
  } catch (error) {
    const isPermanent =
      error instanceof ApiError && (await isPermanentFailure(context, entry, error));
    if (!isPermanent) throw error;
    return failChange(context, entry, error);
  }
  await acknowledgeChange(context, entry, acknowledgement, epoch);
}

/**
 * Sends the collection's queued changes in order, and returns whether there were any. It rejects
 * when a change stays queued. `getServerEpoch` serves a collection that the server does not have yet.
 */
export async function pushChanges(
  context: SyncContext,
  collectionId: string,
  getServerEpoch: () => Promise<string>,
): Promise<boolean> {
  const { reader } = context.database;
  for (let sentCount = 0; ; sentCount++) {
    const [entry] = await listPendingChanges(reader, collectionId, ['queued'], 1);
    if (!entry) return sentCount > 0;

    const epoch = (await readFeedState(reader, collectionId)).epoch ?? (await getServerEpoch());
    try {
      await pushChange(context, entry, epoch);
    } catch (error) {
      // The server was restored. The next pull finds that too, and withdraws the queue.
      if (hasStatus(error, 410)) return true;
      throw error;
    }
  }
}
