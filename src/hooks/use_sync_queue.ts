import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import type { Queryable } from '@/database/database';
import {
  type ChangeSummary,
  getProblem,
  listProblems,
  listQueuedChanges,
  type SyncProblem,
} from '@/sync/problems';

import { useSession } from './use_session';

export interface ProblemActions {
  /** Reapplies a conflict, confirms a deletion, or sends a rejected change again. */
  retry(problemId: string): Promise<void>;
  discard(problemId: string): Promise<void>;
}

function useQueueQuery<Result>(
  key: (string | undefined)[],
  read: (database: Queryable) => Promise<Result>,
): UseQueryResult<Result> {
  const { database, engine } = useSession();
  const query = useQuery({
    queryKey: ['syncQueue', ...key],
    queryFn: () => read(database.reader),
    networkMode: 'always',
    gcTime: 0,
  });

  const { refetch } = query;
  useEffect(
    () =>
      engine.store.subscribe((state, previousState) => {
        if (state.queueVersion !== previousState.queueVersion) void refetch();
      }),
    [engine, refetch],
  );
  return query;
}

export function useQueuedChanges(): UseQueryResult<ChangeSummary[]> {
  return useQueueQuery(['queued'], listQueuedChanges);
}

export function useSyncProblems(): UseQueryResult<SyncProblem[]> {
  return useQueueQuery(['problems'], listProblems);
}

export function useSyncProblem(problemId: string | undefined): UseQueryResult<SyncProblem | null> {
  return useQueueQuery(['problem', problemId], async (database) =>
    problemId === undefined ? null : getProblem(database, problemId),
  );
}

export function useProblemActions(): ProblemActions {
  const { engine } = useSession();
  return useMemo(
    () => ({
      retry: (problemId) => engine.retryProblem(problemId),
      discard: (problemId) => engine.discardProblem(problemId),
    }),
    [engine],
  );
}
