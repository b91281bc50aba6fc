import { useNavigation } from '@react-navigation/native';
import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { useStore } from 'zustand';

import type { LocalCollection } from '@/database/schema/catalogue';
import type { SelectionStore } from '@/hooks/selection_store';
import { useServices } from '@/hooks/use_services';
import type { Field, Item } from '@domain/model';
import { hasPermission } from '@domain/roles';

import type { CollectionAppearance, ItemViewProps } from './item_view_props';

interface ItemListContextValue {
  appearance: CollectionAppearance;
  fields: Field[];
  selection: SelectionStore;
  canSelect: boolean;
}

const ItemListContext = createContext<ItemListContextValue | null>(null);

interface ItemListProviderProps {
  collection: LocalCollection;
  fields: Field[];
  selection: SelectionStore;
  children: ReactNode;
}

/**
 * Gives rows what they share. `collection` changes with every edit, so only the properties that
 * rows use are passed on, and an edit renders only its own row.
 */
export function ItemListProvider({
  collection: { color, icon, role },
  fields,
  selection,
  children,
}: ItemListProviderProps): ReactElement {
  const canSelect = hasPermission(role, 'editContent');
  const value = useMemo(
    () => ({ appearance: { color, icon }, fields, selection, canSelect }),
    [color, icon, fields, selection, canSelect],
  );
  return <ItemListContext value={value}>{children}</ItemListContext>;
}

/** A press opens the item or, in selection mode, toggles it. A long press starts that mode. */
export function useItemViewProps(item: Item): ItemViewProps {
  const context = use(ItemListContext);
  if (!context) throw new Error('useItemViewProps requires an ItemListProvider.');
  const { appearance, fields, selection, canSelect } = context;
  const navigation = useNavigation();
  const { haptics } = useServices();
  const isSelected = useStore(selection, ({ isActive, itemIds }) =>
    isActive ? itemIds.has(item.id) : undefined,
  );

  function toggleItem(): void {
    haptics.play('selection');
    selection.getState().toggle(item.id);
  }

  function openItem(): void {
    navigation.navigate('Item', { collectionId: item.collectionId, itemId: item.id });
  }

  return {
    item,
    collection: appearance,
    fields,
    isSelected,
    onPress: isSelected === undefined ? openItem : toggleItem,
    onLongPress: canSelect ? toggleItem : undefined,
  };
}
