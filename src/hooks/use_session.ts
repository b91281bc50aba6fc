import { createContext, use } from 'react';
import { type StoreApi, useStore } from 'zustand';

import type { AuthState, Session } from '@/sync/auth_store';

export const AuthContext = createContext<StoreApi<AuthState> | null>(null);
export const SessionContext = createContext<Session | null>(null);

export function useAuth(): AuthState {
  const store = use(AuthContext);
  if (store === null) throw new Error('useAuth was called outside SessionProvider.');
  return useStore(store);
}

export function useSession(): Session {
  const session = use(SessionContext);
  if (session === null) throw new Error('useSession was called while signed out.');
  return session;
}
