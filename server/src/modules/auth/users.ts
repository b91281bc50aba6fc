import { eq, sql } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { collections, users } from '../../database/schema/index.ts';
import { requireFound } from '../../http/api_error.ts';
import { type User, userColumns } from './sessions.ts';

/** `email` must be lowercase, as `emailSchema` returns it. */
export async function findOrCreateUser(executor: Executor, email: string): Promise<User> {
  await executor.insert(users).values({ email }).onConflictDoNothing();
  const [user] = await executor.select(userColumns).from(users).where(eq(users.email, email));
  return requireFound(user, 'The user');
}

export async function updateUser(
  executor: Executor,
  userId: string,
  properties: Pick<User, 'displayName'>,
): Promise<User> {
  const [user] = await executor
    .update(users)
    .set(properties)
    .where(eq(users.id, userId))
    .returning(userColumns);
  // The feed carries the owner's name, and devices pull only when the revision has advanced.
  await executor
    .update(collections)
    .set({ revision: sql`${collections.revision} + 1` })
    .where(eq(collections.ownerId, userId));
  return requireFound(user, `User ${userId}`);
}
