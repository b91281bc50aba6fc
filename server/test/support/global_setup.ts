import { randomBytes } from 'node:crypto';
import type { TestProject } from 'vitest/node';
import { createDatabase, dropDatabase, getDatabaseUrl } from '../../dev/databases.ts';
import { closeDatabase, openDatabase } from '../../src/database/connection.ts';
import { migrateDatabase } from '../../src/database/migrations.ts';

declare module 'vitest' {
  interface ProvidedContext {
    templateName: string;
  }
}

/** Migrates one template per run, which each test file clones. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const templateName = `vitrine_test_${randomBytes(4).toString('hex')}`;
  const templateUrl = getDatabaseUrl(templateName);
  await createDatabase(templateUrl);
  const database = openDatabase(templateUrl);
  await migrateDatabase(database);
  await closeDatabase(database);
  project.provide('templateName', templateName);
  return () => dropDatabase(templateUrl);
}
