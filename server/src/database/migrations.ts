import { fileURLToPath } from 'node:url';
import { sql } from 'drizzle-orm';
import { readMigrationFiles } from 'drizzle-orm/migrator';
import { migrate } from 'drizzle-orm/node-postgres/migrator';
import { runMigrations } from 'graphile-worker';
import { ConfigurationError } from '../config.ts';
import type { Database } from './connection.ts';
import { getErrorCode, UNDEFINED_TABLE } from './errors.ts';
import { serverState } from './schema/index.ts';

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL('../../migrations', import.meta.url));

export async function migrateDatabase(database: Database): Promise<void> {
  await migrate(database, { migrationsFolder: MIGRATIONS_DIRECTORY });
  await runMigrations({ pgPool: database.$client });
  await database.insert(serverState).values({}).onConflictDoNothing();
}

async function countAppliedMigrations(database: Database): Promise<number> {
  try {
    return await database.$count(sql`drizzle.__drizzle_migrations`);
  } catch (error) {
    if (getErrorCode(error) === UNDEFINED_TABLE) return 0;
    throw error;
  }
}

export async function requireMigratedDatabase(database: Database): Promise<void> {
  const { length } = readMigrationFiles({ migrationsFolder: MIGRATIONS_DIRECTORY });
  if ((await countAppliedMigrations(database)) < length) {
    throw new ConfigurationError(
      'The database at DATABASE_URL has pending migrations. Run `npm run migrate`.',
    );
  }
}
