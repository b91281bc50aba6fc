import { and, asc, eq, gt, sql } from 'drizzle-orm';

import type { Field, Item } from '@domain/model';

import type { Queryable } from '../database';
import { itemColumns, items, itemValues } from '../schema/catalogue';
import { serverSnapshots } from '../schema/sync';
import { insertRows, isOneOf, updateRows } from './bulk_statements';
import { DERIVATION_SOURCES, DERIVED_ITEM_PROPERTIES, deriveItemColumns } from './derived_columns';
import type { RowDifference } from './row_differences';

export const ITEM_PROPERTIES = Object.keys(itemColumns) as (keyof Item)[];

/** Bounds the memory that recomputing a large collection needs. */
const RECOMPUTE_BATCH_SIZE = 5000;

/** An update sets only the columns that differ, so SQLite leaves the other indexes alone. */
async function updateItems(
  transaction: Queryable,
  differences: readonly RowDifference<Item>[],
  fields: readonly Field[],
): Promise<void> {
  const changedProperties = new Set<keyof Item>();
  const plainItems: Item[] = [];
  const derivedItems: Item[] = [];
  for (const { stored, current, properties } of differences) {
    if (!stored || !current) continue;
    for (const property of properties) changedProperties.add(property);
    const needsDerivation = properties.some((property) => DERIVATION_SOURCES.includes(property));
    (needsDerivation && current.deletedAt === null ? derivedItems : plainItems).push(current);
  }

  const properties = Array.from(changedProperties);
  await updateRows(transaction, items, properties, plainItems);
  await updateRows(
    transaction,
    items,
    [...properties, ...DERIVED_ITEM_PROPERTIES],
    derivedItems.map((item) => ({ ...item, ...deriveItemColumns(item, fields) })),
  );
}

export async function saveItems(
  transaction: Queryable,
  differences: readonly RowDifference<Item>[],
  fields: readonly Field[],
): Promise<void> {
  const removedIds = differences.filter(({ current }) => !current).map(({ id }) => id);
  if (removedIds.length > 0) await transaction.delete(items).where(isOneOf(items.id, removedIds));

  const newItems = differences.flatMap(({ stored, current }) =>
    !stored && current ? { ...current, ...deriveItemColumns(current, fields) } : [],
  );
  await insertRows(transaction, items, [...ITEM_PROPERTIES, ...DERIVED_ITEM_PROPERTIES], newItems);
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
    const derivedRows = batch.map((item) => ({ id: item.id, ...deriveItemColumns(item, fields) }));
    await updateRows(transaction, items, DERIVED_ITEM_PROPERTIES, derivedRows);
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
