import { randomUUID } from 'node:crypto';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { signIn, type User } from '../../src/modules/auth/sessions.ts';
import { findOrCreateUser } from '../../src/modules/auth/users.ts';
import type { TestServer } from './test_server.ts';

export type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

export interface TestUser extends User {
  token: string;
  request(
    method: Method,
    url: string,
    body?: InjectOptions['payload'],
    headers?: InjectOptions['headers'],
  ): Promise<LightMyRequestResponse>;
}

/** A signed-in user. A second call with the same `email` is a second device. */
export async function createUser(
  server: Pick<TestServer, 'app' | 'context'>,
  email = `${randomUUID()}@example.test`,
): Promise<TestUser> {
  const { token, user } = await signIn(
    server.context,
    await findOrCreateUser(server.context.database, email),
  );
  return {
    ...user,
    token,
    request: (method, url, payload, headers) =>
      server.app.inject({
        method,
        url,
        payload,
        headers: { authorization: `Bearer ${token}`, ...headers },
      }),
  };
}
