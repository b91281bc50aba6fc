import { eq, not } from 'drizzle-orm';
import { collections, fieldDefs } from '../../database/schema/index.ts';
import { isAnyId } from '../../database/sql.ts';
import { ApiError } from '../../http/api_error.ts';
import { describeChanges } from '../activity/changes.ts';
import { selectFields } from '../fields/reading.ts';
import { refreshSearchText } from '../items/storage/reindex_items.ts';
import { notifyAccessEnd } from '../live/notifications.ts';
import type { Write } from '../sync/write.ts';

export interface Visibility {
  isPublic: boolean;
  /** Every other field becomes public. When omitted, no field changes. */
  membersOnlyFieldIds?: string[];
}

/** Invalidates the collection's feed cursors, so that devices download it again. */
export async function incrementGeneration(write: Write): Promise<void> {
  const { id, generation } = write.collection;
  await write.transaction
    .update(collections)
    .set({ generation: generation + 1 })
    .where(eq(collections.id, id));
}

async function setMembersOnlyFields(write: Write, fieldIds: string[]): Promise<void> {
  const oldFields = await selectFields(write.transaction, write.collection.id);
  const unknownId = fieldIds.find((id) => !oldFields.some((field) => field.id === id));
  if (unknownId)
    throw new ApiError('field_not_found', `Field ${unknownId} is not in this collection.`);
  const toggledIds = oldFields
    .filter((field) => field.isMembersOnly !== fieldIds.includes(field.id))
    .map((field) => field.id);
  if (toggledIds.length === 0) return;

  await write.transaction
    .update(fieldDefs)
    .set({ isMembersOnly: not(fieldDefs.isMembersOnly), revision: write.revision })
    .where(isAnyId(fieldDefs.id, toggledIds));
  const fields = await selectFields(write.transaction, write.collection.id);
  const searchableIds = fields
    .filter(({ id, searchable }) => searchable && toggledIds.includes(id))
    .map(({ id }) => id);
  await refreshSearchText(write, fields, searchableIds);
  await incrementGeneration(write);
}

export async function setVisibility(
  write: Write,
  { isPublic, membersOnlyFieldIds }: Visibility,
): Promise<void> {
  const { transaction, collection } = write;
  if (membersOnlyFieldIds) await setMembersOnlyFields(write, membersOnlyFieldIds);
  if (isPublic === collection.isPublic) return;
  if (!isPublic) await notifyAccessEnd(transaction, collection.id);
  await transaction.update(collections).set({ isPublic }).where(eq(collections.id, collection.id));
  write.activity = {
    kind: 'collection.update',
    subjectName: collection.name,
    changes: describeChanges(collection, { isPublic }),
  };
}
