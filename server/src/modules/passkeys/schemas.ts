import { z } from 'zod';
import { MAX_PASSKEY_NAME_LENGTH } from '../../domain/sharing.ts';
import { textSchema } from '../../http/schemas.ts';

// The WebAuthn structures are reduced to the properties in use: the native modules send `null` for
// optional properties, and refuse option values that they do not know.

const credentialTypeSchema = z.literal('public-key');
const credentialIdSchema = z.base64url().max(1400);
const encodedDataSchema = z.string().max(20_000).describe('base64url');

export const creationOptionsSchema = z.object({
  challenge: z.string(),
  rp: z.object({ id: z.string(), name: z.string() }),
  user: z.object({ id: z.string(), name: z.string(), displayName: z.string() }),
  pubKeyCredParams: z.array(z.object({ type: credentialTypeSchema, alg: z.int() })),
  excludeCredentials: z.array(z.object({ type: credentialTypeSchema, id: z.string() })),
  authenticatorSelection: z.object({
    residentKey: z.literal('required'),
    requireResidentKey: z.boolean(),
    userVerification: z.literal('required'),
  }),
  timeout: z.int(),
});
export type CreationOptions = z.infer<typeof creationOptionsSchema>;

export const requestOptionsSchema = z.object({
  challenge: z.string(),
  rpId: z.string(),
  userVerification: z.literal('required'),
  timeout: z.int(),
});
export type RequestOptions = z.infer<typeof requestOptionsSchema>;

export const registrationSchema = z.object({
  name: textSchema.trim().min(1).max(MAX_PASSKEY_NAME_LENGTH),
  credential: z.object({
    id: credentialIdSchema,
    response: z.object({ clientDataJSON: encodedDataSchema, attestationObject: encodedDataSchema }),
  }),
});
export type Registration = z.infer<typeof registrationSchema>;

export const authenticationSchema = z.object({
  credential: z.object({
    id: credentialIdSchema,
    response: z.object({
      clientDataJSON: encodedDataSchema,
      authenticatorData: encodedDataSchema,
      signature: encodedDataSchema,
    }),
  }),
});
export type Assertion = z.infer<typeof authenticationSchema>['credential'];

export const passkeySchema = z
  .object({
    id: z.string(),
    name: z.string(),
    createdAt: z.string(),
    lastUsedAt: z.string().nullable(),
  })
  .meta({ id: 'Passkey' });
export type Passkey = z.infer<typeof passkeySchema>;

export const passkeyListSchema = z.object({ passkeys: z.array(passkeySchema) });
