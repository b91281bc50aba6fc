import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

import { Text } from './text';

const TONE_COLORS = {
  neutral: { background: 'surfaceVariant', text: 'text' },
  warning: { background: 'errorTint', text: 'onErrorTint' },
  success: { background: 'selectedTint', text: 'onSelectedTint' },
} as const;

interface BadgeProps {
  label: string;
  tone?: keyof typeof TONE_COLORS;
}

export function Badge({ label, tone = 'neutral' }: BadgeProps): ReactElement {
  const { colors } = useTheme();
  const { background, text } = TONE_COLORS[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[background] }]}>
      <Text weight="semibold" color={text} maxFontSizeMultiplier={1.5} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { paddingHorizontal: 9, paddingVertical: spacing.xs, borderRadius: radius.small },
  label: { fontSize: 12, lineHeight: 16 },
});
