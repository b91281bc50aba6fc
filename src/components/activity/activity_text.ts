import type { Activity, ActivityValue, PropertyChange } from '@domain/activity';
import { isCalendarDate } from '@domain/dates';
import { formatCount, formatFieldValue } from '@domain/formats';
import type { Field } from '@domain/model';
import type { NumberSeparators } from '@domain/numbers';
import { removeTags } from '@domain/tags';
import { exceedsLength, truncateText } from '@domain/text';

/** Follows the author's name: `added` `20 Francs Rooster`. */
export interface ActivitySentence {
  action: string;
  subject: string;
}

export interface ChangeText {
  label: string;
  /** `null` when the property had no value, or when it differed between the items. */
  oldText: string | null;
  newText: string | null;
}

const MAX_VALUE_LENGTH = 80;

const ACTIONS: Record<Activity['kind'], string> = {
  'collection.create': 'created the collection',
  'collection.update': 'edited the collection',
  'field.create': 'added the field',
  'field.update': 'edited the field',
  'field.delete': 'deleted the field',
  'container.create': 'added the container',
  'container.update': 'edited the container',
  'container.delete': 'deleted the container',
  'item.create': 'added',
  'item.update': 'edited',
  'item.delete': 'deleted',
  'items.edit': 'edited',
  'items.delete': 'deleted',
  'items.import': 'imported',
  'tag.rename': 'renamed the tag',
  'tag.delete': 'deleted the tag',
  'trash.restore': 'restored',
  'photo.create': 'added a photo to',
  'photo.delete': 'removed a photo from',
};

const PROPERTY_LABELS: Record<string, string> = {
  name: 'Name',
  description: 'Description',
  container: 'Container',
  qtyHeld: 'Held',
  qtyWanted: 'Wanted',
  barcode: 'Barcode',
  tags: 'Tags',
  label: 'Label',
  type: 'Type',
  format: 'Format',
  mandatory: 'Mandatory',
  showInList: 'Shown in lists',
  searchable: 'Searchable',
  isPublic: 'Public',
  levelLabels: 'Levels',
  color: 'Colour',
  icon: 'Icon',
};

export function describeActivity(
  { kind, subjectName, itemCount, changes }: Activity,
  separators: NumberSeparators,
): ActivitySentence {
  const isMove = changes.length === 1 && changes[0]?.property === 'container';
  const itemCountText = `${formatCount(itemCount, separators)} ${itemCount === 1 ? 'item' : 'items'}`;
  const isBulk = subjectName === '' || kind.startsWith('items.');
  return {
    action: isMove ? 'moved' : (ACTIONS[kind] ?? 'changed'),
    subject: isBulk ? itemCountText : subjectName,
  };
}

/** A value of a custom field takes the field's current format while it still has that type. */
export function describeChange(
  { property, fieldId, label, oldValue, newValue }: PropertyChange,
  fields: readonly Field[],
  separators: NumberSeparators,
): ChangeText {
  const field = fields.find(({ id }) => id === fieldId);

  function formatValue(value: ActivityValue): string | null {
    if (value === null || value === '') return null;
    if (typeof value === 'boolean') return value ? 'Yes' : 'No';
    if (Array.isArray(value)) return value.join(', ') || null;
    const isOfFieldType =
      field?.type === typeof value || (field?.type === 'date' && isCalendarDate(String(value)));
    const format = field && isOfFieldType ? field : ({ type: 'string', format: '' } as const);
    const text = formatFieldValue(format, value, separators).replace(/\s+/g, ' ');
    return exceedsLength(text, MAX_VALUE_LENGTH)
      ? `${truncateText(text, MAX_VALUE_LENGTH)}…`
      : text;
  }

  if (property === 'tags' && Array.isArray(oldValue) && Array.isArray(newValue)) {
    const oldText = formatValue(removeTags(oldValue, newValue));
    return { label: 'Tags', oldText, newText: formatValue(removeTags(newValue, oldValue)) };
  }
  return {
    label: field?.label ?? label ?? PROPERTY_LABELS[property] ?? property,
    oldText: formatValue(oldValue),
    newText: formatValue(newValue),
  };
}

/** For screen readers, which announce neither an arrow nor struck-out text. */
export function getSpokenChange({ label, oldText, newText }: ChangeText): string {
  if (newText === null) return `${label}: ${oldText ?? 'value'} removed`;
  return `${label}: ${oldText === null ? newText : `changed from ${oldText} to ${newText}`}`;
}
