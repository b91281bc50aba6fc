/** The properties of `after` whose JSON value differs from that in `before`. */
export function pickChangedProperties<Properties extends object>(
  before: Properties,
  after: Properties,
): Partial<Properties> {
  const changedProperties: Partial<Properties> = {};
  for (const key in after) {
    if (JSON.stringify(after[key]) !== JSON.stringify(before[key])) {
      changedProperties[key] = after[key];
    }
  }
  return changedProperties;
}
