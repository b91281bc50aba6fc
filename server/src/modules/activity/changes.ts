import { isDeepStrictEqual } from 'node:util';
import type { ActivityValue, PropertyChange } from '../../domain/activity.ts';

/** One entry for each of `properties` whose value differs from that in `before`. */
export function describeChanges<Key extends string>(
  before: Record<NoInfer<Key>, ActivityValue>,
  properties: Partial<Record<Key, ActivityValue>>,
): PropertyChange[] {
  return (Object.keys(properties) as Key[]).flatMap((property) => {
    const oldValue = before[property];
    const newValue: ActivityValue | undefined = properties[property];
    return newValue === undefined || isDeepStrictEqual(oldValue, newValue)
      ? []
      : { property, oldValue, newValue };
  });
}
