import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ColorName } from '@/theme/colors';
import { createStyles } from '@/theme/create_styles';
import type { IconName } from '@/theme/icons';
import { useTheme } from '@/theme/theme';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable, type TouchableProps } from './touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'text';

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: ButtonVariant;
  size?: 'regular' | 'compact';
  icon?: IconName;
  /** Shows a spinner and ignores presses. */
  isLoading?: boolean;
}

const CONTENT_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onPrimary',
  secondary: 'text',
  destructive: 'onError',
  text: 'accentText',
};

export function Button({
  label,
  variant = 'primary',
  size = 'regular',
  icon,
  isLoading = false,
  onPress,
  style,
  ...touchableProps
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const isMuted = variant === 'primary' && touchableProps.disabled;
  const contentColor = isMuted ? 'text' : CONTENT_COLORS[variant];
  return (
    <Touchable
      aria-label={touchableProps.accessibilityLabel ?? label}
      aria-busy={isLoading}
      {...touchableProps}
      onPress={isLoading ? undefined : onPress}
      style={[styles.button, styles[size], isMuted ? styles.muted : styles[variant], style]}
    >
      {isLoading && <ActivityIndicator aria-hidden color={colors[contentColor]} />}
      {!isLoading && icon && <Icon name={icon} size={20} color={contentColor} />}
      <Text
        variant={size === 'compact' ? 'label' : 'rowTitle'}
        color={contentColor}
        align="center"
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
  },
  regular: { minHeight: 52 },
  compact: { minHeight: MIN_TOUCH_SIZE },
  primary: { backgroundColor: colors.primary, boxShadow: `2px 2px 0 ${colors.accentDecoration}` },
  muted: { backgroundColor: colors.track },
  secondary: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.text },
  destructive: { backgroundColor: colors.error },
  text: { paddingHorizontal: spacing.md },
  label: { flexShrink: 1 },
}));
