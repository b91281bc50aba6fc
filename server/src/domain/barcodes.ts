/** Validation and equivalence of retail product codes. Codes are strings: leading zeros count. */

export const PRODUCT_CODE_FORMATS = ['ean-13', 'ean-8', 'upc-a', 'upc-e'] as const;
export type ProductCodeFormat = (typeof PRODUCT_CODE_FORMATS)[number];

export type BarcodeProblem = 'invalid_characters' | 'invalid_length' | 'invalid_check_digit';

/** `code` has 8 (EAN-8), 12 (UPC-A) or 13 (EAN-13) digits: UPC-E and ISBN-10 are converted. */
export type ParsedBarcode =
  { isValid: true; code: string } | { isValid: false; problem: BarcodeProblem };

/** Removes the spaces and hyphens that printed codes contain. */
export function stripBarcodeSeparators(text: string): string {
  return text.replace(/[\s\u2010-\u2015-]/g, '').toUpperCase();
}

/** The GS1 check digit of `payload`, which is a code without its last digit. */
export function computeCheckDigit(payload: string): string {
  const sum = [...payload]
    .reverse()
    .reduce((total, digit, index) => total + Number(digit) * (index % 2 === 0 ? 3 : 1), 0);
  return String((10 - (sum % 10)) % 10);
}

function hasValidCheckDigit(code: string): boolean {
  return code.endsWith(computeCheckDigit(code.slice(0, -1)));
}

function computeIsbn10CheckDigit(payload: string): string {
  const sum = [...payload].reduce((total, digit, index) => total + Number(digit) * (index + 1), 0);
  return sum % 11 === 10 ? 'X' : String(sum % 11);
}

/** Restores the zeros that the 8 digits of `upcE` omit. The check digit is copied, not verified. */
export function expandUpcE(upcE: string): string {
  const selector = Number(upcE[6]);
  const checkDigit = upcE.slice(7);
  if (selector <= 2) return `${upcE.slice(0, 3)}${selector}0000${upcE.slice(3, 6)}${checkDigit}`;
  if (selector === 3) return `${upcE.slice(0, 4)}00000${upcE.slice(4, 6)}${checkDigit}`;
  if (selector === 4) return `${upcE.slice(0, 5)}00000${upcE.slice(5, 6)}${checkDigit}`;
  return `${upcE.slice(0, 6)}0000${selector}${checkDigit}`;
}

function isUpcE(digits: string): boolean {
  return /^[01]\d{7}$/.test(digits) && hasValidCheckDigit(expandUpcE(digits));
}

function parseIsbn10(isbn10: string): ParsedBarcode {
  const payload = isbn10.slice(0, 9);
  if (!isbn10.endsWith(computeIsbn10CheckDigit(payload))) {
    return { isValid: false, problem: 'invalid_check_digit' };
  }
  return { isValid: true, code: `978${payload}${computeCheckDigit(`978${payload}`)}` };
}

/**
 * Eight digits can be valid as both UPC-E and EAN-8. The scanner's `format` decides; without one,
 * UPC-E takes precedence.
 */
export function parseBarcode(text: string, format?: ProductCodeFormat): ParsedBarcode {
  const digits = stripBarcodeSeparators(text);
  if (/^\d{9}[\dX]$/.test(digits)) return parseIsbn10(digits);
  if (!/^\d*$/.test(digits)) return { isValid: false, problem: 'invalid_characters' };
  if (![8, 12, 13].includes(digits.length)) return { isValid: false, problem: 'invalid_length' };
  if (format !== 'ean-8' && isUpcE(digits)) return { isValid: true, code: expandUpcE(digits) };
  if (hasValidCheckDigit(digits)) return { isValid: true, code: digits };
  return { isValid: false, problem: 'invalid_check_digit' };
}

/** One key per product for a parsed `code`, since scanners add or drop UPC-A's leading zero. */
export function getProductKey(code: string): string {
  return code.length === 12 ? `0${code}` : code;
}

export function isIsbn(code: string): boolean {
  return /^97[89]\d{10}$/.test(code);
}

function listUpcEForms(upcA: string): string[] {
  const checkDigit = upcA.slice(11);
  return [
    `${upcA.slice(0, 3)}${upcA.slice(8, 11)}${upcA.slice(3, 4)}${checkDigit}`,
    `${upcA.slice(0, 4)}${upcA.slice(9, 11)}3${checkDigit}`,
    `${upcA.slice(0, 5)}${upcA.slice(10, 11)}4${checkDigit}`,
    `${upcA.slice(0, 6)}${upcA.slice(10, 11)}${checkDigit}`,
  ].filter((candidate) => isUpcE(candidate) && expandUpcE(candidate) === upcA);
}

/**
 * Every separator-free spelling under which the product of `text` may be stored. Text that is not
 * a valid code matches only itself.
 */
export function listEquivalentBarcodes(text: string): string[] {
  const forms = new Set([stripBarcodeSeparators(text)]);
  const parsed = parseBarcode(text);
  if (!parsed.isValid) return [...forms];

  const key = getProductKey(parsed.code);
  forms.add(key);
  if (key.length === 13 && key.startsWith('0')) {
    const upcA = key.slice(1);
    for (const form of [upcA, ...listUpcEForms(upcA)]) forms.add(form);
  }
  if (key.length === 13 && key.startsWith('978')) {
    const payload = key.slice(3, 12);
    forms.add(`${payload}${computeIsbn10CheckDigit(payload)}`);
  }
  return [...forms];
}
