import type { ReactElement } from 'react';

import {
  CollectionLoader,
  type CollectionProps,
  StateScreen,
} from '@/components/containers/collection_loader';
import { ItemDetails } from '@/components/items/item_details';
import { ItemHeader } from '@/components/items/item_header';
import { MissingItemState } from '@/components/items/missing_item_state';
import { TrashedItemNotice } from '@/components/items/trashed_item_notice';
import { useSyncRefreshControl } from '@/components/ui/refresh_control';
import { Header } from '@/components/ui/header';
import { QueryState } from '@/components/ui/query_state';
import { ScrollScreen } from '@/components/ui/screen';
import { useItem } from '@/hooks/use_items';
import type { ScreenProps } from '@/navigation/screen_props';
import { hasPermission } from '@domain/roles';

export function ItemScreen({ route }: ScreenProps<'Item'>): ReactElement {
  const { collectionId, itemId } = route.params;
  const itemQuery = useItem(collectionId, itemId);
  const refreshControl = useSyncRefreshControl(collectionId);

  function renderItem({ collection, fields }: CollectionProps): ReactElement {
    const item = itemQuery.data;
    if (!item) {
      return (
        <StateScreen>
          <QueryState query={itemQuery} skeleton="cards">
            {() => <MissingItemState collectionId={collectionId} />}
          </QueryState>
        </StateScreen>
      );
    }

    const canEdit = !item.deletedAt && hasPermission(collection.role, 'editContent');
    const header = canEdit ? <ItemHeader collection={collection} item={item} /> : <Header />;
    return (
      <ScrollScreen header={header} refreshControl={refreshControl}>
        {item.deletedAt && <TrashedItemNotice collection={collection} />}
        <ItemDetails collection={collection} fields={fields} item={item} canEdit={canEdit} />
      </ScrollScreen>
    );
  }

  return <CollectionLoader collectionId={collectionId}>{renderItem}</CollectionLoader>;
}
