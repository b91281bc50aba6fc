import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import type { PushDevice, PushPayload } from '../../domain/push.ts';
import { createHttp2Client } from './http2_client.ts';
import { PUSH_TIMEOUT_MS, PushRefusedError, type PushTransport } from './push_transport.ts';
import { createTokenCache } from './token_cache.ts';

/** APNs accepts a provider token for 60 minutes and refuses renewals within 20 minutes. */
const PROVIDER_TOKEN_LIFETIME_MS = 40 * 60_000;

/**
 * `BadDeviceToken` is final here because each device reports its own APNs environment.
 * `DeviceTokenNotForTopic` is absent: it indicates a wrong `bundleId`, not a dead token.
 */
const UNREGISTERED_REASONS = ['Unregistered', 'ExpiredToken', 'BadDeviceToken'];

const errorSchema = z.object({ reason: z.string() });

export interface ApnsOptions {
  teamId: string;
  bundleId: string;
  keyId: string;
  privateKey: KeyObject;
  productionUrl: string;
  sandboxUrl: string;
}

export function createApnsTransport(options: ApnsOptions): PushTransport {
  const requestProduction = createHttp2Client(options.productionUrl, PUSH_TIMEOUT_MS);
  const requestSandbox = createHttp2Client(options.sandboxUrl, PUSH_TIMEOUT_MS);
  const providerTokens = createTokenCache(
    () =>
      new SignJWT()
        .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
        .setIssuer(options.teamId)
        .setIssuedAt()
        .sign(options.privateKey),
    PROVIDER_TOKEN_LIFETIME_MS,
  );

  async function postNotification(
    device: PushDevice,
    { title, body, collectionId }: PushPayload,
  ): Promise<{ status: number; reason: string }> {
    const providerToken = await providerTokens.getToken();
    const request = device.isSandbox ? requestSandbox : requestProduction;
    const response = await request(
      {
        ':method': 'POST',
        ':path': `/3/device/${encodeURIComponent(device.token)}`,
        authorization: `bearer ${providerToken}`,
        'apns-topic': options.bundleId,
        'apns-push-type': 'alert',
        'apns-collapse-id': collectionId,
      },
      // expo-notifications exposes only the `body` property as the notification's data.
      JSON.stringify({ aps: { alert: { title, body }, sound: 'default' }, body: { collectionId } }),
    );
    const reason = response.body ? errorSchema.parse(JSON.parse(response.body)).reason : '';
    if (reason === 'ExpiredProviderToken') providerTokens.invalidateToken(providerToken);
    return { status: response.status, reason };
  }

  return {
    async send(device, payload) {
      let result = await postNotification(device, payload);
      if (result.reason === 'ExpiredProviderToken') {
        result = await postNotification(device, payload);
      }
      if (result.status === 200) return 'accepted';
      if (UNREGISTERED_REASONS.includes(result.reason)) return 'unregistered';
      throw new PushRefusedError('APNs', result.status, result.reason);
    },
  };
}
