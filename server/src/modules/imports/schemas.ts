import { z } from 'zod';
import { IMPORT_NOTE_CODES } from '../../domain/import_notes.ts';
import { MAX_COLLECTION_NAME_LENGTH } from '../../domain/limits.ts';
import { FIELD_TYPES } from '../../domain/model.ts';
import { exceedsLength } from '../../domain/text.ts';
import { idSchema, textSchema } from '../../http/schemas.ts';
import { columnMappingSchema } from './mapping/column_rule.ts';
import { readOptionsSchema, tableSourceSchema } from './tables/table.ts';

export const IMPORT_STATUSES = ['pending', 'running', 'completed', 'failed', 'cancelled'] as const;

const noteSchema = z
  .object({
    code: z.enum(IMPORT_NOTE_CODES),
    count: z.int(),
    column: z.string(),
    rowNumber: z.int(),
    value: z.string(),
  })
  .meta({ id: 'ImportNote' });

/** The quantities are totals over the file's rows. The containers and fields are the new ones. */
const reportSchema = z
  .object({
    newCount: z.int(),
    changedCount: z.int(),
    unchangedCount: z.int(),
    qtyHeld: z.int(),
    qtyWanted: z.int(),
    containerCount: z.int(),
    fieldCount: z.int(),
    photoCount: z.int(),
    notices: z.array(noteSchema),
  })
  .meta({ id: 'ImportReport' });
export type ImportReport = z.infer<typeof reportSchema>;

const sampleItemSchema = z.object({
  name: z.string(),
  path: z.array(z.string()),
  qtyHeld: z.int(),
  qtyWanted: z.int(),
  tags: z.array(z.string()),
  values: z.array(
    z.object({
      label: z.string(),
      type: z.enum(FIELD_TYPES),
      format: z.string(),
      showInList: z.boolean(),
      value: z.union([z.string(), z.number()]),
    }),
  ),
});
export type SampleItem = z.infer<typeof sampleItemSchema>;

export const importDraftSchema = z
  .object({
    id: idSchema,
    fileName: z.string(),
    collectionName: z.string().describe('The proposed name of a new collection.'),
    source: tableSourceSchema,
    headerRowNumber: z.int(),
    rowCount: z.int(),
    columns: z.array(
      z.object({ title: z.string(), examples: z.array(z.string()), filledCount: z.int() }),
    ),
    columnMapping: columnMappingSchema,
    preview: z.object({
      items: z.array(sampleItemSchema),
      report: reportSchema,
      problems: z.array(noteSchema).describe('The import is refused while any remains.'),
    }),
  })
  .meta({ id: 'ImportDraft' });
export type ImportDraft = z.infer<typeof importDraftSchema>;

export const importStateSchema = z
  .object({
    id: idSchema,
    status: z.enum(IMPORT_STATUSES),
    progress: z.number().describe('From 0 to 1.'),
    collectionId: idSchema.nullable(),
    report: reportSchema.nullable(),
    problem: noteSchema.nullable(),
    message: z.string().nullable().describe('The problem as a sentence.'),
  })
  .meta({ id: 'ImportState' });
export type ImportState = z.infer<typeof importStateSchema>;

export const destinationSchema = z.object({ collectionId: idSchema.optional() });

export const previewRequestSchema = destinationSchema.extend({
  columnMapping: columnMappingSchema.optional(),
  readOptions: readOptionsSchema.optional().describe('Reads the file again; omit columnMapping.'),
});
export type PreviewRequest = z.infer<typeof previewRequestSchema>;

export const commitRequestSchema = destinationSchema.extend({
  columnMapping: columnMappingSchema.optional(),
  collectionName: textSchema
    .trim()
    .min(1)
    .refine((name) => !exceedsLength(name, MAX_COLLECTION_NAME_LENGTH), 'Too long')
    .optional(),
});
export type CommitRequest = z.infer<typeof commitRequestSchema>;
