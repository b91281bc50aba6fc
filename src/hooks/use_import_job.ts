import {
  useMutation,
  useQuery,
  useQueryClient,
  type QueryKey,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { hasStatus } from '@/api/api_error';
import { cancelImport, fetchImportState, type ImportState } from '@/api/imports';

import { useBackgroundTransfers } from './use_background_transfers';
import { useSession } from './use_session';

export const JOB_POLL_INTERVAL_MS = 500;

export interface ImportJob {
  /** `undefined` until `follow` is called. */
  state: ImportState | undefined;
  /** Why the state could not be read, or the job not cancelled. */
  error: Error | null;
  follow: (startedState: ImportState) => void;
  cancel: () => void;
}

function getStateKey(id: string | null): QueryKey {
  return ['importState', id];
}

/** Polls an import or a restore until it ends. */
export function useImportState(id: string | null): UseQueryResult<ImportState> {
  const { api } = useSession();
  return useQuery({
    queryKey: getStateKey(id),
    queryFn: () => fetchImportState(api, id ?? ''),
    enabled: id !== null,
    refetchInterval: ({ state }) =>
      state.data?.status === 'running' && !hasStatus(state.error, 404) && JOB_POLL_INTERVAL_MS,
  });
}

/** Follows a job on its screen. If the screen closes first, a toast announces the outcome. */
export function useImportJob(): ImportJob {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const [id, setId] = useState<string | null>(null);
  const query = useImportState(id);

  const runningIdRef = useRef<string | null>(null);
  const runningId = query.data?.status === 'running' ? id : null;
  useEffect(() => {
    runningIdRef.current = runningId;
  }, [runningId]);
  useEffect(
    () => () => {
      if (runningIdRef.current)
        useBackgroundTransfers.getState().watch('importIds', runningIdRef.current);
    },
    [],
  );

  function follow(state: ImportState): void {
    queryClient.setQueryData(getStateKey(state.id), state);
    setId(state.id);
  }
  const cancellation = useMutation({
    mutationFn: () => cancelImport(api, id ?? ''),
    onSuccess: follow,
  });
  return {
    state: query.data,
    error: query.error ?? cancellation.error,
    follow,
    cancel: () => cancellation.mutate(),
  };
}
