import { describe, expect, it } from 'vitest';

import { buildSortKey, sortNaturally } from '../../src/domain/sort_key.ts';

const NAMES = ['Box 10', 'box 3', 'Box 2', 'Étui 1', 'Zinc', 'Box 1'];
const EXPECTED_ORDER = ['Box 1', 'Box 2', 'box 3', 'Box 10', 'Étui 1', 'Zinc'];

function sortBytewise(names: string[]): string[] {
  const toBytes = (name: string): Buffer => Buffer.from(buildSortKey(name));
  return [...names].sort((first, second) => Buffer.compare(toBytes(first), toBytes(second)));
}

describe('natural order', () => {
  it('ignores case and accents and compares digits as numbers', () => {
    expect(sortNaturally(NAMES, (name) => name)).toEqual(EXPECTED_ORDER);
  });

  it('is the bytewise order of the keys', () => {
    expect(sortBytewise(NAMES)).toEqual(EXPECTED_ORDER);
  });

  it('ignores leading zeros', () => {
    expect(sortBytewise(['010', '9', '000', '0060929871000', '008'])).toEqual([
      '000',
      '008',
      '9',
      '010',
      '0060929871000',
    ]);
  });

  it('bounds the key of a long value', () => {
    expect(Buffer.byteLength(buildSortKey('🪙1'.repeat(5000)))).toBeLessThanOrEqual(800);
  });
});
