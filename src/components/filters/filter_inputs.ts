import type { FieldFilter } from '@/database/queries/item_filter';
import { formatFieldInput, type InputLocale, parseFieldInput } from '@domain/field_input';
import type { Field, FieldValue } from '@domain/model';
import { validateFieldValue } from '@domain/validation';
import { describeIssue } from '@domain/validation_issue';

type FilteredField = Pick<Field, 'id' | 'type'>;
export type FilterInputName = 'text' | 'minimum' | 'maximum';

/** What the user typed for one field. `kind` decides which of the texts count. */
export type FilterInputs = Record<FilterInputName, string> & { kind: FieldFilter['kind'] };

export interface ParsedFilterInputs {
  /** `null` when the inputs are blank or invalid. */
  filter: FieldFilter | null;
  errors?: Partial<Record<FilterInputName, string>>;
}

export function toFilterInputs(
  { type }: FilteredField,
  filter: FieldFilter | undefined,
  locale: InputLocale,
): FilterInputs {
  const format = (value?: FieldValue): string => formatFieldInput(type, value, locale);
  const kind = filter?.kind ?? (type === 'string' ? 'contains' : 'range');
  const inputs = { kind, text: '', minimum: '', maximum: '' };
  if (filter?.kind === 'value') return { ...inputs, text: format(filter.value) };
  if (filter?.kind === 'contains') return { ...inputs, text: filter.text };
  if (filter?.kind !== 'range') return inputs;
  return { ...inputs, minimum: format(filter.minimum), maximum: format(filter.maximum) };
}

export function parseFilterInputs(
  field: FilteredField,
  inputs: FilterInputs,
  locale: InputLocale,
): ParsedFilterInputs {
  const fieldId = field.id;
  const parse = (name: FilterInputName): FieldValue | undefined =>
    parseFieldInput(field.type, inputs[name], locale) ?? undefined;
  const findError = (value?: FieldValue): string | undefined =>
    validateFieldValue({ ...field, mandatory: false }, value).map(describeIssue)[0];

  if (inputs.kind === 'empty') return { filter: { fieldId, kind: 'empty' } };

  if (inputs.kind === 'range') {
    const minimum = parse('minimum');
    const maximum = parse('maximum');
    const errors = { minimum: findError(minimum), maximum: findError(maximum) };
    if (errors.minimum || errors.maximum) return { filter: null, errors };
    if (minimum === undefined && maximum === undefined) return { filter: null };
    if (minimum !== undefined && maximum !== undefined && minimum > maximum) {
      return { filter: null, errors: { maximum: 'This comes before “From”' } };
    }
    return { filter: { fieldId, kind: 'range', minimum, maximum } };
  }

  const value = parse('text');
  if (value === undefined) return { filter: null };
  const error = findError(value);
  if (error) return { filter: null, errors: { text: error } };
  return inputs.kind === 'value'
    ? { filter: { fieldId, kind: 'value', value } }
    : { filter: { fieldId, kind: 'contains', text: String(value) } };
}
