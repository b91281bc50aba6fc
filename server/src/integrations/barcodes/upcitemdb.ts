import { z } from 'zod';

import {
  SECONDS_PER_DAY,
  selectImageUrl,
  type BarcodeSource,
  type BarcodeSourceOptions,
  type RequestQuota,
} from './barcode_source.ts';
import { fetchJson } from './fetch_json.ts';

const TRIAL_QUOTAS: RequestQuota[] = [
  { requestCount: 6, windowSeconds: 60 },
  { requestCount: 100, windowSeconds: SECONDS_PER_DAY },
];
const PAID_QUOTAS: RequestQuota[] = [{ requestCount: 20_000, windowSeconds: SECONDS_PER_DAY }];

const responseSchema = z.object({
  code: z.enum(['OK', 'NOT_FOUND', 'INVALID_UPC']),
  items: z
    .array(
      z.object({
        title: z.string().nullish(),
        description: z.string().nullish(),
        images: z.array(z.string()).nullish(),
      }),
    )
    .default([]),
});

/** Without `apiKey`, the source uses the keyless trial plan. */
export function createUpcItemDbSource(
  options: BarcodeSourceOptions & { apiKey?: string },
): BarcodeSource {
  const { apiKey, baseUrl, userAgent } = options;
  return {
    name: 'upcitemdb',
    attribution: 'Details from UPCitemdb',
    quotas: apiKey ? PAID_QUOTAS : TRIAL_QUOTAS,
    missTtlSeconds: SECONDS_PER_DAY,
    supportsCode: () => true,

    async findProduct(code, signal) {
      const { items } = await fetchJson({
        url: `${baseUrl}/prod/${apiKey ? 'v1' : 'trial'}/lookup?upc=${code}`,
        headers: {
          'user-agent': userAgent,
          ...(apiKey ? { user_key: apiKey, key_type: '3scale' } : {}),
        },
        expectedStatuses: [200, 400, 404],
        schema: responseSchema,
        signal,
      });
      const [item] = items;
      const title = item?.title?.trim();
      if (!item || !title) return null;
      return {
        title,
        description: item.description?.trim() ?? '',
        imageUrl: selectImageUrl(item.images ?? []),
      };
    },
  };
}
