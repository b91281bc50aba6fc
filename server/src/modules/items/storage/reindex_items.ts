import { sql } from 'drizzle-orm';
import { fieldValues, items } from '../../../database/schema/index.ts';
import { isAnyId, splitIntoBatches } from '../../../database/sql.ts';
import type { Field, Item } from '../../../domain/model.ts';
import type { Write } from '../../sync/write.ts';
import { selectItems } from '../reading.ts';
import { getDerivedColumns } from './derived_columns.ts';

/** Yields, in batches, the items that have a value in one of `fieldIds`, trashed ones included. */
export async function* selectItemsWithValue(
  write: Write,
  fieldIds: string[],
): AsyncGenerator<Item[]> {
  const rows = await write.transaction
    .selectDistinct({ id: fieldValues.itemId })
    .from(fieldValues)
    .where(isAnyId(fieldValues.fieldId, fieldIds));
  for (const ids of splitIntoBatches(rows.map(({ id }) => id))) {
    yield await selectItems(write.transaction, isAnyId(items.id, ids));
  }
}

/**
 * Stores the items' values and search text after a change of `fields`. Neither version nor revision
 * changes: devices derive the same from the field, or download the collection again.
 */
export async function reindexItems(write: Write, fields: Field[], batch: Item[]): Promise<void> {
  const rows = batch.map((item) => ({
    id: item.id,
    fieldValues: item.fieldValues,
    ...getDerivedColumns(item, fields),
  }));
  await write.transaction
    .update(items)
    .set({
      fieldValues: sql`item."fieldValues"`,
      searchText: sql`item."searchText"`,
      publicSearchText: sql`item."publicSearchText"`,
    })
    .from(
      sql`json_to_recordset(${JSON.stringify(rows)}) as item(
      id uuid, "fieldValues" json, "searchText" text, "publicSearchText" text)`,
    )
    .where(sql`${items.id} = item.id`);
}

/** Recomputes the search text after `fieldIds` changed their `searchable` or `isMembersOnly`. */
export async function refreshSearchText(
  write: Write,
  fields: Field[],
  fieldIds: string[],
): Promise<void> {
  for await (const batch of selectItemsWithValue(write, fieldIds))
    await reindexItems(write, fields, batch);
}
