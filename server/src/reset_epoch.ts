import { runCommand } from './command.ts';
import { databaseEnvironmentSchema, parseEnvironment } from './config.ts';
import { closeDatabase, openDatabase } from './database/connection.ts';
import { resetEpoch } from './modules/sync/epoch.ts';

await runCommand(async () => {
  const database = openDatabase(
    parseEnvironment(databaseEnvironmentSchema, process.env).DATABASE_URL,
  );
  await resetEpoch(database);
  await closeDatabase(database);
  console.log('The epoch is new, and every sign-in is revoked.');
});
