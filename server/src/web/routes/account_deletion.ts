import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { getSession } from '../../http/authentication.ts';
import { emailSchema } from '../../http/schemas.ts';
import {
  deleteAccount,
  getAccountDeletionSummary,
} from '../../modules/account_deletion/service.ts';
import { sendPage } from '../rendering.ts';
import { clearSessionCookie, findUserId, PAGE_CONFIG } from '../session.ts';

/** An anonymous visitor gets the explanation and a way to sign in. */
async function sendConfirmation(
  { database }: Context,
  reply: FastifyReply,
  form: { email: string; errorMessage?: string },
): Promise<FastifyReply> {
  const userId = findUserId(reply.request);
  const summary = userId && (await getAccountDeletionSummary(database, userId));
  return sendPage(reply, 'account_deletion', { title: 'Delete your account', summary, ...form });
}

export function registerAccountDeletionPages(app: App, context: Context): void {
  app.get('/account/delete', { config: PAGE_CONFIG }, (_request, reply) =>
    sendConfirmation(context, reply, { email: '' }),
  );

  app.post(
    '/account/delete',
    { config: PAGE_CONFIG, schema: { body: z.object({ email: z.string() }) } },
    async (request, reply) => {
      const { user } = getSession(request);
      if (emailSchema.safeParse(request.body.email).data !== user.email) {
        const errorMessage = 'That is not the address of this account.';
        return sendConfirmation(context, reply.status(400), { ...request.body, errorMessage });
      }
      await deleteAccount(context, user.id);
      clearSessionCookie(reply);
      request.session = null;
      return sendPage(reply, 'message', {
        title: 'Your account is deleted',
        message: 'Your collections, their photos and your sign-ins are gone.',
        iconName: 'check',
      });
    },
  );
}
