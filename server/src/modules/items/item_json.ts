import { type Placeholder, type SQL, sql } from 'drizzle-orm';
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

export interface Viewer<Parameter = never> {
  isMember: boolean | Parameter;
  collectionId: string | Parameter;
}

export const VIEWER_PLACEHOLDERS = {
  isMember: sql.placeholder('isMember'),
  collectionId: sql.placeholder('collectionId'),
};

export function getViewer({ audience, collection }: Access): Viewer {
  return { isMember: audience === 'member', collectionId: collection.id };
}

/** Unlike `row_to_json`, `concat` does not spend time on escaping every key and id. */
function concatenateJson(fieldValues: SQL, updatedBy: SQL): SQL<string> {
  return sql`concat('{', ${COMMON_ARGUMENTS}, ',"fieldValues":', ${fieldValues}, ',"updatedBy":', ${updatedBy}, '}')`;
}

const updatedBy = sql.raw(encodeId('items.updated_by'));

/** An `items` row as the JSON text of an `Item`, as members see it. */
export const memberItemJson = concatenateJson(sql`items.field_values`, updatedBy);

/** The same for either audience. The public one gets neither members-only values nor member ids. */
export function buildItemJson({ isMember, collectionId }: Viewer<Placeholder>): SQL<string> {
  const publicValues = sql`items.field_values::jsonb - array(
    select field.id::text from ${fieldDefs} as field
    where field.collection_id = ${collectionId} and field.is_members_only)`;
  return concatenateJson(
    sql`case when ${isMember} then items.field_values::text else (${publicValues})::text end`,
    sql`case when ${isMember} then ${updatedBy} else 'null' end`,
  );
}

export function parseItem(row: { json: string }): Item {
  return JSON.parse(row.json);
}
