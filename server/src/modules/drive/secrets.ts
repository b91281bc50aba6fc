import { hkdfSync } from 'node:crypto';
import { EncryptJWT, jwtDecrypt, type JWTPayload } from 'jose';
import type { Context } from '../../context.ts';

/** Each purpose has its own key, so a value sealed for one is never accepted for the other. */
type Purpose = 'drive-refresh-token' | 'drive-authorization-state';

function deriveKey(context: Context, purpose: Purpose): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', context.settings.appSecret, '', purpose, 32));
}

/** Encrypts `secret` with AES-256-GCM and binds it to `userId`. */
export function sealSecret(
  context: Context,
  purpose: Purpose,
  userId: string,
  secret: string,
  lifetimeSeconds?: number,
): Promise<string> {
  const exp = lifetimeSeconds && Math.floor(Date.now() / 1000) + lifetimeSeconds;
  return new EncryptJWT({ secret, sub: userId, exp })
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(context, purpose));
}

/** Resolves to `null` when `sealed` has expired, or belongs to another user, purpose or `APP_SECRET`. */
export async function openSecret(
  context: Context,
  purpose: Purpose,
  userId: string,
  sealed: string,
): Promise<string | null> {
  const result = await jwtDecrypt<JWTPayload & { secret: string }>(
    sealed,
    deriveKey(context, purpose),
    {
      subject: userId,
    },
  ).catch(() => null);
  return result?.payload.secret ?? null;
}
