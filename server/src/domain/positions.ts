export const POSITION_STEP = 1000;

export interface Positioned {
  id: string;
  position: number;
}

function comparePositions(first: Positioned, second: Positioned): number {
  return first.position - second.position || (first.id < second.id ? -1 : 1);
}

/** The position of a row appended after `lastPosition`, which is `null` for an empty list. */
export function getNextPosition(lastPosition: number | null): number {
  return (lastPosition ?? 0) + POSITION_STEP;
}

/**
 * Moves row `id` directly after `afterId` (first when `null`), renumbers the list in steps of 1000
 * and returns only the rows whose position changed. Nothing changes when either id is not in `rows`.
 */
export function computeReorderedPositions(
  rows: readonly Positioned[],
  id: string,
  afterId: string | null,
): Positioned[] {
  const movedRow = rows.find((row) => row.id === id);
  const orderedRows = rows.filter((row) => row.id !== id).sort(comparePositions);
  const afterIndex = orderedRows.findIndex((row) => row.id === afterId);
  if (!movedRow || (afterId !== null && afterIndex < 0)) return [];

  orderedRows.splice(afterIndex + 1, 0, movedRow);
  return orderedRows.flatMap((row, index) => {
    const position = (index + 1) * POSITION_STEP;
    return position === row.position ? [] : [{ id: row.id, position }];
  });
}
