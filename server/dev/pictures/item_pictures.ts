import sharp from 'sharp';

import type { CollectionIcon } from '../../src/domain/model.ts';
import { drawBook } from './book.ts';
import { pickOption } from './canvas.ts';
import { drawCoinBack, drawCoinFront, type CoinPicture } from './coin.ts';
import { drawRecord } from './record.ts';
import { drawStamp } from './stamp.ts';

export interface PictureSubject {
  icon: CollectionIcon;
  name: string;
  year: string;
  tags: string[];
  itemIndex: number;
}

/** Reads a name such as "20 Francs Rooster". */
function describeCoin({ name, year, tags }: PictureSubject): CoinPicture {
  const [, denomination = '1', unit = name.split(' ')[0] ?? ''] =
    /^([\d½¼]+) (\S+)/.exec(name) ?? [];
  const taggedMetal = (['gold', 'silver', 'copper'] as const).find((metal) => tags.includes(metal));
  const isMinorUnit = /^(cent|pfennig|penn|pence|rappen)/i.test(unit);
  return { denomination, unit, year, metal: taggedMetal ?? (isMinorUnit ? 'copper' : 'silver') };
}

/** The SVG documents for one demo item; none for a kind of collection without a drawing. */
export function drawItemPictures(subject: PictureSubject): string[] {
  const { icon, name, year, itemIndex } = subject;
  switch (icon) {
    case 'coin':
      return [drawCoinFront(describeCoin(subject)), drawCoinBack(describeCoin(subject))];
    case 'record':
      return [drawRecord(name, year, itemIndex)];
    case 'stamp':
      return [
        drawStamp(
          /\b\d{1,3}\b/.exec(name)?.[0] ?? pickOption(['20', '5', '50'], itemIndex),
          itemIndex,
        ),
      ];
    case 'book':
      return [drawBook(name, itemIndex)];
    default:
      return [];
  }
}

export function renderPicture(svg: string): Promise<Buffer> {
  return sharp(Buffer.from(svg)).jpeg({ quality: 95 }).toBuffer();
}
