import { useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';

import { deleteDraft, readDraft, writeDraft } from '@/database/drafts';

import { useDatabase } from './use_database';

export interface Draft<Value> {
  isLoaded: boolean;
  /** The draft that was stored when the hook mounted. */
  draft: Value | null;
  saveDraft(value: Value): Promise<void>;
  clearDraft(): Promise<void>;
}

/** An editor still works without its draft, and saving reports a full disk itself. */
function reportDraftError(error: unknown): void {
  console.warn('The draft could not be stored.', error);
}

/** Keeps an editor's input, as JSON, across the app being killed. */
export function useDraft<Value>(key: string): Draft<Value> {
  const { reader } = useDatabase();
  const query = useQuery({
    queryKey: ['draft', key],
    queryFn: () => readDraft<Value>(reader, key),
    networkMode: 'always',
    staleTime: 'static',
    gcTime: 0,
  });

  return {
    isLoaded: !query.isPending,
    draft: query.data ?? null,
    saveDraft: useCallback(
      (value) => writeDraft(reader, key, value).catch(reportDraftError),
      [reader, key],
    ),
    clearDraft: useCallback(() => deleteDraft(reader, key).catch(reportDraftError), [reader, key]),
  };
}
