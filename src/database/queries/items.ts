import { and, eq, isNotNull, isNull, sql } from 'drizzle-orm';

import { listEquivalentBarcodes } from '@domain/barcodes';
import { MAX_SEARCH_RESULTS } from '@domain/limits';
import type { Item } from '@domain/model';
import { indexById } from '@domain/tree';

import type { Queryable } from '../database';
import { collections, itemColumns, items } from '../schema/catalogue';
import { isOneOf } from '../writes/bulk_statements';
import { addPaths, type LocatedItem } from './container_paths';

/** One page of a list. `nextCursor` is `null` on the last page. */
export interface ItemPage<Row extends Item, Cursor> {
  items: Row[];
  nextCursor: Cursor | null;
}

export const ITEM_PAGE_SIZE = 50;

/** Returns an item in the trash too. */
export async function readItem(reader: Queryable, itemId: string): Promise<Item | null> {
  const [item] = await reader.select(itemColumns).from(items).where(eq(items.id, itemId));
  return item ?? null;
}

/** The items that exist among `itemIds`, in that order. */
export async function readItemsByIds(reader: Queryable, itemIds: string[]): Promise<Item[]> {
  if (itemIds.length === 0) return [];
  const itemsById = indexById(
    await reader.select(itemColumns).from(items).where(isOneOf(items.id, itemIds)),
  );
  return itemIds.flatMap((id) => itemsById.get(id) ?? []);
}

/**
 * The items that carry any spelling of `barcode`. A `collectionId` of `null` covers every
 * collection of which the user is a member.
 */
export async function readItemsByBarcode(
  reader: Queryable,
  collectionId: string | null,
  barcode: string,
): Promise<LocatedItem[]> {
  const collectionIds = reader
    .select({ id: collections.id })
    .from(collections)
    .where(collectionId === null ? isNotNull(collections.role) : eq(collections.id, collectionId));
  const rows = await reader
    .select(itemColumns)
    .from(items)
    .where(
      and(
        isOneOf(items.barcodeKey, listEquivalentBarcodes(barcode)),
        // The unary plus keeps SQLite on the barcode index.
        sql`+${items.collectionId} IN ${collectionIds}`,
        isNull(items.deletedAt),
      ),
    )
    .orderBy(items.nameSortKey, items.id)
    .limit(MAX_SEARCH_RESULTS);
  return addPaths(reader, rows);
}
