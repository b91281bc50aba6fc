/** Lower-case characters that Unicode decomposition does not reduce to what users type. */
const REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ς: 'σ',
  '‘': "'",
  '’': "'",
  ʼ: "'",
  ʻ: "'",
  '`': "'",
  '´': "'",
  '′': "'",
  '“': '"',
  '”': '"',
  '„': '"',
  '″': '"',
  '‐': '-',
  '‑': '-',
  '–': '-',
  '—': '-',
  '−': '-',
  '⁄': '/',
};

/** Every code point outside printable ASCII, and the backtick. */
const SPECIAL_CHARACTERS = /[\ud800-\udbff][\udc00-\udfff]|[^ -_a-~]/g;
/** Combining accents, Hebrew and Arabic vowel marks, and variation selectors. */
const MARKS = /[\u0300-\u036f\u05b0-\u05bc\u064b-\u0652\ufe00-\ufe0f]/g;
/** NUL, the soft hyphen and zero-width characters. */
const INVISIBLE_CHARACTER = /\0|\u00ad|[\u200b-\u200f]|\ufeff/;

/** `normalize` is a native call in Hermes, so each character is folded once. */
const foldedCharacters = new Map<string, string>();

function computeFoldedCharacter(character: string): string {
  if (INVISIBLE_CHARACTER.test(character)) return '';
  const decomposed = REPLACEMENTS[character] ?? character.normalize('NFKD');
  const folded = Array.from(
    decomposed.toLowerCase().replace(MARKS, ''),
    (part) => REPLACEMENTS[part] ?? part,
  ).join('');
  // The space keeps `1½` from becoming `11/2`.
  const isFraction = folded.length > 1 && /^\d+\//.test(folded);
  return isFraction ? ` ${folded}` : folded;
}

function foldCharacter(character: string): string {
  let folded = foldedCharacters.get(character);
  if (folded === undefined) {
    folded = computeFoldedCharacter(character);
    foldedCharacters.set(character, folded);
  }
  return folded;
}

/**
 * Folds case, accents, ligatures and typographic punctuation. Characters fold independently of
 * their neighbours, which lets highlighting map a match back to the original text.
 */
export function foldText(text: string): string {
  return text.replace(SPECIAL_CHARACTERS, foldCharacter).toLowerCase();
}
