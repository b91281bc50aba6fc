import { foldText } from '@domain/folding';
import { normalizeTags, removeTags } from '@domain/tags';

const MAX_SUGGESTIONS = 8;

/** The state of a tag input: its chips, and the text that is not a chip yet. */
export interface TagEntry {
  tags: string[];
  text: string;
}

/** Includes the pending text, so that saving does not lose a tag that was only typed. */
export function listEnteredTags({ tags, text }: TagEntry): string[] {
  return normalizeTags([...tags, text]);
}

/** Turns each part of `text` that a comma ends into a tag. */
export function addTypedText(tags: string[], text: string): TagEntry {
  const parts = text.split(',');
  const pendingText = parts.pop() ?? '';
  return { tags: normalizeTags([...tags, ...parts]), text: pendingText.trimStart() };
}

/** The unused `knownTags` that contain the pending text. Those that start with it come first. */
export function suggestTags(knownTags: string[], entry: TagEntry): string[] {
  const query = foldText(entry.text.trim());
  const prefixMatches: string[] = [];
  const otherMatches: string[] = [];
  for (const tag of removeTags(knownTags, entry.tags)) {
    const matchIndex = foldText(tag).indexOf(query);
    if (matchIndex >= 0) (matchIndex === 0 ? prefixMatches : otherMatches).push(tag);
    if (prefixMatches.length === MAX_SUGGESTIONS) break;
  }
  return [...prefixMatches, ...otherMatches].slice(0, MAX_SUGGESTIONS);
}
