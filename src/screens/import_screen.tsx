import { type ReactElement, useState } from 'react';

import { discardImport, uploadSpreadsheet, type ImportDraft } from '@/api/imports';
import { ImportFlow } from '@/components/import/import_flow';
import { ImportStart } from '@/components/import/import_start';
import { UploadProgress } from '@/components/transfer/progress_view';
import { useFileUpload } from '@/hooks/use_file_upload';
import { useSession } from '@/hooks/use_session';
import type { ScreenProps } from '@/navigation/screen_props';

export function ImportScreen({ route }: ScreenProps<'Import'>): ReactElement {
  const collectionId = route.params?.collectionId;
  const { api, engine } = useSession();
  const [draft, setDraft] = useState<ImportDraft | null>(null);
  const upload = useFileUpload(async (pickedFile) => {
    setDraft(null);
    // The server also deletes an abandoned upload after a day, so a failure here loses nothing.
    if (draft) discardImport(api, draft.id).catch(() => undefined);
    // Rows are matched against the server's items, which must include the queued edits.
    if (collectionId) await engine.syncCollection(collectionId);
    return uploadSpreadsheet(api, pickedFile, collectionId);
  }, setDraft);

  if (upload.status)
    return <UploadProgress screenTitle="Import" status={upload.status} onCancel={upload.cancel} />;
  if (!draft) return <ImportStart collectionId={collectionId} upload={upload} />;
  return (
    <ImportFlow
      key={draft.id}
      uploadedDraft={draft}
      initialCollectionId={collectionId}
      onChooseAnotherFile={upload.pickAndUpload}
    />
  );
}
