import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { PUSH_PLATFORMS } from '../../domain/push.ts';
import { getSession } from '../../http/authentication.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { removePushDevice, savePushDevice } from './push_devices.ts';

const platformSchema = z.enum(PUSH_PLATFORMS);
const platformListSchema = z.object({ platforms: z.array(platformSchema) });
const pushDeviceSchema = z.object({
  platform: platformSchema,
  token: z.string().regex(/^[\w:.-]{1,1024}$/),
  isSandbox: z.boolean(),
});

export function registerNotificationRoutes(app: App, context: Context): void {
  app.get(
    '/push-platforms',
    { config: { policy: 'authenticated' }, schema: { response: { 200: platformListSchema } } },
    async () => ({
      platforms: PUSH_PLATFORMS.filter((platform) => context.pushTransports[platform]),
    }),
  );

  app.put(
    '/me/push-device',
    {
      config: { policy: 'authenticated' },
      schema: { body: pushDeviceSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await savePushDevice(context.database, getSession(request).id, request.body);
      return reply.status(204).send();
    },
  );

  app.delete(
    '/me/push-device',
    { config: { policy: 'authenticated' }, schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await removePushDevice(context.database, getSession(request).id);
      return reply.status(204).send();
    },
  );
}
