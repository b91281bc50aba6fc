import { type ApiClient, createApiClient } from '@/api/api_client';
import { type Credentials, revokeSession } from '@/api/auth';
import { type Database, openDatabase } from '@/database/database';
import type { Unsubscribe } from '@/services/core_services';
import type { Services } from '@/services/services';

import { getDatabaseFileName } from './session_storage';
import type { SyncContext } from './sync_context';
import { SyncEngine } from './sync_engine';
import { createSyncStore } from './sync_store';

type CleanUp = () => Promise<unknown> | void;

/** The resources of the signed-in account. */
export interface OpenSession {
  database: Database;
  api: ApiClient;
  engine: SyncEngine;
  /** Registers work that removes the account's other data from the device. */
  onSignOut(cleanUp: CleanUp): Unsubscribe;
  /** Continues with a new token or profile of the same account. */
  renew(credentials: Credentials): void;
  close(): Promise<void>;
  /** Revokes the token, runs the clean-ups that are registered now, and deletes the database. */
  destroy(): Promise<void>;
}

/** Runs the engine while the app is in the foreground, online and signed in. */
function runEngineWhenConnected({ network, appState }: Services, engine: SyncEngine): Unsubscribe {
  function updateEngine(): void {
    const canSync = network.isOnline() && !engine.store.getState().isSignInRequired;
    if (canSync && appState.isForeground()) engine.start();
    else engine.stop();
  }

  const subscriptions = [
    network.subscribe(updateEngine),
    appState.subscribe(updateEngine),
    engine.store.subscribe((state, previousState) => {
      if (state.isSignInRequired !== previousState.isSignInRequired) updateEngine();
    }),
  ];
  updateEngine();
  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    engine.stop();
  };
}

/** Needs no network. */
export async function openSession(
  services: Services,
  credentials: Credentials,
): Promise<OpenSession> {
  const { serverUrl, sqlite, createId } = services;
  let { token } = credentials;
  const store = createSyncStore();
  const api = createApiClient({
    serverUrl,
    getToken: () => token,
    onUnauthorized: () => store.setState({ isSignInRequired: true }),
  });
  const fileName = await getDatabaseFileName(services, credentials.user.email);
  const database = await openDatabase(await sqlite.openDatabase(fileName));
  const context: SyncContext = { database, api, store, createId, user: credentials.user };
  const engine = await SyncEngine.create(context);
  const stopEngine = runEngineWhenConnected(services, engine);
  const cleanUps = new Set<CleanUp>();

  async function close(): Promise<void> {
    stopEngine();
    await database.close();
  }

  return {
    database,
    api,
    engine,
    close,
    onSignOut(cleanUp) {
      cleanUps.add(cleanUp);
      return () => cleanUps.delete(cleanUp);
    },
    renew(newCredentials) {
      context.user = newCredentials.user;
      if (newCredentials.token === token) return;
      token = newCredentials.token;
      store.setState({ isSignInRequired: false });
    },
    async destroy() {
      stopEngine();
      // Signing out works offline: the token is gone from the device even if revoking it fails.
      const revocation = services.network.isOnline() ? revokeSession(api) : undefined;
      await Promise.allSettled([revocation, ...Array.from(cleanUps, async (cleanUp) => cleanUp())]);
      await close();
      await sqlite.deleteDatabase(fileName);
    },
  };
}
