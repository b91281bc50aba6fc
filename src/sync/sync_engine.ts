import { Semaphore } from 'async-mutex';
import { eq, isNotNull, ne } from 'drizzle-orm';

import { ApiError, hasStatus } from '@/api/api_error';
import { describeError } from '@/api/error_messages';
import { fetchCollectionList } from '@/api/sync';
import type { Change } from '@/database/change';
import { collections, items } from '@/database/schema/catalogue';
import { ownVersions, pendingChanges } from '@/database/schema/sync';
import { unsentPhotos } from '@/database/schema/photos';
import { UNSENT_VERSION } from '@/database/writes/apply_item_change';

import { Backoff } from './backoff';
import { CollectionSync } from './collection_sync';
import { listFollowedFeedStates } from './feed/feed_states';
import { removeCollection } from './feed/remove_collection';
import { LiveSocket } from './live_socket';
import { submitChanges, type SubmitOptions } from './queue/enqueue';
import { listUnsettledCollectionIds } from './queue/pending_changes';
import { discardProblem, retryProblem } from './queue/retry_problem';
import type { SyncContext } from './sync_context';
import { readDownloads, readQueueStatus, type SyncStore } from './sync_store';

const MAX_CONCURRENT_PULLS = 3;
/** A target revision that no device has reached, which forces a pull. */
const LATEST_REVISION = Infinity;

/** Keeps one account's database in step with the server. It sends nothing unasked until `start`. */
export class SyncEngine {
  readonly store: SyncStore;
  private readonly collectionSyncs = new Map<string, CollectionSync>();
  private readonly pullSemaphore = new Semaphore(MAX_CONCURRENT_PULLS);
  private readonly backoff = new Backoff(() => void this.syncAll());
  private readonly socket: LiveSocket;
  private serverEpoch: string | undefined;
  private isStarted = false;
  private failureCount = 0;

  private constructor(
    private readonly context: SyncContext,
    createWebSocket: (url: string) => WebSocket,
  ) {
    this.store = context.store;
    this.socket = new LiveSocket(context.api, createWebSocket, {
      onHint: ({ collectionId, revision }) => void this.syncCollection(collectionId, revision),
      // The request tells an expired sign-in from an unreachable server.
      onDisconnect: () => void this.syncAll(),
    });
  }

  static async create(
    context: SyncContext,
    createWebSocket: (url: string) => WebSocket = (url) => new WebSocket(url),
  ): Promise<SyncEngine> {
    const { reader } = context.database;
    context.store.setState({
      ...(await readQueueStatus(reader)),
      downloads: await readDownloads(reader),
      isFirstSync: (await reader.$count(collections, isNotNull(collections.role))) === 0,
    });
    return new SyncEngine(context, createWebSocket);
  }

  /** Syncs now, and from then on after each edit, hint and failure. */
  start(): void {
    if (this.isStarted) return;
    this.isStarted = true;
    this.socket.open();
    void this.syncAll();
  }

  /** A sync that is under way continues. */
  stop(): void {
    this.isStarted = false;
    this.socket.close();
    this.backoff.reset();
  }

  /** Resolves once the changes are durable on the device. They all apply, or none does. */
  async submit(
    collectionId: string,
    changes: Change | readonly Change[],
    options: SubmitOptions = {},
  ): Promise<void> {
    await submitChanges(this.context, collectionId, [changes].flat(), options);
    this.sendQueue(collectionId);
  }

  async retryProblem(problemId: string): Promise<void> {
    const collectionId = await retryProblem(this.context, problemId);
    if (collectionId !== undefined) this.sendQueue(collectionId);
  }

  discardProblem(problemId: string): Promise<void> {
    return discardProblem(this.context, problemId);
  }

  /** Sends the queue and pulls. Resolves to whether it succeeded; it never rejects. */
  syncCollection(collectionId: string, revision = LATEST_REVISION): Promise<boolean> {
    return this.reportOutcome(() => this.getCollectionSync(collectionId).run(revision));
  }

  /** Like `syncCollection`, for all own and shared collections. With nothing new, one request. */
  async syncAll(): Promise<boolean> {
    const failureCountBefore = this.failureCount;
    const hasSucceeded = await this.reportOutcome(async () => {
      const runs = (await this.findStaleCollectionIds()).map((collectionId) =>
        this.getCollectionSync(collectionId).run(LATEST_REVISION),
      );
      await Promise.allSettled(runs);
      await Promise.all(runs);
    });
    if (this.failureCount === failureCountBefore) this.backoff.reset();
    this.store.setState({ isFirstSync: false });
    return hasSucceeded;
  }

  /** Drops the copy of a public collection that the user only viewed. */
  removePublicCollection(collectionId: string): Promise<void> {
    const { context } = this;
    return this.getCollectionSync(collectionId).runExclusive(async () => {
      const [collection] = await context.database.reader
        .select({ role: collections.role })
        .from(collections)
        .where(eq(collections.id, collectionId));
      if (collection?.role === null) await removeCollection(context, collectionId);
    });
  }

  /** Whether the server has acknowledged or delivered the item. */
  async isItemOnServer(itemId: string): Promise<boolean> {
    const [item] = await this.context.database.reader
      .select({ version: items.version, ownVersion: ownVersions.lastVersion })
      .from(items)
      .leftJoin(ownVersions, eq(ownVersions.itemId, items.id))
      .where(eq(items.id, itemId));
    return item !== undefined && (item.version !== UNSENT_VERSION || item.ownVersion !== null);
  }

  /** Counts the changes and photos that exist only on this device. */
  async countUnsentChanges(): Promise<number> {
    const { reader } = this.context.database;
    const changeCount = await reader.$count(
      pendingChanges,
      ne(pendingChanges.status, 'acknowledged'),
    );
    return changeCount + (await reader.$count(unsentPhotos));
  }

  private sendQueue(collectionId: string): void {
    if (this.isStarted) void this.syncCollection(collectionId, 0);
  }

  private getCollectionSync(collectionId: string): CollectionSync {
    const collectionSync =
      this.collectionSyncs.get(collectionId) ??
      new CollectionSync(
        this.context,
        collectionId,
        () => this.getServerEpoch(),
        this.pullSemaphore,
      );
    this.collectionSyncs.set(collectionId, collectionSync);
    return collectionSync;
  }

  private async getServerEpoch(): Promise<string> {
    this.serverEpoch ??= (await fetchCollectionList(this.context.api)).epoch;
    return this.serverEpoch;
  }

  /** A collection that the list omits is stale too: only its feed may say that it is gone. */
  private async findStaleCollectionIds(): Promise<string[]> {
    const { api, database } = this.context;
    const list = await fetchCollectionList(api);
    this.serverEpoch = list.epoch;

    const revisions = new Map(list.collections.map(({ id, revision }) => [id, revision]));
    const staleIds = new Set(revisions.keys());
    for (const state of await listFollowedFeedStates(database.reader)) {
      const isCurrent =
        state.isDownloaded &&
        state.epoch === list.epoch &&
        state.revision >= (revisions.get(state.collectionId) ?? LATEST_REVISION);
      if (isCurrent) staleIds.delete(state.collectionId);
      else staleIds.add(state.collectionId);
    }
    for (const id of await listUnsettledCollectionIds(database.reader)) staleIds.add(id);
    return Array.from(staleIds);
  }

  private async reportOutcome(operation: () => Promise<void>): Promise<boolean> {
    try {
      await operation();
      const lastSyncedAt = new Date().toISOString();
      this.store.setState({ isServerReachable: true, errorMessage: null, lastSyncedAt });
      return true;
    } catch (error) {
      const isServerReachable = !hasStatus(error, 0);
      const hasOwnStatus = !isServerReachable || hasStatus(error, 401);
      this.store.setState({
        isServerReachable,
        errorMessage: hasOwnStatus ? null : describeError(error),
      });
      this.failureCount++;
      if (this.isStarted) this.backoff.schedule(error instanceof ApiError ? error.retryAfterMs : 0);
      return false;
    }
  }
}
