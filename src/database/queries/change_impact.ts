/** Decides which reads a committed change can alter, so that the others are not repeated. */

import type { Item, ItemSort } from '@domain/model';

import type { DataChange } from '../data_change';
import type { ContainerItemQuery, ContainerItemSet } from './container_items';
import type { ItemFilter } from './item_filter';
import type { ItemSearch } from './search';

export function hasPropertyChanged(change: DataChange, ...properties: (keyof Item)[]): boolean {
  return properties.some((property) => change.itemProperties.includes(property));
}

/** Whether an item was added, moved, deleted or restored. */
export function hasMembershipChanged(change: DataChange): boolean {
  return (
    change.resizedContainerIds.length > 0 || hasPropertyChanged(change, 'containerId', 'deletedAt')
  );
}

/** Whether the item, piece or restock count of a subtree can have changed. */
export function affectsTotals(change: DataChange): boolean {
  return (
    change.haveContainersChanged ||
    hasMembershipChanged(change) ||
    hasPropertyChanged(change, 'qtyHeld', 'qtyWanted')
  );
}

function affectsFilter(change: DataChange, filter: ItemFilter): boolean {
  return (
    (filter.tags.length > 0 && hasPropertyChanged(change, 'tags')) ||
    (filter.needsRestock && hasPropertyChanged(change, 'qtyHeld', 'qtyWanted')) ||
    (filter.createdRange !== undefined && hasPropertyChanged(change, 'createdAt')) ||
    filter.fields.some(({ fieldId }) => change.valueFieldIds.includes(fieldId))
  );
}

function affectsOrder(change: DataChange, sort: ItemSort): boolean {
  if (sort.key === 'position') return hasPropertyChanged(change, 'position');
  const hasValueChanged =
    sort.key === 'field'
      ? change.valueFieldIds.includes(sort.fieldId)
      : hasPropertyChanged(change, sort.key);
  return hasValueChanged || hasPropertyChanged(change, 'name');
}

export function affectsItemSet(change: DataChange, set: ContainerItemSet): boolean {
  if (change.haveFieldsChanged || change.resizedContainerIds.includes(set.containerId)) return true;
  return (
    change.containerIds.includes(set.containerId) &&
    (hasMembershipChanged(change) || affectsFilter(change, set.filter))
  );
}

export function affectsItemQuery(change: DataChange, query: ContainerItemQuery): boolean {
  return (
    affectsItemSet(change, query) ||
    (change.containerIds.includes(query.containerId) && affectsOrder(change, query.sort))
  );
}

export function affectsSearch(change: DataChange, search: ItemSearch): boolean {
  return (
    change.haveFieldsChanged ||
    change.haveContainersChanged ||
    hasMembershipChanged(change) ||
    hasPropertyChanged(change, 'name') ||
    (search.text !== '' && hasPropertyChanged(change, 'description', 'tags', 'fieldValues')) ||
    affectsFilter(change, search.filter)
  );
}
