import { describeImportNote } from '@domain/import_notes';
import { MAX_IMPORT_BYTES } from '@domain/limits';
import { formatMegabytes, MAX_BACKUP_BYTES } from '@domain/transfer_limits';

import type { PickedFile } from '@/services/transfer_services';

import type { ApiClient } from './api_client';
import { ApiError, createNetworkError, parseTextResponse } from './api_error';
import type { RequestBody, ResponseBody } from './api_types';

export type ImportDraft = ResponseBody<'post', '/imports'>;
export type ImportState = ResponseBody<'get', '/imports/{id}'>;
export type ImportReport = ImportDraft['preview']['report'];
export type ColumnRule = ImportDraft['columnMapping'][number];
export type PreviewRequest = RequestBody<'post', '/imports/{id}/preview'>;
export type CommitRequest = RequestBody<'post', '/imports/{id}/commit'>;
export type ReadOptions = NonNullable<PreviewRequest['readOptions']>;

export interface Upload {
  file: PickedFile;
  signal: AbortSignal;
  onProgress: (progress: number) => void;
}

/** A preview reads every row of the file. */
const PREVIEW_TIMEOUT_MS = 180_000;

function assertFileSize(file: PickedFile, maxBytes: number): void {
  if (file.byteCount <= maxBytes) return;
  const value = formatMegabytes(maxBytes);
  const message = describeImportNote({
    code: 'too_large',
    value,
    count: 1,
    column: '',
    rowNumber: 0,
  });
  throw new ApiError(413, 'import_refused', message);
}

export async function uploadSpreadsheet(
  api: ApiClient,
  { file, signal, onProgress }: Upload,
  collectionId?: string,
): Promise<ImportDraft> {
  assertFileSize(file, MAX_IMPORT_BYTES);
  const form = new FormData();
  file.appendToForm(form, 'file');
  const response = await api.http.post<ImportDraft>('/imports', form, {
    params: { collectionId },
    // In React Native, axios would otherwise label the body as URL-encoded.
    headers: { 'Content-Type': 'multipart/form-data' },
    // No limit suits every size and network, so the user cancels instead.
    timeout: 0,
    signal,
    onUploadProgress: ({ progress = 0 }) => onProgress(progress),
  });
  return response.data;
}

/** An archive can exceed the phone's memory, so the file sends itself from disk. */
export async function uploadBackup(
  api: ApiClient,
  { file, signal, onProgress }: Upload,
): Promise<ImportState> {
  assertFileSize(file, MAX_BACKUP_BYTES);
  const url = `${api.serverUrl}/restores`;
  const headers = api.getAuthorizationHeaders();
  const { status, body } = await file
    .upload({ url, headers, fieldName: 'file', signal, onProgress })
    .catch((error: Error) => {
      throw createNetworkError(error.message);
    });
  return parseTextResponse(status, body) as ImportState;
}

export function previewImport(
  api: ApiClient,
  id: string,
  body: PreviewRequest,
  signal: AbortSignal,
): Promise<ImportDraft> {
  return api.request('post', '/imports/{id}/preview', {
    path: { id },
    body,
    signal,
    timeoutMs: PREVIEW_TIMEOUT_MS,
  });
}

export function commitImport(
  api: ApiClient,
  id: string,
  body: CommitRequest,
): Promise<ImportState> {
  return api.request('post', '/imports/{id}/commit', { path: { id }, body });
}

export function fetchImportState(api: ApiClient, id: string): Promise<ImportState> {
  return api.request('get', '/imports/{id}', { path: { id } });
}

export function cancelImport(api: ApiClient, id: string): Promise<ImportState> {
  return api.request('post', '/imports/{id}/cancel', { path: { id } });
}

export async function discardImport(api: ApiClient, id: string): Promise<void> {
  await api.request('delete', '/imports/{id}', { path: { id } });
}
