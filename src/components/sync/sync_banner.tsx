import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { useIsOnline } from '@/hooks/use_is_online';
import { useSyncStatus } from '@/hooks/use_sync_status';
import { createStyles } from '@/theme/create_styles';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { useSyncSummary } from './use_sync_summary';

const BANNER_STATES = ['offline', 'signInRequired', 'needsAttention'];
const ROUTES_WITHOUT_BANNER = ['SyncStatus', 'SignIn'];

/** Appears below each screen's header while changes cannot reach the server. */
export function SyncBanner(): ReactElement | null {
  const styles = useStyles();
  const navigation = useNavigation();
  const route = useRoute();
  const { state } = useSyncStatus();
  const isOnline = useIsOnline();
  const { icon, sentence } = useSyncSummary();
  if (!BANNER_STATES.includes(state) || ROUTES_WITHOUT_BANNER.includes(route.name)) return null;

  const isWarning = state !== 'offline';
  const color = isWarning ? 'onErrorTint' : 'text';
  return (
    <Touchable
      aria-live="polite"
      style={[styles.banner, isWarning && styles.warning]}
      onPress={() => navigation.navigate(state === 'signInRequired' ? 'SignIn' : 'SyncStatus')}
    >
      <Icon name={icon} size={18} color={color} />
      <Text variant="label" weight="regular" color={color} style={styles.sentence}>
        {isWarning && !isOnline ? `Offline. ${sentence}` : sentence}
      </Text>
      <Icon name="chevron-right" size={18} color={color} />
    </Touchable>
  );
}

const useStyles = createStyles(({ colors }) => ({
  banner: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
    backgroundColor: colors.surfaceVariant,
  },
  warning: { backgroundColor: colors.errorTint },
  sentence: { flex: 1 },
}));
