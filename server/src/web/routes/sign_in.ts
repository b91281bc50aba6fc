import type { FastifyReply } from 'fastify';
import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import type { ErrorCode } from '../../domain/error_codes.ts';
import { ApiError } from '../../http/api_error.ts';
import { emailSchema } from '../../http/schemas.ts';
import { revokeSession } from '../../modules/auth/sessions.ts';
import { sendSignInCode, verifySignInCode } from '../../modules/auth/sign_in_codes.ts';
import { sendPage } from '../rendering.ts';
import { clearSessionCookie, PAGE_CONFIG, setSessionCookie } from '../session.ts';

/** Only a path of this site, so that a link cannot send a visitor elsewhere after signing in. */
const nextPathSchema = z
  .string()
  .regex(/^\/(?!\/)[\w\-./?=&%+]*$/)
  .catch('/');
const querySchema = z.object({ next: nextPathSchema });
const emailFormSchema = querySchema.extend({ email: z.string() });
const codeFormSchema = querySchema.extend({ email: emailSchema, code: z.string() });

const ERROR_MESSAGES: Partial<Record<ErrorCode, string>> = {
  invalid_request: 'Enter an e-mail address, such as you@example.com.',
  invalid_code: 'That code is wrong or has expired. Try again, or ask for a new one.',
  rate_limited: 'Too many attempts. Wait a while, then try again.',
  service_unavailable: 'We could not send the code. Try again in a moment.',
};

type FormName = 'sign_in' | 'sign_in_code';

function sendForm(reply: FastifyReply, formName: FormName, values: object): FastifyReply {
  return sendPage(reply, formName, { title: 'Sign in', isSignInPage: true, ...values });
}

/** Shows the form again with what was typed, and rethrows an error that is not the visitor's to fix. */
function sendFormError(
  reply: FastifyReply,
  formName: FormName,
  values: object,
  error: unknown,
): FastifyReply {
  if (!(error instanceof ApiError && error.code in ERROR_MESSAGES)) throw error;
  const errorMessage = ERROR_MESSAGES[error.code];
  return sendForm(reply.status(error.statusCode), formName, { ...values, errorMessage });
}

export function registerSignInPages(app: App, context: Context): void {
  app.get(
    '/sign-in',
    { config: PAGE_CONFIG, schema: { querystring: querySchema } },
    ({ query, session }, reply) =>
      session ? reply.redirect(query.next) : sendForm(reply, 'sign_in', { ...query, email: '' }),
  );

  app.post(
    '/sign-in',
    { config: PAGE_CONFIG, schema: { body: emailFormSchema } },
    async ({ body, ip }, reply) => {
      try {
        const email = emailSchema.safeParse(body.email).data;
        if (!email) throw new ApiError('invalid_request', 'email is not an e-mail address.');
        await sendSignInCode(context, email, ip);
        return sendForm(reply, 'sign_in_code', { ...body, email });
      } catch (error) {
        return sendFormError(reply, 'sign_in', body, error);
      }
    },
  );

  app.post(
    '/sign-in/code',
    { config: PAGE_CONFIG, schema: { body: codeFormSchema } },
    async ({ body, ip }, reply) => {
      try {
        const code = body.code.replace(/\s/g, '');
        const { token } = await verifySignInCode(context, body.email, code, ip);
        setSessionCookie(reply, context, token);
        return reply.redirect(body.next, 303);
      } catch (error) {
        return sendFormError(reply, 'sign_in_code', body, error);
      }
    },
  );

  app.post('/sign-out', { config: PAGE_CONFIG }, async ({ session }, reply) => {
    if (session) await revokeSession(context.database, session.id);
    clearSessionCookie(reply);
    return reply.redirect('/', 303);
  });
}
