import { sql } from 'drizzle-orm';
import { type Database, runTransaction } from '../../database/connection.ts';
import { collections, serverState, sessions, signInCodes } from '../../database/schema/index.ts';

/**
 * Run after a database restore. The new epoch tells devices that the server may have lost writes.
 * Every sign-in is revoked, because the backup may hold sessions that were revoked after it.
 */
export async function resetEpoch(database: Database): Promise<void> {
  await runTransaction(database, async (transaction) => {
    await transaction.update(serverState).set({ epoch: sql`gen_random_uuid()` });
    await transaction
      .update(collections)
      .set({ restoredRevision: collections.revision, restoredUpdatedAt: collections.updatedAt });
    await transaction.delete(sessions);
    await transaction.delete(signInCodes);
  });
}
