import { runCommand } from './command.ts';
import { databaseEnvironmentSchema, parseEnvironment } from './config.ts';
import { closeDatabase, openDatabase } from './database/connection.ts';
import { migrateDatabase } from './database/migrations.ts';

await runCommand(async () => {
  const database = openDatabase(
    parseEnvironment(databaseEnvironmentSchema, process.env).DATABASE_URL,
  );
  await migrateDatabase(database);
  await closeDatabase(database);
  console.log('The database is up to date.');
});
