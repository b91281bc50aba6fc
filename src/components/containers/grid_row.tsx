import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { spacing } from '@/theme/tokens';

const MIN_CELL_WIDTH = 136;
const WIDE_CELL_WIDTH = 190;
const GAP = 10;

/** Two columns on a phone, more on a tablet, and one when large text leaves no room for two. */
export function useColumnCount(): number {
  const { width, fontScale } = useWindowDimensions();
  const contentWidth = width - 2 * spacing.lg;
  if (contentWidth < 2 * MIN_CELL_WIDTH * Math.max(1, fontScale - 0.15)) return 1;
  return Math.max(2, Math.floor(contentWidth / (WIDE_CELL_WIDTH * fontScale)));
}

interface GridRowProps {
  columnCount: number;
  cells: ReactElement[];
}

/** Cells of equal width and height. Missing cells of the last row stay empty. */
export function GridRow({ columnCount, cells }: GridRowProps): ReactElement {
  return (
    <View style={styles.row}>
      {Array.from({ length: columnCount }, (_, index) => (
        <View key={index} style={styles.cell}>
          {cells[index]}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: GAP, paddingHorizontal: spacing.lg, paddingVertical: GAP / 2 },
  cell: { flex: 1, flexDirection: 'row' },
});
