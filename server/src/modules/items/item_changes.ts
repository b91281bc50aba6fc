import type { PropertyChange } from '../../domain/activity.ts';
import { diffItemContent } from '../../domain/item_edits.ts';
import type { Field, ItemContent } from '../../domain/model.ts';
import { describeChanges } from '../activity/changes.ts';
import { describeMove } from '../containers/lookup.ts';
import type { Write } from '../sync/write.ts';

/** The history's account of an edit. */
export async function describeItemChanges(
  write: Write,
  fields: Field[],
  before: ItemContent,
  after: ItemContent,
): Promise<PropertyChange[]> {
  const { containerId, fieldValues = {}, ...properties } = diffItemContent(before, after);
  const valueChanges = fields
    .filter(({ id }) => id in fieldValues)
    .map(({ id, label }) => ({
      property: 'field',
      fieldId: id,
      label,
      oldValue: before.fieldValues[id] ?? null,
      newValue: after.fieldValues[id] ?? null,
    }));
  const moves = containerId ? [await describeMove(write, before.containerId, containerId)] : [];
  return [...describeChanges(before, properties), ...valueChanges, ...moves];
}
