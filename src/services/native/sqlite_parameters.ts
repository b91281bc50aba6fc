import type { SqliteValue } from '../sqlite';

const SCALE_EXPONENT = 1023;

function exceedsInt64(value: SqliteValue | undefined): value is number {
  return typeof value === 'number' && Math.abs(value) >= 2 ** 63;
}

/**
 * On Android, expo-sqlite binds every whole number as a 64-bit integer and clamps a larger one.
 * Such a number is bound as a fraction instead, and the statement multiplies it back. Scaling by a
 * power of two is exact. Every `?` in `source` must be a parameter.
 */
export function scaleLargeParameters(
  source: string,
  parameters: SqliteValue[],
): { source: string; parameters: SqliteValue[] } {
  if (!parameters.some(exceedsInt64)) return { source, parameters };
  let parameterIndex = 0;
  return {
    source: source.replaceAll('?', () =>
      exceedsInt64(parameters[parameterIndex++]) ? `(? * pow(2, ${SCALE_EXPONENT}))` : '?',
    ),
    parameters: parameters.map((value) =>
      exceedsInt64(value) ? value / 2 ** SCALE_EXPONENT : value,
    ),
  };
}
