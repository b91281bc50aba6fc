import type { FastifyBaseLogger } from 'fastify';
import type { Hooks } from './area.ts';
import type { Database } from './database/connection.ts';
import type { Mailer } from './integrations/mailer.ts';
import type { SignInLimits } from './modules/auth/sign_in_codes.ts';
import type { MediaDependencies } from './modules/media.ts';
import type { SharingDependencies } from './modules/sharing.ts';
import type { TransferDependencies } from './modules/transfer.ts';

export interface Settings {
  /** The origin that users reach, without a trailing slash. */
  publicUrl: string;
  appSecret: string;
  storageDirectory: string;
  logLevel: string;
  /** Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustedProxies?: string;
  signInLimits: SignInLimits;
}

export interface CoreDependencies {
  database: Database;
  mailer: Mailer;
  settings: Settings;
}

/** What an entry point constructs and hands to `buildApp`. */
export type Dependencies = CoreDependencies &
  MediaDependencies &
  SharingDependencies &
  TransferDependencies;

/** The first parameter of every service function. */
export interface Context extends Dependencies {
  hooks: Hooks[];
  logger: FastifyBaseLogger;
}
