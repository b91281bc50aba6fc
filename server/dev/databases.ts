import pg from 'pg';
import { ConfigurationError } from '../src/config.ts';
import { getErrorCode } from '../src/database/errors.ts';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/vitrine_dev';

/** The URL of another database on the server that `DATABASE_URL` names. */
export function getDatabaseUrl(
  databaseName: string,
  serverUrl = process.env.DATABASE_URL || DEFAULT_DATABASE_URL,
): string {
  const url = new URL(serverUrl);
  url.pathname = databaseName;
  return url.href;
}

function getDatabaseName(databaseUrl: string): string {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

async function queryServer(databaseUrl: string, statement: string): Promise<pg.QueryResult> {
  const client = new pg.Client({
    connectionString: getDatabaseUrl('postgres', databaseUrl),
    connectionTimeoutMillis: 10_000,
  });
  await client.connect().catch((error: Error) => {
    throw new ConfigurationError(
      `Cannot connect to PostgreSQL at ${new URL(databaseUrl).host} (${error.message || getErrorCode(error)}). ` +
        `Start it, or set DATABASE_URL to its address, such as ${DEFAULT_DATABASE_URL}`,
    );
  });
  try {
    return await client.query(statement);
  } finally {
    await client.end();
  }
}

/** Creates the database unless it exists. */
export async function createDatabase(
  databaseUrl: string,
  templateName = 'template1',
): Promise<void> {
  const name = getDatabaseName(databaseUrl);
  const existing = await queryServer(
    databaseUrl,
    `select from pg_database where datname = ${pg.escapeLiteral(name)}`,
  );
  if (existing.rowCount) return;
  await queryServer(
    databaseUrl,
    `create database ${pg.escapeIdentifier(name)} template ${pg.escapeIdentifier(templateName)}`,
  );
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const name = pg.escapeIdentifier(getDatabaseName(databaseUrl));
  await queryServer(databaseUrl, `drop database if exists ${name} with (force)`);
}
