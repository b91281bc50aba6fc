import { eq } from 'drizzle-orm';
import { fieldDefs } from '../../database/schema/index.ts';
import { isNewFieldMembersOnly, isUpdatedFieldMembersOnly } from '../../domain/field_visibility.ts';
import { isValidFormat } from '../../domain/formats.ts';
import { mergeFieldValues } from '../../domain/item_edits.ts';
import { MAX_FIELDS_PER_COLLECTION } from '../../domain/limits.ts';
import type { Field } from '../../domain/model.ts';
import { computeReorderedPositions, getNextPosition } from '../../domain/positions.ts';
import { validateField } from '../../domain/validation.ts';
import { requireFound } from '../../http/api_error.ts';
import { requireValid, requireWithinLimit } from '../../http/validation.ts';
import { describeChanges } from '../activity/changes.ts';
import { incrementGeneration } from '../collections/visibility.ts';
import {
  refreshSearchText,
  reindexItems,
  selectItemsWithValue,
} from '../items/storage/reindex_items.ts';
import { deleteValueRows } from '../items/storage/value_rows.ts';
import { addTombstones } from '../sync/stamps.ts';
import type { Write } from '../sync/write.ts';
import { selectFields } from './reading.ts';
import { convertValues } from './type_change.ts';

export type FieldPatch = Partial<
  Pick<Field, 'label' | 'type' | 'mandatory' | 'showInList' | 'searchable' | 'format'>
>;
export type FieldInput = FieldPatch & Pick<Field, 'id' | 'label' | 'type'>;

const DEFAULT_PROPERTIES = { mandatory: false, showInList: false, searchable: true, format: '' };

function findField(fields: Field[], id: string): Field {
  return requireFound(
    fields.find((field) => field.id === id),
    `Field ${id}`,
  );
}

/** A price, and any field added after publishing, starts as members-only. */
export async function createField(write: Write, input: FieldInput): Promise<Field> {
  const properties = { ...DEFAULT_PROPERTIES, ...input, label: input.label.trim() };
  requireValid(validateField(properties));
  const fields = await selectFields(write.transaction, write.collection.id);
  requireWithinLimit('fields', fields.length + 1, MAX_FIELDS_PER_COLLECTION);
  const field = {
    ...properties,
    collectionId: write.collection.id,
    position: getNextPosition(fields.at(-1)?.position ?? null),
    isMembersOnly: isNewFieldMembersOnly(properties, write.collection.isPublic),
  };
  await write.transaction.insert(fieldDefs).values({ ...field, revision: write.revision });
  write.activity = { kind: 'field.create', subjectId: field.id, subjectName: field.label };
  return field;
}

function applyFieldPatch(field: Field, patch: FieldPatch): Field {
  const type = patch.type ?? field.type;
  const format = patch.format ?? (isValidFormat(type, field.format) ? field.format : '');
  return {
    ...field,
    ...patch,
    label: patch.label?.trim() ?? field.label,
    format,
    isMembersOnly: isUpdatedFieldMembersOnly(field, { type, format }),
  };
}

export async function updateField(write: Write, id: string, patch: FieldPatch): Promise<Field> {
  const oldFields = await selectFields(write.transaction, write.collection.id);
  const oldField = findField(oldFields, id);
  const field = applyFieldPatch(oldField, patch);
  requireValid(validateField(field));
  const fields = oldFields.map((other) => (other.id === id ? field : other));

  const isRetyped = field.type !== oldField.type;
  const isHidden = field.isMembersOnly !== oldField.isMembersOnly;
  if (isRetyped) await convertValues(write, fields, field);
  else if (isHidden || field.searchable !== oldField.searchable)
    await refreshSearchText(write, fields, [id]);
  if (isRetyped || isHidden) await incrementGeneration(write);
  await write.transaction
    .update(fieldDefs)
    .set({ ...field, revision: write.revision })
    .where(eq(fieldDefs.id, id));

  const changes = describeChanges(oldField, field);
  if (changes.length > 0)
    write.activity = { kind: 'field.update', subjectId: id, subjectName: field.label, changes };
  return field;
}

export async function reorderField(
  write: Write,
  id: string,
  afterId: string | null,
): Promise<void> {
  const fields = await selectFields(write.transaction, write.collection.id);
  if (afterId !== null) findField(fields, afterId);
  for (const moved of computeReorderedPositions(fields, id, afterId)) {
    await write.transaction
      .update(fieldDefs)
      .set({ position: moved.position, revision: write.revision })
      .where(eq(fieldDefs.id, moved.id));
  }
}

export async function deleteField(write: Write, id: string): Promise<void> {
  const fields = await selectFields(write.transaction, write.collection.id);
  const { label } = findField(fields, id);
  let itemCount = 0;
  for await (const batch of selectItemsWithValue(write, [id])) {
    const clearedItems = batch.map((item) => ({
      ...item,
      fieldValues: mergeFieldValues(item.fieldValues, { [id]: null }),
    }));
    await reindexItems(write, fields, clearedItems);
    itemCount += batch.length;
  }
  await deleteValueRows(write.transaction, eq(fieldDefs.id, id));
  await write.transaction.delete(fieldDefs).where(eq(fieldDefs.id, id));
  await addTombstones(write, 'fields', [id]);
  write.activity = { kind: 'field.delete', subjectId: id, subjectName: label, itemCount };
}
