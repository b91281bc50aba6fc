import { createWriteStream } from 'node:fs';
import { mkdir, readdir, rm, stat } from 'node:fs/promises';
import { join } from 'node:path';
import { unescape } from 'node:querystring';
import { pipeline } from 'node:stream/promises';
import type { FastifyRequest } from 'fastify';
import type { Context } from '../../context.ts';
import { describeImportNote } from '../../domain/import_notes.ts';
import { truncateText } from '../../domain/text.ts';
import { formatMegabytes } from '../../domain/transfer_limits.ts';
import { ApiError } from '../../http/api_error.ts';
import { normalizeCell } from './cells/cell.ts';
import { createNote } from './notes.ts';

/** A workspace is the directory of one import, restore or export, which every process can reach. */

const MULTIPART_OVERHEAD_BYTES = 16 * 1024;
const MAX_FILE_NAME_LENGTH = 200;

function getWorkspacesPath(context: Context): string {
  return join(context.settings.storageDirectory, 'transfers');
}

export function getWorkspacePath(context: Context, id: string, fileName = ''): string {
  return join(getWorkspacesPath(context), id, fileName);
}

export function getUploadPath(context: Context, id: string): string {
  return getWorkspacePath(context, id, 'upload');
}

export async function createWorkspace(context: Context, id: string): Promise<void> {
  await mkdir(getWorkspacePath(context, id), { recursive: true });
}

export async function deleteWorkspace(context: Context, id: string): Promise<void> {
  await rm(getWorkspacePath(context, id), { recursive: true, force: true });
}

/** Deletes what abandoned uploads, deleted accounts and crashed processes left. */
export async function deleteWorkspacesBefore(context: Context, cutoff: Date): Promise<void> {
  await mkdir(getWorkspacesPath(context), { recursive: true });
  for (const id of await readdir(getWorkspacesPath(context))) {
    const stats = await stat(getWorkspacePath(context, id)).catch(() => null);
    if (stats && stats.mtime < cutoff) await deleteWorkspace(context, id);
  }
}

/** Streams the request's `file` part into workspace `id`, and returns its name. */
export async function receiveUpload(
  context: Context,
  request: FastifyRequest,
  id: string,
  maxBytes: number,
): Promise<string> {
  const note = createNote('too_large', { value: formatMegabytes(maxBytes) });
  const tooLargeError = new ApiError('payload_too_large', describeImportNote(note), { note });
  if (Number(request.headers['content-length']) > maxBytes + MULTIPART_OVERHEAD_BYTES)
    throw tooLargeError;

  const part = await request.file({ limits: { fileSize: maxBytes, files: 1, fields: 10 } });
  if (part?.fieldname !== 'file') {
    throw new ApiError('invalid_request', 'The multipart body has no part named file.');
  }
  await createWorkspace(context, id);
  await pipeline(part.file, createWriteStream(getUploadPath(context, id)));
  if (part.file.truncated) throw tooLargeError;
  // React Native percent-encodes the file name.
  return truncateText(normalizeCell(unescape(part.filename)), MAX_FILE_NAME_LENGTH);
}
