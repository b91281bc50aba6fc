import { isNotNull } from 'drizzle-orm';

import type { Field } from '@domain/model';
import { sortNaturally } from '@domain/sort_key';
import { indexById } from '@domain/tree';

import type { Queryable } from '../database';
import { collections, type LocalCollection } from '../schema/catalogue';
import { readFields } from './fields';
import { EMPTY_FILTER } from './item_filter';
import { readItemsByBarcode } from './items';
import { searchItems, type SearchResult } from './search';

export const MAX_RESULTS_PER_COLLECTION = 25;

export interface CollectionMatches extends SearchResult {
  collection: LocalCollection;
  fields: Field[];
}

/**
 * Searches every collection of which the user is a member, and omits those without a match. Items
 * whose barcode is `text` come before the text matches.
 */
export async function searchAllCollections(
  reader: Queryable,
  text: string,
): Promise<CollectionMatches[]> {
  const memberCollections = await reader
    .select()
    .from(collections)
    .where(isNotNull(collections.role));
  const barcodeItems = await readItemsByBarcode(reader, null, text);

  const results: CollectionMatches[] = [];
  for (const collection of sortNaturally(memberCollections, ({ name }) => name)) {
    const search = { collectionId: collection.id, text, filter: EMPTY_FILTER };
    const { items, isTruncated } = await searchItems(reader, search, MAX_RESULTS_PER_COLLECTION);
    const itemsById = indexById([
      ...barcodeItems.filter((item) => item.collectionId === collection.id),
      ...items,
    ]);
    if (itemsById.size === 0) continue;
    const fields = await readFields(reader, collection.id);
    results.push({ collection, fields, items: Array.from(itemsById.values()), isTruncated });
  }
  return results;
}
