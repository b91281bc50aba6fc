import { createHash, randomBytes } from 'node:crypto';
import { and, eq, gt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { defineStatement, type Executor } from '../../database/connection.ts';
import { sessions, users } from '../../database/schema/index.ts';

export type User = Omit<typeof users.$inferSelect, 'createdAt'>;

export interface Session {
  id: string;
  user: User;
}

export interface SignInResult {
  token: string;
  user: User;
}

const DAY_MS = 24 * 60 * 60 * 1000;
/** A session expires after this long without use. */
export const SESSION_LIFETIME_MS = 180 * DAY_MS;

export const userColumns = {
  id: users.id,
  email: users.email,
  displayName: users.displayName,
};

function hashToken(token: string): string {
  return createHash('sha256').update(token).digest('base64url');
}

function getExpiryDate(): Date {
  return new Date(Date.now() + SESSION_LIFETIME_MS);
}

/** Starts a session for a user who has proved their identity. */
export async function signIn(context: Context, user: User): Promise<SignInResult> {
  for (const hooks of context.hooks) await hooks.onSignIn?.(context, user);
  const token = randomBytes(32).toString('base64url');
  await context.database
    .insert(sessions)
    .values({ userId: user.id, tokenHash: hashToken(token), expiresAt: getExpiryDate() });
  return { token, user };
}

const selectSession = defineStatement((executor) =>
  executor
    .select({ id: sessions.id, expiresAt: sessions.expiresAt, user: userColumns })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(
      and(eq(sessions.tokenHash, sql.placeholder('tokenHash')), gt(sessions.expiresAt, sql`now()`)),
    )
    .prepare('select_session'),
);

/** Extends the session at most once a day, so that most requests only read. */
export async function findSession(executor: Executor, token: string): Promise<Session | null> {
  const [session] = await selectSession(executor).execute({ tokenHash: hashToken(token) });
  if (!session) return null;
  const expiresAt = getExpiryDate();
  if (expiresAt.getTime() - session.expiresAt.getTime() > DAY_MS) {
    await executor.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.id));
  }
  return { id: session.id, user: session.user };
}

export async function revokeSession(executor: Executor, sessionId: string): Promise<void> {
  await executor.delete(sessions).where(eq(sessions.id, sessionId));
}
