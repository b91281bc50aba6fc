import { generateRegistrationOptions, verifyRegistrationResponse } from '@simplewebauthn/server';
import { COSEALG } from '@simplewebauthn/server/helpers';
import { and, eq } from 'drizzle-orm';
import type { Context } from '../../context.ts';
import type { Executor } from '../../database/connection.ts';
import { passkeys } from '../../database/schema/index.ts';
import { MAX_PASSKEYS_PER_USER } from '../../domain/sharing.ts';
import { ApiError, requireFound } from '../../http/api_error.ts';
import type { User } from '../auth/sessions.ts';
import { CHALLENGE_LIFETIME_MS, storeChallenge, verifyCredential } from './ceremony.ts';
import {
  type CreationOptions,
  creationOptionsSchema,
  type Passkey,
  type Registration,
} from './schemas.ts';

type PasskeyRow = typeof passkeys.$inferSelect;

function toPasskey({ id, name, createdAt, lastUsedAt }: PasskeyRow): Passkey {
  return {
    id,
    name,
    createdAt: createdAt.toISOString(),
    lastUsedAt: lastUsedAt?.toISOString() ?? null,
  };
}

function selectPasskeys(executor: Executor, userId: string): Promise<PasskeyRow[]> {
  return executor
    .select()
    .from(passkeys)
    .where(eq(passkeys.userId, userId))
    .orderBy(passkeys.createdAt);
}

export async function listPasskeys(executor: Executor, userId: string): Promise<Passkey[]> {
  return (await selectPasskeys(executor, userId)).map(toPasskey);
}

/** The limit is checked here, before the device creates a credential that could not be stored. */
export async function startRegistration(context: Context, user: User): Promise<CreationOptions> {
  const existingPasskeys = await selectPasskeys(context.database, user.id);
  if (existingPasskeys.length >= MAX_PASSKEYS_PER_USER) {
    throw new ApiError('limit_exceeded', `An account holds ${MAX_PASSKEYS_PER_USER} passkeys.`, {
      limit: MAX_PASSKEYS_PER_USER,
    });
  }
  const options = await generateRegistrationOptions({
    rpName: 'Vitrine',
    rpID: context.relyingParty.id,
    userID: new TextEncoder().encode(user.id),
    userName: user.email,
    userDisplayName: user.displayName,
    timeout: CHALLENGE_LIFETIME_MS,
    supportedAlgorithmIDs: [COSEALG.ES256, COSEALG.RS256],
    excludeCredentials: existingPasskeys.map(({ credentialId }) => ({ id: credentialId })),
    authenticatorSelection: { residentKey: 'required', userVerification: 'required' },
  });
  await storeChallenge(context.database, options.challenge, user.id);
  return creationOptionsSchema.parse(options);
}

export async function finishRegistration(
  context: Context,
  userId: string,
  { name, credential }: Registration,
): Promise<Passkey> {
  const { registrationInfo } = await verifyCredential(
    context,
    credential,
    userId,
    verifyRegistrationResponse,
  );
  const { id, publicKey, counter } = registrationInfo.credential;
  const [passkey] = await context.database
    .insert(passkeys)
    .values({
      userId,
      name,
      credentialId: id,
      publicKey: Buffer.from(publicKey).toString('base64url'),
      counter,
    })
    .onConflictDoNothing()
    .returning();
  if (!passkey) throw new ApiError('passkey_rejected', 'credential.id is already registered.');
  return toPasskey(passkey);
}

export async function removePasskey(
  executor: Executor,
  userId: string,
  passkeyId: string,
): Promise<void> {
  const [passkey] = await executor
    .delete(passkeys)
    .where(and(eq(passkeys.id, passkeyId), eq(passkeys.userId, userId)))
    .returning({ id: passkeys.id });
  requireFound(passkey, `Passkey ${passkeyId}`);
}
