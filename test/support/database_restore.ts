import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';

import { createDatabaseUrl, dropDatabase, queryDatabase } from './postgres';
import type { ServerProcess } from './server_process';

async function copyDatabase(sourceUrl: string, targetUrl: string): Promise<void> {
  const [source, target] = [sourceUrl, targetUrl].map((url) => new URL(url).pathname.slice(1));
  await dropDatabase(targetUrl);
  await queryDatabase(
    new URL('/postgres', sourceUrl).href,
    `CREATE DATABASE "${target}" TEMPLATE "${source}"`,
  );
}

/** Backs the database up, runs `write`, and then restores the backup as an operator does. */
export async function loseWrites(server: ServerProcess, write: () => Promise<void>): Promise<void> {
  const backupUrl = createDatabaseUrl();
  await server.stop();
  await copyDatabase(server.databaseUrl, backupUrl);
  await server.start();
  await write();
  await server.stop();
  await copyDatabase(backupUrl, server.databaseUrl);
  await dropDatabase(backupUrl);
  await promisify(execFile)(process.execPath, ['--import', 'tsx', 'src/reset_epoch.ts'], {
    cwd: path.resolve(__dirname, '../../server'),
    env: { ...process.env, DATABASE_URL: server.databaseUrl },
  });
  await server.start();
}
