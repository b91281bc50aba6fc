import { and, eq, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Executor } from '../../database/connection.ts';
import {
  collections,
  containers,
  fieldDefs,
  memberships,
  tags,
  watches,
} from '../../database/schema/index.ts';
import { foldText } from '../../domain/folding.ts';
import type { Collection } from '../../domain/model.ts';
import { validateCollection } from '../../domain/validation.ts';
import { ApiError } from '../../http/api_error.ts';
import { requireValid } from '../../http/validation.ts';
import { describeChanges } from '../activity/changes.ts';
import { deleteTagRows } from '../items/storage/tag_rows.ts';
import { deleteValueRows } from '../items/storage/value_rows.ts';
import { notifyAccessEnd } from '../live/notifications.ts';
import type { Author } from '../sync/author.ts';
import { getStamp } from '../sync/stamps.ts';
import { type Write, writeCollection, type WriteResult } from '../sync/write.ts';
import { selectCollection } from './reading.ts';

export type CollectionPatch = Partial<
  Pick<Collection, 'name' | 'description' | 'levelLabels' | 'color' | 'icon'>
>;
export type CollectionInput = CollectionPatch &
  Pick<Collection, 'id' | 'name'> & { isPublic?: boolean };

const FIRST_REVISION = 1;

function trimProperties({ name, levelLabels }: CollectionPatch): CollectionPatch {
  return { name: name?.trim(), levelLabels: levelLabels?.map((label) => label.trim()) };
}

function buildSearchText({ name, description = '' }: CollectionPatch): string {
  return foldText(`${name} ${description}`);
}

/**
 * Inserts a collection with its root container, unless the id exists. The owner's membership is
 * part of the same statement, because each of the two rows references the other.
 */
export async function insertCollection(
  transaction: Executor,
  ownerId: string,
  input: CollectionInput,
): Promise<void> {
  requireValid(validateCollection(input));
  const created = transaction.$with('created').as(
    transaction
      .insert(collections)
      .values({
        ...input,
        ...trimProperties(input),
        name: input.name.trim(),
        ownerId,
        searchText: buildSearchText(input),
      })
      .onConflictDoNothing()
      .returning({ id: collections.id, name: collections.name }),
  );
  const owner = transaction.$with('owner', {}).as(sql`
    insert into ${memberships} (collection_id, user_id, role) select id, ${ownerId}, 'OWNER' from created`);
  const root = transaction.$with('root', {}).as(sql`
    insert into ${containers} (id, collection_id, name, position, revision)
    select id, id, name, 0, ${FIRST_REVISION} from created`);
  await transaction.with(created, owner, root).select().from(created);
}

/** `fill` adds content in the same transaction, so that a failure leaves no collection behind. */
export function createCollection(
  context: Context,
  author: Author,
  input: CollectionInput,
  fill?: (write: Write) => Promise<void>,
): Promise<WriteResult<Collection>> {
  const { id } = input;
  const prepare = (transaction: Executor): Promise<void> =>
    insertCollection(transaction, author.userId, input);
  return writeCollection(
    context,
    author,
    { type: 'collection', id, permission: null, prepare },
    async (write) => {
      if (write.revision !== FIRST_REVISION)
        throw new ApiError('duplicate_id', `Collection ${id} already exists.`);
      await fill?.(write);
      write.activity = { kind: 'collection.create', subjectName: write.collection.name };
      return selectCollection(write.transaction, id, write.userId);
    },
  );
}

/** The root container carries the collection's name. */
export async function updateCollection(write: Write, patch: CollectionPatch): Promise<Collection> {
  requireValid(validateCollection(patch));
  const { transaction, collection } = write;
  const properties = { ...patch, ...trimProperties(patch) };
  const changes = describeChanges(collection, properties);
  if (changes.length > 0) {
    const name = properties.name ?? collection.name;
    await transaction
      .update(collections)
      .set({ ...properties, searchText: buildSearchText({ ...collection, ...patch }) })
      .where(eq(collections.id, collection.id));
    await transaction
      .update(containers)
      .set({ name, ...getStamp(containers, write) })
      .where(eq(containers.id, collection.id));
    write.activity = { kind: 'collection.update', subjectName: name, changes };
  }
  return selectCollection(transaction, collection.id, write.userId);
}

/** Deletes a collection and everything in it for good. The caller has authorized it. */
export async function removeCollection(
  context: Context,
  transaction: Executor,
  id: string,
): Promise<void> {
  for (const hooks of context.hooks) await hooks.onCollectionDelete?.(context, transaction, id);
  await notifyAccessEnd(transaction, id);
  await deleteValueRows(transaction, eq(fieldDefs.collectionId, id));
  await deleteTagRows(transaction, eq(tags.collectionId, id));
  await transaction.delete(collections).where(eq(collections.id, id));
}

export async function setWatched(
  { transaction, collection, userId }: Write,
  isWatched: boolean,
): Promise<void> {
  if (isWatched) {
    await transaction
      .insert(watches)
      .values({ collectionId: collection.id, userId })
      .onConflictDoNothing();
  } else {
    await transaction
      .delete(watches)
      .where(and(eq(watches.collectionId, collection.id), eq(watches.userId, userId)));
  }
}
