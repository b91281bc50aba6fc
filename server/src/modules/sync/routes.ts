import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { DELETION_TABLES } from '../../domain/protocol.ts';
import { getUserId } from '../../http/authentication.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { collectionSchema, roleSchema } from '../collections/schemas.ts';
import { containerSchema } from '../containers/schemas.ts';
import { fieldSchema } from '../fields/schemas.ts';
import { itemSchema } from '../items/schemas.ts';
import { readFeedPage } from './feed.ts';

const MAX_PAGE_SIZE = 5_000;

const feedQuerySchema = z.object({
  cursor: z.string().optional(),
  limit: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).optional().describe('Rows per table'),
});

export const feedPageSchema = z.object({
  collection: collectionSchema,
  role: roleSchema.nullable(),
  fields: z.array(fieldSchema),
  containers: z.array(containerSchema),
  items: z.array(itemSchema),
  deletions: z.array(z.object({ table: z.enum(DELETION_TABLES), id: z.string() })),
  cursor: z.string(),
  hasMore: z.boolean(),
  revision: z.int(),
  epoch: z.string(),
  itemCount: z.int(),
  restorePoint: z
    .object({ revision: z.int(), updatedAt: z.string() })
    .optional()
    .describe('The state of the collection in the last restored database backup'),
});
export type FeedPage = z.infer<typeof feedPageSchema>;

/** The page is already encoded, which Fastify sends as it is; the schema only documents it. */
const feedResponses: object = { 200: feedPageSchema };

export function registerSyncRoutes(app: App, { database }: Context): void {
  app.get(
    '/collections/:id/changes',
    {
      config: { policy: 'view' },
      schema: { params: idParamsSchema, querystring: feedQuerySchema, response: feedResponses },
    },
    async (request, reply) => {
      const { cursor, limit = MAX_PAGE_SIZE } = request.query;
      const page = await readFeedPage(database, {
        userId: getUserId(request),
        collectionId: request.params.id,
        cursor,
        limit,
      });
      return reply.type('application/json; charset=utf-8').send(page);
    },
  );
}
