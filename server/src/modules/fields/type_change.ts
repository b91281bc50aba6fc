import { convertFieldValue } from '../../domain/conversion.ts';
import type { Field, Item } from '../../domain/model.ts';
import { ApiError } from '../../http/api_error.ts';
import { reindexItems, selectItemsWithValue } from '../items/storage/reindex_items.ts';
import { replaceValueRows } from '../items/storage/value_rows.ts';
import type { Write } from '../sync/write.ts';

/**
 * Converts every value of `field` to its new type, or throws with the count of blocking items. An
 * item in the trash blocks too, because its value must survive a restore.
 */
export async function convertValues(write: Write, fields: Field[], field: Field): Promise<void> {
  let blockingItemCount = 0;
  let trashedItemCount = 0;
  for await (const batch of selectItemsWithValue(write, [field.id])) {
    const convertedItems: Item[] = [];
    for (const item of batch) {
      const value = convertFieldValue(item.fieldValues[field.id] ?? '', field.type);
      if (value !== null) {
        convertedItems.push({ ...item, fieldValues: { ...item.fieldValues, [field.id]: value } });
      } else {
        blockingItemCount += 1;
        if (item.deletedAt !== null) trashedItemCount += 1;
      }
    }
    if (blockingItemCount > 0) continue;
    await reindexItems(write, fields, convertedItems);
    await replaceValueRows(write, [field], convertedItems);
  }
  if (blockingItemCount > 0) {
    throw new ApiError(
      'field_type_blocked',
      `${blockingItemCount} values do not convert to ${field.type}.`,
      {
        blockingItemCount,
        trashedItemCount,
      },
    );
  }
}
