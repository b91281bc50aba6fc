import { describe, expect, it } from 'vitest';
import { PREVIEW_ORIGIN } from '../../dev/sharing.ts';
import { passkeyChallenges } from '../../src/database/schema/index.ts';
import { MAX_PASSKEYS_PER_USER } from '../../src/domain/sharing.ts';
import type { Passkey } from '../../src/modules/passkeys/schemas.ts';
import { readBody } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, type TestUser } from '../support/test_user.ts';
import { SoftwareAuthenticator } from './software_authenticator.ts';
import { createOwnedCollection, invite, readOutcome } from './support.ts';

const server = await startTestServer();

async function createRegistration(user: TestUser, authenticator: SoftwareAuthenticator) {
  const options = (await user.request('POST', '/me/passkeys/options')).json();
  return { name: 'iPhone', credential: authenticator.createAttestation(options) };
}

async function setUpPasskey(existingUser?: TestUser) {
  const user = existingUser ?? (await createUser(server));
  const authenticator = new SoftwareAuthenticator(PREVIEW_ORIGIN);
  const registration = await createRegistration(user, authenticator);
  const passkey = await readBody<Passkey>(user.request('POST', '/me/passkeys', registration));
  return { user, authenticator, passkey };
}

async function createAssertion(authenticator: SoftwareAuthenticator): Promise<object> {
  const options = await server.app.inject({ method: 'POST', url: '/auth/passkey/options' });
  return authenticator.createAssertion(options.json());
}

function verify(credential: object) {
  return server.app.inject({
    method: 'POST',
    url: '/auth/passkey/verify',
    payload: { credential },
  });
}

describe('registration', () => {
  it('lists the new passkey', async () => {
    const { user } = await setUpPasskey();

    expect((await user.request('GET', '/me/passkeys')).json().passkeys).toEqual([
      { id: expect.any(String), name: 'iPhone', createdAt: expect.any(String), lastUsedAt: null },
    ]);
  });

  it('excludes the credentials that the user already has', async () => {
    const { user, authenticator } = await setUpPasskey();

    const options = (await user.request('POST', '/me/passkeys/options')).json();

    expect(options.excludeCredentials).toEqual([
      { type: 'public-key', id: authenticator.credentialId.toString('base64url') },
    ]);
  });

  it('refuses another user’s challenge', async () => {
    const authenticator = new SoftwareAuthenticator(PREVIEW_ORIGIN);
    const registration = await createRegistration(await createUser(server), authenticator);

    const response = (await createUser(server)).request('POST', '/me/passkeys', registration);

    expect(await readOutcome(response)).toBe('passkey_rejected');
  });

  it('refuses a credential that belongs to another account', async () => {
    const { authenticator } = await setUpPasskey();
    const user = await createUser(server);

    const response = user.request(
      'POST',
      '/me/passkeys',
      await createRegistration(user, authenticator),
    );

    expect(await readOutcome(response)).toBe('passkey_rejected');
  });

  it('refuses a malformed credential', async () => {
    const credential = { id: 'AAAA', response: { clientDataJSON: '!', attestationObject: '' } };

    const response = (await createUser(server)).request('POST', '/me/passkeys', {
      name: 'x',
      credential,
    });

    expect(await readOutcome(response)).toBe('passkey_rejected');
  });

  it('limits the number of passkeys', async () => {
    const user = await createUser(server);
    for (let count = 0; count < MAX_PASSKEYS_PER_USER; count++) await setUpPasskey(user);

    expect(await readOutcome(user.request('POST', '/me/passkeys/options'))).toBe('limit_exceeded');
  });
});

describe('sign-in', () => {
  it('starts a session for the passkey’s user', async () => {
    const { user, authenticator } = await setUpPasskey();

    const { token } = (await verify(await createAssertion(authenticator))).json();

    const headers = { authorization: `Bearer ${token}` };
    expect((await server.app.inject({ url: '/me', headers })).json().id).toBe(user.id);
  });

  it('records the use', async () => {
    const { user, authenticator } = await setUpPasskey();

    await verify(await createAssertion(authenticator));

    const { passkeys } = (await user.request('GET', '/me/passkeys')).json();
    expect(passkeys[0].lastUsedAt).toEqual(expect.any(String));
  });

  it('attaches pending invites', async () => {
    const { user, authenticator } = await setUpPasskey();
    const { owner, collectionId } = await createOwnedCollection(server);
    await invite(owner, collectionId, user.email);

    await verify(await createAssertion(authenticator));

    const response = await owner.request('GET', `/collections/${collectionId}/members`);
    expect(response.json().members).toHaveLength(2);
  });

  it('refuses a replayed assertion', async () => {
    const assertion = await createAssertion((await setUpPasskey()).authenticator);
    await verify(assertion);

    expect(await readOutcome(verify(assertion))).toBe('passkey_rejected');
  });

  it('refuses an expired challenge', async () => {
    const assertion = await createAssertion((await setUpPasskey()).authenticator);
    await server.database.update(passkeyChallenges).set({ expiresAt: new Date(0) });

    expect(await readOutcome(verify(assertion))).toBe('passkey_rejected');
  });

  it('refuses another origin', async () => {
    const { authenticator } = await setUpPasskey();
    authenticator.origin = 'https://other.example';

    expect(await readOutcome(verify(await createAssertion(authenticator)))).toBe(
      'passkey_rejected',
    );
  });

  it('refuses an assertion without user verification', async () => {
    const { authenticator } = await setUpPasskey();
    authenticator.isUserVerified = false;

    expect(await readOutcome(verify(await createAssertion(authenticator)))).toBe(
      'passkey_rejected',
    );
  });

  it('refuses a signature by another key', async () => {
    const id = (await setUpPasskey()).authenticator.credentialId.toString('base64url');
    const assertion = await createAssertion(new SoftwareAuthenticator(PREVIEW_ORIGIN));

    expect(await readOutcome(verify({ ...assertion, id }))).toBe('passkey_rejected');
  });
});

describe('removal', () => {
  it('ends sign-in with the passkey', async () => {
    const { user, authenticator, passkey } = await setUpPasskey();

    await user.request('DELETE', `/me/passkeys/${passkey.id}`);

    const response = verify(await createAssertion(authenticator));
    expect(await readOutcome(response)).toBe('passkey_not_registered');
  });

  it('refuses another user’s passkey', async () => {
    const { passkey } = await setUpPasskey();

    const response = (await createUser(server)).request('DELETE', `/me/passkeys/${passkey.id}`);

    expect(await readOutcome(response)).toBe('not_found');
  });
});
