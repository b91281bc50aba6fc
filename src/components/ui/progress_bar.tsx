import type { ReactElement } from 'react';
import { View } from 'react-native';
import { ProgressBar as PaperProgressBar } from 'react-native-paper';

import { createStyles } from '@/theme/create_styles';
import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';

const BAR_HEIGHT = 6;

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. Without it, the bar is indeterminate. */
  progress?: number;
}

export function ProgressBar({ label, progress }: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <PaperProgressBar
        aria-label={label}
        indeterminate={progress === undefined}
        progress={Math.min(1, progress ?? 0)}
        color={colors.accentDecoration}
        style={styles.bar}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: { height: BAR_HEIGHT, alignSelf: 'stretch' },
  bar: { height: BAR_HEIGHT, borderRadius: radius.pill, backgroundColor: colors.divider },
}));
