export const DEFAULT_DATE_FORMAT = 'D MMM YYYY';

const MONTH_NAMES = [
  'January',
  'February',
  'March',
  'April',
  'May',
  'June',
  'July',
  'August',
  'September',
  'October',
  'November',
  'December',
];

const WORDS = /[a-z\u00c0-\u024f]+/gi;
const TOKENS = /YYYY|YY|M{1,4}|DD?/gi;

/** Only a word made entirely of tokens is replaced, so `Made in YYYY` keeps its text. */
function isTokenWord(word: string): boolean {
  return word.replace(TOKENS, '') === '';
}

export function hasDateToken(pattern: string): boolean {
  return pattern.match(WORDS)?.some(isTokenWord) ?? false;
}

/** Formats `YYYY-MM-DD` by the tokens YYYY, YY, MMMM, MMM, MM, M, DD and D, in either case. */
export function formatDate(calendarDate: string, pattern: string = DEFAULT_DATE_FORMAT): string {
  const [year = '', month = '', day = ''] = calendarDate.split('-');
  const monthName = MONTH_NAMES[Number(month) - 1] ?? month;
  const textByToken: Record<string, string> = {
    YYYY: year,
    YY: year.slice(2),
    MMMM: monthName,
    MMM: monthName.slice(0, 3),
    MM: month,
    M: String(Number(month)),
    DD: day,
    D: String(Number(day)),
  };
  return pattern.replace(WORDS, (word) =>
    isTokenWord(word)
      ? word.replace(TOKENS, (token) => textByToken[token.toUpperCase()] ?? token)
      : word,
  );
}
