import { describe, expect, it } from 'vitest';

import { convertFieldValue } from '../../src/domain/conversion.ts';
import { applyBulkAction, applyItemPatch, diffItemContent } from '../../src/domain/item_edits.ts';
import type { ItemContent } from '../../src/domain/model.ts';
import { adjustQuantity, getShortfall } from '../../src/domain/quantities.ts';
import { normalizeTags, renameTag } from '../../src/domain/tags.ts';

const ITEM: ItemContent = {
  containerId: 'france',
  name: 'Franc',
  description: '',
  qtyHeld: 1,
  qtyWanted: 3,
  barcode: '96385074',
  fieldValues: { weight: 0.0015, year: 1850 },
  tags: ['Silver'],
};

describe('patches', () => {
  it('keeps the values that a patch does not name', () => {
    expect(applyItemPatch(ITEM, { name: 'Écu' })).toEqual({ ...ITEM, name: 'Écu' });
  });

  it('clears a value and the barcode with null', () => {
    expect(applyItemPatch(ITEM, { barcode: null, fieldValues: { year: null } })).toEqual({
      ...ITEM,
      barcode: null,
      fieldValues: { weight: 0.0015 },
    });
  });

  it('puts only the differences into a diff', () => {
    const edited = { ...ITEM, qtyHeld: 0, fieldValues: { weight: 0.0015, mint: 'Paris' } };

    expect(diffItemContent(ITEM, edited)).toEqual({
      qtyHeld: 0,
      fieldValues: { year: null, mint: 'Paris' },
    });
  });
});

describe('tags', () => {
  it('drops blanks and case-insensitive duplicates', () => {
    expect(normalizeTags([' Très  rare ', '', 'tre\u0300s RARE'])).toEqual(['Très rare']);
  });

  it('merges a renamed tag into an existing one', () => {
    expect(renameTag(['Silver', 'Ag'], 'ag', 'silver')).toEqual(['Silver']);
  });

  it('adds only the missing tags in a bulk edit', () => {
    const edited = applyBulkAction(ITEM, { type: 'addTags', tags: ['silver', 'rare'] });

    expect(edited.tags).toEqual(['Silver', 'rare']);
  });

  it('removes a tag in any case in a bulk edit', () => {
    expect(applyBulkAction(ITEM, { type: 'removeTags', tags: ['SILVER'] }).tags).toEqual([]);
  });
});

describe('quantities', () => {
  it('has a shortfall of wanted minus held', () => {
    expect(getShortfall(ITEM)).toBe(2);
  });

  it('clamps an adjustment at 0', () => {
    expect(adjustQuantity(1, -2)).toBe(0);
  });
});

describe('convertFieldValue', () => {
  it.each([
    [' 1850 ', 'number', 1850],
    ['3,5', 'number', 3.5],
    ['1850-01-02', 'date', '1850-01-02'],
    [1e-7, 'string', '0.0000001'],
  ] as const)('converts %j to a %s', (value, type, expected) => {
    expect(convertFieldValue(value, type)).toBe(expected);
  });

  it.each([
    ['about 12', 'number'],
    ['007', 'number'],
    ['1,234', 'number'],
    ['1850-01-02', 'number'],
    ['01/02/1850', 'date'],
    [1850, 'date'],
  ] as const)('does not convert %j to a %s', (value, type) => {
    expect(convertFieldValue(value, type)).toBeNull();
  });
});
