import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ActionSheet, type SheetAction } from '@/components/ui/action_sheet';
import type { ItemPhoto } from '@/sync/photos/item_photos';
import { createStyles } from '@/theme/create_styles';
import { radius } from '@/theme/tokens';

import { BackedPhoto } from './full_photo';

interface PhotoActionsSheetProps {
  isOpen: boolean;
  photo: ItemPhoto;
  photoIndex: number;
  photoCount: number;
  onMove(targetIndex: number): void;
  onRemove(): void;
  onClose(): void;
}

export function PhotoActionsSheet(props: PhotoActionsSheetProps): ReactElement {
  const { isOpen, photo, photoIndex, photoCount, onMove, onRemove, onClose } = props;
  const styles = useStyles();
  const actions: SheetAction[] = [];
  if (photoIndex > 0) {
    actions.push(
      { label: 'Use as cover', icon: 'star-outline', onPress: () => onMove(0) },
      { label: 'Move earlier', icon: 'arrow-left', onPress: () => onMove(photoIndex - 1) },
    );
  }
  if (photoIndex < photoCount - 1) {
    actions.push({
      label: 'Move later',
      icon: 'arrow-right',
      onPress: () => onMove(photoIndex + 1),
    });
  }
  actions.push({
    label: 'Remove photo',
    icon: 'trash-can-outline',
    isDestructive: true,
    hasDivider: true,
    onPress: onRemove,
  });

  return (
    <ActionSheet
      isOpen={isOpen}
      title={`Photo ${photoIndex + 1} of ${photoCount}`}
      actions={actions}
      onClose={onClose}
    >
      <View style={styles.preview}>
        <BackedPhoto photo={photo} />
      </View>
    </ActionSheet>
  );
}

const useStyles = createStyles(({ colors }) => ({
  preview: {
    aspectRatio: 16 / 10,
    borderRadius: radius.card,
    overflow: 'hidden',
    backgroundColor: colors.surfaceVariant,
  },
}));
