import { randomUUID } from 'node:crypto';

import type { Field, Item, ItemContent, ItemPatch } from '@domain/model';

import type { ChangeOf } from '@/database/writes/change_origin';

// Builders of changes, with defaults for whatever a test does not care about.

export function buildCollectionCreation(name = 'Coins'): ChangeOf<'collection.create'> {
  return {
    kind: 'collection.create',
    id: randomUUID(),
    properties: { name, description: '', levelLabels: [], color: 'sage', icon: 'coin' },
  };
}

export function buildFieldCreation(
  overrides: Partial<Pick<Field, 'label' | 'type' | 'mandatory' | 'searchable'>> = {},
): ChangeOf<'field.create'> {
  const defaults = { label: 'Year', mandatory: false, showInList: false, searchable: true };
  return {
    kind: 'field.create',
    id: randomUUID(),
    properties: { ...defaults, type: 'number', format: '', ...overrides },
  };
}

export function buildContainerCreation(
  parentId: string,
  name = 'Box',
): ChangeOf<'container.create'> {
  return { kind: 'container.create', id: randomUUID(), properties: { parentId, name } };
}

export function buildItemCreation(
  containerId: string,
  overrides: Partial<ItemContent> & { imageUrl?: string } = {},
): ChangeOf<'item.create'> {
  const defaults = { name: 'Franc', description: '', qtyHeld: 1, qtyWanted: 0, barcode: null };
  return {
    kind: 'item.create',
    id: randomUUID(),
    properties: { ...defaults, containerId, fieldValues: {}, tags: [], ...overrides },
  };
}

export function buildItemUpdate(
  item: Pick<Item, 'id' | 'version'>,
  properties: ItemPatch,
): ChangeOf<'item.update'> {
  return { kind: 'item.update', id: item.id, baseVersion: item.version, properties };
}

export function buildDeletion<Kind extends 'item.delete' | 'container.delete'>(
  kind: Kind,
  id: string,
): { kind: Kind; id: string; deletionId: string } {
  return { kind, id, deletionId: randomUUID() };
}
