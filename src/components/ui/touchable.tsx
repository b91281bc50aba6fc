import type { ReactElement } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { DISABLED_OPACITY } from '@/theme/tokens';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a role, and visible pressed and disabled states. */
export function Touchable({ style, ...pressableProps }: TouchableProps): ReactElement {
  return (
    <Pressable
      role={pressableProps.accessibilityRole ? undefined : 'button'}
      {...pressableProps}
      style={({ pressed }) => [
        style,
        pressed && styles.pressed,
        pressableProps.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { opacity: 0.65 },
  disabled: { opacity: DISABLED_OPACITY },
});
