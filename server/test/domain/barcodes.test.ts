import { describe, expect, it } from 'vitest';

import { getProductKey, listEquivalentBarcodes, parseBarcode } from '../../src/domain/barcodes.ts';

describe('parseBarcode', () => {
  it.each(['4006381333931', '9791090636071', '036000291452', '0036000291452', '96385074'])(
    'accepts %s unchanged',
    (code) => {
      expect(parseBarcode(code)).toEqual({ isValid: true, code });
    },
  );

  it.each([
    ['04252614', '042100005264'],
    ['01234531', '012300000451'],
    ['01234543', '012340000053'],
    ['01234565', '012345000065'],
  ])('expands UPC-E %s to %s', (upcE, expected) => {
    expect(parseBarcode(upcE)).toEqual({ isValid: true, code: expected });
  });

  it('keeps an ambiguous code that the scanner read as EAN-8', () => {
    expect(parseBarcode('01234565', 'ean-8')).toEqual({ isValid: true, code: '01234565' });
  });

  it.each([
    ['0060929871', '9780060929879'],
    ['0-8044-2957-x', '9780804429573'],
  ])('converts ISBN-10 %s to %s', (isbn10, expected) => {
    expect(parseBarcode(isbn10)).toEqual({ isValid: true, code: expected });
  });

  it('ignores the spaces of a printed code', () => {
    expect(parseBarcode(' 4 006381 333931 ')).toEqual({ isValid: true, code: '4006381333931' });
  });

  it.each([
    ['4006381333932', 'invalid_check_digit'],
    ['050000463917', 'invalid_check_digit'],
    ['96385075', 'invalid_check_digit'],
    ['04252615', 'invalid_check_digit'],
    ['0060929872', 'invalid_check_digit'],
    ['40063813339', 'invalid_length'],
    ['', 'invalid_length'],
    ['40063813339A1', 'invalid_characters'],
  ])('rejects "%s" with %s', (code, problem) => {
    expect(parseBarcode(code)).toEqual({ isValid: false, problem });
  });
});

describe('getProductKey', () => {
  it('is the same with and without the leading zero of a UPC-A', () => {
    expect(getProductKey('050000463916')).toBe(getProductKey('0050000463916'));
  });
});

describe('listEquivalentBarcodes', () => {
  it.each([
    [['050000463916', '0050000463916']],
    [['04252614', '042100005264', '0042100005264']],
    [['0060929871', '9780060929879']],
    [['96385074']],
  ])('yields %j from each of its members', (expected) => {
    for (const code of expected) {
      expect(new Set(listEquivalentBarcodes(code))).toEqual(new Set(expected));
    }
  });

  it('matches an invalid code only with itself', () => {
    expect(listEquivalentBarcodes('abc-123')).toEqual(['ABC123']);
  });
});
