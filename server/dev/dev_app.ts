import cors from '@fastify/cors';
import { z } from 'zod';
import { buildApp } from '../src/app.ts';
import type { App } from '../src/area.ts';
import type { CoreDependencies, Dependencies, Settings } from '../src/context.ts';
import type { Database } from '../src/database/connection.ts';
import { createSmtpMailer, type MailMessage } from '../src/integrations/mailer.ts';
import { createMediaStandIns } from './media.ts';
import { createSharingStandIns } from './sharing.ts';
import { type SmtpStandIn, startSmtpStandIn } from './smtp_stand_in.ts';
import { createTransferStandIns } from './transfer.ts';

export interface DevAppOptions {
  database: Database;
  settings: Pick<Settings, 'storageDirectory'> & Partial<Settings>;
  /** Replaces individual stand-ins. */
  overrides?: Partial<Dependencies>;
  onMail?: (message: MailMessage) => void;
}

export interface DevApp {
  app: App;
  smtp: SmtpStandIn;
  standIns: {
    media: Awaited<ReturnType<typeof createMediaStandIns>>;
    sharing: Awaited<ReturnType<typeof createSharingStandIns>>;
    transfer: Awaited<ReturnType<typeof createTransferStandIns>>;
  };
}

const DEV_SETTINGS = {
  publicUrl: 'http://localhost:3000',
  appSecret: 'development-secret-that-protects-nothing',
  logLevel: 'warn',
  signInLimits: { codesPerAddress: 100_000, codesPerIp: 100_000, verificationsPerIp: 100_000 },
};

function registerMailRoute(app: App, smtp: SmtpStandIn): void {
  app.get(
    '/dev/mail',
    {
      config: { policy: 'public' },
      schema: { hide: true, querystring: z.object({ to: z.string().optional() }) },
    },
    async ({ query }) => ({ messages: smtp.getMessages(query.to) }),
  );
}

/** The real app with a stand-in for each external service. Closing the app closes the stand-ins. */
export async function buildDevApp({
  database,
  settings,
  overrides,
  onMail,
}: DevAppOptions): Promise<DevApp> {
  const smtp = await startSmtpStandIn(onMail);
  const core: CoreDependencies = {
    database,
    mailer: createSmtpMailer(smtp.url, 'Vitrine <no-reply@vitrine.test>'),
    settings: { ...DEV_SETTINGS, ...settings },
  };
  const media = await createMediaStandIns(core);
  const sharing = await createSharingStandIns(core);
  const transfer = await createTransferStandIns(core);
  const app = buildApp({
    ...core,
    ...media.dependencies,
    ...sharing.dependencies,
    ...transfer.dependencies,
    ...overrides,
  });

  // The browser preview is served from another origin.
  app.register(cors, {
    origin: true,
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: ['retry-after', 'content-disposition'],
    maxAge: 7200,
  });
  registerMailRoute(app, smtp);
  app.addHook('onClose', () => smtp.close());
  for (const standIns of [media, sharing, transfer]) {
    standIns.registerRoutes?.(app, app.context);
    app.addHook('onClose', async () => standIns.close?.());
  }
  return { app, smtp, standIns: { media, sharing, transfer } };
}
