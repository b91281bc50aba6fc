import { type ReactElement, useEffect } from 'react';

import { hasStatus } from '@/api/api_error';
import { describeExportFailure } from '@/api/transfer_errors';
import { showErrorToast, showToast } from '@/components/ui/toast';
import { useBackgroundTransfers } from '@/hooks/use_background_transfers';
import { useBackupState, useRefreshDrive } from '@/hooks/use_drive';
import { useFormatters } from '@/hooks/use_formatters';
import { useImportState } from '@/hooks/use_import_job';
import { useSession } from '@/hooks/use_session';

/** Announces the outcome of background imports and exports. Mounted once while a user is signed in. */
export function TransferEffects(): ReactElement {
  const { importIds, exportIds } = useBackgroundTransfers();
  return (
    <>
      {importIds.map((id) => (
        <ImportWatcher key={id} id={id} />
      ))}
      {exportIds.map((id) => (
        <ExportWatcher key={id} collectionId={id} />
      ))}
    </>
  );
}

function ImportWatcher({ id }: { id: string }): null {
  const { engine } = useSession();
  const { formatCount } = useFormatters();
  const unwatch = useBackgroundTransfers((state) => state.unwatch);
  const { data: state, error } = useImportState(id);
  const hasEnded = hasStatus(error, 404) || (state !== undefined && state.status !== 'running');

  useEffect(() => {
    if (!hasEnded) return;
    unwatch('importIds', id);
    if (state?.message) showErrorToast(`Nothing was imported. ${state.message}`);
    if (!state?.report) return;
    showToast(`${formatCount(state.report.newCount + state.report.changedCount, 'item')} imported`);
    void engine.syncAll();
  }, [engine, formatCount, hasEnded, id, state, unwatch]);
  return null;
}

function ExportWatcher({ collectionId }: { collectionId: string }): null {
  const refresh = useRefreshDrive();
  const unwatch = useBackgroundTransfers((state) => state.unwatch);
  const { data, error } = useBackupState(collectionId);
  const log = data?.logs[0];
  const hasEnded = hasStatus(error, 404) || (data !== undefined && log?.status !== 'running');

  useEffect(() => {
    if (!hasEnded) return;
    unwatch('exportIds', collectionId);
    if (log?.status === 'ok') showToast('Saved to Google Drive');
    if (log?.status !== 'failed') return;
    showErrorToast(`Export failed. ${describeExportFailure(log)}`);
    void refresh();
  }, [collectionId, hasEnded, log, refresh, unwatch]);
  return null;
}
