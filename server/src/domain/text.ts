/** Whether `text` has more than `maxLength` code points. */
export function exceedsLength(text: string, maxLength: number): boolean {
  if (text.length <= maxLength) return false;
  return text.length > maxLength * 2 || Array.from(text).length > maxLength;
}

/** Returns the first `maxLength` code points, so a surrogate pair is never split. */
export function truncateText(text: string, maxLength: number): string {
  if (text.length <= maxLength) return text;
  return Array.from(text.slice(0, maxLength * 2))
    .slice(0, maxLength)
    .join('');
}

const SURROGATE = /[\ud800-\udfff]/;
const SURROGATE_PAIRS = /[\ud800-\udbff][\udc00-\udfff]/g;

/** PostgreSQL cannot store U+0000 or an unpaired surrogate. */
export function isStorableText(text: string): boolean {
  if (text.includes('\0')) return false;
  return !SURROGATE.test(text) || !SURROGATE.test(text.replace(SURROGATE_PAIRS, ''));
}
