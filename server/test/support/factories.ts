import { randomUUID } from 'node:crypto';
import type { LightMyRequestResponse } from 'fastify';
import { memberships } from '../../src/database/schema/index.ts';
import type { Collection, Container, Field, Item, Role } from '../../src/domain/model.ts';
import type { TestServer } from './test_server.ts';
import { createUser, type TestUser } from './test_user.ts';

/** The JSON body of a response that an arrangement step expects to succeed. */
export async function readBody<Body>(
  pendingResponse: Promise<LightMyRequestResponse>,
): Promise<Body> {
  const response = await pendingResponse;
  if (response.statusCode !== 200)
    throw new Error(`Expected 200, got ${response.statusCode}: ${response.body}`);
  return response.json();
}

type Created<Entity> = Promise<Entity & { revision: number }>;

export function createCollection(
  owner: TestUser,
  properties: Partial<Collection> = {},
): Created<Collection> {
  return readBody(
    owner.request('POST', '/collections', { id: randomUUID(), name: 'Coins', ...properties }),
  );
}

export function createContainer(
  user: TestUser,
  collectionId: string,
  properties: Partial<Container> = {},
): Created<Container> {
  const defaults = { id: randomUUID(), collectionId, parentId: collectionId, name: 'Box' };
  return readBody(user.request('POST', '/containers', { ...defaults, ...properties }));
}

export function createField(
  user: TestUser,
  collectionId: string,
  properties: Partial<Field> = {},
): Created<Field> {
  const defaults = { id: randomUUID(), collectionId, label: 'Grade', type: 'string' };
  return readBody(user.request('POST', '/fields', { ...defaults, ...properties }));
}

export function createItem(
  user: TestUser,
  collectionId: string,
  properties: Partial<Item> & { imageUrl?: string } = {},
): Created<Item> {
  const defaults = { id: randomUUID(), collectionId, containerId: collectionId, name: '5 Francs' };
  return readBody(user.request('POST', '/items', { ...defaults, ...properties }));
}

/** A new signed-in user who holds `role` in the collection. */
export async function createMember(
  server: TestServer,
  collectionId: string,
  role: Exclude<Role, 'OWNER'>,
): Promise<TestUser> {
  const user = await createUser(server);
  await server.database.insert(memberships).values({ collectionId, userId: user.id, role });
  return user;
}
