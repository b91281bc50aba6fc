import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { ASSIGNABLE_ROLES } from '../../domain/sharing.ts';
import { getUserId } from '../../http/authentication.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { authorize } from '../collections/access.ts';
import { roleSchema } from '../collections/schemas.ts';
import { writeSchema } from '../sync/schemas.ts';
import { runRouteWrite } from '../sync/write_route.ts';
import { changeMemberRole, listMembers, removeMember } from './service.ts';

const memberSchema = z
  .object({ userId: z.string(), displayName: z.string(), email: z.string(), role: roleSchema })
  .meta({ id: 'Member' });
const memberParamsSchema = idParamsSchema.extend({ userId: idSchema });
const memberPatchSchema = z.object({ role: z.enum(ASSIGNABLE_ROLES) });

export function registerMemberRoutes(app: App, context: Context): void {
  app.get(
    '/collections/:id/members',
    {
      config: { policy: 'viewMemberData' },
      schema: {
        params: idParamsSchema,
        response: { 200: z.object({ members: z.array(memberSchema) }) },
      },
    },
    async (request) => {
      await authorize(context.database, getUserId(request), request.params.id, 'viewMemberData');
      return { members: await listMembers(context.database, request.params.id) };
    },
  );

  app.patch(
    '/collections/:id/members/:userId',
    {
      config: { policy: 'manageCollection' },
      schema: { ...writeSchema, params: memberParamsSchema, body: memberPatchSchema },
    },
    (request) => {
      const { id, userId } = request.params;
      return runRouteWrite(
        context,
        request,
        { type: 'collection', id, keepsUpdatedAt: true },
        (write) => changeMemberRole(write, userId, request.body.role),
      );
    },
  );

  app.delete(
    '/collections/:id/members/:userId',
    {
      config: { policy: 'viewMemberData' },
      schema: { ...writeSchema, params: memberParamsSchema },
    },
    (request) => {
      const { id, userId } = request.params;
      return runRouteWrite(
        context,
        request,
        { type: 'collection', id, keepsUpdatedAt: true },
        (write) => removeMember(write, userId),
      );
    },
  );
}
