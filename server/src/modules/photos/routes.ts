import multipart from '@fastify/multipart';
import { z } from 'zod';

import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { MAX_PHOTO_BYTES } from '../../domain/photos.ts';
import { idParamsSchema, idSchema } from '../../http/schemas.ts';
import { photoSchema } from '../items/schemas.ts';
import { getAuthor } from '../sync/author.ts';
import { acknowledgementSchema, writeHeadersSchema } from '../sync/schemas.ts';
import { deletePhoto, reorderPhoto } from './edits.ts';
import { sendPhoto } from './serving.ts';
import { createPhoto } from './upload.ts';

const UPLOAD_LIMITS = { fileSize: MAX_PHOTO_BYTES, files: 1, fields: 10, fieldSize: 1024 };

const uploadSchema = z.object({
  id: idSchema,
  itemId: idSchema,
  afterId: z
    .union([idSchema, z.literal('')])
    .optional()
    .describe('The photo to follow. Empty puts the photo first; absent puts it last.'),
  file: z
    .custom<Buffer>(Buffer.isBuffer, 'Must be a file')
    .meta({ type: 'string', format: 'binary' }),
});

const IMAGE_ROUTES = [
  { url: '/photos/:id', variant: 'full' },
  { url: '/photos/:id/thumbnail', variant: 'thumbnail' },
] as const;

export async function registerPhotoRoutes(app: App, context: Context): Promise<void> {
  await app.register(multipart, { attachFieldsToBody: 'keyValues', limits: UPLOAD_LIMITS });

  app.post(
    '/photos',
    {
      config: { policy: 'editContent' },
      schema: {
        consumes: ['multipart/form-data'],
        headers: writeHeadersSchema,
        body: uploadSchema,
        response: { 200: photoSchema },
      },
    },
    (request) => {
      const afterId = request.body.afterId === '' ? null : request.body.afterId;
      return createPhoto(context, getAuthor(request), { ...request.body, afterId });
    },
  );

  app.post(
    '/photos/:id/reorder',
    {
      config: { policy: 'editContent' },
      schema: {
        params: idParamsSchema,
        headers: writeHeadersSchema,
        body: z.object({ itemId: idSchema, afterId: idSchema.nullable() }),
        response: { 200: acknowledgementSchema },
      },
    },
    (request) => reorderPhoto(context, getAuthor(request), { ...request.params, ...request.body }),
  );

  app.delete(
    '/photos/:id',
    {
      config: { policy: 'editContent' },
      schema: {
        params: idParamsSchema,
        headers: writeHeadersSchema,
        querystring: z.object({ itemId: idSchema }),
        response: { 200: acknowledgementSchema },
      },
    },
    (request) => deletePhoto(context, getAuthor(request), { ...request.params, ...request.query }),
  );

  for (const { url, variant } of IMAGE_ROUTES) {
    app.get(
      url,
      {
        config: { policy: 'public' },
        schema: { params: idParamsSchema, description: 'A JPEG, for whoever may view its item.' },
      },
      ({ session, params }, reply) =>
        sendPhoto(context, reply, {
          userId: session?.user.id ?? null,
          photoId: params.id,
          variant,
        }),
    );
  }
}
