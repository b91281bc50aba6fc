import { listEnteredTags, type TagEntry } from '@/components/field_values/tag_entry';
import type { PhotoEdits } from '@/hooks/photo_edits';
import { stripBarcodeSeparators } from '@domain/barcodes';
import { isCalendarDate } from '@domain/dates';
import { formatFieldInput, type InputLocale, parseFieldInput } from '@domain/field_input';
import { diffItemContent, mergeFieldValues } from '@domain/item_edits';
import type { Field, FieldValue, ItemContent, ItemPatch } from '@domain/model';

/** The state of the editor's inputs. Each key is the `path` of its validation issues. */
export interface ContentFormValues {
  containerId: string;
  name: string;
  description: string;
  /** The typed text, by field id. */
  fieldValues: Record<string, string>;
  tags: TagEntry;
  qtyHeld: number;
  qtyWanted: number;
  barcode: string;
}

export interface ItemFormValues extends ContentFormValues {
  photoEdits: PhotoEdits;
}

export interface FormContext {
  fields: readonly Pick<Field, 'id' | 'type' | 'mandatory'>[];
  locale: InputLocale;
}

/** A draft or a rejected change can hold text that is not a date. It is shown as it was typed. */
function toInputText(
  type: Field['type'],
  value: FieldValue | undefined,
  locale: InputLocale,
): string {
  const isUnparsedText = typeof value === 'string' && !isCalendarDate(value);
  return isUnparsedText ? value : formatFieldInput(type, value, locale);
}

export function toFormValues(
  content: ItemContent,
  { fields, locale }: FormContext,
): ContentFormValues {
  return {
    containerId: content.containerId,
    name: content.name,
    description: content.description,
    fieldValues: Object.fromEntries(
      fields.map(({ id, type }) => [id, toInputText(type, content.fieldValues[id], locale)]),
    ),
    tags: { tags: content.tags, text: '' },
    qtyHeld: content.qtyHeld,
    qtyWanted: content.qtyWanted,
    barcode: content.barcode ?? '',
  };
}

/** Text that does not parse stays in the result, for `validateItem` to report. */
export function toItemContent(
  values: ContentFormValues,
  { fields, locale }: FormContext,
): ItemContent {
  const parsedValues = fields.map(({ id, type }) => [
    id,
    parseFieldInput(type, values.fieldValues[id] ?? '', locale),
  ]);
  return {
    containerId: values.containerId,
    name: values.name.trim(),
    description: values.description.trim(),
    fieldValues: mergeFieldValues({}, Object.fromEntries(parsedValues)),
    tags: listEnteredTags(values.tags),
    qtyHeld: values.qtyHeld,
    qtyWanted: values.qtyWanted,
    barcode: stripBarcodeSeparators(values.barcode) || null,
  };
}

/**
 * The properties in which `content` differs from `base`. Both pass through the form's conversion,
 * so trimming and parsing never put an untouched input into the patch.
 */
export function getEditedProperties(
  base: ItemContent,
  content: ItemContent,
  context: FormContext,
): ItemPatch {
  const normalize = (source: ItemContent): ItemContent =>
    toItemContent(toFormValues(source, context), context);
  return diffItemContent(normalize(base), normalize(content));
}
