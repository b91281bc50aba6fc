import { sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { collections, memberships, watches } from '../../database/schema/index.ts';
import type { RevisionHint } from '../../domain/protocol.ts';

export const REVISION_CHANNEL = 'collection_revision';

/** The payload of a NOTIFY. With `userId` it is for that user only, whatever their access. */
export interface RevisionNotification extends RevisionHint {
  userId?: string;
}

/** The pairs (collection_id, user_id) that get hints: members, and watchers of public collections. */
export const subscriptions = sql`(
  select collection_id, user_id from ${memberships}
  union all
  select collection_id, user_id from ${watches}
  join ${collections} on id = collection_id and is_public
) as subscriptions`;

/**
 * Call it before a change that ends the access of `userId`, or of anyone when that is omitted.
 * Their devices get one last hint at commit, pull, and learn from the 404 that access has ended.
 */
export async function notifyAccessEnd(
  transaction: Executor,
  collectionId: string,
  userId?: string,
): Promise<void> {
  await transaction.execute(sql`
    select pg_notify(${REVISION_CHANNEL}, json_build_object(
      'collectionId', id, 'revision', revision, 'userId', user_id)::text)
    from ${subscriptions} join ${collections} on id = collection_id
    where id = ${collectionId} ${userId ? sql`and user_id = ${userId}` : sql``}`);
}
