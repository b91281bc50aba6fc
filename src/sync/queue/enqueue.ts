import type { Change } from '@/database/change';
import type { DataChange } from '@/database/data_change';
import type { Queryable } from '@/database/database';
import { deleteDraft } from '@/database/drafts';
import { applyChange } from '@/database/writes/apply_change';
import { CollectionRows } from '@/database/writes/collection_rows';
import { saveRows } from '@/database/writes/save_rows';
import { checkLimits, validateChange } from '@/database/writes/validate_change';

import { commitAndPublish, type SyncContext } from '../sync_context';
import { captureChangeContext } from './change_context';
import { insertPendingChanges, type NewPendingChange } from './pending_changes';
import { takeProblem } from './problem_entries';

export interface SubmitOptions {
  /** Runs in the transaction of the changes, after they are applied. */
  withinTransaction?: (transaction: Queryable) => Promise<unknown>;
  /** The draft that the changes replace. */
  draftKey?: string;
  /** The problem whose change is being fixed. Its dependents are queued again. */
  replacedProblemId?: string;
  /** The tags on which an item's editor opened, which a pull may have changed since. */
  previousTags?: string[];
}

/** A change that is queued again unaltered keeps its `id`, so that it can only apply once. */
export interface QueueRequest {
  id?: string;
  change: Change;
  needsValidation?: boolean;
  /** Replaces the pulled revision as the base of a container deletion. */
  seenRevision?: number;
  /** Replaces the stored tags as the base of an item's edit. */
  previousTags?: string[];
}

/** Applies `requests` to the tables and appends them to the queue. */
export async function enqueueChanges(
  { user, createId }: SyncContext,
  rows: CollectionRows,
  requests: readonly QueueRequest[],
): Promise<DataChange> {
  const queuedAt = new Date().toISOString();
  const entries: NewPendingChange[] = [];
  await rows.fields.getAll();
  for (const { id = createId(), change, needsValidation, seenRevision, previousTags } of requests) {
    if (needsValidation) await validateChange(rows, change);
    const context = await captureChangeContext(rows, change);
    context.seenRevision = seenRevision ?? context.seenRevision;
    if (context.previousTags && previousTags) context.previousTags = previousTags;
    entries.push({ id, collectionId: rows.collectionId, change, context, queuedAt });
    await applyChange(rows, change, { author: user, queuedAt });
  }
  await insertPendingChanges(rows.transaction, entries);
  return saveRows(rows);
}

export function submitChanges(
  context: SyncContext,
  collectionId: string,
  changes: readonly Change[],
  { withinTransaction, draftKey, replacedProblemId, previousTags }: SubmitOptions,
): Promise<void> {
  return commitAndPublish(context, async (transaction) => {
    const rows = new CollectionRows(transaction, collectionId);
    const replaced = replacedProblemId ? await takeProblem(transaction, replacedProblemId) : [];
    const dataChange = await enqueueChanges(context, rows, [
      ...changes.map((change) => ({ change, needsValidation: true, previousTags })),
      ...replaced.filter(({ id }) => id !== replacedProblemId),
    ]);
    await checkLimits(rows, changes);
    if (draftKey) await deleteDraft(transaction, draftKey);
    await withinTransaction?.(transaction);
    return dataChange;
  });
}
