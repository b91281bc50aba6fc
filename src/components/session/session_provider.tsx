import { useQueryClient } from '@tanstack/react-query';
import { Fragment, type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/hooks/use_services';
import { AuthContext, SessionContext } from '@/hooks/use_session';
import { createAuthStore } from '@/sync/auth_store';

/** Restores the stored session. Its children and all cached queries belong to one account. */
export function SessionProvider({ children }: { children: ReactNode }): ReactElement {
  const services = useServices();
  const queryClient = useQueryClient();
  const [store] = useState(() => createAuthStore(services));
  const session = useStore(store, (state) => state.session);

  useEffect(() => {
    const unsubscribe = store.subscribe((state, previousState) => {
      if (state.session?.database !== previousState.session?.database) queryClient.clear();
    });
    void store.getState().restore();
    return () => {
      unsubscribe();
      void store.getState().close();
    };
  }, [store, queryClient]);

  return (
    <AuthContext value={store}>
      <SessionContext value={session}>
        <Fragment key={session?.user.email}>{children}</Fragment>
      </SessionContext>
    </AuthContext>
  );
}
