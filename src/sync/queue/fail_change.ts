import { indexById } from '@domain/tree';

import type { ApiError } from '@/api/api_error';
import type { Queryable } from '@/database/database';
import { type ChangeFailure, type PendingChange, pendingChanges } from '@/database/schema/sync';
import { isOneOf } from '@/database/writes/bulk_statements';

import { commitAndPublish, type SyncContext } from '../sync_context';
import { getCreatedDeletionId, getCreatedId, listRequiredIds } from './change_references';
import { mergeItemChanges } from './merge_changes';
import { listPendingChanges, updatePendingChange } from './pending_changes';
import { rebuildCollection } from './rebuild';

function getFailureType({ status, code }: ApiError): ChangeFailure['type'] {
  if (code === 'version_conflict') return 'conflict';
  if (code === 'container_changed') return 'containerChanged';
  return status === 403 ? 'dropped' : 'rejected';
}

function hasIdOf(entries: readonly PendingChange[]): ReturnType<typeof isOneOf> {
  return isOneOf(
    pendingChanges.id,
    entries.map((entry) => entry.id),
  );
}

/** Folds the item's later edits into `entry`, so that the user resolves them in one step. */
async function gatherLaterEdits(
  transaction: Queryable,
  entry: PendingChange,
  laterEntries: readonly PendingChange[],
): Promise<void> {
  let { change, context } = entry;
  const gatheredEntries: PendingChange[] = [];
  for (const later of laterEntries) {
    const mergedChange = mergeItemChanges(change, later.change);
    if (!mergedChange) continue;
    change = mergedChange;
    context = {
      ...context,
      fields: Array.from(indexById([...context.fields, ...later.context.fields]).values()),
      containerName: later.context.containerName ?? context.containerName,
      previousTags: context.previousTags ?? later.context.previousTags,
    };
    gatheredEntries.push(later);
  }
  await transaction.delete(pendingChanges).where(hasIdOf(gatheredEntries));
  await updatePendingChange(transaction, entry.id, { change, context });
}

/** The later changes that need what `entry` creates, directly or through one another. */
function findDependents(
  entry: PendingChange,
  laterEntries: readonly PendingChange[],
): PendingChange[] {
  const missingIds = new Set([getCreatedId(entry.change)]);
  return laterEntries.filter(({ change, collectionId }) => {
    const isDependent = listRequiredIds(change, collectionId).some(
      (id) => id !== undefined && missingIds.has(id),
    );
    if (isDependent) missingIds.add(getCreatedId(change));
    return isDependent;
  });
}

async function recordFailure(
  transaction: Queryable,
  entry: PendingChange,
  failure: ChangeFailure,
): Promise<void> {
  const listLaterEntries = async (): Promise<PendingChange[]> =>
    (await listPendingChanges(transaction, entry.collectionId, ['queued'])).slice(1);

  if (failure.type === 'conflict' || entry.change.kind === 'item.create') {
    await gatherLaterEdits(transaction, entry, await listLaterEntries());
  }
  const dependents = findDependents(entry, await listLaterEntries());
  const isInProblem = hasIdOf([entry, ...dependents]);

  // A failed deletion that the user has already undone leaves nothing to decide.
  if (getCreatedDeletionId(entry.change) !== undefined && dependents.length > 0) {
    await transaction.delete(pendingChanges).where(isInProblem);
    return;
  }
  await transaction
    .update(pendingChanges)
    .set({ status: 'failed', problemId: entry.id, failure })
    .where(isInProblem);
}

/** Takes the queue's first change, with its dependents, out of the tables and keeps it as a problem. */
export function failChange(
  context: SyncContext,
  entry: PendingChange,
  error: ApiError,
): Promise<void> {
  const failure = { type: getFailureType(error), code: error.code, details: error.details };
  return commitAndPublish(context, async (transaction) => {
    await recordFailure(transaction, entry, failure);
    return rebuildCollection(context, transaction, entry.collectionId);
  });
}
