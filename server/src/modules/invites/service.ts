import { and, desc, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Executor } from '../../database/connection.ts';
import { collections, invites, memberships, users } from '../../database/schema/index.ts';
import {
  MAX_INVITES_PER_RECIPIENT_PER_DAY,
  MAX_INVITES_PER_SENDER_PER_DAY,
} from '../../domain/sharing.ts';
import { ApiError, requireFound } from '../../http/api_error.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate_limit.ts';
import { addJob } from '../../jobs/add_job.ts';
import { authorize, type CollectionRow } from '../collections/access.ts';
import { writeCollection, type WriteTarget } from '../sync/write.ts';
import type { PendingInvite } from './schemas.ts';

type InviteRow = typeof invites.$inferSelect;

export const SEND_INVITE_MAIL_TASK = 'send_invite_mail';

const SENDER_LIMIT: RateLimit = {
  name: 'invites_per_sender',
  maxCount: MAX_INVITES_PER_SENDER_PER_DAY,
  windowSeconds: 86_400,
};
/** Counted per sender and recipient, so that one sender cannot block another's invites. */
const RECIPIENT_LIMIT: RateLimit = {
  name: 'invites_per_recipient',
  maxCount: MAX_INVITES_PER_RECIPIENT_PER_DAY,
  windowSeconds: 86_400,
};

export interface InviteDetails extends Pick<InviteRow, 'id' | 'email' | 'status'> {
  collection: Pick<CollectionRow, 'id' | 'name' | 'color' | 'icon'>;
  /** `null` after the inviter's account is deleted. */
  inviterName: string | null;
}

function toPendingInvite({ id, email, createdAt }: InviteRow): PendingInvite {
  return { id, email, createdAt: createdAt.toISOString() };
}

function getWriteTarget(collectionId: string): WriteTarget {
  return {
    type: 'collection',
    id: collectionId,
    permission: 'manageCollection',
    keepsUpdatedAt: true,
  };
}

/** Not authorized: the caller decides what to reveal. `email` is for the recipient only. */
export async function findInvite(
  executor: Executor,
  inviteId: string,
): Promise<InviteDetails | undefined> {
  const { id, name, color, icon } = collections;
  const [invite] = await executor
    .select({
      id: invites.id,
      email: invites.email,
      status: invites.status,
      collection: { id, name, color, icon },
      inviterName: users.displayName,
    })
    .from(invites)
    .innerJoin(collections, eq(collections.id, invites.collectionId))
    .leftJoin(users, eq(users.id, invites.invitedBy))
    .where(eq(invites.id, inviteId));
  return invite;
}

export async function listPendingInvites(
  executor: Executor,
  userId: string,
  collectionId: string,
): Promise<PendingInvite[]> {
  await authorize(executor, userId, collectionId, 'manageCollection');
  const rows = await executor
    .select()
    .from(invites)
    .where(and(eq(invites.collectionId, collectionId), eq(invites.status, 'pending')))
    .orderBy(desc(invites.createdAt));
  return rows.map(toPendingInvite);
}

async function isMemberEmail(
  executor: Executor,
  collectionId: string,
  email: string,
): Promise<boolean> {
  const members = await executor
    .select({ id: users.id })
    .from(memberships)
    .innerJoin(users, eq(users.id, memberships.userId))
    .where(and(eq(memberships.collectionId, collectionId), eq(users.email, email)));
  return members.length > 0;
}

/** The result does not depend on whether `email` has an account. */
export async function createInvite(
  context: Context,
  userId: string,
  collectionId: string,
  email: string,
): Promise<void> {
  await consumeRateLimit(context.database, SENDER_LIMIT, userId);
  await consumeRateLimit(context.database, RECIPIENT_LIMIT, `${userId}:${email}`);
  await writeCollection(context, { userId }, getWriteTarget(collectionId), async (write) => {
    if (await isMemberEmail(write.transaction, collectionId, email)) {
      throw new ApiError('already_member', 'email belongs to a member of the collection.');
    }
    const [invite] = await write.transaction
      .insert(invites)
      .values({ collectionId, email, invitedBy: userId })
      .onConflictDoNothing()
      .returning({ id: invites.id });
    if (!invite) throw new ApiError('already_invited', 'email has a pending invite.');
    await addJob(write.transaction, SEND_INVITE_MAIL_TASK, { inviteId: invite.id });
    return {};
  });
}

export async function revokeInvite(
  context: Context,
  userId: string,
  collectionId: string,
  inviteId: string,
): Promise<void> {
  await writeCollection(context, { userId }, getWriteTarget(collectionId), async (write) => {
    const [invite] = await write.transaction
      .select({ status: invites.status })
      .from(invites)
      .where(and(eq(invites.id, inviteId), eq(invites.collectionId, collectionId)));
    if (requireFound(invite, `Invite ${inviteId}`).status === 'accepted') {
      throw new ApiError('already_member', `Invite ${inviteId} was already accepted.`);
    }
    await write.transaction
      .update(invites)
      .set({ status: 'revoked' })
      .where(eq(invites.id, inviteId));
    return {};
  });
}
