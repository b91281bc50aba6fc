import { z } from 'zod';
import { emailSchema, idSchema } from '../../http/schemas.ts';

const inviteSchema = z
  .object({ id: z.string(), email: z.string(), createdAt: z.string() })
  .meta({ id: 'Invite' });
export type PendingInvite = z.infer<typeof inviteSchema>;

export const inviteListSchema = z.object({ invites: z.array(inviteSchema) });
export const newInviteSchema = z.object({ email: emailSchema });
export const inviteParamsSchema = z.object({ id: idSchema, inviteId: idSchema });
export const acceptedInviteSchema = z.object({ collectionId: z.string() });
