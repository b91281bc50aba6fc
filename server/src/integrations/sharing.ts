import { z } from 'zod';
import { parseEnvironment } from '../config.ts';
import type { CoreDependencies } from '../context.ts';
import type { SharingDependencies } from '../modules/sharing.ts';

const environmentSchema = z.object({});

export function createSharingIntegrations(
  environment: NodeJS.ProcessEnv,
  _core: CoreDependencies,
): SharingDependencies {
  return parseEnvironment(environmentSchema, environment);
}
