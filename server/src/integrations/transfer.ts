import { z } from 'zod';
import { parseEnvironment } from '../config.ts';
import type { CoreDependencies } from '../context.ts';
import type { TransferDependencies } from '../modules/transfer.ts';

const environmentSchema = z.object({});

export function createTransferIntegrations(
  environment: NodeJS.ProcessEnv,
  _core: CoreDependencies,
): TransferDependencies {
  return parseEnvironment(environmentSchema, environment);
}
