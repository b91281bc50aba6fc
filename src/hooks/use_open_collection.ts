import { useQuery } from '@tanstack/react-query';
import { eq } from 'drizzle-orm';
import { useEffect } from 'react';

import { collections } from '@/database/schema/catalogue';
import type { Session } from '@/sync/auth_store';

import { useSession } from './use_session';

/** A viewer who does not watch a collection gets no live hints, so an open one is polled. */
const VIEWER_POLL_INTERVAL_MS = 10_000;

export interface OpenedCollection {
  status: 'loading' | 'ready' | 'notFound' | 'offline';
  retry(): void;
}

async function findStoredCollection(
  { database }: Session,
  collectionId: string,
): Promise<{ isMember: boolean } | null> {
  const [collection] = await database.reader
    .select({ role: collections.role })
    .from(collections)
    .where(eq(collections.id, collectionId));
  return collection ? { isMember: collection.role !== null } : null;
}

/** Resolves as soon as the collection is usable, which is after its first page. */
async function openCollection(
  session: Session,
  collectionId: string,
): Promise<OpenedCollection['status']> {
  const { database, engine } = session;
  const stored = await findStoredCollection(session, collectionId);
  if (stored?.isMember) return 'ready';

  const download = engine.syncCollection(collectionId);
  if (stored) return 'ready';
  const hasSynced = await new Promise<boolean>((resolve) => {
    const unsubscribe = database.subscribeToChanges((change) => {
      if (change.collectionId === collectionId) resolve(true);
    });
    void download.then(resolve).finally(unsubscribe);
  });
  if (await findStoredCollection(session, collectionId)) return 'ready';
  return hasSynced ? 'notFound' : 'offline';
}

/** Downloads a collection that is not on the device, and catches up one that the user only views. */
export function useOpenCollection(collectionId: string): OpenedCollection {
  const session = useSession();
  const { data, isFetching, refetch } = useQuery({
    queryKey: ['openedCollection', collectionId],
    queryFn: () => openCollection(session, collectionId),
    networkMode: 'always',
    gcTime: 0,
    refetchInterval: ({ state }) => state.data === 'ready' && VIEWER_POLL_INTERVAL_MS,
  });

  const { store } = session.engine;
  useEffect(() => {
    if (data !== 'offline') return undefined;
    return store.subscribe((state, previousState) => {
      if (state.lastSyncedAt !== previousState.lastSyncedAt) void refetch();
    });
  }, [data, store, refetch]);

  const status = data === 'ready' || !isFetching ? data : undefined;
  return { status: status ?? 'loading', retry: () => void refetch() };
}
