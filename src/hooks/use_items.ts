import type { UseQueryResult } from '@tanstack/react-query';

import { affectsItemQuery, affectsItemSet } from '@/database/queries/change_impact';
import {
  type ContainerItemQuery,
  type ContainerItemSet,
  countContainerItems,
  readContainerItemPage,
} from '@/database/queries/container_items';
import type { KeysetCursor } from '@/database/queries/item_order';
import { readItem } from '@/database/queries/items';
import type { Item } from '@domain/model';

import { useDatabaseQuery } from './use_database_query';
import { type ItemList, useItemList } from './use_item_list';

/** An item in the trash is returned with its `deletedAt`. */
export function useItem(collectionId: string, itemId: string): UseQueryResult<Item | null> {
  return useDatabaseQuery({
    queryKey: ['item', itemId],
    collectionId,
    read: (reader) => readItem(reader, itemId),
    isAffectedBy: (change) => change.haveFieldsChanged || change.itemIds.includes(itemId),
  });
}

export function useContainerItems(query: ContainerItemQuery): ItemList<Item> {
  return useItemList<Item, KeysetCursor>({
    queryKey: ['containerItems', query],
    collectionId: query.collectionId,
    readPage: (reader, cursor) => readContainerItemPage(reader, query, cursor),
    isAffectedBy: (change) => affectsItemQuery(change, query),
    keepsPreviousData: true,
  });
}

export function useContainerItemCount(set: ContainerItemSet): UseQueryResult<number> {
  return useDatabaseQuery({
    queryKey: ['containerItemCount', set],
    collectionId: set.collectionId,
    read: (reader) => countContainerItems(reader, set),
    isAffectedBy: (change) => affectsItemSet(change, set),
    keepsPreviousData: true,
  });
}
