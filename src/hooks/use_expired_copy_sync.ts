import { useEffect } from 'react';

import { ApiError } from '@/api/api_error';
import { syncExpiredCopies } from '@/sync/feed/expired_copies';

import { useIsOnline } from './use_is_online';
import { useServices } from './use_services';
import { useSession } from './use_session';

const CHECK_INTERVAL_MS = 60_000;

/** A viewer gets no hint about an unpublished collection unless they watch it and are connected. */
export function useExpiredCopySync(): void {
  const { appState } = useServices();
  const { api, database, engine } = useSession();
  const isOnline = useIsOnline();

  useEffect(() => {
    if (!isOnline) return undefined;
    function checkCopies(): void {
      if (!appState.isForeground()) return;
      syncExpiredCopies({ api, database, engine }).catch((error: unknown) => {
        // The next check repeats a failed request.
        if (!(error instanceof ApiError))
          console.warn('Checking viewed collections failed.', error);
      });
    }
    checkCopies();
    const interval = setInterval(checkCopies, CHECK_INTERVAL_MS);
    const unsubscribe = appState.subscribe(checkCopies);
    return () => {
      clearInterval(interval);
      unsubscribe();
    };
  }, [api, appState, database, engine, isOnline]);
}
