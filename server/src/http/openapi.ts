import type { FastifyDynamicSwaggerOptions } from '@fastify/swagger';
import { jsonSchemaTransform, jsonSchemaTransformObject } from 'fastify-type-provider-zod';
import { errorSchema } from './schemas.ts';

export const OPENAPI_OPTIONS: FastifyDynamicSwaggerOptions = {
  openapi: {
    openapi: '3.1.0',
    info: { title: 'Vitrine API', version: '1.0.0' },
    components: { securitySchemes: { bearer: { type: 'http', scheme: 'bearer' } } },
  },
  /** Adds what every route shares: the error response, and the security that its policy implies. */
  transform(document) {
    const { schema = {}, route } = document;
    const security = route.config?.policy === 'public' ? [] : [{ bearer: [] }];
    const response = Object.assign({ default: errorSchema }, schema.response);
    return jsonSchemaTransform({ ...document, schema: { ...schema, security, response } });
  },
  transformObject: jsonSchemaTransformObject,
};
