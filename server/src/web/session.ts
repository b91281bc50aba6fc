import type { FastifyReply, FastifyRequest } from 'fastify';
import type { App } from '../area.ts';
import type { Context } from '../context.ts';
import { ApiError } from '../http/api_error.ts';
import { findSession, SESSION_LIFETIME_MS } from '../modules/auth/sessions.ts';

const SESSION_COOKIE = 'vitrine_session';

/** Every page is open to an anonymous visitor; its handler authorizes what it shows. */
export const PAGE_CONFIG = { policy: 'public' } as const;

/** A browser names the page that submitted a form in `Origin`. */
function requireSameOrigin(request: FastifyRequest, publicUrl: string): void {
  const { origin } = request.headers;
  const ownOrigins = [new URL(publicUrl).origin, `${request.protocol}://${request.host}`];
  if (origin !== undefined && !ownOrigins.includes(origin)) {
    throw new ApiError('forbidden', `A form from the origin ${origin} is not accepted.`);
  }
}

export function registerCookieSession(app: App, { database, settings }: Context): void {
  app.addHook('preValidation', async (request) => {
    if (request.method === 'POST') requireSameOrigin(request, settings.publicUrl);
    const token = request.cookies[SESSION_COOKIE];
    if (token) request.session = await findSession(database, token);
  });
}

export function findUserId(request: FastifyRequest): string | null {
  return request.session?.user.id ?? null;
}

export function setSessionCookie(reply: FastifyReply, { settings }: Context, token: string): void {
  reply.setCookie(SESSION_COOKIE, token, {
    path: '/',
    httpOnly: true,
    sameSite: 'lax',
    secure: settings.publicUrl.startsWith('https:'),
    maxAge: SESSION_LIFETIME_MS / 1000,
  });
}

export function clearSessionCookie(reply: FastifyReply): void {
  reply.clearCookie(SESSION_COOKIE, { path: '/' });
}
