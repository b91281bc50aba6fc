import type { Change } from '@/database/change';
import type { ChangeContext } from '@/database/schema/sync';
import type { CollectionRows } from '@/database/writes/collection_rows';

import { readFeedState } from '../feed/feed_states';
import { getTargetContainerId, listValueFieldIds } from './change_references';

async function findSubject(rows: CollectionRows, change: Change): Promise<string | undefined> {
  switch (change.kind) {
    case 'collection.create':
    case 'container.create':
    case 'item.create':
      return change.properties.name;
    case 'field.create':
      return change.properties.label;
    case 'collection.update':
    case 'collection.delete':
    case 'collection.watch':
      return (await rows.getCollection())?.name;
    case 'field.update':
    case 'field.reorder':
    case 'field.delete':
      return (await rows.fields.get(change.id))?.label;
    case 'container.update':
    case 'container.delete':
      return (await rows.containers.get(change.id))?.name;
    case 'item.update':
    case 'item.adjustQuantity':
    case 'item.reorder':
    case 'item.delete':
      return (await rows.items.get(change.id))?.name;
    case 'photo.reorder':
    case 'photo.delete':
      return (await rows.items.get(change.itemId))?.name;
    case 'items.edit':
      return (await rows.items.getMany(change.itemIds))[0]?.name;
    case 'tag.rename':
    case 'tag.delete':
      return change.name;
    case 'trash.restore':
      return undefined;
  }
}

async function readBase(rows: CollectionRows, change: Change): Promise<Partial<ChangeContext>> {
  if (change.kind === 'item.update' && change.properties.tags) {
    return { previousTags: (await rows.items.get(change.id))?.tags };
  }
  if (change.kind === 'items.edit') {
    const items = await rows.items.getMany(change.itemIds);
    return { itemVersions: Object.fromEntries(items.map(({ id, version }) => [id, version])) };
  }
  if (change.kind === 'container.delete') {
    return { seenRevision: (await readFeedState(rows.transaction, rows.collectionId)).revision };
  }
  return {};
}

/** Call it before `change` is applied to `rows`. */
export async function captureChangeContext(
  rows: CollectionRows,
  change: Change,
): Promise<ChangeContext> {
  const subject = (await findSubject(rows, change)) ?? '';
  const collection = await rows.getCollection();
  const collectionName = collection?.name ?? (change.kind === 'collection.create' ? subject : '');
  const containerId = getTargetContainerId(change);
  const container = containerId === undefined ? null : await rows.containers.get(containerId);
  return {
    collectionName,
    subject,
    fields: await rows.fields.getMany(listValueFieldIds(change)),
    containerName: containerId === rows.collectionId ? collectionName : container?.name,
    ...(await readBase(rows, change)),
  };
}
