import { memo, type ReactElement, type ReactNode } from 'react';

import type { Item } from '@domain/model';

import { useItemViewProps } from './item_list_context';
import { ItemRow } from './item_row';
import { ItemTile } from './item_tile';

interface ListItemProps {
  item: Item;
  dragHandle?: ReactNode;
}

export const ListItemRow = memo(function ListItemRow({
  item,
  dragHandle,
}: ListItemProps): ReactElement {
  return <ItemRow {...useItemViewProps(item)} trailing={dragHandle} />;
});

export const ListItemTile = memo(function ListItemTile({ item }: ListItemProps): ReactElement {
  return <ItemTile {...useItemViewProps(item)} />;
});
