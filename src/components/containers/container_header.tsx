import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { WatchButton } from '@/components/notifications/watch_button';
import { useSharingMenu } from '@/components/sharing/use_sharing_menu';
import { ActionSheet, type SheetAction } from '@/components/ui/action_sheet';
import { Header } from '@/components/ui/header';
import { IconButton } from '@/components/ui/icon_button';
import type { ContainerDetails } from '@/database/queries/containers';
import type { LocalCollection } from '@/database/schema/catalogue';
import { hasPermission } from '@domain/roles';

import { ContainerMenu } from './container_menu';
import { ContainerTools } from './container_tools';
import { useCollectionMenuGroups } from './use_collection_menu_groups';

interface ContainerHeaderProps {
  collection: LocalCollection;
  container: ContainerDetails;
  /** While the list's heading is scrolled away, the header shows the container's name. */
  isHeadingVisible: boolean;
  onSelectItems: () => void;
}

function joinGroups(groups: SheetAction[][]): SheetAction[] {
  return groups.flatMap((group) =>
    group.map((action, index) => ({ ...action, hasDivider: index === 0 })),
  );
}

export function ContainerHeader({
  collection,
  container,
  isHeadingVisible,
  onSelectItems,
}: ContainerHeaderProps): ReactElement {
  const navigation = useNavigation();
  const collectionGroups = useCollectionMenuGroups(collection);
  const { sharingActions, exitActions, reportSheet } = useSharingMenu(collection);
  const [openMenu, setOpenMenu] = useState<'container' | 'collection' | null>(null);
  const closeMenu = (): void => setOpenMenu(null);
  const isRoot = container.parentId === null;
  const collectionActions = joinGroups([sharingActions, ...collectionGroups, exitActions]);

  const canSelect = container.directItemCount > 0 && hasPermission(collection.role, 'editContent');
  const selectAction: SheetAction = {
    label: 'Select items',
    icon: 'checkbox-multiple-marked-circle-outline',
    onPress: onSelectItems,
  };
  // Below a container's name, "Publish" or "Members" would seem to concern that container.
  const collectionMenuAction: SheetAction = {
    label: 'Collection menu',
    description: collection.name,
    icon: 'dots-horizontal-circle-outline',
    hasDivider: true,
    onPress: () => setOpenMenu('collection'),
  };

  function getTitle(): string | undefined {
    if (!isHeadingVisible) return isRoot ? collection.name : container.name;
    // The root container's heading is already the collection's name.
    return isRoot ? undefined : collection.name;
  }

  return (
    <>
      <Header
        title={getTitle()}
        actions={
          <>
            <IconButton
              icon="magnify"
              label="Search"
              onPress={() => navigation.navigate('Search', { collectionId: collection.id })}
            />
            <WatchButton collection={collection} />
            <IconButton
              icon="dots-horizontal"
              label="More"
              onPress={() => setOpenMenu('container')}
            />
          </>
        }
      />
      <ContainerMenu
        isOpen={openMenu === 'container'}
        onClose={closeMenu}
        collection={collection}
        container={container}
        onDeleted={() => navigation.goBack()}
        actionsBefore={canSelect ? [selectAction] : []}
        actionsAfter={isRoot ? collectionActions : [collectionMenuAction]}
      >
        <ContainerTools
          collectionId={collection.id}
          containerId={container.id}
          onSelect={closeMenu}
        />
      </ContainerMenu>
      <ActionSheet
        isOpen={openMenu === 'collection'}
        onClose={closeMenu}
        title={collection.name}
        actions={collectionActions}
      />
      {reportSheet}
    </>
  );
}
