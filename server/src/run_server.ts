import closeWithGrace from 'close-with-grace';
import type { App } from './area.ts';
import { closeDatabase } from './database/connection.ts';
import { requireMigratedDatabase } from './database/migrations.ts';
import { startJobRunner } from './jobs/runner.ts';

const SHUTDOWN_TIMEOUT_MS = 25_000;

/** Listens and runs jobs. On SIGINT or SIGTERM, it finishes the requests and jobs in progress. */
export async function runServer(app: App, address: { host: string; port: number }): Promise<void> {
  await requireMigratedDatabase(app.context.database);
  const runner = await startJobRunner(app.context);
  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, logger: app.log }, async ({ err }) => {
    if (err) app.log.error({ err }, 'stopping after an uncaught error');
    // Closing ends only the idle connections; this ends the others after their current response.
    app.server.keepAliveTimeout = 1;
    await Promise.all([app.close(), runner.stop()]);
    await closeDatabase(app.context.database);
  });
  await app.listen(address);
}
