import type { SqliteConnection } from '@/services/sqlite';

import { CATALOGUE_MIGRATION } from './0001_catalogue';
import { SYNC_MIGRATION } from './0002_sync';
import { PHOTOS_MIGRATION } from './0003_photos';

/** Append only: `user_version` counts the entries that a file has applied. */
const MIGRATIONS = [CATALOGUE_MIGRATION, SYNC_MIGRATION, PHOTOS_MIGRATION];

export async function migrateDatabase(connection: SqliteConnection): Promise<void> {
  const rows = await connection.executeStatement('PRAGMA user_version', []);
  const appliedCount = Number(rows[0]?.[0]);
  if (appliedCount > MIGRATIONS.length) {
    throw new Error(`Database version ${appliedCount} is newer than ${MIGRATIONS.length}.`);
  }
  if (appliedCount === MIGRATIONS.length) return;

  await connection.executeScript(`
    BEGIN IMMEDIATE;
    ${MIGRATIONS.slice(appliedCount).join('\n')}
    PRAGMA user_version = ${MIGRATIONS.length};
    COMMIT;
  `);
}
