import type { ApiClient } from '@/api/api_client';
import type { User } from '@/api/auth';
import type { DataChange } from '@/database/data_change';
import type { Database, Queryable } from '@/database/database';

import { readQueueStatus, type SyncStore } from './sync_store';

export interface SyncContext {
  database: Database;
  api: ApiClient;
  user: User;
  store: SyncStore;
  createId(): string;
}

/** Runs `operation` in a transaction, then publishes the queue's status and the changed rows. */
export async function commitAndPublish(
  { database, store }: SyncContext,
  operation: (transaction: Queryable) => Promise<DataChange | null>,
): Promise<void> {
  const { dataChange, queueStatus } = await database.runTransaction(async (transaction) => ({
    dataChange: await operation(transaction),
    queueStatus: await readQueueStatus(transaction),
  }));
  store.setState(({ queueVersion }) => ({ ...queueStatus, queueVersion: queueVersion + 1 }));
  if (dataChange) database.publishChange(dataChange);
}
