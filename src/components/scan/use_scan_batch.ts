import { useQueries } from '@tanstack/react-query';
import { useEffect, useRef, useState } from 'react';

import { ApiError } from '@/api/api_error';
import { lookUpProduct } from '@/api/lookup';
import type { Change } from '@/database/change';
import type { LocatedItem } from '@/database/queries/container_paths';
import { readItemsByBarcode } from '@/database/queries/items';
import { useDatabaseQuery } from '@/hooks/use_database_query';
import type { Draft } from '@/hooks/use_draft';
import { useIsOnline } from '@/hooks/use_is_online';
import { useSession } from '@/hooks/use_session';

import { addScan, type ScanEntry } from './scan_batch';
import type { ScanTarget } from './use_single_scan';

/** Scanning a shelf outruns the sources' rate limits, so a refused lookup is repeated. */
const LOOKUP_RETRY_DELAY_MS = 15_000;

export interface ResolvedEntry extends ScanEntry {
  status: 'owned' | 'found' | 'notFound' | 'lookingUp' | 'unavailable';
  /** The item that gains the quantity instead of a new one being created. */
  match: LocatedItem | null;
}

export interface ScanBatch {
  /** The latest scan first. */
  entries: ResolvedEntry[];
  /** False while it is not yet known whether the collection has each code. */
  areMatchesLoaded: boolean;
  addCode(code: string): void;
  updateEntry(code: string, properties: Partial<ScanEntry>): void;
  removeEntry(code: string): void;
  /** Commits `changes` and deletes the draft in one transaction. */
  save(changes: Change[]): Promise<void>;
}

export function getScanDraftKey(containerId: string): string {
  return `scan:${containerId}`;
}

/** By code; `null` when the collection has none. A match in the target container is preferred. */
function useMatches(
  { collectionId, containerId }: ScanTarget,
  codes: string[],
): Record<string, LocatedItem | null> {
  const query = useDatabaseQuery({
    queryKey: ['scanMatches', containerId, codes],
    collectionId,
    keepsPreviousData: true,
    isAffectedBy: (change) => change.itemIds.length > 0,
    async read(reader) {
      const matchesByCode: Record<string, LocatedItem | null> = {};
      for (const code of codes) {
        const items = await readItemsByBarcode(reader, collectionId, code);
        matchesByCode[code] =
          items.find((item) => item.containerId === containerId) ?? items[0] ?? null;
      }
      return matchesByCode;
    },
  });
  return query.data ?? {};
}

/** The review list of a continuous scan. It is kept in `draft`, which must be loaded. */
export function useScanBatch(target: ScanTarget, draft: Draft<ScanEntry[]>): ScanBatch {
  const { api, engine } = useSession();
  const isSavingRef = useRef(false);
  const isOnline = useIsOnline();
  const [entries, setEntries] = useState(draft.draft ?? []);
  const { saveDraft, clearDraft } = draft;
  useEffect(() => {
    // A lookup that ends during the save must not bring the draft back.
    if (isSavingRef.current) return;
    void (entries.length > 0 ? saveDraft(entries) : clearDraft());
  }, [entries, saveDraft, clearDraft]);

  function updateEntry(code: string, properties: Partial<ScanEntry>): void {
    setEntries((current) =>
      current.map((entry) => (entry.code === code ? { ...entry, ...properties } : entry)),
    );
  }

  const matches = useMatches(target, entries.map(({ code }) => code).sort());
  const lookups = useQueries({
    queries: entries.map(({ code, product }) => ({
      queryKey: ['productLookup', code],
      async queryFn() {
        const result = await lookUpProduct(api, code);
        updateEntry(code, { product: result });
        return result;
      },
      enabled: isOnline && matches[code] === null && product === undefined,
      networkMode: 'always' as const,
      staleTime: 0,
      gcTime: 0,
      retry: (_count: number, error: Error) =>
        !(error instanceof ApiError && error.code === 'lookup_disabled'),
      retryDelay: LOOKUP_RETRY_DELAY_MS,
    })),
  });

  function getStatus({ code, product }: ScanEntry, index: number): ResolvedEntry['status'] {
    if (matches[code]) return 'owned';
    if (product !== undefined) return product ? 'found' : 'notFound';
    return isOnline && !lookups[index]?.failureCount ? 'lookingUp' : 'unavailable';
  }

  async function save(changes: Change[]): Promise<void> {
    isSavingRef.current = true;
    try {
      await engine.submit(target.collectionId, changes, {
        draftKey: getScanDraftKey(target.containerId),
      });
    } catch (error) {
      isSavingRef.current = false;
      throw error;
    }
  }

  return {
    save,
    entries: entries.map((entry, index) => ({
      ...entry,
      status: getStatus(entry, index),
      match: matches[entry.code] ?? null,
    })),
    areMatchesLoaded: entries.every(({ code }) => code in matches),
    addCode: (code) => setEntries((current) => addScan(current, code)),
    updateEntry,
    removeEntry: (code) => setEntries((current) => current.filter((entry) => entry.code !== code)),
  };
}
