import { and, eq, max, ne } from 'drizzle-orm';

import { hasPermission } from '@domain/roles';
import { indexById } from '@domain/tree';

import type { FeedPage } from '@/api/sync';
import type { Change } from '@/database/change';
import type { Queryable } from '@/database/database';
import { type FeedState, ownVersions, pendingChanges } from '@/database/schema/sync';
import type { CollectionRows } from '@/database/writes/collection_rows';
import type { RowSet } from '@/database/writes/row_set';

import { captureChangeContext } from '../queue/change_context';
import { insertPendingChanges, type NewPendingChange } from '../queue/pending_changes';
import { LOST_ROW_CODE } from '../queue/problem_entries';
import type { SyncContext } from '../sync_context';
import {
  redoCollectionEdits,
  redoContainerEdits,
  redoFieldEdits,
  redoItemEdits,
} from './lost_changes';

/** Everything that a restore took from one collection forms one problem. */
function getProblemId(collectionId: string): string {
  return `restore:${collectionId}`;
}

/**
 * Withdraws the changes that were made for the previous epoch, and returns the last revision of it
 * that the device knew. An acknowledged change is withdrawn too, since the backup may lack it.
 */
export async function withdrawPendingChanges(
  transaction: Queryable,
  { collectionId, revision, revisionBeforeRestore }: FeedState,
): Promise<number> {
  const isApplied = and(
    eq(pendingChanges.collectionId, collectionId),
    ne(pendingChanges.status, 'failed'),
  );
  const [acknowledged] = await transaction
    .select({ revision: max(pendingChanges.acknowledgedRevision) })
    .from(pendingChanges)
    .where(isApplied);
  await transaction
    .update(pendingChanges)
    .set({
      status: 'failed',
      problemId: getProblemId(collectionId),
      failure: { type: 'serverRestored', code: 'epoch_changed', details: {} },
    })
    .where(isApplied);
  await transaction.delete(ownVersions).where(eq(ownVersions.collectionId, collectionId));
  return Math.max(revision, revisionBeforeRestore ?? 0, acknowledged?.revision ?? 0);
}

/** Call it while `rows` still holds the lost rows, whose names the problem shows. */
export async function recordLostChanges(
  { createId }: SyncContext,
  rows: CollectionRows,
  changes: readonly Change[],
): Promise<void> {
  const { collectionId, transaction } = rows;
  const collection = await rows.getCollection();
  if (!collection || !hasPermission(collection.role, 'editContent')) return;

  const queuedAt = new Date().toISOString();
  const entries: NewPendingChange[] = [];
  for (const change of changes) {
    const isStructural = change.kind.startsWith('field.') || change.kind.startsWith('collection.');
    if (isStructural && !hasPermission(collection.role, 'manageCollection')) continue;
    const context = await captureChangeContext(rows, change);
    entries.push({ id: createId(), collectionId, change, context, queuedAt });
  }
  await insertPendingChanges(transaction, entries, {
    problemId: getProblemId(collectionId),
    failure: { type: 'serverRestored', code: LOST_ROW_CODE, details: {} },
  });
}

async function compareRows<Row extends { id: string }>(
  rowSet: RowSet<Row>,
  restoredRows: readonly Row[],
  redoEdits: (known: Row, restored: Row) => Change[],
): Promise<Change[]> {
  const knownRows = indexById(await rowSet.getMany(restoredRows.map((row) => row.id)));
  return restoredRows.flatMap((restored) => {
    const known = knownRows.get(restored.id);
    return known ? redoEdits(known, restored) : [];
  });
}

/** The edits that the device's rows contain and the restored server's `page` lacks. */
export async function findLostEdits(
  rows: CollectionRows,
  page: FeedPage,
  revisionBeforeRestore: number,
): Promise<Change[]> {
  const itemChanges = await compareRows(rows.items, page.items, redoItemEdits);
  // The other rows have no version. They may differ because the device was behind the backup.
  if (revisionBeforeRestore <= page.revision) return itemChanges;

  const collection = await rows.getCollection();
  return [
    ...(collection ? redoCollectionEdits(collection, page.collection) : []),
    ...(await compareRows(rows.fields, page.fields, redoFieldEdits)),
    ...(await compareRows(rows.containers, page.containers, redoContainerEdits)),
    ...itemChanges,
  ];
}
