import type { ErrorCode } from '@domain/error_codes';
import { applyItemPatch } from '@domain/item_edits';
import type { Collection, Item, ItemPatch } from '@domain/model';
import { getNextPosition, POSITION_STEP } from '@domain/positions';
import type { Acknowledgement } from '@domain/protocol';
import { adjustQuantity, DEFAULT_QTY_HELD, DEFAULT_QTY_WANTED } from '@domain/quantities';
import { validateItem } from '@domain/validation';

import type { User } from '@/api/auth';
import type { FeedPage } from '@/api/sync';

export class Refusal extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details?: object,
  ) {
    super(`The request was refused with ${code}.`);
  }
}

type SavedItem = Item & Acknowledgement;

const NOT_TRASHED = { deletedAt: null, deletionId: null };

/** A collection without fields whose items are all in the root container. */
export class MemoryCollection {
  private revision = 1;
  private readonly collection: Collection;
  private readonly rows = new Map<string, { item: Item; revision: number }>();

  constructor(
    private readonly owner: User,
    properties: Pick<Collection, 'id' | 'name'>,
  ) {
    this.collection = {
      description: '',
      isPublic: false,
      levelLabels: [],
      color: 'sage',
      icon: 'archive',
      ...properties,
      ownerId: owner.id,
      ownerName: owner.displayName,
      isWatched: false,
      updatedAt: new Date().toISOString(),
    };
  }

  getSummary(): Collection & { role: 'OWNER'; revision: number; itemCount: number } {
    const itemCount = [...this.rows.values()].filter(({ item }) => !item.deletedAt).length;
    return { ...this.collection, role: 'OWNER', revision: this.revision, itemCount };
  }

  readChanges(cursor = '0'): Omit<FeedPage, 'epoch'> {
    if (!(Number(cursor) <= this.revision)) throw new Refusal('cursor_expired');
    const { role, revision, itemCount, ...collection } = this.getSummary();
    const { id, name } = collection;
    const root = { id, collectionId: id, parentId: null, name, position: 0, ...NOT_TRASHED };
    const changedRows = [...this.rows.values()].filter((row) => row.revision > Number(cursor));
    return {
      collection,
      role,
      fields: [],
      containers: cursor === '0' ? [root] : [],
      items: changedRows.map((row) => row.item),
      deletions: [],
      cursor: String(revision),
      hasMore: false,
      revision,
      itemCount,
    };
  }

  hasItem(id: string): boolean {
    return this.rows.has(id);
  }

  createItem({ id, ...content }: ItemPatch & { id: string }): SavedItem {
    if (this.rows.has(id)) throw new Refusal('duplicate_id');
    const now = new Date().toISOString();
    const emptyItem: Item = {
      id,
      collectionId: this.collection.id,
      containerId: this.collection.id,
      name: '',
      description: '',
      qtyHeld: DEFAULT_QTY_HELD,
      qtyWanted: DEFAULT_QTY_WANTED,
      barcode: null,
      fieldValues: {},
      tags: [],
      photos: [],
      position: getNextPosition(this.rows.size * POSITION_STEP),
      createdAt: now,
      updatedAt: now,
      updatedBy: this.owner.id,
      version: 0,
      ...NOT_TRASHED,
    };
    return this.savePatch(emptyItem, content);
  }

  updateItem(id: string, { version, ...patch }: ItemPatch & { version: number }): SavedItem {
    const item = this.getLiveItem(id);
    if (item.version !== version)
      throw new Refusal('version_conflict', { item, updatedByName: this.owner.displayName });
    return this.savePatch(item, patch);
  }

  adjustItemQuantity(id: string, delta: number): SavedItem {
    const item = this.getLiveItem(id);
    return this.savePatch(item, { qtyHeld: adjustQuantity(item.qtyHeld, delta) });
  }

  deleteItem(id: string, deletionId: string): Acknowledgement {
    const item = this.rows.get(id)?.item;
    if (item && !item.deletedAt)
      this.storeItem({ ...item, deletedAt: new Date().toISOString(), deletionId });
    return { revision: this.revision };
  }

  private getLiveItem(id: string): Item {
    const item = this.rows.get(id)?.item;
    if (!item || item.deletedAt) throw new Refusal('item_deleted');
    return item;
  }

  private savePatch(item: Item, patch: ItemPatch): SavedItem {
    const issues = validateItem(patch, []);
    if (issues.length > 0) throw new Refusal('invalid_request', { issues });
    const savedItem = {
      ...applyItemPatch(item, patch),
      version: item.version + 1,
      updatedAt: new Date().toISOString(),
    };
    if (savedItem.containerId !== this.collection.id) throw new Refusal('container_not_found');
    this.storeItem(savedItem);
    return { ...savedItem, previousVersion: item.version, revision: this.revision };
  }

  private storeItem(item: Item): void {
    this.revision += 1;
    this.rows.set(item.id, { item, revision: this.revision });
  }
}
