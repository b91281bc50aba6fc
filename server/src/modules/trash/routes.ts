import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { writeSchema } from '../sync/schemas.ts';
import { runRouteWrite } from '../sync/write_route.ts';
import { restoreDeletion } from './restore.ts';

export function registerTrashRoutes(app: App, context: Context): void {
  app.post(
    '/collections/:id/trash/:deletionId/restore',
    {
      config: { policy: 'editContent' },
      schema: { ...writeSchema, params: idParamsSchema.extend({ deletionId: idSchema }) },
    },
    (request) => {
      const { id, deletionId } = request.params;
      return runRouteWrite(context, request, { type: 'collection', id }, (write) =>
        restoreDeletion(write, deletionId),
      );
    },
  );
}
