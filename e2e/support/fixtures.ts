import { type BrowserContext, type BrowserContextOptions, test as base } from '@playwright/test';

import { ApiAccount } from '../../test/support/api_account';
import { ServerProcess } from '../../test/support/server_process';
import { Device } from './device';

export { expect } from '@playwright/test';

interface WorkerFixtures {
  /** Adds the demo collections to the worker's server. */
  isSeeded: boolean;
  server: ServerProcess;
}

interface TestFixtures {
  /** A new user without collections. */
  account: ApiAccount;
  /** Launches the app on a new device, and signs it in when `email` is given. */
  openDevice: (email?: string, options?: BrowserContextOptions) => Promise<Device>;
}

export const test = base.extend<TestFixtures, WorkerFixtures>({
  isSeeded: [false, { scope: 'worker', option: true }],

  server: [
    async ({ isSeeded }, provide, workerInfo) => {
      const server = await ServerProcess.create({
        isSeeded,
        // The dev server accepts passkeys from the preview's origin.
        environment: { PREVIEW_PORT: new URL(workerInfo.project.use.baseURL ?? '').port },
      });
      await provide(server);
      await server.dispose();
    },
    { scope: 'worker', timeout: 180_000 },
  ],

  account: async ({ server }, provide) => {
    await provide(await ApiAccount.create(server));
  },

  openDevice: async ({ browser, server }, provide) => {
    const contexts: BrowserContext[] = [];
    const uncaughtErrors: Error[] = [];

    await provide(async (email, options) => {
      const context = await browser.newContext(options);
      contexts.push(context);
      context.on('weberror', (webError) => uncaughtErrors.push(webError.error()));
      const device = new Device(await context.newPage(), server);
      await device.launch();
      if (email) await device.signIn(email);
      return device;
    });

    for (const context of contexts) {
      await context.unrouteAll({ behavior: 'ignoreErrors' });
      await context.close();
    }
    if (uncaughtErrors[0]) throw uncaughtErrors[0];
  },
});
