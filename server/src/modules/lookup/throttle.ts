import { and, eq, gt } from 'drizzle-orm';

import type { Database } from '../../database/connection.ts';
import { barcodeSourcePauses } from '../../database/schema/index.ts';
import { ApiError } from '../../http/api_error.ts';
import { consumeRateLimit } from '../../http/rate_limit.ts';
import { SECONDS_PER_DAY, type BarcodeSource } from '../../integrations/barcodes/barcode_source.ts';

/** Whether `source` may be called now. The call is counted across all server processes. */
export async function reserveRequest(database: Database, source: BarcodeSource): Promise<boolean> {
  const { sourceName, resumesAt } = barcodeSourcePauses;
  const isPaused = and(eq(sourceName, source.name), gt(resumesAt, new Date()));
  if (await database.$count(barcodeSourcePauses, isPaused)) return false;

  try {
    for (const { requestCount, windowSeconds } of source.quotas) {
      const limit = { name: 'barcode_source', maxCount: requestCount, windowSeconds };
      await consumeRateLimit(database, limit, `${source.name}:${windowSeconds}`);
    }
    return true;
  } catch (error) {
    if (error instanceof ApiError) return false;
    throw error;
  }
}

export async function pauseSource(
  database: Database,
  source: BarcodeSource,
  durationSeconds: number,
): Promise<void> {
  const resumesAt = new Date(Date.now() + Math.min(durationSeconds, SECONDS_PER_DAY) * 1000);
  await database
    .insert(barcodeSourcePauses)
    .values({ sourceName: source.name, resumesAt })
    .onConflictDoUpdate({ target: barcodeSourcePauses.sourceName, set: { resumesAt } });
}
