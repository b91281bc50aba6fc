import { z } from 'zod';

import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { PRODUCT_CODE_FORMATS } from '../../domain/barcodes.ts';
import { getUserId } from '../../http/authentication.ts';
import { consumeRateLimit, type RateLimit } from '../../http/rate_limit.ts';
import { lookUpProduct } from './service.ts';

const LOOKUPS_PER_USER: RateLimit = { name: 'lookups_per_user', maxCount: 300, windowSeconds: 60 };

const productSchema = z
  .object({
    title: z.string(),
    description: z.string(),
    imageUrl: z.string().nullable(),
    attribution: z.string(),
  })
  .meta({ id: 'Product' });

export function registerLookupRoutes(app: App, context: Context): void {
  app.get(
    '/lookup/:code',
    {
      config: { policy: 'authenticated' },
      schema: {
        params: z.object({ code: z.string() }),
        querystring: z.object({ format: z.enum(PRODUCT_CODE_FORMATS).optional() }),
        response: { 200: productSchema },
      },
    },
    async (request) => {
      await consumeRateLimit(context.database, LOOKUPS_PER_USER, getUserId(request));
      return lookUpProduct(context, request.params.code, request.query.format);
    },
  );
}
