import swagger from '@fastify/swagger';
import Fastify from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
  type ZodTypeProvider,
} from 'fastify-type-provider-zod';
import type { App } from './area.ts';
import { AREAS } from './areas.ts';
import type { Context, Dependencies } from './context.ts';
import { registerAuthentication } from './http/authentication.ts';
import { registerErrorHandlers, sendError } from './http/error_handler.ts';
import { createLoggerOptions, registerRequestLog } from './http/logging.ts';
import { OPENAPI_OPTIONS } from './http/openapi.ts';
import { registerSite } from './web/site.ts';

declare module 'fastify' {
  interface FastifyInstance {
    context: Context;
  }
}

/** Fits an item with the maximum number of string values at their maximum length. */
const BODY_LIMIT_BYTES = 10 * 1024 * 1024;

/** The caller may add hooks and routes before the app becomes ready. */
export function buildApp(dependencies: Dependencies): App {
  const { settings } = dependencies;
  const app = Fastify({
    logger: createLoggerOptions(settings.logLevel),
    logController: new Fastify.LogController({ disableRequestLogging: true }),
    trustProxy: settings.trustedProxies ?? false,
    bodyLimit: BODY_LIMIT_BYTES,
    frameworkErrors: sendError,
  }).withTypeProvider<ZodTypeProvider>();
  const hooks = AREAS.flatMap((area) => area.hooks ?? []);
  const context: Context = { ...dependencies, hooks, logger: app.log };

  app.decorate('context', context);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  registerErrorHandlers(app);
  registerRequestLog(app);
  // A phone's HTTP cache would keep private responses on disk after a sign-out.
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('cache-control', 'no-store');
  });
  registerAuthentication(app, context);
  app.register(swagger, OPENAPI_OPTIONS);

  for (const area of AREAS) {
    app.register(async (scope: App) => area.registerRoutes(scope, context));
  }
  app.register(async (scope: App) => {
    scope.addHook('onRoute', (route) => {
      route.schema = { ...route.schema, hide: true };
    });
    await registerSite(scope, context);
  });
  return app;
}
