import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { describeError } from '@/api/error_messages';
import { EmptyState } from '@/components/ui/empty_state';
import { ErrorState } from '@/components/ui/error_state';
import { Skeleton, type SkeletonVariant } from '@/components/ui/skeleton';
import { useIsOnline } from '@/hooks/use_is_online';

interface ServerQueryStateProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'error'> & { refetch: () => unknown };
  /** Says what a connection is needed for. */
  offlineMessage: string;
  skeleton?: SkeletonVariant;
  children: (data: Data) => ReactNode;
}

/** `QueryState` for data that only the server has. */
export function ServerQueryState<Data>({
  query,
  offlineMessage,
  skeleton,
  children,
}: ServerQueryStateProps<Data>): ReactNode {
  const isOnline = useIsOnline();
  if (query.data !== undefined) return children(query.data);
  if (!isOnline) {
    return <EmptyState illustration="offline" title="You’re offline" message={offlineMessage} />;
  }
  if (query.error) {
    return <ErrorState message={describeError(query.error)} onRetry={query.refetch} />;
  }
  return <Skeleton variant={skeleton} />;
}
