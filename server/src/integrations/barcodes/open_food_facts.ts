import { z } from 'zod';

import { isIsbn } from '../../domain/barcodes.ts';
import {
  joinDetails,
  SECONDS_PER_DAY,
  selectImageUrl,
  type BarcodeSource,
  type BarcodeSourceOptions,
} from './barcode_source.ts';
import { fetchJson } from './fetch_json.ts';

const productSchema = z.object({
  product_name: z.string().nullish(),
  generic_name: z.string().nullish(),
  brands: z.string().nullish(),
  quantity: z.string().nullish(),
  image_url: z.string().nullish(),
});

// `status` is "success_with_warnings" for a hit on a padded code, so `result.id` decides.
const responseSchema = z.union([
  z.object({ result: z.object({ id: z.literal('product_found') }), product: productSchema }),
  z.object({ result: z.object({ id: z.literal('product_not_found') }) }),
  z.object({
    errors: z.array(z.object({ message: z.object({ id: z.literal('invalid_code') }) })).min(1),
  }),
]);

export function createOpenFoodFactsSource(options: BarcodeSourceOptions): BarcodeSource {
  const fields = Object.keys(productSchema.shape).join(',');
  return {
    name: 'open_food_facts',
    attribution: 'Details from Open Food Facts (ODbL), image CC BY-SA',
    // Exceeding 15 a minute can ban the IP address. Any minute overlaps at most 5 of these windows.
    quotas: [{ requestCount: 3, windowSeconds: 15 }],
    missTtlSeconds: SECONDS_PER_DAY,
    supportsCode: (code) => !isIsbn(code),

    async findProduct(code, signal) {
      const body = await fetchJson({
        // With product_type=all, a non-food product redirects to the database that holds it.
        url: `${options.baseUrl}/api/v3/product/${code}?product_type=all&fields=${fields}`,
        headers: { 'user-agent': options.userAgent },
        expectedStatuses: [200, 400, 404],
        schema: responseSchema,
        signal,
      });
      if (!('product' in body)) return null;
      const { product } = body;
      const title = product.product_name?.trim() || product.generic_name?.trim();
      if (!title) return null;
      return {
        title,
        description: joinDetails([
          product.generic_name?.trim() === title ? null : product.generic_name,
          product.brands,
          product.quantity,
        ]),
        imageUrl: selectImageUrl([product.image_url]),
      };
    },
  };
}
