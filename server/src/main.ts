import { buildApp } from './app.ts';
import { runCommand } from './command.ts';
import { parseEnvironment, requireStorageDirectory, serverEnvironmentSchema } from './config.ts';
import type { CoreDependencies } from './context.ts';
import { openDatabase } from './database/connection.ts';
import { createSmtpMailer } from './integrations/mailer.ts';
import { createMediaIntegrations } from './integrations/media.ts';
import { createSharingIntegrations } from './integrations/sharing.ts';
import { createTransferIntegrations } from './integrations/transfer.ts';
import { SIGN_IN_LIMITS } from './modules/auth/sign_in_codes.ts';
import { runServer } from './run_server.ts';

await runCommand(async () => {
  const environment = parseEnvironment(serverEnvironmentSchema, process.env);
  await requireStorageDirectory(environment.STORAGE_DIRECTORY);
  const core: CoreDependencies = {
    database: openDatabase(environment.DATABASE_URL),
    mailer: createSmtpMailer(environment.SMTP_URL, environment.MAIL_FROM),
    settings: {
      publicUrl: environment.PUBLIC_URL,
      appSecret: environment.APP_SECRET,
      storageDirectory: environment.STORAGE_DIRECTORY,
      logLevel: environment.LOG_LEVEL,
      trustedProxies: environment.TRUSTED_PROXIES,
      signInLimits: SIGN_IN_LIMITS,
    },
  };
  const app = buildApp({
    ...core,
    ...createMediaIntegrations(process.env, core),
    ...createSharingIntegrations(process.env, core),
    ...createTransferIntegrations(process.env),
  });
  await runServer(app, { host: environment.HOST, port: environment.PORT });
});
