import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import {
  previewImport,
  type ColumnRule,
  type ImportDraft,
  type PreviewRequest,
  type ReadOptions,
} from '@/api/imports';

import { useSession } from './use_session';

export interface ImportDraftEditor {
  /** The last preview. While `isUpdating`, it predates `mapping`. */
  draft: ImportDraft;
  mapping: ColumnRule[];
  collectionId: string | undefined;
  readOptions: ReadOptions;
  isEdited: boolean;
  isUpdating: boolean;
  /** Whether the server is proposing a new mapping, which will replace `mapping`. */
  isProposing: boolean;
  error: Error | null;
  retry: () => void;
  setMapping: (mapping: ColumnRule[]) => void;
  setCollectionId: (collectionId: string | undefined) => void;
  setReadOptions: (readOptions: ReadOptions) => void;
}

/** The user's changes to an uploaded file's mapping, and the server's preview of them. */
export function useImportDraft(
  uploadedDraft: ImportDraft,
  initialCollectionId?: string,
): ImportDraftEditor {
  const { api } = useSession();
  const [request, setRequest] = useState<PreviewRequest | null>(null);
  const [readOptions, setReadOptions] = useState<ReadOptions>({});
  const query = useQuery({
    queryKey: ['importPreview', uploadedDraft.id, request],
    queryFn: ({ signal }) =>
      request ? previewImport(api, uploadedDraft.id, request, signal) : uploadedDraft,
    placeholderData: keepPreviousData,
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });
  // A failed request has no data, and the form stays on the last preview that succeeded.
  const [draft, setDraft] = useState(uploadedDraft);
  if (query.data && query.data !== draft) setDraft(query.data);

  const collectionId = request ? request.collectionId : initialCollectionId;
  const isUpdating = request !== null && query.isFetching;
  return {
    draft,
    mapping: request?.columnMapping ?? draft.columnMapping,
    collectionId,
    readOptions,
    isEdited: request !== null,
    isUpdating,
    isProposing: isUpdating && !request.columnMapping,
    error: query.error,
    retry: () => void query.refetch(),
    setMapping: (columnMapping) => setRequest({ collectionId, columnMapping }),
    setCollectionId: (newCollectionId) => setRequest({ collectionId: newCollectionId }),
    setReadOptions(newOptions) {
      setReadOptions(newOptions);
      setRequest({ collectionId, readOptions: newOptions });
    },
  };
}
