import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { getUserId } from '../../http/authentication.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { acknowledgementSchema } from '../sync/schemas.ts';
import { listExpiredCopyIds } from './expired_copies.ts';
import { listPublicCollections } from './public_listing.ts';
import { setPublication } from './publication.ts';
import {
  expiredCopyListSchema,
  publicationSchema,
  publicCollectionPageSchema,
  publicListingQuerySchema,
  viewedCopyListSchema,
} from './schemas.ts';

export function registerPublishingRoutes(app: App, context: Context): void {
  app.put(
    '/collections/:id/publication',
    {
      config: { policy: 'manageCollection' },
      schema: {
        params: idParamsSchema,
        body: publicationSchema,
        response: { 200: acknowledgementSchema },
      },
    },
    (request) => setPublication(context, getUserId(request), request.params.id, request.body),
  );

  app.get(
    '/public-collections',
    {
      config: { policy: 'public' },
      schema: {
        querystring: publicListingQuerySchema,
        response: { 200: publicCollectionPageSchema },
      },
    },
    ({ session, query }) =>
      listPublicCollections(context.database, session?.user.id ?? null, query),
  );

  app.post(
    '/public-collections/expired-copies',
    {
      config: { policy: 'authenticated' },
      schema: { body: viewedCopyListSchema, response: { 200: expiredCopyListSchema } },
    },
    async ({ body }) => ({
      collectionIds: await listExpiredCopyIds(context.database, body.copies),
    }),
  );
}
