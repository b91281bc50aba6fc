import formbody from '@fastify/formbody';
import Fastify from 'fastify';
import { DriveDirectory } from './drive_directory.ts';
import { registerFileRoutes, sendDriveError } from './file_routes.ts';
import { OAuthStandIn } from './oauth_stand_in.ts';

/** An error with which the stand-in answers the next `count` Drive requests of `method`. */
export interface DriveFault {
  status: number;
  reason: string;
  count: number;
  method?: string;
}

export interface DriveStandIn {
  url: string;
  directory: DriveDirectory;
  oauth: OAuthStandIn;
  faults: DriveFault[];
  /** Ids that the stand-in reports as in the trash. */
  trashedIds: Set<string>;
  close: () => Promise<void>;
}

const BODY_LIMIT_BYTES = 16 * 1024 * 1024;

/** The part of Google's OAuth and Drive APIs that the server uses, over a local directory. */
export async function startDriveStandIn(directoryPath: string): Promise<DriveStandIn> {
  const directory = new DriveDirectory(directoryPath);
  const oauth = new OAuthStandIn();
  const faults: DriveFault[] = [];
  const trashedIds = new Set<string>();
  const app = Fastify({
    bodyLimit: BODY_LIMIT_BYTES,
    forceCloseConnections: true,
    routerOptions: { maxParamLength: 2000 },
  });

  await app.register(formbody);
  oauth.registerRoutes(app);
  await app.register(async (api) => {
    api.addContentTypeParser('*', { parseAs: 'buffer' }, (_request, body, done) =>
      done(null, body),
    );
    api.addHook('preHandler', async (request, reply) => {
      if (!oauth.isAuthorized(request.headers.authorization))
        return sendDriveError(reply, 401, 'authError');
      const fault = faults.find(
        ({ count, method }) => count > 0 && (method ?? request.method) === request.method,
      );
      if (!fault) return;
      fault.count--;
      return sendDriveError(reply, fault.status, fault.reason);
    });
    registerFileRoutes(api, directory, trashedIds);
  });
  const url = await app.listen({ host: '127.0.0.1', port: 0 });
  return { url, directory, oauth, faults, trashedIds, close: () => app.close() };
}
