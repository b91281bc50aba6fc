import { and, gt, sql } from 'drizzle-orm';
import { defineStatement, type Executor } from '../../database/connection.ts';
import { collections, sessions } from '../../database/schema/index.ts';
import { isAnyId } from '../../database/sql.ts';
import { subscriptions } from './notifications.ts';

const isActive = gt(sessions.expiresAt, sql`now()`);

/** The sessions that may receive a notification now. */
export const selectRecipientSessions = defineStatement((executor) =>
  executor
    .select({ id: sessions.id })
    .from(sessions)
    .where(
      and(
        isActive,
        sql`${sessions.userId} = any(array(
          select user_id from ${subscriptions}
          where collection_id = ${sql.placeholder('collectionId')} and ${sql.placeholder('userId')}::uuid is null
          union all select ${sql.placeholder('userId')}))`,
      ),
    )
    .prepare('select_recipient_sessions'),
);

export function selectActiveSessions(executor: Executor, sessionIds: string[]) {
  return executor
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(isActive, isAnyId(sessions.id, sessionIds)));
}

export function selectCurrentHints(executor: Executor, userId: string) {
  return executor
    .select({ collectionId: collections.id, revision: collections.revision })
    .from(collections)
    .where(
      sql`${collections.id} in (select collection_id from ${subscriptions} where user_id = ${userId})`,
    );
}
