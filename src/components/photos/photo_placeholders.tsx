import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';

/** Fills the frame of a photo that cannot be loaded. */
export function UnavailablePhoto({ iconSize = 24 }: { iconSize?: number }): ReactElement {
  return (
    <View role="img" aria-label="Photo unavailable" style={useStyles().unavailable}>
      <Icon name="image-off-outline" size={iconSize} color="textSecondary" />
    </View>
  );
}

/** Sits in the top right corner of a photo's frame. */
export function UploadWarningBadge(): ReactElement {
  return (
    <View accessible role="img" aria-label="Photo not uploaded" style={useStyles().warning}>
      <Icon name="alert" size={14} color="onError" />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  unavailable: { ...StyleSheet.absoluteFill, alignItems: 'center', justifyContent: 'center' },
  warning: {
    position: 'absolute',
    top: spacing.xs,
    right: spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.error,
  },
}));
