import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/create_styles';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, radius } from '@/theme/tokens';

import { Icon } from './icon';
import { Touchable, type TouchableProps } from './touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** Read by screen readers. */
  label: string;
  color?: ColorName;
  size?: number;
  isSelected?: boolean;
}

export function IconButton({
  icon,
  label,
  color,
  size,
  isSelected,
  style,
  ...touchableProps
}: IconButtonProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      accessibilityState={{ selected: isSelected }}
      {...touchableProps}
      style={[styles.button, isSelected && styles.selected, style]}
    >
      <Icon name={icon} color={color} size={size} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
  selected: { backgroundColor: colors.highlight },
}));
