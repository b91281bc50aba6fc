import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { guardFormula, normalizeCell } from '../../src/modules/imports/cells/cell.ts';
import { readDateCell, readNumericDateCell } from '../../src/modules/imports/cells/date_cell.ts';
import { joinList, splitList } from '../../src/modules/imports/cells/list_cell.ts';
import { readNumberCell } from '../../src/modules/imports/cells/number_cell.ts';

describe('readNumberCell', () => {
  it.each([
    ['1,234.50', '.', 1234.5],
    ['1.234,50', ',', 1234.5],
    ['1\u00a0234,5', ',', 1234.5],
    ["1'234.5", '.', 1234.5],
    ['€0.04', '.', 0.04],
    ['-$5.48', '.', -5.48],
    ['399,90 kr', ',', 399.9],
    ['21 mm', '.', 21],
    ['2.004E+03', '.', 2004],
    ['１９９０', '.', 1990],
    ['0.30000000000000004', '.', 0.3],
  ] as const)('reads %s with the mark %s', (cell, decimalMark, expected) => {
    expect(readNumberCell(cell, decimalMark)?.value).toBe(expected);
  });

  it.each(['0012', '1,42', '12E3', '40s', '10²', '+4712345678', '1234567890123456', '1.2.3', '.'])(
    'does not read %s with a decimal point',
    (cell) => expect(readNumberCell(cell, '.')).toBeNull(),
  );
});

describe('readDateCell', () => {
  it.each([
    '2024-01-31',
    '2024/1/31',
    '2024-01-31T23:59:00.000-08:00',
    '31.01.2024 13:26',
    '31/01/24',
    '31 Jan 2024',
    '31-Jan-24',
    'January 31st, 2024',
    'Wed, Jan 31, 2024 1:05 PM',
    '31. Januar 2024',
    '31 de enero de 2024',
    '2024年1月31日',
  ])('reads %s as written', (cell) =>
    expect(readDateCell(cell, 'dayFirst')?.value).toBe('2024-01-31'),
  );

  it.each(['2024-02-30', '2024-01', 'May 2024', '1990'])('invents no date for %s', (cell) => {
    expect(readDateCell(cell, 'dayFirst')).toBeNull();
  });

  it.each([45322, '45322.56', '20240131'])('reads the numeric date %s', (cell) => {
    expect(readNumericDateCell(cell)?.value).toBe('2024-01-31');
  });
});

describe('text cells', () => {
  it('splits a joined list into the same parts', () => {
    const part = fc.stringMatching(/^[a>,\\/][a>,\\/ ]{0,5}[a>,\\/]$/);
    fc.assert(
      fc.property(fc.array(part), (parts) => {
        expect(splitList(joinList(parts, ' > '), '>')).toEqual(parts);
      }),
    );
  });

  it('removes exactly the quote that guarded a formula', () => {
    fc.assert(
      fc.property(fc.stringMatching(/^['=+@a"-]{1,6}$/), (text) => {
        expect(normalizeCell(guardFormula(text))).toBe(text);
      }),
    );
  });
});
