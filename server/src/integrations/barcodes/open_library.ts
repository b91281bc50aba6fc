import { z } from 'zod';

import { isIsbn } from '../../domain/barcodes.ts';
import {
  joinDetails,
  SECONDS_PER_HOUR,
  selectImageUrl,
  type BarcodeSource,
  type BarcodeSourceOptions,
} from './barcode_source.ts';
import { fetchJson } from './fetch_json.ts';

const namesSchema = z.array(z.object({ name: z.string() })).default([]);

const responseSchema = z.record(
  z.string(),
  z.object({
    title: z.string().optional(),
    subtitle: z.string().optional(),
    authors: namesSchema,
    publishers: namesSchema,
    publish_date: z.string().optional(),
    cover: z.object({ large: z.string().optional() }).optional(),
  }),
);

export function createOpenLibrarySource(options: BarcodeSourceOptions): BarcodeSource {
  return {
    name: 'open_library',
    attribution: 'Details from Open Library',
    quotas: [{ requestCount: 90, windowSeconds: 60 }],
    // An internal error has the same response as a miss.
    missTtlSeconds: SECONDS_PER_HOUR,
    supportsCode: isIsbn,

    async findProduct(code, signal) {
      const books = await fetchJson({
        url: `${options.baseUrl}/api/books.json?bibkeys=ISBN:${code}&jscmd=data`,
        headers: { 'user-agent': options.userAgent },
        schema: responseSchema,
        signal,
      });
      const book = books[`ISBN:${code}`];
      if (!book?.title) return null;
      return {
        title: book.subtitle ? `${book.title}: ${book.subtitle}` : book.title,
        description: joinDetails([
          book.authors.map((author) => author.name).join(', '),
          book.publishers[0]?.name,
          book.publish_date,
        ]),
        imageUrl: selectImageUrl([book.cover?.large]),
      };
    },
  };
}
