import { describe, expect, it } from 'vitest';

import {
  getPath,
  getSubtreeIds,
  indexById,
  type TreeNode,
  wouldCreateCycle,
} from '../../src/domain/tree.ts';

function createChain(length: number): TreeNode[] {
  return Array.from({ length }, (_, depth) => ({
    id: String(depth),
    parentId: depth === 0 ? null : String(depth - 1),
  }));
}

const CYCLE = [
  { id: 'x', parentId: 'y' },
  { id: 'y', parentId: 'x' },
];

describe('tree walks', () => {
  it('lists a path from the root', () => {
    expect(getPath(indexById(createChain(4)), '2').map((node) => node.id)).toEqual(['0', '1', '2']);
  });

  it('walks up 10,000 levels', () => {
    expect(getPath(indexById(createChain(10_000)), '9999')).toHaveLength(10_000);
  });

  it('walks down 10,000 levels', () => {
    expect(getSubtreeIds(createChain(10_000), '1')).toHaveLength(9999);
  });

  it('ends a path on a cycle', () => {
    expect(getPath(indexById(CYCLE), 'x')).toHaveLength(2);
  });

  it('ends a subtree on a cycle', () => {
    expect(getSubtreeIds(CYCLE, 'x')).toEqual(['x', 'y']);
  });

  it.each([
    ['itself', '1', true],
    ['its descendant', '3', true],
    ['its ancestor', '0', false],
  ])('tells whether a move into %s creates a cycle', (_target, parentId, expected) => {
    expect(wouldCreateCycle(indexById(createChain(4)), '1', parentId)).toBe(expected);
  });
});
