import { rm } from 'node:fs/promises';
import path from 'node:path';

import BetterSqlite from 'better-sqlite3';

import type { SqliteConnection, SqliteService, SqliteValue } from '@/services/sqlite';

function wrapDatabase(database: BetterSqlite.Database, onClose?: () => void): SqliteConnection {
  let isOpen = true;
  function getDatabase(): BetterSqlite.Database {
    if (!isOpen) throw new Error('The connection is closed.');
    return database;
  }

  return {
    async executeScript(source) {
      getDatabase().exec(source);
    },
    async executeStatement(source, parameters) {
      const statement = getDatabase().prepare<SqliteValue[], SqliteValue[]>(source);
      if (statement.reader) return statement.raw().all(...parameters);
      statement.run(...parameters);
      return [];
    },
    async close() {
      isOpen = false;
      onClose?.();
    },
  };
}

/** SQLite files in `directory`. */
export function createFileSqlite(directory: string): SqliteService {
  return {
    async openDatabase(fileName) {
      const database = new BetterSqlite(path.join(directory, fileName));
      return wrapDatabase(database, () => database.close());
    },
    deleteDatabase: (fileName) => rm(path.join(directory, fileName)),
  };
}

/** In-memory SQLite databases that keep their content when closed and reopened, as files do. */
export function createMemorySqlite(): SqliteService {
  const databases = new Map<string, BetterSqlite.Database>();
  return {
    async openDatabase(fileName) {
      const database = databases.get(fileName) ?? new BetterSqlite(':memory:');
      databases.set(fileName, database);
      return wrapDatabase(database);
    },
    async deleteDatabase(fileName) {
      databases.get(fileName)?.close();
      databases.delete(fileName);
    },
  };
}
