import { createPrivateKey } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { z } from 'zod';
import { parseEnvironment, serverEnvironmentSchema } from '../config.ts';
import type { CoreDependencies } from '../context.ts';
import {
  type AppIdentities,
  listPasskeyOrigins,
} from '../modules/app_association/app_identities.ts';
import type { SharingDependencies } from '../modules/sharing.ts';
import { createApnsTransport } from './push/apns_transport.ts';
import { createFcmTransport } from './push/fcm_transport.ts';
import type { PushTransport } from './push/push_transport.ts';

/** A variable that holds a file's path, and whose value becomes `parse` of the file's text. */
function defineFileVariable<Value>(
  description: string,
  parse: (text: string) => Value,
): z.ZodType<Value, string> {
  return z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path, 'utf8'));
    } catch {
      // The cause can quote the file, which holds a private key.
      context.addIssue(`must be the path of a readable ${description}`);
      return z.NEVER;
    }
  });
}

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string().transform((pem) => createPrivateKey(pem)),
  token_uri: z.url(),
});

const operatorSchema = z.object({
  MAIL_FROM: serverEnvironmentSchema.shape.MAIL_FROM,
  OPERATOR_EMAIL: z.email().optional(),
});
const iosSchema = z.object({ APPLE_TEAM_ID: z.string().length(10), IOS_BUNDLE_ID: z.string() });
const apnsSchema = z.object({
  APNS_KEY_ID: z.string().length(10),
  APNS_KEY_FILE: defineFileVariable('.p8 key', createPrivateKey),
});
const androidSchema = z.object({
  ANDROID_PACKAGE_NAME: z.string(),
  ANDROID_CERTIFICATE_FINGERPRINTS: z
    .string()
    .transform((list) => list.toUpperCase().split(/\s*,\s*/))
    .pipe(z.array(z.string().regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be a SHA-256'))),
});
const fcmSchema = z.object({
  FCM_SERVICE_ACCOUNT_FILE: defineFileVariable('service account JSON key', (text) =>
    serviceAccountSchema.parse(JSON.parse(text)),
  ),
});

/** A group of variables is optional as a whole: setting one of them requires all. */
function parseGroup<Schema extends z.ZodObject>(
  schema: Schema,
  environment: NodeJS.ProcessEnv,
): z.output<Schema> | undefined {
  const isConfigured = Object.keys(schema.shape).some((name) => environment[name]);
  return isConfigured ? parseEnvironment(schema, environment) : undefined;
}

function parseAppIdentities(environment: NodeJS.ProcessEnv): AppIdentities {
  const ios = parseGroup(iosSchema, environment);
  const android = parseGroup(androidSchema, environment);
  return {
    ios: ios && { teamId: ios.APPLE_TEAM_ID, bundleId: ios.IOS_BUNDLE_ID },
    android: android && {
      packageName: android.ANDROID_PACKAGE_NAME,
      certificateFingerprints: android.ANDROID_CERTIFICATE_FINGERPRINTS,
    },
  };
}

function createIosTransport(environment: NodeJS.ProcessEnv): PushTransport | undefined {
  const apns = parseGroup(apnsSchema, environment);
  if (!apns) return undefined;
  const ios = parseEnvironment(iosSchema, environment);
  return createApnsTransport({
    teamId: ios.APPLE_TEAM_ID,
    bundleId: ios.IOS_BUNDLE_ID,
    keyId: apns.APNS_KEY_ID,
    privateKey: apns.APNS_KEY_FILE,
    productionUrl: 'https://api.push.apple.com',
    sandboxUrl: 'https://api.sandbox.push.apple.com',
  });
}

function createAndroidTransport(environment: NodeJS.ProcessEnv): PushTransport | undefined {
  const account = parseGroup(fcmSchema, environment)?.FCM_SERVICE_ACCOUNT_FILE;
  if (!account) return undefined;
  return createFcmTransport({
    projectId: account.project_id,
    clientEmail: account.client_email,
    privateKey: account.private_key,
    tokenUrl: account.token_uri,
    apiUrl: 'https://fcm.googleapis.com',
  });
}

export function createSharingIntegrations(
  environment: NodeJS.ProcessEnv,
  { settings }: Pick<CoreDependencies, 'settings'>,
): SharingDependencies {
  const { OPERATOR_EMAIL, MAIL_FROM } = parseEnvironment(operatorSchema, environment);
  const appIdentities = parseAppIdentities(environment);
  return {
    operatorEmail: OPERATOR_EMAIL ?? /<(.+)>/.exec(MAIL_FROM)?.[1] ?? MAIL_FROM,
    appIdentities,
    relyingParty: {
      id: new URL(settings.publicUrl).hostname,
      origins: listPasskeyOrigins(settings.publicUrl, appIdentities),
    },
    pushTransports: {
      ios: createIosTransport(environment),
      android: createAndroidTransport(environment),
    },
  };
}
