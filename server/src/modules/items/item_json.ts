import { type SQL, sql } from 'drizzle-orm';
import { fieldDefs } from '../../database/schema/index.ts';
import type { Item } from '../../domain/model.ts';
import type { Access } from '../collections/access.ts';

function encodeId(column: string): string {
  return `coalesce('"' || ${column}::text || '"', 'null')`;
}

function encodeText(column: string): string {
  return `coalesce(to_json(${column})::text, 'null')`;
}

function encodeTimestamp(column: string): string {
  return `coalesce(to_char(${column} at time zone 'UTC', '\\"YYYY-MM-DD"T"HH24:MI:SS.MS"Z"\\"'), 'null')`;
}

/** SQL for the JSON text of each property that both audiences see alike. */
const PROPERTIES: Record<Exclude<keyof Item, 'fieldValues' | 'updatedBy'>, string> = {
  id: encodeId('items.id'),
  collectionId: encodeId('items.collection_id'),
  containerId: encodeId('items.container_id'),
  name: encodeText('items.name'),
  description: encodeText('items.description'),
  qtyHeld: 'items.qty_held',
  qtyWanted: 'items.qty_wanted',
  barcode: encodeText('items.barcode'),
  position: 'items.position',
  tags: 'items.tags',
  photos: 'items.photos',
  createdAt: encodeTimestamp('items.created_at'),
  updatedAt: encodeTimestamp('items.updated_at'),
  version: 'items.version',
  deletedAt: encodeTimestamp('items.deleted_at'),
  deletionId: encodeId('items.deletion_id'),
};

const COMMON_ARGUMENTS = sql.raw(
  Object.entries(PROPERTIES)
    .map(([name, value]) => `'"${name}":', ${value}`)
    .join(`, ',', `),
);

/** `concat` is used because `row_to_json` escapes every key and id, which doubles a download's time. */
function buildItemJson(fieldValues: SQL, updatedBy: string): SQL<string> {
  return sql`concat('{', ${COMMON_ARGUMENTS}, ',"fieldValues":', ${fieldValues}, ',"updatedBy":', ${sql.raw(updatedBy)}, '}')`;
}

/** An `items` row as the JSON text of an `Item`, which the feed forwards unparsed. */
export const memberItemJson = buildItemJson(sql`items.field_values`, encodeId('items.updated_by'));

/** The public audience gets neither members-only values nor the identity of members. */
export function getItemJson({ audience, collection }: Access): SQL<string> {
  if (audience === 'member') return memberItemJson;
  const hiddenFieldIds = sql`array(
    select field.id::text from ${fieldDefs} as field
    where field.collection_id = ${collection.id} and field.is_members_only)`;
  return buildItemJson(sql`items.field_values::jsonb - ${hiddenFieldIds}`, `'null'`);
}

export function parseItem(row: { json: string }): Item {
  return JSON.parse(row.json);
}
