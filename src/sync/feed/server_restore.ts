import { and, eq, ne } from 'drizzle-orm';

import type { RestorePoint } from '@domain/protocol';
import { hasPermission } from '@domain/roles';
import { indexById } from '@domain/tree';

import type { FeedPage } from '@/api/sync';
import type { Change } from '@/database/change';
import type { Queryable } from '@/database/database';
import {
  type FeedState,
  ownVersions,
  pendingChanges,
  type SyncedTableName,
} from '@/database/schema/sync';
import type { CollectionRows } from '@/database/writes/collection_rows';
import type { RowSet } from '@/database/writes/row_set';

import { captureChangeContext } from '../queue/change_context';
import { insertPendingChanges, type NewPendingChange } from '../queue/pending_changes';
import { LOST_ROW_CODE } from '../queue/problem_entries';
import type { SyncContext } from '../sync_context';
import {
  redoCollectionEdits,
  redoContainerEdits,
  redoDeletions,
  redoFieldEdits,
  redoItemEdits,
  redoTrashRestores,
  type RowPair,
} from './lost_changes';
import { recordLostPhotos } from './lost_photos';
import { listUnconfirmedIds } from './unconfirmed_rows';

/** Stands in for a collection that the backup lacked, and that its owner has since sent again. */
const EMPTY_RESTORE_POINT: RestorePoint = { revision: 0, updatedAt: '' };

/** Everything that a restore took from one collection forms one problem. */
function getProblemId(collectionId: string): string {
  return `restore:${collectionId}`;
}

/**
 * Withdraws the changes that were made for the previous epoch, and returns the last revision of it
 * that the device pulled. An acknowledged change is withdrawn too, since the backup may lack it.
 */
export async function withdrawPendingChanges(
  transaction: Queryable,
  { collectionId, revision, revisionBeforeRestore }: FeedState,
): Promise<number> {
  const isApplied = and(
    eq(pendingChanges.collectionId, collectionId),
    ne(pendingChanges.status, 'failed'),
  );
  await transaction
    .update(pendingChanges)
    .set({
      status: 'failed',
      problemId: getProblemId(collectionId),
      failure: { type: 'serverRestored', code: 'epoch_changed', details: {} },
    })
    .where(isApplied);
  await transaction.delete(ownVersions).where(eq(ownVersions.collectionId, collectionId));
  return Math.max(revision, revisionBeforeRestore ?? 0);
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

  const lostItemIds = changes.flatMap((change) => (change.kind === 'item.create' ? change.id : []));
  const lostItems = await rows.items.getMany(lostItemIds);
  await recordLostPhotos(
    rows,
    lostItems.map((known) => ({ known })),
  );
}

/** Omits the rows that an earlier page of this download has already replaced. */
async function pairRows<Row extends { id: string }>(
  { transaction, collectionId }: CollectionRows,
  tableName: SyncedTableName,
  rowSet: RowSet<Row>,
  restoredRows: readonly Row[],
): Promise<RowPair<Row>[]> {
  const restoredIds = restoredRows.map((row) => row.id);
  const ids = await listUnconfirmedIds(transaction, collectionId, tableName, restoredIds);
  const knownRows = indexById(await rowSet.getMany(ids));
  return restoredRows.flatMap((restored) => {
    const known = knownRows.get(restored.id);
    return known ? [{ known, restored }] : [];
  });
}

/** Records what the device's rows contain and the restored server's `page` lacks. */
export async function recordLostEdits(
  context: SyncContext,
  rows: CollectionRows,
  page: FeedPage,
  revisionBeforeRestore: number,
): Promise<void> {
  const point = page.restorePoint ?? EMPTY_RESTORE_POINT;
  const itemPairs = await pairRows(rows, 'items', rows.items, page.items);
  const containerPairs = await pairRows(rows, 'containers', rows.containers, page.containers);
  await recordLostChanges(context, rows, [
    ...itemPairs.flatMap((pair) => redoItemEdits(pair, point)),
    ...redoDeletions(containerPairs, itemPairs, point),
  ]);
  // The rest has no timestamp, and also differs when the device was behind the backup.
  if (revisionBeforeRestore <= point.revision) return;

  const collection = await rows.getCollection();
  await recordLostChanges(context, rows, [
    ...(collection ? redoCollectionEdits(collection, page.collection) : []),
    ...(await pairRows(rows, 'fields', rows.fields, page.fields)).flatMap(redoFieldEdits),
    ...containerPairs.flatMap(redoContainerEdits),
    ...redoTrashRestores([...containerPairs, ...itemPairs], point),
  ]);
  await recordLostPhotos(rows, itemPairs);
}
