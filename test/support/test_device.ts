import { randomUUID } from 'node:crypto';

import type { AxiosAdapter } from 'axios';

import type { Collection, Container, Field, Item, Role } from '@domain/model';

import { createApiClient } from '@/api/api_client';
import { createNetworkError } from '@/api/api_error';
import type { User } from '@/api/auth';
import { openDatabase } from '@/database/database';
import type { SqliteService } from '@/services/sqlite';
import { readFeedState } from '@/sync/feed/feed_states';
import { storePage } from '@/sync/feed/store_page';
import type { SyncContext } from '@/sync/sync_context';
import { SyncEngine } from '@/sync/sync_engine';
import { createSyncStore } from '@/sync/sync_store';

import { createMemorySqlite } from './node_sqlite';

export interface TestDeviceOptions {
  /** Pass the same service again to restart a device. */
  sqlite?: SqliteService;
  /** Without `serverUrl` or `adapter`, every request fails as if the device were offline. */
  serverUrl?: string;
  adapter?: AxiosAdapter;
  token?: string;
  user?: User;
  createId?: () => string;
  createWebSocket?: (url: string) => WebSocket;
}

export interface TestDevice extends SyncContext {
  engine: SyncEngine;
}

const offlineAdapter: AxiosAdapter = () => Promise.reject(createNetworkError('No network.'));

/** The real database and engine. The engine syncs only when asked to, or after `engine.start()`. */
export async function createTestDevice(options: TestDeviceOptions = {}): Promise<TestDevice> {
  const { sqlite = createMemorySqlite(), serverUrl, token = null, createId = randomUUID } = options;
  const store = createSyncStore();
  const context: SyncContext = {
    database: await openDatabase(await sqlite.openDatabase('device.db')),
    api: createApiClient({
      serverUrl: serverUrl ?? 'http://127.0.0.1',
      adapter: options.adapter ?? (serverUrl ? undefined : offlineAdapter),
      getToken: () => token,
      onUnauthorized: () => store.setState({ isSignInRequired: true }),
    }),
    user: options.user ?? { id: randomUUID(), email: 'user@example.test', displayName: 'User' },
    store,
    createId,
  };
  return { ...context, engine: await SyncEngine.create(context, options.createWebSocket) };
}

export interface ServerRows {
  collection: Collection;
  role?: Role | null;
  fields?: Field[];
  containers?: Container[];
  items?: Item[];
  /** Leaves the download incomplete. */
  hasMore?: boolean;
}

/** Stores rows as the next page of the collection's feed. */
export async function storeServerRows(device: SyncContext, rows: ServerRows): Promise<void> {
  const { collection, role = 'OWNER', fields = [], containers = [], items = [] } = rows;
  const state = await readFeedState(device.database.reader, collection.id);
  await storePage(
    device,
    {
      collection,
      role,
      fields,
      containers,
      items,
      deletions: [],
      cursor: 'cursor',
      hasMore: rows.hasMore ?? false,
      revision: state.revision + 1,
      epoch: 'epoch',
      itemCount: state.serverItemCount + items.length,
    },
    state.cursor === null,
  );
}
