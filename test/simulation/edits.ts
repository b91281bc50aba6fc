import { randomUUID } from 'node:crypto';

import type { BulkAction } from '@domain/model';

import type { Change } from '@/database/change';

import {
  buildContainerCreation,
  buildDeletion,
  buildFieldCreation,
  buildItemCreation,
  buildItemUpdate,
} from '../support/changes';
import { choose, type DeviceView, TAGS } from './device_view';

interface Edit {
  weight: number;
  /** Returns nothing when the device has no row to which the edit applies. */
  build(view: DeviceView, previousView: DeviceView): Change | undefined;
}

function buildBulkEdit(view: DeviceView): Change | undefined {
  const { field, choices } = view;
  const action = choose<BulkAction | undefined>(
    [
      { type: 'move', containerId: view.targetContainerId },
      { type: 'addTags', tags: [view.tag] },
      { type: 'removeTags', tags: [view.tag] },
      field && { type: 'setField', fieldId: field.id, value: view.getValue(field) },
      { type: 'delete', deletionId: randomUUID() },
    ],
    choices[0],
  );
  const itemIds = view.items.slice(choices[1] % 2).map(({ id }) => id);
  return action && itemIds.length > 0 ? { kind: 'items.edit', itemIds, action } : undefined;
}

/** Only deltas change `qtyHeld`, which makes its final value a checksum of them. */
export const EDITS = {
  createItem: {
    weight: 5,
    build: ({ targetContainerId, text, fieldValues, tag }) =>
      buildItemCreation(targetContainerId, { name: text, fieldValues, tags: [tag] }),
  },
  renameItem: {
    weight: 7,
    build: ({ item, text, fieldValues }) =>
      item && buildItemUpdate(item, { name: text, fieldValues }),
  },
  /** The editor was opened at the device's previous edit, and syncs may have run since. */
  saveOpenEditor: {
    weight: 5,
    build: ({ text, tag }, { item }) =>
      item && buildItemUpdate(item, { description: text, tags: [...item.tags, tag] }),
  },
  moveItem: {
    weight: 3,
    build: ({ item, targetContainerId }) =>
      item && buildItemUpdate(item, { containerId: targetContainerId }),
  },
  adjustQuantity: {
    weight: 7,
    build: ({ item, stepNumber }) =>
      item && { kind: 'item.adjustQuantity', id: item.id, delta: stepNumber },
  },
  reorderItem: {
    weight: 2,
    build(view) {
      const { item } = view;
      const siblings = view.items.filter(({ containerId }) => containerId === item?.containerId);
      return (
        item && {
          kind: 'item.reorder',
          id: item.id,
          afterId: view.chooseAfterId(siblings, item.id),
        }
      );
    },
  },
  deleteItem: { weight: 2, build: ({ item }) => item && buildDeletion('item.delete', item.id) },
  editItems: { weight: 4, build: buildBulkEdit },
  createContainer: {
    weight: 2,
    build: ({ targetContainerId, text }) => buildContainerCreation(targetContainerId, text),
  },
  moveContainer: {
    weight: 4,
    build: ({ container, targetContainerId: parentId, text: name }) =>
      container && { kind: 'container.update', id: container.id, properties: { parentId, name } },
  },
  deleteContainer: {
    weight: 2,
    build: ({ container }) => container && buildDeletion('container.delete', container.id),
  },
  restoreFromTrash: {
    weight: 4,
    build({ deletionIds, choices }) {
      const deletionId = choose(deletionIds, choices[0]);
      return deletionId === undefined ? undefined : { kind: 'trash.restore', deletionId };
    },
  },
  createField: {
    weight: 1,
    build: ({ text, choices }) => buildFieldCreation({ label: text, mandatory: choices[0] < 20 }),
  },
  updateField: {
    weight: 1,
    build: ({ field }) =>
      field && {
        kind: 'field.update',
        id: field.id,
        properties: { mandatory: !field.mandatory, searchable: !field.searchable },
      },
  },
  reorderField: {
    weight: 1,
    build: (view) =>
      view.field && {
        kind: 'field.reorder',
        id: view.field.id,
        afterId: view.chooseAfterId(view.fields, view.field.id),
      },
  },
  deleteField: { weight: 1, build: ({ field }) => field && { kind: 'field.delete', id: field.id } },
  renameTag: {
    weight: 2,
    build: ({ tag, choices }) => ({
      kind: 'tag.rename',
      name: tag,
      newName: choose(TAGS, choices[0]) ?? tag,
    }),
  },
  deleteTag: { weight: 1, build: ({ tag }) => ({ kind: 'tag.delete', name: tag }) },
  editPhoto: {
    weight: 1,
    build({ items, choices }) {
      const item = items.find(({ photos }) => photos.length > 0);
      if (!item?.photos[0]) return undefined;
      const ids = { id: item.photos[0].id, itemId: item.id };
      return choices[0] < 30
        ? { kind: 'photo.delete', ...ids }
        : { kind: 'photo.reorder', ...ids, afterId: null };
    },
  },
  editCollection: {
    weight: 2,
    build({ collectionId: id, text, choices }) {
      if (choices[0] < 3) return { kind: 'collection.delete', id };
      return choices[0] < 30
        ? { kind: 'collection.watch', id, isWatched: choices[1] < 40 }
        : { kind: 'collection.update', id, properties: { name: text } };
    },
  },
} satisfies Record<string, Edit>;

export type EditName = keyof typeof EDITS;
