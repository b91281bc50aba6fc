import { sql } from 'drizzle-orm';
import { defineStatement, UNNAMED } from '../../database/connection.ts';
import { fieldValues, items } from '../../database/schema/index.ts';
import { buildItemJson, VIEWER_PLACEHOLDERS } from './item_json.ts';

const fieldId = sql.placeholder('fieldId');
const containerId = sql.placeholder('containerId');
const isListed = sql`item.collection_id = ${VIEWER_PLACEHOLDERS.collectionId}
  and item.container_id = ${containerId} and item.deleted_at is null`;

/**
 * The first branch reads the items with a value in the order of the sort index. The second runs only
 * if the page is not yet full.
 */
function defineFieldListing(direction: 'asc' | 'desc') {
  const order = sql.raw(direction);
  const pageIds = sql`array(
    (select item.id from ${fieldValues} as value join ${items} as item on item.id = value.item_id
     where value.field_id = ${fieldId} and value.container_id = ${containerId} and ${isListed}
     order by number_value ${order}, date_value ${order}, text_sort_key ${order}, name_sort_key, item.id
     limit ${sql.placeholder('end')})
    union all
    (select item.id from ${items} as item
     where ${isListed} and item.field_values -> ${fieldId}::text is null
     order by name_sort_key, item.id
     limit ${sql.placeholder('end')})
    limit ${sql.placeholder('limit')} offset ${sql.placeholder('offset')})`;
  return defineStatement((executor) =>
    executor
      .select({ json: buildItemJson(VIEWER_PLACEHOLDERS) })
      .from(
        sql`unnest(${pageIds}) with ordinality as page(id, row_index) join ${items} on items.id = page.id`,
      )
      .orderBy(sql`page.row_index`)
      .prepare(UNNAMED),
  );
}

export const FIELD_LISTINGS = {
  ascending: defineFieldListing('asc'),
  descending: defineFieldListing('desc'),
};
