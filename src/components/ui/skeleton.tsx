import { type ReactElement, useEffect, useState } from 'react';
import { View } from 'react-native';

import { createStyles } from '@/theme/create_styles';
import { CONTROL_HEIGHT, radius, spacing } from '@/theme/tokens';

/** Most reads finish sooner, and a skeleton would only flash. */
const DELAY_MS = 150;
const PLACEHOLDER_COUNTS = { rows: 7, cards: 3, form: 4 };

export type SkeletonVariant = keyof typeof PLACEHOLDER_COUNTS;

export function Skeleton({ variant = 'rows' }: { variant?: SkeletonVariant }): ReactElement | null {
  const styles = useStyles();
  const [isVisible, setIsVisible] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsVisible(true), DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!isVisible) return null;

  const placeholder = {
    rows: (
      <View style={styles.row}>
        <View style={[styles.block, styles.thumbnail]} />
        <View style={styles.lines}>
          <View style={[styles.block, styles.longLine]} />
          <View style={[styles.block, styles.shortLine]} />
        </View>
      </View>
    ),
    cards: <View style={[styles.block, styles.card]} />,
    form: (
      <View style={styles.field}>
        <View style={[styles.block, styles.shortLine]} />
        <View style={[styles.block, styles.input]} />
      </View>
    ),
  }[variant];

  return (
    <View accessible role="progressbar" aria-label="Loading" style={styles.skeleton}>
      {Array.from({ length: PLACEHOLDER_COUNTS[variant] }, (_, index) => (
        <View key={index} style={{ opacity: 1 - index / (PLACEHOLDER_COUNTS[variant] + 1) }}>
          {placeholder}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  skeleton: { gap: spacing.lg, padding: spacing.lg, overflow: 'hidden' },
  block: { borderRadius: radius.control, backgroundColor: colors.surfaceVariant },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  thumbnail: { width: 56, height: 56 },
  lines: { flex: 1, gap: spacing.sm },
  longLine: { width: '70%', height: 14 },
  shortLine: { width: '40%', height: 12 },
  card: { height: 184, borderRadius: radius.card },
  field: { gap: spacing.sm },
  input: { height: CONTROL_HEIGHT },
}));
