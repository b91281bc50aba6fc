import type { UseQueryResult } from '@tanstack/react-query';

import { affectsTotals, hasPropertyChanged } from '@/database/queries/change_impact';
import type { ItemScope } from '@/database/queries/conditions';
import type { LocatedItem } from '@/database/queries/container_paths';
import { readRestockPage, readRestockTotals, type RestockTotals } from '@/database/queries/restock';

import { useDatabaseQuery } from './use_database_query';
import { type ItemList, useItemList } from './use_item_list';

/** The items of one container are consecutive. */
export function useRestockList({ collectionId, containerId }: ItemScope): ItemList<LocatedItem> {
  return useItemList<LocatedItem, number>({
    queryKey: ['restockList', collectionId, containerId],
    collectionId,
    readPage: (reader, offset) =>
      readRestockPage(reader, collectionId, offset ?? 0, { containerId }),
    isAffectedBy: (change) =>
      change.haveFieldsChanged || affectsTotals(change) || hasPropertyChanged(change, 'name'),
  });
}

export function useRestockTotals({
  collectionId,
  containerId,
}: ItemScope): UseQueryResult<RestockTotals> {
  return useDatabaseQuery({
    queryKey: ['restockTotals', collectionId, containerId],
    collectionId,
    read: (reader) => readRestockTotals(reader, collectionId, containerId),
    isAffectedBy: affectsTotals,
  });
}
