import type { ReactNode } from 'react';

import { ErrorState } from './error_state';
import { Skeleton, type SkeletonVariant } from './skeleton';

interface QueryStateProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch: () => unknown };
  skeleton?: SkeletonVariant;
  children: (data: Data) => ReactNode;
}

/** Renders a query's data, or its loading or error state. Data outlives a failed refetch. */
export function QueryState<Data>({ query, skeleton, children }: QueryStateProps<Data>): ReactNode {
  if (query.data !== undefined) return children(query.data);
  if (query.error) {
    return <ErrorState message="This could not be loaded." onRetry={() => query.refetch()} />;
  }
  return <Skeleton variant={skeleton} />;
}
