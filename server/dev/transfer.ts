import { join } from 'node:path';
import { z } from 'zod';
import type { App } from '../src/area.ts';
import type { CoreDependencies } from '../src/context.ts';
import { createGoogleDrive } from '../src/integrations/drive/google_drive.ts';
import type { TransferDependencies } from '../src/modules/transfer.ts';
import { type DriveStandIn, startDriveStandIn } from './drive/drive_stand_in.ts';
import type { StandIns } from './stand_ins.ts';

interface TransferStandIns extends StandIns<TransferDependencies> {
  drive: DriveStandIn;
}

const CONSENT_PATH = '/dev/drive/consent';

const faultSchema = z.object({
  status: z.int(),
  reason: z.string(),
  count: z.int(),
  method: z.string().optional(),
});

/** The real Drive client against a local server that writes to `drive/` in the storage directory. */
export async function createTransferStandIns({
  settings,
}: CoreDependencies): Promise<TransferStandIns> {
  const drive = await startDriveStandIn(join(settings.storageDirectory, 'drive'));
  return {
    drive,
    dependencies: {
      drive: createGoogleDrive({
        clientId: 'development-client',
        clientSecret: 'development-secret',
        authorizationUrl: settings.publicUrl + CONSENT_PATH,
        oauthUrl: drive.url,
        apiUrl: drive.url,
        retryDelayMs: 5,
      }),
    },
    registerRoutes: (app) => registerDriveRoutes(app, drive, settings.publicUrl),
    close: drive.close,
  };
}

function registerDriveRoutes(app: App, drive: DriveStandIn, publicUrl: string): void {
  const config = { policy: 'public' } as const;

  // The preview cannot follow a redirect to the app's URL scheme, so it asks for the address.
  app.get(CONSENT_PATH, { config, schema: { hide: true } }, async (request, reply) => {
    const redirectUrl = drive.oauth.grantAccess(publicUrl + request.url).href;
    return request.headers.accept === 'application/json'
      ? { redirectUrl }
      : reply.redirect(redirectUrl);
  });

  app.post(
    '/dev/drive/faults',
    { config, schema: { hide: true, body: faultSchema } },
    async ({ body }) => {
      drive.faults.push(body);
      return {};
    },
  );
}
