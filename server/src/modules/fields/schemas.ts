import { z } from 'zod';
import { type Field, FIELD_TYPES } from '../../domain/model.ts';
import { idSchema } from '../../http/schemas.ts';

const propertiesSchema = z.object({
  label: z.string(),
  type: z.enum(FIELD_TYPES),
  mandatory: z.boolean(),
  showInList: z.boolean(),
  searchable: z.boolean(),
  format: z.string(),
});

export const fieldSchema = propertiesSchema
  .extend({
    id: z.string(),
    collectionId: z.string(),
    position: z.int(),
    isMembersOnly: z.boolean(),
  })
  .meta({ id: 'Field' }) satisfies z.ZodType<Field>;

export const fieldPatchSchema = propertiesSchema.partial();

export const newFieldSchema = fieldPatchSchema
  .required({ label: true, type: true })
  .extend({ id: idSchema, collectionId: idSchema });
