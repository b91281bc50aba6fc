import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, inject } from 'vitest';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { buildDevApp, type DevApp } from '../../dev/dev_app.ts';
import type { Context, Dependencies, Settings } from '../../src/context.ts';
import { closeDatabase, type Database, openDatabase } from '../../src/database/connection.ts';

export interface TestServer extends DevApp {
  context: Context;
  database: Database;
  databaseUrl: string;
}

export interface TestServerOptions {
  settings?: Partial<Settings>;
  overrides?: Partial<Dependencies>;
  /** Another test server's database, to act as a second process. */
  databaseUrl?: string;
}

/** Clones the migrated template, and drops the clone after the file's tests. */
export async function createTestDatabase(): Promise<string> {
  const templateName = inject('templateName');
  const databaseUrl = getDatabaseUrl(`${templateName}_${randomBytes(4).toString('hex')}`);
  await createDatabase(databaseUrl, templateName);
  afterAll(() => dropDatabase(databaseUrl));
  return databaseUrl;
}

/** Call it at the top level of a test file; the server stops after the file's tests. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = options.databaseUrl ?? (await createTestDatabase());
  const database = openDatabase(databaseUrl);
  const storageDirectory = await mkdtemp(join(tmpdir(), 'vitrine-test-'));
  const devApp = await buildDevApp({
    database,
    settings: { storageDirectory, ...options.settings },
    overrides: options.overrides,
  });
  afterAll(async () => {
    await devApp.app.close();
    await closeDatabase(database);
    await rm(storageDirectory, { recursive: true, force: true });
  });
  return { ...devApp, context: devApp.app.context, database, databaseUrl };
}
