import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create_styles';
import { CONTROL_HEIGHT, radius, spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { useAnnouncement } from './use_announcement';

export interface FieldFrameProps {
  label: string;
  isRequired?: boolean;
  error?: string;
  /** Shown below the input while there is no error. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A label above an input, and its error or hint below. */
export function FieldFrame({
  label,
  isRequired,
  error,
  hint,
  style,
  children,
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.frame, style]}>
      <Text variant="label">{isRequired ? `${label} *` : label}</Text>
      {children}
      {error ? <FieldError message={error} /> : null}
      {!error && hint ? (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}

export function FieldError({ message }: { message: string }): ReactElement {
  const styles = useStyles();
  useAnnouncement(message);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <Icon name="alert-circle" size={16} color="error" />
      <Text variant="caption" weight="semibold" color="error" style={styles.errorText}>
        {message}
      </Text>
    </View>
  );
}

/** The outlined box of an input. */
export function useInputBoxStyle(
  state: { isFocused?: boolean; hasError?: boolean } = {},
): StyleProp<ViewStyle> {
  const styles = useStyles();
  return [styles.box, state.isFocused && styles.focusedBox, state.hasError && styles.invalidBox];
}

const useStyles = createStyles(({ colors }) => ({
  frame: { gap: 6 },
  error: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  errorText: { flex: 1 },
  box: {
    minHeight: CONTROL_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  // An inset shadow thickens the border without moving the content.
  focusedBox: { borderColor: colors.primary, boxShadow: `inset 0 0 0 1px ${colors.primary}` },
  invalidBox: { borderColor: colors.error, boxShadow: `inset 0 0 0 1px ${colors.error}` },
}));
