import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { ItemPhoto } from '@/sync/photos/item_photos';
import { createStyles } from '@/theme/create_styles';
import type { IconName } from '@/theme/icons';
import { radius, spacing } from '@/theme/tokens';

import { PhotoImage } from './photo_image';
import { UnavailablePhoto, UploadWarningBadge } from './photo_placeholders';

const TILE_SIZE = 80;

interface TileProps {
  label: string;
  onPress(): void;
}

export function PhotoTile(props: TileProps & { photo: ItemPhoto; isCover: boolean }): ReactElement {
  const { label, onPress, photo, isCover } = props;
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.tile, styles.photo]} onPress={onPress}>
      <PhotoImage photo={photo} fallback={<UnavailablePhoto />} />
      {isCover && (
        <View style={styles.coverBand}>
          <Text variant="caption" weight="semibold" color="panelAccent" maxFontSizeMultiplier={1.2}>
            Cover
          </Text>
        </View>
      )}
      {photo.uploadErrorCode ? <UploadWarningBadge /> : null}
    </Touchable>
  );
}

export function PhotoSourceTile(props: TileProps & { icon: IconName }): ReactElement {
  const { label, onPress, icon } = props;
  const styles = useStyles();
  return (
    <Touchable aria-label={label} style={[styles.tile, styles.source]} onPress={onPress}>
      <Icon name={icon} />
      <Text variant="caption" maxFontSizeMultiplier={1.4}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tile: { width: TILE_SIZE, height: TILE_SIZE, borderRadius: radius.control },
  photo: { justifyContent: 'flex-end', overflow: 'hidden', backgroundColor: colors.surfaceVariant },
  coverBand: { alignItems: 'center', backgroundColor: `${colors.panel}E6` },
  source: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.outline,
  },
}));
