import { randomUUID } from 'node:crypto';
import type { Item } from '../../src/domain/model.ts';
import type { Acknowledgement } from '../../src/domain/protocol.ts';
import type { FeedPage } from '../../src/modules/sync/routes.ts';
import { type Write, writeCollection } from '../../src/modules/sync/write.ts';
import { createCollection, readBody } from './factories.ts';
import type { TestServer } from './test_server.ts';
import { createUser, type TestUser } from './test_user.ts';

export interface OwnedCollection {
  owner: TestUser;
  id: string;
  /** `/collections/<id>` */
  url: string;
  /** Runs a service function as the owner. */
  write(apply: (write: Write) => Promise<void>): Promise<Acknowledgement>;
}

export async function createOwnedCollection(server: TestServer): Promise<OwnedCollection> {
  const owner = await createUser(server);
  const { id } = await createCollection(owner);
  return {
    owner,
    id,
    url: `/collections/${id}`,
    write: (apply) =>
      writeCollection(
        server.context,
        { userId: owner.id },
        { type: 'collection', id, permission: null },
        apply,
      ),
  };
}

export function readFeed(
  user: TestUser,
  collectionId: string,
  cursor = '',
  limit = 5000,
): Promise<FeedPage> {
  return readBody(
    user.request('GET', `/collections/${collectionId}/changes?cursor=${cursor}&limit=${limit}`),
  );
}

/** The item as a newly signed-in device would download it. */
export async function readItem(
  user: TestUser,
  { id, collectionId }: Item,
): Promise<Item | undefined> {
  return (await readFeed(user, collectionId)).items.find((item) => item.id === id);
}

/** The names of the items in the response of a listing or a search. */
export async function readItemNames(user: TestUser, url: string): Promise<string[]> {
  const { items } = await readBody<{ items: Item[] }>(user.request('GET', url));
  return items.map((item) => item.name);
}

/** Moves a row to the trash and returns the deletion's id. */
export async function moveToTrash(
  user: TestUser,
  table: 'items' | 'containers',
  id: string,
): Promise<string> {
  const deletionId = randomUUID();
  await readBody(user.request('DELETE', `/${table}/${id}?deletionId=${deletionId}`));
  return deletionId;
}
