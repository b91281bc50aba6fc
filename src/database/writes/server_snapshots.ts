import { eq, sql } from 'drizzle-orm';

import { serverSnapshots } from '../schema/sync';
import { insertRows } from './bulk_statements';
import { type CollectionRows, SYNCED_TABLE_NAMES } from './collection_rows';

/** Keeps the base of each edited row. An older snapshot stays, since it is the server's copy. */
export function saveSnapshots(rows: CollectionRows): Promise<void> {
  const { transaction, collectionId } = rows;
  const snapshots = SYNCED_TABLE_NAMES.flatMap((tableName) =>
    rows
      .getRowSet(tableName)
      .getEntries()
      .filter(({ base, current }) => base !== current)
      .map(({ id, base }) => ({ collectionId, tableName, id, row: base })),
  );
  return insertRows(
    transaction,
    serverSnapshots,
    ['collectionId', 'tableName', 'id', 'row'],
    snapshots,
    sql`ON CONFLICT DO NOTHING`,
  );
}

/** Takes the effects of all pending changes out of `rows`, which leaves the server's state. */
export async function revertToSnapshots(rows: CollectionRows): Promise<void> {
  const snapshots = await rows.transaction
    .delete(serverSnapshots)
    .where(eq(serverSnapshots.collectionId, rows.collectionId))
    .returning();
  for (const tableName of SYNCED_TABLE_NAMES) {
    const tableSnapshots = snapshots.filter((snapshot) => snapshot.tableName === tableName);
    await rows.getRowSet(tableName).resetTo(
      tableSnapshots.flatMap(({ row }) => (row ? [row as { id: string }] : [])),
      tableSnapshots.filter(({ row }) => !row).map(({ id }) => id),
    );
  }
}
