import { randomUUID } from 'node:crypto';
import { photos } from '../../database/schema/index.ts';
import { isNewFieldMembersOnly } from '../../domain/field_visibility.ts';
import { applyItemPatch } from '../../domain/item_edits.ts';
import { MAX_FIELDS_PER_COLLECTION } from '../../domain/limits.ts';
import type { Field } from '../../domain/model.ts';
import { getNextPosition } from '../../domain/positions.ts';
import { indexById } from '../../domain/tree.ts';
import { listLiveContainers, readItemsById } from '../backups/read_collection.ts';
import { requirePermission } from '../collections/access.ts';
import { selectFields } from '../fields/reading.ts';
import { createIdSequence } from '../items/storage/id_sequence.ts';
import { insertItemBatches, type NewItem } from '../items/storage/insert_items.ts';
import { refreshItemPhotos } from '../items/storage/photos.ts';
import { updateItems } from '../items/storage/update_items.ts';
import type { Write } from '../sync/write.ts';
import { insertStructure } from './insert_structure.ts';
import { ImportError } from './notes.ts';
import type { ImportPlan } from './planning/plan_import.ts';
import type { ItemChange, ItemUpdate } from './planning/row_changes.ts';
import type { ReportProgress } from './progress.ts';

/**
 * Writes a plan that was made before the lock was taken. Edits made since are kept, because updates
 * are patches; if a field, container or item that the plan needs is gone, nothing is written.
 */
export async function applyPlan(
  write: Write,
  plan: ImportPlan,
  readChanges: () => AsyncIterable<ItemChange[]>,
  reportProgress: ReportProgress,
): Promise<void> {
  const { transaction, collection } = write;
  if (plan.newFields.length > 0) requirePermission(collection, write.role, 'manageCollection');
  const containerIds = new Set([
    ...(await listLiveContainers(transaction, collection.id)).map(({ id }) => id),
    ...plan.newContainers.map(({ id }) => id),
  ]);
  const isLiveContainer = (id: string | null | undefined): boolean => !id || containerIds.has(id);
  assertUnchanged(plan.newContainers.every(({ parentId }) => isLiveContainer(parentId)));
  const newFields = plan.newFields.map((field) => ({
    ...field,
    isMembersOnly: isNewFieldMembersOnly(field, collection.isPublic),
  }));
  await insertStructure(write, newFields, plan.newContainers);

  const fields = await selectFields(transaction, collection.id);
  const fieldsById = indexById(fields);
  assertUnchanged(fields.length <= MAX_FIELDS_PER_COLLECTION);
  assertUnchanged(
    plan.columns.every(({ field }) => !field || fieldsById.get(field.id)?.type === field.type),
  );

  const { newCount, changedCount } = plan.report;
  let appliedCount = 0;
  const reportApplied = (count: number): Promise<void> =>
    reportProgress((appliedCount += count) / (newCount + changedCount || 1));

  for await (const changes of changedCount > 0 ? readChanges() : []) {
    const updates = changes.filter((change) => 'patch' in change);
    assertUnchanged(updates.every(({ patch }) => isLiveContainer(patch.containerId)));
    await applyUpdates(write, fields, updates);
    await reportApplied(updates.length);
  }

  async function* readNewItems(): AsyncGenerator<NewItem[]> {
    const createId = createIdSequence();
    for await (const changes of readChanges()) {
      const creations = changes.filter((change) => 'content' in change);
      assertUnchanged(creations.every(({ content }) => isLiveContainer(content.containerId)));
      yield creations.map(({ content, imageUrl }) => ({ id: createId(), imageUrl, ...content }));
      await reportApplied(creations.length);
    }
  }
  await insertItemBatches(write, fields, readNewItems());
}

async function applyUpdates(write: Write, fields: Field[], updates: ItemUpdate[]): Promise<void> {
  const itemsById = indexById(
    await readItemsById(
      write.transaction,
      updates.map(({ itemId }) => itemId),
    ),
  );
  assertUnchanged(itemsById.size === updates.length);
  const edits = updates.flatMap(({ itemId, patch }) => {
    const item = itemsById.get(itemId);
    return item && Object.keys(patch).length > 0
      ? [{ item, content: applyItemPatch(item, patch) }]
      : [];
  });
  await updateItems(write, fields, edits);

  for (const { itemId, imageUrl } of updates) {
    if (!imageUrl || itemsById.get(itemId)?.photos.length !== 0) continue;
    await write.transaction.insert(photos).values({
      id: randomUUID(),
      itemId,
      collectionId: write.collection.id,
      sourceUrl: imageUrl,
      position: getNextPosition(null),
    });
    await refreshItemPhotos(write, itemId);
  }
}

function assertUnchanged(isAsPlanned: boolean): void {
  if (!isAsPlanned) throw new ImportError('collection_changed');
}
