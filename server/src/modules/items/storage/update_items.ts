import { sql } from 'drizzle-orm';
import { defineStatement } from '../../../database/connection.ts';
import { items } from '../../../database/schema/index.ts';
import { splitIntoBatches } from '../../../database/sql.ts';
import type { Field, Item, ItemContent } from '../../../domain/model.ts';
import { getStamp } from '../../sync/stamps.ts';
import type { Write } from '../../sync/write.ts';
import { getDerivedColumns } from './derived_columns.ts';
import { getMaxItemLength, recordItemLength } from './item_length.ts';
import { createPositionAllocator } from './positions.ts';
import { replaceTagRows } from './tag_rows.ts';
import { replaceValueRows } from './value_rows.ts';

export interface ItemUpdate {
  /** As read under the write's lock. */
  item: Item;
  content: ItemContent;
}

const updateItemRows = defineStatement((executor) =>
  executor
    .update(items)
    .set({
      containerId: sql`item."containerId"`,
      name: sql`item.name`,
      description: sql`item.description`,
      qtyHeld: sql`item."qtyHeld"`,
      qtyWanted: sql`item."qtyWanted"`,
      barcode: sql`item.barcode`,
      position: sql`item.position`,
      fieldValues: sql`item."fieldValues"`,
      tags: sql`item.tags`,
      version: sql`item.version`,
      updatedAt: sql`item."updatedAt"`,
      updatedBy: sql`item."updatedBy"`,
      nameSortKey: sql`item."nameSortKey"`,
      searchText: sql`item."searchText"`,
      publicSearchText: sql`item."publicSearchText"`,
      ...getStamp(items, {
        revision: sql.placeholder('revision'),
        sessionId: sql.placeholder('sessionId'),
      }),
    })
    .from(
      sql`json_to_recordset(${sql.placeholder('rows')}) as item(
        id uuid, "containerId" uuid, name text, description text, "qtyHeld" int, "qtyWanted" int,
        barcode text, position int, "fieldValues" json, tags json, version int,
        "updatedAt" timestamptz, "updatedBy" uuid,
        "nameSortKey" text, "searchText" text, "publicSearchText" text)`,
    )
    // The planner assumes 100 rows from the JSON, and without the ids it scans a small table.
    .where(sql`${items.id} = item.id and ${items.id} = any(${sql.placeholder('ids')}::uuid[])`)
    .prepare('update_items'),
);

function isMoved({ item, content }: ItemUpdate): boolean {
  return item.containerId !== content.containerId;
}

/** Touches `field_values` and `item_tags` only where an update changed what they mirror. */
async function updateMirrorRows(write: Write, fields: Field[], batch: ItemUpdate[]): Promise<void> {
  const isValueChanged = (update: ItemUpdate, { id }: Field): boolean =>
    isMoved(update) || update.item.fieldValues[id] !== update.content.fieldValues[id];
  const toSource = ({ item, content }: ItemUpdate): ItemContent & { id: string } => ({
    ...content,
    id: item.id,
  });

  const changedFields = fields.filter((field) =>
    batch.some((update) => isValueChanged(update, field)),
  );
  const revalued = batch.filter((update) =>
    changedFields.some((field) => isValueChanged(update, field)),
  );
  const retagged = batch.filter(
    ({ item, content }) => item.tags.join('\n') !== content.tags.join('\n'),
  );
  await replaceValueRows(write, changedFields, revalued.map(toSource));
  await replaceTagRows(write, retagged.map(toSource));
}

async function updateBatch(write: Write, fields: Field[], batch: ItemUpdate[]): Promise<Item[]> {
  const allocatePosition = await createPositionAllocator(
    write,
    batch.filter(isMoved).map(({ content }) => content.containerId),
  );
  const updatedItems = batch.map((update) => ({
    ...update.item,
    ...update.content,
    position: isMoved(update) ? allocatePosition(update.content.containerId) : update.item.position,
    version: update.item.version + 1,
    updatedAt: write.collection.updatedAt.toISOString(),
    updatedBy: write.userId,
  }));
  await updateItemRows(write.transaction).execute({
    rows: JSON.stringify(
      updatedItems.map((item) => ({ ...item, ...getDerivedColumns(item, fields) })),
    ),
    ids: updatedItems.map(({ id }) => id),
    revision: write.revision,
    sessionId: write.sessionId,
  });
  await updateMirrorRows(write, fields, batch);
  await recordItemLength(write, getMaxItemLength(updatedItems));
  return updatedItems;
}

/**
 * Replaces the content of any number of items, increments their versions, and appends a moved item
 * to its new container. The caller's duties are those of `insertItems`.
 */
export async function updateItems(
  write: Write,
  fields: Field[],
  updates: ItemUpdate[],
): Promise<Item[]> {
  const updatedItems: Item[] = [];
  for (const batch of splitIntoBatches(updates)) {
    updatedItems.push(...(await updateBatch(write, fields, batch)));
  }
  write.changedItemCount += updates.length;
  return updatedItems;
}
