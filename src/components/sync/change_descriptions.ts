import { formatFieldValue } from '@domain/formats';
import type { BulkAction, Field, FieldValue, ItemPatch } from '@domain/model';
import type { NumberSeparators } from '@domain/numbers';

import type { Formatters } from '@/hooks/formatters';
import type { ChangeSummary } from '@/sync/problems';

type DescribedChange = Pick<ChangeSummary, 'change' | 'subject' | 'fields' | 'containerName'>;

function describeBulkAction(action: BulkAction, items: string, summary: DescribedChange): string {
  switch (action.type) {
    case 'move':
      return summary.containerName
        ? `Move ${items} to “${summary.containerName}”`
        : `Move ${items}`;
    case 'addTags':
      return `Tag ${items} with ${action.tags.join(', ')}`;
    case 'removeTags':
      return `Remove ${action.tags.join(', ')} from ${items}`;
    case 'setField':
      return `${action.value === null ? 'Clear' : 'Set'} a field on ${items}`;
    case 'delete':
      return `Delete ${items}`;
  }
}

/** What the user did, in one line. */
export function getChangeTitle(summary: DescribedChange, formatters: Formatters): string {
  const { change } = summary;
  const subject = `“${summary.subject}”`;
  switch (change.kind) {
    case 'collection.create':
      return `Create the collection ${subject}`;
    case 'collection.update':
      return `Edit the collection ${subject}`;
    case 'collection.delete':
      return `Delete the collection ${subject}`;
    case 'collection.watch':
      return `${change.isWatched ? 'Watch' : 'Stop watching'} ${subject}`;
    case 'field.create':
      return `Add the field ${subject}`;
    case 'field.update':
      return `Edit the field ${subject}`;
    case 'field.reorder':
      return `Reorder the field ${subject}`;
    case 'field.delete':
      return `Delete the field ${subject}`;
    case 'container.create':
      return `Add the container ${subject}`;
    case 'container.update':
      return `${change.properties.parentId ? 'Move' : 'Rename'} the container ${subject}`;
    case 'container.delete':
      return `Delete the container ${subject}`;
    case 'item.create':
      return `Add ${subject}`;
    case 'item.update':
      return `Edit ${subject}`;
    case 'item.adjustQuantity':
      return `${change.delta > 0 ? 'Increase' : 'Decrease'} ${subject} by ${formatters.formatNumber(Math.abs(change.delta))}`;
    case 'item.reorder':
      return `Reorder ${subject}`;
    case 'item.delete':
      return `Delete ${subject}`;
    case 'items.edit':
      return describeBulkAction(
        change.action,
        formatters.formatCount(change.itemIds.length, 'item'),
        summary,
      );
    case 'tag.rename':
      return `Rename the tag “${change.name}” to “${change.newName}”`;
    case 'tag.delete':
      return `Delete the tag “${change.name}”`;
    case 'trash.restore':
      return 'Restore from the trash';
    case 'photo.reorder':
      return `Reorder the photos of ${subject}`;
    case 'photo.delete':
      return `Delete a photo of ${subject}`;
  }
}

/** One property of a change. An empty `text` is a cleared value. */
export interface EnteredValue {
  key: string;
  label: string;
  text: string;
}

function defineValue(label: string, value: string | number | null | undefined): EnteredValue[] {
  return value === undefined ? [] : [{ key: label, label, text: String(value ?? '') }];
}

function defineFlag(label: string, isSet: boolean | undefined): EnteredValue[] {
  return isSet === undefined ? [] : defineValue(label, isSet ? 'Yes' : 'No');
}

function listFieldValues(
  values: Record<string, FieldValue | null>,
  fields: Field[],
  separators: NumberSeparators,
): EnteredValue[] {
  return Object.entries(values).map(([fieldId, value]) => {
    const field = fields.find(({ id }) => id === fieldId);
    const text = value !== null && field ? formatFieldValue(field, value, separators) : value;
    return { key: fieldId, label: field?.label ?? 'Deleted field', text: String(text ?? '') };
  });
}

export function listItemValues(
  item: ItemPatch,
  { fields, containerName }: Pick<ChangeSummary, 'fields' | 'containerName'>,
  separators: NumberSeparators,
): EnteredValue[] {
  return [
    ...defineValue('Name', item.name),
    ...defineValue('Description', item.description),
    ...listFieldValues(item.fieldValues ?? {}, fields, separators),
    ...defineValue('Tags', item.tags?.join(', ')),
    ...defineValue('Held', item.qtyHeld),
    ...defineValue('Wanted', item.qtyWanted),
    ...defineValue('Barcode', item.barcode),
    ...defineValue('Container', item.containerId && containerName),
  ];
}

/** What the user entered, beyond what the title says. */
export function listEnteredValues(
  summary: DescribedChange,
  separators: NumberSeparators,
): EnteredValue[] {
  const { change } = summary;
  switch (change.kind) {
    case 'item.create':
      return listItemValues(change.properties, summary, separators).filter(({ text }) => text);
    case 'item.update':
      return listItemValues(change.properties, summary, separators);
    case 'items.edit':
      return change.action.type === 'setField'
        ? listFieldValues(
            { [change.action.fieldId]: change.action.value },
            summary.fields,
            separators,
          )
        : [];
    case 'container.create':
    case 'container.update':
      return [
        ...defineValue('Name', change.properties.name),
        ...defineValue('Inside', change.properties.parentId && summary.containerName),
      ];
    case 'field.create':
    case 'field.update':
      return [
        ...defineValue('Label', change.properties.label),
        ...defineValue('Format', change.properties.format),
        ...defineFlag('Mandatory', change.properties.mandatory),
        ...defineFlag('Show in lists', change.properties.showInList),
        ...defineFlag('Searchable', change.properties.searchable),
      ];
    case 'collection.create':
    case 'collection.update':
      return [
        ...defineValue('Name', change.properties.name),
        ...defineValue('Description', change.properties.description),
        ...defineValue('Levels', change.properties.levelLabels?.join(', ')),
        ...defineValue('Colour', change.properties.color),
        ...defineValue('Icon', change.properties.icon),
      ];
    default:
      return [];
  }
}
