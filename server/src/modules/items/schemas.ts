import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import { MAX_ITEMS_PER_COLLECTION, MAX_QUANTITY, MAX_SEARCH_RESULTS } from '../../domain/limits.ts';
import type { Item, ItemSort } from '../../domain/model.ts';
import { idSchema, limitEntries } from '../../http/schemas.ts';

export const photoSchema = z
  .object({
    id: z.string(),
    url: z.string().nullable(),
    thumbnailUrl: z.string().nullable(),
    sourceUrl: z.string().nullable(),
    position: z.int(),
  })
  .meta({ id: 'Photo' });

export const fieldValueSchema = z.union([z.string(), z.number()]);

export const trashStateShape = {
  deletedAt: z.string().nullable(),
  deletionId: z.string().nullable(),
};

export const itemSchema = z
  .object({
    id: z.string(),
    collectionId: z.string(),
    containerId: z.string(),
    name: z.string(),
    description: z.string(),
    qtyHeld: z.int(),
    qtyWanted: z.int(),
    barcode: z.string().nullable(),
    position: z.int(),
    fieldValues: z.record(z.string(), fieldValueSchema),
    tags: z.array(z.string()),
    photos: z.array(photoSchema),
    createdAt: z.string(),
    updatedAt: z.string(),
    updatedBy: z.string().nullable(),
    version: z.int(),
    ...trashStateShape,
  })
  .meta({ id: 'Item' }) satisfies z.ZodType<Item>;

/** These schemas check types only; the validators in domain/ check the content. */
const contentSchema = z
  .object({
    containerId: idSchema,
    name: z.string(),
    description: z.string(),
    qtyHeld: z.number(),
    qtyWanted: z.number(),
    barcode: z.string().nullable(),
    fieldValues: limitEntries(z.record(idSchema, fieldValueSchema.nullable())),
    tags: limitEntries(z.array(z.string())),
  })
  .partial();

export const newItemSchema = contentSchema.extend({
  id: idSchema,
  collectionId: idSchema,
  containerId: idSchema,
  name: z.string(),
  imageUrl: z.string().optional(),
});

export const itemPatchSchema = contentSchema.extend({ version: z.int() });
export const quantitySchema = z.object({ delta: z.int().min(-MAX_QUANTITY).max(MAX_QUANTITY) });
export const deletionQuerySchema = z.object({ deletionId: idSchema.optional() });

export function getDeletionId(query: z.infer<typeof deletionQuerySchema>): string {
  return query.deletionId ?? randomUUID();
}

export const listingQuerySchema = z.object({
  containerId: idSchema.optional().describe('Defaults to the root container'),
  sort: z
    .union([z.enum(['name', 'createdAt', 'updatedAt', 'position']), idSchema])
    .default('name')
    .describe('A property or a field id'),
  direction: z.enum(['ascending', 'descending']).default('ascending'),
  offset: z.coerce.number().int().min(0).max(MAX_ITEMS_PER_COLLECTION).default(0),
  limit: z.coerce.number().int().min(1).max(MAX_SEARCH_RESULTS).default(50),
});

export function getItemSort({
  sort,
  direction,
}: Pick<z.infer<typeof listingQuerySchema>, 'sort' | 'direction'>): ItemSort {
  if (sort === 'position') return { key: sort };
  if (sort === 'name' || sort === 'createdAt' || sort === 'updatedAt')
    return { key: sort, direction };
  return { key: 'field', fieldId: sort, direction };
}

export const itemPageSchema = z.object({ items: z.array(itemSchema), hasMore: z.boolean() });
