import type { ColumnRule } from '@/api/imports';
import { FIELD_TYPE_DETAILS } from '@/components/field_editor/field_types';

export const TARGET_LABELS: Record<ColumnRule['target'], string> = {
  name: 'Name',
  description: 'Description',
  field: 'Field',
  container: 'Container',
  tags: 'Tags',
  quantityHeld: 'Quantity held',
  quantityWanted: 'Quantity wanted',
  status: 'Held or wanted',
  barcode: 'Barcode',
  imageUrl: 'Picture link',
  skip: 'Skip',
};

export const DATE_ORDER_OPTIONS = [
  { value: 'dayFirst', label: 'Day first' },
  { value: 'monthFirst', label: 'Month first' },
] as const;

export const DECIMAL_MARK_OPTIONS = [
  { value: '.', label: '1,234.50' },
  { value: ',', label: '1.234,50' },
] as const;

/** What a column becomes, such as "Number field". */
export function describeTarget({ target, fieldType }: ColumnRule): string {
  if (target === 'skip') return 'Skipped';
  return target === 'field'
    ? `${FIELD_TYPE_DETAILS[fieldType].label} field`
    : TARGET_LABELS[target];
}
