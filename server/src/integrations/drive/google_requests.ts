import pRetry from 'p-retry';
import { z } from 'zod';
import { DriveError, type DriveFailure } from './drive.ts';

export interface GoogleDriveSettings {
  clientId: string;
  clientSecret: string;
  authorizationUrl: string;
  /** The origin of `/token` and `/revoke`. */
  oauthUrl: string;
  apiUrl: string;
  /** The delay before the first retry; it doubles with each further one. */
  retryDelayMs: number;
}

export const GOOGLE_DEFAULTS = {
  authorizationUrl: 'https://accounts.google.com/o/oauth2/v2/auth',
  oauthUrl: 'https://oauth2.googleapis.com',
  apiUrl: 'https://www.googleapis.com',
  retryDelayMs: 1000,
};

const RETRY_COUNT = 4;
const REQUEST_TIMEOUT_MS = 120_000;

/** The OAuth endpoints name the reason in `error`, and the Drive API in `error.errors`. */
const errorReasonSchema = z.union([
  z.object({ error: z.string() }).transform(({ error }) => error),
  z
    .object({ error: z.object({ errors: z.array(z.object({ reason: z.string() })) }) })
    .transform(({ error }) => error.errors[0]?.reason ?? ''),
]);

/** Sends one request. Redirects are not followed, because an upload answers 308 to continue. */
export async function sendRequest(url: string | URL, init: RequestInit): Promise<Response> {
  try {
    const signal = AbortSignal.timeout(REQUEST_TIMEOUT_MS);
    return await fetch(url, { ...init, signal, redirect: 'manual' });
  } catch {
    throw new DriveError('unavailable', `${new URL(url).host} did not answer.`);
  }
}

export async function requireSuccess(response: Response): Promise<Response> {
  if (response.ok) return response;
  const body: unknown = await response.json().catch(() => null);
  const reason = errorReasonSchema.safeParse(body).data ?? '';
  const message = `Google answered ${response.status} ${reason}`.trim();
  throw new DriveError(classifyFailure(response.status, reason), message);
}

export async function parseBody<Schema extends z.ZodType>(
  response: Response,
  schema: Schema,
): Promise<z.output<Schema>> {
  const result = schema.safeParse(await response.json().catch(() => null));
  if (!result.success) throw new DriveError('unavailable', 'Google sent an unexpected body.');
  return result.data;
}

/** Repeats `attempt` with exponential backoff while Google is unavailable or limits the rate. */
export function retryWhileUnavailable<Result>(
  settings: GoogleDriveSettings,
  attempt: (attemptNumber: number) => Promise<Result>,
): Promise<Result> {
  return pRetry(attempt, {
    retries: RETRY_COUNT,
    minTimeout: settings.retryDelayMs,
    randomize: true,
    shouldRetry: ({ error }) => error instanceof DriveError && error.failure === 'unavailable',
  });
}

function classifyFailure(status: number, reason: string): DriveFailure {
  if (reason === 'storageQuotaExceeded') return 'full';
  if (status === 401 && reason !== 'invalid_client') return 'access_revoked';
  if (reason === 'invalid_grant' || reason === 'insufficientPermissions') return 'access_revoked';
  return status === 404 ? 'not_found' : 'unavailable';
}
