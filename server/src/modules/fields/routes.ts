import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { idParamsSchema, reorderSchema } from '../../http/schemas.ts';
import { createEntityWriteSchema, writeSchema } from '../sync/schemas.ts';
import { runRouteWrite } from '../sync/write_route.ts';
import { fieldPatchSchema, fieldSchema, newFieldSchema } from './schemas.ts';
import { createField, deleteField, reorderField, updateField } from './service.ts';

const config = { policy: 'manageCollection' } as const;
const fieldWriteSchema = createEntityWriteSchema(fieldSchema);

export function registerFieldRoutes(app: App, context: Context): void {
  app.post(
    '/fields',
    { config, schema: { ...fieldWriteSchema, body: newFieldSchema } },
    (request) => {
      const { collectionId, ...input } = request.body;
      return runRouteWrite(context, request, { type: 'collection', id: collectionId }, (write) =>
        createField(write, input),
      );
    },
  );

  app.patch(
    '/fields/:id',
    { config, schema: { ...fieldWriteSchema, params: idParamsSchema, body: fieldPatchSchema } },
    (request) => {
      const { id } = request.params;
      return runRouteWrite(context, request, { type: 'field', id }, (write) =>
        updateField(write, id, request.body),
      );
    },
  );

  app.post(
    '/fields/:id/reorder',
    { config, schema: { ...writeSchema, params: idParamsSchema, body: reorderSchema } },
    (request) => {
      const { id } = request.params;
      return runRouteWrite(context, request, { type: 'field', id }, (write) =>
        reorderField(write, id, request.body.afterId),
      );
    },
  );

  app.delete(
    '/fields/:id',
    { config, schema: { ...writeSchema, params: idParamsSchema } },
    (request) => {
      const { id } = request.params;
      return runRouteWrite(context, request, { type: 'field', id }, (write) =>
        deleteField(write, id),
      );
    },
  );
}
