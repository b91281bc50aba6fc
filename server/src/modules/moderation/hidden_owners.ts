import { and, eq } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { collections, hiddenOwners, users } from '../../database/schema/index.ts';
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
