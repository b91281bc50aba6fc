import type { App } from '../../area.ts';
import type { Context } from '../../context.ts';
import { requireFound } from '../../http/api_error.ts';
import { idParamsSchema } from '../../http/schemas.ts';
import { acceptInvite } from '../../modules/invites/acceptance.ts';
import { findInvite } from '../../modules/invites/service.ts';
import { getAppUrl, getCollectionPath } from '../paths.ts';
import { sendPage } from '../rendering.ts';
import { PAGE_CONFIG } from '../session.ts';

/** Where an invitation link leads when the app is not installed. */
export function registerInvitePage(app: App, context: Context): void {
  app.get(
    '/invites/:id',
    { config: PAGE_CONFIG, schema: { params: idParamsSchema } },
    async ({ params: { id }, session }, reply) => {
      const invite = requireFound(await findInvite(context.database, id), `Invite ${id}`);
      if (invite.status === 'revoked') {
        return sendPage(reply.status(410), 'message', {
          title: 'This invitation was withdrawn',
          message: 'Ask the person who invited you for a new one.',
          iconName: 'email-remove-outline',
        });
      }
      if (session?.user.email === invite.email) {
        const { collectionId } = await acceptInvite(context, session.user, id);
        return reply.redirect(getCollectionPath(collectionId));
      }
      return sendPage(reply, 'invite', {
        title: 'You are invited',
        collection: invite.collection,
        inviterName: invite.inviterName,
        appUrl: getAppUrl(`/invites/${id}`),
      });
    },
  );
}
