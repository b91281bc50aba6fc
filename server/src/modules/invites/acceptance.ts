import { and, eq, isNull, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { defineStatement } from '../../database/connection.ts';
import { isLockError } from '../../database/errors.ts';
import { collections, hiddenOwners, invites, memberships } from '../../database/schema/index.ts';
import { ApiError, requireFound } from '../../http/api_error.ts';
import type { User } from '../auth/sessions.ts';
import { addMember } from '../members/service.ts';
import { writeCollection, type WriteTarget } from '../sync/write.ts';
import { findInvite } from './service.ts';

/** An invite from a hidden owner's collection attaches only through its link. */
const selectAttachableInvites = defineStatement((executor) =>
  executor
    .select({ id: invites.id, collectionId: invites.collectionId })
    .from(invites)
    .innerJoin(collections, eq(collections.id, invites.collectionId))
    .leftJoin(
      hiddenOwners,
      and(
        eq(hiddenOwners.userId, sql.placeholder('userId')),
        eq(hiddenOwners.ownerId, collections.ownerId),
      ),
    )
    .where(
      and(
        eq(invites.email, sql.placeholder('email')),
        // A literal, so that the generic plan can use the partial index.
        sql`${invites.status} = 'pending'`,
        isNull(hiddenOwners.userId),
      ),
    )
    .prepare('select_attachable_invites'),
);

/** Adds a READ membership, unless the invite stopped being pending before the lock was taken. */
async function attachInvite(
  context: Context,
  userId: string,
  inviteId: string,
  collectionId: string,
): Promise<void> {
  const target: WriteTarget = {
    type: 'collection',
    id: collectionId,
    permission: null,
    keepsUpdatedAt: true,
  };
  await writeCollection(context, { userId }, target, async (write) => {
    const [accepted] = await write.transaction
      .update(invites)
      .set({ status: 'accepted' })
      .where(and(eq(invites.id, inviteId), eq(invites.status, 'pending')))
      .returning({ id: invites.id });
    if (accepted) await addMember(write, userId, 'READ');
    return {};
  });
}

/** A locked or just deleted collection does not fail the sign-in or sync that calls this. */
export async function acceptPendingInvites(context: Context, user: User): Promise<void> {
  const pendingInvites = await selectAttachableInvites(context.database).execute({
    userId: user.id,
    email: user.email,
  });
  for (const invite of pendingInvites) {
    try {
      await attachInvite(context, user.id, invite.id, invite.collectionId);
    } catch (error) {
      const isDeleted = error instanceof ApiError && error.code === 'not_found';
      if (!isDeleted && !isLockError(error)) throw error;
    }
  }
}

/** Follows an invitation link. The link grants nothing to another address. */
export async function acceptInvite(
  context: Context,
  user: User,
  inviteId: string,
): Promise<{ collectionId: string }> {
  const invite = requireFound(await findInvite(context.database, inviteId), `Invite ${inviteId}`);
  if (invite.email !== user.email) {
    throw new ApiError('invite_for_other_address', `Invite ${inviteId} is for another address.`);
  }
  const collectionId = invite.collection.id;
  if (invite.status === 'pending') await attachInvite(context, user.id, inviteId, collectionId);

  const membershipCount = await context.database.$count(
    memberships,
    and(eq(memberships.collectionId, collectionId), eq(memberships.userId, user.id)),
  );
  if (membershipCount === 0) {
    throw new ApiError('invite_revoked', `Invite ${inviteId} or its membership was revoked.`);
  }
  return { collectionId };
}
