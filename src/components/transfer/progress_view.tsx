import type { ReactElement } from 'react';

import { describeTransferError } from '@/api/transfer_errors';
import { Button } from '@/components/ui/button';
import { EmptyState } from '@/components/ui/empty_state';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { ProgressBar } from '@/components/ui/progress_bar';
import { ScrollScreen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import type { UploadStatus } from '@/hooks/use_file_upload';
import type { ImportJob } from '@/hooks/use_import_job';

interface ProgressViewProps {
  screenTitle: string;
  title: string;
  message: string;
  progress: number | undefined;
  error?: Error | null;
  onCancel: () => void;
}

function ProgressView({
  screenTitle,
  title,
  message,
  progress,
  error,
  onCancel,
}: ProgressViewProps): ReactElement {
  return (
    <ScrollScreen
      header={<Header title={screenTitle} />}
      footer={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      {error && <Notice tone="warning" message={describeTransferError(error)} />}
      <EmptyState illustration="box" title={title} message={message}>
        <ProgressBar label={title} progress={progress} />
        <Text variant="label" color="textSecondary" align="center">
          {progress === undefined ? 'One moment' : `${Math.floor(progress * 100)}%`}
        </Text>
      </EmptyState>
    </ScrollScreen>
  );
}

interface UploadProgressProps {
  screenTitle: string;
  status: UploadStatus;
  onCancel: () => void;
}

export function UploadProgress({ status, ...props }: UploadProgressProps): ReactElement {
  const isSent = status.progress >= 1;
  return (
    <ProgressView
      {...props}
      title={isSent ? 'Reading your file' : 'Sending your file'}
      message={status.fileName}
      progress={isSent ? undefined : status.progress}
    />
  );
}

interface JobProgressProps {
  screenTitle: string;
  title: string;
  job: ImportJob;
}

export function JobProgress({ job, ...props }: JobProgressProps): ReactElement {
  return (
    <ProgressView
      {...props}
      message="You can leave this screen. Nothing changes until everything is in."
      progress={job.state?.progress}
      error={job.error}
      onCancel={job.cancel}
    />
  );
}
