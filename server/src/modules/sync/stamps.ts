import { type Placeholder, type SQL, sql } from 'drizzle-orm';
import { type containers, type items, tombstones } from '../../database/schema/index.ts';
import type { DeletionTable } from '../../domain/protocol.ts';
import type { Write } from './write.ts';

type StampedTable = typeof items | typeof containers;

interface StampSource {
  revision: number | Placeholder;
  sessionId: string | null | Placeholder;
}

/** The column values that put an updated row into the change feed. */
export function getStamp(
  table: StampedTable,
  { revision, sessionId }: StampSource,
): Record<'revision' | 'sessionId' | 'otherSessionRevision', SQL> {
  return {
    revision: sql`${revision}`,
    sessionId: sql`${sessionId}`,
    otherSessionRevision: getForeignRevision(table, sessionId),
  };
}

/** The revision of the row's last change that `sessionId` did not make. */
export function getForeignRevision(table: StampedTable, sessionId: StampSource['sessionId']): SQL {
  return sql`case when ${table.sessionId} = ${sessionId} then ${table.otherSessionRevision} else ${table.revision} end`;
}

export async function addTombstones(
  write: Write,
  tableName: DeletionTable,
  ids: string[],
): Promise<void> {
  await write.transaction.execute(sql`
    insert into ${tombstones} (collection_id, revision, table_name, id)
    select ${write.collection.id}, ${write.revision}, ${tableName}, unnest(${sql.param(ids)}::uuid[])
    on conflict do nothing`);
}
