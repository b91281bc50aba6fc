import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';

import { commitImport, type ImportDraft } from '@/api/imports';
import { describeTransferError } from '@/api/transfer_errors';
import { JobProgress } from '@/components/transfer/progress_view';
import { ReportView } from '@/components/transfer/report_view';
import { Button } from '@/components/ui/button';
import { Header } from '@/components/ui/header';
import { Notice } from '@/components/ui/notice';
import { ScrollScreen } from '@/components/ui/screen';
import { showErrorToast } from '@/components/ui/toast';
import { useUnsavedChangesGuard } from '@/components/ui/use_unsaved_changes_guard';
import { useFormatters } from '@/hooks/use_formatters';
import { useImportDraft } from '@/hooks/use_import_draft';
import { useImportJob } from '@/hooks/use_import_job';
import { useIsOnline } from '@/hooks/use_is_online';
import { useSession } from '@/hooks/use_session';

import { ImportReview } from './import_review';

interface ImportFlowProps {
  uploadedDraft: ImportDraft;
  initialCollectionId: string | undefined;
  onChooseAnotherFile: () => void;
}

/** An uploaded file's review, progress and report. A failed or cancelled job returns to the review. */
export function ImportFlow({
  uploadedDraft,
  initialCollectionId,
  onChooseAnotherFile,
}: ImportFlowProps): ReactElement {
  const { api } = useSession();
  const isOnline = useIsOnline();
  const { formatCount } = useFormatters();
  const editor = useImportDraft(uploadedDraft, initialCollectionId);
  const [collectionName, setCollectionName] = useState(uploadedDraft.collectionName);
  const job = useImportJob();
  const { draft, mapping, collectionId } = editor;
  const commit = useMutation({
    mutationFn: () =>
      commitImport(api, draft.id, {
        columnMapping: mapping,
        ...(collectionId ? { collectionId } : { collectionName }),
      }),
    onSuccess: job.follow,
    onError: (error) => showErrorToast(describeTransferError(error)),
  });
  const { state } = job;
  const isEdited = editor.isEdited || collectionName !== uploadedDraft.collectionName;
  useUnsavedChangesGuard(isEdited && state?.status !== 'running' && state?.status !== 'completed');

  if (state?.status === 'running')
    return <JobProgress screenTitle="Import" title="Importing" job={job} />;
  if (state?.report && state.collectionId) {
    return (
      <ReportView
        screenTitle="Import"
        title="Import complete"
        collectionId={state.collectionId}
        report={state.report}
        isMerge={collectionId !== undefined}
      />
    );
  }

  const { report, problems } = draft.preview;
  const itemCount = report.newCount + report.changedCount;
  const hasDestination = collectionId !== undefined || collectionName.trim() !== '';
  const isReady =
    isOnline && hasDestination && !editor.error && problems.length === 0 && itemCount > 0;
  return (
    <ScrollScreen
      header={
        <Header
          title="Import"
          actions={
            <Button
              variant="text"
              size="compact"
              label="Change file"
              onPress={onChooseAnotherFile}
            />
          }
        />
      }
      footer={
        <Button
          label={itemCount > 0 ? `Import ${formatCount(itemCount, 'item')}` : 'Already up to date'}
          disabled={!isReady || editor.isUpdating}
          isLoading={editor.isUpdating || commit.isPending}
          onPress={() => commit.mutate()}
        />
      }
    >
      {state?.message && (
        <Notice tone="warning" title="Nothing was imported" message={state.message} />
      )}
      <ImportReview
        editor={editor}
        collectionName={collectionName}
        onChangeCollectionName={setCollectionName}
      />
    </ScrollScreen>
  );
}
