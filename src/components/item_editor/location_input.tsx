import { type ReactElement, useState } from 'react';
import { StyleSheet } from 'react-native';

import { ContainerPicker } from '@/components/containers/container_picker';
import { FieldFrame, useInputBoxStyle } from '@/components/ui/field_frame';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { formatPath } from '@/formatting/item_text';
import { useContainer } from '@/hooks/use_containers';
import { spacing } from '@/theme/tokens';
import type { Collection } from '@domain/model';

interface LocationInputProps {
  collection: Collection;
  containerId: string;
  onChange: (containerId: string) => void;
}

export function LocationInput({
  collection,
  containerId,
  onChange,
}: LocationInputProps): ReactElement {
  const { data: container } = useContainer(collection.id, containerId);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const isDeleted = container === null || Boolean(container?.deletedAt);
  const boxStyle = useInputBoxStyle({ hasError: isDeleted });
  const pathText = container ? formatPath(container.path, collection.name) : '';

  return (
    <FieldFrame
      label="Location"
      error={isDeleted ? 'This container was deleted. Choose another one.' : undefined}
    >
      <Touchable
        aria-label={`Location: ${pathText}`}
        onPress={() => setIsPickerOpen(true)}
        style={boxStyle}
      >
        <Icon name="folder-outline" size={20} color="textSecondary" />
        <Text numberOfLines={2} style={styles.path}>
          {pathText}
        </Text>
        <Icon name="chevron-down" size={20} color="textSecondary" />
      </Touchable>
      <ContainerPicker
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title="Location"
        confirmLabel="Put it here"
        collection={collection}
        canAddContainer
        initialContainerId={containerId}
        onSelect={({ id }) => onChange(id)}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ path: { flex: 1, marginVertical: spacing.sm } });
