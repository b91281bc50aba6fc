import { Mutex } from 'async-mutex';
import { createStore, type StoreApi } from 'zustand/vanilla';

import { type ApiClient, createApiClient } from '@/api/api_client';
import { type Credentials, requestSignInCode, type User, verifySignInCode } from '@/api/auth';
import type { Services } from '@/services/services';

import { type OpenSession, openSession } from './session';
import { deleteSession, readSession, storeSession } from './session_storage';

export interface Session extends Pick<OpenSession, 'database' | 'api' | 'engine' | 'onSignOut'> {
  user: User;
  updateUser(user: User): Promise<void>;
}

export interface AuthState {
  /** `failed`: the stored session or its database could not be opened. */
  status: 'loading' | 'signedOut' | 'signedIn' | 'failed';
  session: Session | null;
  /** A client without a token, for the sign-in routes. */
  api: ApiClient;
  /** Opens the stored session, if there is one. */
  restore(): Promise<void>;
  requestCode(email: string): Promise<void>;
  verifyCode(email: string, code: string): Promise<void>;
  completeSignIn(credentials: Credentials): Promise<void>;
  countUnsentChanges(): Promise<number>;
  /** Deletes the account's data from the device, unsent changes included. */
  signOut(): Promise<void>;
  /** Releases the database and keeps the stored session. */
  close(): Promise<void>;
}

export function createAuthStore(services: Services): StoreApi<AuthState> {
  const api = createApiClient({ serverUrl: services.serverUrl });
  const mutex = new Mutex();
  let current: OpenSession | null = null;

  return createStore<AuthState>((set, get) => {
    async function close(): Promise<void> {
      await current?.close();
      current = null;
    }

    async function activate(credentials: Credentials): Promise<void> {
      const { user, token } = credentials;
      // Another account's file stays on the device, with whatever it has not sent.
      if (get().session?.user.email.toLowerCase() !== user.email.toLowerCase()) await close();
      current ??= await openSession(services, credentials);
      current.renew(credentials);

      const { database, api: sessionApi, engine, onSignOut } = current;
      async function updateUser(newUser: User): Promise<void> {
        // A profile's response can arrive after sign-out, and must not sign the user in again.
        if (current?.database !== database) return;
        await get().completeSignIn({ token: sessionApi.getToken() ?? token, user: newUser });
      }
      set({
        status: 'signedIn',
        session: { user, database, api: sessionApi, engine, onSignOut, updateUser },
      });
    }

    async function restore(): Promise<void> {
      try {
        const credentials = await readSession(services);
        if (credentials) await activate(credentials);
        else set({ status: 'signedOut' });
      } catch (error) {
        console.error('The stored session could not be opened.', error);
        set({ status: 'failed' });
      }
    }

    async function signOut(): Promise<void> {
      await deleteSession(services);
      // The screens unmount at once, so none of them reads the database while it is being closed.
      const destruction = current?.destroy();
      current = null;
      set({ status: 'signedOut', session: null });
      await destruction;
    }

    return {
      status: 'loading',
      session: null,
      api,
      restore: () => mutex.runExclusive(restore),
      requestCode: (email) => requestSignInCode(api, email),
      verifyCode: async (email, code) =>
        get().completeSignIn(await verifySignInCode(api, email, code)),
      completeSignIn: (credentials) =>
        mutex.runExclusive(async () => {
          await storeSession(services, credentials);
          await activate(credentials);
        }),
      countUnsentChanges: async () => (await current?.engine.countUnsentChanges()) ?? 0,
      signOut: () => mutex.runExclusive(signOut),
      close: () => mutex.runExclusive(close),
    };
  });
}
