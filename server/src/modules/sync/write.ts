import type { Context } from '../../context.ts';
import { type Executor, runTransaction } from '../../database/connection.ts';
import type { ActivityKind, PropertyChange } from '../../domain/activity.ts';
import type { Role } from '../../domain/model.ts';
import type { Acknowledgement } from '../../domain/protocol.ts';
import type { Permission } from '../../domain/roles.ts';
import { ApiError, requireFound } from '../../http/api_error.ts';
import { type CollectionRow, requirePermission } from '../collections/access.ts';
import type { Author } from './author.ts';
import { finishWrite, LOCK_STATEMENTS, selectWriteState } from './write_statements.ts';

export interface ActivityEntry {
  kind: ActivityKind;
  subjectId?: string;
  subjectName: string;
  /** The items in whose history the entry appears. */
  itemIds?: string[];
  /** Defaults to the length of `itemIds`. */
  itemCount?: number;
  changes?: PropertyChange[];
}

/** A transaction that holds one collection's lock. */
export interface Write {
  readonly transaction: Executor;
  /** As it was when the lock was taken. Its `updatedAt` is the time of this write. */
  readonly collection: CollectionRow;
  /** The new revision, with which every changed row is stamped. */
  readonly revision: number;
  readonly userId: string;
  readonly sessionId: string | null;
  readonly role: Role | null;
  /** Set it to add an entry to the history. */
  activity?: ActivityEntry;
  /** Maintained by the item storage functions. */
  changedItemCount: number;
}

export interface WriteTarget {
  /** The kind of row that `id` identifies. The write locks the collection that holds it. */
  type: keyof typeof LOCK_STATEMENTS;
  id: string;
  /** `null` when the service has established the author's right in another way, such as an invite. */
  permission: Permission | null;
  /** For a change that is not to the collection's content, such as a watch. */
  keepsUpdatedAt?: boolean;
  /** Runs before the lock is taken; it creates the collection that the write then locks. */
  prepare?: (transaction: Executor) => Promise<void>;
}

export type WriteResult<Entity> = (Entity & Acknowledgement) | Acknowledgement;

/** Rolls back the revision increment of a request that was already applied. */
class ReplayedWrite extends Error {
  readonly acknowledgement: Acknowledgement;

  constructor(acknowledgement: Acknowledgement) {
    super('The write was already applied.');
    this.acknowledgement = acknowledgement;
  }
}

async function beginWrite(
  transaction: Executor,
  author: Author,
  target: WriteTarget,
): Promise<Write> {
  const { userId, sessionId = null, idempotencyKey = null } = author;
  const { id, type, permission, keepsUpdatedAt = false } = target;
  await target.prepare?.(transaction);
  const [lockedRow] = await LOCK_STATEMENTS[type](transaction).execute({ id, keepsUpdatedAt });
  const [state] = await selectWriteState(transaction).execute({
    collectionId: lockedRow?.id ?? null,
    userId,
    idempotencyKey,
  });
  if (!state) throw new Error('server_state is empty; run the migrations.');

  if (author.epoch !== undefined && author.epoch !== state.epoch) {
    throw new ApiError('epoch_changed', 'Sync-Epoch predates a database restore.', {
      epoch: state.epoch,
    });
  }
  if (state.acknowledgement) throw new ReplayedWrite(state.acknowledgement);
  const collection = requireFound(lockedRow, `The ${type} ${id}`);
  if (permission !== null) requirePermission(collection, state.role, permission);
  return {
    transaction,
    collection,
    revision: collection.revision,
    userId,
    sessionId,
    role: state.role,
    changedItemCount: 0,
  };
}

function toActivityRow({ itemIds = [], changes = [], ...entry }: ActivityEntry): ActivityEntry {
  return { ...entry, itemIds, changes, itemCount: entry.itemCount ?? itemIds.length };
}

async function endWrite(write: Write, author: Author, result: Acknowledgement): Promise<void> {
  const { revision, previousVersion, version, itemVersions, conflictItemIds } = result;
  const collectionId = write.collection.id;
  await finishWrite(write.transaction).execute({
    collectionId,
    revision,
    userId: author.userId,
    idempotencyKey: author.idempotencyKey ?? null,
    acknowledgement: JSON.stringify({
      revision,
      previousVersion,
      version,
      itemVersions,
      conflictItemIds,
    }),
    activities: JSON.stringify(write.activity ? [toActivityRow(write.activity)] : []),
    hint: JSON.stringify({ collectionId, revision }),
  });
}

/**
 * The only way to change a collection. It takes the lock, so that revision order is commit order;
 * checks the epoch, a replay and the role, in that order; and then commits the work of `apply`
 * together with its acknowledgement. `apply` must query through `write.transaction` only.
 */
export async function writeCollection<Entity extends object | void>(
  context: Context,
  author: Author,
  target: WriteTarget,
  apply: (write: Write) => Promise<Entity>,
): Promise<WriteResult<Entity>> {
  try {
    return await runTransaction(context.database, async (transaction) => {
      const write = await beginWrite(transaction, author, target);
      const result = { ...(await apply(write)), revision: write.revision };
      if (write.changedItemCount > 0) {
        for (const hooks of context.hooks) await hooks.onItemsChanged?.(context, write);
      }
      await endWrite(write, author, result);
      return result;
    });
  } catch (error) {
    if (error instanceof ReplayedWrite) return error.acknowledgement;
    throw error;
  }
}
