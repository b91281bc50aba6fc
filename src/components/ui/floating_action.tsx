import type { ReactElement } from 'react';

import { createStyles } from '@/theme/create_styles';
import type { IconName } from '@/theme/icons';
import { spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Touchable } from './touchable';
import { useBottomInset } from './use_bottom_inset';

const BUTTON_SIZE = 58;

interface FloatingActionProps {
  label: string;
  icon?: IconName;
  onPress: () => void;
}

export function FloatingAction({
  label,
  icon = 'plus',
  onPress,
}: FloatingActionProps): ReactElement {
  const styles = useStyles();
  const bottom = useBottomInset() + spacing.lg;
  return (
    <Touchable aria-label={label} onPress={onPress} style={[styles.button, { bottom }]}>
      <Icon name={icon} size={28} color="onPrimary" />
    </Touchable>
  );
}

/** The padding that lets a list's last row scroll clear of the floating action. */
export function useListBottomPadding(): number {
  return useBottomInset() + BUTTON_SIZE + 2 * spacing.lg;
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    position: 'absolute',
    right: spacing.lg,
    width: BUTTON_SIZE,
    height: BUTTON_SIZE,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: `2px 2px 0 ${colors.accentDecoration}, 0 8px 16px ${colors.scrim}40`,
  },
}));
