import { randomUUID } from 'node:crypto';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { MAX_IMPORT_BYTES } from '../../domain/limits.ts';
import { getUserId } from '../../http/authentication.ts';
import { idParamsSchema, noContentSchema } from '../../http/schemas.ts';
import { cancelImport, deleteImport, getImport, toImportState } from './import_store.ts';
import {
  commitRequestSchema,
  destinationSchema,
  importDraftSchema,
  importStateSchema,
  previewRequestSchema,
} from './schemas.ts';
import { commitImport, createImport, previewImport } from './service.ts';
import { deleteWorkspace, receiveUpload } from './workspace.ts';

export function registerImportRoutes(app: App, context: Context): void {
  const config = { policy: 'authenticated' } as const;
  const stateSchema = { params: idParamsSchema, response: { 200: importStateSchema } };

  app.post(
    '/imports',
    {
      config,
      schema: {
        summary: 'Upload a CSV, TSV or XLSX file as the multipart part `file`',
        consumes: ['multipart/form-data'],
        querystring: destinationSchema,
        response: { 200: importDraftSchema },
      },
    },
    async (request) => {
      const id = randomUUID();
      const userId = getUserId(request);
      try {
        const fileName = await receiveUpload(context, request, id, MAX_IMPORT_BYTES);
        await createImport(context, { id, userId, fileName });
        return await previewImport(context, userId, id, request.query);
      } catch (error) {
        await deleteWorkspace(context, id);
        await deleteImport(context, userId, id);
        throw error;
      }
    },
  );

  app.post(
    '/imports/:id/preview',
    {
      config,
      schema: {
        summary: 'Show what a mapping would import',
        params: idParamsSchema,
        body: previewRequestSchema,
        response: { 200: importDraftSchema },
      },
    },
    (request) => previewImport(context, getUserId(request), request.params.id, request.body),
  );

  app.post(
    '/imports/:id/commit',
    {
      config,
      schema: { ...stateSchema, summary: 'Start an import', body: commitRequestSchema.nullish() },
    },
    async (request) =>
      toImportState(
        await commitImport(context, getUserId(request), request.params.id, request.body ?? {}),
      ),
  );

  app.get(
    '/imports/:id',
    { config, schema: { ...stateSchema, summary: 'Get the state of an import or a restore' } },
    async (request) =>
      toImportState(await getImport(context, getUserId(request), request.params.id)),
  );

  app.post(
    '/imports/:id/cancel',
    { config, schema: { ...stateSchema, summary: 'Cancel a running import or restore' } },
    async (request) =>
      toImportState(await cancelImport(context, getUserId(request), request.params.id)),
  );

  app.delete(
    '/imports/:id',
    {
      config,
      schema: {
        summary: 'Discard an upload',
        params: idParamsSchema,
        response: { 204: noContentSchema },
      },
    },
    async (request, reply) => {
      await deleteImport(context, getUserId(request), request.params.id);
      return reply.status(204).send();
    },
  );
}
