import { eq } from 'drizzle-orm';

import type { Change } from '@/database/change';
import type { Queryable } from '@/database/database';
import { type PendingChange, pendingChanges } from '@/database/schema/sync';

/** The failure code of a change that rebuilds something that a restored server no longer has. */
export const LOST_ROW_CODE = 'lost_row';

/** A row must exist before it is edited, and must have left a container before that is deleted. */
const LOST_CHANGE_ORDER: Change['kind'][] = [
  'collection.create',
  'field.create',
  'trash.restore',
  'container.create',
  'item.create',
  'collection.update',
  'container.update',
  'item.update',
  'field.update',
  'items.edit',
  'container.delete',
];

/** Lost rows are found after the changes that were queued on top of them, but must precede them. */
function getRank({ change, failure }: PendingChange): number {
  return failure?.code === LOST_ROW_CODE
    ? LOST_CHANGE_ORDER.indexOf(change.kind)
    : LOST_CHANGE_ORDER.length;
}

/** Removes a problem and returns its changes in the order in which to send them again. */
export async function takeProblem(
  transaction: Queryable,
  problemId: string,
): Promise<PendingChange[]> {
  const entries = await transaction
    .delete(pendingChanges)
    .where(eq(pendingChanges.problemId, problemId))
    .returning();
  return entries.sort(
    (first, second) => getRank(first) - getRank(second) || first.sequence - second.sequence,
  );
}
