import { generateKeyPairSync } from 'node:crypto';
import { once } from 'node:events';

import { jwtVerify } from 'jose';
import { describe, expect, it } from 'vitest';

import type { PushDevice } from '../../src/domain/push.ts';
import { createApnsTransport } from '../../src/integrations/push/apns_transport.ts';
import { startProviderServer } from './provider_server.ts';

const { privateKey, publicKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const device: PushDevice = { platform: 'ios', token: 'a1b2', isSandbox: false };
const payload = { title: 'Coins', body: '3 items changed', collectionId: 'collection-1' };

async function setUpApns() {
  const production = await startProviderServer('http2', '');
  const sandbox = await startProviderServer('http2', '');
  const transport = createApnsTransport({
    teamId: 'TEAM123456',
    bundleId: 'com.example.vitrine',
    keyId: 'KEY1234567',
    privateKey,
    productionUrl: production.url,
    sandboxUrl: sandbox.url,
  });
  return { production, sandbox, transport };
}

describe('APNs transport', () => {
  it('posts an alert with the collection id as its data', async () => {
    const { production, transport } = await setUpApns();

    expect(await transport.send(device, payload)).toBe('accepted');

    expect(production.requests[0]).toMatchObject({
      path: '/3/device/a1b2',
      headers: {
        'apns-topic': 'com.example.vitrine',
        'apns-push-type': 'alert',
        'apns-collapse-id': 'collection-1',
      },
    });
    expect(JSON.parse(production.requests[0]!.body)).toEqual({
      aps: { alert: { title: 'Coins', body: '3 items changed' }, sound: 'default' },
      body: { collectionId: 'collection-1' },
    });
  });

  it('signs an ES256 provider token with the key id and team id', async () => {
    const { production, transport } = await setUpApns();

    await transport.send(device, payload);

    const token = production.requests[0]!.headers.authorization!.replace('bearer ', '');
    const { protectedHeader } = await jwtVerify(token, publicKey, { issuer: 'TEAM123456' });
    expect(protectedHeader).toEqual({ alg: 'ES256', kid: 'KEY1234567' });
  });

  it('shares one connection and one provider token between concurrent sends', async () => {
    const { production, transport } = await setUpApns();

    await Promise.all([transport.send(device, payload), transport.send(device, payload)]);

    expect(production.sessions).toHaveLength(1);
    expect(new Set(production.requests.map(({ headers }) => headers.authorization)).size).toBe(1);
  });

  it('sends a development build’s token to the sandbox', async () => {
    const { production, sandbox, transport } = await setUpApns();

    await transport.send({ ...device, isSandbox: true }, payload);

    expect(sandbox.requests).toHaveLength(1);
    expect(production.requests).toHaveLength(0);
  });

  it('reconnects after GOAWAY', async () => {
    const { production, transport } = await setUpApns();
    await transport.send(device, payload);
    production.sessions[0]!.close();
    await once(production.sessions[0]!, 'close');

    expect(await transport.send(device, payload)).toBe('accepted');
  });

  it('retries with a new provider token after ExpiredProviderToken', async () => {
    const { production, transport } = await setUpApns();
    production.enqueueResponse(403, { reason: 'ExpiredProviderToken' });

    expect(await transport.send(device, payload)).toBe('accepted');

    expect(new Set(production.requests.map(({ headers }) => headers.authorization)).size).toBe(2);
  });

  it.each([
    [410, 'Unregistered'],
    [410, 'ExpiredToken'],
    [400, 'BadDeviceToken'],
  ])('reports an unregistered token for %i %s', async (status, reason) => {
    const { production, transport } = await setUpApns();
    production.enqueueResponse(status, { reason });

    expect(await transport.send(device, payload)).toBe('unregistered');
  });

  it.each([
    [400, 'DeviceTokenNotForTopic', false],
    [403, 'InvalidProviderToken', false],
    [429, 'TooManyRequests', true],
    [503, 'ServiceUnavailable', true],
  ])('rejects for %i %s with isRetryable %s', async (status, reason, isRetryable) => {
    const { production, transport } = await setUpApns();
    production.enqueueResponse(status, { reason });

    await expect(transport.send(device, payload)).rejects.toMatchObject({
      isRetryable,
      message: expect.stringContaining(reason),
    });
  });
});
