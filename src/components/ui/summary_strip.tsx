import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create_styles';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { Text } from './text';
import { Touchable } from './touchable';

export interface SummaryEntry {
  value: string | number;
  label: string;
  onPress?: () => void;
}

interface SummaryStripProps {
  entries: SummaryEntry[];
  style?: StyleProp<ViewStyle>;
}

export function SummaryStrip({ entries, style }: SummaryStripProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.strip, style]}>
      {entries.map(({ value, label, onPress }) => {
        const Entry = onPress ? Touchable : View;
        return (
          <Entry key={label} style={styles.entry} {...(onPress && { onPress })}>
            <Text variant="label" weight="regular" color="onPanel">
              <Text variant="rowTitle" weight="bold" color="panelAccent">
                {value}
              </Text>{' '}
              {label}
            </Text>
          </Entry>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  strip: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
  },
  entry: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
}));
