import { foldText } from './folding.ts';
import { truncateText } from './text.ts';

/** At most 800 bytes of UTF-8, which fits a PostgreSQL B-tree entry. */
const MAX_SORT_KEY_LENGTH = 200;

/** Prefixes the digit count, so that `2` (`012`) sorts before `10` (`0210`). */
function encodeDigits(_match: string, digits: string): string {
  return `${digits.length < 10 ? '0' : ''}${digits.length}${digits}`;
}

/**
 * A key whose bytewise order (SQLite's BINARY, PostgreSQL's COLLATE "C") is the natural order of
 * `text`: case and accents are ignored, and digit runs compare as integers. Break ties by id.
 */
export function buildSortKey(text: string): string {
  const folded = foldText(truncateText(text, MAX_SORT_KEY_LENGTH)).trim();
  return truncateText(folded.replace(/0*(\d{1,99})/g, encodeDigits), MAX_SORT_KEY_LENGTH);
}

/** Returns a copy of `values` in the natural order of their text. */
export function sortNaturally<Value>(
  values: readonly Value[],
  getText: (value: Value) => string,
): Value[] {
  return values
    .map((value) => ({ value, key: buildSortKey(getText(value)) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ value }) => value);
}
