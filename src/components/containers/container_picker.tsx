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

import { Breadcrumb } from './breadcrumb';

interface ContainerPickerProps {
  isOpen: boolean;
  onClose: () => void;
  title: string;
  confirmLabel: string;
  collection: Pick<Collection, 'id' | 'name'>;
  /** The container that the picker shows first. */
  initialContainerId: string;
  /** Hidden together with its descendants, so that a container cannot move into itself. */
  excludedContainerId?: string;
  /** Can be browsed but not confirmed, such as the current location of what is moved. */
  disabledContainerId?: string;
  /** The root container is reported with the collection's id and name. */
  onSelect: (container: PathEntry) => void;
}

/** A sheet that browses the container tree one level at a time. */
export function ContainerPicker(props: ContainerPickerProps): ReactElement {
  const { isOpen, onClose, collection, excludedContainerId } = props;
  const { formatCount } = useFormatters();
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
  empty: { padding: spacing.xl },
});
