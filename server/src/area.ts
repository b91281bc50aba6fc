import type {
  FastifyBaseLogger,
  FastifyInstance,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type { ZodTypeProvider } from 'fastify-type-provider-zod';
import type { TaskList } from 'graphile-worker';
import type { Context } from './context.ts';
import type { Executor } from './database/connection.ts';
import type { User } from './modules/auth/sessions.ts';
import type { Write } from './modules/sync/write.ts';

export type App = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Events of the catalogue that other areas react to. */
export interface Hooks {
  onSignIn?: (context: Context, user: User) => Promise<void>;
  /** Before `GET /collections` reads the user's memberships. */
  onListCollections?: (context: Context, user: User) => Promise<void>;
  /** Inside a write that changed at least one item, before its commit. */
  onItemsChanged?: (context: Context, write: Write) => Promise<void>;
  /** Inside the deleting transaction, while the collection's rows still exist. */
  onCollectionDelete?: (
    context: Context,
    transaction: Executor,
    collectionId: string,
  ) => Promise<void>;
}

/** A group of features. Its routes get a Fastify scope of their own. */
export interface Area {
  registerRoutes: (app: App, context: Context) => void | Promise<void>;
  hooks?: Hooks;
  createTasks?: (context: Context) => TaskList;
  /** Lines in graphile-worker's crontab format. */
  crontab?: string[];
}
