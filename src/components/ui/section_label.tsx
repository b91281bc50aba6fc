import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, View, type ViewStyle } from 'react-native';

import { spacing } from '@/theme/tokens';

import { Text } from './text';

interface SectionLabelProps {
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function SectionLabel({ trailing, style, children }: SectionLabelProps): ReactElement {
  return (
    <View style={[styles.row, style]}>
      <Text
        role="heading"
        variant="caption"
        weight="bold"
        color="accentText"
        numberOfLines={2}
        style={styles.label}
      >
        {children}
      </Text>
      {trailing}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexGrow: 1, flexShrink: 1, textTransform: 'uppercase', letterSpacing: 0.4 },
});
