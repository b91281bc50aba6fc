import { z } from 'zod';
import type { Context } from '../../context.ts';
import type { MailMessage } from '../../integrations/mailer.ts';
import { findInvite, type InviteDetails } from './service.ts';

const payloadSchema = z.object({ inviteId: z.string() });

function buildInviteMail(invite: InviteDetails, publicUrl: string): MailMessage {
  const inviterName = invite.inviterName ?? 'A collector';
  return {
    to: invite.email,
    subject: `${inviterName} shared “${invite.collection.name}” with you`,
    text: [
      `${inviterName} invited you to the collection “${invite.collection.name}” on Vitrine.`,
      `Open the invitation:\n${publicUrl}/invites/${invite.id}`,
      `Sign in as ${invite.email} and you’ll find it under “Shared with me”. ` +
        'You can browse, search and print it.',
      'If you weren’t expecting this, you can ignore this e-mail.',
    ].join('\n\n'),
  };
}

/** A job, so that an SMTP outage delays the mail instead of failing the invite. */
export async function sendInviteMail(context: Context, payload: unknown): Promise<void> {
  const invite = await findInvite(context.database, payloadSchema.parse(payload).inviteId);
  if (!invite || invite.status === 'revoked') return;
  await context.mailer.send(buildInviteMail(invite, context.settings.publicUrl));
}
