import { applyItemPatch } from '@domain/item_edits';
import type { ItemPatch } from '@domain/model';
import { adjustQuantity } from '@domain/quantities';

import type { Change } from '@/database/change';

function mergePatches(earlier: ItemPatch, later: ItemPatch): ItemPatch {
  const merged = { ...earlier, ...later };
  if (merged.fieldValues) merged.fieldValues = { ...earlier.fieldValues, ...later.fieldValues };
  return merged;
}

/** The patch that `later` means after `earlier`. A delta needs a quantity to add to. */
function getLaterPatch(earlier: ItemPatch, later: Change): ItemPatch | null {
  if (later.kind === 'item.update') return later.properties;
  if (later.kind !== 'item.adjustQuantity' || earlier.qtyHeld === undefined) return null;
  return { qtyHeld: adjustQuantity(earlier.qtyHeld, later.delta) };
}

/** Combines two edits of the same item, or returns `null` if they must stay separate. */
export function mergeItemChanges(earlier: Change, later: Change): Change | null {
  if (earlier.kind !== 'item.create' && earlier.kind !== 'item.update') return null;
  if (!('id' in later) || later.id !== earlier.id) return null;
  const patch = getLaterPatch(earlier.properties, later);
  if (!patch) return null;
  return earlier.kind === 'item.create'
    ? { ...earlier, properties: applyItemPatch(earlier.properties, patch) }
    : { ...earlier, properties: mergePatches(earlier.properties, patch) };
}
