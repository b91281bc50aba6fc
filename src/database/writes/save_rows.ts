import { getTableColumns } from 'drizzle-orm';

import type { Container, Field } from '@domain/model';
import { buildSortKey } from '@domain/sort_key';

import { createDataChange, type DataChange } from '../data_change';
import type { Queryable } from '../database';
import {
  collections,
  containerColumns,
  containers,
  fields,
  type LocalCollection,
} from '../schema/catalogue';
import { insertRows, isOneOf, overwriteOnConflict } from './bulk_statements';
import type { CollectionRows } from './collection_rows';
import { affectsDerivedColumns } from './derived_columns';
import { summarizeItemChanges } from './item_changes';
import { findDifferences } from './row_differences';
import { ITEM_PROPERTIES, recomputeItems, saveItems } from './save_items';
import { saveSnapshots } from './server_snapshots';

const COLLECTION_PROPERTIES = Object.keys(
  getTableColumns(collections),
) as (keyof LocalCollection)[];
const FIELD_PROPERTIES = Object.keys(getTableColumns(fields)) as (keyof Field)[];
const CONTAINER_PROPERTIES = Object.keys(containerColumns) as (keyof Container)[];

async function writeRows<Row>(
  transaction: Queryable,
  table: typeof collections | typeof fields | typeof containers,
  properties: readonly (keyof Row & string)[],
  differences: readonly { id: string; current: Row | null }[],
): Promise<void> {
  const removedIds = differences.filter(({ current }) => !current).map(({ id }) => id);
  if (removedIds.length > 0) await transaction.delete(table).where(isOneOf(table.id, removedIds));
  const rows = differences.flatMap(({ current }) => (current ? [current] : []));
  await insertRows(transaction, table, properties, rows, overwriteOnConflict(properties));
}

/**
 * Writes the rows that differ from the tables, with their derived columns and server snapshots.
 * Local edits and feed pages both reach the catalogue tables through this function.
 */
export async function saveRows(rows: CollectionRows): Promise<DataChange> {
  const { transaction } = rows;
  const changedCollections = findDifferences(rows.collections.getEntries(), COLLECTION_PROPERTIES);
  const changedFields = findDifferences(rows.fields.getEntries(), FIELD_PROPERTIES);
  const changedContainers = findDifferences(rows.containers.getEntries(), CONTAINER_PROPERTIES);
  const changedItems = findDifferences(rows.items.getEntries(), ITEM_PROPERTIES);

  await writeRows(transaction, collections, COLLECTION_PROPERTIES, changedCollections);
  await writeRows(transaction, fields, FIELD_PROPERTIES, changedFields);
  await writeRows(
    transaction,
    containers,
    [...CONTAINER_PROPERTIES, 'nameSortKey'],
    changedContainers.map(({ id, current }) => ({
      id,
      current: current && { ...current, nameSortKey: buildSortKey(current.name) },
    })),
  );
  // Recomputing comes first, so that it does not read the items that are saved below.
  for (const { id, stored, current } of changedFields) {
    if (affectsDerivedColumns(stored, current)) {
      await recomputeItems(transaction, id, await rows.fields.getAll());
    }
  }
  if (changedItems.length > 0) {
    await saveItems(transaction, changedItems, await rows.fields.getAll());
  }
  await saveSnapshots(rows);

  return createDataChange(rows.collectionId, {
    hasCollectionChanged: changedCollections.length > 0,
    haveFieldsChanged: changedFields.length > 0,
    haveContainersChanged: changedContainers.length > 0,
    ...summarizeItemChanges(changedItems),
  });
}
