import { type ReactElement, useState } from 'react';

import { describeError } from '@/api/error_messages';
import { Button } from '@/components/ui/button';
import { confirm } from '@/components/ui/dialogs';
import { Sheet } from '@/components/ui/sheet';
import { Text } from '@/components/ui/text';
import { showErrorToast } from '@/components/ui/toast';
import { useFormatters } from '@/hooks/use_formatters';
import { useProblemActions } from '@/hooks/use_sync_queue';
import type { SyncProblem } from '@/sync/problems';

import { ProblemDetails } from './problem_details';
import { ProblemFixSheet } from './problem_fix_sheet';
import { getProblemWording } from './problem_wording';
import { useProblemFix } from './use_problem_fix';

interface ProblemSheetProps {
  /** The sheet is open while this is set. */
  problem: SyncProblem | undefined;
  /** Called when the user leaves the problem unresolved. */
  onClose: () => void;
}

export function ProblemSheet({ problem, onClose }: ProblemSheetProps): ReactElement | null {
  const formatters = useFormatters();
  // A resolved problem stays visible while the sheet closes.
  const [shownProblem, setShownProblem] = useState(problem);
  const [isFixing, setIsFixing] = useState(false);
  if (problem && problem !== shownProblem) setShownProblem(problem);
  if (!shownProblem) return null;

  const { title, explanation } = getProblemWording(shownProblem, formatters);
  return (
    <>
      <Sheet
        isOpen={problem !== undefined}
        onClose={onClose}
        title={title}
        footer={
          <ProblemActions
            problem={shownProblem}
            onClose={onClose}
            onFix={() => setIsFixing(true)}
          />
        }
      >
        <Text color="textSecondary">{explanation}</Text>
        <ProblemDetails problem={shownProblem} />
      </Sheet>
      {shownProblem.type === 'rejected' && (
        <ProblemFixSheet
          key={shownProblem.id}
          problem={shownProblem}
          isOpen={isFixing}
          onClose={() => setIsFixing(false)}
        />
      )}
    </>
  );
}

async function runAction(action: () => unknown): Promise<void> {
  try {
    await action();
  } catch (error) {
    showErrorToast(describeError(error));
  }
}

interface ProblemActionsProps {
  problem: SyncProblem;
  onClose: () => void;
  /** Opens `ProblemFixSheet`. */
  onFix: () => void;
}

function ProblemActions({ problem, onClose, onFix }: ProblemActionsProps): ReactElement {
  const formatters = useFormatters();
  const { retry, discard } = useProblemActions();
  const fix = useProblemFix(problem, onFix);
  const { retryLabel, discardLabel } = getProblemWording(problem, formatters);
  const retryVariant = problem.type === 'containerChanged' ? 'destructive' : 'primary';

  async function discardProblem(): Promise<void> {
    const isOnlyCopy = problem.type === 'rejected' || problem.type === 'serverRestored';
    const isConfirmed =
      !isOnlyCopy ||
      (await confirm({
        title: `Discard ${formatters.formatCount(problem.dependentCount + 1, 'change')}?`,
        message: 'What you entered exists only on this phone, and will be lost.',
        confirmLabel: 'Discard',
        isDestructive: true,
      }));
    if (isConfirmed) await discard(problem.id);
  }

  return (
    <>
      {fix && (
        <Button
          label={fix.label}
          onPress={() => {
            onClose();
            void runAction(fix.apply);
          }}
        />
      )}
      {retryLabel && (
        <Button
          variant={fix ? 'secondary' : retryVariant}
          label={retryLabel}
          onPress={() => runAction(() => retry(problem.id))}
        />
      )}
      <Button
        variant={fix ? 'text' : 'secondary'}
        label={discardLabel}
        onPress={() => runAction(discardProblem)}
      />
    </>
  );
}
