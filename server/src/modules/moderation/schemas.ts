import { z } from 'zod';
import { MAX_REPORT_COMMENT_LENGTH, REPORT_REASONS } from '../../domain/sharing.ts';
import { idSchema, textSchema } from '../../http/schemas.ts';

export const reportSchema = z.object({
  reason: z.enum(REPORT_REASONS),
  comment: textSchema.trim().max(MAX_REPORT_COMMENT_LENGTH).default(''),
});
export type Report = z.infer<typeof reportSchema>;

export const ownerParamsSchema = z.object({ ownerId: idSchema });

const hiddenOwnerSchema = z.object({ id: z.string(), displayName: z.string() });
export type HiddenOwner = z.infer<typeof hiddenOwnerSchema>;
export const hiddenOwnerListSchema = z.object({ owners: z.array(hiddenOwnerSchema) });
