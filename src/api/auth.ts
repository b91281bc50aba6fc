import { z } from 'zod';

import type { ApiClient } from './api_client';
import { parseResponse } from './api_error';

export const credentialsSchema = z.object({
  token: z.string(),
  user: z.object({ id: z.string(), email: z.string(), displayName: z.string() }),
});

export type Credentials = z.infer<typeof credentialsSchema>;
export type User = Credentials['user'];

const SIGN_OUT_TIMEOUT_MS = 5000;

export async function requestSignInCode(api: ApiClient, email: string): Promise<void> {
  await api.request('post', '/auth/code', { body: { email } });
}

export async function verifySignInCode(
  api: ApiClient,
  email: string,
  code: string,
): Promise<Credentials> {
  const body = await api.request('post', '/auth/verify', { body: { email, code } });
  return parseResponse(credentialsSchema, body);
}

export async function revokeSession(api: ApiClient): Promise<void> {
  await api.request('post', '/auth/sign-out', { timeoutMs: SIGN_OUT_TIMEOUT_MS });
}
