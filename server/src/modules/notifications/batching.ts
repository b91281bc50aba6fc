/**
 * A write queues one `schedule_notifications` job per collection, whatever the number of watchers.
 * That job queues one `notify_watcher` job per watcher, due when the watcher's interval ends. The
 * latter reads what to report from the history, so jobs can be merged or repeated safely.
 */
import { and, eq, ne, sql } from 'drizzle-orm';
import type { AddJobsJobSpec, JobHelpers } from 'graphile-worker';
import { z } from 'zod';
import type { Context } from '../../context.ts';
import { defineStatement } from '../../database/connection.ts';
import { watches } from '../../database/schema/index.ts';
import { addJob } from '../../jobs/add_job.ts';
import type { Write } from '../sync/write.ts';
import { describeChanges, readChangeSummary } from './change_summary.ts';
import { sendPush } from './send_push.ts';
import { claimNotification, listWatchers, releaseNotification, type Watcher } from './watchers.ts';

export const SCHEDULE_NOTIFICATIONS_TASK = 'schedule_notifications';
export const NOTIFY_WATCHER_TASK = 'notify_watcher';

/** graphile-worker's backoff spreads these over about half an hour. */
const MAX_DELIVERY_ATTEMPTS = 8;
/** Jobs run in ascending priority, so mail does not wait behind thousands of watchers. */
const DELIVERY_PRIORITY = 1;

const collectionPayloadSchema = z.object({ collectionId: z.string() });
const watcherPayloadSchema = collectionPayloadSchema.extend({ userId: z.string() });

const selectOtherWatcher = defineStatement((executor) =>
  executor
    .select({ userId: watches.userId })
    .from(watches)
    .where(
      and(
        eq(watches.collectionId, sql.placeholder('collectionId')),
        ne(watches.userId, sql.placeholder('userId')),
      ),
    )
    .limit(1)
    .prepare('select_other_watcher'),
);

export async function queueNotifications({
  transaction,
  collection,
  userId,
}: Write): Promise<void> {
  const collectionId = collection.id;
  const [watcher] = await selectOtherWatcher(transaction).execute({ collectionId, userId });
  if (!watcher) return;
  const jobKey = `${SCHEDULE_NOTIFICATIONS_TASK}:${collectionId}`;
  await addJob(transaction, SCHEDULE_NOTIFICATIONS_TASK, { collectionId }, { jobKey });
}

function buildWatcherJob({ collectionId, userId, nextSendAt }: Watcher): AddJobsJobSpec {
  return {
    identifier: NOTIFY_WATCHER_TASK,
    payload: { collectionId, userId },
    jobKey: `${NOTIFY_WATCHER_TASK}:${collectionId}:${userId}`,
    runAt: nextSendAt ?? undefined,
    priority: DELIVERY_PRIORITY,
    maxAttempts: MAX_DELIVERY_ATTEMPTS,
  };
}

export async function scheduleNotifications(
  context: Context,
  payload: unknown,
  helpers: JobHelpers,
): Promise<void> {
  const { collectionId } = collectionPayloadSchema.parse(payload);
  const watchers = await listWatchers(context.database, collectionId);
  await helpers.addJobs(watchers.map(buildWatcherJob));
}

/** Access, the watch and the interval are checked here, at the moment of sending. */
export async function notifyWatcher(
  context: Context,
  payload: unknown,
  helpers: JobHelpers,
): Promise<void> {
  const { database } = context;
  const { collectionId, userId } = watcherPayloadSchema.parse(payload);
  const [watcher] = await listWatchers(database, collectionId, userId);
  if (!watcher) return;
  if (watcher.nextSendAt) {
    await helpers.addJobs([buildWatcherJob(watcher)]);
    return;
  }

  const summary = await readChangeSummary(database, watcher);
  if (!summary) return;
  if (!(await claimNotification(database, watcher, summary.revision))) {
    // The winner's summary may lack the newest changes, so check again after its interval.
    await helpers.addJobs([buildWatcherJob(watcher)]);
    return;
  }

  try {
    const body = describeChanges(summary, watcher.isMember);
    await sendPush(context, userId, { title: watcher.collectionName, body, collectionId });
  } catch (error) {
    await releaseNotification(database, watcher);
    throw error;
  }
}
