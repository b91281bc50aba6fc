import { decodeClientDataJSON } from '@simplewebauthn/server/helpers';
import { and, eq, gt, isNull, lt, sql } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Executor } from '../../database/connection.ts';
import { passkeyChallenges } from '../../database/schema/index.ts';
import { ApiError } from '../../http/api_error.ts';

export const CHALLENGE_LIFETIME_MS = 5 * 60_000;

export interface RelyingParty {
  /** The domain to which passkeys are bound. */
  id: string;
  origins: string[];
}

interface Credential<Response> {
  id: string;
  response: Response;
}

/** The options that `verifyRegistrationResponse` and `verifyAuthenticationResponse` share. */
interface VerificationOptions<Response> {
  response: Credential<Response> & {
    rawId: string;
    type: 'public-key';
    clientExtensionResults: Record<string, never>;
  };
  expectedChallenge: string;
  expectedOrigin: string[];
  expectedRPID: string;
  requireUserVerification: true;
}

/** `userId` is the user who registers a passkey, or `null` for a sign-in. */
export async function storeChallenge(
  executor: Executor,
  challenge: string,
  userId: string | null,
): Promise<void> {
  const expiresAt = new Date(Date.now() + CHALLENGE_LIFETIME_MS);
  await executor.insert(passkeyChallenges).values({ challenge, userId, expiresAt });
}

export async function deleteExpiredChallenges(executor: Executor): Promise<void> {
  await executor.delete(passkeyChallenges).where(lt(passkeyChallenges.expiresAt, sql`now()`));
}

/** The library throws a plain `Error` for every malformed or mismatched response. */
async function rejectOnError<Result>(run: () => Result | Promise<Result>): Promise<Result> {
  try {
    return await run();
  } catch (error) {
    throw new ApiError('passkey_rejected', `credential is invalid: ${(error as Error).message}`);
  }
}

/** Consumes the credential's challenge, so that no response is accepted twice, then verifies it. */
export async function verifyCredential<
  Response extends { clientDataJSON: string },
  Result extends { verified: boolean },
>(
  { database, relyingParty }: Context,
  credential: Credential<Response>,
  userId: string | null,
  verify: (options: VerificationOptions<Response>) => Promise<Result>,
): Promise<Result & { verified: true }> {
  const challenge = await rejectOnError(() =>
    String(decodeClientDataJSON(credential.response.clientDataJSON).challenge),
  );
  const consumed = await database
    .delete(passkeyChallenges)
    .where(
      and(
        eq(passkeyChallenges.challenge, challenge),
        userId === null ? isNull(passkeyChallenges.userId) : eq(passkeyChallenges.userId, userId),
        gt(passkeyChallenges.expiresAt, sql`now()`),
      ),
    )
    .returning();
  if (consumed.length === 0) {
    throw new ApiError('passkey_rejected', 'The challenge is unknown, expired or already used.');
  }

  const result = await rejectOnError(() =>
    verify({
      response: {
        ...credential,
        rawId: credential.id,
        type: 'public-key',
        clientExtensionResults: {},
      },
      expectedChallenge: challenge,
      expectedOrigin: relyingParty.origins,
      expectedRPID: relyingParty.id,
      requireUserVerification: true,
    }),
  );
  if (!result.verified) throw new ApiError('passkey_rejected', 'The signature is invalid.');
  return { ...result, verified: true };
}
