import { Mutex } from 'async-mutex';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import type { SqliteConnection, SqliteValue } from '@/services/sqlite';

import type { DataChange } from './data_change';
import { migrateDatabase } from './migrations/migrate';

/** A Drizzle handle. Raw `all` and `values` queries return each row as an array. */
export type Queryable = SqliteRemoteDatabase;

export interface Database {
  /** Each statement waits for the open transaction, so it must not be used inside one. */
  reader: Queryable;
  /** Commits when `operation` resolves and rolls back when it rejects. Calls must not nest. */
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  /** Notifies the subscribers. Call it after the commit. */
  publishChange(change: DataChange): void;
  /** Returns the function that unsubscribes. */
  subscribeToChanges(listener: (change: DataChange) => void): () => void;
  close(): Promise<void>;
}

/** `synchronous = FULL` makes a commit survive a power loss, which WAL's `NORMAL` does not. */
const CONNECTION_SETTINGS = `
  PRAGMA page_size = 16384;
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;
  PRAGMA journal_size_limit = 16777216;
`;

function createQueryable(executeStatement: SqliteConnection['executeStatement']): Queryable {
  return drizzle(
    async (source, parameters: SqliteValue[], method) => {
      const rows = await executeStatement(source, parameters);
      // For `get`, Drizzle expects the row itself, or `undefined` when there is none.
      return { rows: method === 'get' ? (rows[0] as SqliteValue[]) : rows };
    },
    undefined,
    { casing: 'snake_case' },
  );
}

/** Configures and migrates `connection`, and serializes all further access to it. */
export async function openDatabase(connection: SqliteConnection): Promise<Database> {
  await connection.executeScript(CONNECTION_SETTINGS);
  await migrateDatabase(connection);

  const mutex = new Mutex();
  const listeners = new Set<(change: DataChange) => void>();
  const transaction = createQueryable((source, parameters) =>
    connection.executeStatement(source, parameters),
  );

  return {
    reader: createQueryable((source, parameters) =>
      mutex.runExclusive(() => connection.executeStatement(source, parameters)),
    ),
    runTransaction: (operation) =>
      mutex.runExclusive(async () => {
        await connection.executeScript('BEGIN IMMEDIATE');
        try {
          const result = await operation(transaction);
          await connection.executeScript('COMMIT');
          return result;
        } catch (error) {
          // After SQLITE_FULL, SQLite has already rolled back and ROLLBACK itself fails.
          await connection.executeScript('ROLLBACK').catch(() => undefined);
          throw error;
        }
      }),
    publishChange: (change) => listeners.forEach((listener) => listener(change)),
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    close: () => mutex.runExclusive(() => connection.close()),
  };
}
