import { fileURLToPath } from 'node:url';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import type { Database } from './connection.ts';
import { serverState } from './schema/index.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  await runMigrations({ pgPool: database.$client });
  await database.insert(serverState).values({}).onConflictDoNothing();
}
