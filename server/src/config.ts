import { access, constants, mkdir } from 'node:fs/promises';
import { z } from 'zod';

export class ConfigurationError extends Error {}

/** Throws one error that names every missing or invalid variable. An empty variable counts as unset. */
export function parseEnvironment<Schema extends z.ZodType>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> {
  const variables = Object.entries(environment).filter(([, value]) => value !== '');
  const result = schema.safeParse(Object.fromEntries(variables), {
    error: (issue) => (issue.input === undefined ? 'must be set' : undefined),
  });
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new ConfigurationError(['Invalid environment variables:', ...lines].join('\n'));
}

/** Creates `directory` if it is missing, and throws unless this process can write to it. */
export async function requireStorageDirectory(directory: string): Promise<void> {
  try {
    await mkdir(directory, { recursive: true });
    await access(directory, constants.W_OK);
  } catch (error) {
    throw new ConfigurationError(`STORAGE_DIRECTORY is not writable: ${(error as Error).message}`);
  }
}

export const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
});

export const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  APP_SECRET: z.string().min(32),
  STORAGE_DIRECTORY: z.string(),
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z.string().optional(),
  LOG_LEVEL: z.enum(['error', 'warn', 'info', 'debug']).default('info'),
});
