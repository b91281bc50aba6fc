import { use, useCallback, useSyncExternalStore } from 'react';

import { useServices } from './use_services';
import { SessionContext } from './use_session';

/** Whether the network is up and, once signed in, the server answered the last request. */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const store = use(SessionContext)?.engine.store;

  const subscribe = useCallback(
    (listener: () => void) => {
      const subscriptions = [network.subscribe(listener), store?.subscribe(listener)];
      return () => subscriptions.forEach((unsubscribe) => unsubscribe?.());
    },
    [network, store],
  );
  return useSyncExternalStore(
    subscribe,
    () => network.isOnline() && (store?.getState().isServerReachable ?? true),
  );
}
