import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { MIN_TOUCH_SIZE, spacing } from '@/theme/tokens';

import { useSyncSummary } from './use_sync_summary';

export function SyncIndicator(): ReactElement {
  const navigation = useNavigation();
  const { icon, color, label } = useSyncSummary();
  return (
    <Touchable
      aria-label={`Sync status: ${label}`}
      style={styles.indicator}
      onPress={() => navigation.navigate('SyncStatus')}
    >
      <Icon name={icon} size={18} color={color} />
      <Text
        variant="caption"
        color={color === 'error' ? 'error' : 'textSecondary'}
        maxFontSizeMultiplier={1.5}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  indicator: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
});
