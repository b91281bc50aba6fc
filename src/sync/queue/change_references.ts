import type { Change } from '@/database/change';

export function getTargetContainerId(change: Change): string | undefined {
  switch (change.kind) {
    case 'container.create':
    case 'container.update':
      return change.properties.parentId;
    case 'item.create':
    case 'item.update':
      return change.properties.containerId;
    case 'items.edit':
      return change.action.type === 'move' ? change.action.containerId : undefined;
    default:
      return undefined;
  }
}

/** The ids of the fields whose values `change` sets. */
export function listValueFieldIds(change: Change): string[] {
  if (change.kind === 'item.create' || change.kind === 'item.update') {
    return Object.keys(change.properties.fieldValues ?? {});
  }
  return change.kind === 'items.edit' && change.action.type === 'setField'
    ? [change.action.fieldId]
    : [];
}

/** The id of the trash entry that `change` creates. */
export function getCreatedDeletionId(change: Change): string | undefined {
  if (change.kind === 'item.delete' || change.kind === 'container.delete') return change.deletionId;
  return change.kind === 'items.edit' && change.action.type === 'delete'
    ? change.action.deletionId
    : undefined;
}

/** The id of the row or trash entry that exists only once `change` is applied. */
export function getCreatedId(change: Change): string | undefined {
  return 'id' in change && change.kind.endsWith('.create')
    ? change.id
    : getCreatedDeletionId(change);
}

/** The ids without which `change` cannot apply. A bulk edit applies to whichever items exist. */
export function listRequiredIds(change: Change, collectionId: string): (string | undefined)[] {
  return [
    collectionId,
    'id' in change ? change.id : undefined,
    'itemId' in change ? change.itemId : undefined,
    change.kind === 'trash.restore' ? change.deletionId : undefined,
    getTargetContainerId(change),
    ...listValueFieldIds(change),
  ];
}
