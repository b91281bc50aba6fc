import { sql } from 'drizzle-orm';

import type { ItemVersionChange } from '@domain/protocol';

import type { Queryable } from '@/database/database';
import { ownVersions } from '@/database/schema/sync';
import { insertRows, isOneOf } from '@/database/writes/bulk_statements';

/** Extends each item's range of own versions, or starts a new one after another device's edit. */
export function recordOwnVersions(
  transaction: Queryable,
  collectionId: string,
  versionChanges: readonly ItemVersionChange[],
): Promise<void> {
  const rows = versionChanges.map(({ id, previousVersion, version }) => ({
    itemId: id,
    collectionId,
    firstVersion: previousVersion,
    lastVersion: version,
  }));
  return insertRows(
    transaction,
    ownVersions,
    ['itemId', 'collectionId', 'firstVersion', 'lastVersion'],
    rows,
    sql`ON CONFLICT (item_id) DO UPDATE SET
      first_version = iif(last_version = excluded.first_version, first_version, excluded.first_version),
      last_version = excluded.last_version`,
  );
}

/**
 * Advances base versions (by item id) past this device's own acknowledged edits. Doing so when a
 * change is sent covers the queue, open editors and drafts alike: a device never conflicts with itself.
 */
export async function resolveBaseVersions(
  database: Queryable,
  baseVersions: Record<string, number>,
): Promise<Record<string, number>> {
  const ranges = await database
    .select()
    .from(ownVersions)
    .where(isOneOf(ownVersions.itemId, Object.keys(baseVersions)));
  const resolvedVersions = { ...baseVersions };
  for (const { itemId, firstVersion, lastVersion } of ranges) {
    const baseVersion = baseVersions[itemId] ?? 0;
    if (baseVersion >= firstVersion) resolvedVersions[itemId] = Math.max(baseVersion, lastVersion);
  }
  return resolvedVersions;
}
