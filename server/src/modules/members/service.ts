import { and, desc, eq, inArray, type SQL } from 'drizzle-orm';
import type { Executor } from '../../database/connection.ts';
import { invites, memberships, users, watches } from '../../database/schema/index.ts';
import type { Role } from '../../domain/model.ts';
import type { AssignableRole } from '../../domain/sharing.ts';
import { ApiError, requireFound } from '../../http/api_error.ts';
import { requirePermission } from '../collections/access.ts';
import { notifyAccessEnd } from '../live/notifications.ts';
import type { Write } from '../sync/write.ts';

export interface Member {
  userId: string;
  displayName: string;
  email: string;
  role: Role;
}

/** Highest role first. The caller has checked `viewMemberData`. */
export function listMembers(executor: Executor, collectionId: string): Promise<Member[]> {
  return executor
    .select({
      userId: users.id,
      displayName: users.displayName,
      email: users.email,
      role: memberships.role,
    })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(eq(memberships.collectionId, collectionId))
    .orderBy(desc(memberships.role), memberships.createdAt, users.id);
}

/** An existing member keeps their role. */
export async function addMember(write: Write, userId: string, role: AssignableRole): Promise<void> {
  await write.transaction
    .insert(memberships)
    .values({ collectionId: write.collection.id, userId, role })
    .onConflictDoNothing();
}

function isMembershipOf(write: Write, userId: string): SQL | undefined {
  return and(eq(memberships.collectionId, write.collection.id), eq(memberships.userId, userId));
}

async function requireNonOwnerMember(write: Write, userId: string): Promise<void> {
  const [membership] = await write.transaction
    .select()
    .from(memberships)
    .where(isMembershipOf(write, userId));
  if (requireFound(membership, `Member ${userId}`).role === 'OWNER') {
    throw new ApiError('forbidden', "The owner's membership cannot be changed or removed.");
  }
}

export async function changeMemberRole(
  write: Write,
  userId: string,
  role: AssignableRole,
): Promise<void> {
  await requireNonOwnerMember(write, userId);
  await write.transaction.update(memberships).set({ role }).where(isMembershipOf(write, userId));
}

/** Any member may remove themselves; removing someone else needs `manageCollection`. */
export async function removeMember(write: Write, userId: string): Promise<void> {
  const { transaction, collection } = write;
  if (userId !== write.userId) requirePermission(collection, write.role, 'manageCollection');
  await requireNonOwnerMember(write, userId);
  await notifyAccessEnd(transaction, collection.id, userId);
  await transaction.delete(memberships).where(isMembershipOf(write, userId));
  await transaction
    .delete(watches)
    .where(and(eq(watches.collectionId, collection.id), eq(watches.userId, userId)));
  // The page of an accepted invite shows the collection's current name.
  const memberEmail = transaction
    .select({ email: users.email })
    .from(users)
    .where(eq(users.id, userId));
  await transaction
    .update(invites)
    .set({ status: 'revoked' })
    .where(and(eq(invites.collectionId, collection.id), inArray(invites.email, memberEmail)));
}
