import type { ReactElement } from 'react';

import { SelectionMark } from '@/components/items/selection_mark';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import type { LabelContainer } from '@/database/queries/label_containers';
import { createStyles } from '@/theme/create_styles';
import { spacing } from '@/theme/tokens';

const MAX_INDENTED_DEPTH = 4;

interface LabelRowProps {
  container: LabelContainer;
  isSelected: boolean;
  onToggle(): void;
}

export function LabelRow({ container, isSelected, onToggle }: LabelRowProps): ReactElement {
  const styles = useStyles();
  const paddingLeft = Math.min(container.depth, MAX_INDENTED_DEPTH) * spacing.xl;
  return (
    <Touchable
      role="checkbox"
      aria-checked={isSelected}
      aria-label={container.name}
      style={[styles.row, { paddingLeft }]}
      onPress={onToggle}
    >
      <SelectionMark isSelected={isSelected} />
      <Text
        weight={container.depth === 0 ? 'semibold' : 'regular'}
        numberOfLines={2}
        style={styles.name}
      >
        {container.name}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  name: { flex: 1 },
}));
