import { randomUUID } from 'node:crypto';
import type { FastifyRequest } from 'fastify';
import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { DRIVE_RETURN_URL } from '../../domain/drive.ts';
import { getUserId } from '../../http/authentication.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { startRestore } from '../backups/restore_job.ts';
import { toImportState } from '../imports/import_store.ts';
import { importStateSchema } from '../imports/schemas.ts';
import {
  beginConnection,
  CALLBACK_PATH,
  completeConnection,
  disconnect,
  getConnectionStatus,
} from './connection.ts';
import {
  backupStateSchema,
  connectionSchema,
  driveBackupListSchema,
  exportLogSchema,
} from './schemas.ts';
import {
  cancelExport,
  getBackupState,
  listDriveBackups,
  setWeeklyBackup,
  startExport,
  type BackupKey,
} from './service.ts';

const grantSchema = z.object({ code: z.string().max(4096), state: z.string().max(4096) });

export function registerDriveRoutes(app: App, context: Context): void {
  registerConnectionRoutes(app, context);
  registerExportRoutes(app, context);
  registerRestoreRoutes(app, context);
}

function registerConnectionRoutes(app: App, context: Context): void {
  const config = { policy: 'authenticated' } as const;
  const response = { 200: connectionSchema };
  const getConnection = async (
    request: FastifyRequest,
  ): Promise<z.infer<typeof connectionSchema>> => ({
    status: await getConnectionStatus(context, getUserId(request)),
  });

  app.get(
    '/drive/connection',
    { config, schema: { summary: 'Get the Drive connection', response } },
    getConnection,
  );

  app.post(
    '/drive/authorization',
    {
      config,
      schema: {
        summary: "Get the address of Google's consent page",
        response: { 200: z.object({ url: z.string() }) },
      },
    },
    async (request) => ({ url: await beginConnection(context, getUserId(request)) }),
  );

  app.get(
    CALLBACK_PATH,
    {
      config: { policy: 'public' },
      schema: { summary: "Pass Google's answer on to the app", querystring: grantSchema.partial() },
    },
    async ({ query }, reply) =>
      reply
        .header('cache-control', 'no-store')
        .redirect(`${DRIVE_RETURN_URL}?${new URLSearchParams(query)}`),
  );

  app.put(
    '/drive/connection',
    { config, schema: { summary: 'Connect Drive', body: grantSchema, response } },
    async (request) => {
      await completeConnection(context, getUserId(request), request.body);
      return getConnection(request);
    },
  );

  app.delete(
    '/drive/connection',
    { config, schema: { summary: 'Disconnect Drive', response } },
    async (request) => {
      await disconnect(context, getUserId(request));
      return getConnection(request);
    },
  );
}

function registerExportRoutes(app: App, context: Context): void {
  const config = { policy: 'manageCollection' } as const;
  const stateSchema = { params: idParamsSchema, response: { 200: backupStateSchema } };
  const getKey = (request: FastifyRequest<{ Params: { id: string } }>): BackupKey => ({
    userId: getUserId(request),
    collectionId: request.params.id,
  });

  app.get(
    '/collections/:id/backup',
    { config, schema: { ...stateSchema, summary: 'Get the schedule and the export log' } },
    (request) => getBackupState(context, getKey(request)),
  );

  app.put(
    '/collections/:id/backup',
    {
      config,
      schema: {
        ...stateSchema,
        summary: 'Set the weekly backup',
        body: z.object({ isWeekly: z.boolean() }),
      },
    },
    (request) => setWeeklyBackup(context, getKey(request), request.body.isWeekly),
  );

  app.post(
    '/collections/:id/export',
    {
      config,
      schema: {
        summary: 'Start an export to Drive',
        params: idParamsSchema,
        response: { 200: exportLogSchema },
      },
    },
    (request) => startExport(context, getKey(request), false),
  );

  app.delete(
    '/collections/:id/export',
    { config, schema: { ...stateSchema, summary: 'Cancel the running export to Drive' } },
    (request) => cancelExport(context, getKey(request)),
  );
}

function registerRestoreRoutes(app: App, context: Context): void {
  const config = { policy: 'authenticated' } as const;

  app.get(
    '/drive/backups',
    {
      config,
      schema: {
        summary: 'List the backups on Drive, newest first',
        response: { 200: driveBackupListSchema },
      },
    },
    async (request) => ({ backups: await listDriveBackups(context, getUserId(request)) }),
  );

  app.post(
    '/drive/restores',
    {
      config,
      schema: {
        summary: 'Restore a backup from Drive as a new collection',
        body: z.object({ fileId: z.string().regex(/^[\w-]{1,1000}$/) }),
        response: { 200: importStateSchema },
      },
    },
    async (request) => {
      const upload = { id: randomUUID(), userId: getUserId(request), fileName: '' };
      return toImportState(await startRestore(context, upload, request.body.fileId));
    },
  );
}
