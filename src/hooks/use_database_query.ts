import {
  keepPreviousData,
  type QueryKey,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';

import type { DataChange } from '@/database/data_change';
import type { Queryable } from '@/database/database';

import { useDatabase } from './use_database';

/** SQLite answers without a network, and a result stays fresh until a `DataChange` affects it. */
export const DATABASE_QUERY_OPTIONS = {
  networkMode: 'always',
  staleTime: Infinity,
  gcTime: 30_000,
  retry: false,
} as const;

export interface DatabaseQueryOptions {
  queryKey: QueryKey;
  /** Limits `isAffectedBy` to the changes of this collection. */
  collectionId?: string;
  isAffectedBy: (change: DataChange) => boolean;
  isEnabled?: boolean;
  /** Shows the previous key's result while a new key loads. */
  keepsPreviousData?: boolean;
}

/** For reads outside a query, such as the ids of "select all". */
export function useReader(): Queryable {
  return useDatabase().reader;
}

/** A read of the device database that `useQueryRefresh` repeats after a change that affects it. */
export function useDatabaseQuery<Data>(
  options: DatabaseQueryOptions & { read: (reader: Queryable) => Promise<Data> },
): UseQueryResult<Data> {
  const reader = useReader();
  return useQuery({
    ...DATABASE_QUERY_OPTIONS,
    queryKey: options.queryKey,
    queryFn: () => options.read(reader),
    enabled: options.isEnabled,
    placeholderData: options.keepsPreviousData ? keepPreviousData : undefined,
    meta: { collectionId: options.collectionId, isAffectedBy: options.isAffectedBy },
  });
}
