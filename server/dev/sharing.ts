import { z } from 'zod';
import type { CoreDependencies } from '../src/context.ts';
import type { SharingDependencies } from '../src/modules/sharing.ts';
import { FakePushTransport } from './fake_push_transport.ts';
import { seedCollectors } from './seed/collectors.ts';
import type { StandIns } from './stand_ins.ts';

export interface SharingStandIns extends StandIns<SharingDependencies> {
  push: FakePushTransport;
}

export const OPERATOR_EMAIL = 'operator@vitrine.test';

/** WebAuthn accepts plain HTTP only on localhost, so passkeys work only in the browser preview. */
export const PREVIEW_ORIGIN = `http://localhost:${process.env.PREVIEW_PORT ?? 8082}`;

export async function createSharingStandIns(_core: CoreDependencies): Promise<SharingStandIns> {
  const push = new FakePushTransport();
  return {
    push,
    dependencies: {
      pushTransports: { ios: push, android: push },
      appIdentities: {},
      relyingParty: { id: 'localhost', origins: [PREVIEW_ORIGIN] },
      operatorEmail: OPERATOR_EMAIL,
    },
    seed: seedCollectors,
    registerRoutes(app) {
      app.get(
        '/dev/push',
        {
          config: { policy: 'public' },
          schema: { hide: true, querystring: z.object({ token: z.string() }) },
        },
        async ({ query }) => ({ payloads: push.getPayloads(query.token) }),
      );
    },
  };
}
