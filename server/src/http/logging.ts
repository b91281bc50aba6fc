import type { FastifyServerOptions } from 'fastify';
import type { App } from '../area.ts';
import { getErrorCode, unwrapQueryError } from '../database/errors.ts';

/** Omits an error's other properties, which can hold row values, headers or a message body. */
function serializeError(error: unknown): {
  type: string;
  code: string;
  message: string;
  stack: string;
} {
  const cause = unwrapQueryError(error);
  const { name, message, stack = '' } = cause instanceof Error ? cause : new Error(String(cause));
  return { type: name, code: getErrorCode(cause), message, stack };
}

export function createLoggerOptions(level: string): FastifyServerOptions['logger'] {
  return { level, serializers: { err: serializeError } };
}

/** Logs the route's pattern instead of the URL, which can hold a token or a search query. */
export function registerRequestLog(app: App): void {
  app.addHook('onResponse', async (request, reply) => {
    request.log.info(
      {
        method: request.method,
        route: request.routeOptions.url,
        statusCode: reply.statusCode,
        durationMs: Math.round(reply.elapsedTime),
      },
      'request completed',
    );
  });
}
