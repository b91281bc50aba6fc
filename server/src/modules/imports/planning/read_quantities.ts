import type { CellReader, ReadersByTarget } from './cell_reader.ts';

interface Quantities {
  qtyHeld: number | undefined;
  qtyWanted: number | undefined;
}

/** Beside a status, the count is that of whatever the status says: three held, or three wanted. */
export function readQuantities(readers: ReadersByTarget): Quantities {
  const count = readLargest(readers.quantityHeld);
  const qtyWanted = readLargest(readers.quantityWanted);
  const [status] = readers.status;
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

function readLargest(readers: readonly CellReader[]): number | undefined {
  const quantities = readers
    .map((reader) => reader.readQuantity())
    .filter((quantity) => quantity !== undefined);
  return quantities.length > 0 ? Math.max(...quantities) : undefined;
}
