import { containers, fieldDefs } from '../../database/schema/index.ts';
import { discardCachedPlans, splitIntoBatches } from '../../database/sql.ts';
import type { Field } from '../../domain/model.ts';
import type { ContainerNode } from '../backups/read_collection.ts';
import type { Write } from '../sync/write.ts';

/** Inserts validated fields and containers. In `newContainers`, parents precede their children. */
export async function insertStructure(
  { transaction, collection, revision }: Write,
  newFields: readonly Field[],
  newContainers: readonly ContainerNode[],
): Promise<void> {
  const stamp = { collectionId: collection.id, revision };
  for (const batch of splitIntoBatches(newFields)) {
    await transaction.insert(fieldDefs).values(batch.map((field) => ({ ...field, ...stamp })));
  }
  for (const batch of splitIntoBatches(newContainers)) {
    await discardCachedPlans(transaction);
    await transaction
      .insert(containers)
      .values(batch.map((container) => ({ ...container, ...stamp })));
  }
}
