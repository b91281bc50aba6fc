import { asc, count, eq, isNotNull, min, type SQL } from 'drizzle-orm';

import type { Field, Item, Timestamp } from '@domain/model';

import { describeError } from '@/api/error_messages';
import type { Change } from '@/database/change';
import type { Queryable } from '@/database/database';
import { type ChangeFailure, type PendingChange, pendingChanges } from '@/database/schema/sync';

import { type Conflict, readConflict } from './queue/conflicts';

export interface ChangeSummary {
  id: string;
  collectionId: string;
  collectionName: string;
  change: Change;
  /** The name of the affected row or tag; empty for `trash.restore`. */
  subject: string;
  /** The definitions, as they were then, of the fields whose values the change sets. */
  fields: Field[];
  /** The container into which the change creates or moves something. */
  containerName?: string;
  queuedAt: Timestamp;
}

type ProblemDetails =
  | { type: 'conflict'; serverItem: Item; updatedByName: string | null }
  | { type: 'containerChanged'; containerCount: number; itemCount: number }
  | { type: 'bulkConflict' }
  | { type: 'rejected' }
  | { type: 'dropped' }
  | { type: 'serverRestored' };

/** A change that the server did not apply, with the later changes that depend on it. */
export type SyncProblem = ChangeSummary &
  ProblemDetails & {
    /** The reason, as a sentence for the user. */
    message: string;
    errorCode: string;
    dependents: ChangeSummary[];
    dependentCount: number;
  };

const MAX_LISTED_CHANGES = 200;

function summarizeChange(entry: PendingChange): ChangeSummary {
  const { id, collectionId, change, queuedAt } = entry;
  const { collectionName, subject, fields, containerName } = entry.context;
  return { id, collectionId, collectionName, change, subject, fields, containerName, queuedAt };
}

function selectEntries(database: Queryable, condition: SQL): Promise<PendingChange[]> {
  return database
    .select()
    .from(pendingChanges)
    .where(condition)
    .orderBy(asc(pendingChanges.sequence))
    .limit(MAX_LISTED_CHANGES);
}

function getProblemDetails(
  { type, details }: ChangeFailure,
  conflict: Conflict | null,
): ProblemDetails {
  if (conflict) {
    const updatedByName = typeof details.updatedByName === 'string' ? details.updatedByName : null;
    return { type: 'conflict', serverItem: conflict.serverItem, updatedByName };
  }
  if (type === 'containerChanged') {
    const { containerCount, itemCount } = details;
    return { type, containerCount: Number(containerCount), itemCount: Number(itemCount) };
  }
  return { type: type === 'conflict' ? 'rejected' : type };
}

function describeFailure(failure: ChangeFailure): string {
  if (failure.type === 'bulkConflict') return 'These items were changed by another user.';
  return describeError(failure.type === 'serverRestored' ? { code: 'epoch_changed' } : failure);
}

export async function getProblem(database: Queryable, id: string): Promise<SyncProblem | null> {
  const isInProblem = eq(pendingChanges.problemId, id);
  const [entry, ...dependents] = await selectEntries(database, isInProblem);
  if (!entry?.failure) return null;

  const [total] = await database.select({ count: count() }).from(pendingChanges).where(isInProblem);
  const conflict = await readConflict(database, entry);
  return {
    ...summarizeChange(entry),
    ...getProblemDetails(entry.failure, conflict),
    id,
    change: conflict?.change ?? entry.change,
    message: describeFailure(entry.failure),
    errorCode: entry.failure.code,
    dependents: dependents.map(summarizeChange),
    dependentCount: (total?.count ?? 1) - 1,
  };
}

/** The oldest problems; later ones appear as these are resolved. */
export async function listProblems(database: Queryable): Promise<SyncProblem[]> {
  const rows = await database
    .select({ id: pendingChanges.problemId })
    .from(pendingChanges)
    .where(isNotNull(pendingChanges.problemId))
    .groupBy(pendingChanges.problemId)
    .orderBy(min(pendingChanges.sequence))
    .limit(MAX_LISTED_CHANGES);
  const problems = await Promise.all(rows.map(({ id }) => (id ? getProblem(database, id) : null)));
  return problems.filter((problem) => problem !== null);
}

export async function listQueuedChanges(database: Queryable): Promise<ChangeSummary[]> {
  const entries = await selectEntries(database, eq(pendingChanges.status, 'queued'));
  return entries.map(summarizeChange);
}
