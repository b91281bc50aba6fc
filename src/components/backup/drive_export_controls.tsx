import type { ReactElement } from 'react';

import { describeTransferError } from '@/api/transfer_errors';
import { Button } from '@/components/ui/button';
import { Divider } from '@/components/ui/divider';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress_bar';
import { SwitchRow } from '@/components/ui/switch_row';
import { Text } from '@/components/ui/text';
import {
  useBackupState,
  useCancelDriveExport,
  useSetWeeklyBackup,
  useStartDriveExport,
} from '@/hooks/use_drive';
import { useFormatters } from '@/hooks/use_formatters';
import { useIsOnline } from '@/hooks/use_is_online';
import { useLastExportTime } from '@/hooks/use_last_export_time';

import { TOAST_ERRORS } from './drive_connection_card';

export function DriveExportControls({ collectionId }: { collectionId: string }): ReactElement {
  const isOnline = useIsOnline();
  const { data: state, error, refetch } = useBackupState(collectionId);
  const exportStart = useStartDriveExport(collectionId);
  const cancellation = useCancelDriveExport(collectionId);
  const weeklyChange = useSetWeeklyBackup(collectionId);
  const runningLog = state?.logs.find((log) => log.status === 'running');

  if (!state && error) {
    return (
      <Notice
        tone="warning"
        message={describeTransferError(error)}
        action={{ label: 'Try again', onPress: refetch }}
      />
    );
  }
  return (
    <>
      {runningLog ? (
        <>
          <Text variant="label">Exporting: {Math.floor(runningLog.progress * 100)}%</Text>
          <ProgressBar label="Exporting" progress={runningLog.progress} />
          <Button
            variant="secondary"
            label="Cancel export"
            disabled={!isOnline}
            onPress={() => cancellation.mutate(undefined, TOAST_ERRORS)}
          />
        </>
      ) : (
        <Button
          label="Export now"
          icon="cloud-upload-outline"
          disabled={!isOnline || !state}
          isLoading={exportStart.isPending}
          onPress={() => exportStart.mutate(undefined, TOAST_ERRORS)}
        />
      )}
      <Divider />
      <SwitchRow
        label="Back up every week"
        description="Only when something has changed."
        value={weeklyChange.isPending ? weeklyChange.variables : (state?.isWeekly ?? false)}
        disabled={!isOnline || !state}
        onValueChange={(isWeekly) => weeklyChange.mutate(isWeekly, TOAST_ERRORS)}
      />
    </>
  );
}

export function LastExportLine({ collectionId }: { collectionId: string }): ReactElement {
  const { formatRelativeTime } = useFormatters();
  const exportedAt = useLastExportTime(collectionId);
  return (
    <Text color="textSecondary">
      {exportedAt
        ? `Last export to Drive: ${formatRelativeTime(exportedAt)}`
        : 'Keep a copy of everything, wherever you like.'}
    </Text>
  );
}
