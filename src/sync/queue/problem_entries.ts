import { eq } from 'drizzle-orm';

import type { Queryable } from '@/database/database';
import { type PendingChange, pendingChanges } from '@/database/schema/sync';

/** The failure code of a change that rebuilds something that a restored server no longer has. */
export const LOST_ROW_CODE = 'lost_row';

const CREATION_ORDER = ['collection.create', 'field.create', 'container.create', 'item.create'];

/** Lost rows are found after the changes that were queued on top of them, but must precede them. */
function getRank({ change, failure }: PendingChange): number {
  if (failure?.code !== LOST_ROW_CODE) return CREATION_ORDER.length + 1;
  const index = CREATION_ORDER.indexOf(change.kind);
  return index < 0 ? CREATION_ORDER.length : index;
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
