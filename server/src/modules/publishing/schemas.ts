import { z } from 'zod';
import { MAX_FIELDS_PER_COLLECTION, MAX_SEARCH_QUERY_LENGTH } from '../../domain/limits.ts';
import { COLLECTION_COLORS, COLLECTION_ICONS } from '../../domain/model.ts';
import { idSchema, limitEntries, textSchema } from '../../http/schemas.ts';
import { photoSchema } from '../items/schemas.ts';

export const publicationSchema = z.discriminatedUnion('isPublic', [
  z.object({
    isPublic: z.literal(true),
    publicFieldIds: limitEntries(z.array(idSchema), MAX_FIELDS_PER_COLLECTION).describe(
      'Every other field becomes members-only, including one unknown to the caller.',
    ),
  }),
  z.object({ isPublic: z.literal(false) }),
]);
export type Publication = z.infer<typeof publicationSchema>;

export const publicListingQuerySchema = z.object({
  query: textSchema.max(MAX_SEARCH_QUERY_LENGTH).default(''),
  scope: z.enum(['all', 'watched']).default('all'),
  cursor: z.string().max(100).optional(),
});
export type PublicListingQuery = z.input<typeof publicListingQuerySchema>;

const publicCollectionSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    /** Only its beginning. */
    description: z.string(),
    color: z.enum(COLLECTION_COLORS),
    icon: z.enum(COLLECTION_ICONS),
    ownerId: z.string(),
    ownerName: z.string(),
    itemCount: z.int(),
    updatedAt: z.string(),
    coverPhotos: z.array(photoSchema),
  })
  .meta({ id: 'PublicCollection' });

export const publicCollectionPageSchema = z.object({
  collections: z.array(publicCollectionSchema),
  nextCursor: z.string().nullable(),
});
export type PublicCollectionPage = z.infer<typeof publicCollectionPageSchema>;

const viewedCopySchema = z.object({ collectionId: idSchema, cursor: z.string().max(1000) });
export type ViewedCopy = z.infer<typeof viewedCopySchema>;

export const viewedCopyListSchema = z.object({ copies: limitEntries(z.array(viewedCopySchema)) });

export const expiredCopyListSchema = z.object({ collectionIds: z.array(z.string()) });
