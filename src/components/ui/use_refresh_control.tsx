import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useTheme } from '@/theme/theme';

/** The `refreshControl` of a list. It spins until `refresh` settles. */
export function useRefreshControl(
  refresh: () => Promise<unknown>,
): ReactElement<RefreshControlProps> {
  const { colors } = useTheme();
  const { isPending, mutate } = useMutation({ mutationFn: () => refresh() });
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={() => mutate()}
      tintColor={colors.accentDecoration}
      colors={[colors.accentDecoration]}
      progressBackgroundColor={colors.surface}
    />
  );
}
