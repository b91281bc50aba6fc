import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';

import { ActionSheet } from '@/components/ui/action_sheet';
import { FloatingAction } from '@/components/ui/floating_action';
import type { ContainerDetails } from '@/database/queries/containers';
import type { Collection } from '@domain/model';
import { getLevelLabel } from '@domain/tree';

import { useContainerActions } from './use_container_actions';

interface AddMenuProps {
  collection: Collection;
  container: ContainerDetails;
}

/** The floating "+" and its menu. */
export function AddMenu({ collection, container }: AddMenuProps): ReactElement {
  const { navigate } = useNavigation();
  const { addContainer } = useContainerActions(collection.id);
  const [isOpen, setIsOpen] = useState(false);
  const params = { collectionId: collection.id, containerId: container.id };
  const levelLabel = getLevelLabel(collection.levelLabels, container.path.length + 1);

  return (
    <>
      <FloatingAction label="Add" onPress={() => setIsOpen(true)} />
      <ActionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={`Add to ${container.parentId === null ? collection.name : container.name}`}
        actions={[
          {
            label: 'Add item',
            description: 'Enter its details and photos',
            icon: 'plus-box-outline',
            onPress: () => navigate('ItemEditor', params),
          },
          {
            label: 'Scan',
            description: 'Fill in the details from a barcode',
            icon: 'barcode-scan',
            onPress: () => navigate('Scan', params),
          },
          {
            label: 'Add container',
            description: levelLabel
              ? `Group by ${levelLabel}`
              : 'A box, a shelf or any other group',
            icon: 'folder-plus-outline',
            onPress: () => addContainer(container.id, levelLabel),
          },
        ]}
      />
    </>
  );
}
