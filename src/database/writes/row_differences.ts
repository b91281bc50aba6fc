import type { RowEntry } from './row_set';

export interface RowDifference<Row> extends Omit<RowEntry<Row>, 'base'> {
  /** The properties that differ, if the row exists both before and after. */
  properties: (keyof Row & string)[];
}

function isEqual(first: unknown, second: unknown): boolean {
  if (first === second) return true;
  if (typeof first !== 'object' || typeof second !== 'object' || !first || !second) return false;
  const firstEntries = Object.entries(first);
  return (
    firstEntries.length === Object.keys(second).length &&
    firstEntries.every(([key, value]) => isEqual(value, Reflect.get(second, key)))
  );
}

export function listChangedProperties<Row, Property extends keyof Row>(
  before: Row,
  after: Row,
  properties: readonly Property[],
): Property[] {
  return properties.filter((property) => !isEqual(before[property], after[property]));
}

/** The entries whose `current` row differs from the stored one in one of `properties`. */
export function findDifferences<Row>(
  entries: readonly RowEntry<Row>[],
  properties: readonly (keyof Row & string)[],
): RowDifference<Row>[] {
  return entries.flatMap(({ id, stored, current }) => {
    if (stored === current) return [];
    if (!stored || !current) return { id, stored, current, properties: [] };
    const changedProperties = listChangedProperties(stored, current, properties);
    if (changedProperties.length === 0) return [];
    return { id, stored, current, properties: changedProperties };
  });
}
