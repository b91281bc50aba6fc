import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import type { CollectionProps } from '@/components/containers/collection_loader';
import { ContainerPicker } from '@/components/containers/container_picker';
import { Icon } from '@/components/ui/icon';
import { ProgressBar } from '@/components/ui/progress_bar';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { SelectionStore } from '@/hooks/selection_store';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { BulkFieldForm } from './bulk_field_form';
import { BulkTagForm } from './bulk_tag_form';
import { useBulkEdit } from './use_bulk_edit';

interface BarButtonProps {
  label: string;
  icon: IconName;
  color?: 'text' | 'error';
  disabled: boolean;
  onPress: () => void;
}

function BarButton({ label, icon, color = 'text', ...props }: BarButtonProps): ReactElement {
  return (
    <Touchable {...props} aria-label={label} style={styles.button}>
      <Icon name={icon} color={color} />
      <Text variant="caption" weight="semibold" color={color} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

interface SelectionBarProps extends CollectionProps {
  selection: SelectionStore;
  /** The container that holds every selected item, if there is one. */
  containerId?: string;
}

export function SelectionBar({
  collection,
  fields,
  selection,
  containerId,
}: SelectionBarProps): ReactElement {
  const bulkEdit = useBulkEdit(collection.id, selection);
  const isEmpty = useStore(selection, ({ itemIds }) => itemIds.size === 0);
  const [openSheet, setOpenSheet] = useState<'move' | 'tag' | 'field' | null>(null);
  const onClose = (): void => setOpenSheet(null);
  const { countText, applyAction, isSaving } = bulkEdit;
  const disabled = isEmpty || isSaving;

  return (
    <View style={styles.bar}>
      {isSaving && (
        <View style={styles.progress}>
          <ProgressBar label={`Changing ${countText}`} />
        </View>
      )}
      <BarButton
        label="Move"
        icon="folder-move-outline"
        disabled={disabled}
        onPress={() => setOpenSheet('move')}
      />
      <BarButton
        label="Tag"
        icon="tag-outline"
        disabled={disabled}
        onPress={() => setOpenSheet('tag')}
      />
      {fields.length > 0 && (
        <BarButton
          label="Set field"
          icon="form-textbox"
          disabled={disabled}
          onPress={() => setOpenSheet('field')}
        />
      )}
      <BarButton
        label="Delete"
        icon="trash-can-outline"
        color="error"
        disabled={disabled}
        onPress={bulkEdit.deleteItems}
      />

      <ContainerPicker
        isOpen={openSheet === 'move'}
        onClose={onClose}
        title={`Move ${countText}`}
        confirmLabel="Move here"
        collection={collection}
        canAddContainer
        initialContainerId={containerId ?? collection.id}
        disabledContainerId={containerId}
        onSelect={({ id, name }) =>
          applyAction({ type: 'move', containerId: id }, `Moved ${countText} to ${name}`)
        }
      />
      <Sheet isOpen={openSheet === 'tag'} onClose={onClose} title={`Tag ${countText}`}>
        <BulkTagForm collectionId={collection.id} bulkEdit={bulkEdit} />
      </Sheet>
      <Sheet isOpen={openSheet === 'field'} onClose={onClose} title={`Set a field on ${countText}`}>
        <BulkFieldForm fields={fields} bulkEdit={bulkEdit} />
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row' },
  progress: { position: 'absolute', top: -spacing.md, left: 0, right: 0 },
  button: { flex: 1, alignItems: 'center', gap: 2, minHeight: MIN_TOUCH_SIZE },
});
