import { foldText } from './folding.ts';

/** UTF-16 offsets; `end` is exclusive. */
export interface TextRange {
  start: number;
  end: number;
}

export interface TextSegment {
  text: string;
  isMatch: boolean;
}

const SNIPPET_LENGTH = 90;
const SNIPPET_LEAD_LENGTH = 24;

/** The ranges of `text` that match one of the folded `words`: sorted and without overlaps. */
export function findMatchRanges(text: string, words: readonly string[]): TextRange[] {
  const folded = foldText(text);
  const matchedWords = words.filter((word) => word !== '' && folded.includes(word));
  if (matchedWords.length === 0) return [];

  const isMatched = new Array<boolean>(folded.length).fill(false);
  for (const word of matchedWords) {
    for (let index = folded.indexOf(word); index >= 0; index = folded.indexOf(word, index + 1)) {
      isMatched.fill(true, index, index + word.length);
    }
  }

  const ranges: TextRange[] = [];
  let offset = 0;
  let foldedOffset = 0;
  for (const character of text) {
    const foldedEnd = foldedOffset + foldText(character).length;
    const isCharacterMatched = isMatched.slice(foldedOffset, foldedEnd).includes(true);
    const end = offset + character.length;
    const lastRange = ranges[ranges.length - 1];
    // A combining accent folds to nothing and stays with the letter before it.
    if (lastRange?.end === offset && (isCharacterMatched || foldedEnd === foldedOffset)) {
      lastRange.end = end;
    } else if (isCharacterMatched) {
      ranges.push({ start: offset, end });
    }
    offset = end;
    foldedOffset = foldedEnd;
  }
  return ranges;
}

/** Splits `text` into alternating plain and matched segments. */
export function splitByMatches(text: string, words: readonly string[]): TextSegment[] {
  const segments: TextSegment[] = [];
  let offset = 0;
  for (const { start, end } of findMatchRanges(text, words)) {
    if (start > offset) segments.push({ text: text.slice(offset, start), isMatch: false });
    segments.push({ text: text.slice(start, end), isMatch: true });
    offset = end;
  }
  if (offset < text.length) segments.push({ text: text.slice(offset), isMatch: false });
  return segments;
}

/** A one-line excerpt around the first match, or `null` when no word occurs in `text`. */
export function getMatchSnippet(text: string, words: readonly string[]): string | null {
  const line = text.replace(/\s+/g, ' ').trim();
  const match = findMatchRanges(line, words)[0];
  if (!match) return null;

  const lead = Array.from(line.slice(0, match.start));
  const rest = Array.from(line.slice(match.start));
  const prefix =
    lead.length > SNIPPET_LEAD_LENGTH
      ? `…${lead.slice(-SNIPPET_LEAD_LENGTH).join('').replace(/^\S* /, '')}`
      : lead.join('');
  const restLength = SNIPPET_LENGTH - prefix.length;
  return prefix + rest.slice(0, restLength).join('') + (rest.length > restLength ? '…' : '');
}
