import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { DRIVE_RETURN_URL } from '@domain/drive';

import { ApiError } from '@/api/api_error';
import * as backupsApi from '@/api/backups';
import type { BackupState, DriveBackup, DriveConnection } from '@/api/backups';

import { useBackgroundTransfers } from './use_background_transfers';
import { JOB_POLL_INTERVAL_MS } from './use_import_job';
import { useIsOnline } from './use_is_online';
import { useServices } from './use_services';
import { useSession } from './use_session';

type Action<Input = void> = UseMutationResult<unknown, Error, Input>;

export function useDriveConnection(): UseQueryResult<DriveConnection> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['drive', 'connection'],
    queryFn: () => backupsApi.fetchDriveConnection(api),
    enabled: useIsOnline(),
  });
}

export function useDriveBackups(): UseQueryResult<DriveBackup[]> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['drive', 'backups'],
    queryFn: () => backupsApi.fetchDriveBackups(api),
    enabled: useIsOnline(),
  });
}

/** Polls while an export runs. */
export function useBackupState(collectionId: string): UseQueryResult<BackupState> {
  const { api } = useSession();
  return useQuery({
    queryKey: ['drive', 'backup', collectionId],
    queryFn: () => backupsApi.fetchBackupState(api, collectionId),
    enabled: useIsOnline(),
    refetchInterval: ({ state }) =>
      state.data?.logs[0]?.status === 'running' && JOB_POLL_INTERVAL_MS,
  });
}

export function useRefreshDrive(): () => Promise<void> {
  const queryClient = useQueryClient();
  return useCallback(() => queryClient.invalidateQueries({ queryKey: ['drive'] }), [queryClient]);
}

function useDriveAction<Input = void>(run: (input: Input) => Promise<unknown>): Action<Input> {
  const refresh = useRefreshDrive();
  return useMutation({ mutationFn: run, onSettled: () => refresh() });
}

/** Closing Google's page changes nothing and is not an error. */
export function useConnectDrive(): Action {
  const { api } = useSession();
  const { authorizationBrowser } = useServices();
  return useDriveAction(async () => {
    const url = await backupsApi.fetchAuthorizationUrl(api);
    const returnUrl = await authorizationBrowser.authorize(url, DRIVE_RETURN_URL);
    if (returnUrl === null) return;
    const { searchParams } = new URL(returnUrl);
    const code = searchParams.get('code');
    if (!code) throw new ApiError(0, 'drive_access_denied', 'The consent page returned no code.');
    await backupsApi.connectDrive(api, { code, state: searchParams.get('state') ?? '' });
  });
}

export function useDisconnectDrive(): Action {
  const { api } = useSession();
  return useDriveAction(() => backupsApi.disconnectDrive(api));
}

export function useSetWeeklyBackup(collectionId: string): Action<boolean> {
  const { api } = useSession();
  return useDriveAction((isWeekly: boolean) =>
    backupsApi.setWeeklyBackup(api, collectionId, isWeekly),
  );
}

/** Sends the queued edits first, so that the backup has them. */
export function useStartDriveExport(collectionId: string): Action {
  const { api, engine } = useSession();
  const refresh = useRefreshDrive();
  const watch = useBackgroundTransfers((state) => state.watch);
  return useMutation({
    async mutationFn() {
      await engine.syncCollection(collectionId);
      await backupsApi.startDriveExport(api, collectionId);
      await refresh();
      watch('exportIds', collectionId);
    },
  });
}

export function useCancelDriveExport(collectionId: string): Action {
  const { api } = useSession();
  const unwatch = useBackgroundTransfers((state) => state.unwatch);
  return useDriveAction(() => {
    unwatch('exportIds', collectionId);
    return backupsApi.cancelDriveExport(api, collectionId);
  });
}
