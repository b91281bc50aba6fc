import type { ApiClient } from './api_client';
import type { ResponseBody } from './api_types';

export type AccountDeletionSummary = ResponseBody<'get', '/me/deletion-summary'>;

/** Deleting a large collection takes longer than the default request timeout. */
const DELETION_TIMEOUT_MS = 120_000;

export function getAccountDeletionSummary(api: ApiClient): Promise<AccountDeletionSummary> {
  return api.request('get', '/me/deletion-summary');
}

export async function deleteAccount(api: ApiClient): Promise<void> {
  await api.request('delete', '/me', { timeoutMs: DELETION_TIMEOUT_MS });
}
