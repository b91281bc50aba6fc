import { createHash } from 'node:crypto';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import type { Database } from '../database/connection.ts';
import { ApiError } from './api_error.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

/** Counts one use by `key` across all server processes, and throws `rate_limited` past the limit. */
export async function consumeRateLimit(
  database: Database,
  limit: RateLimit,
  key: string,
): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: database.$client,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
  try {
    // A key is often an e-mail or IP address, which must not outlive its account in the table.
    await limiter.consume(createHash('sha256').update(key).digest('base64url'));
  } catch (rejection) {
    if (!(rejection instanceof RateLimiterRes)) throw rejection;
    throw new ApiError(
      'rate_limited',
      `${limit.name} allows ${limit.maxCount} requests in ${limit.windowSeconds} s.`,
      {
        retryAfterSeconds: Math.max(1, Math.ceil(rejection.msBeforeNext / 1000)),
      },
    );
  }
}
