import type { Formatters } from '@/hooks/formatters';
import type { SyncProblem } from '@/sync/problems';

interface ProblemWording {
  title: string;
  explanation: string;
  /** Absent when sending the change again cannot help. */
  retryLabel?: string;
  discardLabel: string;
}

export function getProblemWording(
  problem: SyncProblem,
  { formatCount }: Formatters,
): ProblemWording {
  switch (problem.type) {
    case 'conflict':
      return {
        title: 'Item changed by another user',
        explanation: `${problem.updatedByName || 'Someone'} edited “${problem.serverItem.name}” before your change arrived. Their version is showing now.`,
        retryLabel: 'Reapply my change',
        discardLabel: 'Keep their version',
      };
    case 'bulkConflict':
      return {
        title: 'Items changed by another user',
        explanation:
          'Someone edited these items before your change arrived, so they were left as they are. Any others you selected were changed.',
        retryLabel: 'Reapply my change',
        discardLabel: 'Keep their version',
      };
    case 'containerChanged':
      return {
        title: `Still delete “${problem.subject}”?`,
        explanation: `Its contents changed on another device, so it was kept. It now holds ${problem.containerCount > 0 ? `${formatCount(problem.containerCount, 'container')} and ` : ''}${formatCount(problem.itemCount, 'item')}.`,
        retryLabel: 'Delete anyway',
        discardLabel: 'Keep it',
      };
    case 'rejected':
      return {
        title: 'This change needs attention',
        explanation: problem.message,
        retryLabel: 'Try again',
        discardLabel: 'Discard',
      };
    case 'dropped':
      return {
        title: 'Your change was not saved',
        explanation: `You no longer have permission to make this change in “${problem.collectionName}”. Here is what you entered.`,
        discardLabel: 'Dismiss notice',
      };
    case 'serverRestored':
      return {
        title: 'The server lost this change',
        explanation:
          'The server was restored from an earlier backup. This phone kept your change, and can send it again.',
        retryLabel: 'Send again',
        discardLabel: 'Discard',
      };
  }
}
