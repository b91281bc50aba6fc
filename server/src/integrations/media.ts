import { z } from 'zod';
import { parseEnvironment } from '../config.ts';
import type { CoreDependencies } from '../context.ts';
import type { MediaDependencies } from '../modules/media.ts';

const environmentSchema = z.object({});

export function createMediaIntegrations(
  environment: NodeJS.ProcessEnv,
  _core: CoreDependencies,
): MediaDependencies {
  return parseEnvironment(environmentSchema, environment);
}
