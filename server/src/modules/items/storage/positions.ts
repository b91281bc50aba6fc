import { sql } from 'drizzle-orm';
import { items } from '../../../database/schema/index.ts';
import { getNextPosition, type Positioned } from '../../../domain/positions.ts';
import { getStamp } from '../../sync/stamps.ts';
import type { Write } from '../../sync/write.ts';

/**
 * Returns a function that yields successive positions at the end of each of `containerIds`.
 * Successive batches can share `lastPositions`, so that each container is looked up once.
 */
export async function createPositionAllocator(
  write: Write,
  containerIds: string[],
  lastPositions = new Map<string, number | null>(),
): Promise<(containerId: string) => number> {
  const unknownIds = [...new Set(containerIds)].filter((id) => !lastPositions.has(id));
  if (unknownIds.length > 0) {
    const { rows } = await write.transaction.execute<{ id: string; position: number | null }>(sql`
      select target.id, (select max(position) from ${items} where container_id = target.id) as position
      from unnest(${sql.param(unknownIds)}::uuid[]) as target(id)`);
    for (const { id, position } of rows) lastPositions.set(id, position);
  }
  return (containerId) => {
    const position = getNextPosition(lastPositions.get(containerId) ?? null);
    lastPositions.set(containerId, position);
    return position;
  };
}

export async function updateItemPositions(write: Write, rows: Positioned[]): Promise<void> {
  await write.transaction
    .update(items)
    .set({ position: sql`moved.position`, ...getStamp(items, write) })
    .from(sql`json_to_recordset(${JSON.stringify(rows)}) as moved(id uuid, position int)`)
    .where(sql`${items.id} = moved.id`);
}
