import { and, desc, eq, exists, like, notExists, type SQL, sql } from 'drizzle-orm';
import { z } from 'zod';
import type { Executor } from '../../database/connection.ts';
import {
  collections,
  hiddenOwners,
  items,
  photos,
  users,
  watches,
} from '../../database/schema/index.ts';
import type { Photo } from '../../domain/model.ts';
import { getQueryWords, toLikePattern } from '../../domain/search.ts';
import { ApiError } from '../../http/api_error.ts';
import { idSchema } from '../../http/schemas.ts';
import type { PublicCollectionPage, PublicListingQuery } from './schemas.ts';

export const PUBLIC_PAGE_SIZE = 20;
const DESCRIPTION_PREVIEW_LENGTH = 200;
const COVER_COUNT = 3;

/** `updatedAt` in milliseconds, and `id`. */
const cursorSchema = z.tuple([z.string().regex(/^\d{1,14}$/), idSchema]);

/** Starts from `photos`, so that a large collection without any costs one index probe. */
export const coverPhotos = sql<Photo[]>`array(
  select item.photos -> 0
  from ${photos} photo
  join ${items} item on item.id = photo.item_id
  where photo.collection_id = ${collections.id}
    and item.deleted_at is null
    and item.photos -> 0 ->> 'id' = photo.id::text
  limit ${COVER_COUNT})`;

function buildCursorCondition(cursor: string): SQL {
  const position = cursorSchema.safeParse(cursor.split('_')).data;
  if (!position) throw new ApiError('invalid_request', 'cursor is not a nextCursor value.');
  const [updatedAt, id] = position;
  return sql`(${collections.updatedAt}, ${collections.id}) < (${new Date(Number(updatedAt))}, ${id})`;
}

/** Lists the most recently updated first. `userId` is `null` for an anonymous caller. */
export async function listPublicCollections(
  executor: Executor,
  userId: string | null,
  { query = '', scope = 'all', cursor }: PublicListingQuery,
): Promise<PublicCollectionPage> {
  const callerId = sql`${userId}::uuid`;
  const hiddenOwner = executor
    .select()
    .from(hiddenOwners)
    .where(and(eq(hiddenOwners.userId, callerId), eq(hiddenOwners.ownerId, collections.ownerId)));
  const watch = executor
    .select()
    .from(watches)
    .where(and(eq(watches.userId, callerId), eq(watches.collectionId, collections.id)));

  const rows = await executor
    .select({
      id: collections.id,
      name: collections.name,
      description: sql<string>`left(${collections.description}, ${DESCRIPTION_PREVIEW_LENGTH})`,
      color: collections.color,
      icon: collections.icon,
      ownerId: collections.ownerId,
      ownerName: users.displayName,
      itemCount: collections.itemCount,
      updatedAt: collections.updatedAt,
      coverPhotos,
    })
    .from(collections)
    .innerJoin(users, eq(users.id, collections.ownerId))
    .where(
      and(
        sql`${collections.isPublic}`,
        notExists(hiddenOwner),
        scope === 'watched' ? exists(watch) : undefined,
        cursor === undefined ? undefined : buildCursorCondition(cursor),
        ...getQueryWords(query).map((word) => like(collections.searchText, toLikePattern(word))),
      ),
    )
    .orderBy(desc(collections.updatedAt), desc(collections.id))
    .limit(PUBLIC_PAGE_SIZE + 1);

  const page = rows
    .slice(0, PUBLIC_PAGE_SIZE)
    .map((row) => ({ ...row, updatedAt: row.updatedAt.toISOString() }));
  const last = rows.length > PUBLIC_PAGE_SIZE ? rows[PUBLIC_PAGE_SIZE - 1] : undefined;
  return { collections: page, nextCursor: last ? `${last.updatedAt.getTime()}_${last.id}` : null };
}
