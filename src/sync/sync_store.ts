import { sql } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Timestamp } from '@domain/model';

import type { Queryable } from '@/database/database';

export interface DownloadProgress {
  downloadedCount: number;
  totalCount: number;
}

export interface QueueStatus {
  queuedCount: number;
  problemCount: number;
}

export interface SyncState extends QueueStatus {
  /** Increments whenever the queue may have changed. */
  queueVersion: number;
  /** False after a request got no answer from the API, until one does. */
  isServerReachable: boolean;
  isSignInRequired: boolean;
  /** True while a device without collections waits for its first sync to end. */
  isFirstSync: boolean;
  /** The incomplete downloads, by collection id. */
  downloads: Record<string, DownloadProgress>;
  /** Why the last sync failed although the server was reachable, such as a full disk. */
  errorMessage: string | null;
  lastSyncedAt: Timestamp | null;
}

export type SyncStore = StoreApi<SyncState>;

export function createSyncStore(): SyncStore {
  return createStore<SyncState>(() => ({
    queuedCount: 0,
    problemCount: 0,
    queueVersion: 0,
    isServerReachable: true,
    isSignInRequired: false,
    isFirstSync: false,
    downloads: {},
    errorMessage: null,
    lastSyncedAt: null,
  }));
}

export async function readQueueStatus(database: Queryable): Promise<QueueStatus> {
  const [queuedCount, problemCount] = await database.get<[number, number]>(sql`SELECT
    (SELECT count(*) FROM pending_changes WHERE status = 'queued'),
    (SELECT count(DISTINCT problem_id) FROM pending_changes WHERE problem_id IS NOT NULL)`);
  return { queuedCount, problemCount };
}

export async function readDownloads(database: Queryable): Promise<SyncState['downloads']> {
  // Without a cursor, a row only records the epoch of a collection that this device created.
  const rows = await database.values<[string, number, number]>(sql`
    SELECT collection_id, server_item_count, (
      SELECT total(item_count) FROM container_totals WHERE collection_id = feed_states.collection_id)
    FROM feed_states WHERE NOT is_downloaded AND cursor IS NOT NULL`);
  return Object.fromEntries(
    rows.map(([collectionId, totalCount, storedCount]) => [
      collectionId,
      { downloadedCount: Math.min(storedCount, totalCount), totalCount },
    ]),
  );
}
