import { randomUUID } from 'node:crypto';

import type { Collection, Container, Field, Item } from '@domain/model';

import type { ServerProcess } from './server_process';

export function createEmailAddress(): string {
  return `collector-${randomUUID().slice(0, 8)}@vitrine.test`;
}

/** A signed-in user who arranges data through the API. */
export class ApiAccount {
  private constructor(
    private readonly server: ServerProcess,
    readonly email: string,
    readonly userId: string,
    readonly token: string,
  ) {}

  static async create(server: ServerProcess, email = createEmailAddress()): Promise<ApiAccount> {
    const { token, user } = await server.signIn(email);
    return new ApiAccount(server, email, user.id, token);
  }

  request<Body>(method: string, route: string, body?: unknown): Promise<Body> {
    return this.server.request(method, route, this.token, body);
  }

  createCollection(properties: Partial<Collection> = {}): Promise<Collection> {
    return this.request('POST', '/collections', { id: randomUUID(), name: 'Coins', ...properties });
  }

  /** Creates the container in the root container unless `properties.parentId` is given. */
  createContainer(collectionId: string, properties: Partial<Container>): Promise<Container> {
    const defaults = { id: randomUUID(), collectionId, parentId: collectionId };
    return this.request('POST', '/containers', { ...defaults, ...properties });
  }

  createField(collectionId: string, properties: Partial<Field>): Promise<Field> {
    const defaults = { id: randomUUID(), collectionId, type: 'string' };
    return this.request('POST', '/fields', { ...defaults, ...properties });
  }

  /** Creates the item in the root container unless `properties.containerId` is given. */
  createItem(
    collectionId: string,
    properties: Partial<Item> & { imageUrl?: string },
  ): Promise<Item> {
    const defaults = { id: randomUUID(), collectionId, containerId: collectionId };
    return this.request('POST', '/items', { ...defaults, ...properties });
  }
}
