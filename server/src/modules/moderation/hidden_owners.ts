import { and, eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import {
  collections,
  hiddenOwners,
  memberships,
  users,
  watches,
} from '../../database/schema/index.ts';
import { ApiError } from '../../http/api_error.ts';
import type { HiddenOwner } from './schemas.ts';

export function listHiddenOwners(executor: Executor, userId: string): Promise<HiddenOwner[]> {
  return executor
    .select({ id: users.id, displayName: users.displayName })
    .from(hiddenOwners)
    .innerJoin(users, eq(users.id, hiddenOwners.ownerId))
    .where(eq(hiddenOwners.userId, userId))
    .orderBy(users.displayName, users.id);
}

/** Ends the user's watches of the owner's public collections too, whose live hints would download them again. */
export async function hideOwner(
  executor: Executor,
  userId: string,
  ownerId: string,
): Promise<void> {
  if (ownerId === userId) throw new ApiError('invalid_request', 'ownerId is the caller.');
  if ((await executor.$count(collections, eq(collections.ownerId, ownerId))) === 0) {
    throw new ApiError('not_found', `Owner ${ownerId} was not found.`);
  }
  await executor.insert(hiddenOwners).values({ userId, ownerId }).onConflictDoNothing();
  await executor.delete(watches).where(
    and(
      eq(watches.userId, userId),
      sql`${watches.collectionId} in (
        select id from ${collections} where owner_id = ${ownerId}
        except
        select collection_id from ${memberships} where user_id = ${userId})`,
    ),
  );
}

export async function unhideOwner(
  executor: Executor,
  userId: string,
  ownerId: string,
): Promise<void> {
  await executor
    .delete(hiddenOwners)
    .where(and(eq(hiddenOwners.userId, userId), eq(hiddenOwners.ownerId, ownerId)));
}
