import type { Acknowledgement, ItemVersionChange } from '@domain/protocol';

import type { Queryable } from '@/database/database';
import type { PendingChange } from '@/database/schema/sync';
import { UNSENT_VERSION } from '@/database/writes/apply_item_change';

import { adoptEpoch } from '../feed/feed_states';
import { commitAndPublish, type SyncContext } from '../sync_context';
import { recordOwnVersions } from './own_versions';
import { insertPendingChanges, updatePendingChange } from './pending_changes';
import { rebuildCollection } from './rebuild';

function listVersionChanges(
  { change }: PendingChange,
  { previousVersion = UNSENT_VERSION, version, itemVersions = [] }: Acknowledgement,
): ItemVersionChange[] {
  if (version === undefined || !('id' in change)) return itemVersions;
  return [{ id: change.id, previousVersion, version }];
}

/** Moves the items that a bulk edit skipped into a problem of their own. */
async function splitOffConflicts(
  { createId }: SyncContext,
  transaction: Queryable,
  entry: PendingChange,
  conflictItemIds: string[],
): Promise<void> {
  const { change } = entry;
  if (change.kind !== 'items.edit') return;
  const conflictIdSet = new Set(conflictItemIds);
  const itemIds = change.itemIds.filter((id) => !conflictIdSet.has(id));
  await updatePendingChange(transaction, entry.id, { change: { ...change, itemIds } });

  const id = createId();
  await insertPendingChanges(
    transaction,
    [{ ...entry, id, change: { ...change, itemIds: conflictItemIds } }],
    { problemId: id, failure: { type: 'bulkConflict', code: 'version_conflict', details: {} } },
  );
}

/** The change stays applied until a completed pull reaches `acknowledgement.revision`. */
export function acknowledgeChange(
  context: SyncContext,
  entry: PendingChange,
  acknowledgement: Acknowledgement,
  epoch: string,
): Promise<void> {
  const { collectionId } = entry;
  const { conflictItemIds = [] } = acknowledgement;
  return commitAndPublish(context, async (transaction) => {
    await updatePendingChange(transaction, entry.id, {
      status: 'acknowledged',
      acknowledgedRevision: acknowledgement.revision,
      acknowledgedVersion: acknowledgement.version ?? null,
    });
    await recordOwnVersions(transaction, collectionId, listVersionChanges(entry, acknowledgement));
    if (entry.change.kind === 'collection.create') {
      await adoptEpoch(transaction, collectionId, epoch);
    }
    if (conflictItemIds.length === 0) return null;

    await splitOffConflicts(context, transaction, entry, conflictItemIds);
    return rebuildCollection(context, transaction, collectionId);
  });
}
