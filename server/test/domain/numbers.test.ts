import { describe, expect, it } from 'vitest';

import { formatNumberInput, isValidNumber, parseNumber } from '../../src/domain/numbers.ts';

const SEPARATORS = {
  'en-US': { decimal: '.', grouping: ',' },
  'de-DE': { decimal: ',', grouping: '.' },
  'fr-FR': { decimal: ',', grouping: '\u202f' },
  'de-CH': { decimal: '.', grouping: '’' },
  'ar-EG': { decimal: '٫', grouping: '٬' },
};

describe('parseNumber', () => {
  it.each([
    ['de-DE', '1,42', 1.42],
    ['de-DE', '1.234,50', 1234.5],
    ['de-DE', '1.234', 1234],
    ['de-DE', '3.5', 3.5],
    ['en-US', '1,234.50', 1234.5],
    ['en-US', '1,42', 1.42],
    ['en-US', '0,125', 0.125],
    ['en-US', '1,23,456', 123456],
    ['en-US', ' -.5 ', -0.5],
    ['en-US', '-0', 0],
    ['fr-FR', '1 234,5', 1234.5],
    ['de-CH', "1'234.5", 1234.5],
    ['ar-EG', '١٢٫٥', 12.5],
  ] as const)('reads %s %s as %s', (locale, text, expected) => {
    expect(parseNumber(text, SEPARATORS[locale])).toBe(expected);
  });

  it.each([
    '',
    '-',
    'abc',
    '12abc',
    '1e3',
    '0x10',
    '1.2.3',
    '1.234,50',
    '1234,567',
    '1 2',
    '1_000',
  ])('refuses %j in en-US', (text) => {
    expect(parseNumber(text, SEPARATORS['en-US'])).toBeNull();
  });

  it('refuses digits that a double would lose', () => {
    expect(parseNumber('1.00000000000000001', SEPARATORS['en-US'])).toBeNull();
  });

  it.each([0.0015, 1850, -1234.5, 1.234, 1e-9, 1e21, 999999999999999])(
    'reads back the input text of %s',
    (value) => {
      const text = formatNumberInput(value, SEPARATORS['de-DE']);

      expect(parseNumber(text, SEPARATORS['de-DE'])).toBe(value);
    },
  );
});

describe('isValidNumber', () => {
  it.each([0.1 + 0.2, 1234567890123456, 1e30, Infinity, NaN])('refuses %s', (value) => {
    expect(isValidNumber(value)).toBe(false);
  });
});
