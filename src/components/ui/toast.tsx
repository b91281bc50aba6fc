import type { ReactElement } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';

import { createStyles } from '@/theme/create_styles';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { useOpenModalCount } from './open_modal_count';
import { Text } from './text';
import { Touchable } from './touchable';

interface ToastOptions {
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

const SHORT_DURATION_MS = 3_000;
const LONG_DURATION_MS = 7_000;

/** Clears the floating action, a screen's footer and the tab bar. */
const BOTTOM_OFFSET = 88;

export function showToast(message: string, options: ToastOptions = {}): void {
  AccessibilityInfo.announceForAccessibility(message);
  Toast.show({
    type: 'message',
    text1: message,
    // A sheet has its buttons at the bottom.
    position: useOpenModalCount.getState() > 0 ? 'top' : 'bottom',
    props: options,
    visibilityTime: options.action || options.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
  });
}

export function showErrorToast(message: string): void {
  showToast(message, { isError: true });
}

export function hideToast(): void {
  Toast.hide();
}

const toastConfig: ToastConfig = {
  message: ({ text1, props, isVisible }) =>
    isVisible ? <ToastMessage message={text1} {...(props as ToastOptions)} /> : null,
};

export function ToastHost(): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Toast
      config={toastConfig}
      type="message"
      position="bottom"
      topOffset={top + spacing.sm}
      bottomOffset={bottom + BOTTOM_OFFSET}
      keyboardOffset={BOTTOM_OFFSET}
    />
  );
}

function ToastMessage({
  message,
  action,
  isError,
}: ToastOptions & { message?: string }): ReactElement {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      {isError && <Icon name="alert-circle-outline" size={20} color="panelAccent" />}
      <Text variant="label" weight="medium" color="onPanel" style={styles.message}>
        {message}
      </Text>
      {action && (
        <Touchable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="label" weight="bold" color="panelAccent">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    marginHorizontal: spacing.lg,
    paddingHorizontal: spacing.lg,
    borderRadius: radius.control,
    backgroundColor: colors.panel,
    boxShadow: `0 6px 16px ${colors.scrim}40`,
  },
  message: { flex: 1, paddingVertical: 14 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));
