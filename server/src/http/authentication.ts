import type { FastifyRequest } from 'fastify';
import type { App } from '../area.ts';
import type { Context } from '../context.ts';
import type { Permission } from '../domain/roles.ts';
import { findSession, type Session } from '../modules/auth/sessions.ts';
import { ApiError } from './api_error.ts';

/**
 * Who may call a route. `public` needs no token and `authenticated` needs a valid one. A permission
 * needs a valid token too, and names what the route's service requires in the collection.
 */
export type Policy = 'public' | 'authenticated' | Permission;

declare module 'fastify' {
  interface FastifyContextConfig {
    policy?: Policy;
  }
  interface FastifyRequest {
    /** Also set on a public route that received a valid token. */
    session: Session | null;
  }
}

/** Fits a passkey assertion, the largest body that an anonymous caller sends. */
const PUBLIC_BODY_LIMIT_BYTES = 128 * 1024;

export function getSession(request: FastifyRequest): Session {
  if (request.session === null) {
    throw new ApiError('unauthenticated', 'The bearer token is missing, invalid or expired.');
  }
  return request.session;
}

export function getUserId(request: FastifyRequest): string {
  return getSession(request).user.id;
}

/** Requires a session, before the body is read, on every route that does not opt out. */
export function registerAuthentication(app: App, context: Context): void {
  app.decorateRequest('session', null);
  app.addHook('onRoute', (route) => {
    if (route.config?.policy === 'public') route.bodyLimit = PUBLIC_BODY_LIMIT_BYTES;
  });
  app.addHook('preParsing', async (request) => {
    if (request.is404) return;
    const token = request.headers.authorization?.match(/^Bearer (\S+)$/i)?.[1];
    if (token) request.session = await findSession(context.database, token);
    if (request.routeOptions.config.policy !== 'public') getSession(request);
  });
}
