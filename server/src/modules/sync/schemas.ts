import { z } from 'zod';

export const writeHeadersSchema = z.looseObject({
  'idempotency-key': z.string().min(1).max(200).optional(),
  'sync-epoch': z.string().max(200).optional(),
});

export const acknowledgementSchema = z.object({
  revision: z.int(),
  previousVersion: z.int().optional(),
  version: z.int().optional(),
  itemVersions: z
    .array(z.object({ id: z.string(), previousVersion: z.int(), version: z.int() }))
    .optional(),
  conflictItemIds: z.array(z.string()).optional(),
});

/** The entity with the acknowledgement, or the acknowledgement alone for a replay. */
export function createWriteResponseSchema<Shape extends z.ZodRawShape>(
  entitySchema: z.ZodObject<Shape>,
) {
  return z.union([entitySchema.extend(acknowledgementSchema.shape), acknowledgementSchema]);
}

/** The part of a route's schema that every write shares. */
export const writeSchema = {
  headers: writeHeadersSchema,
  response: { 200: acknowledgementSchema },
};

export function createEntityWriteSchema<Shape extends z.ZodRawShape>(
  entitySchema: z.ZodObject<Shape>,
) {
  return { ...writeSchema, response: { 200: createWriteResponseSchema(entitySchema) } };
}
