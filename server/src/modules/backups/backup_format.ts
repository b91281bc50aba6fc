import { z } from 'zod';
import { MAX_FIELDS_PER_COLLECTION } from '../../domain/limits.ts';
import { COLLECTION_COLORS, COLLECTION_ICONS, FIELD_TYPES } from '../../domain/model.ts';
import { MAX_PHOTOS_PER_ITEM } from '../../domain/photos.ts';
import { textSchema } from '../../http/schemas.ts';

/** The backup format that docs/backup_format.md describes. Every release reads all earlier versions. */

export const BACKUP_FORMAT = 'vitrine-backup';
export const BACKUP_VERSION = 1;
export const BACKUP_DOCUMENT_NAME = 'backup.json';

const referenceSchema = z.string().min(1).max(64);
const timestampSchema = z.iso.datetime().refine((text) => !text.startsWith('0000'));

export const backupFieldSchema = z.object({
  id: referenceSchema,
  label: textSchema,
  type: z.enum(FIELD_TYPES),
  mandatory: z.boolean(),
  showInList: z.boolean(),
  searchable: z.boolean(),
  isMembersOnly: z.boolean(),
  format: textSchema,
});

/** Everything but `items`. Arrays are in user-defined order, and `null` refers to the root container. */
export const backupHeaderSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.literal(BACKUP_VERSION),
  exportedAt: timestampSchema,
  collection: z.object({
    name: textSchema,
    description: textSchema,
    levelLabels: z.array(textSchema),
    color: z.enum(COLLECTION_COLORS),
    icon: z.enum(COLLECTION_ICONS),
  }),
  fields: z.array(backupFieldSchema).max(MAX_FIELDS_PER_COLLECTION),
  containers: z.array(
    z.object({ id: referenceSchema, parentId: referenceSchema.nullable(), name: textSchema }),
  ),
  itemCount: z.int(),
});
export type BackupHeader = z.infer<typeof backupHeaderSchema>;

export const backupItemSchema = z.object({
  containerId: referenceSchema.nullable(),
  name: textSchema,
  description: textSchema,
  qtyHeld: z.int(),
  qtyWanted: z.int(),
  barcode: textSchema.nullable(),
  fieldValues: z.record(referenceSchema, z.union([textSchema, z.number()])),
  tags: z.array(textSchema),
  photos: z
    .array(z.union([z.object({ file: z.string() }), z.object({ url: textSchema })]))
    .max(MAX_PHOTOS_PER_ITEM),
  createdAt: timestampSchema,
  updatedAt: timestampSchema,
});
export type BackupItem = z.infer<typeof backupItemSchema>;
