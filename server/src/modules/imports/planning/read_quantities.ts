import type { ColumnTarget } from '../mapping/column_rule.ts';
import type { CellReader } from './cell_reader.ts';

interface Quantities {
  qtyHeld: number | undefined;
  qtyWanted: number | undefined;
}

/** Beside a status, the count is that of whatever the status says: three held, or three wanted. */
export function readQuantities(readers: readonly CellReader[]): Quantities {
  const count = readLargest(readers, 'quantityHeld');
  const qtyWanted = readLargest(readers, 'quantityWanted');
  const status = readers.find(({ column }) => column.rule.target === 'status');
  switch (status?.column.rule.statuses.find(({ value }) => value === status.text)?.meaning) {
    case 'wanted':
      return { qtyHeld: 0, qtyWanted: qtyWanted || count || 1 };
    case 'neither':
      return { qtyHeld: 0, qtyWanted: qtyWanted ?? 0 };
    case 'held':
      return { qtyHeld: count ?? 1, qtyWanted: qtyWanted ?? 0 };
    case undefined:
      return { qtyHeld: count, qtyWanted };
  }
}

function readLargest(readers: readonly CellReader[], target: ColumnTarget): number | undefined {
  const quantities = readers
    .filter(({ column }) => column.rule.target === target)
    .flatMap((reader) => reader.readQuantity() ?? []);
  return quantities.length > 0 ? Math.max(...quantities) : undefined;
}
