import type { ApiClient } from './api_client';
import type { ResponseBody } from './api_types';
import type { ImportState } from './imports';

export type DriveConnection = ResponseBody<'get', '/drive/connection'>;
export type DriveBackup = ResponseBody<'get', '/drive/backups'>['backups'][number];
export type BackupState = ResponseBody<'get', '/collections/{id}/backup'>;
export type ExportLog = BackupState['logs'][number];
export type ExportFormat = 'csv' | 'zip';

export function fetchDriveConnection(api: ApiClient): Promise<DriveConnection> {
  return api.request('get', '/drive/connection');
}

export async function fetchAuthorizationUrl(api: ApiClient): Promise<string> {
  return (await api.request('post', '/drive/authorization')).url;
}

export function connectDrive(
  api: ApiClient,
  grant: { code: string; state: string },
): Promise<DriveConnection> {
  return api.request('put', '/drive/connection', { body: grant });
}

export function disconnectDrive(api: ApiClient): Promise<DriveConnection> {
  return api.request('delete', '/drive/connection');
}

export async function fetchDriveBackups(api: ApiClient): Promise<DriveBackup[]> {
  return (await api.request('get', '/drive/backups')).backups;
}

export function restoreFromDrive(api: ApiClient, fileId: string): Promise<ImportState> {
  return api.request('post', '/drive/restores', { body: { fileId } });
}

export function fetchBackupState(api: ApiClient, id: string): Promise<BackupState> {
  return api.request('get', '/collections/{id}/backup', { path: { id } });
}

export function setWeeklyBackup(
  api: ApiClient,
  id: string,
  isWeekly: boolean,
): Promise<BackupState> {
  return api.request('put', '/collections/{id}/backup', { path: { id }, body: { isWeekly } });
}

export function startDriveExport(api: ApiClient, id: string): Promise<ExportLog> {
  return api.request('post', '/collections/{id}/export', { path: { id } });
}

export function cancelDriveExport(api: ApiClient, id: string): Promise<BackupState> {
  return api.request('delete', '/collections/{id}/export', { path: { id } });
}

export function getExportUrl(api: ApiClient, id: string, format: ExportFormat): string {
  return `${api.serverUrl}/collections/${id}/export?format=${format}`;
}
