import {
  keepPreviousData,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

import { listPublicCollections, type PublicCollection } from '@/api/public_collections';

import { useIsOnline } from './use_is_online';
import { useSession } from './use_session';

export const PUBLIC_COLLECTIONS_KEY = ['publicCollections'];

export type PublicScope = 'all' | 'watched';

export function usePublicCollections(
  query: string,
  scope: PublicScope,
): UseInfiniteQueryResult<PublicCollection[]> {
  const { api } = useSession();
  return useInfiniteQuery({
    queryKey: [...PUBLIC_COLLECTIONS_KEY, scope, query],
    queryFn: ({ pageParam, signal }) =>
      listPublicCollections(api, { query, scope, cursor: pageParam }, signal),
    initialPageParam: undefined as string | undefined,
    getNextPageParam: (page) => page.nextCursor,
    select: ({ pages }) => pages.flatMap((page) => page.collections),
    placeholderData: keepPreviousData,
    enabled: useIsOnline(),
  });
}
