import { and, eq, ne, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { type Executor, runTransaction } from '../../database/connection.ts';
import {
  collections,
  imports,
  invites,
  memberships,
  signInCodes,
  users,
} from '../../database/schema/index.ts';
import { sortNaturally } from '../../domain/sort_key.ts';
import { removeCollection } from '../collections/service.ts';
import { disconnect } from '../drive/connection.ts';
import { deleteWorkspace } from '../imports/workspace.ts';
import type { AccountDeletionSummary } from './schemas.ts';

type Members = AccountDeletionSummary['ownedCollections'][number]['members'];

/** What `deleteAccount` would remove, for the confirmation. */
export async function getAccountDeletionSummary(
  executor: Executor,
  userId: string,
): Promise<AccountDeletionSummary> {
  const { id, name, color, icon, itemCount } = collections;
  const members = sql<Members>`coalesce(
    json_agg(
      json_build_object('displayName', ${users.displayName}, 'email', ${users.email})
      order by ${users.email}
    ) filter (where ${users.id} <> ${userId}),
    '[]')`;
  const ownedCollections = await executor
    .select({ id, name, color, icon, itemCount, members })
    .from(collections)
    .innerJoin(memberships, eq(memberships.collectionId, collections.id))
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(collections.ownerId, userId))
    .groupBy(collections.id);
  return {
    ownedCollections: sortNaturally(ownedCollections, (collection) => collection.name),
    sharedCollectionCount: await executor.$count(
      memberships,
      and(eq(memberships.userId, userId), ne(memberships.role, 'OWNER')),
    ),
  };
}

/**
 * Foreign keys delete the sessions, push tokens, passkeys, memberships and watches, and clear the
 * user's id from the items and history of other owners' collections.
 */
function deleteAccountRows(context: Context, userId: string): Promise<void> {
  return runTransaction(context.database, async (transaction) => {
    // The lock keeps another device from creating a collection that the loop would miss.
    const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) return;
    // Members' devices ignore a hint whose revision they already have.
    const ownedCollections = await transaction
      .update(collections)
      .set({ revision: sql`${collections.revision} + 1` })
      .where(eq(collections.ownerId, userId))
      .returning({ id: collections.id });
    for (const { id } of ownedCollections) await removeCollection(context, transaction, id);

    await transaction.delete(invites).where(eq(invites.email, user.email));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, user.email));
    await transaction.delete(users).where(eq(users.id, userId));
  });
}

export async function deleteAccount(context: Context, userId: string): Promise<void> {
  const importRows = await context.database
    .select({ id: imports.id })
    .from(imports)
    .where(eq(imports.userId, userId));
  await disconnect(context, userId);
  await deleteAccountRows(context, userId);
  for (const { id } of importRows) await deleteWorkspace(context, id);
}
