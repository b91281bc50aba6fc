import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { getSession, getUserId } from '../../http/authentication.ts';
import { noContentSchema } from '../../http/schemas.ts';
import {
  codeRequestSchema,
  signInResultSchema,
  userPatchSchema,
  userSchema,
  verificationSchema,
} from './schemas.ts';
import { revokeSession } from './sessions.ts';
import { sendSignInCode, verifySignInCode } from './sign_in_codes.ts';
import { updateUser } from './users.ts';

export function registerAuthRoutes(app: App, context: Context): void {
  app.post(
    '/auth/code',
    {
      config: { policy: 'public' },
      schema: { body: codeRequestSchema, response: { 204: noContentSchema } },
    },
    async ({ body, ip }, reply) => {
      await sendSignInCode(context, body.email, ip);
      return reply.status(204).send();
    },
  );

  app.post(
    '/auth/verify',
    {
      config: { policy: 'public' },
      schema: { body: verificationSchema, response: { 200: signInResultSchema } },
    },
    ({ body, ip }) => verifySignInCode(context, body.email, body.code, ip),
  );

  app.post(
    '/auth/sign-out',
    { config: { policy: 'authenticated' }, schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await revokeSession(context.database, getSession(request).id);
      return reply.status(204).send();
    },
  );

  app.get(
    '/me',
    { config: { policy: 'authenticated' }, schema: { response: { 200: userSchema } } },
    async (request) => getSession(request).user,
  );

  app.patch(
    '/me',
    {
      config: { policy: 'authenticated' },
      schema: { body: userPatchSchema, response: { 200: userSchema } },
    },
    (request) => updateUser(context.database, getUserId(request), request.body),
  );
}
