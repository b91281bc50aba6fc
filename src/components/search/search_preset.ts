import type { FieldFilter, ItemFilter } from '@/database/queries/item_filter';
import type { SearchPreset } from '@/navigation/route_params';

export function toItemFilter(preset: SearchPreset): ItemFilter {
  const { tags = [], createdRange, fieldValue, fieldRange } = preset;
  const fields: FieldFilter[] = [];
  if (fieldValue) {
    const { fieldId, value } = fieldValue;
    fields.push(value === null ? { fieldId, kind: 'empty' } : { fieldId, kind: 'value', value });
  }
  if (fieldRange) fields.push({ ...fieldRange, kind: 'range' });
  return { tags, needsRestock: false, createdRange, fields };
}
