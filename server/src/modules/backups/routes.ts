import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { MAX_BACKUP_BYTES } from '../../domain/transfer_limits.ts';
import { getUserId } from '../../http/authentication.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { toImportState } from '../imports/import_store.ts';
import { importStateSchema } from '../imports/schemas.ts';
import { deleteWorkspace, receiveUpload } from '../imports/workspace.ts';
import { EXPORT_FORMATS, exportFile } from './file_export.ts';
import { startRestore } from './restore_job.ts';

export function registerBackupRoutes(app: App, context: Context): void {
  app.get(
    '/collections/:id/export',
    {
      config: { policy: 'manageCollection' },
      schema: {
        summary: 'Download a collection as CSV or as a complete archive',
        params: idParamsSchema,
        querystring: z.object({ format: z.enum(EXPORT_FORMATS) }),
      },
    },
    async (request, reply) => {
      const file = await exportFile(
        context,
        getUserId(request),
        request.params.id,
        request.query.format,
      );
      return reply
        .type(file.mimeType)
        .header('cache-control', 'no-store')
        .header(
          'content-disposition',
          `attachment; filename*=UTF-8''${encodeHeaderValue(file.fileName)}`,
        )
        .send(file.stream);
    },
  );

  app.post(
    '/restores',
    {
      config: { policy: 'authenticated' },
      schema: {
        summary:
          'Restore the archive or JSON file in the multipart part `file` as a new collection',
        consumes: ['multipart/form-data'],
        response: { 200: importStateSchema },
      },
    },
    async (request) => {
      const id = randomUUID();
      try {
        const fileName = await receiveUpload(context, request, id, MAX_BACKUP_BYTES);
        return toImportState(
          await startRestore(context, { id, userId: getUserId(request), fileName }),
        );
      } catch (error) {
        await deleteWorkspace(context, id);
        throw error;
      }
    },
  );
}

/** RFC 8187 reserves three characters that `encodeURIComponent` leaves. */
function encodeHeaderValue(text: string): string {
  return encodeURIComponent(text).replace(
    /['()]/g,
    (character) => `%${character.charCodeAt(0).toString(16)}`,
  );
}
