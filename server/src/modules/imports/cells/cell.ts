/** Trimmed text (empty for a blank cell), or the value of a workbook's numeric cell. */
export type Cell = string | number;

/** Characters with which a spreadsheet starts a formula, after any quotes that already guard one. */
const FORMULA_START = /^'*[=+\-@＝＋－＠\t\r\n]/;

/** `="007"` is how exporters stop a spreadsheet from dropping leading zeros. */
const QUOTED_FORMULA = /^="([^"]*)"$/;

/** Control characters other than tab and line ends; PostgreSQL cannot store NUL. */
const CONTROL_CHARACTERS = /[^\P{Cc}\t\r\n]/gu;

const PRINTABLE_ASCII = /^[ -~]*$/;

const EMPTY_MARKER = /^(n\/?a|n\.a\.|#n\/a|null|nan|none|\\n|[-–—?]+|0000-00-00( 00:00:00)?)$/i;

/** Prefixes a quote to text that a spreadsheet would evaluate. `normalizeCell` removes it. */
export function guardFormula(text: string): string {
  return FORMULA_START.test(text) ? `'${text}` : text;
}

export function normalizeCell(rawText: string): string {
  const text = normalizeCharacters(rawText).trim();
  if (text.startsWith("'") && FORMULA_START.test(text)) return text.slice(1);
  return QUOTED_FORMULA.exec(text)?.[1]?.trim() ?? text;
}

function normalizeCharacters(text: string): string {
  if (PRINTABLE_ASCII.test(text)) return text;
  return text.replace(CONTROL_CHARACTERS, '').toWellFormed().normalize('NFC');
}

/** Whether the cell stands for a missing value, such as `NA`. Text columns keep such cells. */
export function isEmptyMarker(cell: Cell): boolean {
  return typeof cell === 'string' && EMPTY_MARKER.test(cell);
}

export function isWebAddress(text: string): boolean {
  return /^https?:\/\/\S+$/i.test(text);
}
