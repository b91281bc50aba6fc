import type { ReactElement } from 'react';
import type { RefreshControlProps } from 'react-native';

import { useSession } from '@/hooks/use_session';

import { useRefreshControl } from './use_refresh_control';

/** The `refreshControl` of a list: syncs one collection, or all of them. */
export function useSyncRefreshControl(collectionId?: string): ReactElement<RefreshControlProps> {
  const { engine } = useSession();
  return useRefreshControl(() =>
    collectionId ? engine.syncCollection(collectionId) : engine.syncAll(),
  );
}
