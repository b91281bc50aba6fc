import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EmptyListState } from '@/components/items/empty_list_state';
import { Button } from '@/components/ui/button';
import type { ContainerDetails } from '@/database/queries/containers';
import type { LocalCollection } from '@/database/schema/catalogue';
import { spacing } from '@/theme/tokens';
import { hasPermission } from '@domain/roles';
import { getLevelLabel } from '@domain/tree';

import { useContainerActions } from './use_container_actions';

interface ContainerPlaceholderProps {
  collection: LocalCollection;
  container: ContainerDetails;
}

/** The empty state of a container without items or child containers. */
export function ContainerPlaceholder({
  collection,
  container,
}: ContainerPlaceholderProps): ReactElement {
  const { navigate } = useNavigation();
  const { addContainer } = useContainerActions(collection.id);
  const params = { collectionId: collection.id, containerId: container.id };
  const levelLabel = getLevelLabel(collection.levelLabels, container.path.length + 1);
  const stateProps = { collectionId: collection.id, title: 'Nothing here yet' };

  return (
    <View style={styles.placeholder}>
      {hasPermission(collection.role, 'editContent') ? (
        <EmptyListState
          {...stateProps}
          illustration="box"
          message="Add an item, or a container to group items in."
          action={{
            variant: 'secondary',
            label: 'Add item',
            icon: 'plus',
            onPress: () => navigate('ItemEditor', params),
          }}
        >
          <Button
            variant="secondary"
            label="Add container"
            icon="folder-plus-outline"
            onPress={() => addContainer(container.id, levelLabel)}
          />
        </EmptyListState>
      ) : (
        <EmptyListState
          {...stateProps}
          illustration="box"
          message="Items appear here when someone adds them."
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ placeholder: { paddingTop: spacing.sm } });
