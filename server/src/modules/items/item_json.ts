import { type SQL, sql, type SQLWrapper } from 'drizzle-orm';
import { fieldDefs, items } from '../../database/schema/index.ts';
import type { Item } from '../../domain/model.ts';
import type { Access } from '../collections/access.ts';

function formatTimestamp(column: SQLWrapper): SQL {
  return sql`to_char(${column} at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

function buildItemJson(fieldValues: SQLWrapper, updatedBy: SQLWrapper): SQL<Item> {
  const properties: Record<keyof Item, SQLWrapper> = {
    id: items.id,
    collectionId: items.collectionId,
    containerId: items.containerId,
    name: items.name,
    description: items.description,
    qtyHeld: items.qtyHeld,
    qtyWanted: items.qtyWanted,
    barcode: items.barcode,
    position: items.position,
    fieldValues,
    tags: items.tags,
    photos: items.photos,
    createdAt: formatTimestamp(items.createdAt),
    updatedAt: formatTimestamp(items.updatedAt),
    updatedBy,
    version: items.version,
    deletedAt: formatTimestamp(items.deletedAt),
    deletionId: items.deletionId,
  };
  const columns = Object.entries(properties).map(
    ([name, value]) => sql`${value} as ${sql.identifier(name)}`,
  );
  return sql`(select row_to_json(item) from (select ${sql.join(columns, sql`, `)}) as item)`;
}

/** An `items` row as an `Item`. PostgreSQL builds the JSON, which the feed forwards unparsed. */
export const memberItemJson = buildItemJson(items.fieldValues, items.updatedBy);

/** The public audience gets neither members-only values nor the identity of members. */
export function getItemJson({ audience, collection }: Access): SQL<Item> {
  if (audience === 'member') return memberItemJson;
  const hiddenFieldIds = sql`array(
    select field.id::text from ${fieldDefs} as field
    where field.collection_id = ${collection.id} and field.is_members_only)`;
  return buildItemJson(sql`${items.fieldValues} - ${hiddenFieldIds}`, sql`null`);
}
