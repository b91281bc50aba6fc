import { Mutex, type Semaphore } from 'async-mutex';

import { readFeedState } from './feed/feed_states';
import { pullPage } from './feed/pull';
import { pushChanges } from './queue/push';
import type { SyncContext } from './sync_context';

/**
 * Pushes and pulls one collection, one request at a time. A pull starts only after every sent change
 * has an outcome, so a page never contains a change that the device still counts as unapplied.
 */
export class CollectionSync {
  private readonly mutex = new Mutex();
  private nextRun: Promise<void> | undefined;
  private targetRevision = 0;

  constructor(
    private readonly context: SyncContext,
    private readonly collectionId: string,
    private readonly getServerEpoch: () => Promise<string>,
    /** Shared by all collections; it bounds the pages that are in memory at once. */
    private readonly pullSemaphore: Semaphore,
  ) {}

  /**
   * Sends the queue, and pulls if anything was sent or the device is behind `revision`. Calls that
   * arrive during a run share the next one.
   */
  run(revision: number): Promise<void> {
    this.targetRevision = Math.max(this.targetRevision, revision);
    this.nextRun ??= this.mutex.runExclusive(() => {
      const { targetRevision } = this;
      this.nextRun = undefined;
      this.targetRevision = 0;
      return this.pushAndPull(targetRevision);
    });
    return this.nextRun;
  }

  /** Runs `operation` between two runs. */
  runExclusive(operation: () => Promise<void>): Promise<void> {
    return this.mutex.runExclusive(operation);
  }

  private async pushAndPull(targetRevision: number): Promise<void> {
    const { context, collectionId } = this;
    const { revision } = await readFeedState(context.database.reader, collectionId);
    let needsPull = targetRevision > revision;
    // Pushing between pages keeps a long download from holding back the user's edits.
    while ((await pushChanges(context, collectionId, this.getServerEpoch)) || needsPull) {
      needsPull = await this.pullSemaphore.runExclusive(() => pullPage(context, collectionId));
    }
  }
}
