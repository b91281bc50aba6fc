import { isNewFieldMembersOnly, isUpdatedFieldMembersOnly } from '@domain/field_visibility';
import { computeReorderedPositions, getNextPosition } from '@domain/positions';

import type { ChangeOf, ChangeOrigin } from './change_origin';
import type { CollectionRows } from './collection_rows';

export async function createCollection(
  rows: CollectionRows,
  { id, properties }: ChangeOf<'collection.create'>,
  { author, queuedAt }: ChangeOrigin,
): Promise<void> {
  await rows.collections.insert({
    ...properties,
    id,
    ownerId: author.id,
    ownerName: author.displayName,
    isPublic: false,
    isWatched: false,
    updatedAt: queuedAt,
    role: 'OWNER',
  });
  await rows.containers.insert({
    id,
    collectionId: id,
    parentId: null,
    name: properties.name,
    position: 0,
    deletedAt: null,
    deletionId: null,
  });
}

export async function applyCollectionChange(
  rows: CollectionRows,
  change: ChangeOf<'collection.update' | 'collection.watch' | 'collection.delete'>,
): Promise<void> {
  switch (change.kind) {
    case 'collection.update':
      await rows.containers.update(change.id, (root) => ({
        name: change.properties.name ?? root.name,
      }));
      return rows.collections.update(change.id, () => change.properties);
    case 'collection.watch':
      return rows.collections.update(change.id, () => ({ isWatched: change.isWatched }));
    case 'collection.delete':
      // The content stays until the feed confirms the deletion, since the server may refuse it.
      return rows.collections.remove(change.id);
  }
}

export async function applyFieldChange(
  rows: CollectionRows,
  change: ChangeOf<`field.${string}`>,
): Promise<void> {
  const fields = await rows.fields.getAll();
  switch (change.kind) {
    case 'field.create':
      return rows.fields.insert({
        ...change.properties,
        id: change.id,
        collectionId: rows.collectionId,
        position: getNextPosition(Math.max(0, ...fields.map((field) => field.position))),
        isMembersOnly: isNewFieldMembersOnly(
          change.properties,
          (await rows.getCollection())?.isPublic ?? false,
        ),
      });
    case 'field.update':
      return rows.fields.update(change.id, (field) => ({
        ...change.properties,
        isMembersOnly: isUpdatedFieldMembersOnly(field, { ...field, ...change.properties }),
      }));
    case 'field.reorder':
      for (const { id, position } of computeReorderedPositions(fields, change.id, change.afterId)) {
        await rows.fields.update(id, () => ({ position }));
      }
      return;
    case 'field.delete':
      return rows.fields.remove(change.id);
  }
}
