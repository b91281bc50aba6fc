import { ApiError } from './api_error';
import type { ExportLog } from './backups';
import { describeError, type ErrorSentences } from './error_messages';

const SENTENCES = {
  import_running: 'Another import into this collection is still running.',
  drive_disabled: 'Google Drive isn’t set up on this server.',
  drive_not_connected: 'Connect Google Drive first.',
  drive_access_denied: 'Vitrine needs your permission to create files on Drive. Please try again.',
  drive_access_revoked: 'Google Drive no longer lets Vitrine in. Connect it again.',
  drive_full: 'Your Google Drive is full. Free some space and try again.',
  drive_unavailable: 'Google Drive isn’t answering. Try again later.',
} satisfies ErrorSentences;

/** The message of `import_refused` is already a sentence for users, which names the row and value. */
export function describeTransferError(error: unknown): string {
  const isRefusal = error instanceof ApiError && error.code === 'import_refused';
  return isRefusal ? error.message : describeError(error, SENTENCES);
}

export function describeExportFailure({ error }: ExportLog): string {
  return error && error !== 'interrupted'
    ? SENTENCES[error]
    : 'The server could not finish the export.';
}
