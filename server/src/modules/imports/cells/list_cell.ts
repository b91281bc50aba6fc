/** Joins `parts` with `delimiter`. A backslash escapes its separator character inside a part. */
export function joinList(parts: readonly string[], delimiter: ', ' | ' > '): string {
  const separator = delimiter.trim();
  return parts
    .map((part) => part.replaceAll('\\', '\\\\').replaceAll(separator, `\\${separator}`))
    .join(delimiter);
}

/** The inverse of `joinList`, for a one-character `separator`. Empty parts are dropped. */
export function splitList(text: string, separator: string | null): string[] {
  const parts = separator === null ? [text] : splitUnescaped(text, separator);
  return parts.map((part) => part.trim()).filter((part) => part !== '');
}

function splitUnescaped(text: string, separator: string): string[] {
  if (separator === '\\' || !text.includes('\\')) return text.split(separator);
  const parts: string[] = [];
  let part = '';
  for (let index = 0; index < text.length; index++) {
    const character = text.charAt(index);
    const nextCharacter = text.charAt(index + 1);
    if (character === '\\' && (nextCharacter === separator || nextCharacter === '\\')) {
      part += nextCharacter;
      index++;
    } else if (character === separator) {
      parts.push(part);
      part = '';
    } else {
      part += character;
    }
  }
  return [...parts, part];
}
