import { and, eq, isNotNull, isNull, or, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  collections,
  hiddenOwners,
  memberships,
  watcherNotifications,
  watches,
} from '../../database/schema/index.ts';
import { NOTIFICATION_INTERVAL_MINUTES } from '../../domain/push.ts';

export interface Watcher {
  collectionId: string;
  collectionName: string;
  userId: string;
  isMember: boolean;
  watchedAt: Date;
  lastNotification: { revision: number; sentAt: Date } | null;
  /** The end of the current interval, or `null` when a notification may be sent now. */
  nextSendAt: Date | null;
}

const intervalEnd = sql`${watcherNotifications.sentAt} + make_interval(mins => ${NOTIFICATION_INTERVAL_MINUTES})`;

/** The watchers who can see the collection now. `userId` narrows the list to one of them. */
export function listWatchers(
  executor: Executor,
  collectionId: string,
  userId?: string,
): Promise<Watcher[]> {
  return executor
    .select({
      collectionId: watches.collectionId,
      collectionName: collections.name,
      userId: watches.userId,
      isMember: isNotNull(memberships.role).mapWith(Boolean),
      watchedAt: watches.createdAt,
      lastNotification: {
        revision: watcherNotifications.revision,
        sentAt: watcherNotifications.sentAt,
      },
      nextSendAt: sql`case when ${intervalEnd} > now() then ${intervalEnd} end`.mapWith(
        watcherNotifications.sentAt,
      ),
    })
    .from(watches)
    .innerJoin(collections, eq(collections.id, watches.collectionId))
    .leftJoin(
      memberships,
      and(eq(memberships.collectionId, collectionId), eq(memberships.userId, watches.userId)),
    )
    .leftJoin(
      hiddenOwners,
      and(eq(hiddenOwners.ownerId, collections.ownerId), eq(hiddenOwners.userId, watches.userId)),
    )
    .leftJoin(
      watcherNotifications,
      and(
        eq(watcherNotifications.collectionId, collectionId),
        eq(watcherNotifications.userId, watches.userId),
      ),
    )
    .where(
      and(
        eq(watches.collectionId, collectionId),
        userId === undefined ? undefined : eq(watches.userId, userId),
        or(
          isNotNull(memberships.role),
          and(eq(collections.isPublic, true), isNull(hiddenOwners.userId)),
        ),
      ),
    );
}

/**
 * Replaces `watcher.lastNotification` unless another process has replaced it since it was read.
 * Returns whether this caller may send the notification.
 */
export async function claimNotification(
  executor: Executor,
  { collectionId, userId, lastNotification }: Watcher,
  revision: number,
): Promise<boolean> {
  const claims = await executor
    .insert(watcherNotifications)
    .values({ collectionId, userId, revision, sentAt: sql`now()` })
    .onConflictDoUpdate({
      target: [watcherNotifications.collectionId, watcherNotifications.userId],
      set: { revision, sentAt: sql`now()` },
      setWhere: eq(watcherNotifications.revision, lastNotification?.revision ?? 0),
    })
    .returning({ sentAt: watcherNotifications.sentAt });
  return claims.length > 0;
}

/** Undoes `claimNotification`, so that a retry covers the same changes. */
export async function releaseNotification(
  executor: Executor,
  { collectionId, userId, lastNotification }: Watcher,
): Promise<void> {
  await executor
    .update(watcherNotifications)
    .set(lastNotification ?? { revision: 0, sentAt: new Date(0) })
    .where(
      and(
        eq(watcherNotifications.collectionId, collectionId),
        eq(watcherNotifications.userId, userId),
      ),
    );
}
