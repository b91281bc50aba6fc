import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';

import type { DownloadProgress, SyncState } from '@/sync/sync_store';

import { useIsOnline } from './use_is_online';
import { useSession } from './use_session';

export interface SyncStatus extends Pick<
  SyncState,
  'queuedCount' | 'problemCount' | 'isSignInRequired' | 'lastSyncedAt' | 'errorMessage'
> {
  state: 'synced' | 'sending' | 'downloading' | 'offline' | 'signInRequired' | 'needsAttention';
}

function getStatusState(state: SyncState, isOnline: boolean): SyncStatus['state'] {
  if (state.isSignInRequired) return 'signInRequired';
  if (state.problemCount > 0) return 'needsAttention';
  if (!isOnline) return 'offline';
  if (state.errorMessage !== null) return 'needsAttention';
  if (state.queuedCount > 0) return 'sending';
  return state.isFirstSync || Object.keys(state.downloads).length > 0 ? 'downloading' : 'synced';
}

export function useSyncStatus(): SyncStatus {
  const isOnline = useIsOnline();
  return useStore(
    useSession().engine.store,
    useShallow((state) => ({
      state: getStatusState(state, isOnline),
      queuedCount: state.queuedCount,
      problemCount: state.problemCount,
      isSignInRequired: state.isSignInRequired,
      lastSyncedAt: state.lastSyncedAt,
      errorMessage: state.errorMessage,
    })),
  );
}

/** True while an empty list of collections may only mean that the first sync is under way. */
export function useIsFirstSync(): boolean {
  const isOnline = useIsOnline();
  return useStore(useSession().engine.store, (state) => state.isFirstSync) && isOnline;
}

/** `null` once the whole collection is on the device. */
export function useDownloadProgress(collectionId: string): DownloadProgress | null {
  return useStore(
    useSession().engine.store,
    useShallow((state) => state.downloads[collectionId] ?? null),
  );
}
