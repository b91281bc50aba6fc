import { and, eq, isNotNull, sql } from 'drizzle-orm';
import { defineStatement, type Executor } from '../../database/connection.ts';
import {
  collections,
  memberships,
  serverState,
  users,
  watches,
} from '../../database/schema/index.ts';
import type { Collection, Role } from '../../domain/model.ts';
import { requireFound } from '../../http/api_error.ts';

export interface CollectionSummary extends Collection {
  role: Role;
  revision: number;
  itemCount: number;
}

const userId = sql.placeholder('userId');
const isWatchOfUser = and(eq(watches.collectionId, collections.id), eq(watches.userId, userId));

const collectionColumns = {
  id: collections.id,
  ownerId: collections.ownerId,
  ownerName: users.displayName,
  name: collections.name,
  description: collections.description,
  isPublic: collections.isPublic,
  levelLabels: collections.levelLabels,
  color: collections.color,
  icon: collections.icon,
  isWatched: isNotNull(watches.userId).mapWith(Boolean),
  updatedAt: sql`${collections.updatedAt}`.mapWith((value: string) =>
    new Date(value).toISOString(),
  ),
};

const selectCollectionById = defineStatement((executor) =>
  executor
    .select(collectionColumns)
    .from(collections)
    .innerJoin(users, eq(users.id, collections.ownerId))
    .leftJoin(watches, isWatchOfUser)
    .where(eq(collections.id, sql.placeholder('id')))
    .prepare('select_collection'),
);

const selectCollectionsOfUser = defineStatement((executor) =>
  executor
    .select({
      ...collectionColumns,
      role: memberships.role,
      revision: collections.revision,
      itemCount: collections.itemCount,
    })
    .from(memberships)
    .innerJoin(collections, eq(collections.id, memberships.collectionId))
    .innerJoin(users, eq(users.id, collections.ownerId))
    .leftJoin(watches, isWatchOfUser)
    .where(eq(memberships.userId, userId))
    .orderBy(collections.createdAt, collections.id)
    .prepare('select_collections_of_user'),
);

const selectServerState = defineStatement((executor) =>
  executor.select().from(serverState).prepare('select_server_state'),
);

/** It checks no access. `userId` determines `isWatched`. */
export async function selectCollection(
  executor: Executor,
  id: string,
  userId: string | null,
): Promise<Collection> {
  const [collection] = await selectCollectionById(executor).execute({ id, userId });
  return requireFound(collection, `Collection ${id}`);
}

/** The user's own and shared collections. */
export function listCollections(executor: Executor, userId: string): Promise<CollectionSummary[]> {
  return selectCollectionsOfUser(executor).execute({ userId });
}

export async function selectEpoch(executor: Executor): Promise<string> {
  const [state] = await selectServerState(executor).execute();
  if (!state) throw new Error('server_state is empty; run the migrations.');
  return state.epoch;
}
