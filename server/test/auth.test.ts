import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { LightMyRequestResponse } from 'fastify';
import { describe, expect, test } from 'vitest';
import { sessions, signInCodes } from '../src/database/schema/index.ts';
import { SIGN_IN_LIMITS } from '../src/modules/auth/sign_in_codes.ts';
import { startTestServer } from './support/test_server.ts';
import { createUser } from './support/test_user.ts';

const server = await startTestServer({ settings: { signInLimits: SIGN_IN_LIMITS } });
const serverWithoutMail = await startTestServer({
  databaseUrl: server.databaseUrl,
  settings: { logLevel: 'silent' },
  overrides: { mailer: { send: () => Promise.reject(new Error('Connection refused')) } },
});

function createEmail(): string {
  return `${randomUUID()}@example.test`;
}

function requestCode(email: string, remoteAddress = '127.0.0.1'): Promise<LightMyRequestResponse> {
  return server.app.inject({
    method: 'POST',
    url: '/auth/code',
    payload: { email },
    remoteAddress,
  });
}

async function receiveCode(email: string): Promise<string> {
  await requestCode(email);
  return server.smtp.getMessages(email).at(-1)?.text.match(/\d{6}/)?.[0] ?? '';
}

function verify(email: string, code: string): Promise<LightMyRequestResponse> {
  return server.app.inject({ method: 'POST', url: '/auth/verify', payload: { email, code } });
}

describe('sign-in by code', () => {
  test('returns a token that authenticates the user', async () => {
    const email = createEmail();
    const { token } = (await verify(email, await receiveCode(email))).json();

    const response = await server.app.inject({
      url: '/me',
      headers: { authorization: `Bearer ${token}` },
    });

    expect(response.json()).toEqual({ id: expect.any(String), email, displayName: 'Collector' });
  });

  test('ignores the case of the address', async () => {
    const { id, email } = await createUser(server);

    const response = await verify(email, await receiveCode(email.toUpperCase()));

    expect(response.json().user.id).toBe(id);
  });

  test('accepts a code once, also under concurrent requests', async () => {
    const email = createEmail();
    const code = await receiveCode(email);

    const responses = await Promise.all([
      verify(email, code),
      verify(email, code),
      verify(email, code),
    ]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 400, 400]);
  });

  test.each([
    [4, 200],
    [5, 400],
  ])('after %i wrong attempts answers the right code with %i', async (attemptCount, statusCode) => {
    const email = createEmail();
    const code = await receiveCode(email);
    await Promise.all(Array.from({ length: attemptCount }, () => verify(email, 'wrong')));

    expect((await verify(email, code)).statusCode).toBe(statusCode);
  });

  test('refuses an expired code', async () => {
    const email = createEmail();
    const code = await receiveCode(email);
    await server.database
      .update(signInCodes)
      .set({ expiresAt: new Date(0) })
      .where(eq(signInCodes.email, email));

    expect((await verify(email, code)).json().code).toBe('invalid_code');
  });

  test('limits the codes per address across IP addresses', async () => {
    const email = createEmail();
    for (let index = 0; index < SIGN_IN_LIMITS.codesPerAddress; index += 1)
      await requestCode(email, `127.0.1.${index}`);

    const response = await requestCode(email);

    expect(response.json().code).toBe('rate_limited');
    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('limits the codes per IP address across addresses', async () => {
    await Promise.all(
      Array.from({ length: SIGN_IN_LIMITS.codesPerIp }, () =>
        requestCode(createEmail(), '127.0.2.1'),
      ),
    );

    expect((await requestCode(createEmail(), '127.0.2.1')).statusCode).toBe(429);
  });

  test.each(['', 'sam', 'a@example.test, b@example.test', 'a\0@example.test'])(
    'refuses the address %j',
    async (email) => {
      expect((await requestCode(email)).json().code).toBe('invalid_request');
    },
  );

  test('reports a mail failure instead of claiming that a code was sent', async () => {
    const response = await serverWithoutMail.app.inject({
      method: 'POST',
      url: '/auth/code',
      payload: { email: createEmail() },
    });

    expect(response.json().code).toBe('service_unavailable');
  });
});

describe('sessions', () => {
  test('sign-out revokes only the session that asked for it', async () => {
    const phone = await createUser(server);
    const tablet = await createUser(server, phone.email);

    await phone.request('POST', '/auth/sign-out');

    expect((await phone.request('GET', '/me')).statusCode).toBe(401);
    expect((await tablet.request('GET', '/me')).statusCode).toBe(200);
  });

  test('an expired session is refused', async () => {
    const user = await createUser(server);
    await server.database
      .update(sessions)
      .set({ expiresAt: new Date(0) })
      .where(eq(sessions.userId, user.id));

    expect((await user.request('GET', '/me')).json().code).toBe('unauthenticated');
  });

  test('use extends a session', async () => {
    const user = await createUser(server);
    const expiresAt = new Date(Date.now() + 60_000);
    await server.database.update(sessions).set({ expiresAt }).where(eq(sessions.userId, user.id));

    await user.request('GET', '/me');

    const [session] = await server.database
      .select()
      .from(sessions)
      .where(eq(sessions.userId, user.id));
    expect(session?.expiresAt.getTime()).toBeGreaterThan(expiresAt.getTime());
  });

  test('the database does not hold the token', async () => {
    const { token } = await createUser(server);

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });
});

test('forbids caching a response of the API', async () => {
  const user = await createUser(server);

  expect((await user.request('GET', '/me')).headers['cache-control']).toBe('no-store');
});
