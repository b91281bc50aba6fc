import { applyItemPatch, diffItemContent } from '@domain/item_edits';

import type { Change } from '@/database/change';
import type { PendingChange } from '@/database/schema/sync';
import { CollectionRows } from '@/database/writes/collection_rows';

import { discardLostPhotos, retryLostPhotos } from '../feed/lost_photos';
import { commitAndPublish, type SyncContext } from '../sync_context';
import { readConflict } from './conflicts';
import { enqueueChanges, type QueueRequest } from './enqueue';
import { LOST_ROW_CODE, takeProblem } from './problem_entries';

/** Another device may have sent the same lost row already. */
async function isAlreadyCreated(rows: CollectionRows, change: Change): Promise<boolean> {
  if (change.kind === 'collection.create') return (await rows.getCollection()) !== null;
  if (change.kind === 'field.create') return (await rows.fields.get(change.id)) !== null;
  if (change.kind === 'container.create') return (await rows.containers.get(change.id)) !== null;
  return change.kind === 'item.create' && (await rows.items.get(change.id)) !== null;
}

/** Versions and revisions from before a restore mean nothing to the server. */
async function createResendRequests(
  rows: CollectionRows,
  { id, change, failure }: PendingChange,
): Promise<QueueRequest[]> {
  if (await isAlreadyCreated(rows, change)) return [];
  if (change.kind === 'container.delete') return [{ id, change, seenRevision: 0 }];
  if (change.kind !== 'item.update') return [{ id, change }];

  const item = await rows.items.get(change.id);
  if (failure?.code !== LOST_ROW_CODE) {
    return [{ id, change: { ...change, baseVersion: item?.version ?? 0 } }];
  }
  const patch = item && diffItemContent(item, applyItemPatch(item, change.properties));
  const isAlreadyApplied = patch !== null && Object.keys(patch).length === 0;
  return isAlreadyApplied ? [] : [{ id, change }];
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
  return createResendRequests(rows, entry);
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

    if (entries[0]?.failure?.type === 'serverRestored') {
      await retryLostPhotos(transaction, collectionId);
    }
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
    const [entry] = await takeProblem(transaction, problemId);
    if (entry?.failure?.type === 'serverRestored') {
      await discardLostPhotos(transaction, entry.collectionId);
    }
    return null;
  });
}
