import { and, gte, lt, type SQL, sql } from 'drizzle-orm';

import { foldText } from '@domain/folding';
import type { FieldValue } from '@domain/model';
import { getTagKey } from '@domain/tags';

import { items } from '../schema/catalogue';

/** Both bounds of a range are inclusive. */
export type FieldFilter = { fieldId: string } & (
  | { kind: 'empty' }
  | { kind: 'value'; value: FieldValue }
  | { kind: 'contains'; text: string }
  | { kind: 'range'; minimum?: FieldValue; maximum?: FieldValue }
);

/** An item matches when it meets every condition. */
export interface ItemFilter {
  tags: string[];
  needsRestock: boolean;
  /** ISO instants; `end` is exclusive. */
  createdRange?: { start: string; end: string };
  fields: FieldFilter[];
}

export const EMPTY_FILTER: ItemFilter = { tags: [], needsRestock: false, fields: [] };

export function countFilterConditions(filter: ItemFilter): number {
  const flagCount = Number(filter.needsRestock) + Number(filter.createdRange !== undefined);
  return filter.tags.length + filter.fields.length + flagCount;
}

/**
 * The unary plus stops SQLite from driving the query by the subquery. It keeps scanning the index
 * that delivers the rows in order, and stops at the limit.
 */
const ROW_ID = sql`+${items.rowId}`;

function matchValue(filter: FieldFilter): SQL | undefined {
  switch (filter.kind) {
    case 'empty':
      return undefined;
    case 'value':
      return sql`value = ${filter.value}`;
    case 'contains':
      return sql`instr(folded_text, ${foldText(filter.text).trim()})`;
    case 'range':
      return and(
        filter.minimum === undefined ? undefined : sql`value >= ${filter.minimum}`,
        filter.maximum === undefined ? undefined : sql`value <= ${filter.maximum}`,
      );
  }
}

function matchField(filter: FieldFilter): SQL {
  const condition = and(sql`field_id = ${filter.fieldId}`, matchValue(filter));
  const rowIds = sql`(SELECT item_row_id FROM item_values WHERE ${condition})`;
  return filter.kind === 'empty' ? sql`${ROW_ID} NOT IN ${rowIds}` : sql`${ROW_ID} IN ${rowIds}`;
}

/** Intersecting first leaves one lookup for each scanned item, however many tags there are. */
function matchTags(collectionId: string, tags: string[]): SQL {
  const selects = tags.map(
    (tag) => sql`
      SELECT item_row_id FROM item_tags
      WHERE collection_id = ${collectionId} AND tag_key = ${getTagKey(tag)}`,
  );
  return sql`${ROW_ID} IN (${sql.join(selects, sql` INTERSECT `)})`;
}

function matchRestock(collectionId: string): SQL {
  return sql`${ROW_ID} IN (
    SELECT row_id FROM items INDEXED BY items_to_restock
    WHERE collection_id = ${collectionId} AND deleted_at IS NULL AND qty_wanted > qty_held
  )`;
}

export function matchFilter(collectionId: string, filter: ItemFilter): SQL | undefined {
  const { createdRange } = filter;
  return and(
    filter.tags.length > 0 ? matchTags(collectionId, filter.tags) : undefined,
    ...filter.fields.map(matchField),
    filter.needsRestock ? matchRestock(collectionId) : undefined,
    createdRange && gte(items.createdAt, createdRange.start),
    createdRange && lt(items.createdAt, createdRange.end),
  );
}
