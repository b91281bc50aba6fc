import { useInfiniteQuery, type UseInfiniteQueryResult } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchActivityPage } from '@/api/activity';
import type { Activity } from '@domain/activity';

import { useIsOnline } from './use_is_online';
import { useSession } from './use_session';
import { useSyncStatus } from './use_sync_status';

/** The history of a collection or of one item, from the server. It reloads after every sync. */
export function useActivity(
  collectionId: string,
  itemId?: string,
): UseInfiniteQueryResult<Activity[]> {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const { lastSyncedAt } = useSyncStatus();
  const query = useInfiniteQuery({
    queryKey: ['activity', collectionId, itemId],
    queryFn: ({ pageParam }) => fetchActivityPage(api, collectionId, { itemId, cursor: pageParam }),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.cursor,
    select: (data) => data.pages.flatMap((page) => page.activities),
    enabled: isOnline,
    networkMode: 'always',
    retry: false,
  });

  const { refetch } = query;
  useEffect(() => {
    if (isOnline) void refetch();
  }, [isOnline, lastSyncedAt, refetch]);

  return query;
}
