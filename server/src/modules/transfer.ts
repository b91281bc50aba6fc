import multipart from '@fastify/multipart';
import type { Area } from '../area.ts';
import type { Drive } from '../integrations/drive/drive.ts';
import { runRestore, type RestorePayload } from './backups/restore_job.ts';
import { registerBackupRoutes } from './backups/routes.ts';
import { runDriveExport } from './drive/export_job.ts';
import { registerDriveRoutes } from './drive/routes.ts';
import { startWeeklyExports } from './drive/service.ts';
import { runImport, type ImportPayload } from './imports/import_job.ts';
import { deleteExpiredImports } from './imports/import_store.ts';
import { registerImportRoutes } from './imports/routes.ts';

export interface TransferDependencies {
  /** `null` when the server has no Google client. */
  drive: Drive | null;
}

export const transferArea: Area = {
  async registerRoutes(app, context) {
    await app.register(multipart);
    registerImportRoutes(app, context);
    registerBackupRoutes(app, context);
    registerDriveRoutes(app, context);
  },
  createTasks: (context) => ({
    import_table: (payload) => runImport(context, payload as ImportPayload),
    restore_backup: (payload) => runRestore(context, payload as RestorePayload),
    export_to_drive: (payload) => runDriveExport(context, (payload as { logId: string }).logId),
    start_weekly_exports: () => startWeeklyExports(context),
    delete_expired_imports: () => deleteExpiredImports(context),
  }),
  crontab: ['30 3 * * * start_weekly_exports ?fill=1d', '20 * * * * delete_expired_imports'],
};
