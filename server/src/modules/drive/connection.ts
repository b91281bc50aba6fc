import { createHash, randomBytes } from 'node:crypto';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { driveBackups, driveConnections } from '../../database/schema/index.ts';
import { ApiError } from '../../http/api_error.ts';
import { DriveError, type Drive, type DriveClient } from '../../integrations/drive/drive.ts';
import type { ConnectionStatus } from './schemas.ts';
import { openSecret, sealSecret } from './secrets.ts';

export const CALLBACK_PATH = '/drive/callback';

const AUTHORIZATION_LIFETIME_SECONDS = 15 * 60;

const ERROR_CODES = {
  access_denied: 'drive_access_denied',
  access_revoked: 'drive_access_revoked',
  full: 'drive_full',
  not_found: 'drive_unavailable',
  unavailable: 'drive_unavailable',
} as const;

export async function getConnectionStatus(
  context: Context,
  userId: string,
): Promise<ConnectionStatus> {
  if (!context.drive) return 'disabled';
  const refreshToken = await findRefreshToken(context, userId);
  if (refreshToken === undefined) return 'disconnected';
  return refreshToken === null ? 'revoked' : 'connected';
}

/** The PKCE verifier travels encrypted in `state`, so any server process can finish the flow. */
export async function beginConnection(context: Context, userId: string): Promise<string> {
  const codeVerifier = randomBytes(32).toString('base64url');
  return requireDrive(context).buildAuthorizationUrl({
    redirectUri: context.settings.publicUrl + CALLBACK_PATH,
    state: await sealSecret(
      context,
      'drive-authorization-state',
      userId,
      codeVerifier,
      AUTHORIZATION_LIFETIME_SECONDS,
    ),
    codeChallenge: createHash('sha256').update(codeVerifier).digest('base64url'),
  });
}

/** Only the user who began the flow can complete it, so a forwarded link connects nobody's Drive. */
export async function completeConnection(
  context: Context,
  userId: string,
  { code, state }: { code: string; state: string },
): Promise<void> {
  const drive = requireDrive(context);
  const codeVerifier = await openSecret(context, 'drive-authorization-state', userId, state);
  if (!codeVerifier)
    throw new ApiError('drive_access_denied', 'state has expired or belongs to another user.');
  const redirectUri = context.settings.publicUrl + CALLBACK_PATH;
  const issuedToken = await drive
    .exchangeCode({ redirectUri, code, codeVerifier })
    .catch(throwApiError);
  const refreshToken = issuedToken ?? (await findRefreshToken(context, userId));
  if (!refreshToken) throw new ApiError('drive_access_denied', 'Google issued no refresh token.');

  const encryptedRefreshToken = await sealSecret(
    context,
    'drive-refresh-token',
    userId,
    refreshToken,
  );
  const connection = { encryptedRefreshToken, connectedAt: new Date() };
  await context.database
    .insert(driveConnections)
    .values({ userId, ...connection })
    .onConflictDoUpdate({ target: driveConnections.userId, set: connection });
}

/** Forgets the token even when Google cannot be told. The files on Drive stay. */
export async function disconnect(context: Context, userId: string): Promise<void> {
  const refreshToken = await findRefreshToken(context, userId);
  await context.database.delete(driveConnections).where(eq(driveConnections.userId, userId));
  await context.database
    .update(driveBackups)
    .set({ isWeekly: false })
    .where(eq(driveBackups.userId, userId));
  if (!refreshToken) return;
  await context.drive?.revokeToken(refreshToken).catch((err: unknown) => {
    context.logger.warn({ err }, 'Drive token revocation failed');
  });
}

/** Runs `work` on the user's Drive. Google's failures become API errors, and a refused token is dropped. */
export async function withDriveClient<Result>(
  context: Context,
  userId: string,
  work: (client: DriveClient) => Promise<Result>,
): Promise<Result> {
  const drive = requireDrive(context);
  const refreshToken = await findRefreshToken(context, userId);
  if (!refreshToken) {
    const code = refreshToken === null ? 'drive_access_revoked' : 'drive_not_connected';
    throw new ApiError(code, `User ${userId} has no usable Drive connection.`);
  }
  try {
    return await work(drive.createClient(refreshToken));
  } catch (error) {
    const isRefused = error instanceof DriveError && error.failure === 'access_revoked';
    if (isRefused && (await findRefreshToken(context, userId)) === refreshToken) {
      await context.database
        .update(driveConnections)
        .set({ encryptedRefreshToken: null })
        .where(eq(driveConnections.userId, userId));
    }
    return throwApiError(error);
  }
}

/** `undefined` without a connection, and `null` when its token is no longer usable. */
async function findRefreshToken(
  context: Context,
  userId: string,
): Promise<string | null | undefined> {
  const [connection] = await context.database
    .select()
    .from(driveConnections)
    .where(eq(driveConnections.userId, userId));
  const sealed = connection?.encryptedRefreshToken;
  return sealed && openSecret(context, 'drive-refresh-token', userId, sealed);
}

export function requireDrive(context: Context): Drive {
  if (!context.drive) throw new ApiError('drive_disabled', 'GOOGLE_CLIENT_ID is not configured.');
  return context.drive;
}

function throwApiError(error: unknown): never {
  throw error instanceof DriveError
    ? new ApiError(ERROR_CODES[error.failure], error.message)
    : error;
}
