import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { getAuthor } from './author.ts';
import { type Write, writeCollection, type WriteResult, type WriteTarget } from './write.ts';

/** Runs a route's write under the permission that the route declares as its policy. */
export function runRouteWrite<Entity extends object | void>(
  context: Context,
  request: FastifyRequest,
  target: Omit<WriteTarget, 'permission'>,
  apply: (write: Write) => Promise<Entity>,
): Promise<WriteResult<Entity>> {
  const { policy } = request.routeOptions.config;
  if (policy === undefined || policy === 'public' || policy === 'authenticated') {
    throw new Error(
      `The policy of ${request.routeOptions.url} must be a permission, not ${policy}.`,
    );
  }
  return writeCollection(context, getAuthor(request), { ...target, permission: policy }, apply);
}
