import { desc, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Item } from '@domain/model';
import { sortNaturally } from '@domain/sort_key';

import type { Queryable } from '../database';
import { collections, itemColumns, items, type LocalCollection } from '../schema/catalogue';

const COVER_ITEM_COUNT = 3;

export interface CollectionSummary extends LocalCollection {
  itemCount: number;
  /** The most recently updated items that have a photo. */
  coverItems: Item[];
}

export async function readCollection(
  reader: Queryable,
  collectionId: string,
): Promise<LocalCollection | null> {
  const [collection] = await reader
    .select()
    .from(collections)
    .where(eq(collections.id, collectionId));
  return collection ?? null;
}

function readCoverItems(reader: Queryable): Promise<Item[]> {
  const coverRowIds = sql`(
    SELECT cover.row_id FROM collections CROSS JOIN items cover ON cover.row_id IN (
      SELECT row_id FROM items INDEXED BY items_with_photos
      WHERE collection_id = collections.id AND deleted_at IS NULL AND photos <> '[]'
      ORDER BY updated_at DESC LIMIT ${COVER_ITEM_COUNT}
    )
    UNION ALL
    SELECT row_id FROM unsent_photos CROSS JOIN items cover ON cover.id = unsent_photos.item_id
    WHERE cover.deleted_at IS NULL
  )`;
  return reader
    .select(itemColumns)
    .from(items)
    .where(sql`${items.rowId} IN ${coverRowIds}`)
    .orderBy(desc(items.updatedAt));
}

/** Every collection on this device, in natural order. */
export async function readCollectionSummaries(reader: Queryable): Promise<CollectionSummary[]> {
  const rows = await reader
    .select({
      ...getTableColumns(collections),
      itemCount: sql<number>`(
        SELECT total(item_count) FROM container_totals WHERE collection_id = collections.id
      )`,
    })
    .from(collections);
  const coverItems = await readCoverItems(reader);
  return sortNaturally(rows, (row) => row.name).map((row) => ({
    ...row,
    coverItems: coverItems
      .filter((item) => item.collectionId === row.id)
      .slice(0, COVER_ITEM_COUNT),
  }));
}
