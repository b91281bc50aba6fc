import { desc, eq } from 'drizzle-orm';
import { z } from 'zod';
import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import type { Executor } from '../../database/connection.ts';
import { collections, memberships, users } from '../../database/schema/index.ts';
import type { Collection, Photo, Role } from '../../domain/model.ts';
import { MAX_SEARCH_QUERY_LENGTH } from '../../domain/limits.ts';
import { textSchema } from '../../http/schemas.ts';
import { acceptPendingInvites } from '../../modules/invites/acceptance.ts';
import { coverPhotos, listPublicCollections } from '../../modules/publishing/public_listing.ts';
import { appendQuery } from '../paths.ts';
import { sendPage } from '../rendering.ts';
import { findUserId, PAGE_CONFIG } from '../session.ts';

const querySchema = z.object({
  query: textSchema.max(MAX_SEARCH_QUERY_LENGTH).default(''),
  cursor: z.string().optional(),
});

interface CollectionCard extends Pick<Collection, 'id' | 'name' | 'color' | 'icon' | 'ownerName'> {
  role: Role;
  itemCount: number;
  coverPhotos: Photo[];
}

function listMemberCollections(executor: Executor, userId: string): Promise<CollectionCard[]> {
  const { id, name, color, icon, itemCount } = collections;
  return executor
    .select({
      id,
      name,
      color,
      icon,
      itemCount,
      coverPhotos,
      ownerName: users.displayName,
      role: memberships.role,
    })
    .from(memberships)
    .innerJoin(collections, eq(collections.id, memberships.collectionId))
    .innerJoin(users, eq(users.id, collections.ownerId))
    .where(eq(memberships.userId, userId))
    .orderBy(desc(collections.updatedAt));
}

export function registerHomePage(app: App, context: Context): void {
  const { database } = context;
  app.get(
    '/',
    { config: PAGE_CONFIG, schema: { querystring: querySchema } },
    async (request, reply) => {
      if (request.session) await acceptPendingInvites(context, request.session.user);
      const userId = findUserId(request);
      const { query } = request.query;
      const [memberCollections, { collections: publicCollections, nextCursor }] = await Promise.all(
        [
          userId === null ? [] : listMemberCollections(database, userId),
          listPublicCollections(database, userId, request.query),
        ],
      );
      return sendPage(reply, 'home', {
        title: 'Collections',
        linkPreview: { description: 'Everything you collect, in its place and in your pocket.' },
        ownCollections: memberCollections.filter(({ role }) => role === 'OWNER'),
        sharedCollections: memberCollections.filter(({ role }) => role !== 'OWNER'),
        publicCollections,
        query,
        maxQueryLength: MAX_SEARCH_QUERY_LENGTH,
        nextHref: nextCursor && appendQuery('/', { query, cursor: nextCursor }),
      });
    },
  );
}
