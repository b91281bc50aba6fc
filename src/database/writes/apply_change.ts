import type { Change } from '../change';
import {
  applyCollectionChange,
  applyFieldChange,
  createCollection,
} from './apply_collection_change';
import { applyContainerChange, restoreFromTrash } from './apply_container_change';
import { applyItemChange, applyPhotoChange, applyTagChange } from './apply_item_change';
import type { ChangeOrigin } from './change_origin';
import type { CollectionRows } from './collection_rows';

function applyToExistingCollection(
  rows: CollectionRows,
  change: Exclude<Change, { kind: 'collection.create' }>,
  origin: ChangeOrigin,
): Promise<void> {
  switch (change.kind) {
    case 'collection.update':
    case 'collection.delete':
    case 'collection.watch':
      return applyCollectionChange(rows, change);
    case 'field.create':
    case 'field.update':
    case 'field.reorder':
    case 'field.delete':
      return applyFieldChange(rows, change);
    case 'container.create':
    case 'container.update':
    case 'container.delete':
      return applyContainerChange(rows, change, origin);
    case 'item.create':
    case 'item.update':
    case 'item.adjustQuantity':
    case 'item.reorder':
    case 'item.delete':
    case 'items.edit':
      return applyItemChange(rows, change, origin);
    case 'tag.rename':
    case 'tag.delete':
      return applyTagChange(rows, change);
    case 'photo.reorder':
    case 'photo.delete':
      return applyPhotoChange(rows, change);
    case 'trash.restore':
      return restoreFromTrash(rows, change.deletionId);
  }
}

/**
 * Predicts the server's result of `change`. It never fails: a change that no longer fits the rows
 * has no effect here, and the server's answer decides what the user is told.
 */
export async function applyChange(
  rows: CollectionRows,
  change: Change,
  origin: ChangeOrigin,
): Promise<void> {
  if (change.kind === 'collection.create') return createCollection(rows, change, origin);

  const collection = await rows.getCollection();
  if (!collection) return;
  if (change.kind !== 'collection.watch' && origin.queuedAt > collection.updatedAt) {
    rows.collections.replace({ ...collection, updatedAt: origin.queuedAt });
  }
  await applyToExistingCollection(rows, change, origin);
}
