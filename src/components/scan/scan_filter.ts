/** A code counts as new once it has been out of view for this long. */
const REARM_DELAY_MS = 1500;

/** A scanner reports a code on every frame. The returned function is true once per sighting. */
export function createScanFilter(): (value: string) => boolean {
  const lastSeenAtByValue = new Map<string, number>();
  return (value) => {
    const lastSeenAt = lastSeenAtByValue.get(value) ?? -Infinity;
    lastSeenAtByValue.set(value, Date.now());
    return Date.now() - lastSeenAt > REARM_DELAY_MS;
  };
}
