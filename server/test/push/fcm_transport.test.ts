import { generateKeyPairSync } from 'node:crypto';

import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';

import type { PushDevice } from '../../src/domain/push.ts';
import { createFcmTransport } from '../../src/integrations/push/fcm_transport.ts';
import { startProviderServer } from './provider_server.ts';

const { privateKey, publicKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
const device: PushDevice = { platform: 'android', token: 'fcm:token', isSandbox: false };
const payload = { title: 'Coins', body: '3 items changed', collectionId: 'collection-1' };

async function setUpFcm() {
  const oauth = await startProviderServer('http', { access_token: 'access-1', expires_in: 3599 });
  const api = await startProviderServer('http', { name: 'projects/vitrine/messages/1' });
  const transport = createFcmTransport({
    projectId: 'vitrine',
    clientEmail: 'push@example.com',
    privateKey,
    tokenUrl: oauth.url,
    apiUrl: api.url,
  });
  return { oauth, api, transport };
}

function buildError(code: number, errorCode: string): object {
  const type = 'type.googleapis.com/google.firebase.fcm.v1.FcmError';
  return { error: { code, details: [{ '@type': type, errorCode }] } };
}

describe('FCM transport', () => {
  it('posts a notification with the collection id as its data', async () => {
    const { api, transport } = await setUpFcm();

    expect(await transport.send(device, payload)).toBe('accepted');

    expect(api.requests[0]).toMatchObject({
      path: '/v1/projects/vitrine/messages:send',
      headers: { authorization: 'Bearer access-1' },
    });
    expect(JSON.parse(api.requests[0]!.body).message).toEqual({
      token: 'fcm:token',
      notification: { title: 'Coins', body: '3 items changed' },
      data: { body: '{"collectionId":"collection-1"}', tag: 'collection-1' },
      android: { priority: 'HIGH', notification: { channel_id: 'updates', tag: 'collection-1' } },
    });
  });

  it('exchanges a signed service-account assertion for the access token', async () => {
    const { oauth, transport } = await setUpFcm();

    await transport.send(device, payload);

    const form = new URLSearchParams(oauth.requests[0]!.body);
    const { payload: claims } = await jwtVerify(form.get('assertion')!, publicKey);
    expect(form.get('grant_type')).toBe('urn:ietf:params:oauth:grant-type:jwt-bearer');
    expect(claims).toMatchObject({
      iss: 'push@example.com',
      aud: oauth.url,
      scope: 'https://www.googleapis.com/auth/firebase.messaging',
    });
  });

  it('reuses the access token', async () => {
    const { oauth, transport } = await setUpFcm();

    await transport.send(device, payload);
    await transport.send(device, payload);

    expect(oauth.requests).toHaveLength(1);
  });

  it('retries with a new access token after 401', async () => {
    const { oauth, api, transport } = await setUpFcm();
    oauth.enqueueResponse(200, { access_token: 'revoked' });
    api.enqueueResponse(401, { error: { code: 401, status: 'UNAUTHENTICATED' } });

    expect(await transport.send(device, payload)).toBe('accepted');

    expect(api.requests[1]?.headers.authorization).toBe('Bearer access-1');
  });

  it('does not cache a failed token request', async () => {
    const { oauth, transport } = await setUpFcm();
    oauth.enqueueResponse(503, 'unavailable');
    await expect(transport.send(device, payload)).rejects.toMatchObject({ isRetryable: true });

    expect(await transport.send(device, payload)).toBe('accepted');
  });

  it('reports an unregistered token for UNREGISTERED', async () => {
    const { api, transport } = await setUpFcm();
    api.enqueueResponse(404, buildError(404, 'UNREGISTERED'));

    expect(await transport.send(device, payload)).toBe('unregistered');
  });

  it.each([
    [400, buildError(400, 'INVALID_ARGUMENT'), false],
    [403, buildError(403, 'SENDER_ID_MISMATCH'), false],
    [404, { error: { code: 404, status: 'NOT_FOUND' } }, false],
    [429, buildError(429, 'QUOTA_EXCEEDED'), true],
    [502, '<html>Bad gateway</html>', true],
  ])('rejects for %i %j with isRetryable %s', async (status, body, isRetryable) => {
    const { api, transport } = await setUpFcm();
    api.enqueueResponse(status, body);

    await expect(transport.send(device, payload)).rejects.toMatchObject({ isRetryable });
  });
});
