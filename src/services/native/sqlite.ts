import { deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import type { SqliteConnection, SqliteService, SqliteValue } from '../sqlite';
import { scaleLargeParameters } from './sqlite_parameters';

async function openDatabase(fileName: string): Promise<SqliteConnection> {
  const database = await openDatabaseAsync(fileName);
  return {
    executeScript: (source) => database.execAsync(source),
    async executeStatement(source, parameters) {
      const query = scaleLargeParameters(source, parameters);
      const statement = await database.prepareAsync(query.source);
      try {
        const result = await statement.executeForRawResultAsync<Record<string, SqliteValue>>(
          query.parameters,
        );
        return await result.getAllAsync();
      } finally {
        await statement.finalizeAsync();
      }
    },
    close: () => database.closeAsync(),
  };
}

export const nativeSqlite: SqliteService = {
  openDatabase,
  deleteDatabase: (fileName) => deleteDatabaseAsync(fileName),
};
