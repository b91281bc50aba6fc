import { MAX_QUANTITY } from './limits.ts';
import type { ItemContent } from './model.ts';

export const DEFAULT_QTY_HELD = 1;
export const DEFAULT_QTY_WANTED = 0;

/** An item is on the restock list when its shortfall is greater than 0. */
export function getShortfall(item: Pick<ItemContent, 'qtyHeld' | 'qtyWanted'>): number {
  return Math.max(0, item.qtyWanted - item.qtyHeld);
}

/** Adds `delta` and clamps the result to the valid range. */
export function adjustQuantity(quantity: number, delta: number): number {
  return Math.min(MAX_QUANTITY, Math.max(0, quantity + delta));
}
