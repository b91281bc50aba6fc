import { generateKeyPairSync } from 'node:crypto';
import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { describe, expect, it } from 'vitest';
import { createSharingIntegrations } from '../../src/integrations/sharing.ts';
import { startTestServer } from '../support/test_server.ts';

const FINGERPRINT = Array(32).fill('FB').join(':');
const IOS = { APPLE_TEAM_ID: 'TEAM123456', IOS_BUNDLE_ID: 'com.example.vitrine' };
const ANDROID = {
  ANDROID_PACKAGE_NAME: 'com.example.vitrine',
  ANDROID_CERTIFICATE_FINGERPRINTS: FINGERPRINT.toLowerCase(),
};

const unconfiguredServer = await startTestServer({
  settings: { publicUrl: 'https://vitrine.example' },
});

function configure(environment: NodeJS.ProcessEnv) {
  const variables = { MAIL_FROM: 'hello@vitrine.example', ...environment };
  return createSharingIntegrations(variables, unconfiguredServer.context);
}

function writeKeyFile(name: string, text: string | Buffer): string {
  const path = join(unconfiguredServer.context.settings.storageDirectory, name);
  writeFileSync(path, text);
  return path;
}

const server = await startTestServer({ overrides: configure({ ...IOS, ...ANDROID }) });
const privateKeyEncoding = { type: 'pkcs8', format: 'pem' } as const;

describe('the environment', () => {
  it('turns push off and sends reports to MAIL_FROM by default', () => {
    expect(configure({})).toMatchObject({
      pushTransports: { ios: undefined, android: undefined },
      operatorEmail: 'hello@vitrine.example',
    });
  });

  it('takes the bare address from a MAIL_FROM with a name', () => {
    const { operatorEmail } = configure({ MAIL_FROM: 'Vitrine <hello@vitrine.example>' });

    expect(operatorEmail).toBe('hello@vitrine.example');
  });

  it('accepts passkeys from the site and from each Android certificate', () => {
    expect(configure(ANDROID).relyingParty).toEqual({
      id: 'vitrine.example',
      origins: ['https://vitrine.example', `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`],
    });
  });

  it('enables APNs with a key file', () => {
    const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
    const APNS_KEY_FILE = writeKeyFile('key.p8', privateKey.export(privateKeyEncoding));

    const { pushTransports } = configure({ ...IOS, APNS_KEY_ID: 'KEY1234567', APNS_KEY_FILE });

    expect(pushTransports).toEqual({ ios: { send: expect.any(Function) }, android: undefined });
  });

  it('enables FCM with a service account file', () => {
    const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
    const account = {
      project_id: 'vitrine',
      client_email: 'push@example.test',
      private_key: privateKey.export(privateKeyEncoding),
      token_uri: 'http://127.0.0.1/token',
    };
    const FCM_SERVICE_ACCOUNT_FILE = writeKeyFile('account.json', JSON.stringify(account));

    const { pushTransports } = configure({ FCM_SERVICE_ACCOUNT_FILE });

    expect(pushTransports).toEqual({ ios: undefined, android: { send: expect.any(Function) } });
  });

  it.each([
    [{ APPLE_TEAM_ID: 'TEAM123456' }, 'IOS_BUNDLE_ID: must be set'],
    [{ ...IOS, APNS_KEY_ID: 'KEY1234567', APNS_KEY_FILE: 'missing.p8' }, 'APNS_KEY_FILE: must be'],
    [{ ...ANDROID, ANDROID_CERTIFICATE_FINGERPRINTS: 'AB:CD' }, 'must be a SHA-256'],
  ])('names the faulty variable in %j', (environment, message) => {
    expect(() => configure(environment)).toThrow(message);
  });
});

describe('the association files', () => {
  it('let the iOS app use passkeys and open links', async () => {
    const response = await server.app.inject('/.well-known/apple-app-site-association');

    const appIds = ['TEAM123456.com.example.vitrine'];
    expect(response.headers['content-type']).toContain('application/json');
    expect(response.json()).toEqual({
      webcredentials: { apps: appIds },
      applinks: {
        details: [{ appIDs: appIds, components: [{ '/': '/c/*' }, { '/': '/invites/*' }] }],
      },
    });
  });

  it('let the Android app use passkeys and open links', async () => {
    const response = await server.app.inject('/.well-known/assetlinks.json');

    expect(response.json()).toEqual([
      {
        relation: [
          'delegate_permission/common.get_login_creds',
          'delegate_permission/common.handle_all_urls',
        ],
        target: {
          namespace: 'android_app',
          package_name: 'com.example.vitrine',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ]);
  });

  it('are absent without an app identity', async () => {
    const response = await unconfiguredServer.app.inject('/.well-known/assetlinks.json');

    expect(response.statusCode).toBe(404);
  });
});
