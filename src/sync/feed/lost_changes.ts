import { diffItemContent } from '@domain/item_edits';
import type { Collection, Container, Field, Item, TrashState } from '@domain/model';
import type { RestorePoint } from '@domain/protocol';
import { getSubtreeIds, indexById } from '@domain/tree';

import type { Change, CollectionProperties, FieldProperties } from '@/database/change';
import { UNSENT_VERSION } from '@/database/writes/apply_item_change';
import { listChangedProperties } from '@/database/writes/row_differences';

// Each function derives the changes that bring a restored server back to the device's rows.

/** One row, as the device knew it and as the restored server has it. */
export interface RowPair<Row> {
  known: Row;
  restored: Row;
}

function getCollectionProperties(collection: Collection): CollectionProperties {
  const { name, description, levelLabels, color, icon } = collection;
  return { name, description, levelLabels, color, icon };
}

function getFieldProperties(field: Field): FieldProperties {
  const { label, mandatory, showInList, searchable, format } = field;
  return { label, mandatory, showInList, searchable, format };
}

/** The properties of `known` that differ in `restored`, or `null` without any. */
function diffProperties<Properties extends object>(
  known: Properties,
  restored: Properties,
): Partial<Properties> | null {
  const names = listChangedProperties(known, restored, Object.keys(known) as (keyof Properties)[]);
  if (names.length === 0) return null;
  return Object.fromEntries(names.map((name) => [name, known[name]])) as Partial<Properties>;
}

export function recreateCollection(collection: Collection): Change {
  const properties = getCollectionProperties(collection);
  return { kind: 'collection.create', id: collection.id, properties };
}

/** A mandatory field is created as optional first, since older items may have no value for it. */
export function recreateFields(fields: readonly Field[]): Change[] {
  return [...fields]
    .sort((first, second) => first.position - second.position)
    .flatMap((field): Change[] => {
      const { id, type, mandatory } = field;
      const properties = { ...getFieldProperties(field), type, mandatory: false };
      const creation: Change = { kind: 'field.create', id, properties };
      if (!mandatory) return [creation];
      return [creation, { kind: 'field.update', id, properties: { mandatory } }];
    });
}

/** Parents come before their children. */
export function recreateContainers(containers: readonly Container[]): Change[] {
  const containersById = indexById(containers.filter(({ deletedAt }) => deletedAt === null));
  const topId = '';
  const nodes = Array.from(containersById.values(), ({ id, parentId }) => ({
    id,
    parentId: parentId !== null && containersById.has(parentId) ? parentId : topId,
  }));
  return getSubtreeIds(nodes, topId).flatMap((id): Change[] => {
    const container = containersById.get(id);
    if (!container?.parentId) return [];
    const properties = { name: container.name, parentId: container.parentId };
    return [{ kind: 'container.create', id, properties }];
  });
}

export function recreateItems(items: readonly Item[]): Change[] {
  return items
    .filter(({ deletedAt }) => deletedAt === null)
    .sort((first, second) => first.position - second.position)
    .map((item) => {
      const { containerId, name, description, qtyHeld, qtyWanted, barcode, tags } = item;
      const content = { containerId, name, description, qtyHeld, qtyWanted, barcode, tags };
      const imageUrl = item.photos.find((photo) => photo.sourceUrl)?.sourceUrl ?? undefined;
      const properties = { ...content, fieldValues: item.fieldValues, imageUrl };
      return { kind: 'item.create', id: item.id, properties };
    });
}

export function redoCollectionEdits(known: Collection, restored: Collection): Change[] {
  const properties = diffProperties(
    getCollectionProperties(known),
    getCollectionProperties(restored),
  );
  return properties ? [{ kind: 'collection.update', id: known.id, properties }] : [];
}

export function redoFieldEdits({ known, restored }: RowPair<Field>): Change[] {
  const properties = diffProperties(getFieldProperties(known), getFieldProperties(restored));
  return properties ? [{ kind: 'field.update', id: known.id, properties }] : [];
}

export function redoContainerEdits({ known, restored }: RowPair<Container>): Change[] {
  if (known.parentId === null || restored.parentId === null || known.deletedAt !== null) return [];
  const properties = diffProperties(
    { name: known.name, parentId: known.parentId },
    { name: restored.name, parentId: restored.parentId },
  );
  return properties ? [{ kind: 'container.update', id: known.id, properties }] : [];
}

/**
 * An item that was also edited after the restore gets a base version that the server never has, so
 * that the user compares both values as a conflict.
 */
export function redoItemEdits({ known, restored }: RowPair<Item>, point: RestorePoint): Change[] {
  const isEditedAgain = restored.updatedAt > point.updatedAt;
  const isLost = isEditedAgain
    ? known.updatedAt > point.updatedAt
    : known.version > restored.version;
  if (!isLost || known.deletedAt !== null) return [];
  const properties = diffItemContent(restored, known);
  if (Object.keys(properties).length === 0) return [];
  const baseVersion = isEditedAgain ? UNSENT_VERSION : restored.version;
  return [{ kind: 'item.update', id: known.id, baseVersion, properties }];
}

export function redoTrashRestores(
  pairs: readonly RowPair<TrashState>[],
  point: RestorePoint,
): Change[] {
  const deletionIds = pairs.flatMap(({ known, restored: { deletedAt, deletionId } }) =>
    known.deletedAt === null && deletedAt !== null && deletedAt <= point.updatedAt
      ? (deletionId ?? [])
      : [],
  );
  return Array.from(new Set(deletionIds), (deletionId) => ({ kind: 'trash.restore', deletionId }));
}

function listLostDeletions<Row extends TrashState>(
  pairs: readonly RowPair<Row>[],
  point: RestorePoint,
): (Row & { deletionId: string })[] {
  return pairs.flatMap(({ known, restored }) => {
    const { deletedAt, deletionId } = known;
    const isLost = restored.deletedAt === null && deletedAt !== null && deletedAt > point.updatedAt;
    return isLost && deletionId !== null ? [{ ...known, deletionId }] : [];
  });
}

/** A row that was deleted together with its container needs no change of its own. */
export function redoDeletions(
  containerPairs: readonly RowPair<Container>[],
  itemPairs: readonly RowPair<Item>[],
  point: RestorePoint,
): Change[] {
  const containers = listLostDeletions(containerPairs, point);
  const deletionIds = new Map<string | null, string>(
    containers.map(({ id, deletionId }) => [id, deletionId]),
  );
  const itemIdsByDeletionId = new Map<string, string[]>();
  for (const { id, containerId, deletionId } of listLostDeletions(itemPairs, point)) {
    if (deletionIds.get(containerId) === deletionId) continue;
    const itemIds = itemIdsByDeletionId.get(deletionId) ?? [];
    itemIds.push(id);
    itemIdsByDeletionId.set(deletionId, itemIds);
  }
  return [
    ...Array.from(itemIdsByDeletionId, ([deletionId, itemIds]): Change => ({
      kind: 'items.edit',
      itemIds,
      action: { type: 'delete', deletionId },
    })),
    ...containers
      .filter(({ parentId, deletionId }) => deletionIds.get(parentId) !== deletionId)
      .map(({ id, deletionId }): Change => ({ kind: 'container.delete', id, deletionId })),
  ];
}
