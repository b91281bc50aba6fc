import { type ReactElement, type ReactNode, useState } from 'react';

import { ActionSheet, type SheetAction } from '@/components/ui/action_sheet';
import type { PathEntry } from '@/database/queries/container_paths';
import type { LocalCollection } from '@/database/schema/catalogue';
import { hasPermission } from '@domain/roles';

import { ContainerPicker } from './container_picker';
import { useContainerActions } from './use_container_actions';

interface ContainerMenuProps {
  isOpen: boolean;
  onClose: () => void;
  collection: LocalCollection;
  container: PathEntry & { parentId: string | null };
  onDeleted?: () => void;
  actionsBefore?: SheetAction[];
  actionsAfter?: SheetAction[];
  children?: ReactNode;
}

/** Offers Rename, Move and Delete, except for the root container or without the permission. */
export function ContainerMenu({
  collection,
  container,
  onDeleted,
  actionsBefore = [],
  actionsAfter = [],
  ...sheetProps
}: ContainerMenuProps): ReactElement {
  const { renameContainer, moveContainer, deleteContainer } = useContainerActions(collection.id);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { parentId } = container;
  const isEditable = parentId !== null && hasPermission(collection.role, 'editContent');

  const editActions: SheetAction[] = [
    {
      label: 'Rename container',
      icon: 'pencil-outline',
      onPress: () => renameContainer(container),
    },
    { label: 'Move container', icon: 'folder-move-outline', onPress: () => setIsPickerOpen(true) },
    {
      label: 'Delete container',
      icon: 'trash-can-outline',
      isDestructive: true,
      onPress: async () => {
        if (await deleteContainer(container)) onDeleted?.();
      },
    },
  ];

  return (
    <>
      <ActionSheet
        {...sheetProps}
        title={parentId === null ? collection.name : container.name}
        actions={[...actionsBefore, ...(isEditable ? editActions : []), ...actionsAfter]}
      />
      {isEditable && (
        <ContainerPicker
          isOpen={isPickerOpen}
          onClose={() => setIsPickerOpen(false)}
          title={`Move “${container.name}”`}
          confirmLabel="Move here"
          collection={collection}
          canAddContainer
          initialContainerId={parentId}
          excludedContainerId={container.id}
          disabledContainerId={parentId}
          onSelect={(destination) => moveContainer(container, destination)}
        />
      )}
    </>
  );
}
