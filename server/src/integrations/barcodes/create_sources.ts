import type { BarcodeSource } from './barcode_source.ts';
import { createMusicBrainzSource } from './musicbrainz.ts';
import { createOpenFoodFactsSource } from './open_food_facts.ts';
import { createOpenLibrarySource } from './open_library.ts';
import { createUpcItemDbSource } from './upcitemdb.ts';

export const SOURCE_NAMES = [
  'open_library',
  'open_food_facts',
  'upcitemdb',
  'musicbrainz',
] as const;
export type SourceName = (typeof SOURCE_NAMES)[number];

export interface SourceSettings {
  userAgent: string;
  baseUrls: Record<SourceName | 'cover_art_archive', string>;
  upcItemDbKey?: string;
}

export function createBarcodeSource(name: SourceName, settings: SourceSettings): BarcodeSource {
  const { userAgent, baseUrls, upcItemDbKey } = settings;
  const options = { userAgent, baseUrl: baseUrls[name] };
  switch (name) {
    case 'open_library':
      return createOpenLibrarySource(options);
    case 'open_food_facts':
      return createOpenFoodFactsSource(options);
    case 'upcitemdb':
      return createUpcItemDbSource({ ...options, apiKey: upcItemDbKey });
    case 'musicbrainz':
      return createMusicBrainzSource({ ...options, coverArtBaseUrl: baseUrls.cover_art_archive });
  }
}
