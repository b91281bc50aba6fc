import type { Credentials } from '@/api/auth';

import { buildCollectionCreation } from '../../test/support/changes';
import { createTestServices, TEST_USER } from '../../test/support/render_app';
import { type AuthState, createAuthStore } from './auth_store';

const CREDENTIALS: Credentials = { token: 'token', user: TEST_USER };

async function signInWithUnsentChange(services = createTestServices()): Promise<() => AuthState> {
  const { getState } = createAuthStore(services);
  await getState().completeSignIn(CREDENTIALS);
  const creation = buildCollectionCreation();
  await getState().session?.engine.submit(creation.id, creation);
  return getState;
}

test('restores the session and its queue without a network', async () => {
  const services = createTestServices();
  await signInWithUnsentChange(services);
  const { getState } = createAuthStore(services);

  await getState().restore();

  expect(getState().session?.user).toEqual(TEST_USER);
  expect(await getState().countUnsentChanges()).toBe(1);
});

test('restores the session on a full disk', async () => {
  const services = createTestServices();
  await signInWithUnsentChange(services);
  jest.spyOn(services.settingsStorage, 'setItem').mockRejectedValue(new Error('disk is full'));
  const { getState } = createAuthStore(services);

  await getState().restore();

  expect(getState().status).toBe('signedIn');
});

test('does not use a session with another server', async () => {
  const services = createTestServices();
  await signInWithUnsentChange(services);
  const { getState } = createAuthStore({ ...services, serverUrl: 'http://127.0.0.1:81' });

  await getState().restore();

  expect(getState().status).toBe('signedOut');
});

test('keeps the queue when an expired sign-in is renewed', async () => {
  const getState = await signInWithUnsentChange();
  getState().session?.engine.store.setState({ isSignInRequired: true });

  await getState().completeSignIn({ ...CREDENTIALS, token: 'renewed' });

  expect(getState().session?.api.getToken()).toBe('renewed');
  expect(getState().session?.engine.store.getState()).toMatchObject({
    isSignInRequired: false,
    queuedCount: 1,
  });
});

test('gives another account a database of its own', async () => {
  const getState = await signInWithUnsentChange();

  await getState().completeSignIn({
    token: 'other',
    user: { ...TEST_USER, email: 'b@vitrine.test' },
  });

  expect(await getState().countUnsentChanges()).toBe(0);
});

test('deletes the account’s data at sign-out', async () => {
  const getState = await signInWithUnsentChange();
  const cleanUp = jest.fn();
  getState().session?.onSignOut(cleanUp);

  await getState().signOut();
  await getState().completeSignIn(CREDENTIALS);

  expect(cleanUp).toHaveBeenCalledTimes(1);
  expect(await getState().countUnsentChanges()).toBe(0);
});

test('ignores a profile update that arrives after sign-out', async () => {
  const getState = await signInWithUnsentChange();
  const { session } = getState();
  await getState().signOut();

  await session?.updateUser({ ...TEST_USER, displayName: 'Samira' });

  expect(getState().status).toBe('signedOut');
});
