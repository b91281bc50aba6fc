import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { idParamsSchema, textSchema } from '../../http/schemas.ts';
import { writeSchema } from '../sync/schemas.ts';
import { runRouteWrite } from '../sync/write_route.ts';
import { deleteCollectionTag, renameCollectionTag } from './service.ts';

const config = { policy: 'editContent' } as const;
const tagSchema = z.object({ name: textSchema });
const renameSchema = tagSchema.extend({ newName: z.string() });

export function registerTagRoutes(app: App, context: Context): void {
  app.post(
    '/collections/:id/tags/rename',
    { config, schema: { ...writeSchema, params: idParamsSchema, body: renameSchema } },
    (request) => {
      const { name, newName } = request.body;
      return runRouteWrite(
        context,
        request,
        { type: 'collection', id: request.params.id },
        (write) => renameCollectionTag(write, name, newName),
      );
    },
  );

  app.post(
    '/collections/:id/tags/delete',
    { config, schema: { ...writeSchema, params: idParamsSchema, body: tagSchema } },
    (request) =>
      runRouteWrite(context, request, { type: 'collection', id: request.params.id }, (write) =>
        deleteCollectionTag(write, request.body.name),
      ),
  );
}
