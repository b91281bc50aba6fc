import { eq, isNull } from 'drizzle-orm';

import { listExpiredCopyIds } from '@/api/public_collections';
import { collections } from '@/database/schema/catalogue';
import { feedStates } from '@/database/schema/sync';

import type { Session } from '../auth_store';

/**
 * Pulls the viewed public collections that are no longer public as the device stores them, which
 * removes them or their members-only fields. Without a viewed collection, it sends no request.
 */
export async function syncExpiredCopies({
  api,
  database,
  engine,
}: Pick<Session, 'api' | 'database' | 'engine'>): Promise<void> {
  const states = await database.reader
    .select({ collectionId: feedStates.collectionId, cursor: feedStates.cursor })
    .from(feedStates)
    .innerJoin(collections, eq(collections.id, feedStates.collectionId))
    .where(isNull(collections.role));
  const copies = states.flatMap(({ collectionId, cursor }) =>
    cursor === null ? [] : { collectionId, cursor },
  );
  if (copies.length === 0) return;
  for (const id of await listExpiredCopyIds(api, copies)) await engine.syncCollection(id);
}
