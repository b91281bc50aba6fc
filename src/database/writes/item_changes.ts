import type { Item } from '@domain/model';

import type { DataChange } from '../data_change';
import type { RowDifference } from './row_differences';

type ItemChanges = Pick<
  DataChange,
  'itemIds' | 'containerIds' | 'resizedContainerIds' | 'itemProperties' | 'valueFieldIds'
>;

function getCountingContainerId(item: Item | null): string | undefined {
  return item?.deletedAt === null ? item.containerId : undefined;
}

export function summarizeItemChanges(differences: readonly RowDifference<Item>[]): ItemChanges {
  const containerIds = new Set<string>();
  const resizedContainerIds = new Set<string>();
  const itemProperties = new Set<string>();
  const valueFieldIds = new Set<string>();

  for (const { stored, current, properties } of differences) {
    const isResized =
      !stored || !current || getCountingContainerId(stored) !== getCountingContainerId(current);
    for (const item of [stored, current]) {
      if (item) containerIds.add(item.containerId);
      if (item && isResized) resizedContainerIds.add(item.containerId);
    }
    for (const property of properties) itemProperties.add(property);
    if (stored && current && properties.includes('fieldValues')) {
      for (const fieldId of Object.keys({ ...stored.fieldValues, ...current.fieldValues })) {
        if (stored.fieldValues[fieldId] !== current.fieldValues[fieldId])
          valueFieldIds.add(fieldId);
      }
    }
  }

  return {
    itemIds: differences.map((difference) => difference.id),
    containerIds: Array.from(containerIds),
    resizedContainerIds: Array.from(resizedContainerIds),
    itemProperties: Array.from(itemProperties),
    valueFieldIds: Array.from(valueFieldIds),
  };
}
