import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { ListRow } from '@/components/ui/list_row';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import type { PathEntry } from '@/database/queries/container_paths';
import { useChildContainers, useContainer } from '@/hooks/use_containers';
import { useFormatters } from '@/hooks/use_formatters';
import { spacing } from '@/theme/tokens';
import type { Collection } from '@domain/model';
import { getLevelLabel } from '@domain/tree';

import { Breadcrumb } from './breadcrumb';
import { useContainerActions } from './use_container_actions';

interface ContainerPickerProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  confirmLabel: string;
  collection: PathEntry & Partial<Pick<Collection, 'levelLabels'>>;
  /** The container that the picker shows first. */
  initialContainerId: string;
  /** Hidden together with its descendants, so that a container cannot move into itself. */
  excludedContainerId?: string;
  /** Can be browsed but not confirmed, such as the current location of what is moved. */
  disabledContainerId?: string;
  /** Offers to create a container inside the browsed one. */
  canAddContainer?: boolean;
  /** The root container is reported with the collection's id and name. */
  onSelect: (container: PathEntry) => void;
}

/** A sheet that browses the container tree one level at a time. */
export function ContainerPicker(props: ContainerPickerProps): ReactElement {
  const { isOpen, onClose, collection, excludedContainerId } = props;
  const { formatCount } = useFormatters();
  const { addContainer } = useContainerActions(collection.id);
  const [browsedId, setBrowsedId] = useState<string | null>(null);
  const requestedId = browsedId ?? props.initialContainerId;
  const { data: container } = useContainer(collection.id, requestedId);
  const isMissing = container === null || Boolean(container?.deletedAt);
  const containerId = isMissing ? collection.id : requestedId;
  const path = isMissing ? [] : (container?.path ?? []);
  const { data: children } = useChildContainers(collection.id, containerId);
  const name = path[path.length - 1]?.name ?? collection.name;

  function close(): void {
    onClose();
    setBrowsedId(null);
  }

  async function browseNewContainer(): Promise<void> {
    const levelLabel = getLevelLabel(collection.levelLabels ?? [], path.length + 1);
    const newId = await addContainer(containerId, levelLabel);
    if (newId) setBrowsedId(newId);
  }

  function confirmSelection(): void {
    close();
    props.onSelect({ id: containerId, name });
  }

  return (
    <Sheet
      isOpen={isOpen}
      onClose={close}
      title={props.title}
      layout="list"
      footer={
        <Button
          label={props.confirmLabel}
          disabled={container === undefined || containerId === props.disabledContainerId}
          onPress={confirmSelection}
        />
      }
    >
      <Breadcrumb collection={collection} path={path} onSelect={setBrowsedId} />
      <BottomSheetFlatList
        data={children?.filter(({ id }) => id !== excludedContainerId)}
        keyExtractor={({ id }) => id}
        renderItem={({ item }) => (
          <ListRow
            icon="folder-outline"
            title={item.name}
            subtitle={formatCount(item.itemCount, 'item')}
            hasChevron
            isFlush
            onPress={() => setBrowsedId(item.id)}
          />
        )}
        ListHeaderComponent={
          props.canAddContainer ? (
            <Button
              variant="text"
              size="compact"
              icon="folder-plus-outline"
              label="New container"
              onPress={browseNewContainer}
              style={styles.addButton}
            />
          ) : null
        }
        ListEmptyComponent={
          children && (
            <Text color="textSecondary" align="center" style={styles.empty}>
              {`No other containers inside “${name}”.`}
            </Text>
          )
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  addButton: { alignSelf: 'flex-start', paddingLeft: 0 },
  empty: { padding: spacing.xl },
});
