import { describe, expect, it } from 'vitest';

import { computeReorderedPositions } from '../../src/domain/positions.ts';

const ROWS = [
  { id: 'c', position: 3000 },
  { id: 'a', position: 1000 },
  { id: 'b', position: 2000 },
];

describe('computeReorderedPositions', () => {
  it('moves a row to the start and renumbers in steps of 1000', () => {
    expect(computeReorderedPositions(ROWS, 'c', null)).toEqual([
      { id: 'c', position: 1000 },
      { id: 'a', position: 2000 },
      { id: 'b', position: 3000 },
    ]);
  });

  it('omits the rows that keep their position', () => {
    expect(computeReorderedPositions(ROWS, 'a', 'b').map((row) => row.id)).toEqual(['b', 'a']);
  });

  it('changes nothing when the preceding row has left the list', () => {
    expect(computeReorderedPositions(ROWS, 'a', 'deleted')).toEqual([]);
  });
});
