import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useFormatters } from '@/hooks/use_formatters';
import { createStyles } from '@/theme/create_styles';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';
import type { CollectionColor } from '@domain/model';

const SHOW_MORE_COUNT = 20;

export interface Bar {
  key: string;
  label: string;
  itemCount: number;
  /** Draws the bar in a neutral colour, for the items that fall into no category. */
  isRemainder?: boolean;
  onPress: () => void;
}

interface BarChartProps {
  bars: Bar[];
  color: CollectionColor;
  /** How many bars show before "Show more". All of them by default. */
  initialCount?: number;
}

/** Horizontal bars, which leave room for long labels and give each bar a full touch target. */
export function BarChart({ bars, color, initialCount = Infinity }: BarChartProps): ReactElement {
  const styles = useStyles();
  const { colors, collectionColors } = useTheme();
  const { formatCount, formatNumber } = useFormatters();
  const [visibleCount, setVisibleCount] = useState(initialCount);
  const maxCount = bars.reduce((maximum, bar) => Math.max(maximum, bar.itemCount), 1);

  return (
    <Card style={styles.card}>
      {bars.slice(0, visibleCount).map(({ key, label, itemCount, isRemainder, onPress }) => (
        <Touchable
          key={key}
          aria-label={`${label}, ${formatCount(itemCount, 'item')}`}
          onPress={onPress}
          style={styles.row}
        >
          <View style={styles.labels}>
            <Text
              variant="label"
              weight="medium"
              color={isRemainder ? 'textSecondary' : 'text'}
              numberOfLines={2}
              style={styles.label}
            >
              {label}
            </Text>
            <Text variant="label" weight="bold">
              {formatNumber(itemCount)}
            </Text>
          </View>
          <View style={styles.track}>
            <View
              style={[
                styles.bar,
                {
                  width: `${(100 * itemCount) / maxCount}%`,
                  backgroundColor: isRemainder ? colors.outline : collectionColors[color].accent,
                },
              ]}
            />
          </View>
        </Touchable>
      ))}
      {bars.length > visibleCount && (
        <Button
          variant="text"
          size="compact"
          label="Show more"
          onPress={() => setVisibleCount(visibleCount + SHOW_MORE_COUNT)}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  card: { paddingVertical: spacing.sm },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  labels: { flexDirection: 'row', alignItems: 'flex-end', gap: spacing.md },
  label: { flex: 1 },
  track: { borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  bar: { minWidth: spacing.sm, height: spacing.sm, borderRadius: radius.pill },
}));
