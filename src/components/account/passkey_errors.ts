import { describeError } from '@/api/error_messages';
import { showErrorToast } from '@/components/ui/toast';
import { PasskeyError, type PasskeyFailure } from '@/services/passkey_service';
import { MAX_PASSKEYS_PER_USER } from '@domain/sharing';

const DEVICE_MESSAGES: Record<Exclude<PasskeyFailure, 'cancelled'>, string> = {
  alreadyRegistered: 'This device already has a passkey for your account.',
  noPasskey: 'This device has no Vitrine passkey. Sign in with a code, then add one in Settings.',
  biometricsRequired: 'Passkeys need Face ID or Touch ID. You can always sign in with a code.',
  unknown: 'The passkey did not work on this device. You can always sign in with a code.',
};

const SERVER_MESSAGES = {
  passkey_not_registered: 'That passkey was removed from its account. Sign in with a code instead.',
  passkey_rejected: 'The passkey could not be verified. Try again.',
  limit_exceeded: `You already have ${MAX_PASSKEYS_PER_USER} passkeys. Remove one first.`,
};

/** Closing the system's passkey sheet is not an error. */
export function showPasskeyError(error: unknown): void {
  if (!(error instanceof PasskeyError)) showErrorToast(describeError(error, SERVER_MESSAGES));
  else if (error.failure !== 'cancelled') showErrorToast(DEVICE_MESSAGES[error.failure]);
}
