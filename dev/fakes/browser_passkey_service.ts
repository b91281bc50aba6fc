import {
  type PasskeyAssertion,
  type PasskeyAttestation,
  type PasskeyCreationOptions,
  PasskeyError,
  type PasskeyFailure,
  type PasskeyRequestOptions,
  type PasskeyService,
} from '@/services/passkey_service';

const FAILURES_BY_ERROR_NAME: Record<string, PasskeyFailure> = {
  NotAllowedError: 'cancelled',
  InvalidStateError: 'alreadyRegistered',
};

async function awaitCredential<Json>(request: Promise<Credential | null>): Promise<Json> {
  const credential = await request.catch((error: DOMException) => {
    throw new PasskeyError(FAILURES_BY_ERROR_NAME[error.name] ?? 'unknown', error);
  });
  return (credential as PublicKeyCredential).toJSON() as Json;
}

/** Passkeys through the browser's WebAuthn API, which needs the preview to be on `localhost`. */
export class BrowserPasskeyService implements PasskeyService {
  readonly deviceName = 'Browser';

  isSupported(): boolean {
    return typeof PublicKeyCredential !== 'undefined';
  }

  createPasskey(options: PasskeyCreationOptions): Promise<PasskeyAttestation> {
    const publicKey = PublicKeyCredential.parseCreationOptionsFromJSON(options);
    return awaitCredential(navigator.credentials.create({ publicKey }));
  }

  getAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion> {
    const publicKey = PublicKeyCredential.parseRequestOptionsFromJSON(options);
    return awaitCredential(navigator.credentials.get({ publicKey }));
  }
}
