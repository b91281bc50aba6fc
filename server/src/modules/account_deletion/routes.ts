import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { getUserId } from '../../http/authentication.ts';
import { noContentSchema } from '../../http/schemas.ts';
import { accountDeletionSummarySchema } from './schemas.ts';
import { deleteAccount, getAccountDeletionSummary } from './service.ts';

export function registerAccountDeletionRoutes(app: App, context: Context): void {
  app.get(
    '/me/deletion-summary',
    {
      config: { policy: 'authenticated' },
      schema: { response: { 200: accountDeletionSummarySchema } },
    },
    (request) => getAccountDeletionSummary(context.database, getUserId(request)),
  );

  app.delete(
    '/me',
    { config: { policy: 'authenticated' }, schema: { response: { 204: noContentSchema } } },
    async (request, reply) => {
      await deleteAccount(context, getUserId(request));
      return reply.status(204).send();
    },
  );
}
