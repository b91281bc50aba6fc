import type { KeyObject } from 'node:crypto';

import { SignJWT } from 'jose';
import { z } from 'zod';

import { NOTIFICATION_CHANNEL_ID, type PushDevice, type PushPayload } from '../../domain/push.ts';
import { PUSH_TIMEOUT_MS, PushRefusedError, type PushTransport } from './push_transport.ts';
import { createTokenCache } from './token_cache.ts';

const MESSAGING_SCOPE = 'https://www.googleapis.com/auth/firebase.messaging';

/** Google's access tokens are valid for 60 minutes. */
const ACCESS_TOKEN_LIFETIME_MS = 50 * 60_000;

const accessTokenSchema = z.object({ access_token: z.string() });
const errorSchema = z.object({
  error: z.object({
    status: z.string().optional(),
    details: z.array(z.object({ errorCode: z.string().optional() })).default([]),
  }),
});

export interface FcmOptions {
  projectId: string;
  clientEmail: string;
  privateKey: KeyObject;
  tokenUrl: string;
  apiUrl: string;
}

async function requestAccessToken(options: FcmOptions): Promise<string> {
  const assertion = await new SignJWT({ scope: MESSAGING_SCOPE })
    .setProtectedHeader({ alg: 'RS256', typ: 'JWT' })
    .setIssuer(options.clientEmail)
    .setAudience(options.tokenUrl)
    .setIssuedAt()
    .setExpirationTime('1h')
    .sign(options.privateKey);
  const response = await fetch(options.tokenUrl, {
    method: 'POST',
    body: new URLSearchParams({
      grant_type: 'urn:ietf:params:oauth:grant-type:jwt-bearer',
      assertion,
    }),
    signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
  });
  if (!response.ok) {
    throw new PushRefusedError('Google OAuth', response.status, await response.text());
  }
  return accessTokenSchema.parse(await response.json()).access_token;
}

function buildMessage(device: PushDevice, { title, body, collectionId }: PushPayload): object {
  return {
    token: device.token,
    notification: { title, body },
    // expo-notifications parses `data.body` as the notification's data. A repeated `tag` replaces
    // the earlier notification.
    data: { body: JSON.stringify({ collectionId }), tag: collectionId },
    android: {
      priority: 'HIGH',
      notification: { channel_id: NOTIFICATION_CHANNEL_ID, tag: collectionId },
    },
  };
}

/** A proxy's error page is not JSON, and has no reason. */
function getErrorReason(responseBody: unknown): string {
  const error = errorSchema.safeParse(responseBody).data?.error;
  return error?.details.find((detail) => detail.errorCode)?.errorCode ?? error?.status ?? 'UNKNOWN';
}

export function createFcmTransport(options: FcmOptions): PushTransport {
  const sendUrl = new URL(`/v1/projects/${options.projectId}/messages:send`, options.apiUrl);
  const accessTokens = createTokenCache(
    () => requestAccessToken(options),
    ACCESS_TOKEN_LIFETIME_MS,
  );

  async function postMessage(message: object): Promise<{ status: number; body: unknown }> {
    const accessToken = await accessTokens.getToken();
    const response = await fetch(sendUrl, {
      method: 'POST',
      headers: { authorization: `Bearer ${accessToken}`, 'content-type': 'application/json' },
      body: JSON.stringify({ message }),
      signal: AbortSignal.timeout(PUSH_TIMEOUT_MS),
    });
    if (response.status === 401) accessTokens.invalidateToken(accessToken);
    return { status: response.status, body: await response.json().catch(() => undefined) };
  }

  return {
    async send(device, payload) {
      const message = buildMessage(device, payload);
      let response = await postMessage(message);
      if (response.status === 401) response = await postMessage(message);
      if (response.status === 200) return 'accepted';

      const reason = getErrorReason(response.body);
      if (reason === 'UNREGISTERED') return 'unregistered';
      throw new PushRefusedError('FCM', response.status, reason);
    },
  };
}
