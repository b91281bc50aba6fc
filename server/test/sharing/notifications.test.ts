import { randomUUID } from 'node:crypto';
import { sql } from 'drizzle-orm';
import { afterEach, describe, expect, it, vi } from 'vitest';
import type { Item } from '../../src/domain/model.ts';
import { PushRefusedError } from '../../src/integrations/push/push_transport.ts';
import { runDueJobs } from '../../src/jobs/runner.ts';
import { createItem, createMember, readBody } from '../support/factories.ts';
import { startTestServer } from '../support/test_server.ts';
import { createUser, type TestUser } from '../support/test_user.ts';
import { createOwnedCollection, publish, registerDevice, unpublish, watch } from './support.ts';

const server = await startTestServer();
const { push } = server.standIns.sharing;
const secondServer = await startTestServer({
  databaseUrl: server.databaseUrl,
  overrides: { pushTransports: { ios: push } },
});

afterEach(() => vi.restoreAllMocks());

/** Moves every stored time that batching depends on into the past. */
async function advanceTime(seconds: number): Promise<void> {
  const duration = sql`make_interval(secs => ${seconds})`;
  await server.database.execute(
    sql`update watcher_notifications set sent_at = sent_at - ${duration}`,
  );
  await server.database.execute(sql`
    select from graphile_worker.jobs job,
      graphile_worker.reschedule_jobs(array[job.id], run_at => job.run_at - ${duration})`);
}

async function readBodies(token: string): Promise<string[]> {
  await runDueJobs(server.context);
  return push.getPayloads(token).map(({ body }) => body);
}

async function setUpWatcher(role: 'WRITE' | 'viewer' = 'WRITE') {
  const { owner, collectionId } = await createOwnedCollection(server);
  await owner.request('PATCH', '/me', { displayName: 'Alex' });
  const item = await createItem(owner, collectionId);
  if (role === 'viewer') await publish(owner, collectionId);
  const watcher = await (role === 'viewer'
    ? createUser(server)
    : createMember(server, collectionId, role));
  await watch(watcher, collectionId);
  return { owner, collectionId, item, watcher, token: await registerDevice(watcher) };
}

async function addOne(user: TestUser, item: Item): Promise<void> {
  await readBody(user.request('POST', `/items/${item.id}/quantity`, { delta: 1 }));
}

describe('recipients', () => {
  it('notifies a watcher of another user’s edit', async () => {
    const { owner, collectionId, item, token } = await setUpWatcher();

    await owner.request('PATCH', `/items/${item.id}`, { version: 1, qtyWanted: 3 });
    await runDueJobs(server.context);

    expect(push.getPayloads(token)).toEqual([
      { title: 'Coins', body: 'Alex changed “5 Francs”', collectionId },
    ]);
  });

  it('excludes the author', async () => {
    const { owner, collectionId, item } = await setUpWatcher();
    await watch(owner, collectionId);
    const ownerToken = await registerDevice(owner);

    await addOne(owner, item);

    expect(await readBodies(ownerToken)).toEqual([]);
  });

  it('notifies each of the watcher’s devices', async () => {
    const { owner, item, watcher, token } = await setUpWatcher();
    const secondToken = await registerDevice(await createUser(server, watcher.email));

    await addOne(owner, item);

    expect(await readBodies(token)).toHaveLength(1);
    expect(await readBodies(secondToken)).toHaveLength(1);
  });

  it('gives a public viewer neither a member’s name nor a deleted item’s', async () => {
    const { owner, item, token } = await setUpWatcher('viewer');

    await owner.request('DELETE', `/items/${item.id}?deletionId=${randomUUID()}`);

    expect(await readBodies(token)).toEqual(['1 item changed']);
  });

  it('sends nothing for a reorder', async () => {
    const { owner, item, token } = await setUpWatcher();

    await readBody(owner.request('POST', `/items/${item.id}/reorder`, { afterId: null }));

    expect(await readBodies(token)).toEqual([]);
  });
});

describe('a change that is queued when the watcher', () => {
  type Fixture = Awaited<ReturnType<typeof setUpWatcher>>;

  it.each<[string, 'WRITE' | 'viewer', (fixture: Fixture) => Promise<unknown>]>([
    [
      'is removed',
      'WRITE',
      ({ owner, collectionId, watcher }) =>
        owner.request('DELETE', `/collections/${collectionId}/members/${watcher.id}`),
    ],
    ['loses public access', 'viewer', ({ owner, collectionId }) => unpublish(owner, collectionId)],
    [
      'hides the owner',
      'viewer',
      ({ owner, watcher }) => watcher.request('PUT', `/me/hidden-owners/${owner.id}`),
    ],
    ['stops watching', 'WRITE', ({ watcher, collectionId }) => watch(watcher, collectionId, false)],
    ['signs out', 'WRITE', ({ watcher }) => watcher.request('POST', '/auth/sign-out')],
    [
      'turns the switch off',
      'WRITE',
      ({ watcher }) => watcher.request('DELETE', '/me/push-device'),
    ],
    [
      'is replaced by another account on the device',
      'WRITE',
      async ({ token }) => registerDevice(await createUser(server), token),
    ],
  ])('%s is not sent', async (_, role, act) => {
    const fixture = await setUpWatcher(role);
    await addOne(fixture.owner, fixture.item);
    await runDueJobs(server.context);
    await addOne(fixture.owner, fixture.item);
    await runDueJobs(server.context);

    await act(fixture);
    await advanceTime(300);

    expect(await readBodies(fixture.token)).toHaveLength(1);
  });
});

describe('batching', () => {
  async function setUpNotifiedWatcher() {
    const fixture = await setUpWatcher();
    await addOne(fixture.owner, fixture.item);
    await runDueJobs(server.context);
    return fixture;
  }

  it('sends nothing more within five minutes', async () => {
    const { owner, item, token } = await setUpNotifiedWatcher();

    await advanceTime(280);
    await addOne(owner, item);

    expect(await readBodies(token)).toHaveLength(1);
  });

  it('reports the changes of the interval in the next message', async () => {
    const { owner, collectionId, item, token } = await setUpNotifiedWatcher();
    const sam = await createMember(server, collectionId, 'WRITE');
    await sam.request('PATCH', '/me', { displayName: 'Sam' });
    await addOne(owner, item);
    await addOne(sam, item);
    await createItem(sam, collectionId);
    await runDueJobs(server.context);

    await advanceTime(300);

    expect((await readBodies(token)).slice(1)).toEqual(['Alex and Sam changed 2 items']);
  });

  it('omits the watcher’s own changes from the count', async () => {
    const { owner, collectionId, watcher, token } = await setUpNotifiedWatcher();
    await createItem(watcher, collectionId);
    await createItem(owner, collectionId, { name: '10 Centimes' });

    await advanceTime(300);

    expect((await readBodies(token)).slice(1)).toEqual(['Alex added “10 Centimes”']);
  });

  it('keeps the interval when the user watches again', async () => {
    const { owner, collectionId, item, watcher, token } = await setUpNotifiedWatcher();
    await watch(watcher, collectionId, false);
    await watch(watcher, collectionId);

    await addOne(owner, item);

    expect(await readBodies(token)).toHaveLength(1);
  });

  it('lets another process send what this one deferred', async () => {
    const { owner, item, token } = await setUpNotifiedWatcher();
    await addOne(owner, item);
    await runDueJobs(server.context);

    await advanceTime(300);
    await runDueJobs(secondServer.context);

    expect(push.getPayloads(token)).toHaveLength(2);
  });

  it('sends once while two processes run jobs during a burst of edits', async () => {
    const { owner, item, token } = await setUpWatcher();

    await Promise.all(
      [server, secondServer, server, secondServer].map(async ({ context }) => {
        await addOne(owner, item);
        await runDueJobs(context);
      }),
    );

    expect(await readBodies(token)).toHaveLength(1);
  });
});

describe('delivery failures', () => {
  it('deletes a token that the provider reports as unregistered', async () => {
    const { owner, item, token } = await setUpWatcher();
    await advanceTime(300);
    await runDueJobs(server.context);
    vi.spyOn(push, 'send').mockResolvedValueOnce('unregistered');
    await addOne(owner, item);
    await runDueJobs(server.context);

    await advanceTime(300);
    await addOne(owner, item);

    expect(await readBodies(token)).toEqual([]);
  });

  it('retries the same changes after a provider outage', async () => {
    const { owner, item, token } = await setUpWatcher();
    vi.spyOn(push, 'send').mockRejectedValueOnce(new PushRefusedError('APNs', 503, 'Shutdown'));
    await addOne(owner, item);
    expect(await readBodies(token)).toEqual([]);

    await advanceTime(10);

    expect(await readBodies(token)).toEqual(['Alex changed “5 Francs”']);
  });
});

it('lists only the platforms that have a transport', async () => {
  const user = await createUser(secondServer);

  expect((await user.request('GET', '/push-platforms')).json()).toEqual({ platforms: ['ios'] });
});
