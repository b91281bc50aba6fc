import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { restoreFromDrive } from '@/api/backups';
import { uploadBackup } from '@/api/imports';
import { describeTransferError } from '@/api/transfer_errors';
import { DriveBackupList } from '@/components/backup/drive_backup_list';
import {
  DisconnectDriveButton,
  DriveConnectionCard,
  TOAST_ERRORS,
} from '@/components/backup/drive_connection_card';
import { JobProgress, UploadProgress } from '@/components/transfer/progress_view';
import { ReportView } from '@/components/transfer/report_view';
import { Section } from '@/components/transfer/section';
import { CardList } from '@/components/ui/card';
import { Header } from '@/components/ui/header';
import { ListRow } from '@/components/ui/list_row';
import { Notice } from '@/components/ui/notice';
import { ScrollScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useDriveConnection } from '@/hooks/use_drive';
import { useFileUpload } from '@/hooks/use_file_upload';
import { useImportJob } from '@/hooks/use_import_job';
import { useIsOnline } from '@/hooks/use_is_online';
import { useSession } from '@/hooks/use_session';

const TITLE = 'Restore a backup';

export function RestoreScreen(): ReactElement {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const isDriveConnected = useDriveConnection().data?.status === 'connected';
  const job = useImportJob();
  const upload = useFileUpload((pickedFile) => uploadBackup(api, pickedFile), job.follow);
  const driveRestore = useMutation({
    mutationFn: (fileId: string) => restoreFromDrive(api, fileId),
    onSuccess: job.follow,
    ...TOAST_ERRORS,
  });
  const { state } = job;

  if (upload.status)
    return <UploadProgress screenTitle={TITLE} status={upload.status} onCancel={upload.cancel} />;
  if (state?.status === 'running')
    return <JobProgress screenTitle={TITLE} title="Restoring" job={job} />;
  if (state?.report && state.collectionId) {
    return (
      <ReportView
        screenTitle={TITLE}
        title="Restore complete"
        collectionId={state.collectionId}
        report={state.report}
        isMerge={false}
      />
    );
  }
  const failure = upload.error ? describeTransferError(upload.error) : state?.message;
  return (
    <ScrollScreen header={<Header title={TITLE} />}>
      {failure && <Notice tone="warning" title="Nothing was restored" message={failure} />}
      <Text color="textSecondary">
        A backup comes back as a new, private collection. Nothing that you have now is replaced.
      </Text>
      <Section title="From a file">
        <CardList>
          <ListRow
            icon="folder-zip-outline"
            title="Choose a backup file"
            subtitle="An archive (.zip), or its JSON file without the photos."
            hasChevron
            disabled={!isOnline}
            onPress={upload.pickAndUpload}
          />
        </CardList>
      </Section>
      <Section title="From Google Drive">
        {isDriveConnected ? (
          <DriveBackupList disabled={driveRestore.isPending} onRestore={driveRestore.mutate} />
        ) : (
          <DriveConnectionCard />
        )}
      </Section>
      <DisconnectDriveButton />
    </ScrollScreen>
  );
}
