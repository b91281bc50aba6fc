import { jsonb, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import type { Product } from '../../integrations/barcodes/barcode_source.ts';
import { defineTimestamp } from './columns.ts';

/** Each source's answer for a code. A failed request is never stored. */
export const barcodeLookups = pgTable(
  'barcode_lookups',
  {
    productKey: text().notNull(),
    sourceName: text().notNull(),
    /** `null` records a miss. */
    product: jsonb().$type<Product>(),
    expiresAt: defineTimestamp().notNull(),
  },
  (table) => [primaryKey({ columns: [table.productKey, table.sourceName] })],
);

/** Sources that asked, through `Retry-After`, not to be called before `resumesAt`. */
export const barcodeSourcePauses = pgTable('barcode_source_pauses', {
  sourceName: text().primaryKey(),
  resumesAt: defineTimestamp().notNull(),
});
