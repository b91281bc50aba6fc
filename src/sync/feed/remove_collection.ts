import { and, eq } from 'drizzle-orm';

import type { Change } from '@/database/change';
import { createDataChange } from '@/database/data_change';
import type { Queryable } from '@/database/database';
import {
  collections,
  containers,
  containerTotals,
  fields,
  items,
} from '@/database/schema/catalogue';
import {
  feedStates,
  ownVersions,
  pendingChanges,
  serverSnapshots,
  unconfirmedRows,
} from '@/database/schema/sync';
import { CollectionRows } from '@/database/writes/collection_rows';
import { revertToSnapshots } from '@/database/writes/server_snapshots';

import { rebuildCollection } from '../queue/rebuild';
import { commitAndPublish, type SyncContext } from '../sync_context';
import { readDownloads } from '../sync_store';
import { readFeedState } from './feed_states';
import {
  recreateCollection,
  recreateContainers,
  recreateFields,
  recreateItems,
} from './lost_changes';
import { recordLostChanges, withdrawPendingChanges } from './server_restore';

/** Queued and failed changes, drafts and unsent photos are not among these. */
const SERVER_DATA_TABLES = [
  items,
  containerTotals,
  containers,
  fields,
  serverSnapshots,
  ownVersions,
  unconfirmedRows,
  feedStates,
];

/** Only the owner can create a collection again; a member keeps the items that they last edited. */
async function findLostContent({ user }: SyncContext, rows: CollectionRows): Promise<Change[]> {
  const collection = await rows.getCollection();
  const allItems = await rows.items.getAll();
  if (collection?.role !== 'OWNER') {
    return recreateItems(allItems.filter((item) => item.updatedBy === user.id));
  }
  return [
    recreateCollection(collection),
    ...recreateFields(await rows.fields.getAll()),
    ...recreateContainers(await rows.containers.getAll()),
    ...recreateItems(allItems),
  ];
}

async function deleteServerData(transaction: Queryable, collectionId: string): Promise<void> {
  for (const table of SERVER_DATA_TABLES) {
    await transaction.delete(table).where(eq(table.collectionId, collectionId));
  }
  await transaction.delete(collections).where(eq(collections.id, collectionId));
  await transaction
    .delete(pendingChanges)
    .where(
      and(eq(pendingChanges.status, 'acknowledged'), eq(pendingChanges.collectionId, collectionId)),
    );
}

/**
 * Removes the device's copy of a collection. If that copy is from an epoch before `serverEpoch`,
 * a restore has lost the collection, and its content is kept as a problem.
 */
export async function removeCollection(
  context: SyncContext,
  collectionId: string,
  serverEpoch?: string,
): Promise<void> {
  await commitAndPublish(context, async (transaction) => {
    const state = await readFeedState(transaction, collectionId);
    if (serverEpoch !== undefined && state.epoch !== null && state.epoch !== serverEpoch) {
      await withdrawPendingChanges(transaction, state);
      const rows = new CollectionRows(transaction, collectionId);
      await revertToSnapshots(rows);
      await recordLostChanges(context, rows, await findLostContent(context, rows));
    }
    await deleteServerData(transaction, collectionId);
    await rebuildCollection(context, transaction, collectionId);
    return createDataChange(collectionId, {
      hasCollectionChanged: true,
      haveFieldsChanged: true,
      haveContainersChanged: true,
    });
  });
  context.store.setState({ downloads: await readDownloads(context.database.reader) });
}
