import { Platform } from 'react-native';
import * as Passkeys from 'react-native-passkeys';

import { PasskeyError, type PasskeyFailure, type PasskeyService } from '../passkey_service';

/** The library identifies a failure by the error's `code` on iOS and its `message` on Android. */
const FAILURE_PATTERNS: [RegExp, PasskeyFailure][] = [
  [/ERR_USER_CANCELLED|UserCancelled|NotAllowedError/, 'cancelled'],
  [/InvalidStateError/, 'alreadyRegistered'],
  [/NoCredentials/, 'noPasskey'],
  [/ERR_BIOMETRIC|Biometrics must be enabled/, 'biometricsRequired'],
];

function getFailure(error: unknown): PasskeyFailure {
  const { code, message } = error as { code?: string; message?: string };
  const description = `${code} ${message}`;
  return FAILURE_PATTERNS.find(([pattern]) => pattern.test(description))?.[1] ?? 'unknown';
}

async function awaitCredential<Credential>(
  request: Promise<Credential | null>,
): Promise<Credential> {
  const credential = await request.catch((error: unknown) => {
    throw new PasskeyError(getFailure(error), error);
  });
  if (credential === null) throw new PasskeyError('cancelled');
  return credential;
}

function getDeviceName(): string {
  if (Platform.OS === 'android') return Platform.constants.Model;
  return Platform.OS === 'ios' && Platform.isPad ? 'iPad' : 'iPhone';
}

export function createNativePasskeyService(): PasskeyService {
  return {
    deviceName: getDeviceName(),
    isSupported: Passkeys.isSupported,
    createPasskey: (options) => awaitCredential(Passkeys.create(options)),
    getAssertion: (options) => awaitCredential(Passkeys.get(options)),
  };
}
