/** Trims a tag, collapses its white space and composes its accents. Case is kept for display. */
export function normalizeTag(tag: string): string {
  const collapsed = tag.trim().replace(/\s+/g, ' ');
  return /[^ -~]/.test(collapsed) ? collapsed.normalize('NFC') : collapsed;
}

/** Two tags are the same tag when their keys are equal. */
export function getTagKey(tag: string): string {
  return normalizeTag(tag).toLowerCase();
}

/** Normalizes each tag and drops blanks and duplicates. The first spelling wins. */
export function normalizeTags(tags: readonly string[]): string[] {
  const tagsByKey = new Map<string, string>();
  for (const tag of tags) {
    const name = normalizeTag(tag);
    const key = name.toLowerCase();
    if (key !== '' && !tagsByKey.has(key)) tagsByKey.set(key, name);
  }
  return Array.from(tagsByKey.values());
}

export function removeTags(tags: readonly string[], removedTags: readonly string[]): string[] {
  const removedKeys = removedTags.map(getTagKey);
  return tags.filter((tag) => !removedKeys.includes(getTagKey(tag)));
}

/** Replaces `name` by `newName`, merging the two when `tags` has both. */
export function renameTag(tags: readonly string[], name: string, newName: string): string[] {
  const key = getTagKey(name);
  return normalizeTags(tags.map((tag) => (getTagKey(tag) === key ? newName : tag)));
}
