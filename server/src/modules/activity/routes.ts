import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { type Activity, ACTIVITY_KINDS } from '../../domain/activity.ts';
import { getUserId } from '../../http/authentication.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { authorize } from '../collections/access.ts';
import { listActivities } from './service.ts';

const valueSchema = z.union([z.string(), z.number(), z.boolean(), z.array(z.string()), z.null()]);

const changeSchema = z.object({
  property: z.string(),
  fieldId: z.string().optional(),
  label: z.string().optional(),
  oldValue: valueSchema,
  newValue: valueSchema,
});

const activitySchema = z
  .object({
    revision: z.int(),
    kind: z.enum(ACTIVITY_KINDS),
    userId: z.string().nullable(),
    userName: z.string().nullable(),
    subjectId: z.string().nullable(),
    subjectName: z.string(),
    itemCount: z.int(),
    changes: z.array(changeSchema),
    createdAt: z.string(),
  })
  .meta({ id: 'Activity' }) satisfies z.ZodType<Activity>;

export function registerActivityRoutes(app: App, { database }: Context): void {
  app.get(
    '/collections/:id/activity',
    {
      config: { policy: 'viewMemberData' },
      schema: {
        params: idParamsSchema,
        querystring: z.object({
          itemId: idSchema.optional(),
          cursor: z
            .string()
            .regex(/^\d{1,15}$/)
            .optional(),
        }),
        response: {
          200: z.object({ activities: z.array(activitySchema), cursor: z.string().nullable() }),
        },
      },
    },
    async (request) => {
      const access = await authorize(
        database,
        getUserId(request),
        request.params.id,
        'viewMemberData',
      );
      return listActivities(database, access, request.query);
    },
  );
}
