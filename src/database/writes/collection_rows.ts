import { and, eq, isNull, max, not, sql, type SQL } from 'drizzle-orm';

import type { Container, Field, Item } from '@domain/model';
import { getNextPosition, type Positioned } from '@domain/positions';

import type { Queryable } from '../database';
import {
  collections,
  containerColumns,
  containers,
  fields,
  itemColumns,
  items,
  type LocalCollection,
} from '../schema/catalogue';
import type { SyncedTableName } from '../schema/sync';
import { isOneOf } from './bulk_statements';
import { RowSet } from './row_set';

export const SYNCED_TABLE_NAMES: readonly SyncedTableName[] = [
  'collections',
  'fields',
  'containers',
  'items',
];

/** One transaction's view of one collection. `saveRows` writes its edits. */
export class CollectionRows {
  readonly collections: RowSet<LocalCollection>;
  readonly fields: RowSet<Field>;
  readonly containers: RowSet<Container>;
  readonly items: RowSet<Item>;
  private readonly lastItemPositions = new Map<string, number>();

  constructor(
    readonly transaction: Queryable,
    readonly collectionId: string,
  ) {
    // Rows of other collections are dropped here, and not in SQL, because SQLite would otherwise
    // prefer the collection's index to that of `condition`.
    const keepOwnRows = <Row extends { collectionId: string }>(rows: Row[]): Row[] =>
      rows.filter((row) => row.collectionId === collectionId);

    this.collections = new RowSet(collections.id, () =>
      transaction.select().from(collections).where(eq(collections.id, collectionId)),
    );
    this.fields = new RowSet(fields.id, () =>
      transaction.select().from(fields).where(eq(fields.collectionId, collectionId)),
    );
    this.containers = new RowSet(
      containers.id,
      (condition = eq(containers.collectionId, collectionId)) =>
        transaction.select(containerColumns).from(containers).where(condition).then(keepOwnRows),
    );
    this.items = new RowSet(items.id, (condition = eq(items.collectionId, collectionId)) =>
      transaction.select(itemColumns).from(items).where(condition).then(keepOwnRows),
    );
  }

  /** The row set of `tableName`, for code that treats all tables alike. */
  getRowSet(tableName: SyncedTableName): RowSet<{ id: string }> {
    return this[tableName];
  }

  getCollection(): Promise<LocalCollection | null> {
    return this.collections.get(this.collectionId);
  }

  /** Excludes the trash. */
  findItemsIn(containerIds: readonly string[]): Promise<Item[]> {
    const idSet = new Set(containerIds);
    return this.items.find(
      and(isOneOf(items.containerId, containerIds), isNull(items.deletedAt)),
      (item) => idSet.has(item.containerId) && item.deletedAt === null,
    );
  }

  /** Excludes the trash. */
  findItemsByTagKey(tagKey: string, hasTag: (item: Item) => boolean): Promise<Item[]> {
    const condition: SQL = sql`${items.rowId} IN (
      SELECT item_row_id FROM item_tags
      WHERE collection_id = ${this.collectionId} AND tag_key = ${tagKey})`;
    return this.items.find(condition, (item) => item.deletedAt === null && hasTag(item));
  }

  /** Returns the position after the container's last item, and a later one on each call. */
  async takeItemPosition(containerId: string): Promise<number> {
    const lastPosition =
      this.lastItemPositions.get(containerId) ?? (await this.readLastItemPosition(containerId));
    const position = getNextPosition(lastPosition);
    this.lastItemPositions.set(containerId, position);
    return position;
  }

  /** The container's items outside the trash, read from an index without loading their rows. */
  async listItemPositions(containerId: string): Promise<Positioned[]> {
    const unloadedItems = await this.transaction
      .select({ id: items.id, position: items.position })
      .from(items)
      .where(this.isUnloadedItemIn(containerId));
    return [...unloadedItems, ...this.getLoadedItemsIn(containerId)];
  }

  private async readLastItemPosition(containerId: string): Promise<number> {
    const [unloaded] = await this.transaction
      .select({ position: max(items.position) })
      .from(items)
      .where(this.isUnloadedItemIn(containerId));
    return this.getLoadedItemsIn(containerId).reduce(
      (last, item) => Math.max(last, item.position),
      unloaded?.position ?? 0,
    );
  }

  private isUnloadedItemIn(containerId: string): SQL | undefined {
    const loadedIds = this.items.getEntries().map((entry) => entry.id);
    return and(
      eq(items.containerId, containerId),
      isNull(items.deletedAt),
      not(isOneOf(items.id, loadedIds)),
    );
  }

  private getLoadedItemsIn(containerId: string): Item[] {
    return this.items
      .getLoaded()
      .filter((item) => item.containerId === containerId && item.deletedAt === null);
  }
}
