import { fileURLToPath } from 'node:url';
import { z } from 'zod';
import { runCommand } from '../src/command.ts';
import { parseEnvironment, serverEnvironmentSchema } from '../src/config.ts';
import { openDatabase } from '../src/database/connection.ts';
import { migrateDatabase } from '../src/database/migrations.ts';
import type { MailMessage } from '../src/integrations/mailer.ts';
import { runServer } from '../src/run_server.ts';
import { createDatabase, DEFAULT_DATABASE_URL } from './databases.ts';
import { buildDevApp, type DevApp } from './dev_app.ts';
import { DEMO_EMAIL, seedDemoData } from './seed/seed.ts';

const { shape } = serverEnvironmentSchema;
const environmentSchema = z.object({
  HOST: shape.HOST,
  PORT: shape.PORT,
  PUBLIC_URL: shape.PUBLIC_URL.optional(),
  DATABASE_URL: shape.DATABASE_URL.default(DEFAULT_DATABASE_URL),
  STORAGE_DIRECTORY: z.string().default(fileURLToPath(new URL('../.data', import.meta.url))),
  SEED: z.stringbool().default(true),
});

function printMail({ to, subject, text }: MailMessage): void {
  console.log(`\nMail to ${to}: ${subject}\n${text}`);
}

async function seedDatabase({ app, standIns }: DevApp): Promise<void> {
  const demo = await seedDemoData(app.context);
  if (demo) {
    for (const areaStandIns of Object.values(standIns))
      await areaStandIns.seed?.(app.context, demo);
  }
  console.log(`Sign in as ${DEMO_EMAIL}; the code is printed here.`);
}

await runCommand(async () => {
  const environment = parseEnvironment(environmentSchema, process.env);
  await createDatabase(environment.DATABASE_URL);
  const database = openDatabase(environment.DATABASE_URL);
  await migrateDatabase(database);

  const publicUrl = environment.PUBLIC_URL ?? `http://localhost:${environment.PORT}`;
  const devApp = await buildDevApp({
    database,
    settings: { publicUrl, storageDirectory: environment.STORAGE_DIRECTORY },
    onMail: printMail,
  });
  if (environment.SEED) await seedDatabase(devApp);
  await runServer(devApp.app, { host: environment.HOST, port: environment.PORT });
  console.log(`Server listening at ${publicUrl}`);
});
