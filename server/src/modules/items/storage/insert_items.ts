import { type SQL, sql } from 'drizzle-orm';
import { items, photos } from '../../../database/schema/index.ts';
import { discardCachedPlans, splitIntoBatches } from '../../../database/sql.ts';
import type { Field, Item, ItemContent } from '../../../domain/model.ts';
import { getNextPosition } from '../../../domain/positions.ts';
import type { Write } from '../../sync/write.ts';
import { getDerivedColumns } from './derived_columns.ts';
import { adjustItemCount } from './item_count.ts';
import { getMaxItemLength, recordItemLength } from './item_length.ts';
import { type PhotoSource, toPhoto } from './photos.ts';
import { createPositionAllocator } from './positions.ts';
import { prepareTagInsert } from './tag_rows.ts';
import { buildValueInsert } from './value_rows.ts';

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

function serializeItemRows(write: Write, fields: Field[], batch: NewItem[]): string {
  const writeTime = write.collection.updatedAt.toISOString();
  const rows = batch.map((item) => ({
    id: item.id,
    containerId: item.containerId,
    name: item.name,
    description: item.description,
    qtyHeld: item.qtyHeld,
    qtyWanted: item.qtyWanted,
    barcode: item.barcode,
    createdAt: item.createdAt ?? writeTime,
    updatedAt: item.updatedAt ?? writeTime,
    fieldValues: item.fieldValues,
    tags: item.tags,
    photos: getPhotoSources(item).map(toPhoto),
    ...getDerivedColumns(item, fields),
  }));
  return JSON.stringify(rows);
}

function buildItemInsert(write: Write, rowsJson: string, positions: number[]): SQL {
  return sql`
    insert into ${items} (
      collection_id, updated_by, revision, session_id,
      id, container_id, name, description, qty_held, qty_wanted, barcode, created_at, updated_at,
      field_values, tags, photos, name_sort_key, search_text, public_search_text, position)
    select ${write.collection.id}, ${write.userId}, ${write.revision}, ${write.sessionId}, item.*
    from rows from (
      json_to_recordset(${rowsJson}) as (
        id uuid, "containerId" uuid, name text, description text, "qtyHeld" int, "qtyWanted" int,
        barcode text, "createdAt" timestamptz, "updatedAt" timestamptz,
        "fieldValues" json, tags json, photos json,
        "nameSortKey" text, "searchText" text, "publicSearchText" text),
      unnest(${sql.param(positions)}::int[])) as item`;
}

function buildPhotoInsert(write: Write, batch: NewItem[]): SQL {
  const rows = batch.flatMap((item) =>
    getPhotoSources(item).map((photo) => ({ ...photo, itemId: item.id })),
  );
  return sql`
    insert into ${photos} (collection_id, id, item_id, storage_key, source_url, position)
    select ${write.collection.id}, photo.* from json_to_recordset(${JSON.stringify(rows)}) as photo(
      id uuid, "itemId" uuid, "storageKey" text, "sourceUrl" text, position int)`;
}

/**
 * Stores any number of items. The caller has validated and normalized their content against
 * `fields` (all of the collection's), and has checked that their containers are in the collection.
 */
export function insertItems(write: Write, fields: Field[], newItems: NewItem[]): Promise<void> {
  return insertItemBatches(write, fields, splitIntoBatches(newItems));
}

/**
 * Like `insertItems`. The next batch is read and serialized while PostgreSQL inserts the current
 * one, so `batches` must not query through `write.transaction`.
 */
export async function insertItemBatches(
  write: Write,
  fields: Field[],
  batches: AsyncIterable<NewItem[]> | Iterable<NewItem[]>,
): Promise<void> {
  const lastPositions = new Map<string, number | null>();
  let itemCount = 0;
  let maxItemLength = 0;
  let insertion: Promise<unknown> | undefined;
  try {
    for await (const batch of batches) {
      if (batch.length === 0) continue;
      const rowsJson = serializeItemRows(write, fields, batch);
      const valueInsert = buildValueInsert(fields, batch);
      const photoInsert = buildPhotoInsert(write, batch);
      itemCount += batch.length;
      maxItemLength = Math.max(maxItemLength, getMaxItemLength(batch));

      await insertion;
      if (batch.length > 1) await discardCachedPlans(write.transaction);
      const tagInsert = await prepareTagInsert(write, batch);
      const containerIds = batch.map((item) => item.containerId);
      const allocatePosition = await createPositionAllocator(write, containerIds, lastPositions);
      const positions = batch.map((item) => item.position ?? allocatePosition(item.containerId));
      const statement = sql`
        with new_values as (${valueInsert}), new_tags as (${tagInsert}), new_photos as (${photoInsert})
        ${buildItemInsert(write, rowsJson, positions)}`;
      insertion = write.transaction.execute(statement).execute();
      // A failure surfaces at the next `await insertion`, and is not an unhandled rejection until then.
      insertion.catch(() => {});
    }
  } finally {
    await insertion;
  }
  await adjustItemCount(write, itemCount);
  await recordItemLength(write, maxItemLength);
}
