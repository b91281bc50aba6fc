import { z } from 'zod';
import { idSchema } from '../../http/schemas.ts';

/** `disabled`: the server has no Google client. `revoked`: the user has to connect again. */
const connectionStatusSchema = z.enum(['disabled', 'disconnected', 'connected', 'revoked']);
export type ConnectionStatus = z.infer<typeof connectionStatusSchema>;

export const connectionSchema = z.object({ status: connectionStatusSchema });

export const exportErrorSchema = z.enum([
  'drive_not_connected',
  'drive_access_revoked',
  'drive_full',
  'drive_unavailable',
  'interrupted',
]);

export const exportLogSchema = z
  .object({
    id: idSchema,
    at: z.iso.datetime(),
    status: z.enum(['running', 'ok', 'failed']),
    error: exportErrorSchema.nullable(),
    isAutomatic: z.boolean(),
    progress: z.number().describe('From 0 to 1.'),
  })
  .meta({ id: 'ExportLog' });
export type ExportLog = z.infer<typeof exportLogSchema>;

export const backupStateSchema = z
  .object({
    isWeekly: z.boolean(),
    lastExportedAt: z.iso.datetime().nullable(),
    logs: z.array(exportLogSchema).describe("The user's latest exports, newest first."),
  })
  .meta({ id: 'BackupState' });
export type BackupState = z.infer<typeof backupStateSchema>;

export const driveBackupListSchema = z.object({
  backups: z.array(
    z
      .object({ id: z.string(), name: z.string(), byteCount: z.int(), createdAt: z.iso.datetime() })
      .meta({ id: 'DriveBackup' }),
  ),
});
