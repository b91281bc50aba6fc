import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { getSession, getUserId } from '../../http/authentication.ts';
import { idParamsSchema, noContentSchema } from '../../http/schemas.ts';
import { signInResultSchema } from '../auth/schemas.ts';
import { finishAuthentication, startAuthentication } from './authentication.ts';
import {
  finishRegistration,
  listPasskeys,
  removePasskey,
  startRegistration,
} from './registration.ts';
import {
  authenticationSchema,
  creationOptionsSchema,
  passkeyListSchema,
  passkeySchema,
  registrationSchema,
  requestOptionsSchema,
} from './schemas.ts';

export function registerPasskeyRoutes(app: App, context: Context): void {
  app.post(
    '/auth/passkey/options',
    { config: { policy: 'public' }, schema: { response: { 200: requestOptionsSchema } } },
    ({ ip }) => startAuthentication(context, ip),
  );

  app.post(
    '/auth/passkey/verify',
    {
      config: { policy: 'public' },
      schema: { body: authenticationSchema, response: { 200: signInResultSchema } },
    },
    ({ body }) => finishAuthentication(context, body.credential),
  );

  app.get(
    '/me/passkeys',
    { config: { policy: 'authenticated' }, schema: { response: { 200: passkeyListSchema } } },
    async (request) => ({ passkeys: await listPasskeys(context.database, getUserId(request)) }),
  );

  app.post(
    '/me/passkeys/options',
    { config: { policy: 'authenticated' }, schema: { response: { 200: creationOptionsSchema } } },
    (request) => startRegistration(context, getSession(request).user),
  );

  app.post(
    '/me/passkeys',
    {
      config: { policy: 'authenticated' },
      schema: { body: registrationSchema, response: { 200: passkeySchema } },
    },
    (request) => finishRegistration(context, getUserId(request), request.body),
  );

  app.delete(
    '/me/passkeys/:id',
    {
      config: { policy: 'authenticated' },
      schema: { params: idParamsSchema, response: { 204: noContentSchema } },
    },
    async (request, reply) => {
      await removePasskey(context.database, getUserId(request), request.params.id);
      return reply.status(204).send();
    },
  );
}
