import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { useCurrentMinute } from '@/hooks/use_current_minute';
import { useFormatters } from '@/hooks/use_formatters';
import { useSession } from '@/hooks/use_session';
import { useSyncStatus } from '@/hooks/use_sync_status';
import { createStyles } from '@/theme/create_styles';
import { radius, spacing } from '@/theme/tokens';

import { useSyncSummary } from './use_sync_summary';

export function SyncOverview(): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { formatRelativeTime } = useFormatters();
  const { isSignInRequired, lastSyncedAt } = useSyncStatus();
  const { icon, color, sentence } = useSyncSummary();
  const now = useCurrentMinute();
  const { engine } = useSession();
  const sync = useMutation({ mutationFn: () => engine.syncAll() });
  return (
    <Card isPadded>
      <View style={styles.row}>
        <View style={styles.icon}>
          <Icon name={icon} size={28} color={color} />
        </View>
        <View aria-live="polite" style={styles.labels}>
          <Text variant="rowTitle">{sentence}</Text>
          {lastSyncedAt ? (
            <Text variant="caption" color="textSecondary">
              Last synced {formatRelativeTime(lastSyncedAt, now)}
            </Text>
          ) : null}
        </View>
      </View>
      {isSignInRequired ? (
        <Button label="Sign in again" onPress={() => navigation.navigate('SignIn')} />
      ) : (
        <Button
          variant="secondary"
          size="compact"
          icon="sync"
          label="Sync now"
          isLoading={sync.isPending}
          onPress={() => sync.mutate()}
        />
      )}
    </Card>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  icon: { padding: spacing.md, borderRadius: radius.pill, backgroundColor: colors.surfaceVariant },
  labels: { flex: 1, gap: 2 },
}));
