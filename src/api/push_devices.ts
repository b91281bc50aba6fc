import type { PushDevice, PushPlatform } from '@domain/push';

import type { ApiClient } from './api_client';

/** The platforms to which the server is configured to send notifications. */
export async function listPushPlatforms(api: ApiClient): Promise<PushPlatform[]> {
  return (await api.request('get', '/push-platforms')).platforms;
}

export async function savePushDevice(api: ApiClient, device: PushDevice): Promise<void> {
  await api.request('put', '/me/push-device', { body: device });
}

export async function removePushDevice(api: ApiClient): Promise<void> {
  await api.request('delete', '/me/push-device');
}
