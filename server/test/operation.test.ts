import { once } from 'node:events';
import { sql } from 'drizzle-orm';
import { describe, expect, test, vi } from 'vitest';
import { WebSocket } from 'ws';
import { getDatabaseUrl } from '../dev/databases.ts';
import { createOwnedCollection } from './support/collection_fixture.ts';
import { spawnMain } from './support/main_process.ts';
import { startTestServer } from './support/test_server.ts';
import { createUser } from './support/test_user.ts';

const server = await startTestServer();

const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

function sendJson(method: string, url: string, body: object, token = ''): Promise<Response> {
  const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
  return fetch(url, { method, headers, body: JSON.stringify(body) });
}

async function waitUntilWriterIsBlocked(): Promise<void> {
  const isBlocked = sql`datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitUntil(() => server.database.$count(sql`pg_stat_activity`, isBlocked), WAIT_OPTIONS);
}

describe('starting', () => {
  test('names every invalid variable', async () => {
    const main = spawnMain(server, { APP_SECRET: 'short', SMTP_URL: '' });

    expect(await main.exitCode).toBe(1);
    expect(main.getOutput()).toMatch(/SMTP_URL: must be set\n.*APP_SECRET/);
  });

  test('refuses a storage directory that it cannot create', async () => {
    const main = spawnMain(server, { STORAGE_DIRECTORY: 'package.json/storage' });

    expect(await main.exitCode).toBe(1);
    expect(main.getOutput()).toContain('STORAGE_DIRECTORY is not writable');
  });

  test('refuses a database that was not migrated', async () => {
    const main = spawnMain(server, { DATABASE_URL: getDatabaseUrl('postgres') });

    expect(await main.exitCode).toBe(1);
    expect(main.getOutput()).toContain('npm run migrate');
  });
});

test('SIGTERM lets a write in progress finish, closes the sockets and exits', async () => {
  const { owner, url, write } = await createOwnedCollection(server);
  const main = spawnMain(server);
  const serverUrl = await main.waitUntilListening();
  const socket = new WebSocket(`${serverUrl}/live`);
  await once(socket, 'open');
  let response: Promise<Response> | undefined;

  await write(async () => {
    response = sendJson('PATCH', serverUrl + url, { name: 'Stamps' }, owner.token);
    await waitUntilWriterIsBlocked();
    main.child.kill('SIGTERM');
    await once(socket, 'close');
  });

  expect((await response)?.status).toBe(200);
  expect(await main.exitCode).toBe(0);
});

test('a write that loses its connection gets 503, and the next one succeeds', async () => {
  const { owner, url, write } = await createOwnedCollection(server);
  const databaseUrl = new URL(server.databaseUrl);
  databaseUrl.searchParams.set('application_name', 'interrupted');
  const serverUrl = await spawnMain(server, {
    DATABASE_URL: databaseUrl.href,
  }).waitUntilListening();
  const rename = () => sendJson('PATCH', serverUrl + url, { name: 'Stamps' }, owner.token);

  await write(async () => {
    const response = rename();
    await waitUntilWriterIsBlocked();
    await server.database.execute(sql`
      select pg_terminate_backend(pid, 5000) from pg_stat_activity
      where datname = current_database() and application_name = 'interrupted'`);

    expect((await response).status).toBe(503);
  });

  expect((await rename()).status).toBe(200);
});

test('the log holds no address, code, token or search query', async () => {
  const { owner, url } = await createOwnedCollection(server);
  const { email } = owner;
  const main = spawnMain(server);
  const serverUrl = await main.waitUntilListening();

  await sendJson('POST', `${serverUrl}/auth/code`, { email });
  const code = server.smtp.getMessages(email)[0]?.text.match(/\d{6}/)?.[0];
  const { token } = (await (
    await sendJson('POST', `${serverUrl}/auth/verify`, { email, code })
  ).json()) as { token: string };
  await fetch(`${serverUrl}${url}/search?query=heirloom`, {
    headers: { authorization: `Bearer ${token}` },
  });

  await vi.waitUntil(() => main.getOutput().includes('/search'), WAIT_OPTIONS);
  for (const secret of [email, new RegExp(`\\b${code}\\b`), token, 'heirloom'])
    expect(main.getOutput()).not.toMatch(secret);
});

test.each([
  ['malformed JSON', 'application/json', '{', 'invalid_request'],
  ['an unknown media type', 'application/xml', '<item/>', 'unsupported_media_type'],
  [
    'an oversized body',
    'application/json',
    JSON.stringify({ name: 'x'.repeat(11_000_000) }),
    'payload_too_large',
  ],
])('%s is refused with a stable code', async (_name, contentType, body, code) => {
  const user = await createUser(server);

  expect(
    (await user.request('POST', '/items', body, { 'content-type': contentType })).json().code,
  ).toBe(code);
});
