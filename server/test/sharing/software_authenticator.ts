import { createHash, generateKeyPairSync, randomBytes, sign } from 'node:crypto';

import { isoCBOR } from '@simplewebauthn/server/helpers';

const USER_PRESENT = 0x01;
const USER_VERIFIED = 0x04;
const HAS_CREDENTIAL_DATA = 0x40;

type CborValue = Parameters<typeof isoCBOR.encode>[0];

function hashSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

/** One ES256 credential that answers WebAuthn requests as a phone's authenticator does. */
export class SoftwareAuthenticator {
  readonly credentialId = randomBytes(16);
  isUserVerified = true;
  private readonly keyPair = generateKeyPairSync('ec', { namedCurve: 'P-256' });

  constructor(public origin: string) {}

  createAttestation(options: { challenge: string; rp: { id: string } }): object {
    const { x, y } = this.keyPair.publicKey.export({ format: 'jwk' });
    const coseKey = new Map<number, CborValue>([
      [1, 2],
      [3, -7],
      [-1, 1],
      [-2, Buffer.from(x!, 'base64url')],
      [-3, Buffer.from(y!, 'base64url')],
    ]);
    const authenticatorData = Buffer.concat([
      this.buildAuthenticatorData(options.rp.id, HAS_CREDENTIAL_DATA),
      Buffer.alloc(16),
      Buffer.from([0, this.credentialId.length]),
      this.credentialId,
      isoCBOR.encode(coseKey),
    ]);
    const attestation = new Map<string, CborValue>([
      ['fmt', 'none'],
      ['attStmt', new Map()],
      ['authData', authenticatorData],
    ]);
    return this.buildCredential({
      clientDataJSON: this.buildClientData('webauthn.create', options.challenge),
      attestationObject: Buffer.from(isoCBOR.encode(attestation)),
    });
  }

  createAssertion(options: { challenge: string; rpId: string }): object {
    const clientDataJSON = this.buildClientData('webauthn.get', options.challenge);
    const authenticatorData = this.buildAuthenticatorData(options.rpId, 0);
    const signedData = Buffer.concat([authenticatorData, hashSha256(clientDataJSON)]);
    const signature = sign('sha256', signedData, this.keyPair.privateKey);
    return this.buildCredential({ clientDataJSON, authenticatorData, signature });
  }

  /** The signature counter is always 0, as with a synchronized passkey. */
  private buildAuthenticatorData(relyingPartyId: string, extraFlags: number): Buffer {
    const flags = USER_PRESENT | (this.isUserVerified ? USER_VERIFIED : 0) | extraFlags;
    return Buffer.concat([hashSha256(relyingPartyId), Buffer.from([flags]), Buffer.alloc(4)]);
  }

  private buildClientData(type: string, challenge: string): Buffer {
    return Buffer.from(JSON.stringify({ type, challenge, origin: this.origin }));
  }

  /** The native modules send `null` for absent properties. */
  private buildCredential(response: Record<string, Buffer>): object {
    return {
      id: this.credentialId.toString('base64url'),
      rawId: null,
      type: 'public-key',
      authenticatorAttachment: null,
      clientExtensionResults: null,
      response: Object.fromEntries(
        Object.entries(response).map(([name, bytes]) => [name, bytes.toString('base64url')]),
      ),
    };
  }
}
