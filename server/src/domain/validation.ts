/** Each validator returns all issues of its input, and skips the properties that are absent. */

import { isCalendarDate } from './dates.ts';
import { isValidFormat } from './formats.ts';
import { hasValue } from './item_edits.ts';
import * as limits from './limits.ts';
import type {
  BulkAction,
  Collection,
  Container,
  Field,
  FieldValue,
  FieldValueChanges,
  ItemContent,
  ItemPatch,
} from './model.ts';
import { isValidNumber } from './numbers.ts';
import { normalizeTag, normalizeTags } from './tags.ts';
import {
  checkCount,
  checkRequiredText,
  checkText,
  type ValidationIssue,
} from './validation_issue.ts';

export type FieldRule = Pick<Field, 'id' | 'type' | 'mandatory'>;

export function validateCollection(
  collection: Partial<Pick<Collection, 'name' | 'description' | 'levelLabels'>>,
): ValidationIssue[] {
  const levelLabels = collection.levelLabels ?? [];
  return [
    ...checkRequiredText('name', collection.name, limits.MAX_COLLECTION_NAME_LENGTH),
    ...checkText('description', collection.description, limits.MAX_DESCRIPTION_LENGTH),
    ...checkCount('levelLabels', levelLabels.length, limits.MAX_LEVEL_LABELS),
    ...levelLabels.flatMap((label, index) =>
      checkRequiredText(`levelLabels.${index}`, label, limits.MAX_LEVEL_LABEL_LENGTH),
    ),
  ];
}

export function validateContainer(container: Partial<Pick<Container, 'name'>>): ValidationIssue[] {
  return checkRequiredText('name', container.name, limits.MAX_CONTAINER_NAME_LENGTH);
}

export function validateField(
  field: Pick<Field, 'type'> & Partial<Pick<Field, 'label' | 'format'>>,
): ValidationIssue[] {
  const issues = [
    ...checkRequiredText('label', field.label, limits.MAX_FIELD_LABEL_LENGTH),
    ...checkText('format', field.format, limits.MAX_FORMAT_LENGTH),
  ];
  if (!isValidFormat(field.type, field.format ?? '')) {
    issues.push({ path: 'format', code: 'invalid_format' });
  }
  return issues;
}

export function validateTag(tag: string, path = 'name'): ValidationIssue[] {
  return checkRequiredText(path, normalizeTag(tag), limits.MAX_TAG_LENGTH);
}

function validateTags(tags: readonly string[] = []): ValidationIssue[] {
  const names = normalizeTags(tags);
  return [
    ...checkCount('tags', names.length, limits.MAX_TAGS_PER_ITEM),
    ...names.flatMap((name) => checkText('tags', name, limits.MAX_TAG_LENGTH)),
  ];
}

export function validateFieldValue(
  field: FieldRule,
  value: FieldValue | null | undefined,
): ValidationIssue[] {
  const path = `fieldValues.${field.id}`;
  if (!hasValue(value)) return field.mandatory ? [{ path, code: 'required' }] : [];
  switch (field.type) {
    case 'number':
      return typeof value === 'number' && isValidNumber(value)
        ? []
        : [{ path, code: 'invalid_number' }];
    case 'date':
      return typeof value === 'string' && isCalendarDate(value)
        ? []
        : [{ path, code: 'invalid_date' }];
    case 'string':
      return typeof value === 'string'
        ? checkText(path, value, limits.MAX_STRING_VALUE_LENGTH)
        : [{ path, code: 'invalid_text' }];
  }
}

function checkKnownFields(
  values: FieldValueChanges,
  fields: readonly FieldRule[],
): ValidationIssue[] {
  return Object.keys(values)
    .filter((fieldId) => hasValue(values[fieldId]) && !fields.some(({ id }) => id === fieldId))
    .map((fieldId) => ({ path: `fieldValues.${fieldId}`, code: 'unknown_field' }));
}

function checkQuantity(path: string, quantity: number | undefined): ValidationIssue[] {
  if (quantity === undefined) return [];
  const isValid = Number.isInteger(quantity) && quantity >= 0 && quantity <= limits.MAX_QUANTITY;
  return isValid ? [] : [{ path, code: 'invalid_quantity' }];
}

function checkImageUrl(url: string | undefined): ValidationIssue[] {
  if (url === undefined) return [];
  if (!/^https?:\/\/\S+$/i.test(url)) return [{ path: 'imageUrl', code: 'invalid_url' }];
  return checkText('imageUrl', url, limits.MAX_URL_LENGTH);
}

function checkItemProperties(patch: ItemPatch, fields: readonly FieldRule[]): ValidationIssue[] {
  return [
    ...checkRequiredText('name', patch.name, limits.MAX_ITEM_NAME_LENGTH),
    ...checkText('description', patch.description, limits.MAX_DESCRIPTION_LENGTH),
    ...checkQuantity('qtyHeld', patch.qtyHeld),
    ...checkQuantity('qtyWanted', patch.qtyWanted),
    ...checkText('barcode', patch.barcode, limits.MAX_BARCODE_LENGTH),
    ...validateTags(patch.tags),
    ...checkKnownFields(patch.fieldValues ?? {}, fields),
  ];
}

/** Validates a new item, or the whole content of an editor. Every mandatory field needs a value. */
export function validateItem(
  item: ItemPatch & { imageUrl?: string },
  fields: readonly FieldRule[],
): ValidationIssue[] {
  return [
    ...checkItemProperties(item, fields),
    ...checkImageUrl(item.imageUrl),
    ...fields.flatMap((field) => validateFieldValue(field, item.fieldValues?.[field.id])),
  ];
}

/**
 * Validates an edit of `item`. A mandatory field that was added later must now get a value, unless
 * the patch only moves the item.
 */
export function validateItemPatch(
  item: Pick<ItemContent, 'fieldValues'>,
  patch: ItemPatch,
  fields: readonly FieldRule[],
): ValidationIssue[] {
  if (Object.keys(patch).every((property) => property === 'containerId')) return [];
  const values = { ...item.fieldValues, ...patch.fieldValues };
  return [
    ...checkItemProperties(patch, fields),
    ...fields.flatMap((field) => validateFieldValue(field, values[field.id])),
  ];
}

/** Validates the action alone: the other mandatory fields of the selected items do not block it. */
export function validateBulkAction(
  action: BulkAction,
  fields: readonly FieldRule[],
): ValidationIssue[] {
  if (action.type === 'addTags') return validateTags(action.tags);
  if (action.type !== 'setField') return [];
  const field = fields.find(({ id }) => id === action.fieldId);
  if (!field) return [{ path: `fieldValues.${action.fieldId}`, code: 'unknown_field' }];
  return validateFieldValue(field, action.value);
}
