/** The WebAuthn JSON structures, reduced to the properties in use. Binary data is base64url. */

export interface PasskeyCreationOptions {
  challenge: string;
  rp: { id?: string; name: string };
  user: { id: string; name: string; displayName: string };
  pubKeyCredParams: { type: 'public-key'; alg: number }[];
  excludeCredentials?: { type: 'public-key'; id: string }[];
  authenticatorSelection: {
    residentKey: 'required';
    requireResidentKey: boolean;
    userVerification: 'required';
  };
  timeout?: number;
}

export interface PasskeyRequestOptions {
  challenge: string;
  rpId: string;
  userVerification: 'required';
  timeout?: number;
}

export interface PasskeyAttestation {
  id: string;
  response: { clientDataJSON: string; attestationObject: string };
}

export interface PasskeyAssertion {
  id: string;
  response: { clientDataJSON: string; authenticatorData: string; signature: string };
}

export type PasskeyFailure =
  'cancelled' | 'alreadyRegistered' | 'noPasskey' | 'biometricsRequired' | 'unknown';

export class PasskeyError extends Error {
  constructor(
    readonly failure: PasskeyFailure,
    cause?: unknown,
  ) {
    super(`The passkey request failed: ${failure}`, { cause });
  }
}

/** Both requests show the system's passkey sheet, and reject with `PasskeyError`. */
export interface PasskeyService {
  /** The default name of a passkey that this device creates, such as `iPhone`. */
  deviceName: string;
  isSupported(): boolean;
  createPasskey(options: PasskeyCreationOptions): Promise<PasskeyAttestation>;
  getAssertion(options: PasskeyRequestOptions): Promise<PasskeyAssertion>;
}
