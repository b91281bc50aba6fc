import { describeError } from '@/api/error_messages';
import type { BarcodeProblem } from '@domain/barcodes';
import type { Item } from '@domain/model';
import { getShortfall } from '@domain/quantities';

export const NO_DETAILS_FOUND = 'No details found';

export const BARCODE_PROBLEM_SENTENCES: Record<BarcodeProblem, string> = {
  invalid_characters: 'Enter only the digits under the barcode.',
  invalid_length: 'A barcode has 8, 12 or 13 digits, and an older ISBN has 10.',
  invalid_check_digit: 'One of the digits is wrong. Check them against the barcode.',
};

export function describeMatches(matches: Pick<Item, 'qtyHeld' | 'qtyWanted'>[]): string {
  if (matches.some((item) => item.qtyHeld > 0)) return 'You already have this';
  if (matches.some((item) => getShortfall(item) > 0)) return 'On your wanted list';
  return 'Catalogued, none held';
}

export function describeLookupError(error: unknown): string {
  return describeError(error, {
    sources_unavailable: 'The product databases didn’t answer. Try again in a moment.',
    lookup_disabled: 'Product lookups are turned off on this server.',
  });
}
