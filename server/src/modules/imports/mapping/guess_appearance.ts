import type { Collection } from '../../../domain/model.ts';
import { foldHeader } from './header_vocabulary.ts';

type Appearance = Pick<Collection, 'icon' | 'color'>;

const SUBJECTS: (Appearance & { words: RegExp })[] = [
  { icon: 'book', color: 'plum', words: /\b(books?|isbn\d*|author)\b/ },
  { icon: 'record', color: 'terracotta', words: /\b(vinyl|records|albums|sleeve)\b/ },
  { icon: 'coin', color: 'ochre', words: /\b(coins?|mintmark|mintage|obverse)\b/ },
  { icon: 'stamp', color: 'blue', words: /\b(stamps?|perforation)\b/ },
  { icon: 'card', color: 'teal', words: /\b(cards?|foil|rarity)\b/ },
  { icon: 'wine', color: 'plum', words: /\b(wines?|varietal|appellation)\b/ },
  { icon: 'brick', color: 'ochre', words: /\b(lego|minifig\w*|num parts)\b/ },
  { icon: 'game', color: 'teal', words: /\b(games?|(min|max) ?players)\b/ },
  { icon: 'film', color: 'blue', words: /\b(films?|movies?|director)\b/ },
];

/** An icon and a colour for a new collection, from its name and its file's headers. */
export function guessAppearance(titles: readonly string[]): Partial<Appearance> {
  const text = titles.map(foldHeader).join(' ');
  const subject = SUBJECTS.find(({ words }) => words.test(text));
  return subject ? { icon: subject.icon, color: subject.color } : {};
}
