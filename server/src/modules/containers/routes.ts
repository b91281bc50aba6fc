import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { getDeletionId } from '../items/schemas.ts';
import { createEntityWriteSchema, writeSchema } from '../sync/schemas.ts';
import { runRouteWrite } from '../sync/write_route.ts';
import { deleteContainer } from './deletion.ts';
import {
  containerDeletionQuerySchema,
  containerPatchSchema,
  containerSchema,
  newContainerSchema,
} from './schemas.ts';
import { createContainer, updateContainer } from './service.ts';

const config = { policy: 'editContent' } as const;
const containerWriteSchema = createEntityWriteSchema(containerSchema);

export function registerContainerRoutes(app: App, context: Context): void {
  app.post(
    '/containers',
    { config, schema: { ...containerWriteSchema, body: newContainerSchema } },
    (request) => {
      const { id, collectionId, parentId, name } = request.body;
      return runRouteWrite(context, request, { type: 'collection', id: collectionId }, (write) =>
        createContainer(write, { id, parentId: parentId ?? collectionId, name }),
      );
    },
  );

  app.patch(
    '/containers/:id',
    {
      config,
      schema: { ...containerWriteSchema, params: idParamsSchema, body: containerPatchSchema },
    },
    (request) => {
      const { id } = request.params;
      return runRouteWrite(context, request, { type: 'container', id }, (write) =>
        updateContainer(write, id, request.body),
      );
    },
  );

  app.delete(
    '/containers/:id',
    {
      config,
      schema: { ...writeSchema, params: idParamsSchema, querystring: containerDeletionQuerySchema },
    },
    (request) => {
      const { id } = request.params;
      const deletion = { ...request.query, deletionId: getDeletionId(request.query) };
      return runRouteWrite(context, request, { type: 'container', id }, (write) =>
        deleteContainer(write, id, deletion),
      );
    },
  );
}
