import type { DataChange } from '@/database/data_change';
import type { Queryable } from '@/database/database';
import type { PendingChange } from '@/database/schema/sync';
import { applyChange } from '@/database/writes/apply_change';
import { CollectionRows } from '@/database/writes/collection_rows';
import { saveRows } from '@/database/writes/save_rows';
import { revertToSnapshots } from '@/database/writes/server_snapshots';

import type { SyncContext } from '../sync_context';
import { listPendingChanges } from './pending_changes';

/** An unfinished pull may already have delivered the item with this change in it. */
async function isInServerRow(rows: CollectionRows, entry: PendingChange): Promise<boolean> {
  if (entry.acknowledgedVersion === null || !('id' in entry.change)) return false;
  const item = await rows.items.get(entry.change.id);
  return item !== null && item.version >= entry.acknowledgedVersion;
}

/**
 * Recomputes what the user sees: reverts the edited rows to the server's state, lets
 * `updateServerRows` advance that state, and applies the pending changes again in order.
 */
export async function rebuildCollection(
  { user }: SyncContext,
  transaction: Queryable,
  collectionId: string,
  updateServerRows?: (rows: CollectionRows) => Promise<void>,
): Promise<DataChange> {
  const rows = new CollectionRows(transaction, collectionId);
  await rows.fields.getAll();
  await revertToSnapshots(rows);
  await updateServerRows?.(rows);

  const entries = await listPendingChanges(transaction, collectionId, ['acknowledged', 'queued']);
  for (const entry of entries) {
    if (await isInServerRow(rows, entry)) continue;
    await applyChange(rows, entry.change, { author: user, queuedAt: entry.queuedAt });
  }
  return saveRows(rows);
}
