import { formatFieldValue } from '@domain/formats';
import type { Field, Item } from '@domain/model';
import type { NumberSeparators } from '@domain/numbers';

const MAX_PATH_NAMES = 6;

export interface ListValue {
  fieldId: string;
  label: string;
  text: string;
}

/** The formatted values of the show-in-list fields for which `item` has a value. */
export function getListValues(
  item: Pick<Item, 'fieldValues'>,
  fields: readonly Field[],
  separators: NumberSeparators,
): ListValue[] {
  return fields.flatMap((field) => {
    const value = item.fieldValues[field.id];
    if (!field.showInList || value === undefined) return [];
    const text = formatFieldValue(field, value, separators).replace(/\s*\n\s*/g, ' ');
    return [{ fieldId: field.id, label: field.label, text }];
  });
}

export function joinListValues(values: readonly ListValue[]): string {
  return values.map(({ label, text }) => `${label} ${text}`).join(' · ');
}

/** `path` excludes the root container, so an empty path reads as `collectionName`. */
export function formatPath(path: readonly { name: string }[], collectionName: string): string {
  if (path.length === 0) return collectionName;
  const names = path.slice(-MAX_PATH_NAMES).map(({ name }) => name);
  return (path.length > MAX_PATH_NAMES ? ['…', ...names] : names).join(' › ');
}
