import { and, count, desc, eq, gt, ne, sql } from 'drizzle-orm';

import { convertFieldValue } from '@domain/conversion';
import { foldText } from '@domain/folding';
import type { FieldType } from '@domain/model';

import type { Queryable } from '../database';
import { itemValues } from '../schema/catalogue';

const MAX_SUGGESTIONS = 8;
const VALUE_BATCH_SIZE = 2000;

/** The number of items outside the trash that have a value in the field. */
export async function countFieldValues(reader: Queryable, fieldId: string): Promise<number> {
  const [row] = await reader
    .select({ valueCount: count() })
    .from(itemValues)
    .where(eq(itemValues.fieldId, fieldId));
  return row?.valueCount ?? 0;
}

/** The number of items outside the trash whose value does not convert to `newType`. */
export async function countBlockingItems(
  reader: Queryable,
  fieldId: string,
  newType: FieldType,
): Promise<number> {
  let blockingCount = 0;
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const rows: (typeof itemValues.$inferSelect)[] = await reader
      .select()
      .from(itemValues)
      .where(and(eq(itemValues.fieldId, fieldId), gt(itemValues.itemRowId, lastRowId)))
      .orderBy(itemValues.itemRowId)
      .limit(VALUE_BATCH_SIZE);
    blockingCount += rows.filter(({ value }) => convertFieldValue(value, newType) === null).length;
    lastRowId = rows[VALUE_BATCH_SIZE - 1]?.itemRowId;
  }
  return blockingCount;
}

/** Values of a string field that contain `text`: those that start with it first, then by use. */
export async function readValueSuggestions(
  reader: Queryable,
  fieldId: string,
  text: string,
): Promise<string[]> {
  const matchIndex = sql`instr(${itemValues.foldedText}, ${foldText(text).trim()})`;
  const rows = await reader
    .select({ value: itemValues.value })
    .from(itemValues)
    .where(and(eq(itemValues.fieldId, fieldId), matchIndex, ne(itemValues.value, text)))
    .groupBy(itemValues.value)
    .orderBy(sql`${matchIndex} > 1`, desc(count()), itemValues.foldedText)
    .limit(MAX_SUGGESTIONS);
  return rows.map(({ value }) => String(value));
}
