import { foldText } from '@domain/folding';
import { getMatchSnippet } from '@domain/highlight';
import type { Field, ItemContent } from '@domain/model';

/**
 * An excerpt that shows why `item` matched, or `null` when `visibleTexts` already contain every
 * one of `queryWords`.
 */
export function findMatchSnippet(
  item: Pick<ItemContent, 'description' | 'fieldValues' | 'tags'>,
  fields: readonly Pick<Field, 'id' | 'label' | 'searchable'>[],
  queryWords: readonly string[],
  visibleTexts: readonly string[],
): string | null {
  const visibleText = foldText(visibleTexts.join(' '));
  const hiddenWords = queryWords.filter((word) => !visibleText.includes(word));
  if (hiddenWords.length === 0) return null;

  const descriptionSnippet = getMatchSnippet(item.description, hiddenWords);
  if (descriptionSnippet !== null) return `“${descriptionSnippet}”`;

  const labelledTexts = [
    ...fields
      .filter((field) => field.searchable)
      .map(({ id, label }) => ({ label, text: String(item.fieldValues[id] ?? '') })),
    { label: 'Tags', text: item.tags.join(', ') },
  ];
  for (const { label, text } of labelledTexts) {
    const snippet = getMatchSnippet(text, hiddenWords);
    if (snippet !== null) return `${label}: ${snippet}`;
  }
  return null;
}
