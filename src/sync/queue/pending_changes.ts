import { and, asc, eq, inArray } from 'drizzle-orm';

import type { Change } from '@/database/change';
import type { Queryable } from '@/database/database';
import {
  type ChangeContext,
  type ChangeFailure,
  type PendingChange,
  pendingChanges,
} from '@/database/schema/sync';
import { insertRows } from '@/database/writes/bulk_statements';

export interface NewPendingChange {
  id: string;
  collectionId: string;
  change: Change;
  context: ChangeContext;
  queuedAt: string;
}

const INSERTED_PROPERTIES = [
  'id',
  'collectionId',
  'change',
  'context',
  'queuedAt',
  'status',
  'serverErrorCount',
  'problemId',
  'failure',
] as const;

/** Appends `entries` to the queue, or to `problem` if one is given. */
export function insertPendingChanges(
  transaction: Queryable,
  entries: readonly NewPendingChange[],
  problem?: { problemId: string; failure: ChangeFailure },
): Promise<void> {
  const state = {
    status: problem ? 'failed' : 'queued',
    serverErrorCount: 0,
    problemId: problem?.problemId,
    failure: problem?.failure,
  };
  const rows = entries.map((entry) => ({ ...entry, ...state }));
  return insertRows(transaction, pendingChanges, INSERTED_PROPERTIES, rows);
}

/** Oldest first. */
export function listPendingChanges(
  database: Queryable,
  collectionId: string,
  statuses: PendingChange['status'][],
  limit = -1,
): Promise<PendingChange[]> {
  return database
    .select()
    .from(pendingChanges)
    .where(
      and(inArray(pendingChanges.status, statuses), eq(pendingChanges.collectionId, collectionId)),
    )
    .orderBy(asc(pendingChanges.sequence))
    .limit(limit);
}

/** The collections that have a change to send, or one that a pull has yet to confirm. */
export async function listUnsettledCollectionIds(database: Queryable): Promise<string[]> {
  const rows = await database
    .selectDistinct({ collectionId: pendingChanges.collectionId })
    .from(pendingChanges)
    .where(inArray(pendingChanges.status, ['queued', 'acknowledged']));
  return rows.map((row) => row.collectionId);
}

export async function updatePendingChange(
  transaction: Queryable,
  id: string,
  values: Partial<PendingChange>,
): Promise<void> {
  await transaction.update(pendingChanges).set(values).where(eq(pendingChanges.id, id));
}
