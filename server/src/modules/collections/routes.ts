import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { getSession } from '../../http/authentication.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getAuthor } from '../sync/author.ts';
import { createEntityWriteSchema, writeSchema } from '../sync/schemas.ts';
import { runRouteWrite } from '../sync/write_route.ts';
import { listCollections, selectEpoch } from './reading.ts';
import {
  collectionListSchema,
  collectionPatchSchema,
  collectionSchema,
  newCollectionSchema,
  watchSchema,
} from './schemas.ts';
import { createCollection, removeCollection, setWatched, updateCollection } from './service.ts';

const collectionWriteSchema = createEntityWriteSchema(collectionSchema);

export function registerCollectionRoutes(app: App, context: Context): void {
  app.get(
    '/collections',
    { config: { policy: 'authenticated' }, schema: { response: { 200: collectionListSchema } } },
    async (request) => {
      const { user } = getSession(request);
      for (const hooks of context.hooks) await hooks.onListCollections?.(context, user);
      return {
        epoch: await selectEpoch(context.database),
        collections: await listCollections(context.database, user.id),
      };
    },
  );

  app.post(
    '/collections',
    {
      config: { policy: 'authenticated' },
      schema: { ...collectionWriteSchema, body: newCollectionSchema },
    },
    (request) => createCollection(context, getAuthor(request), request.body),
  );

  app.patch(
    '/collections/:id',
    {
      config: { policy: 'manageCollection' },
      schema: { ...collectionWriteSchema, params: idParamsSchema, body: collectionPatchSchema },
    },
    (request) =>
      runRouteWrite(context, request, { type: 'collection', id: request.params.id }, (write) =>
        updateCollection(write, request.body),
      ),
  );

  app.delete(
    '/collections/:id',
    { config: { policy: 'deleteCollection' }, schema: { ...writeSchema, params: idParamsSchema } },
    (request) => {
      const { id } = request.params;
      return runRouteWrite(context, request, { type: 'collection', id }, (write) =>
        removeCollection(context, write.transaction, id),
      );
    },
  );

  app.put(
    '/collections/:id/watch',
    {
      config: { policy: 'view' },
      schema: { ...writeSchema, params: idParamsSchema, body: watchSchema },
    },
    (request) => {
      const target = { type: 'collection', id: request.params.id, keepsUpdatedAt: true } as const;
      return runRouteWrite(context, request, target, (write) =>
        setWatched(write, request.body.isWatched),
      );
    },
  );
}
