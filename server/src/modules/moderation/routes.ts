import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { getUserId } from '../../http/authentication.ts';
import { idParamsSchema, noContentSchema } from '../../http/schemas.ts';
import { hideOwner, listHiddenOwners, unhideOwner } from './hidden_owners.ts';
import { reportCollection } from './reports.ts';
import { hiddenOwnerListSchema, ownerParamsSchema, reportSchema } from './schemas.ts';

export function registerModerationRoutes(app: App, context: Context): void {
  app.post(
    '/collections/:id/reports',
    {
      config: { policy: 'view' },
      schema: { params: idParamsSchema, body: reportSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      const reporter = { userId: getUserId(request), ip: request.ip };
      await reportCollection(context, reporter, request.params.id, request.body);
      return reply.status(204).send();
    },
  );

  app.get(
    '/me/hidden-owners',
    { config: { policy: 'authenticated' }, schema: { response: { 200: hiddenOwnerListSchema } } },
    async (request) => ({ owners: await listHiddenOwners(context.database, getUserId(request)) }),
  );

  app.put(
    '/me/hidden-owners/:ownerId',
    {
      config: { policy: 'authenticated' },
      schema: { params: ownerParamsSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await hideOwner(context.database, getUserId(request), request.params.ownerId);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/me/hidden-owners/:ownerId',
    {
      config: { policy: 'authenticated' },
      schema: { params: ownerParamsSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await unhideOwner(context.database, getUserId(request), request.params.ownerId);
      return reply.status(204).send();
    },
  );
}
