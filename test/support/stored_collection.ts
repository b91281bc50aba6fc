import type { Collection, Container, Field, Item, Role } from '@domain/model';

import { createTestDevice, storeServerRows, type TestDevice } from './test_device';

export const COLLECTION_ID = 'coins';
const TIMESTAMP = '2025-01-02T12:00:00.000Z';
const NOT_DELETED = { deletedAt: null, deletionId: null };

/** A row's id defaults to its name, which keeps expectations readable. */
export interface CollectionContent {
  id?: string;
  role?: Role | null;
  /** Leaves the download incomplete. */
  hasMore?: boolean;
  fields?: (Partial<Field> & Pick<Field, 'id' | 'type'>)[];
  containers?: (Partial<Container> & Pick<Container, 'name'>)[];
  items?: (Partial<Item> & Pick<Item, 'name'>)[];
}

function buildCollection(id: string): Collection {
  return {
    id,
    ownerId: 'owner',
    ownerName: 'Owner',
    name: id,
    description: '',
    isPublic: false,
    levelLabels: [],
    color: 'sage',
    icon: 'coin',
    isWatched: false,
    updatedAt: TIMESTAMP,
  };
}

/** Stores a collection on `device` as if it had been downloaded. */
export async function storeCollection(
  device: TestDevice,
  content: CollectionContent,
): Promise<void> {
  const {
    id: collectionId = COLLECTION_ID,
    role,
    fields = [],
    containers = [],
    items = [],
  } = content;
  await storeServerRows(device, {
    collection: buildCollection(collectionId),
    hasMore: content.hasMore,
    role,
    fields: fields.map((field, position) => ({
      collectionId,
      label: field.id,
      mandatory: false,
      showInList: true,
      searchable: true,
      format: '',
      position,
      isMembersOnly: false,
      ...field,
    })),
    containers: [{ name: collectionId, parentId: null }, ...containers].map(
      (container, position) => ({
        ...NOT_DELETED,
        id: container.name,
        collectionId,
        parentId: collectionId,
        position,
        ...container,
      }),
    ),
    items: items.map((item, index) => ({
      ...NOT_DELETED,
      id: item.name,
      collectionId,
      containerId: collectionId,
      description: '',
      qtyHeld: 1,
      qtyWanted: 0,
      barcode: null,
      fieldValues: {},
      tags: [],
      position: (index + 1) * 1000,
      photos: [],
      createdAt: TIMESTAMP,
      updatedAt: TIMESTAMP,
      updatedBy: null,
      version: 1,
      ...item,
    })),
  });
}

/** An offline device that holds one collection. */
export async function createDeviceWith(content: CollectionContent): Promise<TestDevice> {
  const device = await createTestDevice();
  await storeCollection(device, content);
  return device;
}

export function getNames(rows: readonly { name: string }[]): string[] {
  return rows.map((row) => row.name);
}
