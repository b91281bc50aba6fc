import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { getSession, getUserId } from '../../http/authentication.ts';
import { idParamsSchema, noContentSchema } from '../../http/schemas.ts';
import { acceptInvite } from './acceptance.ts';
import {
  acceptedInviteSchema,
  inviteListSchema,
  inviteParamsSchema,
  newInviteSchema,
} from './schemas.ts';
import { createInvite, listPendingInvites, revokeInvite } from './service.ts';

export function registerInviteRoutes(app: App, context: Context): void {
  app.get(
    '/collections/:id/invites',
    {
      config: { policy: 'manageCollection' },
      schema: { params: idParamsSchema, response: { 200: inviteListSchema } },
    },
    async (request) => ({
      invites: await listPendingInvites(context.database, getUserId(request), request.params.id),
    }),
  );

  app.post(
    '/collections/:id/invites',
    {
      config: { policy: 'manageCollection' },
      schema: { params: idParamsSchema, body: newInviteSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await createInvite(context, getUserId(request), request.params.id, request.body.email);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/collections/:id/invites/:inviteId',
    {
      config: { policy: 'manageCollection' },
      schema: { params: inviteParamsSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await revokeInvite(context, getUserId(request), request.params.id, request.params.inviteId);
      return reply.status(204).send();
    },
  );

  app.post(
    '/invites/:id/accept',
    {
      config: { policy: 'authenticated' },
      schema: { params: idParamsSchema, response: { 200: acceptedInviteSchema } },
    },
    (request) => acceptInvite(context, getSession(request).user, request.params.id),
  );
}
