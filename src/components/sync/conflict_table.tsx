import type { ReactElement } from 'react';

import type { Item, ItemPatch } from '@domain/model';

import { useContainer } from '@/hooks/use_containers';
import { useInputLocale } from '@/hooks/use_input_locale';
import { useItem } from '@/hooks/use_items';
import type { ChangeSummary } from '@/sync/problems';

import { listItemValues } from './change_descriptions';
import { ValueTable } from './value_table';

interface ConflictTableProps {
  summary: ChangeSummary;
  patch: ItemPatch;
  serverItem: Item;
}

/** Compares the user's change with the item as it is now, which is what Reapply would replace. */
export function ConflictTable({ summary, patch, serverItem }: ConflictTableProps): ReactElement {
  const { separators } = useInputLocale();
  const storedItem = useItem(summary.collectionId, serverItem.id).data;
  const item = storedItem && storedItem.version >= serverItem.version ? storedItem : serverItem;
  const containerName = useContainer(summary.collectionId, item.containerId).data?.name;
  return (
    <ValueTable
      values={listItemValues(patch, summary, separators)}
      currentValues={listItemValues(item, { ...summary, containerName }, separators)}
    />
  );
}
