import type { ReactElement } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import { createStyles } from '@/theme/create_styles';
import type { IconName } from '@/theme/icons';
import { MIN_TOUCH_SIZE, radius, spacing } from '@/theme/tokens';

import { Icon } from './icon';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './use_announcement';

interface NoticeProps {
  tone?: 'info' | 'warning';
  icon?: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  style?: StyleProp<ViewStyle>;
}

/** An explanation inside a screen, such as why its action is unavailable. */
export function Notice({
  tone = 'info',
  icon = tone === 'info' ? 'information-outline' : 'alert-circle-outline',
  title,
  message,
  action,
  style,
}: NoticeProps): ReactElement {
  const styles = useStyles();
  const color = tone === 'info' ? 'text' : 'onErrorTint';
  const isWarning = tone === 'warning';
  useAnnouncement(isWarning ? message : undefined);
  return (
    <View
      role={isWarning ? 'alert' : undefined}
      aria-live={isWarning ? 'polite' : undefined}
      style={[styles.box, styles[tone], style]}
    >
      <Icon name={icon} size={20} color={color} />
      <View style={styles.content}>
        {title ? (
          <Text variant="label" color={color}>
            {title}
          </Text>
        ) : null}
        <Text variant="label" weight="regular" color={color}>
          {message}
        </Text>
        {action && (
          <Touchable style={styles.action} onPress={action.onPress}>
            <Text variant="label" weight="bold" color={color} style={styles.actionLabel}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  box: { flexDirection: 'row', gap: 10, padding: spacing.md, borderRadius: radius.control },
  info: { backgroundColor: colors.surfaceVariant },
  warning: { backgroundColor: colors.errorTint },
  content: { flex: 1 },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -spacing.sm,
  },
  actionLabel: { textDecorationLine: 'underline' },
}));
