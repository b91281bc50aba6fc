import { z } from 'zod';
import { parseEnvironment } from '../config.ts';
import type { TransferDependencies } from '../modules/transfer.ts';
import { createGoogleDrive } from './drive/google_drive.ts';
import { GOOGLE_DEFAULTS } from './drive/google_requests.ts';

const environmentSchema = z
  .object({ GOOGLE_CLIENT_ID: z.string().optional(), GOOGLE_CLIENT_SECRET: z.string().optional() })
  .refine((variables) => !variables.GOOGLE_CLIENT_ID === !variables.GOOGLE_CLIENT_SECRET, {
    path: ['GOOGLE_CLIENT_SECRET'],
    error: 'must be set together with GOOGLE_CLIENT_ID',
  });

export function createTransferIntegrations(environment: NodeJS.ProcessEnv): TransferDependencies {
  const variables = parseEnvironment(environmentSchema, environment);
  const { GOOGLE_CLIENT_ID: clientId, GOOGLE_CLIENT_SECRET: clientSecret } = variables;
  if (!clientId || !clientSecret) return { drive: null };
  return { drive: createGoogleDrive({ ...GOOGLE_DEFAULTS, clientId, clientSecret }) };
}
