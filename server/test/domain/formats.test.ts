import { describe, expect, it } from 'vitest';

import {
  formatFieldValue,
  getFormatAffixes,
  isCurrencyFormat,
  isValidFormat,
} from '../../src/domain/formats.ts';

describe('formatFieldValue', () => {
  it.each([
    ['0.00 €', 3.5, '3.50 €'],
    ['', 1850, '1850'],
    ['#,##0', 1234567.8, '1,234,568'],
    ['{v} mm', 21.5, '21.5 mm'],
    ['{v} / 100', 92, '92 / 100'],
    ['0.00', 0.0015, '0.00'],
    ['0.00', 1.005, '1.01'],
    ['0.00', -0.001, '0.00'],
    ['0.##', 2.999, '3'],
    ['No. 000', 7, 'No. 007'],
    ['#000', 7, '007'],
    ['$#,##0.00', -1234.5, '-$1,234.50'],
    ['Year {v}', -44, 'Year -44'],
    ['', 1e21, '1000000000000000000000'],
  ])('formats a number by %j: %s', (format, value, expected) => {
    expect(formatFieldValue({ type: 'number', format }, value)).toBe(expected);
  });

  it('uses the given separators', () => {
    const field = { type: 'number', format: '#,##0.00 €' } as const;

    expect(formatFieldValue(field, 1234.5, { decimal: ',', grouping: '.' })).toBe('1.234,50 €');
  });

  it.each([
    ['DD/MM/YYYY', '02/03/1850'],
    ['dd.mm.yy', '02.03.50'],
    ['MMM YYYY', 'Mar 1850'],
    ['Made in MMMM YYYY', 'Made in March 1850'],
    ['YYYYMMDD', '18500302'],
    ['since {v}', 'since 2 Mar 1850'],
    ['', '2 Mar 1850'],
  ])('formats a date by %j', (format, expected) => {
    expect(formatFieldValue({ type: 'date', format }, '1850-03-02')).toBe(expected);
  });

  it('inserts a string literally between its affixes', () => {
    expect(formatFieldValue({ type: 'string', format: 'KM# {v}!' }, '$& {v}')).toBe('KM# $& {v}!');
  });
});

describe('patterns', () => {
  it.each([
    ['number', 'mm'],
    ['string', '0.00'],
    ['date', 'Made'],
  ] as const)('refuses the %s pattern %j, which has no placeholder', (type, format) => {
    expect(isValidFormat(type, format)).toBe(false);
  });

  it('gives the affixes of an input', () => {
    expect(getFormatAffixes({ type: 'number', format: '$0.00 each' })).toEqual({
      prefix: '$',
      suffix: 'each',
    });
  });

  it.each([
    ['0.00 €', true],
    ['CHF {v}', true],
    ['0.0 g', false],
  ])('detects whether %j is a currency', (format, expected) => {
    expect(isCurrencyFormat({ type: 'number', format })).toBe(expected);
  });
});
