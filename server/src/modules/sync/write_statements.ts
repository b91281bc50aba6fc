import { eq, sql, type SQLWrapper } from 'drizzle-orm';
import { defineStatement } from '../../database/connection.ts';
import {
  collections,
  containers,
  fieldDefs,
  idempotencyKeys,
  items,
  memberships,
  serverState,
} from '../../database/schema/index.ts';
import type { Role } from '../../domain/model.ts';
import type { Acknowledgement } from '../../domain/protocol.ts';
import { REVISION_CHANNEL } from '../live/notifications.ts';

const id = sql.placeholder('id');
const userId = sql.placeholder('userId');
const collectionId = sql.placeholder('collectionId');
const idempotencyKey = sql.placeholder('idempotencyKey');

function defineLock(name: string, targetCollectionId: SQLWrapper) {
  return defineStatement((executor) =>
    executor
      .update(collections)
      .set({
        revision: sql`${collections.revision} + 1`,
        updatedAt: sql`case when ${sql.placeholder('keepsUpdatedAt')} then ${collections.updatedAt} else greatest(${collections.updatedAt}, now()) end`,
      })
      .where(eq(collections.id, targetCollectionId))
      .returning()
      .prepare(`lock_collection_of_${name}`),
  );
}

/** Each increments the revision of the collection that holds the row `id`, which locks it. */
export const LOCK_STATEMENTS = {
  collection: defineLock('collection', id),
  container: defineLock(
    'container',
    sql`(select collection_id from ${containers} where id = ${id})`,
  ),
  field: defineLock('field', sql`(select collection_id from ${fieldDefs} where id = ${id})`),
  item: defineLock('item', sql`(select collection_id from ${items} where id = ${id})`),
};

/** Runs after the lock is held, so that it sees what the previous writer committed. */
export const selectWriteState = defineStatement((executor) =>
  executor
    .select({
      epoch: serverState.epoch,
      role: sql<Role | null>`(
        select role from ${memberships} where collection_id = ${collectionId} and user_id = ${userId})`,
      acknowledgement: sql<Acknowledgement | null>`(
        select acknowledgement from ${idempotencyKeys} where user_id = ${userId} and key = ${idempotencyKey})`,
    })
    .from(serverState)
    .prepare('select_write_state'),
);

/** Stores the acknowledgement and the history entry, if any, and queues the revision hint. */
export const finishWrite = defineStatement((executor) => {
  const storedKey = executor.$with('stored_key', {}).as(sql`
    insert into ${idempotencyKeys} (user_id, key, acknowledgement)
    select ${userId}, ${idempotencyKey}, ${sql.placeholder('acknowledgement')}
    where ${idempotencyKey}::text is not null`);
  const storedActivity = executor.$with('stored_activity', {}).as(sql`
    insert into activities
      (collection_id, revision, user_id, kind, subject_id, subject_name, item_ids, item_count, changes)
    select ${collectionId}, ${sql.placeholder('revision')}, ${userId}, entry.*
    from json_to_recordset(${sql.placeholder('activities')}) as entry(
      kind text, "subjectId" uuid, "subjectName" text, "itemIds" uuid[], "itemCount" int, changes jsonb)`);
  return executor
    .with(storedKey, storedActivity)
    .select({ notification: sql`pg_notify(${REVISION_CHANNEL}, ${sql.placeholder('hint')})` })
    .from(serverState)
    .prepare('finish_write');
});
