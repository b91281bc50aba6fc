import { drizzle, type NodePgDatabase } from 'drizzle-orm/node-postgres';
import type { PgTransactionConfig } from 'drizzle-orm/pg-core';
import pg from 'pg';

/** Runs queries, either on the pool or inside a transaction. */
export type Executor = NodePgDatabase;
export type Database = Executor & { $client: pg.Pool };

const POOL_SIZE = 20;
const CONNECTION_TIMEOUT_MS = 5_000;
/** A writer that waits longer for a collection's lock gets 503 and frees its connection. */
const LOCK_TIMEOUT_MS = 2_000;

/** A lost connection also rejects its pending query, and the pool replaces it on demand. */
function ignoreConnectionError(): void {}

export function openDatabase(databaseUrl: string): Database {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: POOL_SIZE,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    lock_timeout: LOCK_TIMEOUT_MS,
    keepAlive: true,
    options: '-c TimeZone=UTC -c jit=off',
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));
  return drizzle(pool, { casing: 'snake_case' });
}

export async function closeDatabase(database: Database): Promise<void> {
  await database.$client.end();
}

/** Caches `create(key)` for as long as `key` is alive. */
function memoize<Key extends object, Value>(create: (key: Key) => Value): (key: Key) => Value {
  const values = new WeakMap<Key, Value>();
  return (key) => {
    const value = values.get(key) ?? create(key);
    values.set(key, value);
    return value;
  };
}

const getClientExecutor = memoize((client: pg.PoolClient): Executor =>
  drizzle(client, { casing: 'snake_case' }),
);

/** The name of a statement that PostgreSQL must plan for each call's parameters. */
export const UNNAMED = '';

/** Builds a frequent query once per executor instead of once per request. */
export function defineStatement<Statement>(
  prepare: (executor: Executor) => Statement,
): (executor: Executor) => Statement {
  return memoize(prepare);
}

/**
 * Unlike `database.transaction`, this passes the same executor for the same connection, so that
 * `defineStatement` can reuse its statements across transactions.
 */
export async function runTransaction<Result>(
  database: Database,
  run: (transaction: Executor) => Promise<Result>,
  config?: PgTransactionConfig,
): Promise<Result> {
  const client = await database.$client.connect();
  try {
    const executor = getClientExecutor(client);
    return await executor.transaction(() => run(executor), config);
  } finally {
    client.release();
  }
}

/** Runs several reads on one snapshot. */
export function readSnapshot<Result>(
  database: Database,
  read: (snapshot: Executor) => Promise<Result>,
): Promise<Result> {
  return runTransaction(database, read, {
    isolationLevel: 'repeatable read',
    accessMode: 'read only',
  });
}
