import type { Change } from '@/database/change';
import type { PendingChange } from '@/database/schema/sync';
import { CollectionRows } from '@/database/writes/collection_rows';

import { commitAndPublish, type SyncContext } from '../sync_context';
import { readConflict } from './conflicts';
import { enqueueChanges, type QueueRequest } from './enqueue';
import { takeProblem } from './problem_entries';

/** Another device may have sent the same lost row already. */
async function isAlreadyCreated(rows: CollectionRows, change: Change): Promise<boolean> {
  if (change.kind === 'collection.create') return (await rows.getCollection()) !== null;
  if (change.kind === 'field.create') return (await rows.fields.get(change.id)) !== null;
  if (change.kind === 'container.create') return (await rows.containers.get(change.id)) !== null;
  return change.kind === 'item.create' && (await rows.items.get(change.id)) !== null;
}

async function createRetryRequests(
  { createId }: SyncContext,
  rows: CollectionRows,
  entry: PendingChange,
): Promise<QueueRequest[]> {
  const { id, change, failure } = entry;
  const conflict = await readConflict(rows.transaction, entry);
  if (conflict) return [{ change: conflict.change }];
  if (failure?.type === 'containerChanged') {
    // The user has confirmed the counts of that revision, and of no later one.
    return [{ id, change, seenRevision: Number(failure.details.revision) }];
  }
  if (change.kind === 'items.edit' && change.action.type === 'delete') {
    const deletionId = failure?.type === 'bulkConflict' ? createId() : change.action.deletionId;
    return [{ id, change: { ...change, action: { type: 'delete', deletionId } } }];
  }
  if (failure?.type !== 'serverRestored') {
    // A failed creation may have gathered later edits, so it is no longer the change that was sent.
    return [change.kind === 'item.create' ? { change } : { id, change }];
  }

  if (await isAlreadyCreated(rows, change)) return [];
  if (change.kind !== 'item.update') return [{ id, change }];
  // Versions from before the restore mean nothing to the server.
  const baseVersion = (await rows.items.get(change.id))?.version ?? 0;
  return [{ id, change: { ...change, baseVersion } }];
}

/** Queues a problem's changes again, and returns the id of their collection. */
export async function retryProblem(
  context: SyncContext,
  problemId: string,
): Promise<string | undefined> {
  let collectionId: string | undefined;
  await commitAndPublish(context, async (transaction) => {
    const entries = await takeProblem(transaction, problemId);
    collectionId = entries[0]?.collectionId;
    if (collectionId === undefined) return null;

    const rows = new CollectionRows(transaction, collectionId);
    const requests: QueueRequest[] = [];
    for (const entry of entries)
      requests.push(...(await createRetryRequests(context, rows, entry)));
    return enqueueChanges(context, rows, requests);
  });
  return collectionId;
}

export function discardProblem(context: SyncContext, problemId: string): Promise<void> {
  return commitAndPublish(context, async (transaction) => {
    await takeProblem(transaction, problemId);
    return null;
  });
}
