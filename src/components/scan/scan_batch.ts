import type { Product } from '@/api/lookup';
import type { Change } from '@/database/change';
import { getProductKey } from '@domain/barcodes';
import type { FieldValues } from '@domain/model';
import { DEFAULT_QTY_WANTED } from '@domain/quantities';

import { buildPrefill } from './prefill';

/** One product of a continuous scan. */
export interface ScanEntry {
  code: string;
  quantity: number;
  /** The name that the user typed, which overrides the product's title. */
  name?: string;
  /** `null` when no source knows the code; absent until the lookup has an answer. */
  product?: Product | null;
}

/** Puts the entry of `code` first, counting one more if it was scanned before. */
export function addScan(entries: ScanEntry[], code: string): ScanEntry[] {
  const existing = entries.find((entry) => getProductKey(entry.code) === getProductKey(code));
  const entry = existing ? { ...existing, quantity: existing.quantity + 1 } : { code, quantity: 1 };
  return [entry, ...entries.filter((other) => other !== existing)];
}

export function getEntryName({ code, name, product }: ScanEntry): string {
  return name?.trim() || product?.title || code;
}

export function buildCreation(
  entry: ScanEntry,
  { id, containerId, fieldValues }: { id: string; containerId: string; fieldValues: FieldValues },
): Change {
  const { description = '', imageUrl } = buildPrefill(entry.code, entry.product ?? null);
  return {
    kind: 'item.create',
    id,
    properties: {
      containerId,
      name: getEntryName(entry),
      description,
      qtyHeld: entry.quantity,
      qtyWanted: DEFAULT_QTY_WANTED,
      barcode: entry.code,
      fieldValues,
      tags: [],
      imageUrl,
    },
  };
}
