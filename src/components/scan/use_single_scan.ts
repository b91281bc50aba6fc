import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';

import { describeError } from '@/api/error_messages';
import { lookUpProduct, type Product } from '@/api/lookup';
import { showErrorToast, showToast } from '@/components/ui/toast';
import type { LocatedItem } from '@/database/queries/container_paths';
import { readItemsByBarcode } from '@/database/queries/items';
import { useIsOnline } from '@/hooks/use_is_online';
import { useSession } from '@/hooks/use_session';
import type { RootStackParams } from '@/navigation/route_params';

import { buildPrefill } from './prefill';
import { describeLookupError, NO_DETAILS_FOUND } from './scan_text';

export type ScanTarget = NonNullable<RootStackParams['Scan']>;

export type ScanResult = { code: string } & (
  | { stage: 'matched'; matches: LocatedItem[] }
  | { stage: 'lookingUp' }
  | { stage: 'offline' }
  | { stage: 'failed'; message: string }
);

export interface SingleScan {
  /** Stays set while the sheet closes. */
  result: ScanResult | null;
  isOpen: boolean;
  /** Lists the items that carry `code`, or looks it up when there is none. */
  checkCode(code: string): Promise<void>;
  lookUpCode(code: string): Promise<void>;
  addWithoutDetails(code: string): void;
  /** For a code that other items already carry. */
  addAsNewItem(code: string): void;
  close(): void;
}

export function useSingleScan(target: ScanTarget): SingleScan {
  const navigation = useNavigation();
  const { api, database } = useSession();
  const isOnline = useIsOnline();
  const [result, setResult] = useState<ScanResult | null>(null);
  const [isOpen, setIsOpen] = useState(false);
  const requestRef = useRef<AbortController>(null);
  useEffect(() => () => requestRef.current?.abort(), []);

  /** Supersedes the step that is under way. */
  function startRequest(): AbortSignal {
    requestRef.current?.abort();
    requestRef.current = new AbortController();
    return requestRef.current.signal;
  }

  function showResult(newResult: ScanResult): void {
    setResult(newResult);
    setIsOpen(true);
  }

  function close(): void {
    requestRef.current?.abort();
    setIsOpen(false);
  }

  function openEditor(code: string, product: Product | null): void {
    close();
    const params: RootStackParams['ItemEditor'] = {
      ...target,
      prefill: buildPrefill(code, product),
    };
    navigation.dispatch(StackActions.replace('ItemEditor', params));
  }

  async function lookUpCode(code: string): Promise<void> {
    const signal = startRequest();
    showResult({ code, stage: 'lookingUp' });
    try {
      const product = await lookUpProduct(api, code, signal);
      if (signal.aborted) return;
      if (!product) showToast(NO_DETAILS_FOUND);
      openEditor(code, product);
    } catch (error) {
      if (!signal.aborted)
        showResult({ code, stage: 'failed', message: describeLookupError(error) });
    }
  }

  async function checkCode(code: string): Promise<void> {
    const signal = startRequest();
    try {
      const matches = await readItemsByBarcode(database.reader, target.collectionId, code);
      if (signal.aborted) return;
      if (matches.length > 0) showResult({ code, stage: 'matched', matches });
      else if (isOnline) await lookUpCode(code);
      else showResult({ code, stage: 'offline' });
    } catch (error) {
      showErrorToast(describeError(error));
    }
  }

  const addWithoutDetails = (code: string): void => openEditor(code, null);
  const addAsNewItem = isOnline ? lookUpCode : addWithoutDetails;
  return { result, isOpen, checkCode, lookUpCode, addWithoutDetails, addAsNewItem, close };
}
