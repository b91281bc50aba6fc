import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';

import { createStyles } from '@/theme/create_styles';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';

type ChipContent =
  | { label: string; accessibilityLabel?: string }
  | { label?: undefined; accessibilityLabel: string };

type ChipProps = ChipContent & {
  icon?: IconName;
  trailingIcon?: IconName;
  /** When defined, screen readers announce the chip as a checkbox. */
  isSelected?: boolean;
  onPress?: () => void;
  /** Adds a cross, and makes a press on the chip remove it. */
  onRemove?: () => void;
  disabled?: boolean;
};

/** A 32-point pill inside a 44-point touch target. */
export function Chip({
  label,
  accessibilityLabel,
  icon,
  trailingIcon,
  isSelected,
  onPress,
  onRemove,
  disabled,
}: ChipProps): ReactElement {
  const styles = useStyles();
  const contentColor = isSelected ? 'onSelectedTint' : 'text';
  const endIcon = onRemove ? 'close' : trailingIcon;
  const pill = (
    <View style={[styles.pill, isSelected && styles.selectedPill]}>
      {icon && <Icon name={icon} size={16} color={contentColor} />}
      {label !== undefined && (
        <Text
          variant="label"
          weight="medium"
          color={contentColor}
          numberOfLines={1}
          style={styles.label}
        >
          {label}
        </Text>
      )}
      {endIcon && <Icon name={endIcon} size={16} color={contentColor} />}
    </View>
  );
  if (!onPress && !onRemove) return <View style={styles.target}>{pill}</View>;

  const isToggle = isSelected !== undefined && !onRemove && !trailingIcon && label !== undefined;
  return (
    <Touchable
      role={isToggle ? 'checkbox' : 'button'}
      aria-checked={isToggle ? isSelected : undefined}
      aria-label={accessibilityLabel ?? (onRemove ? `Remove ${label}` : label)}
      disabled={disabled}
      style={styles.target}
      onPress={onRemove ?? onPress}
    >
      {pill}
    </Touchable>
  );
}

interface ChipRowProps {
  /** One line that scrolls, with the screen's margin. Otherwise the chips wrap. */
  isScrollable?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

export function ChipRow({ isScrollable, style, children }: ChipRowProps): ReactElement {
  const styles = useStyles();
  if (!isScrollable) return <View style={[styles.wrappingRow, style]}>{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scrollView}
      contentContainerStyle={[styles.scrollingRow, style]}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  target: {
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: 260,
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    justifyContent: 'center',
  },
  pill: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.divider,
    borderRadius: radius.pill,
    backgroundColor: colors.surface,
  },
  selectedPill: { borderColor: colors.selectedTint, backgroundColor: colors.selectedTint },
  label: { flexShrink: 1 },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
  scrollView: { flexGrow: 0, flexShrink: 0 },
  scrollingRow: { gap: spacing.sm, paddingHorizontal: spacing.lg },
}));
