import { MAX_QUANTITY } from '../../../domain/limits.ts';
import type { CellReader, ReadersByTarget } from './cell_reader.ts';

interface Quantities {
  qtyHeld: number | undefined;
  qtyWanted: number | undefined;
}

/**
 * Beside a status, a plain count is that of whatever the status says: three held, or three wanted.
 * A count of owned copies is always held; if it is mostly 0, the status says that one is held.
 */
export function readQuantities(readers: ReadersByTarget): Quantities {
  const count = readHeldCount(readers.quantityHeld);
  const qtyWanted = readLargest(readers.quantityWanted);
  const [status] = readers.status;
  const ownershipReaders = readers.quantityHeld.filter(({ column }) => column.isOwnership);
  const isZeroUnset = ownershipReaders.some(({ column }) => column.isMostlyZero && !column.isFlag);
  switch (status?.column.rule.statuses.find(({ value }) => value === status.text)?.meaning) {
    case 'wanted':
      if (count && ownershipReaders.length > 0)
        return { qtyHeld: count, qtyWanted: qtyWanted ?? 0 };
      return { qtyHeld: 0, qtyWanted: qtyWanted || count || 1 };
    case 'neither':
      return { qtyHeld: 0, qtyWanted: qtyWanted ?? 0 };
    case 'held':
      return { qtyHeld: isZeroUnset ? count || 1 : (count ?? 1), qtyWanted: qtyWanted ?? 0 };
    case undefined:
      return { qtyHeld: count, qtyWanted };
  }
}

/** Count columns add up. A flag beside them says whether the item is held at all. */
function readHeldCount(readers: readonly CellReader[]): number | undefined {
  const flag = readLargest(readers.filter(({ column }) => column.isFlag));
  if (flag === 0) return 0;
  const counts = readFilled(readers.filter(({ column }) => !column.isFlag));
  if (counts.length === 0) return flag;
  return (
    Math.min(
      MAX_QUANTITY,
      counts.reduce((sum, count) => sum + count),
    ) ||
    (flag ?? 0)
  );
}

function readFilled(readers: readonly CellReader[]): number[] {
  return readers
    .map((reader) => reader.readQuantity())
    .filter((quantity) => quantity !== undefined);
}

function readLargest(readers: readonly CellReader[]): number | undefined {
  const quantities = readFilled(readers);
  return quantities.length > 0 ? Math.max(...quantities) : undefined;
}
