import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { getUserId } from '../../http/authentication.ts';
import { idParamsSchema, reorderSchema } from '../../http/schemas.ts';
import { compileUncheckedSerializer } from '../../http/serialization.ts';
import { authorize } from '../collections/access.ts';
import { createEntityWriteSchema, writeSchema } from '../sync/schemas.ts';
import { runRouteWrite } from '../sync/write_route.ts';
import { listItems } from './listing.ts';
import {
  deletionQuerySchema,
  getDeletionId,
  getItemSort,
  itemPageSchema,
  itemPatchSchema,
  itemSchema,
  listingQuerySchema,
  newItemSchema,
  quantitySchema,
} from './schemas.ts';
import { adjustItemQuantity, createItem, deleteItem, reorderItem, updateItem } from './service.ts';

const config = { policy: 'editContent' } as const;
const itemWriteSchema = createEntityWriteSchema(itemSchema);

export function registerItemRoutes(app: App, context: Context): void {
  app.get(
    '/collections/:id/items',
    {
      config: { policy: 'view' },
      schema: {
        params: idParamsSchema,
        querystring: listingQuerySchema,
        response: { 200: itemPageSchema },
      },
      serializerCompiler: compileUncheckedSerializer,
    },
    async (request) => {
      const { params, query } = request;
      const access = await authorize(context.database, getUserId(request), params.id, 'view');
      return listItems(context.database, access, {
        ...query,
        containerId: query.containerId ?? params.id,
        sort: getItemSort(query),
      });
    },
  );

  app.post('/items', { config, schema: { ...itemWriteSchema, body: newItemSchema } }, (request) => {
    const { collectionId, ...input } = request.body;
    return runRouteWrite(context, request, { type: 'collection', id: collectionId }, (write) =>
      createItem(write, input),
    );
  });

  app.patch(
    '/items/:id',
    { config, schema: { ...itemWriteSchema, params: idParamsSchema, body: itemPatchSchema } },
    (request) => {
      const { id } = request.params;
      const { version, ...patch } = request.body;
      return runRouteWrite(context, request, { type: 'item', id }, (write) =>
        updateItem(write, id, version, patch),
      );
    },
  );

  app.post(
    '/items/:id/quantity',
    { config, schema: { ...itemWriteSchema, params: idParamsSchema, body: quantitySchema } },
    (request) => {
      const { id } = request.params;
      return runRouteWrite(context, request, { type: 'item', id }, (write) =>
        adjustItemQuantity(write, id, request.body.delta),
      );
    },
  );

  app.post(
    '/items/:id/reorder',
    { config, schema: { ...writeSchema, params: idParamsSchema, body: reorderSchema } },
    (request) => {
      const { id } = request.params;
      return runRouteWrite(context, request, { type: 'item', id }, (write) =>
        reorderItem(write, id, request.body.afterId),
      );
    },
  );

  app.delete(
    '/items/:id',
    {
      config,
      schema: { ...writeSchema, params: idParamsSchema, querystring: deletionQuerySchema },
    },
    (request) => {
      const { id } = request.params;
      return runRouteWrite(context, request, { type: 'item', id }, (write) =>
        deleteItem(write, id, getDeletionId(request.query)),
      );
    },
  );
}
