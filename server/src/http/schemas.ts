import { z } from 'zod';
import { ERROR_STATUSES, type ErrorCode } from '../domain/error_codes.ts';
import { isStorableText } from '../domain/text.ts';

const MAX_EMAIL_LENGTH = 254;

/** Lowercase, because ids are also compared as strings and used as JSON keys. */
export const idSchema = z.guid().lowercase();
export const idParamsSchema = z.object({ id: idSchema });
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(MAX_EMAIL_LENGTH)
  .check(z.email({ pattern: z.regexes.html5Email }));
export const noContentSchema = z.undefined().describe('No content');

export const textSchema = z
  .string()
  .refine(isStorableText, 'Must not contain a NUL character or an unpaired surrogate');

/** A query parameter that may be repeated. */
export const textListSchema = z
  .union([textSchema, z.array(textSchema)])
  .transform((value) => [value].flat());

export const reorderSchema = z.object({ afterId: idSchema.nullable() });

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR_STATUSES) as ErrorCode[]),
    message: z.string(),
    details: z.record(z.string(), z.unknown()).optional(),
  })
  .meta({ id: 'Error' });

/**
 * Refuses an array or a record of more than `maxCount` entries without examining them. Zod's own
 * `max` first collects an issue for every invalid entry, of which one body can hold millions.
 */
export function limitEntries<Schema extends z.ZodType>(schema: Schema, maxCount = 1000) {
  return z.preprocess((value: z.input<Schema>, context) => {
    const { length } =
      Array.isArray(value) || typeof value === 'string' ? value : Object.keys(value ?? {});
    if (length > maxCount) context.addIssue(`Must have at most ${maxCount} entries`);
    return value;
  }, schema);
}
