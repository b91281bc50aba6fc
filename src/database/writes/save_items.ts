import { and, asc, eq, gt, sql } from 'drizzle-orm';

import type { Field, Item } from '@domain/model';

import type { Queryable } from '../database';
import { itemColumns, items, itemValues } from '../schema/catalogue';
import { serverSnapshots } from '../schema/sync';
import {
  type ColumnSource,
  insertColumns,
  isOneOf,
  listColumnSources,
  updateColumns,
} from './bulk_statements';
import { FIELD_INPUTS, listDerivedSources } from './derived_columns';
import type { RowDifference } from './row_differences';

export const ITEM_PROPERTIES = Object.keys(itemColumns) as (keyof Item)[];

/** Bounds the memory that recomputing a large collection needs. */
const RECOMPUTE_BATCH_SIZE = 5000;

/** The columns of `properties`, and the derived columns that depend on them. */
function listItemSources(
  properties: readonly (keyof Item)[],
  fields: readonly Field[],
): ColumnSource<Item>[] {
  return [...listColumnSources<Item>(properties), ...listDerivedSources(properties, fields)];
}

/** An update sets only the columns that differ, so SQLite leaves the other indexes alone. */
async function updateItems(
  transaction: Queryable,
  differences: readonly RowDifference<Item>[],
  fields: readonly Field[],
): Promise<void> {
  const changedProperties = new Set<keyof Item>();
  const changedItems: Item[] = [];
  for (const { stored, current, properties } of differences) {
    if (!stored || !current) continue;
    for (const property of properties) changedProperties.add(property);
    changedItems.push(current);
  }
  const sources = listItemSources(Array.from(changedProperties), fields);
  await updateColumns(transaction, items, sources, changedItems);
}

export async function saveItems(
  transaction: Queryable,
  differences: readonly RowDifference<Item>[],
  fields: readonly Field[],
): Promise<void> {
  const removedIds = differences.filter(({ current }) => !current).map(({ id }) => id);
  if (removedIds.length > 0) await transaction.delete(items).where(isOneOf(items.id, removedIds));

  const newItems = differences.flatMap(({ stored, current }) => (stored ? [] : (current ?? [])));
  await insertColumns(transaction, items, listItemSources(ITEM_PROPERTIES, fields), newItems);
  await updateItems(transaction, differences, fields);
}

/** Recomputes the derived columns of the items that have a value in the field `fieldId`. */
export async function recomputeItems(
  transaction: Queryable,
  fieldId: string,
  fields: readonly Field[],
): Promise<void> {
  let lastRowId: number | undefined = 0;
  while (lastRowId !== undefined) {
    const batch: (Item & { rowId: number })[] = await transaction
      .select({ ...itemColumns, rowId: items.rowId })
      .from(itemValues)
      .innerJoin(items, eq(items.rowId, itemValues.itemRowId))
      .where(and(eq(itemValues.fieldId, fieldId), gt(itemValues.itemRowId, lastRowId)))
      .orderBy(asc(itemValues.itemRowId))
      .limit(RECOMPUTE_BATCH_SIZE);
    await updateColumns(transaction, items, listDerivedSources(FIELD_INPUTS, fields), batch);
    lastRowId = batch[RECOMPUTE_BATCH_SIZE - 1]?.rowId;
  }
}

/** The feed reports a deleted field without sending the items that lose a value. */
export async function removeFieldValues(
  transaction: Queryable,
  collectionId: string,
  fieldId: string,
): Promise<void> {
  const valuePath = `$."${fieldId}"`;
  await transaction
    .update(items)
    .set({ fieldValues: sql`json_remove(${items.fieldValues}, ${valuePath})` })
    .where(
      and(
        eq(items.collectionId, collectionId),
        sql`${items.fieldValues} -> ${valuePath} IS NOT NULL`,
      ),
    );
  await transaction
    .update(serverSnapshots)
    .set({ row: sql`json_remove(${serverSnapshots.row}, ${`$.fieldValues."${fieldId}"`})` })
    .where(
      and(eq(serverSnapshots.collectionId, collectionId), eq(serverSnapshots.tableName, 'items')),
    );
}
