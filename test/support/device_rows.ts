import { asc, eq } from 'drizzle-orm';

import type { Container, Field, Item } from '@domain/model';

import type { ApiClient } from '@/api/api_client';
import { hasStatus } from '@/api/api_error';
import { fetchFeedPage } from '@/api/sync';
import type { Database } from '@/database/database';
import {
  collections,
  containerColumns,
  containers,
  fields,
  itemColumns,
  items,
  type LocalCollection,
} from '@/database/schema/catalogue';

/** Every row of one collection, the trash included, in the order of the ids. */
export interface CollectionContent {
  collection: LocalCollection | null;
  fields: Field[];
  containers: Container[];
  items: Item[];
}

export async function readDeviceRows({ reader }: Database, id: string): Promise<CollectionContent> {
  return {
    collection: (await reader.select().from(collections).where(eq(collections.id, id)))[0] ?? null,
    fields: await reader
      .select()
      .from(fields)
      .where(eq(fields.collectionId, id))
      .orderBy(asc(fields.id)),
    containers: await reader
      .select(containerColumns)
      .from(containers)
      .where(eq(containers.collectionId, id))
      .orderBy(asc(containers.id)),
    items: await reader
      .select(itemColumns)
      .from(items)
      .where(eq(items.collectionId, id))
      .orderBy(asc(items.id)),
  };
}

function sortById<Row extends { id: string }>(rows: Row[]): Row[] {
  return rows.sort((first, second) => (first.id < second.id ? -1 : 1));
}

/** Downloads a collection that fits one page of the feed. It is empty for a user without access. */
export async function readServerRows(api: ApiClient, id: string): Promise<CollectionContent> {
  try {
    const page = await fetchFeedPage(api, id, null);
    if (page.hasMore) throw new Error(`Collection ${id} has more than one page.`);
    return {
      collection: { ...page.collection, role: page.role },
      fields: sortById(page.fields),
      containers: sortById(page.containers),
      items: sortById(page.items),
    };
  } catch (error) {
    if (hasStatus(error, 404)) return { collection: null, fields: [], containers: [], items: [] };
    throw error;
  }
}
