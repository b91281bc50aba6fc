import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';

import { useServices } from '@/hooks/use_services';
import { createStyles } from '@/theme/create_styles';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { Text } from './text';
import { Touchable } from './touchable';

const THUMB_TRAVEL = 20;

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onValueChange: (value: boolean) => void;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The whole row is the switch, so that its label is part of the touch target. */
export function SwitchRow({
  label,
  description,
  value,
  onValueChange,
  disabled,
  style,
}: SwitchRowProps): ReactElement {
  const styles = useStyles();
  const { haptics } = useServices();
  const thumbPosition = useAnimatedStyle(() => ({
    transform: [{ translateX: withTiming(value ? THUMB_TRAVEL : 0, { duration: 140 }) }],
  }));
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      accessibilityHint={description}
      disabled={disabled}
      style={[styles.row, style]}
      onPress={() => {
        haptics.play('selection');
        onValueChange(!value);
      }}
    >
      <View style={styles.labels}>
        <Text>{label}</Text>
        {description ? (
          <Text variant="caption" color="textSecondary">
            {description}
          </Text>
        ) : null}
      </View>
      <View style={[styles.track, value && styles.activeTrack]}>
        <Animated.View style={[styles.thumb, value && styles.activeThumb, thumbPosition]} />
      </View>
    </Touchable>
  );
}

const useStyles = createStyles(({ colors, isDark }) => ({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.xs,
  },
  labels: { flex: 1 },
  track: {
    width: 48,
    height: 28,
    padding: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.track,
  },
  activeTrack: { backgroundColor: colors.primary },
  thumb: {
    width: 22,
    height: 22,
    borderRadius: radius.pill,
    backgroundColor: isDark ? colors.textSecondary : colors.surface,
  },
  activeThumb: { backgroundColor: colors.onPrimary },
}));
