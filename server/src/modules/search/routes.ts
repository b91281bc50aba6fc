import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import {
  MAX_SEARCH_QUERY_LENGTH,
  MAX_SEARCH_RESULTS,
  MAX_TAGS_PER_ITEM,
} from '../../domain/limits.ts';
import { getUserId } from '../../http/authentication.ts';
import { idParamsSchema, idSchema, textListSchema, textSchema } from '../../http/schemas.ts';
import { compileUncheckedSerializer } from '../../http/serialization.ts';
import { authorize } from '../collections/access.ts';
import { itemSchema } from '../items/schemas.ts';
import { searchItems } from './service.ts';

const searchQuerySchema = z.object({
  query: textSchema.max(MAX_SEARCH_QUERY_LENGTH).default(''),
  tag: textListSchema.pipe(z.array(z.string()).max(MAX_TAGS_PER_ITEM)).optional(),
  containerId: idSchema.optional(),
  limit: z.coerce.number().int().min(1).max(MAX_SEARCH_RESULTS).optional(),
});

const searchResultSchema = z.object({ items: z.array(itemSchema), isTruncated: z.boolean() });

export function registerSearchRoutes(app: App, { database }: Context): void {
  app.get(
    '/collections/:id/search',
    {
      config: { policy: 'view' },
      schema: {
        params: idParamsSchema,
        querystring: searchQuerySchema,
        response: { 200: searchResultSchema },
      },
      serializerCompiler: compileUncheckedSerializer,
    },
    async (request) => {
      const access = await authorize(database, getUserId(request), request.params.id, 'view');
      const { tag = [], ...search } = request.query;
      return searchItems(database, access, { ...search, tags: tag });
    },
  );
}
