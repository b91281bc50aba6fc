import { describe, expect, it } from 'vitest';

import {
  type FieldRule,
  validateBulkAction,
  validateCollection,
  validateField,
  validateItem,
  validateItemPatch,
} from '../../src/domain/validation.ts';

const VALUE: FieldRule = { id: 'value', type: 'number', mandatory: true };
const ACQUIRED: FieldRule = { id: 'acquired', type: 'date', mandatory: false };
const MINT: FieldRule = { id: 'mint', type: 'string', mandatory: true };

describe('validateItem', () => {
  it('requires a value in a mandatory field', () => {
    expect(validateItem({ name: 'Franc' }, [VALUE])).toEqual([
      { path: 'fieldValues.value', code: 'required' },
    ]);
  });

  it('counts 0 as a value', () => {
    expect(validateItem({ name: 'Franc', fieldValues: { value: 0 } }, [VALUE])).toEqual([]);
  });

  it('does not count blank text as a value', () => {
    expect(validateItem({ name: 'Franc', fieldValues: { mint: ' ' } }, [MINT])).toEqual([
      { path: 'fieldValues.mint', code: 'required' },
    ]);
  });

  it('counts the length of a name in code points', () => {
    expect(validateItem({ name: '🪙'.repeat(120) }, [])).toEqual([]);
  });

  it.each([
    [{ name: ' ' }, 'name', 'required'],
    [{ name: 'a'.repeat(121) }, 'name', 'too_long'],
    [{ name: 'a\0b' }, 'name', 'invalid_text'],
    [{ description: 'a\ud83e' }, 'description', 'invalid_text'],
    [{ qtyHeld: -1 }, 'qtyHeld', 'invalid_quantity'],
    [{ qtyWanted: 1.5 }, 'qtyWanted', 'invalid_quantity'],
    [{ tags: ['a'.repeat(61)] }, 'tags', 'too_long'],
    [{ tags: Array.from({ length: 101 }, (_, index) => `tag ${index}`) }, 'tags', 'too_many'],
    [{ imageUrl: 'javascript:alert(1)' }, 'imageUrl', 'invalid_url'],
    [{ fieldValues: { acquired: '2025-02-30' } }, 'fieldValues.acquired', 'invalid_date'],
    [{ fieldValues: { other: 1 } }, 'fieldValues.other', 'unknown_field'],
  ])('reports case %# at its property', (properties, path, code) => {
    expect(validateItem({ name: 'Franc', ...properties }, [ACQUIRED])).toMatchObject([
      { path, code },
    ]);
  });

  it('refuses text in a number field', () => {
    expect(validateItem({ name: 'Franc', fieldValues: { value: '3' } }, [VALUE])).toMatchObject([
      { code: 'invalid_number' },
    ]);
  });
});

describe('an item that predates a mandatory field', () => {
  const item = { fieldValues: {} };

  it('needs the value when it is edited', () => {
    expect(validateItemPatch(item, { name: 'Franc' }, [VALUE])).toMatchObject([
      { code: 'required' },
    ]);
  });

  it('can be moved', () => {
    expect(validateItemPatch(item, { containerId: 'drawer' }, [VALUE])).toEqual([]);
  });
});

describe('other entities', () => {
  it('refuses a bulk edit that clears a mandatory field', () => {
    const action = { type: 'setField', fieldId: 'value', value: null } as const;

    expect(validateBulkAction(action, [VALUE])).toMatchObject([{ code: 'required' }]);
  });

  it('reports a blank level label by its index', () => {
    expect(validateCollection({ levelLabels: ['Country', ''] })).toEqual([
      { path: 'levelLabels.1', code: 'required' },
    ]);
  });

  it('refuses a format that does not fit the field type', () => {
    expect(validateField({ type: 'date', format: '0.00' })).toEqual([
      { path: 'format', code: 'invalid_format' },
    ]);
  });
});
