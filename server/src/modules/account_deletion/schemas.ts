import { z } from 'zod';
import { COLLECTION_COLORS, COLLECTION_ICONS } from '../../domain/model.ts';

export const accountDeletionSummarySchema = z.object({
  ownedCollections: z.array(
    z.object({
      id: z.string(),
      name: z.string(),
      color: z.enum(COLLECTION_COLORS),
      icon: z.enum(COLLECTION_ICONS),
      itemCount: z.int(),
      members: z
        .array(z.object({ displayName: z.string(), email: z.string() }))
        .describe('The members other than the owner, who lose access.'),
    }),
  ),
  sharedCollectionCount: z.int().describe('The collections of other owners, which remain.'),
});
export type AccountDeletionSummary = z.infer<typeof accountDeletionSummarySchema>;
