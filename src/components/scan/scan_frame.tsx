import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';

const FRAME_HEIGHT = 164;

/** The aiming frame. It is centred on the camera's image, and lets every touch through to it. */
export function ScanFrame({ hint }: { hint: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.overlay}>
      <View style={styles.side} />
      <View style={styles.frame} />
      <View style={styles.side}>
        <View style={styles.hint}>
          <Text aria-live="polite" variant="label" weight="medium" align="center">
            {hint}
          </Text>
        </View>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  overlay: {
    position: 'absolute',
    inset: 0,
    alignItems: 'center',
    paddingHorizontal: spacing.xl,
    pointerEvents: 'none',
  },
  side: { flex: 1 },
  frame: {
    width: '100%',
    maxWidth: 318,
    height: FRAME_HEIGHT,
    borderWidth: 3,
    borderColor: colors.primary,
    borderRadius: 20,
  },
  hint: {
    marginTop: spacing.md,
    paddingHorizontal: spacing.md,
    paddingVertical: 6,
    borderRadius: radius.card,
    backgroundColor: `${colors.background}CC`,
  },
}));
