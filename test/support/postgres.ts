import { randomUUID } from 'node:crypto';

import { Client } from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/vitrine_dev';

function getDatabaseUrl(databaseName: string): string {
  const url = new URL(process.env.DATABASE_URL ?? DEFAULT_DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

/** Returns the address of an unused database on the PostgreSQL server of `DATABASE_URL`. */
export function createDatabaseUrl(): string {
  return getDatabaseUrl(`vitrine_test_${randomUUID().replaceAll('-', '')}`);
}

export async function queryDatabase<Row extends object>(
  databaseUrl: string,
  statement: string,
  parameters: unknown[] = [],
): Promise<Row[]> {
  const client = new Client(databaseUrl);
  await client.connect();
  try {
    return (await client.query<Row>(statement, parameters)).rows;
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseUrl: string): Promise<void> {
  const databaseName = new URL(databaseUrl).pathname.slice(1);
  await queryDatabase(
    getDatabaseUrl('postgres'),
    `drop database if exists "${databaseName}" with (force)`,
  );
}
