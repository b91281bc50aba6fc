import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SectionLabel } from '@/components/ui/section_label';
import type { ContainerDetails } from '@/database/queries/containers';
import type { LocalCollection } from '@/database/schema/catalogue';
import type { SearchPreset } from '@/navigation/route_params';
import { spacing } from '@/theme/tokens';

/** How many bars of a chart ordered by size show at first. */
export const INITIAL_BAR_COUNT = 6;

export interface ChartProps {
  collection: LocalCollection;
  container: ContainerDetails;
  /** Opens the items of one bar. */
  onOpenItems: (preset: SearchPreset) => void;
}

export function StatisticsSection({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  return (
    <View style={styles.section}>
      <SectionLabel>{title}</SectionLabel>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.sm, marginTop: spacing.xs } });
