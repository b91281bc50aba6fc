import { z } from 'zod';
import type { Container } from '../../domain/model.ts';
import { idSchema } from '../../http/schemas.ts';
import { deletionQuerySchema, trashStateShape } from '../items/schemas.ts';

export const containerSchema = z
  .object({
    id: z.string(),
    collectionId: z.string(),
    parentId: z.string().nullable(),
    name: z.string(),
    position: z.int(),
    ...trashStateShape,
  })
  .meta({ id: 'Container' }) satisfies z.ZodType<Container>;

export const newContainerSchema = z.object({
  id: idSchema,
  collectionId: idSchema,
  parentId: idSchema.nullish().describe('Defaults to the root container'),
  name: z.string(),
});

export const containerPatchSchema = z.object({ parentId: idSchema, name: z.string() }).partial();

export const containerDeletionQuerySchema = deletionQuerySchema.extend({
  seenRevision: z.coerce.number().int().min(0).optional(),
});
