import { type ReactElement, useState } from 'react';

import { useSyncProblems } from '@/hooks/use_sync_queue';
import type { SyncProblem } from '@/sync/problems';

import { ProblemSheet } from './problem_sheet';

/** The other types can arrive in their hundreds, so the banner announces them instead. */
const PROMPTED_TYPES: SyncProblem['type'][] = [
  'conflict',
  'bulkConflict',
  'containerChanged',
  'dropped',
];

/** Opens each new problem over the current screen. Closing the sheet postpones all current ones. */
export function ProblemPrompt(): ReactElement {
  const problems = useSyncProblems().data ?? [];
  const [postponedIds, setPostponedIds] = useState<ReadonlySet<string>>(new Set());
  return (
    <ProblemSheet
      problem={problems.find(
        ({ id, type }) => PROMPTED_TYPES.includes(type) && !postponedIds.has(id),
      )}
      onClose={() => setPostponedIds(new Set(problems.map(({ id }) => id)))}
    />
  );
}
