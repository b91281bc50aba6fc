import { and, eq, lte } from 'drizzle-orm';

import type { FeedPage } from '@/api/sync';
import type { DataChange } from '@/database/data_change';
import type { Queryable } from '@/database/database';
import { type FeedState, pendingChanges } from '@/database/schema/sync';
import type { CollectionRows } from '@/database/writes/collection_rows';
import { removeFieldValues } from '@/database/writes/save_items';

import { rebuildCollection } from '../queue/rebuild';
import { commitAndPublish, type SyncContext } from '../sync_context';
import { readDownloads } from '../sync_store';
import { readFeedState, writeFeedState } from './feed_states';
import { recreateContainers, recreateFields, recreateItems } from './lost_changes';
import { recordLostChanges, recordLostEdits, withdrawPendingChanges } from './server_restore';
import { markRowsUnconfirmed, takeUnconfirmedIds } from './unconfirmed_rows';

const CONTENT_TABLE_NAMES = ['fields', 'containers', 'items'] as const;

function listDeletedIds(page: FeedPage, tableName: string): string[] {
  return page.deletions.filter(({ table }) => table === tableName).map(({ id }) => id);
}

async function applyPage(rows: CollectionRows, page: FeedPage): Promise<void> {
  await rows.collections.resetTo([{ ...page.collection, role: page.role }]);
  for (const tableName of CONTENT_TABLE_NAMES) {
    await rows.getRowSet(tableName).resetTo(page[tableName], listDeletedIds(page, tableName));
  }
}

async function confirmRows(rows: CollectionRows, page: FeedPage): Promise<void> {
  for (const tableName of CONTENT_TABLE_NAMES) {
    const ids = [...page[tableName].map(({ id }) => id), ...listDeletedIds(page, tableName)];
    await takeUnconfirmedIds(rows.transaction, rows.collectionId, tableName, ids);
  }
}

/** Removes the rows that a complete download did not deliver. After a restore, they were lost. */
async function removeUnconfirmedRows(
  context: SyncContext,
  rows: CollectionRows,
  isAfterRestore: boolean,
): Promise<void> {
  const { transaction, collectionId } = rows;
  const fieldIds = await takeUnconfirmedIds(transaction, collectionId, 'fields');
  const containerIds = await takeUnconfirmedIds(transaction, collectionId, 'containers');
  const itemIds = await takeUnconfirmedIds(transaction, collectionId, 'items');
  if (isAfterRestore) {
    await recordLostChanges(context, rows, [
      ...recreateFields(await rows.fields.getMany(fieldIds)),
      ...recreateContainers(await rows.containers.getMany(containerIds)),
      ...recreateItems(await rows.items.getMany(itemIds)),
    ]);
  }
  await rows.fields.resetTo([], fieldIds);
  await rows.containers.resetTo([], containerIds);
  await rows.items.resetTo([], itemIds);
}

async function deleteConfirmedChanges(transaction: Queryable, page: FeedPage): Promise<void> {
  await transaction
    .delete(pendingChanges)
    .where(
      and(
        eq(pendingChanges.status, 'acknowledged'),
        eq(pendingChanges.collectionId, page.collection.id),
        lte(pendingChanges.acknowledgedRevision, page.revision),
      ),
    );
}

/** Prepares a download from the start of the feed, during which the stored rows stay usable. */
async function beginDownload(
  transaction: Queryable,
  state: FeedState,
  epoch: string,
): Promise<FeedState> {
  await markRowsUnconfirmed(transaction, state.collectionId);
  if (state.epoch === null || state.epoch === epoch) return { ...state, isDownloaded: false };
  const revisionBeforeRestore = await withdrawPendingChanges(transaction, state);
  return { ...state, isDownloaded: false, revision: 0, revisionBeforeRestore };
}

async function writePage(
  context: SyncContext,
  transaction: Queryable,
  page: FeedPage,
  isFirstPage: boolean,
): Promise<DataChange> {
  const collectionId = page.collection.id;
  const storedState = await readFeedState(transaction, collectionId);
  const state = isFirstPage
    ? await beginDownload(transaction, storedState, page.epoch)
    : storedState;
  const { revisionBeforeRestore } = state;

  if (!page.hasMore) await deleteConfirmedChanges(transaction, page);
  const dataChange = await rebuildCollection(context, transaction, collectionId, async (rows) => {
    if (revisionBeforeRestore !== null) {
      await recordLostEdits(context, rows, page, revisionBeforeRestore);
    }
    await applyPage(rows, page);
    if (state.isDownloaded) return;
    await confirmRows(rows, page);
    if (!page.hasMore) await removeUnconfirmedRows(context, rows, revisionBeforeRestore !== null);
  });
  for (const fieldId of listDeletedIds(page, 'fields')) {
    await removeFieldValues(transaction, collectionId, fieldId);
  }

  await writeFeedState(transaction, {
    ...state,
    epoch: page.epoch,
    cursor: page.cursor,
    serverItemCount: page.itemCount,
    ...(!page.hasMore && {
      revision: page.revision,
      isDownloaded: true,
      revisionBeforeRestore: null,
    }),
  });
  return dataChange;
}

/** Commits a page's rows together with its cursor. `isFirstPage`: it was requested without one. */
export async function storePage(
  context: SyncContext,
  page: FeedPage,
  isFirstPage: boolean,
): Promise<void> {
  const { database, store } = context;
  await commitAndPublish(context, (transaction) =>
    writePage(context, transaction, page, isFirstPage),
  );
  if (page.hasMore || page.collection.id in store.getState().downloads) {
    store.setState({ downloads: await readDownloads(database.reader) });
  }
  if (store.getState().isFirstSync) store.setState({ isFirstSync: false });
}
