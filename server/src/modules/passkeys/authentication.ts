import {
  generateAuthenticationOptions,
  verifyAuthenticationResponse,
} from '@simplewebauthn/server';
import { eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import { passkeys, users } from '../../database/schema/index.ts';
import { ApiError } from '../../http/api_error.ts';
import { consumeRateLimit } from '../../http/rate_limit.ts';
import { signIn, type SignInResult, userColumns } from '../auth/sessions.ts';
import { CHALLENGE_LIFETIME_MS, storeChallenge, verifyCredential } from './ceremony.ts';
import { type Assertion, type RequestOptions, requestOptionsSchema } from './schemas.ts';

/** Passkeys are discoverable, so the options name no account and reveal none. */
export async function startAuthentication(context: Context, ip: string): Promise<RequestOptions> {
  const maxCount = context.settings.signInLimits.verificationsPerIp;
  const limit = { name: 'passkey_sign_ins_per_ip', maxCount, windowSeconds: 3600 };
  await consumeRateLimit(context.database, limit, ip);

  const options = await generateAuthenticationOptions({
    rpID: context.relyingParty.id,
    timeout: CHALLENGE_LIFETIME_MS,
    userVerification: 'required',
  });
  await storeChallenge(context.database, options.challenge, null);
  return requestOptionsSchema.parse(options);
}

export async function finishAuthentication(
  context: Context,
  assertion: Assertion,
): Promise<SignInResult> {
  const [row] = await context.database
    .select({ passkey: passkeys, user: userColumns })
    .from(passkeys)
    .innerJoin(users, eq(users.id, passkeys.userId))
    .where(eq(passkeys.credentialId, assertion.id));
  if (!row) throw new ApiError('passkey_not_registered', 'credential.id is not registered.');

  const { passkey, user } = row;
  const credential = {
    id: passkey.credentialId,
    publicKey: new Uint8Array(Buffer.from(passkey.publicKey, 'base64url')),
    counter: passkey.counter,
  };
  const { authenticationInfo } = await verifyCredential(context, assertion, null, (options) =>
    verifyAuthenticationResponse({ ...options, credential }),
  );
  await context.database
    .update(passkeys)
    .set({ counter: authenticationInfo.newCounter, lastUsedAt: new Date() })
    .where(eq(passkeys.id, passkey.id));
  return signIn(context, user);
}
