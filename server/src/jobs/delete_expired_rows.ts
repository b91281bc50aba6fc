import { lt } from 'drizzle-orm';
import type { Executor } from '../database/connection.ts';
import { idempotencyKeys, rateLimits, sessions, signInCodes } from '../database/schema/index.ts';

/** A device that loses a response and then stays offline for longer repeats that one write. */
const IDEMPOTENCY_KEY_LIFETIME_MS = 365 * 24 * 60 * 60 * 1000;

export async function deleteExpiredRows(executor: Executor): Promise<void> {
  const now = new Date();
  const oldestKeyDate = new Date(now.getTime() - IDEMPOTENCY_KEY_LIFETIME_MS);
  await executor.delete(signInCodes).where(lt(signInCodes.expiresAt, now));
  await executor.delete(sessions).where(lt(sessions.expiresAt, now));
  await executor.delete(rateLimits).where(lt(rateLimits.expire, now.getTime()));
  await executor.delete(idempotencyKeys).where(lt(idempotencyKeys.createdAt, oldestKeyDate));
}
