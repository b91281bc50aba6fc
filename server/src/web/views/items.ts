import { formatCount, formatFieldValue } from '../../domain/formats.ts';
import { getMatchSnippet, splitByMatches, type TextSegment } from '../../domain/highlight.ts';
import type { Field, Item } from '../../domain/model.ts';
import { getShortfall } from '../../domain/quantities.ts';
import { getItemPath, getPhotoUrl } from '../paths.ts';
import type { Catalogue } from './catalogue.ts';

export interface LabelledValue {
  label: string;
  text: string;
}

export interface ItemSummary {
  href: string;
  nameSegments: TextSegment[];
  /** An excerpt of the description, when it matches the search. */
  snippetSegments: TextSegment[];
  thumbnailUrl: string | undefined;
  values: LabelledValue[];
  qtyHeld: string;
  qtyWanted: string;
  shortfall: number;
}

export function findCoverUrl(items: Item[]): string | undefined {
  const photo = items.find(({ photos }) => photos.length > 0)?.photos[0];
  return photo && getPhotoUrl(photo, 'full');
}

export function formatValues(item: Item, fields: Field[]): LabelledValue[] {
  return fields.flatMap((field) => {
    const value = item.fieldValues[field.id];
    return value === undefined ? [] : { label: field.label, text: formatFieldValue(field, value) };
  });
}

export function summarizeItem(
  { fields }: Catalogue,
  item: Item,
  queryWords: string[] = [],
): ItemSummary {
  const [cover] = item.photos;
  const snippet = queryWords.length > 0 ? getMatchSnippet(item.description, queryWords) : null;
  return {
    href: getItemPath(item.collectionId, item.id),
    nameSegments: splitByMatches(item.name, queryWords),
    snippetSegments: splitByMatches(snippet ?? '', queryWords),
    thumbnailUrl: cover && getPhotoUrl(cover, 'thumbnail'),
    values: formatValues(
      item,
      fields.filter((field) => field.showInList),
    ),
    qtyHeld: formatCount(item.qtyHeld),
    qtyWanted: formatCount(item.qtyWanted),
    shortfall: getShortfall(item),
  };
}
