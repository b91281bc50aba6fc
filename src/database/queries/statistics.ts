import { and, count, desc, eq, max, min, type SQL, sql, type SQLWrapper } from 'drizzle-orm';

import type { Field, FieldValue } from '@domain/model';
import { roundToSignificantDigits } from '@domain/numbers';

import type { Queryable } from '../database';
import { items, itemValues } from '../schema/catalogue';
import {
  getNumberBoundaries,
  getYearBoundaries,
  listPeriods,
  MAX_BUCKET_COUNT,
  type Period,
} from './buckets';
import { hasItemInScope, isInScope, type ItemScope } from './conditions';

export interface FieldTotal {
  valueCount: number;
  total: number;
  /** Each value multiplied by its item's quantity held. */
  totalTimesQuantity: number;
}

/** The items whose value lies between both bounds, inclusive. One value has equal bounds. */
export interface ValueBucket {
  minimum: FieldValue;
  maximum: FieldValue;
  itemCount: number;
}

export interface ValueDistribution {
  buckets: ValueBucket[];
  /** Items that have a value, also those whose string is too rare for a bucket. */
  valueCount: number;
}

export interface PeriodCount extends Period {
  itemCount: number;
}

function hasValueInScope(scope: ItemScope, fieldId: string): SQL | undefined {
  return and(eq(itemValues.fieldId, fieldId), hasItemInScope(itemValues.itemRowId, scope));
}

/** The index of the bucket in which `value` lies. */
function getBucketIndex(value: SQLWrapper, boundaries: FieldValue[]): SQL<number> {
  const branches = boundaries.map(
    (boundary, index) => sql`WHEN ${value} < ${boundary} THEN ${index}`,
  );
  return sql`CASE ${sql.join(branches, sql` `)} WHEN TRUE THEN ${boundaries.length} END`;
}

export async function readFieldTotal(
  reader: Queryable,
  scope: ItemScope,
  fieldId: string,
): Promise<FieldTotal> {
  const [row] = await reader
    .select({
      valueCount: count(),
      total: sql`total(${itemValues.value})`.mapWith(roundToSignificantDigits),
      totalTimesQuantity: sql`total(${itemValues.value} * ${items.qtyHeld})`.mapWith(
        roundToSignificantDigits,
      ),
    })
    .from(itemValues)
    .crossJoin(items)
    .where(and(hasValueInScope(scope, fieldId), eq(items.rowId, itemValues.itemRowId)));
  return row ?? { valueCount: 0, total: 0, totalTimesQuantity: 0 };
}

/** The most used strings, or the numbers and dates in ascending order: in ranges when there are many. */
export async function readValueDistribution(
  reader: Queryable,
  scope: ItemScope,
  field: Pick<Field, 'id' | 'type'>,
): Promise<ValueDistribution> {
  const condition = hasValueInScope(scope, field.id);
  const bucketColumns = {
    minimum: sql<FieldValue>`min(${itemValues.value})`,
    maximum: sql<FieldValue>`max(${itemValues.value})`,
    itemCount: count(),
  };
  const [range] = await reader
    .select({ ...bucketColumns, average: sql<number>`avg(${itemValues.value})` })
    .from(itemValues)
    .where(condition);
  if (!range || range.itemCount === 0) return { buckets: [], valueCount: 0 };

  let bucketKey: SQL = sql`${itemValues.value}`;
  if (field.type !== 'string') {
    const distinctValues = await reader
      .selectDistinct({ value: itemValues.value })
      .from(itemValues)
      .where(condition)
      .limit(MAX_BUCKET_COUNT + 1);
    const boundaries =
      field.type === 'number'
        ? getNumberBoundaries(Number(range.minimum), Number(range.maximum), range.average)
        : getYearBoundaries(String(range.minimum), String(range.maximum));
    if (distinctValues.length > MAX_BUCKET_COUNT)
      bucketKey = getBucketIndex(itemValues.value, boundaries);
  }
  const buckets = await reader
    .select(bucketColumns)
    .from(itemValues)
    .where(condition)
    .groupBy(bucketKey)
    .orderBy(...(field.type === 'string' ? [desc(count())] : []), bucketColumns.minimum)
    .limit(MAX_BUCKET_COUNT);
  return { buckets, valueCount: range.itemCount };
}

/** How many items were added in each period, from the first item to the last. */
export async function readAdditionsByPeriod(
  reader: Queryable,
  scope: ItemScope,
): Promise<PeriodCount[]> {
  const [range] = await reader
    .select({ first: min(items.createdAt), last: max(items.createdAt) })
    .from(items)
    .where(isInScope(scope));
  if (!range?.first || !range.last) return [];

  const periods = listPeriods(new Date(range.first), new Date(range.last));
  const boundaries = periods.slice(1).map((period) => period.start.toISOString());
  const rows = await reader
    .select({ index: getBucketIndex(items.createdAt, boundaries), itemCount: count() })
    .from(items)
    .where(isInScope(scope))
    .groupBy(sql`1`);
  return periods.map((period, index) => ({
    ...period,
    itemCount: rows.find((row) => row.index === index)?.itemCount ?? 0,
  }));
}
