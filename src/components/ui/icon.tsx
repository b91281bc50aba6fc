import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';
import type { ReactElement } from 'react';

import type { ColorName } from '@/theme/colors';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/theme';

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
  /** A colour that is not a token, such as a collection's. Overrides `color`. */
  tintColor?: string;
}

/** Decorative: the control that contains it carries the label. */
export function Icon({ name, size = 24, color = 'text', tintColor }: IconProps): ReactElement {
  const { colors } = useTheme();
  return (
    <MaterialDesignIcons aria-hidden name={name} size={size} color={tintColor ?? colors[color]} />
  );
}
