import { items } from '../../database/schema/index.ts';
import { isAnyId, splitIntoBatches } from '../../database/sql.ts';
import type { PropertyChange } from '../../domain/activity.ts';
import { applyBulkAction, diffItemContent } from '../../domain/item_edits.ts';
import { MAX_TAGS_PER_ITEM } from '../../domain/limits.ts';
import type { BulkAction, Field, Item } from '../../domain/model.ts';
import type { ItemVersionChange } from '../../domain/protocol.ts';
import { indexById } from '../../domain/tree.ts';
import { validateBulkAction } from '../../domain/validation.ts';
import { ApiError } from '../../http/api_error.ts';
import { requireValid, requireWithinLimit } from '../../http/validation.ts';
import { requireLiveContainer } from '../containers/lookup.ts';
import { selectFields } from '../fields/reading.ts';
import { selectItems } from '../items/reading.ts';
import { trashItems } from '../items/storage/trash_items.ts';
import { updateItems } from '../items/storage/update_items.ts';
import type { Write } from '../sync/write.ts';

export type ItemReference = Pick<Item, 'id' | 'version'>;
export type ContentAction = Exclude<BulkAction, { type: 'delete' }>;

export interface BulkEditResult {
  itemVersions: ItemVersionChange[];
  conflictItemIds: string[];
}

/** Splits a selection into the items that its author saw as they are now, and the others. */
async function partitionSelection(
  write: Write,
  selection: ItemReference[],
  action: BulkAction,
): Promise<{ currentIds: string[]; conflictItemIds: string[] }> {
  const references = [...indexById(selection).values()];
  const rows = await write.transaction
    .select({
      id: items.id,
      collectionId: items.collectionId,
      version: items.version,
      deletionId: items.deletionId,
    })
    .from(items)
    .where(
      isAnyId(
        items.id,
        references.map(({ id }) => id),
      ),
    );
  const foreignRow = rows.find((row) => row.collectionId !== write.collection.id);
  if (foreignRow)
    throw new ApiError('not_found', `Item ${foreignRow.id} is not in this collection.`);

  const rowsById = indexById(rows);
  const currentIds: string[] = [];
  const conflictItemIds: string[] = [];
  for (const { id, version } of references) {
    const row = rowsById.get(id);
    const isGone = row?.deletionId !== null;
    if (isGone && action.type === 'delete') continue;
    (isGone || row.version !== version ? conflictItemIds : currentIds).push(id);
  }
  return { currentIds, conflictItemIds };
}

/** Applies `edit` to the items in the order of `ids`. An item that it leaves equal keeps its version. */
export async function editItems(
  write: Write,
  fields: Field[],
  ids: string[],
  edit: (item: Item) => Item,
): Promise<ItemVersionChange[]> {
  const itemVersions: ItemVersionChange[] = [];
  for (const batchIds of splitIntoBatches(ids)) {
    const itemsById = indexById(await selectItems(write.transaction, isAnyId(items.id, batchIds)));
    const updates = batchIds
      .flatMap((id) => itemsById.get(id) ?? [])
      .map((item) => ({ item, content: edit(item) }))
      .filter(({ item, content }) => Object.keys(diffItemContent(item, content)).length > 0);
    for (const { content } of updates)
      requireWithinLimit('tags', content.tags.length, MAX_TAGS_PER_ITEM);
    for (const { id, version } of await updateItems(write, fields, updates)) {
      itemVersions.push({ id, previousVersion: version - 1, version });
    }
  }
  return itemVersions;
}

/** Also checks that the target of a move exists. */
async function describeAction(
  write: Write,
  fields: Field[],
  action: ContentAction,
): Promise<PropertyChange> {
  switch (action.type) {
    case 'move':
      return {
        property: 'container',
        oldValue: null,
        newValue: (await requireLiveContainer(write, action.containerId)).name,
      };
    case 'addTags':
      return { property: 'tags', oldValue: null, newValue: action.tags };
    case 'removeTags':
      return { property: 'tags', oldValue: action.tags, newValue: null };
    case 'setField': {
      const { fieldId, value } = action;
      return {
        property: 'field',
        fieldId,
        label: fields.find(({ id }) => id === fieldId)?.label,
        oldValue: null,
        newValue: value,
      };
    }
  }
}

/** Applies `action` to the items whose version is current, and reports the others as conflicts. */
export async function applyBulkEdit(
  write: Write,
  selection: ItemReference[],
  action: BulkAction,
): Promise<BulkEditResult> {
  const fields = await selectFields(write.transaction, write.collection.id);
  requireValid(validateBulkAction(action, fields));
  const { currentIds, conflictItemIds } = await partitionSelection(write, selection, action);

  if (action.type === 'delete') {
    await trashItems(write, isAnyId(items.id, currentIds), action.deletionId);
    if (currentIds.length > 0)
      write.activity = { kind: 'items.delete', subjectName: '', itemIds: currentIds };
    return { itemVersions: [], conflictItemIds };
  }

  const changes = [await describeAction(write, fields, action)];
  const itemVersions = await editItems(write, fields, currentIds, (item) =>
    applyBulkAction(item, action),
  );
  const itemIds = itemVersions.map(({ id }) => id);
  if (itemIds.length > 0)
    write.activity = { kind: 'items.edit', subjectName: '', itemIds, changes };
  return { itemVersions, conflictItemIds };
}
