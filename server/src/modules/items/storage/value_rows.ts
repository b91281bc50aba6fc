import { type SQL, sql } from 'drizzle-orm';
import type { Executor } from '../../../database/connection.ts';
import { fieldDefs, fieldValues } from '../../../database/schema/index.ts';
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

/** The statement that writes the `field_values` rows that mirror the items' JSON. */
export function buildValueInsert(fields: Field[], items: ValueSource[]): SQL {
  const rows: object[] = [];
  for (const { id, containerId, fieldValues: values } of items) {
    for (const field of fields) {
      const value = values[field.id];
      if (value === undefined) continue;
      const columns = getValueColumns(field.type, value);
      rows.push({ item: id, field: field.id, container: containerId, ...columns });
    }
  }
  return sql`
    insert into ${fieldValues} (item_id, field_id, container_id, number_value, date_value, text_value, text_sort_key)
    select * from json_to_recordset(${JSON.stringify(rows)}) as value(
      item uuid, field uuid, container uuid, number numeric, date date, text text, "sortKey" text)`;
}

/** Call it before deleting the fields that match `where`. */
export async function deleteValueRows(executor: Executor, where: SQL): Promise<void> {
  const fieldIds = executor.select({ id: fieldDefs.id }).from(fieldDefs).where(where);
  await executor.delete(fieldValues).where(sql`${fieldValues.fieldId} = any(array${fieldIds})`);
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
  await write.transaction.execute(buildValueInsert(fields, items));
}
