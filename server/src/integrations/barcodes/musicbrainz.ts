import { z } from 'zod';

import { isIsbn } from '../../domain/barcodes.ts';
import {
  joinDetails,
  SECONDS_PER_DAY,
  type BarcodeSource,
  type BarcodeSourceOptions,
} from './barcode_source.ts';
import { fetchJson } from './fetch_json.ts';

const responseSchema = z.object({
  releases: z.array(
    z.object({
      id: z.guid(),
      title: z.string().min(1),
      date: z.string().optional(),
      'artist-credit': z.array(z.object({ artist: z.object({ name: z.string() }) })).default([]),
    }),
  ),
});

/** The archive redirects to the image, and answers 404 for a release without one. */
async function isCoverMissing(
  coverUrl: string,
  userAgent: string,
  signal: AbortSignal,
): Promise<boolean> {
  try {
    const response = await fetch(coverUrl, {
      method: 'HEAD',
      redirect: 'manual',
      headers: { 'user-agent': userAgent },
      signal,
    });
    return response.status === 404;
  } catch {
    // An archive outage must not discard the release; the app has a placeholder for a failed image.
    return false;
  }
}

export function createMusicBrainzSource(
  options: BarcodeSourceOptions & { coverArtBaseUrl: string },
): BarcodeSource {
  return {
    name: 'musicbrainz',
    attribution: 'Details from MusicBrainz and the Cover Art Archive',
    quotas: [{ requestCount: 1, windowSeconds: 1 }],
    missTtlSeconds: SECONDS_PER_DAY,
    supportsCode: (code) => !isIsbn(code),

    async findProduct(code, signal) {
      const { releases } = await fetchJson({
        url: `${options.baseUrl}/ws/2/release?query=barcode:${code}&fmt=json&limit=1`,
        headers: { 'user-agent': options.userAgent },
        schema: responseSchema,
        signal,
      });
      const [release] = releases;
      if (!release) return null;
      const coverUrl = `${options.coverArtBaseUrl}/release/${release.id}/front-500`;
      return {
        title: release.title,
        description: joinDetails([
          release['artist-credit'].map((credit) => credit.artist.name).join(', '),
          release.date,
        ]),
        imageUrl: (await isCoverMissing(coverUrl, options.userAgent, signal)) ? null : coverUrl,
      };
    },
  };
}
