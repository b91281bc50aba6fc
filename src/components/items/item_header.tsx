import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ContainerPicker } from '@/components/containers/container_picker';
import { ActionSheet, type SheetAction } from '@/components/ui/action_sheet';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon_button';
import type { PathEntry } from '@/database/queries/container_paths';
import type { LocalCollection } from '@/database/schema/catalogue';
import type { Item } from '@domain/model';

import { useChangeActions } from './use_change_actions';
import { useItemDeletion } from './use_item_deletion';

interface ItemHeaderProps {
  collection: LocalCollection;
  item: Item;
}

/** The header of an item that the user may edit. */
export function ItemHeader({ collection, item }: ItemHeaderProps): ReactElement {
  const navigation = useNavigation();
  const { saveChange } = useChangeActions(collection.id);
  const deleteItem = useItemDeletion(collection.id);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const editorParams = { collectionId: collection.id, containerId: item.containerId };

  function duplicateItem(): void {
    const { name, description, qtyHeld, qtyWanted, barcode, fieldValues, tags } = item;
    const prefill = { name, description, qtyHeld, qtyWanted, barcode, fieldValues, tags };
    navigation.navigate('ItemEditor', { ...editorParams, prefill });
  }

  function moveItem({ id: containerId, name }: PathEntry): Promise<boolean> {
    return saveChange(
      { kind: 'item.update', id: item.id, baseVersion: item.version, properties: { containerId } },
      `Moved to ${name}`,
    );
  }

  const actions: SheetAction[] = [
    { label: 'Duplicate', icon: 'content-copy', onPress: duplicateItem },
    { label: 'Move', icon: 'folder-move-outline', onPress: () => setIsPickerOpen(true) },
    {
      label: 'Delete',
      icon: 'trash-can-outline',
      isDestructive: true,
      hasDivider: true,
      onPress: async () => {
        if (await deleteItem(item)) navigation.goBack();
      },
    },
  ];

  return (
    <>
      <Header
        actions={
          <>
            <IconButton
              icon="pencil-outline"
              label="Edit item"
              onPress={() =>
                navigation.navigate('ItemEditor', { ...editorParams, itemId: item.id })
              }
            />
            <IconButton icon="dots-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      <ActionSheet
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        title={item.name}
        actions={actions}
      />
      <ContainerPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={`Move “${item.name}”`}
        confirmLabel="Move here"
        collection={collection}
        canAddContainer
        initialContainerId={item.containerId}
        disabledContainerId={item.containerId}
        onSelect={moveItem}
      />
    </>
  );
}
