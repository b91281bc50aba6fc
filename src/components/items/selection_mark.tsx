import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { createStyles } from '@/theme/create_styles';
import { radius } from '@/theme/tokens';

export function SelectionMark({ isSelected }: { isSelected: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.mark, isSelected && styles.selected]}>
      {isSelected && <Icon name="check" size={16} color="onPrimary" />}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
}));
