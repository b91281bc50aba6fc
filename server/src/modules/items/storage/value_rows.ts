import { sql } from 'drizzle-orm';
import { fieldValues } from '../../../database/schema/index.ts';
import { isAnyId } from '../../../database/sql.ts';
import type { Field, FieldType, FieldValue, Item } from '../../../domain/model.ts';
import { buildSortKey } from '../../../domain/sort_key.ts';
import type { Write } from '../../sync/write.ts';

type ValueSource = Pick<Item, 'id' | 'containerId' | 'fieldValues'>;

function getValueColumns(type: FieldType, value: FieldValue): object {
  if (type === 'number') return { number: value };
  if (type === 'date') return { date: value };
  return { text: value, sortKey: buildSortKey(String(value)) };
}

/** Writes the `field_values` rows that mirror the items' JSON. */
export async function insertValueRows(
  write: Write,
  fields: Field[],
  items: ValueSource[],
): Promise<void> {
  const rows = items.flatMap((item) =>
    fields.flatMap((field) => {
      const value = item.fieldValues[field.id];
      if (value === undefined) return [];
      return {
        item: item.id,
        field: field.id,
        container: item.containerId,
        ...getValueColumns(field.type, value),
      };
    }),
  );
  if (rows.length === 0) return;
  await write.transaction.execute(sql`
    insert into ${fieldValues} (item_id, field_id, container_id, number_value, date_value, text_value, text_sort_key)
    select * from json_to_recordset(${JSON.stringify(rows)}) as value(
      item uuid, field uuid, container uuid, number numeric, date date, text text, "sortKey" text)`);
}

/** Rewrites the items' rows of `fields`, and leaves those of other fields alone. */
export async function replaceValueRows(
  write: Write,
  fields: Field[],
  items: ValueSource[],
): Promise<void> {
  if (fields.length === 0 || items.length === 0) return;
  await write.transaction.execute(sql`
    delete from ${fieldValues}
    where ${isAnyId(
      fieldValues.itemId,
      items.map(({ id }) => id),
    )} and ${isAnyId(
      fieldValues.fieldId,
      fields.map(({ id }) => id),
    )}`);
  await insertValueRows(write, fields, items);
}
