import { z } from 'zod';
import { type Collection, COLLECTION_COLORS, COLLECTION_ICONS, ROLES } from '../../domain/model.ts';
import { idSchema, limitEntries } from '../../http/schemas.ts';

const propertiesSchema = z.object({
  name: z.string(),
  description: z.string(),
  levelLabels: limitEntries(z.array(z.string())),
  color: z.enum(COLLECTION_COLORS),
  icon: z.enum(COLLECTION_ICONS),
});

export const roleSchema = z.enum(ROLES);

export const collectionSchema = propertiesSchema
  .extend({
    id: z.string(),
    levelLabels: z.array(z.string()),
    ownerId: z.string(),
    ownerName: z.string(),
    isPublic: z.boolean(),
    isWatched: z.boolean(),
    updatedAt: z.string(),
  })
  .meta({ id: 'Collection' }) satisfies z.ZodType<Collection>;

export const collectionListSchema = z.object({
  collections: z.array(
    collectionSchema.extend({ role: roleSchema, revision: z.int(), itemCount: z.int() }),
  ),
  epoch: z.string(),
});

export const newCollectionSchema = propertiesSchema
  .partial()
  .extend({ id: idSchema, name: z.string(), isPublic: z.boolean().optional() });

/** Strict, so that `isPublic` is refused instead of ignored; publishing has its own route. */
export const collectionPatchSchema = propertiesSchema.partial().strict();

export const watchSchema = z.object({ isWatched: z.boolean() });
