import type { PasskeyService } from '@/services/passkey_service';

import type { ApiClient } from './api_client';
import type { ResponseBody } from './api_types';

export type Passkey = ResponseBody<'post', '/me/passkeys'>;

export async function listPasskeys(api: ApiClient): Promise<Passkey[]> {
  return (await api.request('get', '/me/passkeys')).passkeys;
}

export async function registerPasskey(api: ApiClient, service: PasskeyService): Promise<Passkey> {
  const options = await api.request('post', '/me/passkeys/options');
  const credential = await service.createPasskey(options);
  return api.request('post', '/me/passkeys', { body: { name: service.deviceName, credential } });
}

export async function removePasskey(api: ApiClient, id: string): Promise<void> {
  await api.request('delete', '/me/passkeys/{id}', { path: { id } });
}

export async function authenticateWithPasskey(
  api: ApiClient,
  service: PasskeyService,
): Promise<ResponseBody<'post', '/auth/passkey/verify'>> {
  const options = await api.request('post', '/auth/passkey/options');
  const credential = await service.getAssertion(options);
  return api.request('post', '/auth/passkey/verify', { body: { credential } });
}
