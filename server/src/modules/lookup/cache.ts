import { and, eq, gt, lt } from 'drizzle-orm';

import type { Executor } from '../../database/connection.ts';
import { barcodeLookups } from '../../database/schema/index.ts';
import {
  SECONDS_PER_DAY,
  type BarcodeSource,
  type Product,
} from '../../integrations/barcodes/barcode_source.ts';

const HIT_TTL_SECONDS = 30 * SECONDS_PER_DAY;

/** By source name; `null` is a miss. A source that has not answered has no entry. */
export async function readCachedAnswers(
  executor: Executor,
  productKey: string,
): Promise<Map<string, Product | null>> {
  const rows = await executor
    .select()
    .from(barcodeLookups)
    .where(
      and(eq(barcodeLookups.productKey, productKey), gt(barcodeLookups.expiresAt, new Date())),
    );
  return new Map(rows.map((row) => [row.sourceName, row.product]));
}

export async function cacheAnswer(
  executor: Executor,
  source: BarcodeSource,
  productKey: string,
  product: Product | null,
): Promise<void> {
  const ttlSeconds = product ? HIT_TTL_SECONDS : source.missTtlSeconds;
  const answer = { product, expiresAt: new Date(Date.now() + ttlSeconds * 1000) };
  await executor
    .insert(barcodeLookups)
    .values({ productKey, sourceName: source.name, ...answer })
    .onConflictDoUpdate({
      target: [barcodeLookups.productKey, barcodeLookups.sourceName],
      set: answer,
    });
}

export async function deleteExpiredAnswers(executor: Executor): Promise<void> {
  await executor.delete(barcodeLookups).where(lt(barcodeLookups.expiresAt, new Date()));
}
