import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { WatchButton } from '@/components/notifications/watch_button';
import { useSharingMenu } from '@/components/sharing/use_sharing_menu';
import type { SheetAction } from '@/components/ui/action_sheet';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon_button';
import type { ContainerDetails } from '@/database/queries/containers';
import type { LocalCollection } from '@/database/schema/catalogue';
import { hasPermission } from '@domain/roles';

import { ContainerMenu } from './container_menu';
import { ContainerTools } from './container_tools';
import { useCollectionMenuActions } from './use_collection_menu_actions';

interface ContainerHeaderProps {
  collection: LocalCollection;
  container: ContainerDetails;
  onSelectItems: () => void;
}

export function ContainerHeader({
  collection,
  container,
  onSelectItems,
}: ContainerHeaderProps): ReactElement {
  const navigation = useNavigation();
  const collectionActions = useCollectionMenuActions(collection);
  const { sharingActions, exitActions, reportSheet } = useSharingMenu(collection);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const closeMenu = (): void => setIsMenuOpen(false);

  const canSelect = container.directItemCount > 0 && hasPermission(collection.role, 'editContent');
  const selectAction: SheetAction = {
    label: 'Select items',
    icon: 'checkbox-multiple-marked-circle-outline',
    onPress: onSelectItems,
  };

  return (
    <>
      <Header
        // The root container's heading is already the collection's name.
        title={container.parentId === null ? undefined : collection.name}
        actions={
          <>
            <IconButton
              icon="magnify"
              label="Search"
              onPress={() => navigation.navigate('Search', { collectionId: collection.id })}
            />
            <WatchButton collection={collection} />
            <IconButton icon="dots-horizontal" label="More" onPress={() => setIsMenuOpen(true)} />
          </>
        }
      />
      <ContainerMenu
        isOpen={isMenuOpen}
        onClose={closeMenu}
        collection={collection}
        container={container}
        onDeleted={() => navigation.goBack()}
        actionsBefore={canSelect ? [selectAction] : []}
        actionsAfter={[...sharingActions, ...collectionActions, ...exitActions]}
      >
        <ContainerTools
          collectionId={collection.id}
          containerId={container.id}
          onSelect={closeMenu}
        />
      </ContainerMenu>
      {reportSheet}
    </>
  );
}
