import { createHmac, randomInt } from 'node:crypto';
import { and, eq, gt, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { signInCodes } from '../../database/schema/index.ts';
import { ApiError } from '../../http/api_error.ts';
import { consumeRateLimit } from '../../http/rate_limit.ts';
import { signIn, type SignInResult } from './sessions.ts';
import { findOrCreateUser } from './users.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPT_COUNT = 5;

/** Requests per hour. */
export interface SignInLimits {
  codesPerAddress: number;
  codesPerIp: number;
  verificationsPerIp: number;
}

export const SIGN_IN_LIMITS: SignInLimits = {
  codesPerAddress: 6,
  codesPerIp: 60,
  verificationsPerIp: 120,
};

function consumeSignInLimit(
  context: Context,
  name: keyof SignInLimits,
  key: string,
): Promise<void> {
  const maxCount = context.settings.signInLimits[name];
  return consumeRateLimit(context.database, { name, maxCount, windowSeconds: 60 * 60 }, key);
}

/** Keyed, because a plain hash of six digits is reversed in an instant. */
function hashCode(context: Context, email: string, code: string): string {
  return createHmac('sha256', context.settings.appSecret)
    .update(`sign-in:${email}:${code}`)
    .digest('base64url');
}

async function mailCode(context: Context, email: string, code: string): Promise<void> {
  try {
    await context.mailer.send({
      to: email,
      subject: 'Your Vitrine sign-in code',
      text:
        `Your sign-in code is ${code}.\n\n` +
        `It works for ${CODE_LIFETIME_MINUTES} minutes. If you did not ask for it, you can ignore this message.\n`,
    });
  } catch (error) {
    context.logger.error({ err: error }, 'sending a sign-in code failed');
    throw new ApiError('service_unavailable', 'The mail server did not accept the message.');
  }
}

/** Replaces any earlier code for `email`. */
export async function sendSignInCode(context: Context, email: string, ip: string): Promise<void> {
  await consumeSignInLimit(context, 'codesPerIp', ip);
  await consumeSignInLimit(context, 'codesPerAddress', email);
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    email,
    codeHash: hashCode(context, email, code),
    attemptCount: 0,
    expiresAt: new Date(Date.now() + CODE_LIFETIME_MINUTES * 60_000),
  };
  await context.database
    .insert(signInCodes)
    .values(row)
    .onConflictDoUpdate({ target: signInCodes.email, set: row });
  await mailCode(context, email, code);
}

/** Each step is one atomic statement, so concurrent requests gain no attempt and no second use. */
async function consumeCode(context: Context, email: string, code: string): Promise<boolean> {
  const attempts = await context.database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPT_COUNT),
        gt(signInCodes.expiresAt, new Date()),
      ),
    );
  if (attempts.rowCount === 0) return false;
  const matches = await context.database
    .delete(signInCodes)
    .where(
      and(eq(signInCodes.email, email), eq(signInCodes.codeHash, hashCode(context, email, code))),
    );
  return matches.rowCount === 1;
}

/** Creates the account at its first sign-in. */
export async function verifySignInCode(
  context: Context,
  email: string,
  code: string,
  ip: string,
): Promise<SignInResult> {
  await consumeSignInLimit(context, 'verificationsPerIp', ip);
  if (!(await consumeCode(context, email, code))) {
    throw new ApiError('invalid_code', 'The code is wrong, expired or already used.');
  }
  return signIn(context, await findOrCreateUser(context.database, email));
}
