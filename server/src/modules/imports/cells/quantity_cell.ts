import { foldHeader } from '../mapping/header_vocabulary.ts';
import type { Cell } from './cell.ts';
import { readNumberCell, type DecimalMark } from './number_cell.ts';

export const STATUS_MEANINGS = ['held', 'wanted', 'neither'] as const;
export type StatusMeaning = (typeof STATUS_MEANINGS)[number];

const TRUE_FLAG = /^(y|yes|true|x|✓|✔|✅|checked|owned|wanted|ja|oui|si|sí|sì|sim|wahr|vrai)$/i;
const FALSE_FLAG = /^(n|no|false|unchecked|nein|nee|nei|nej|non|não|falsch|faux)$/i;
const MULTIPLIER = /^(?:[x×] ?(\d+)|(\d+) ?[x×])$/i;

const WANTED_STATUS =
  /^(on |in )?(wish(ed| ?list(ed)?)?|want(ed| ?list| to \w+)?|to (read|buy|get|watch|play)|need(ed)?|missing|looking for|watch ?list|(pre ?|on )order|(pre ?)?ordered|wunschliste|gesucht)$/;
const FORMER_STATUS =
  /^(sold|traded|lost|given away|gone|consumed|disposed|prev(iously)? ?owned|not (owned|in collection)|(\w+ but )?unowned|verkauft)$/;
const HELD_STATUS = /^(own(ed)?|have|(in |my |your )?(collection|library))$/;

/** Reads a count, or a yes/no flag as 1 or 0. */
export function readQuantityCell(cell: Cell, decimalMark: DecimalMark): number | null {
  const text = String(cell);
  const count = readNumberCell(cell, decimalMark)?.value;
  if (count !== undefined) return Number.isInteger(count) && count >= 0 ? count : null;
  if (TRUE_FLAG.test(text)) return 1;
  if (FALSE_FLAG.test(text)) return 0;
  const multiplier = MULTIPLIER.exec(text);
  return multiplier && Number(multiplier[1] ?? multiplier[2]);
}

/** A cell may list several statuses, as in `Wishlist, To read`. One that says held decides. */
export function guessStatusMeaning(status: string): StatusMeaning {
  const parts = status.split(/[,;|]/).map(foldHeader);
  const hasPart = (pattern: RegExp): boolean => parts.some((part) => pattern.test(part));
  if (hasPart(HELD_STATUS)) return 'held';
  if (hasPart(WANTED_STATUS)) return 'wanted';
  return hasPart(FORMER_STATUS) ? 'neither' : 'held';
}
