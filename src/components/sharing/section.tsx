import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/section_label';
import { Text } from '@/components/ui/text';
import { spacing } from '@/theme/tokens';

interface SectionProps {
  title: string;
  /** An explanation below the content. */
  caption?: string;
  children: ReactNode;
}

export function Section({ title, caption, children }: SectionProps): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
      {caption ? (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm } });
