import { and, eq, sql } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { type SyncedTableName, unconfirmedRows } from '@/database/schema/sync';
import { isOneOf } from '@/database/writes/bulk_statements';

/** Marks every stored row, so that a download from the start reveals which ones are gone. */
export async function markRowsUnconfirmed(
  transaction: Queryable,
  collectionId: string,
): Promise<void> {
  await transaction.run(sql`
    INSERT OR IGNORE INTO unconfirmed_rows (collection_id, table_name, id)
    SELECT ${collectionId}, table_name, id FROM (
      SELECT 'fields' AS table_name, id FROM fields WHERE collection_id = ${collectionId}
      UNION ALL SELECT 'containers', id FROM containers WHERE collection_id = ${collectionId}
      UNION ALL SELECT 'items', id FROM items WHERE collection_id = ${collectionId}
      UNION ALL SELECT table_name, id FROM server_snapshots
        WHERE collection_id = ${collectionId} AND table_name = 'fields')`);
}

/** Takes the marks off `ids`, or off all of the table's rows, and returns the ids that had one. */
export async function takeUnconfirmedIds(
  transaction: Queryable,
  collectionId: string,
  tableName: SyncedTableName,
  ids?: readonly string[],
): Promise<string[]> {
  if (ids?.length === 0) return [];
  const rows = await transaction
    .delete(unconfirmedRows)
    .where(
      and(
        eq(unconfirmedRows.collectionId, collectionId),
        eq(unconfirmedRows.tableName, tableName),
        ids && isOneOf(unconfirmedRows.id, ids),
      ),
    )
    .returning({ id: unconfirmedRows.id });
  return rows.map((row) => row.id);
}

/** The marked ids among `ids`. */
export async function listUnconfirmedIds(
  transaction: Queryable,
  collectionId: string,
  tableName: SyncedTableName,
  ids: readonly string[],
): Promise<string[]> {
  const rows = await transaction
    .select({ id: unconfirmedRows.id })
    .from(unconfirmedRows)
    .where(
      and(
        eq(unconfirmedRows.collectionId, collectionId),
        eq(unconfirmedRows.tableName, tableName),
        isOneOf(unconfirmedRows.id, ids),
      ),
    );
  return rows.map((row) => row.id);
}
