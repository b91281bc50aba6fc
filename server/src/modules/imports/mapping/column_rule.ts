import { z } from 'zod';

import { MAX_FIELD_LABEL_LENGTH, MAX_FORMAT_LENGTH } from '../../../domain/limits.ts';
import { FIELD_TYPES } from '../../../domain/model.ts';
import { MAX_IMPORT_COLUMNS } from '../../../domain/transfer_limits.ts';
import { textSchema } from '../../../http/schemas.ts';
import { DATE_ORDERS } from '../cells/date_cell.ts';
import { DECIMAL_MARKS } from '../cells/number_cell.ts';
import { STATUS_MEANINGS } from '../cells/quantity_cell.ts';
import { LIST_SEPARATORS, MAX_DISTINCT_VALUES } from './column_profile.ts';

export const COLUMN_TARGETS = [
  'name',
  'description',
  'container',
  'quantityHeld',
  'quantityWanted',
  'status',
  'tags',
  'barcode',
  'imageUrl',
  'field',
  'skip',
] as const;
export type ColumnTarget = (typeof COLUMN_TARGETS)[number];

/** Every property is proposed for every column, so a client can change `target` alone. */
export const columnRuleSchema = z.object({
  target: z.enum(COLUMN_TARGETS),
  label: textSchema
    .max(MAX_FIELD_LABEL_LENGTH * 2)
    .describe('The field to fill, created unless the collection has one of this label.'),
  fieldType: z.enum(FIELD_TYPES),
  format: textSchema.max(MAX_FORMAT_LENGTH),
  showInList: z.boolean(),
  decimalMark: z.enum(DECIMAL_MARKS).nullable().describe('null until an ambiguity is resolved.'),
  dateOrder: z.enum(DATE_ORDERS).nullable().describe('null until an ambiguity is resolved.'),
  separator: z.enum(LIST_SEPARATORS).nullable().describe('Splits tags, or a container path.'),
  level: z
    .int()
    .min(0)
    .max(MAX_IMPORT_COLUMNS)
    .describe('Orders container columns, outermost first.'),
  statuses: z
    .array(z.object({ value: textSchema, meaning: z.enum(STATUS_MEANINGS) }))
    .max(MAX_DISTINCT_VALUES),
  isKey: z.boolean().describe('Whether rows are matched to existing items on this column.'),
});
export type ColumnRule = z.infer<typeof columnRuleSchema>;

/** One rule per column of the file, in the file's order. */
export const columnMappingSchema = z.array(columnRuleSchema).max(MAX_IMPORT_COLUMNS);
export type ColumnMapping = ColumnRule[];

/** A status column also becomes a text field, because `read` and `lent` both mean held. */
export function isFieldRule(rule: Pick<ColumnRule, 'target'>): boolean {
  return rule.target === 'field' || rule.target === 'status';
}
