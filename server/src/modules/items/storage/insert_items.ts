import { sql } from 'drizzle-orm';
import { items, photos } from '../../../database/schema/index.ts';
import { discardCachedPlans, splitIntoBatches } from '../../../database/sql.ts';
import type { Field, Item, ItemContent } from '../../../domain/model.ts';
import { getNextPosition } from '../../../domain/positions.ts';
import type { Write } from '../../sync/write.ts';
import { getDerivedColumns } from './derived_columns.ts';
import { adjustItemCount } from './item_count.ts';
import { recordItemLengths } from './item_length.ts';
import { type PhotoSource, toPhoto } from './photos.ts';
import { createPositionAllocator } from './positions.ts';
import { insertTagRows } from './tag_rows.ts';
import { insertValueRows } from './value_rows.ts';

/** By default an item is appended to its container, at the time of the write. */
export interface NewItem
  extends ItemContent, Partial<Pick<Item, 'position' | 'createdAt' | 'updatedAt'>> {
  id: string;
  /** Becomes the item's only photo, unless `photos` is given. */
  imageUrl?: string;
  photos?: PhotoSource[];
}

function getPhotoSources({ id, imageUrl, photos }: NewItem): PhotoSource[] {
  if (photos) return photos;
  return imageUrl
    ? [{ id, storageKey: null, sourceUrl: imageUrl, position: getNextPosition(null) }]
    : [];
}

async function insertItemRows(write: Write, fields: Field[], batch: NewItem[]): Promise<void> {
  const allocatePosition = await createPositionAllocator(
    write,
    batch.map((item) => item.containerId),
  );
  const writeTime = write.collection.updatedAt.toISOString();
  const rows = batch.map((item) => ({
    ...item,
    ...getDerivedColumns(item, fields),
    position: item.position ?? allocatePosition(item.containerId),
    createdAt: item.createdAt ?? writeTime,
    updatedAt: item.updatedAt ?? writeTime,
    photos: getPhotoSources(item).map(toPhoto),
  }));
  await write.transaction.execute(sql`
    insert into ${items} (
      collection_id, updated_by, revision, session_id,
      id, container_id, name, description, qty_held, qty_wanted, barcode, position, created_at, updated_at,
      field_values, tags, photos, name_sort_key, search_text, public_search_text)
    select ${write.collection.id}, ${write.userId}, ${write.revision}, ${write.sessionId}, item.*
    from json_to_recordset(${JSON.stringify(rows)}) as item(
      id uuid, "containerId" uuid, name text, description text, "qtyHeld" int, "qtyWanted" int,
      barcode text, position int, "createdAt" timestamptz, "updatedAt" timestamptz,
      "fieldValues" json, tags json, photos json,
      "nameSortKey" text, "searchText" text, "publicSearchText" text)`);
}

async function insertPhotoRows(write: Write, batch: NewItem[]): Promise<void> {
  const rows = batch.flatMap((item) =>
    getPhotoSources(item).map((photo) => ({ ...photo, itemId: item.id })),
  );
  if (rows.length === 0) return;
  await write.transaction.execute(sql`
    insert into ${photos} (collection_id, id, item_id, storage_key, source_url, position)
    select ${write.collection.id}, photo.* from json_to_recordset(${JSON.stringify(rows)}) as photo(
      id uuid, "itemId" uuid, "storageKey" text, "sourceUrl" text, position int)`);
}

/**
 * Stores any number of items. The caller has validated and normalized their content against
 * `fields` (all of the collection's), and has checked that their containers are in the collection.
 */
export async function insertItems(
  write: Write,
  fields: Field[],
  newItems: NewItem[],
): Promise<void> {
  await adjustItemCount(write, newItems.length);
  for (const batch of splitIntoBatches(newItems)) {
    if (batch.length > 1) await discardCachedPlans(write.transaction);
    await insertItemRows(write, fields, batch);
    await insertValueRows(write, fields, batch);
    await insertTagRows(write, batch);
    await insertPhotoRows(write, batch);
    await recordItemLengths(write, batch);
  }
}
