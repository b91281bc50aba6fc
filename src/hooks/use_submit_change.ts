import { useCallback } from 'react';

import type { SyncEngine } from '@/sync/sync_engine';

import { useSession } from './use_session';

export type SubmitChange = SyncEngine['submit'];

/** The returned function rejects if nothing was saved; show the error with `describeError`. */
export function useSubmitChange(): SubmitChange {
  const { engine } = useSession();
  return useCallback((...parameters) => engine.submit(...parameters), [engine]);
}
