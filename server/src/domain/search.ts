import { foldText } from './folding.ts';
import { MAX_SEARCH_QUERY_LENGTH } from './limits.ts';
import type { Field, ItemContent } from './model.ts';
import { toDecimalString } from './numbers.ts';
import { truncateText } from './text.ts';

/** The folded text in which every query word must occur. Field values enter it unformatted. */
export function buildSearchText(
  item: Pick<ItemContent, 'name' | 'description' | 'fieldValues' | 'tags'>,
  fields: readonly Pick<Field, 'id' | 'searchable'>[],
): string {
  const parts = [item.name, ...item.tags];
  for (const field of fields) {
    const value = field.searchable ? item.fieldValues[field.id] : undefined;
    if (value !== undefined) parts.push(typeof value === 'number' ? toDecimalString(value) : value);
  }
  if (item.description !== '') parts.push(item.description);
  return foldText(parts.join(' '));
}

/** The distinct folded words of a query, longest first, since a long word is the most selective. */
export function getQueryWords(query: string): string[] {
  const words = foldText(truncateText(query, MAX_SEARCH_QUERY_LENGTH)).split(/\s+/);
  return Array.from(new Set(words))
    .filter((word) => word !== '')
    .sort((first, second) => second.length - first.length);
}

/** A LIKE pattern that matches `word` literally anywhere. The escape character is the backslash. */
export function toLikePattern(word: string): string {
  return `%${word.replace(/[\\%_]/g, '\\$&')}%`;
}
