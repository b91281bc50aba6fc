import { and, eq, sql } from 'drizzle-orm';
import { defineStatement, type Executor } from '../../database/connection.ts';
import { collections, memberships } from '../../database/schema/index.ts';
import type { Role } from '../../domain/model.ts';
import { hasPermission, type Permission } from '../../domain/roles.ts';
import { ApiError } from '../../http/api_error.ts';

export type CollectionRow = typeof collections.$inferSelect;

/** The public audience gets no members-only field, no trash and no history. */
export type Audience = 'member' | 'public';

/** Proof that a caller was authorized. Read services take it instead of a collection id. */
export interface Access {
  collection: CollectionRow;
  /** `null` for an anonymous caller. */
  userId: string | null;
  /** `null` for a non-member. */
  role: Role | null;
  audience: Audience;
}

/** The one authorization rule. Throws `forbidden` unless `role` holds `permission`. */
export function requirePermission(
  collection: CollectionRow,
  role: Role | null,
  permission: Permission,
): void {
  const isVisible = role !== null || collection.isPublic;
  if (!isVisible || !hasPermission(role, permission)) {
    throw new ApiError('forbidden', `Role ${role ?? 'none'} lacks the permission ${permission}.`);
  }
}

const selectCollectionWithRole = defineStatement((executor) =>
  executor
    .select({ collection: collections, role: memberships.role })
    .from(collections)
    .leftJoin(
      memberships,
      and(
        eq(memberships.collectionId, collections.id),
        eq(memberships.userId, sql.placeholder('userId')),
      ),
    )
    .where(eq(collections.id, sql.placeholder('collectionId')))
    .prepare('select_collection_with_role'),
);

/** Authorizes a read. To a non-member, a private collection does not exist. */
export async function authorize(
  executor: Executor,
  userId: string | null,
  collectionId: string,
  permission: Permission,
): Promise<Access> {
  const [row] = await selectCollectionWithRole(executor).execute({ userId, collectionId });
  if (!row || (row.role === null && !row.collection.isPublic)) {
    throw new ApiError('not_found', `Collection ${collectionId} was not found.`);
  }
  requirePermission(row.collection, row.role, permission);
  return { ...row, userId, audience: row.role === null ? 'public' : 'member' };
}
