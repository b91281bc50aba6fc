import { useCallback, useState } from 'react';

import { useSession } from './use_session';

export interface Refresh {
  isRefreshing: boolean;
  refresh(): Promise<void>;
}

/** Pull to refresh, for one collection or for all. A failure shows in the sync status. */
export function useRefresh(collectionId?: string): Refresh {
  const { engine } = useSession();
  const [isRefreshing, setIsRefreshing] = useState(false);

  const refresh = useCallback(async () => {
    setIsRefreshing(true);
    await (collectionId === undefined ? engine.syncAll() : engine.syncCollection(collectionId));
    setIsRefreshing(false);
  }, [engine, collectionId]);

  return { isRefreshing, refresh };
}
