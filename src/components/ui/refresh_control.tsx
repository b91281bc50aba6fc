import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useRefresh } from '@/hooks/use_refresh';
import { useTheme } from '@/theme/theme';

/** The `refreshControl` of a list: syncs one collection, or all of them. */
export function useSyncRefreshControl(collectionId?: string): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { isRefreshing, refresh } = useRefresh(collectionId);
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={refresh}
      tintColor={colors.accentDecoration}
      colors={[colors.accentDecoration]}
      progressBackgroundColor={colors.surface}
    />
  );
}
