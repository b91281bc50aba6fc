import assert from 'node:assert/strict';

import type { Change } from '@/database/change';
import { ChangeError } from '@/database/change_error';
import type { Queryable } from '@/database/database';
import { type ChangeSummary, listProblems, listQueuedChanges } from '@/sync/problems';

import { FaultyNetwork } from '../support/faulty_network';
import { createMemorySqlite } from '../support/node_sqlite';
import type { SignedInUser } from '../support/server_process';
import { createTestDevice, type TestDevice, type TestDeviceOptions } from '../support/test_device';
import type { DeviceView } from './device_view';

/** The app on one phone, with a record of what it told its user. */
export class SimulatedDevice {
  /** The changes that the app showed as saved, by id. */
  readonly savedChanges = new Map<string, Change>();
  /** The changes that the app showed as problems. */
  readonly shownChanges: ChangeSummary[] = [];
  previousView: DeviceView | undefined;

  private constructor(
    public app: TestDevice,
    readonly network: FaultyNetwork,
    private readonly options: TestDeviceOptions & Required<Pick<TestDeviceOptions, 'sqlite'>>,
  ) {}

  static async create(serverUrl: string, session: SignedInUser): Promise<SimulatedDevice> {
    const network = new FaultyNetwork();
    const sqlite = createMemorySqlite();
    const options = { ...session, serverUrl, sqlite, adapter: network.adapter };
    return new SimulatedDevice(await createTestDevice(options), network, options);
  }

  /** Does nothing if the app refuses the changes, as it does for a user without the role. */
  async save(collectionId: string, changes: Change | Change[]): Promise<void> {
    // Inside the transaction, no overlapping sync can take a change from the queue unrecorded.
    const withinTransaction = async (transaction: Queryable): Promise<void> => {
      const expectedCount = this.savedChanges.size + [changes].flat().length;
      await this.recordQueue(transaction);
      assert.equal(this.savedChanges.size, expectedCount, 'A saved change is not in the queue.');
    };
    try {
      await this.app.engine.submit(collectionId, changes, { withinTransaction });
    } catch (error) {
      if (!(error instanceof ChangeError)) throw error;
    }
  }

  /** Kills the app: the requests under way still reach the server, but nothing stores their result. */
  async restart(): Promise<void> {
    await this.app.database.close();
    this.app = await createTestDevice(this.options);
  }

  /** Records the problems as shown, and returns their ids. */
  async viewProblems(): Promise<string[]> {
    const problems = await listProblems(this.app.database.reader);
    this.shownChanges.push(...problems.flatMap((problem) => [problem, ...problem.dependents]));
    return problems.map(({ id }) => id);
  }

  async retryProblem(problemId: string): Promise<void> {
    await this.app.engine.retryProblem(problemId);
    await this.recordQueue(this.app.database.reader);
  }

  async dispose(): Promise<void> {
    await this.options.sqlite.deleteDatabase('device.db');
  }

  private async recordQueue(database: Queryable): Promise<void> {
    for (const { id, change } of await listQueuedChanges(database)) {
      this.savedChanges.set(id, change);
    }
  }
}
