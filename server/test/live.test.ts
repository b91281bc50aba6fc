import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { expect, onTestFinished, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { type RevisionHint, UNAUTHENTICATED_CLOSE_CODE } from '../src/domain/protocol.ts';
import { createOwnedCollection } from './support/collection_fixture.ts';
import { createCollection, createItem, createMember } from './support/factories.ts';
import { startTestServer } from './support/test_server.ts';

const server = await startTestServer();
const otherProcess = await startTestServer({
  databaseUrl: server.databaseUrl,
  settings: { logLevel: 'silent' },
});
const liveUrl = `${await otherProcess.app.listen({ host: '127.0.0.1', port: 0 })}/live`;

interface LiveClient {
  socket: WebSocket;
  hints: RevisionHint[];
  waitForHint(expected: Partial<RevisionHint>): Promise<void>;
}

/** Connects to the process that handles none of the writes. */
async function connect(message: string): Promise<LiveClient> {
  const socket = new WebSocket(liveUrl);
  const hints: RevisionHint[] = [];
  socket.on('message', (data) => hints.push(JSON.parse(data.toString())));
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  socket.send(message);
  const waitForHint = (expected: Partial<RevisionHint>) =>
    vi.waitFor(() => expect(hints).toContainEqual(expect.objectContaining(expected)), {
      timeout: 30_000,
    });
  return { socket, hints, waitForHint };
}

/** Returns once the socket has received its first hint. */
async function subscribe({ token }: { token: string }): Promise<LiveClient> {
  const client = await connect(JSON.stringify({ token }));
  await client.waitForHint({});
  return client;
}

test('a new socket starts with the current revisions', async () => {
  const { owner, id } = await createOwnedCollection(server);

  expect((await subscribe(owner)).hints).toEqual([{ collectionId: id, revision: 1 }]);
});

test('a write on another process arrives as a hint', async () => {
  const { owner, id } = await createOwnedCollection(server);
  const client = await subscribe(await createMember(server, id, 'READ'));

  const { revision } = await createItem(owner, id);

  await client.waitForHint({ collectionId: id, revision });
});

test.each(['{"token":"unknown"}', 'not json', 'null'])(
  'the message %s closes the socket',
  async (message) => {
    const { socket } = await connect(message);

    expect((await once(socket, 'close'))[0]).toBe(UNAUTHENTICATED_CLOSE_CODE);
  },
);

test('a removed member gets the hint of the removal and no later one', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const member = await createMember(server, id, 'READ');
  const [memberClient, ownerClient] = [await subscribe(member), await subscribe(owner)];

  await owner.request('DELETE', `${url}/members/${member.id}`);
  await createItem(owner, id);
  await ownerClient.waitForHint({ revision: 3 });
  await memberClient.waitForHint({ collectionId: (await createCollection(member)).id });

  expect(
    memberClient.hints.filter((hint) => hint.collectionId === id).map((hint) => hint.revision),
  ).toEqual([1, 2]);
});

test('the members of a deleted collection get a last hint', async () => {
  const { owner, id, url } = await createOwnedCollection(server);
  const client = await subscribe(await createMember(server, id, 'READ'));

  await owner.request('DELETE', url);

  await client.waitForHint({ collectionId: id, revision: 2 });
});

test('a signed-out session gets no hint', async () => {
  const { owner, id } = await createOwnedCollection(server);
  const member = await createMember(server, id, 'READ');
  const [memberClient, ownerClient] = [await subscribe(member), await subscribe(owner)];

  await member.request('POST', '/auth/sign-out');
  await createItem(owner, id);
  await ownerClient.waitForHint({ revision: 2 });
  memberClient.socket.ping();
  await once(memberClient.socket, 'pong');

  expect(memberClient.hints).toHaveLength(1);
});

test('losing the listening connection closes the sockets, and new ones work', async () => {
  const { owner, id } = await createOwnedCollection(server);
  const closing = once((await subscribe(owner)).socket, 'close');
  await server.database.execute(sql`
    select pg_terminate_backend(pid) from pg_stat_activity
    where datname = current_database() and query like 'listen %'`);
  await closing;
  const client = await subscribe(owner);

  const { revision } = await createItem(owner, id);

  await client.waitForHint({ collectionId: id, revision });
});
