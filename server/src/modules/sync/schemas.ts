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
