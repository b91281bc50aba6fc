import { eq } from 'drizzle-orm';
import NodeWebSocket from 'ws';

import type { Item } from '@domain/model';

import type { Change } from '@/database/change';
import { itemColumns, items } from '@/database/schema/catalogue';
import { listProblems, type SyncProblem } from '@/sync/problems';

import { createEmailAddress } from '../support/api_account';
import { buildCollectionCreation, buildItemCreation } from '../support/changes';
import { type CollectionContent, readDeviceRows } from '../support/device_rows';
import { FaultyNetwork } from '../support/faulty_network';
import { createMemorySqlite } from '../support/node_sqlite';
import { ServerProcess } from '../support/server_process';
import { createTestDevice, type TestDevice } from '../support/test_device';

/** Starts a server for the calling test file, and returns a function that gives it. */
export function setUpServer(): () => ServerProcess {
  let server: ServerProcess;
  beforeAll(async () => {
    server = await ServerProcess.create();
  }, 180_000);
  afterAll(() => server.dispose());
  return () => server;
}

/** A signed-in device that works on one collection. */
export class Phone {
  readonly network = new FaultyNetwork();
  app!: TestDevice;
  private readonly sqlite = createMemorySqlite();
  private token = '';

  private constructor(
    private readonly server: ServerProcess,
    readonly email: string,
    readonly collectionId: string,
  ) {}

  static async create(server: ServerProcess, email: string, collectionId: string): Promise<Phone> {
    const phone = new Phone(server, email, collectionId);
    await phone.signIn();
    return phone;
  }

  /** Starts the app with a new session on the same database. */
  async signIn(): Promise<void> {
    const { token, user } = await this.server.signIn(this.email);
    this.token = token;
    await this.launch(user);
  }

  restart(): Promise<void> {
    return this.launch(this.app.user);
  }

  submit(...changes: Change[]): Promise<void> {
    return this.app.engine.submit(this.collectionId, changes);
  }

  sync(): Promise<boolean> {
    return this.app.engine.syncAll();
  }

  async submitAndSync(...changes: Change[]): Promise<void> {
    await this.submit(...changes);
    if (!(await this.sync())) throw new Error('The sync failed.');
  }

  readRows(): Promise<CollectionContent> {
    return readDeviceRows(this.app.database, this.collectionId);
  }

  async getItem(id: string): Promise<Item> {
    const { reader } = this.app.database;
    const [item] = await reader.select(itemColumns).from(items).where(eq(items.id, id));
    if (!item) throw new Error(`Item ${id} is not on the device.`);
    return item;
  }

  listProblems(): Promise<SyncProblem[]> {
    return listProblems(this.app.database.reader);
  }

  async retryProblems(): Promise<void> {
    for (const { id } of await this.listProblems()) await this.app.engine.retryProblem(id);
    await this.sync();
  }

  private async launch(user: TestDevice['user']): Promise<void> {
    await this.app?.database.close();
    this.app = await createTestDevice({
      sqlite: this.sqlite,
      serverUrl: this.server.url,
      adapter: this.network.adapter,
      token: this.token,
      user,
      createWebSocket: (url) => new NodeWebSocket(url) as unknown as WebSocket,
    });
  }
}

export interface SyncedPhones {
  phone: Phone;
  tablet: Phone;
  collectionId: string;
  /** It holds 2, has the tag `rare` and sits in the root container. */
  item: Item;
}

/** Two devices of one user, which both have a collection with one item. */
export async function createSyncedPhones(
  server: ServerProcess,
  tabletServer = server,
): Promise<SyncedPhones> {
  const email = createEmailAddress();
  const creation = buildCollectionCreation();
  const itemCreation = buildItemCreation(creation.id, { qtyHeld: 2, tags: ['rare'] });
  const phone = await Phone.create(server, email, creation.id);
  const tablet = await Phone.create(tabletServer, email, creation.id);
  await phone.submitAndSync(creation, itemCreation);
  await tablet.sync();
  return { phone, tablet, collectionId: creation.id, item: await phone.getItem(itemCreation.id) };
}

/** Resolves at the first change of the device's data after which `predicate` holds. */
export function waitForChange(phone: Phone, predicate: () => Promise<boolean>): Promise<void> {
  return new Promise((resolve) => {
    const unsubscribe = phone.app.database.subscribeToChanges(async () => {
      if (!(await predicate())) return;
      unsubscribe();
      resolve();
    });
  });
}
